import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { ListRow } from "@/components/ui/ListRow";
import { formatInviteCode, getInviteState, type Invite } from "@/lib/team/invites";
import { describeMember } from "@/lib/team/members";

type InviteRowProps = { invite: Invite; now: number; onPress: () => void };

export function InviteRow({ invite, now, onPress }: InviteRowProps) {
  const { t } = useTranslation();
  const state = getInviteState(invite, now);
  return (
    <ListRow
      title={invite.email ?? t("team.invite.codeTitle", { code: formatInviteCode(invite.code) })}
      subtitle={describeMember(invite)}
      leading={<Avatar icon={invite.email ? "mail" : "key"} />}
      trailing={
        state !== "valid" && (
          <Badge label={t(`team.invite.${state}`)} tone="warning" icon="alert-triangle" />
        )
      }
      onPress={onPress}
    />
  );
}
