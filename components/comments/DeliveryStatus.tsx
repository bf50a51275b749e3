import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconText } from "@/components/ui/IconText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import type { Delivery } from "@/lib/comments/timeline";
import { spacing } from "@/lib/theme";

export function DeliveryStatus({ delivery }: { delivery: Delivery }) {
  const { t } = useTranslation();
  if (delivery.status === "rejected") {
    return (
      <IconText icon="alert-circle" tone="danger" variant="caption">
        {t("comments.delivery.rejected", { reason: delivery.reason })}
      </IconText>
    );
  }
  const label = t(`comments.delivery.${delivery.status}`);
  const tone = delivery.status === "waiting" ? "warning" : "secondary";
  return (
    <>
      <IconText icon="clock" tone={tone} variant="caption">
        {label}
      </IconText>
      {delivery.status === "uploading" && (
        <ProgressBar
          value={delivery.progress}
          label={label}
          tone="accent"
          style={styles.progress}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ progress: { maxWidth: 180, marginTop: spacing.xs } });
