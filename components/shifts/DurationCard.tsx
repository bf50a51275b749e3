import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { formatDuration } from "@/lib/format";
import { spacing } from "@/lib/theme";

type DurationCardProps = { label: string; seconds: number; detail?: string; children?: ReactNode };

export function DurationCard({ label, seconds, detail, children }: DurationCardProps) {
  const { i18n } = useTranslation();
  return (
    <Card tone="brand" rings contentStyle={styles.content}>
      <Text variant="overline" tone="inverseSecondary">
        {label}
      </Text>
      <Text variant="display" tone="inverse" tabular>
        {formatDuration(seconds, i18n.language)}
      </Text>
      {detail ? (
        <Text tone="inverseSecondary" tabular>
          {detail}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xs } });
