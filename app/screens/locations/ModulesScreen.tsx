import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { ModuleSwitches } from "@/components/plans/ModuleSwitches";
import { PlanUsageCard } from "@/components/plans/PlanUsageCard";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { NoAccessState } from "@/components/ui/NoAccessState";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { usePlanUsage } from "@/hooks/plans/use-plan";
import { useMembership } from "@/hooks/session/use-membership";
import { useRefreshProfile } from "@/hooks/session/use-profile";
import { useCopyText } from "@/hooks/use-copy-text";

export function ModulesScreen() {
  const { t } = useTranslation();
  const { business, isOwner } = useMembership();
  const usage = usePlanUsage();
  const refreshProfile = useRefreshProfile();
  const copyText = useCopyText();
  const header = <DetailHeader title={t("plans.title")} subtitle={business.name} />;

  if (!isOwner) {
    return (
      <Screen header={header}>
        <NoAccessState />
      </Screen>
    );
  }
  return (
    <Screen
      scroll
      header={header}
      onRefresh={() => Promise.allSettled([usage.refetch(), refreshProfile()])}
    >
      <SectionHeader
        title={t("plans.foodSafety")}
        detail={business.plan === "free" ? t("plans.oneAtATime") : undefined}
      />
      <ModuleSwitches business={business} />
      <Text variant="metadata" tone="secondary">
        {t("plans.recordsKept")}
      </Text>
      <SectionHeader title={t("plans.plan")} />
      <QueryBoundary compact query={usage} skeleton={<Skeleton shape="cards" count={1} />}>
        {(planUsage) => <PlanUsageCard usage={planUsage} />}
      </QueryBoundary>
      <RowGroup>
        <ListRow
          title={t("plans.businessId")}
          subtitle={business.id}
          action={
            <IconButton
              icon="copy"
              variant="plain"
              label={t("plans.copyBusinessId")}
              onPress={() => copyText(business.id)}
            />
          }
        />
      </RowGroup>
    </Screen>
  );
}
