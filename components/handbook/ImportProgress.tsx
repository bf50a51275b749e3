import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { colors } from "@/lib/theme";

type ImportProgressProps = {
  source: "voice" | "document";
  stage: "uploading" | "processing";
  progress: number;
};

export function ImportProgress({ source, stage, progress }: ImportProgressProps) {
  const { t } = useTranslation();
  const isUploading = stage === "uploading";
  const title = t(isUploading ? "handbook.import.uploading" : `handbook.${source}.processing`);
  return (
    <EmptyState
      icon={isUploading ? "upload-cloud" : "edit-3"}
      title={title}
      message={t(isUploading ? "handbook.import.stayHint" : "handbook.import.leaveHint")}
    >
      {progress > 0 ? (
        <ProgressBar tone="accent" value={progress} label={title} style={styles.bar} />
      ) : (
        <ActivityIndicator aria-label={title} color={colors.brand} />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ bar: { width: 220, marginVertical: 7 } });
