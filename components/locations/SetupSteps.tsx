import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { SectionHeader } from "@/components/ui/SectionHeader";
import type { SetupStep } from "@/lib/location-setup";

const STEP_ICONS = { pin: "map-pin", team: "user-plus", task: "check-square" } as const;

export function SetupSteps({ steps }: { steps: readonly SetupStep[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const doneCount = steps.filter((step) => step.isDone).length;
  const stepActions = {
    pin: () => navigation.navigate("LocationSettings"),
    team: () => navigation.navigate("InviteEditor"),
    task: () => navigation.navigate("TaskEditor", {}),
  };

  return (
    <>
      <SectionHeader
        variant="heading"
        title={t("locations.setup.title")}
        detail={t("tasks.progress", { doneCount, totalCount: steps.length })}
      />
      <RowGroup>
        {steps.map(({ name, isDone }) => (
          <ListRow
            key={name}
            icon={isDone ? "check" : STEP_ICONS[name]}
            iconTone={isDone ? "success" : "brand"}
            title={t(`locations.setup.${name}.title`)}
            subtitle={isDone ? t("locations.setup.done") : t(`locations.setup.${name}.hint`)}
            onPress={stepActions[name]}
          />
        ))}
      </RowGroup>
    </>
  );
}
