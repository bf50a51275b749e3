import { useState } from "react";

import { useDevicePosition } from "@/hooks/clock/use-device-position";
import { useRunWhenReady } from "@/hooks/clock/use-run-when-ready";
import type { Coordinates } from "@/lib/adapters/types";
import { type DevicePosition, FIX_TIMEOUT_MS } from "@/lib/clock/device-position";
import { isPrecise } from "@/lib/geofence";

/** Every clock-in inherits the pin's error, so a coarser fix is taken only at the timeout. */
const TARGET_ACCURACY_M = 35;

type PinFailure = "permission" | "servicesOff" | "approximate" | "noFix";
export type PinFix = Coordinates & { accuracyM: number };

function getFailure({ status }: DevicePosition): PinFailure {
  if (status === "servicesOff" || status === "approximate") return status;
  return ["undetermined", "denied", "blocked"].includes(status) ? "permission" : "noFix";
}

function isFinal(position: DevicePosition): boolean {
  if (position.status !== "located") return !["checking", "searching"].includes(position.status);
  return (position.fix.accuracyM ?? Infinity) <= TARGET_ACCURACY_M;
}

/** "Use my position": asks for the permission, then watches until a good fix or the timeout. */
export function usePinLocator(onLocated: (fix: PinFix) => void) {
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<PinFailure | null>(null);
  const { position, requestPermission } = useDevicePosition(isLocating);

  useRunWhenReady(
    { isRequested: isLocating, isReady: isFinal(position), timeoutMs: FIX_TIMEOUT_MS },
    () => {
      setIsLocating(false);
      if (position.status !== "located" || !isPrecise(position.fix.accuracyM)) {
        return setFailure(getFailure(position));
      }
      onLocated({
        lat: position.fix.lat,
        lng: position.fix.lng,
        accuracyM: position.fix.accuracyM,
      });
    },
  );

  async function startLocating() {
    setFailure(null);
    await requestPermission();
    setIsLocating(true);
  }

  return { startLocating, isLocating, failure };
}
