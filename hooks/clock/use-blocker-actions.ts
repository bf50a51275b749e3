import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { BlockerReason } from "@/components/clock/ClockBlocker";
import type { ButtonProps } from "@/components/ui/Button";
import { useMembership } from "@/hooks/session/use-membership";
import { useAdapters } from "@/lib/adapters/context";
import { PROFILE_QUERY_KEY } from "@/lib/query/query-client";

type DeviceActions = { requestPermission: () => unknown; restartWatch: () => void };

/** Returns the one action that gets someone past each reason for not clocking in. */
export function useBlockerActions({
  requestPermission,
  restartWatch,
}: DeviceActions): Record<BlockerReason, ButtonProps> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { location, openSettings } = useAdapters();
  const { isManager } = useMembership();

  const settings = { icon: "settings", label: t("common.openSettings") } as const;
  const appSettings = { ...settings, onPress: () => openSettings().catch(console.warn) };
  const retry = { icon: "refresh-cw", label: t("common.retry"), onPress: restartWatch } as const;
  const locationSettings = {
    icon: "map-pin",
    onPress: () => navigation.navigate("LocationSettings"),
  } as const;
  const back = { label: t("clock.backToToday"), onPress: () => navigation.goBack() };

  return {
    undetermined: { label: t("common.continue"), onPress: requestPermission },
    denied: { icon: "map-pin", label: t("clock.allowLocation"), onPress: requestPermission },
    blocked: appSettings,
    approximate: appSettings,
    servicesOff: {
      ...settings,
      onPress: () => location.openServicesSettings().catch(console.warn),
    },
    noFix: retry,
    stale: retry,
    mocked: retry,
    noPinOwner: { ...locationSettings, label: t("clock.setPin") },
    noPin: isManager
      ? { ...locationSettings, label: t("geofence.title") }
      : { ...retry, onPress: () => queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY }) },
    offline: { ...back, variant: "secondary" },
    alreadyHere: back,
    alreadyElsewhere: {
      icon: "log-out",
      label: t("clock.clockOut"),
      onPress: () => navigation.navigate("ClockOut"),
    },
  };
}
