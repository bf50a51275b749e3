import { useState } from "react";
import { useTranslation } from "react-i18next";

import { LogTemperatureSheet } from "@/components/food-safety/LogTemperatureSheet";
import { useToast } from "@/components/ui/ToastProvider";
import { useEnqueue } from "@/hooks/offline-queue/use-offline-queue";
import { useIsConnected } from "@/hooks/use-connection";
import type { ReadingInput } from "@/lib/food-safety/reading-form";
import type { TemperatureUnit } from "@/lib/food-safety/readings";
import { formatCelsius, isWithinLimits } from "@/lib/temperature";

import { logTemperatureWrite } from "./queued-writes";

/** Render `logSheet` in the screen. Closing it keeps the input until another unit is opened. */
export function useLogSheet() {
  const { t, i18n } = useTranslation();
  const toast = useToast();
  const enqueue = useEnqueue(logTemperatureWrite);
  const isConnected = useIsConnected();
  const [unit, setUnit] = useState<TemperatureUnit>();
  const [isVisible, setIsVisible] = useState(false);

  function openLogSheet(nextUnit: TemperatureUnit) {
    setUnit(nextUnit);
    setIsVisible(true);
  }

  async function saveReading({ id, name, minC, maxC }: TemperatureUnit, input: ReadingInput) {
    if (!(await enqueue(id, { ...input, unitName: name, minC, maxC }))) return false;
    setIsVisible(false);
    if (!isConnected && !isWithinLimits(input.valueC, { minC, maxC })) {
      toast.error(t("foodSafety.unsentFail"));
    } else {
      const value = formatCelsius(input.valueC, i18n.language);
      toast.success(t("foodSafety.log.saved", { name, value }));
    }
    return true;
  }

  const logSheet = unit && (
    <LogTemperatureSheet
      key={unit.id}
      unit={unit}
      visible={isVisible}
      onClose={() => setIsVisible(false)}
      onSave={(input) => saveReading(unit, input)}
    />
  );

  return { openLogSheet, logSheet };
}
