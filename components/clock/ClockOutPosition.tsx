import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import type { SiteCheck } from "@/lib/clock/site-check";
import { formatDistance } from "@/lib/format";

const APPEARANCES = {
  onSite: { icon: "check-circle", tone: "success" },
  searching: { icon: "loader", tone: "neutral" },
  offSite: { icon: "map-pin", tone: "warning" },
  noPosition: { icon: "radio", tone: "warning" },
} as const;

function getOutcome({ status }: SiteCheck): keyof typeof APPEARANCES {
  if (status === "onSite") return "onSite";
  if (status === "tooFar") return "offSite";
  return status === "checking" || status === "searching" ? "searching" : "noPosition";
}

type ClockOutPositionProps = { siteCheck: SiteCheck; onAllowLocation: () => void };

/** Tells the member beforehand whether clocking out here flags the shift. */
export function ClockOutPosition({ siteCheck, onAllowLocation }: ClockOutPositionProps) {
  const { t, i18n } = useTranslation();
  const outcome = getOutcome(siteCheck);
  const distanceM = "reading" in siteCheck ? siteCheck.reading.distanceM : 0;
  const canAsk = siteCheck.status === "undetermined" || siteCheck.status === "denied";
  return (
    <Banner
      {...APPEARANCES[outcome]}
      title={t(`clock.out.${outcome}.title`)}
      message={t(`clock.out.${outcome}.message`, {
        distance: formatDistance(distanceM, i18n.language),
      })}
      action={canAsk ? { label: t("clock.allowLocation"), onPress: onAllowLocation } : undefined}
    />
  );
}
