import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";

type ErrorStateProps = {
  /** The cause, usually from `describeError`. */
  message: string;
  title?: string;
  onRetry: () => void;
  retrying?: boolean;
  /** The cause is a missing connection rather than a failure. */
  offline?: boolean;
  compact?: boolean;
};

export function ErrorState({
  message,
  title,
  onRetry,
  retrying,
  offline,
  compact,
}: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={offline ? "wifi-off" : "alert-triangle"}
      tone={offline ? "warning" : "danger"}
      title={title ?? t(offline ? "common.errorState.offlineTitle" : "common.errorState.title")}
      message={message}
      compact={compact}
      action={{ label: t("common.retry"), icon: "refresh-cw", onPress: onRetry, loading: retrying }}
    />
  );
}
