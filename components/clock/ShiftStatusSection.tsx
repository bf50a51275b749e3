import { useNavigation } from "@react-navigation/native";

import { Skeleton } from "@/components/ui/Skeleton";
import { useCurrentShift } from "@/hooks/clock/use-clock";
import { useMembership, useMembershipAt } from "@/hooks/session/use-membership";
import { useIsOnline } from "@/hooks/use-connection";
import { useNow } from "@/hooks/use-now";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { TIMER_STEP_MS } from "@/lib/shifts/hours";

import { OffShiftCard, OnShiftCard, UnknownShiftCard } from "./ShiftStatusCard";

/** The card at the top of Today. */
export function ShiftStatusSection() {
  const navigation = useNavigation();
  const { locationId, displayName } = useMembership();
  const query = useCurrentShift();
  const shift = query.data;
  const { location } = useMembershipAt(shift?.locationId);
  const isOnline = useIsOnline();
  const now = useNow(TIMER_STEP_MS);
  const cardProps = { now, isOnline, timeZone: location.timezone };
  useRefetchOnFocus(query);

  if (shift === undefined) {
    return query.isError || query.isPaused ? (
      <UnknownShiftCard isRetrying={query.isFetching} onRetry={() => void query.refetch()} />
    ) : (
      <Skeleton shape="cards" count={1} />
    );
  }
  return shift ? (
    <OnShiftCard
      {...cardProps}
      shift={shift}
      otherLocationName={location.id === locationId ? undefined : location.name}
      onPress={() => navigation.navigate("ClockOut")}
    />
  ) : (
    <OffShiftCard
      {...cardProps}
      name={displayName}
      onPress={() => navigation.navigate("ClockIn")}
    />
  );
}
