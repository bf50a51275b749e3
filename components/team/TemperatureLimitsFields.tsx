import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TemperatureField } from "@/components/food-safety/TemperatureField";
import { Chip } from "@/components/ui/Chip";
import { formatLimitTexts, type LimitTexts, matchesLimits } from "@/lib/team/machine-form";
import { formatLimits, TEMPERATURE_PRESETS } from "@/lib/temperature";
import { spacing } from "@/lib/theme";

const PRESET_NAMES = ["fridge", "freezer"] as const;
const FIELD_LABEL_KEYS = { minC: "team.machine.minimum", maxC: "team.machine.maximum" } as const;

type TemperatureLimitsFieldsProps = {
  value: LimitTexts;
  onChange: (value: LimitTexts) => void;
  errors: Partial<LimitTexts>;
};

export function TemperatureLimitsFields({ value, onChange, errors }: TemperatureLimitsFieldsProps) {
  const { t, i18n } = useTranslation();
  return (
    <>
      <View style={styles.row}>
        {PRESET_NAMES.map((name) => {
          const limits = TEMPERATURE_PRESETS[name];
          return (
            <Chip
              key={name}
              role="radio"
              label={`${t(`team.machine.${name}`)}: ${formatLimits(limits, i18n.language)}`}
              selected={matchesLimits(value, limits)}
              onPress={() => onChange(formatLimitTexts(limits, i18n.language))}
            />
          );
        })}
      </View>
      <View style={styles.row}>
        {(["minC", "maxC"] as const).map((field) => (
          <TemperatureField
            key={field}
            label={t(FIELD_LABEL_KEYS[field])}
            value={value[field]}
            error={errors[field]}
            onChangeText={(text) => onChange({ ...value, [field]: text })}
            style={styles.field}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  field: { flex: 1 },
});
