import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import type { LocationSummary } from "@/lib/location-setup";

const ALERTS = [
  { field: "temperatureFailCount", tone: "danger", icon: "thermometer", screen: "FoodSafety" },
  { field: "reviewShiftCount", tone: "warning", icon: "flag", screen: "ShiftReview" },
  { field: "openQuestionCount", tone: "warning", icon: "help-circle", screen: "QuestionsInbox" },
] as const;

/** What waits for a manager. Renders nothing when every count is zero. */
export function LocationAlerts({ summary }: { summary: LocationSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alerts = ALERTS.filter(({ field }) => summary[field] > 0);
  if (alerts.length === 0) return null;

  return (
    <RowGroup>
      {alerts.map(({ field, tone, icon, screen }) => (
        <ListRow
          key={field}
          icon={icon}
          iconTone={tone}
          title={t(`locations.overview.${field}`, { count: summary[field] })}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </RowGroup>
  );
}
