import { useTranslation } from "react-i18next";

import { TopicCard } from "@/components/settings/TopicCard";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";

const TOPICS = [
  { name: "clockIn", icon: "map-pin" },
  { name: "clockOut", icon: "clock" },
  { name: "offline", icon: "wifi-off" },
  { name: "tasks", icon: "check-square" },
  { name: "email", icon: "mail" },
] as const;

export function HelpScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll header={<StackHeader title={t("settings.help.title")} />}>
      {TOPICS.map(({ name, icon }) => (
        <TopicCard
          key={name}
          icon={icon}
          title={t(`settings.help.${name}.title`)}
          text={t(`settings.help.${name}.text`)}
        />
      ))}
    </Screen>
  );
}
