import { useTranslation } from "react-i18next";

import { PlanLimitBanner } from "@/components/plans/PlanLimitBanner";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { Banner } from "@/components/ui/Banner";
import { EmptyState } from "@/components/ui/EmptyState";
import { Skeleton } from "@/components/ui/Skeleton";
import { useMembership } from "@/hooks/session/use-membership";
import type { Team } from "@/hooks/team/use-team";
import { useNow } from "@/hooks/use-now";

import { MemberList } from "./MemberList";

export function MembersView({ team, onAdd }: { team: Team; onAdd: () => void }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const now = useNow();
  const { members, invites, usage } = team;

  if (team.isEmpty) {
    return (
      <EmptyState
        icon="users"
        title={t("team.list.emptyTitle")}
        message={t("team.list.emptyMessage")}
        action={{ label: t("team.add.title"), icon: "plus", onPress: onAdd }}
      />
    );
  }
  return (
    <QueryBoundary query={members} skeleton={<Skeleton count={6} />}>
      {(memberList) => (
        <>
          <PlanLimitBanner usage={usage.data} />
          {invites.isLoadingError && (
            <Banner
              tone="danger"
              message={t("team.list.invitesError")}
              action={{ label: t("common.retry"), onPress: () => void invites.refetch() }}
            />
          )}
          <MemberList
            members={memberList}
            invites={invites.data ?? []}
            usage={usage.data}
            currentMemberId={membership.id}
            now={now}
          />
        </>
      )}
    </QueryBoundary>
  );
}
