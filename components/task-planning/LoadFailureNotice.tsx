import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { describeError, getErrorText } from "@/lib/i18n";

import { RowNotice } from "./RowNotice";

/** Explains why a picker row has no options to offer. */
export function LoadFailureNotice({ query }: { query: UseQueryResult<unknown> }) {
  const { t } = useTranslation();
  if (query.data !== undefined || !(query.isError || query.isPaused)) return null;
  return (
    <RowNotice>
      <Banner
        message={query.isPaused ? getErrorText("offline") : describeError(query.error)}
        action={{ label: t("common.retry"), onPress: () => void query.refetch() }}
      />
    </RowNotice>
  );
}
