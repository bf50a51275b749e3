import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ChecklistCard } from "@/components/checklists/ChecklistCard";
import { DeleteChecklistSheet } from "@/components/checklists/DeleteChecklistSheet";
import { DetailHeader } from "@/components/navigation/DetailHeader";
import { SearchableList } from "@/components/query/SearchableList";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useChecklists } from "@/hooks/checklists/use-checklists";
import { useMembership } from "@/hooks/session/use-membership";

export function ChecklistsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { location } = useMembership();
  const query = useChecklists();
  const [deletionId, setDeletionId] = useState<string | null>(null);
  const createAction = {
    icon: "plus",
    label: t("checklists.create"),
    onPress: () => navigation.navigate("ChecklistEditor", {}),
  } as const;

  return (
    <Screen
      padded={false}
      header={<DetailHeader title={t("checklists.title")} subtitle={location.name} />}
      footer={query.data?.length ? <Button {...createAction} /> : undefined}
    >
      <SearchableList
        query={query}
        getSearchText={({ name, taskTitles }) => [name, ...taskTitles].join(" ")}
        renderItem={(checklist) => (
          <ChecklistCard
            checklist={checklist}
            onPress={() => navigation.navigate("ChecklistEditor", { checklistId: checklist.id })}
            onDelete={() => setDeletionId(checklist.id)}
          />
        )}
        empty={
          <EmptyState
            icon="list"
            title={t("checklists.emptyTitle")}
            message={t("checklists.emptyMessage")}
            action={createAction}
          />
        }
      />
      <DeleteChecklistSheet
        checklist={query.data?.find(({ id }) => id === deletionId)}
        onClose={() => setDeletionId(null)}
      />
    </Screen>
  );
}
