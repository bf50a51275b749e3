import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";

type NoAccessStateProps = { message?: string };

export function NoAccessState({ message }: NoAccessStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="lock"
      title={t("common.noAccess.title")}
      message={message ?? t("common.noAccess.message")}
    />
  );
}
