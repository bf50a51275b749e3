import { useTranslation } from "react-i18next";

import type { ButtonProps } from "./Button";
import { EmptyState } from "./EmptyState";

type NoAccessStateProps = { message?: string; action?: ButtonProps };

export function NoAccessState({ message, action }: NoAccessStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock"
      title={t("common.noAccess.title")}
      message={message ?? t("common.noAccess.message")}
      action={action}
    />
  );
}
