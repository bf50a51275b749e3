import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useToast } from "@/components/ui/ToastProvider";
import type { OwnMembership } from "@/lib/api/types";
import { createLocationFilter } from "@/lib/query/query-client";

/** Drops a location's cached data when the user loses it, or their role there changes. */
export function useAccessCleanup(memberships: OwnMembership[]): void {
  const { t } = useTranslation();
  const toast = useToast();
  const queryClient = useQueryClient();
  const previousMemberships = useRef(memberships);
  const announceLoss = useEffectEvent(({ role, location }: OwnMembership) => {
    // An owner loses locations by deleting the business, which has its own toast.
    if (role !== "owner") toast.info(t("locations.accessLost", { location: location.name }));
  });

  useEffect(() => {
    for (const previous of previousMemberships.current) {
      const current = memberships.find(({ id }) => id === previous.id);
      const filter = createLocationFilter(previous.locationId);
      if (!current) {
        queryClient.removeQueries(filter);
        announceLoss(previous);
      } else if (current.role !== previous.role) {
        void queryClient.resetQueries(filter);
      }
    }
    previousMemberships.current = memberships;
  }, [memberships, queryClient]);
}
