import { useTranslation } from "react-i18next";

import { useMembership } from "@/hooks/session/use-membership";
import { useNow } from "@/hooks/use-now";
import { formatRelativeDateTime } from "@/lib/format";

/** Formats an instant as "08:52" or "Yesterday, 08:52" at the selected location. */
export function useTimeFormatter() {
  const { i18n } = useTranslation();
  const { location } = useMembership();
  const now = useNow();
  return (instant: string) =>
    formatRelativeDateTime(instant, now, location.timezone, i18n.language);
}
