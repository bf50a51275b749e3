import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";

export function EarlierTasksRow({ taskCount }: { taskCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="alert-circle"
      iconTone="danger"
      title={t("tasks.earlier.title")}
      count={taskCount}
      countTone="danger"
      onPress={() => navigation.navigate("EarlierTasks")}
    />
  );
}
