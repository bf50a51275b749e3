import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/Avatar";
import { Icon } from "@/components/ui/Icon";
import { RowGroup } from "@/components/ui/RowGroup";
import { Text } from "@/components/ui/Text";
import type { Schemas } from "@/lib/api/types";
import { formatCompactDuration, formatDuration } from "@/lib/format";
import { colors, radius, spacing } from "@/lib/theme";

type Member = Schemas["HoursReportMember"];

type MemberHoursChartProps = { members: readonly Member[]; onOpen: (member: Member) => void };

/** A bar for each member, longest first. Hours awaiting review are a second segment. */
export function MemberHoursChart({ members, onOpen }: MemberHoursChartProps) {
  const { t, i18n } = useTranslation();
  const maxSeconds = Math.max(
    1,
    ...members.map((member) => member.countedSeconds + member.reviewSeconds),
  );
  const getWidth = (seconds: number) => ({ width: `${(seconds / maxSeconds) * 100}%` as const });
  const sortedMembers = [...members].sort(
    (first, second) => second.countedSeconds - first.countedSeconds,
  );

  return (
    <RowGroup>
      {sortedMembers.map((member) => (
        <Pressable
          key={member.membershipId}
          role="button"
          onPress={() => onOpen(member)}
          style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        >
          <Avatar name={member.displayName} size="small" />
          <View style={styles.body}>
            <View style={styles.line}>
              <Text variant="rowTitle" style={styles.name}>
                {member.displayName}
              </Text>
              <Text variant="rowTitle" tabular>
                {formatCompactDuration(member.countedSeconds, i18n.language)}
              </Text>
            </View>
            <View style={styles.track}>
              <View style={[styles.counted, getWidth(member.countedSeconds)]} />
              <View style={[styles.review, getWidth(member.reviewSeconds)]} />
            </View>
            <View style={styles.line}>
              <Text variant="metadata" tone="secondary">
                {t("reports.hours.shiftCount", { count: member.countedShiftCount })}
              </Text>
              {member.reviewShiftCount > 0 && (
                <Text variant="metadata" tone="warning" weight="semibold">
                  {t("reports.hours.review", {
                    duration: formatDuration(member.reviewSeconds, i18n.language),
                  })}
                </Text>
              )}
            </View>
          </View>
          <Icon name="chevron-right" size={18} color={colors.control} />
        </Pressable>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, padding: spacing.md },
  pressed: { backgroundColor: colors.pressed },
  body: { flex: 1, gap: spacing.xs },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  track: {
    flexDirection: "row",
    height: spacing.sm,
    overflow: "hidden",
    borderRadius: radius.full,
    backgroundColor: colors.inset,
  },
  counted: { backgroundColor: colors.brand },
  review: { backgroundColor: colors.warningOnBrand },
});
