import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { HandbookView } from "@/components/handbook/HandbookView";
import { LocationHeader } from "@/components/navigation/LocationHeader";
import { QueryBoundary } from "@/components/query/QueryBoundary";
import type { ButtonProps } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { Skeleton } from "@/components/ui/Skeleton";
import { useProcedures } from "@/hooks/handbook/use-procedures";
import { useMembership } from "@/hooks/session/use-membership";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";

export function HandbookScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useMembership();
  const query = useProcedures();
  useRefetchOnFocus(query);
  const hasProcedures = Boolean(query.data?.length);
  const audience = isManager ? "manager" : "staff";

  const addAction = {
    label: t("handbook.list.add"),
    icon: "plus",
    onPress: () => navigation.navigate("ProcedureEditor", {}),
  } as const;
  const askAction: ButtonProps = {
    label: t("handbook.list.ask"),
    icon: "message-circle",
    onPress: () => navigation.navigate("Ask"),
  };

  return (
    <Screen
      padded={false}
      scroll={!hasProcedures}
      onRefresh={query.refetch}
      header={
        <LocationHeader
          title={t("handbook.title")}
          actions={isManager && hasProcedures && <IconButton {...addAction} variant="brand" />}
        />
      }
    >
      <QueryBoundary query={query} skeleton={<Skeleton padded count={6} />}>
        {(procedures) =>
          hasProcedures ? (
            <HandbookView procedures={procedures} onRefresh={query.refetch} />
          ) : (
            <EmptyState
              icon="book-open"
              title={t(`handbook.empty.${audience}.title`)}
              message={t(`handbook.empty.${audience}.message`)}
              action={isManager ? addAction : askAction}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
