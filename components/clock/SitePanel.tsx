import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";

import { GeofenceDiagram } from "@/components/geofence/GeofenceDiagram";
import { Badge } from "@/components/ui/Badge";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { MeasuredSiteCheck } from "@/lib/clock/site-check";
import { formatDistance } from "@/lib/format";
import { colors, spacing } from "@/lib/theme";

const DIAGRAM_TO_SCREEN_HEIGHT_RATIO = 0.35;

const BADGES = {
  onSite: { tone: "success", icon: "check-circle" },
  tooFar: { tone: "warning", icon: "alert-triangle" },
  imprecise: { tone: "warning", icon: "radio" },
  searching: { tone: "accent", icon: "loader" },
} as const;

type SitePanelProps = {
  locationName: string;
  radiusM: number;
  /** Null while there is no fix yet. */
  siteCheck: MeasuredSiteCheck | null;
};

/** The diagram, the verdict and the measurements behind it. */
export function SitePanel({ locationName, radiusM, siteCheck }: SitePanelProps) {
  const { t, i18n } = useTranslation();
  const screenHeight = useWindowDimensions().height;
  const status = siteCheck?.status ?? "searching";
  const reading = siteCheck?.reading ?? null;
  const formatMeters = (meters: number) => formatDistance(meters, i18n.language);
  // Someone who is refused must never read "0 m to go".
  const remaining = formatMeters(Math.max(reading?.remainingM ?? 0, 1));
  const accuracyText =
    typeof reading?.accuracyM === "number"
      ? `± ${formatMeters(reading.accuracyM)}`
      : t("clock.accuracyUnknown");
  const badgeLabel = t(`clock.status.${status}.badge`);
  useAnnouncement(badgeLabel);
  const spinner = !reading && <ActivityIndicator aria-hidden color={colors.control} />;

  return (
    <>
      <GeofenceDiagram
        radiusM={radiusM}
        reading={reading}
        height={Math.round(screenHeight * DIAGRAM_TO_SCREEN_HEIGHT_RATIO)}
      />
      <View style={styles.verdict}>
        <Badge {...BADGES[status]} label={badgeLabel} />
        <Text role="heading" variant="title">
          {t(`clock.status.${status}.title`, { location: locationName, remaining })}
        </Text>
        <Text tone="secondary">{t(`clock.status.${status}.message`)}</Text>
      </View>
      <RowGroup>
        <ListRow
          icon="navigation"
          title={t("clock.distance")}
          titleWeight="regular"
          value={reading ? formatMeters(reading.distanceM) : undefined}
          trailing={spinner}
          emphasizeValue
        />
        <ListRow
          icon="crosshair"
          title={t("clock.accuracy")}
          titleWeight="regular"
          value={reading ? accuracyText : undefined}
          trailing={spinner}
          emphasizeValue
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  verdict: { gap: spacing.xs, paddingVertical: spacing.xs },
});
