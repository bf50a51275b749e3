import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Share } from "react-native";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { InviteDetails } from "@/components/team/InviteDetails";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useToast } from "@/components/ui/ToastProvider";
import { useMembership } from "@/hooks/session/use-membership";
import { useInvites } from "@/hooks/team/use-invites";
import { useNow } from "@/hooks/use-now";
import { buildJoinLink, formatInviteCode, getInviteState } from "@/lib/team/invites";

export function InviteDetailScreen({ route }: StaticScreenProps<{ inviteId: string }>) {
  const { t } = useTranslation();
  const toast = useToast();
  const { location, business } = useMembership();
  const now = useNow();
  const query = useInvites();
  const invite = query.data?.find(({ id }) => id === route.params.inviteId);

  function shareCode(code: string) {
    const message = t("team.invite.shareMessage", {
      lng: location.language,
      business: business.name,
      code: formatInviteCode(code),
      link: buildJoinLink(code),
    });
    Share.share({ message }).catch(toast.reportError);
  }

  return (
    <Screen
      scroll
      onRefresh={query.refetch}
      header={<DetailHeader title={t("team.invite.title")} subtitle={location.name} />}
      footer={
        invite &&
        getInviteState(invite, now) !== "expired" && (
          <Button
            label={t("team.invite.share")}
            icon="share"
            onPress={() => shareCode(invite.code)}
          />
        )
      }
    >
      <QueryBoundary query={query} skeleton={<Skeleton shape="detail" />}>
        {() =>
          invite ? (
            <InviteDetails invite={invite} now={now} timeZone={location.timezone} />
          ) : (
            <EmptyState
              icon="mail"
              title={t("team.invite.goneTitle")}
              message={t("team.invite.goneMessage")}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
