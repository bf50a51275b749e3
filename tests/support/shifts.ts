/** Arranges shifts on the test server, for Jest and Playwright. */
import { randomUUID } from "node:crypto";

import type { Profile } from "@/lib/api/types";
import type { Shift } from "@/lib/shifts/types";

import type { TestServer } from "./server";

/** Returns a client with the user's membership at `locationName`, or their first one. */
export async function signInMember(server: TestServer, email: string, locationName?: string) {
  const api = await server.signIn(email);
  const { memberships } = await api.get<Profile>("/me");
  const membership = memberships.find(({ location }) => location.name === locationName);
  const { id: membershipId, locationId, location } = membership ?? memberships[0]!;
  const position = { lat: location.lat, lng: location.lng, accuracyM: 9, ageMs: 0 };

  return {
    ...api,
    membershipId,
    locationId,
    clockIn: () => api.post<Shift>("/shifts/clock-in", { id: randomUUID(), locationId, position }),
    async getOpenShift(): Promise<Shift | null> {
      return (await api.get(`/shifts/current?locationId=${locationId}`)).shift;
    },
    async listShifts(day: string): Promise<Shift[]> {
      return (await api.get(`/shifts?locationId=${locationId}&from=${day}&to=${day}`)).items;
    },
  };
}

/** Creates a business whose location has no pin, with `email` as its owner. */
export async function createUnpinnedBusiness(server: TestServer, email: string) {
  const owner = await server.signIn(email, "Nida Šimkutė");
  await owner.post("/businesses", {
    id: randomUUID(),
    name: "Amber Bakery",
    locationName: "Harbour shop",
    timezone: "Europe/Vilnius",
    language: "en",
  });
  return signInMember(server, email);
}

export async function addMember(
  server: TestServer,
  owner: Awaited<ReturnType<typeof signInMember>>,
  email: string,
  role: "manager" | "staff",
) {
  const invite = { id: randomUUID(), locationId: owner.locationId, role, roleTags: [] };
  const { code } = await owner.post("/invites", invite);
  await (await server.signIn(email, "Paulius Rimkus")).post("/invites/accept", { code });
}
