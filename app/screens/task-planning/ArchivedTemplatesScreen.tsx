import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { TemplateList } from "@/components/task-planning/TemplateList";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useMembership } from "@/hooks/session/use-membership";

export function ArchivedTemplatesScreen() {
  const { t } = useTranslation();
  const { location } = useMembership();
  return (
    <Screen
      padded={false}
      header={<DetailHeader title={t("taskPlanning.archive.title")} subtitle={location.name} />}
    >
      <TemplateList
        archived
        empty={
          <EmptyState
            icon="archive"
            title={t("taskPlanning.archive.emptyTitle")}
            message={t("taskPlanning.archive.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
