import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { useEnablePush, usePushPermission } from "@/hooks/notifications/use-push-permission";

/** Shows nothing once pushes are allowed. */
export function PushPermissionBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const enablePush = useEnablePush();
  if (permission === undefined || permission === "granted") return null;
  return (
    <Banner
      tone="accent"
      icon="bell"
      title={t("notifications.permission.title")}
      message={t(
        permission === "blocked"
          ? "notifications.permission.blocked"
          : "notifications.permission.message",
      )}
      onPress={() => void enablePush()}
      style={style}
    />
  );
}
