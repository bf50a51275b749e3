import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MediaImage } from "@/components/media/MediaImage";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { IconText } from "@/components/ui/IconText";
import { Text } from "@/components/ui/Text";
import type { Schemas } from "@/lib/api/types";
import { formatDateTime, formatShortName, formatTime } from "@/lib/format";
import { colors, radius, sizes, spacing } from "@/lib/theme";
import { toWallClock } from "@/lib/time-zone";

import { ReceiptNotice } from "./ReceiptNotice";

const MAX_SIGN_OFF_COUNT = 4;

const OUTCOMES = {
  due: { tone: "accent", icon: "clock" },
  signed: { tone: "success", icon: "check" },
  late: { tone: "warning", icon: "check" },
  skipped: { tone: "neutral", icon: "skip-forward" },
  missed: { tone: "danger", icon: "alert-triangle" },
} as const;

type CheckCardProps = { check: Schemas["CheckResponse"]; timeZone: string; onPress: () => void };

export function CheckCard({ check, timeZone, onPress }: CheckCardProps) {
  const { t, i18n } = useTranslation();
  const { outcome, signedAt, signedByName, photoPath } = check;
  const signOffs = check.signOffs.filter(({ checkedAt }) => checkedAt);

  /** Adds the date only if it is not the day on which the check was due. */
  function describeSignature(name: string | null, instant: string | null) {
    if (!instant) return "";
    const { day, time } = toWallClock(instant, timeZone);
    const isSameDay = day === toWallClock(check.dueAt, timeZone).day;
    const timeText = isSameDay ? time : formatDateTime(instant, timeZone, i18n.language);
    return name ? ` · ${formatShortName(name)}, ${timeText}` : `\u00A0·\u00A0${timeText}`;
  }

  return (
    <Card
      padding="compact"
      statusBar={outcome === "due" ? "brand" : OUTCOMES[outcome].tone}
      onPress={onPress}
      contentStyle={styles.content}
    >
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="rowTitle">{check.title}</Text>
          <Text variant="metadata" tone="secondary">
            {t("foodSafety.checks.due", { time: formatTime(check.dueAt, timeZone) })}
            {describeSignature(signedByName, signedAt)}
          </Text>
        </View>
        <Badge {...OUTCOMES[outcome]} label={t(`foodSafety.checks.outcomes.${outcome}`)} />
      </View>
      {check.skipReason ? <IconText icon="info">{check.skipReason}</IconText> : null}
      <ReceiptNotice occurredAt={signedAt} receivedAt={check.receivedAt} timeZone={timeZone} />
      {(signOffs.length > 0 || photoPath !== null) && (
        <View style={[styles.row, styles.evidence]}>
          <View style={styles.texts}>
            {signOffs.slice(0, MAX_SIGN_OFF_COUNT).map((signOff, index) => (
              <IconText key={index} icon="check-square">
                {signOff.text}
                {describeSignature(
                  signOff.checkedByName === signedByName ? null : signOff.checkedByName,
                  signOff.checkedAt,
                )}
              </IconText>
            ))}
            {signOffs.length > MAX_SIGN_OFF_COUNT && (
              <IconText icon="more-horizontal">
                {t("foodSafety.checks.moreSignOffs", {
                  count: signOffs.length - MAX_SIGN_OFF_COUNT,
                })}
              </IconText>
            )}
            {signOffs.length === 0 && (
              <IconText icon="camera">{t("foodSafety.checks.photo")}</IconText>
            )}
          </View>
          {photoPath && (
            <MediaImage
              photo={photoPath}
              label={t("foodSafety.checks.photo")}
              style={styles.photo}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
  evidence: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  photo: { width: sizes.row, height: sizes.row, borderRadius: radius.tile },
});
