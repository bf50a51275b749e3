import { useTranslation } from "react-i18next";

import { useNow } from "@/hooks/use-now";
import { formatRelativeDateTime } from "@/lib/format";

import { useProfile } from "./use-profile";

/** For lists that span locations: when an item happened, and where if the user has several. */
export function useOriginFormatter() {
  const { i18n } = useTranslation();
  const { memberships } = useProfile();
  const now = useNow();
  return (locationId: string, instant: string): string => {
    const location = memberships.find((member) => member.locationId === locationId)?.location;
    if (!location) return "";
    const time = formatRelativeDateTime(instant, now, location.timezone, i18n.language);
    return memberships.length > 1 ? `${time} · ${location.name}` : time;
  };
}
