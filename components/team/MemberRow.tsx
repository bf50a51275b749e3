import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/Badge";
import { ListRow } from "@/components/ui/ListRow";
import { describeMember, getTemperatureLimits, type Member } from "@/lib/team/members";
import { formatLimits } from "@/lib/temperature";

import { MemberAvatar } from "./MemberAvatar";

type MemberRowProps = { member: Member; isCurrentUser: boolean; onPress: () => void };

export function MemberRow({ member, isCurrentUser, onPress }: MemberRowProps) {
  const { t, i18n } = useTranslation();
  const name = member.displayName;
  const limits = getTemperatureLimits(member);
  const limitsText = limits ? ` · ${formatLimits(limits, i18n.language)}` : "";
  return (
    <ListRow
      title={isCurrentUser ? t("team.list.ownName", { name }) : name}
      subtitle={describeMember(member) + limitsText}
      leading={<MemberAvatar member={member} />}
      trailing={member.onShift && <Badge label={t("team.onShift")} tone="success" icon="clock" />}
      onPress={onPress}
    />
  );
}
