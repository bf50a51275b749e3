import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import type { MemberDetail } from "@/lib/team/members";

type UnassignedTasksProps = {
  tasks: MemberDetail["unassignedTasks"];
  onTaskPress: (templateId: string) => void;
};

export function UnassignedTasks({ tasks, onTaskPress }: UnassignedTasksProps) {
  const { t } = useTranslation();
  if (tasks.length === 0) return null;
  return (
    <>
      <Banner
        title={t("team.member.unassignedTitle")}
        message={t("team.member.unassignedMessage", { count: tasks.length })}
      />
      <RowGroup>
        {tasks.map(({ templateId, title }) => (
          <ListRow
            key={templateId}
            icon="check-square"
            iconTone="warning"
            title={title}
            onPress={() => onTaskPress(templateId)}
          />
        ))}
      </RowGroup>
    </>
  );
}
