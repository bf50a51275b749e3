import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { type BlockerReason, ClockBlocker } from "@/components/clock/ClockBlocker";
import { SitePanel } from "@/components/clock/SitePanel";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useToast } from "@/components/ui/ToastProvider";
import { useBlockerActions } from "@/hooks/clock/use-blocker-actions";
import { useClockIn, useCurrentShift } from "@/hooks/clock/use-clock";
import { useDevicePosition } from "@/hooks/clock/use-device-position";
import { useMembership, useMembershipAt } from "@/hooks/session/use-membership";
import { useIsOnline } from "@/hooks/use-connection";
import { hasErrorCode } from "@/lib/api/errors";
import { checkSite } from "@/lib/clock/site-check";
import { formatTime } from "@/lib/format";
import { getGeofence } from "@/lib/geofence";
import { playHaptic } from "@/lib/haptics";
import { describeError } from "@/lib/i18n";
import { PROFILE_QUERY_KEY } from "@/lib/query/query-client";

export function ClockInScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { location, isOwner } = useMembership();
  const isOnline = useIsOnline();
  const clockIn = useClockIn();
  const currentShift = useCurrentShift().data;
  // The shift that this screen starts must not show as "already clocked in" while it closes.
  const openShift = clockIn.isPending || clockIn.isSuccess ? null : currentShift;
  const shiftLocation = useMembershipAt(openShift?.locationId).location;
  const geofence = getGeofence(location);
  const device = useDevicePosition(isOnline && !openShift && geofence !== null);
  const blockerActions = useBlockerActions(device);
  const siteCheck = checkSite(geofence, device.position);
  const measuredCheck = "reading" in siteCheck ? siteCheck : null;

  // The owner may have moved the pin since the profile was last loaded.
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
  }, [queryClient]);

  function findBlockerReason(): BlockerReason | null {
    if (openShift) return openShift.locationId === location.id ? "alreadyHere" : "alreadyElsewhere";
    if (!isOnline) return "offline";
    if ("reading" in siteCheck) return null;
    const { status } = siteCheck;
    if (status === "noPin" && isOwner) return "noPinOwner";
    return status === "checking" || status === "searching" ? null : status;
  }

  function startShift() {
    if (!measuredCheck) return;
    clockIn.mutate(measuredCheck.fix, {
      onSuccess(shift) {
        const time = formatTime(shift.clockInAt, location.timezone);
        toast.success(t("clock.clockedIn", { time }));
        navigation.goBack();
      },
      onError: () => playHaptic("error"),
    });
  }

  // An open shift has its own state, and its error must not outlive that state.
  const error = hasErrorCode(clockIn.error, "shift_already_open") ? null : clockIn.error;
  const blockerReason = findBlockerReason();
  return (
    <Screen
      scroll
      header={<StackHeader title={t("clock.clockIn")} subtitle={location.name} />}
      footerHint={{ text: t("clock.privacy"), icon: "lock", position: "below" }}
      footer={
        blockerReason ? (
          <Button size="large" {...blockerActions[blockerReason]} />
        ) : (
          <>
            {error && <Banner tone="danger" message={describeError(error)} />}
            <Button
              size="large"
              icon="log-in"
              label={t("clock.clockIn")}
              disabled={siteCheck.status !== "onSite"}
              loading={clockIn.isPending || clockIn.isSuccess}
              onPress={startShift}
            />
          </>
        )
      }
    >
      {blockerReason ? (
        <ClockBlocker
          reason={blockerReason}
          locationName={shiftLocation.name}
          clockInTime={openShift ? formatTime(openShift.clockInAt, shiftLocation.timezone) : ""}
        />
      ) : (
        <SitePanel
          locationName={location.name}
          radiusM={location.radiusM}
          siteCheck={measuredCheck}
        />
      )}
    </Screen>
  );
}
