import { useNavigation, useNavigationState } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DetailHeader } from "@/components/navigation/DetailHeader";
import { LocationHeader } from "@/components/navigation/LocationHeader";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useMembership } from "@/hooks/session/use-membership";
import { spacing } from "@/lib/theme";

import { ChecksPane } from "./ChecksPane";
import { TemperaturesPane } from "./TemperaturesPane";

const SECTIONS = [
  { value: "temperatures", module: "temperatureLog" },
  { value: "cleaning", module: "cleaningSchedule" },
  { value: "safety", module: "safetyChecks" },
] as const;

export function FoodSafetyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = useNavigationState((state) => state?.type === "tab");
  const { business, location, isManager } = useMembership();
  const options = SECTIONS.filter(({ module }) => business.enabledModules.includes(module)).map(
    ({ value }) => ({ value, label: t(`foodSafety.sections.${value}`) }),
  );
  const [chosenSection, setChosenSection] = useState<string>();
  // An owner can switch the chosen module off while the screen is open.
  const section = (options.find(({ value }) => value === chosenSection) ?? options[0])?.value;
  const title = t("foodSafety.title");
  const exportButton = isManager && (
    <IconButton
      icon="download"
      label={t("foodSafety.export")}
      onPress={() => navigation.navigate("Reports", { kind: "compliance" })}
    />
  );

  return (
    <Screen
      padded={false}
      header={
        isTab ? (
          <LocationHeader title={title} />
        ) : (
          <DetailHeader title={title} subtitle={location.name} right={exportButton} />
        )
      }
    >
      {section && options.length > 1 && (
        <View style={styles.sections}>
          <SegmentedControl
            accessibilityLabel={title}
            options={options}
            value={section}
            onChange={setChosenSection}
          />
        </View>
      )}
      {section === "temperatures" && <TemperaturesPane />}
      {section && section !== "temperatures" && <ChecksPane key={section} kind={section} />}
      {!section && (
        <EmptyState
          icon="toggle-left"
          title={t("foodSafety.modulesOff")}
          message={t("errors.module_disabled")}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
