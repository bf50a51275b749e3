import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useInboxCount } from "@/hooks/questions/use-questions";
import { useMembership } from "@/hooks/session/use-membership";

export function ManagerRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { business } = useMembership();
  const inboxCount = useInboxCount();
  return (
    <>
      <SectionHeader title={t("navigation.more.manage")} />
      <RowGroup>
        <ListRow
          icon="inbox"
          iconTone="brand"
          title={t("navigation.more.questions")}
          count={inboxCount}
          onPress={() => navigation.navigate("QuestionsInbox")}
        />
        <ListRow
          icon="bar-chart-2"
          iconTone="brand"
          title={t("navigation.more.reports")}
          onPress={() => navigation.navigate("Reports")}
        />
        {business.enabledModules.length > 0 && (
          <ListRow
            icon="thermometer"
            iconTone="brand"
            title={t("navigation.tabs.FoodSafety")}
            onPress={() => navigation.navigate("FoodSafety")}
          />
        )}
        <ListRow
          icon="list"
          iconTone="brand"
          title={t("navigation.more.checklists")}
          onPress={() => navigation.navigate("Checklists")}
        />
      </RowGroup>
    </>
  );
}
