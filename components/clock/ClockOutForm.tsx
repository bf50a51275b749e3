import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DurationCard } from "@/components/shifts/DurationCard";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useToast } from "@/components/ui/ToastProvider";
import { useClockOut } from "@/hooks/clock/use-clock";
import { useDevicePosition } from "@/hooks/clock/use-device-position";
import { useRunWhenReady } from "@/hooks/clock/use-run-when-ready";
import { useMembership, useMembershipAt } from "@/hooks/session/use-membership";
import { useIsOnline } from "@/hooks/use-connection";
import { useNow } from "@/hooks/use-now";
import { checkSite, isSiteCheckPending } from "@/lib/clock/site-check";
import { formatDuration, formatTime } from "@/lib/format";
import { getGeofence } from "@/lib/geofence";
import { playHaptic } from "@/lib/haptics";
import { describeError } from "@/lib/i18n";
import { getWorkedSeconds, TIMER_STEP_MS } from "@/lib/shifts/hours";
import type { Shift } from "@/lib/shifts/types";

import { ClockOutPosition } from "./ClockOutPosition";
import { UnfinishedTasks } from "./UnfinishedTasks";

/** A quick tap waits this long for a fix, so that it does not flag an ordinary shift. */
const FIX_WAIT_TIMEOUT_MS = 4000;

export function ClockOutForm({ shift }: { shift: Shift }) {
  const { t, i18n } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { location } = useMembershipAt(shift.locationId);
  const selectedLocationId = useMembership().locationId;
  const now = useNow(TIMER_STEP_MS);
  const isOnline = useIsOnline();
  const clockOut = useClockOut(shift.id);
  const { position, requestPermission } = useDevicePosition(isOnline);
  const siteCheck = checkSite(getGeofence(location), position);
  const [isRequested, setIsRequested] = useState(false);

  function showResult(closedShift: Shift) {
    const duration = formatDuration(getWorkedSeconds(closedShift, now), i18n.language);
    const noteAction = {
      label: t("clock.out.addNote"),
      onPress: () => navigation.navigate("ShiftDetail", { shiftId: shift.id }),
    };
    if (closedShift.needsReview) toast.success(t("clock.out.doneFlagged"), { action: noteAction });
    else toast.success(t("clock.out.done", { duration }));
    navigation.goBack();
  }

  useRunWhenReady(
    { isRequested, isReady: !isSiteCheckPending(siteCheck), timeoutMs: FIX_WAIT_TIMEOUT_MS },
    () => {
      setIsRequested(false);
      clockOut.mutate(position.status === "located" ? position.fix : null, {
        onSuccess: showResult,
        onError: () => playHaptic("error"),
      });
    },
  );

  return (
    <Screen
      scroll
      header={<StackHeader title={t("clock.clockOut")} subtitle={location.name} />}
      footerHint={{ text: t("clock.privacy"), icon: "lock", position: "below" }}
      footer={
        <>
          {clockOut.error && <Banner tone="danger" message={describeError(clockOut.error)} />}
          <Button
            size="large"
            icon="log-out"
            label={t("clock.clockOut")}
            disabled={!isOnline}
            loading={isRequested || clockOut.isPending || clockOut.isSuccess}
            onPress={() => setIsRequested(true)}
          />
        </>
      }
    >
      <DurationCard
        label={t("clock.out.timeWorked")}
        seconds={getWorkedSeconds(shift, now)}
        detail={t("shifts.since", { time: formatTime(shift.clockInAt, location.timezone) })}
      />
      {isOnline ? (
        <ClockOutPosition siteCheck={siteCheck} onAllowLocation={requestPermission} />
      ) : (
        <Banner icon="wifi-off" message={t("clock.card.clockOutOffline")} />
      )}
      {location.id === selectedLocationId && <UnfinishedTasks />}
    </Screen>
  );
}
