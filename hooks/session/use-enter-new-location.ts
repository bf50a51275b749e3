import { type Destination, useLocationSelection } from "./use-membership";
import { useRefreshProfile } from "./use-profile";

/** Opens a location that the user has just created or joined, which the profile lacks so far. */
export function useEnterNewLocation() {
  const refreshProfile = useRefreshProfile();
  const { openLocation } = useLocationSelection();
  return async (locationId: string, destination?: Destination) => {
    await refreshProfile();
    openLocation(locationId, destination);
  };
}
