import type { OwnMembership } from "@/lib/api/types";
import { createRequiredContext } from "@/lib/create-required-context";

import { useProfile } from "./use-profile";

export type CurrentMembership = OwnMembership & {
  /** True for an owner too. */
  isManager: boolean;
  isOwner: boolean;
};

type RouteParams = ReactNavigation.RootParamList;

/** A route of the root stack. */
export type Destination = {
  [Name in keyof RouteParams]: { name: Name; params?: RouteParams[Name] };
}[keyof RouteParams];

export type LocationSelection = {
  /** Null until the user has a location and has chosen one. */
  membership: CurrentMembership | null;
  /** Rebuilds every screen for the location, then opens `destination` over the tabs. */
  openLocation(locationId: string, destination?: Destination): void;
};

export const [LocationSelectionContext, useLocationSelection] =
  createRequiredContext<LocationSelection>("LocationSelectionContext");

/** The user's membership at the selected location, with that `location` and its `business`. */
export function useMembership(): CurrentMembership {
  const { membership } = useLocationSelection();
  if (!membership) throw new Error("useMembership was called with no location selected");
  return membership;
}

/** The user's membership at `locationId`, or else at the selected location. */
export function useMembershipAt(locationId: string | undefined): OwnMembership {
  const selectedMembership = useMembership();
  const { memberships } = useProfile();
  return memberships.find((item) => item.locationId === locationId) ?? selectedMembership;
}
