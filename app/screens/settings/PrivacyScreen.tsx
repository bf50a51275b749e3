import { useTranslation } from "react-i18next";

import { TopicCard } from "@/components/settings/TopicCard";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";

const TOPICS = [
  { name: "location", icon: "map-pin" },
  { name: "records", icon: "database" },
  { name: "visibility", icon: "eye" },
  { name: "tracking", icon: "shield" },
  { name: "deletion", icon: "user-x" },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll header={<StackHeader title={t("settings.privacy.title")} />}>
      {TOPICS.map(({ name, icon }) => (
        <TopicCard
          key={name}
          icon={icon}
          title={t(`settings.privacy.${name}.title`)}
          text={t(`settings.privacy.${name}.text`)}
        />
      ))}
    </Screen>
  );
}
