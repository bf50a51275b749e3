import { useCallback, useMemo, useState } from "react";

import type { OwnMembership } from "@/lib/api/types";
import { SELECTED_LOCATION_KEY } from "@/lib/session/user-scope";

import type { Destination, LocationSelection } from "./use-membership";
import { useUserScope } from "./use-session";

type Choice = { locationId: string | null; destination?: Destination; count: number };

/** The source of `LocationSelectionContext`. The choice survives a restart. */
export function useLocationState(memberships: OwnMembership[]) {
  const { storage, initialLocationId } = useUserScope();
  const [choice, setChoice] = useState<Choice>({ locationId: initialLocationId, count: 0 });
  const chosen = memberships.find(({ locationId }) => locationId === choice.locationId);
  const current = chosen ?? (memberships.length === 1 ? memberships[0] : undefined);

  const openLocation = useCallback<LocationSelection["openLocation"]>(
    (locationId, destination) => {
      setChoice(({ count }) => ({ locationId, destination, count: count + 1 }));
      storage.setItem(SELECTED_LOCATION_KEY, locationId).catch(console.warn);
    },
    [storage],
  );

  // An only location counts as chosen, so gaining a second one does not open the picker.
  if (current && choice.locationId === null)
    setChoice({ ...choice, locationId: current.locationId });

  const selection = useMemo<LocationSelection>(
    () => ({
      membership: current
        ? { ...current, isManager: current.role !== "staff", isOwner: current.role === "owner" }
        : null,
      openLocation,
    }),
    [current, openLocation],
  );

  return {
    selection,
    destination: chosen && choice.destination,
    /** Changes whenever the screens have to be rebuilt. */
    navigationKey: `${current?.locationId}/${choice.count}`,
  };
}
