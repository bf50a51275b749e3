import { useMutation, useQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { useEnterNewLocation } from "@/hooks/session/use-enter-new-location";
import { useApi } from "@/hooks/session/use-session";
import type { Schemas } from "@/lib/api/types";

export function useCreateBusiness() {
  const api = useApi();
  const enterNewLocation = useEnterNewLocation();
  // One id for the form, so that saving again after a lost response creates no second business.
  const [id] = useState(randomUUID);
  return useMutation({
    mutationFn: (fields: Omit<Schemas["BusinessCreate"], "id">) =>
      api.post("/businesses", { body: { id, ...fields } }),
    async onSuccess({ locations: [location] }) {
      if (location) await enterNewLocation(location.id, { name: "LocationSettings" });
    },
  });
}

/** The server lists them, because Hermes has no `Intl.supportedValuesOf`. */
export function useTimezones() {
  const api = useApi();
  return useQuery({
    queryKey: ["timezones"],
    queryFn: async () => (await api.get("/timezones")).items,
    staleTime: Infinity,
    meta: { persistence: "never" },
  });
}
