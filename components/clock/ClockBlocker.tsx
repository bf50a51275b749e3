import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";

const APPEARANCES = {
  undetermined: { icon: "map-pin", tone: "neutral" },
  denied: { icon: "map-pin", tone: "warning" },
  blocked: { icon: "map-pin", tone: "warning" },
  servicesOff: { icon: "power", tone: "warning" },
  approximate: { icon: "crosshair", tone: "warning" },
  noFix: { icon: "radio", tone: "warning" },
  stale: { icon: "clock", tone: "warning" },
  mocked: { icon: "shield-off", tone: "danger" },
  noPin: { icon: "map", tone: "neutral" },
  noPinOwner: { icon: "map", tone: "neutral" },
  offline: { icon: "wifi-off", tone: "warning" },
  alreadyHere: { icon: "check-circle", tone: "success" },
  alreadyElsewhere: { icon: "repeat", tone: "warning" },
} as const;

export type BlockerReason = keyof typeof APPEARANCES;

type ClockBlockerProps = { reason: BlockerReason; locationName: string; clockInTime?: string };

/** Says why clocking in is not possible and what to do about it. */
export function ClockBlocker({ reason, locationName, clockInTime }: ClockBlockerProps) {
  const { t } = useTranslation();
  const values = { location: locationName, time: clockInTime };
  return (
    <EmptyState
      {...APPEARANCES[reason]}
      title={t(`clock.blocker.${reason}.title`, values)}
      message={t(`clock.blocker.${reason}.message`, values)}
    />
  );
}
