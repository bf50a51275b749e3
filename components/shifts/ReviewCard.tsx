import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconText } from "@/components/ui/IconText";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { formatCompactDuration, formatDay } from "@/lib/format";
import { formatTimeRange, getWorkedSeconds, hasAutomaticFinish } from "@/lib/shifts/hours";
import type { Shift } from "@/lib/shifts/types";
import { spacing } from "@/lib/theme";
import type { Instant } from "@/lib/time-zone";

import { ShiftBadge } from "./ShiftBadge";

type ReviewCardProps = {
  shift: Shift;
  now: Instant;
  timeZone: string;
  canApprove: boolean;
  onOpen: () => void;
  onCorrect: () => void;
  onApprove: () => void;
};

export function ReviewCard({ shift, now, timeZone, canApprove, ...handlers }: ReviewCardProps) {
  const { t, i18n } = useTranslation();
  const suggestsCorrection = hasAutomaticFinish(shift);
  return (
    <Card padding="none" statusBar="warning">
      <ListRow
        leading={<Avatar name={shift.memberName} size="small" />}
        title={shift.memberName}
        subtitle={formatDay(shift.businessDay, i18n.language)}
        onPress={handlers.onOpen}
      />
      <View style={styles.body}>
        <View style={[styles.row, styles.times]}>
          <Text tabular>{formatTimeRange(shift, timeZone)}</Text>
          <Text variant="rowTitle" tabular>
            {formatCompactDuration(getWorkedSeconds(shift, now), i18n.language)}
          </Text>
        </View>
        <View style={styles.row}>
          {shift.voided && <ShiftBadge label="voided" />}
          {shift.flags.map((flag) => (
            <Badge key={flag} tone="warning" icon="flag" label={t(`shifts.flag.${flag}`)} />
          ))}
        </View>
        {shift.memberNote ? <IconText icon="message-square">{shift.memberNote}</IconText> : null}
        {!canApprove && <IconText icon="lock">{t("shifts.review.ownShift")}</IconText>}
        <View style={styles.row}>
          {!shift.voided && (
            <Button
              variant={suggestsCorrection ? "primary" : "secondary"}
              size="small"
              label={t("shifts.detail.correct")}
              onPress={handlers.onCorrect}
              style={styles.button}
            />
          )}
          {canApprove && (
            <Button
              variant={suggestsCorrection ? "secondary" : "primary"}
              size="small"
              label={t("shifts.review.approve")}
              onPress={handlers.onApprove}
              style={styles.button}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  times: { justifyContent: "space-between" },
  button: { flexGrow: 1, flexBasis: 120 },
});
