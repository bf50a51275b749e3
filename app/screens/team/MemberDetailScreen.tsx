import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { MemberActions } from "@/components/team/MemberActions";
import { MemberFields } from "@/components/team/MemberFields";
import { MemberLocations } from "@/components/team/MemberLocations";
import { MemberSummaryCard } from "@/components/team/MemberSummaryCard";
import { UnassignedTasks } from "@/components/team/UnassignedTasks";
import { Banner } from "@/components/ui/Banner";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useMembership } from "@/hooks/session/use-membership";
import { useMember } from "@/hooks/team/use-members";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { hasDeletedAccount } from "@/lib/team/members";

export function MemberDetailScreen({ route }: StaticScreenProps<{ memberId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { location } = useMembership();
  const query = useMember(route.params.memberId);
  // The task editor can have reassigned one of the listed tasks a moment ago.
  useRefetchOnFocus({ isStale: true, refetch: query.refetch });

  return (
    <Screen
      scroll
      onRefresh={query.refetch}
      header={<DetailHeader title={t("team.member.title")} subtitle={location.name} />}
    >
      <QueryBoundary query={query} skeleton={<Skeleton shape="detail" />}>
        {(member) => (
          <>
            <MemberSummaryCard member={member} />
            {hasDeletedAccount(member) && (
              <Banner tone="neutral" message={t("team.member.accountDeleted")} />
            )}
            <UnassignedTasks
              tasks={member.unassignedTasks}
              onTaskPress={(templateId) => navigation.navigate("TaskEditor", { templateId })}
            />
            <MemberFields member={member} />
            <MemberLocations member={member} />
            <MemberActions member={member} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
