import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { ListRow } from "@/components/ui/ListRow";
import { Stepper } from "@/components/ui/Stepper";
import { Text } from "@/components/ui/Text";
import { formatDistance } from "@/lib/format";
import { MAX_RADIUS_M, MIN_RADIUS_M } from "@/lib/geofence";
import { spacing } from "@/lib/theme";

const RADIUS_STEP_M = 25;
const PRESET_RADII_M = [50, 100, 250, 750];

type RadiusFieldProps = { value: number; onChange: (radiusM: number) => void };

export function RadiusField({ value, onChange }: RadiusFieldProps) {
  const { t, i18n } = useTranslation();
  const formatRadius = (radiusM: number) => formatDistance(radiusM, i18n.language);
  return (
    <Card padding="none">
      <ListRow
        title={t("geofence.radius")}
        action={
          <Stepper
            label={t("geofence.radius")}
            value={value}
            onChange={onChange}
            min={MIN_RADIUS_M}
            max={MAX_RADIUS_M}
            step={RADIUS_STEP_M}
            formatValue={formatRadius}
          />
        }
      />
      <View style={styles.details}>
        <View role="radiogroup" aria-label={t("geofence.radius")} style={styles.presets}>
          {PRESET_RADII_M.map((radiusM) => (
            <Chip
              key={radiusM}
              role="radio"
              label={formatRadius(radiusM)}
              selected={radiusM === value}
              onPress={() => onChange(radiusM)}
            />
          ))}
        </View>
        <Text variant="metadata" tone="secondary">
          {t("geofence.radiusHint")}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  presets: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
