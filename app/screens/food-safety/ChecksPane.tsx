import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { CheckCard } from "@/components/food-safety/CheckCard";
import { HistoryList } from "@/components/food-safety/HistoryList";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import { EmptyState } from "@/components/ui/EmptyState";
import { Skeleton } from "@/components/ui/Skeleton";
import { useChecks } from "@/hooks/food-safety/use-checks";
import { useMembership } from "@/hooks/session/use-membership";
import { useBusinessDay } from "@/hooks/use-now";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import type { Schemas } from "@/lib/api/types";

const EMPTY_ICONS = { cleaning: "droplet", safety: "shield" } as const;

export function ChecksPane({ kind }: { kind: Schemas["CheckKind"] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { location, isManager } = useMembership();
  const today = useBusinessDay();
  const query = useChecks(kind);
  useRefetchOnFocus(query);

  const addAction = {
    label: t("foodSafety.checks.add"),
    icon: "plus",
    onPress: () => navigation.navigate("TaskEditor", { preset: { checkKind: kind } }),
  } as const;

  return (
    <QueryBoundary query={query} skeleton={<Skeleton shape="cards" padded />}>
      {(checks) => (
        <HistoryList
          items={checks}
          query={query}
          today={today}
          getKey={({ taskId }) => taskId}
          renderItem={(check) => (
            <CheckCard
              check={check}
              timeZone={location.timezone}
              onPress={() => navigation.navigate("TaskDetail", { taskId: check.taskId })}
            />
          )}
          empty={
            <EmptyState
              icon={EMPTY_ICONS[kind]}
              title={t(`foodSafety.checks.empty.${kind}`)}
              message={t(`foodSafety.checks.empty.${isManager ? "manager" : "staff"}`)}
              action={isManager ? addAction : undefined}
            />
          }
        />
      )}
    </QueryBoundary>
  );
}
