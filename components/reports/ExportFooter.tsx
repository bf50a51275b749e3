import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import type { ExportState } from "@/hooks/reports/use-export";
import { describeError } from "@/lib/i18n";
import { colors, spacing } from "@/lib/theme";

type ExportFooterProps = { exportState: ExportState; disabled?: boolean };

export function ExportFooter({ exportState, disabled }: ExportFooterProps) {
  const { t } = useTranslation();
  const { start, cancel, format, isRunning, progress, error } = exportState;

  if (isRunning) {
    const status = t(progress > 0 ? "reports.export.downloading" : "reports.export.preparing");
    return (
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.brand} />
        <View aria-live="polite" collapsable={false} style={styles.progress}>
          <Text variant="label">{status}</Text>
          <ProgressBar value={progress} label={status} tone="accent" />
        </View>
        <Button variant="secondary" label={t("common.cancel")} onPress={cancel} />
      </View>
    );
  }

  return (
    <>
      {error && format && !disabled && (
        <Banner
          tone="danger"
          title={t("reports.export.failed")}
          message={describeError(error)}
          action={{ label: t("common.retry"), onPress: () => start(format) }}
        />
      )}
      <View style={styles.row}>
        {(["csv", "pdf"] as const).map((option) => (
          <Button
            key={option}
            variant={option === "pdf" ? "primary" : "secondary"}
            icon="share"
            label={option.toUpperCase()}
            accessibilityLabel={t("reports.export.start", { format: option.toUpperCase() })}
            disabled={disabled}
            onPress={() => start(option)}
            style={styles.button}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  progress: { flex: 1, gap: spacing.xs },
  button: { flex: 1 },
});
