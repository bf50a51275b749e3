import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import type { Quotation } from "@/lib/questions/types";
import { radius, spacing, tones } from "@/lib/theme";

export function QuotedBlock({ block }: { block: Quotation["blocks"][number] }) {
  const { t } = useTranslation();
  const { markdown, stepNumber, isHighlighted } = block;
  // On its own, an item would show its written number instead of its position in the list.
  const source = stepNumber === null ? markdown : markdown.replace(/\d+/, String(stepNumber));
  return (
    <View style={[styles.block, isHighlighted && styles.highlighted]}>
      <Text>{source.trim()}</Text>
      {isHighlighted && (
        <Text variant="caption" weight="medium" tone="success" align="right">
          {t("questions.answer.matchingStep")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
  },
  highlighted: { backgroundColor: tones.success.badge },
});
