import { useNavigation } from "@react-navigation/native";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { TemplateList } from "@/components/task-planning/TemplateList";
import type { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";

export function TemplatesPane({ addAction }: { addAction: ComponentProps<typeof Button> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TemplateList
      archived={false}
      empty={
        <EmptyState
          compact
          icon="repeat"
          title={t("taskPlanning.templates.emptyTitle")}
          message={t("taskPlanning.templates.emptyMessage")}
          action={addAction}
        />
      }
      footer={
        <RowGroup>
          <ListRow
            icon="list"
            title={t("checklists.title")}
            onPress={() => navigation.navigate("Checklists")}
          />
          <ListRow
            icon="archive"
            title={t("taskPlanning.archive.title")}
            onPress={() => navigation.navigate("ArchivedTemplates")}
          />
        </RowGroup>
      }
    />
  );
}
