import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { useQueueState } from "@/hooks/offline-queue/use-offline-queue";
import { useIsOnline, useIsServerReachable } from "@/hooks/use-connection";
import { spacing } from "@/lib/theme";

/** Shows nothing while the connection works and every change is getting through. */
export function ConnectionBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isServerReachable = useIsServerReachable();
  const { pendingCount, rejectedCount, isRetrying } = useQueueState(({ entries, backoffs }) => ({
    pendingCount: entries.filter(({ status }) => status === "pending").length,
    rejectedCount: entries.filter(({ status }) => status === "rejected").length,
    isRetrying: entries.some(({ groupId }) => groupId in backoffs),
  }));

  function getMessage() {
    if (rejectedCount > 0) return t("offlineQueue.banner.rejected", { count: rejectedCount });
    if (!isOnline) {
      return pendingCount > 0
        ? t("offlineQueue.banner.offlinePending", { count: pendingCount })
        : t("offlineQueue.banner.offline");
    }
    if (isRetrying) return t("offlineQueue.banner.retrying", { count: pendingCount });
    return isServerReachable ? null : t("offlineQueue.banner.unreachable");
  }

  const message = getMessage();
  if (!message) return null;
  return (
    <Banner
      tone={rejectedCount > 0 ? "danger" : "warning"}
      icon={rejectedCount > 0 ? "alert-circle" : "wifi-off"}
      message={message}
      onPress={() => navigation.navigate("UnsentChanges")}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
