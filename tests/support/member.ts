/** Arranges and reads one location's data on the test server, for Jest and Playwright. */
import { randomUUID } from "node:crypto";

import type { Profile } from "@/lib/api/types";
import type { Shift } from "@/lib/shifts/types";

import type { TestServer } from "./server";

const DEMO_DAY = "2027-01-11";

/** Returns a client with the user's membership at `locationName`, or their first one. */
export async function signInMember(server: TestServer, email: string, locationName?: string) {
  const api = await server.signIn(email);
  const { memberships } = await api.get<Profile>("/me");
  const membership = memberships.find(({ location }) => location.name === locationName);
  const { id: membershipId, locationId, location } = membership ?? memberships[0]!;
  const position = { lat: location.lat, lng: location.lng, accuracyM: 9, ageMs: 0 };

  async function listItems(path: string, query = {}): Promise<any[]> {
    return (await api.get(`${path}?${new URLSearchParams({ locationId, ...query })}`)).items;
  }

  return {
    ...api,
    membershipId,
    locationId,
    listItems,
    listShifts: (day: string): Promise<Shift[]> => listItems("/shifts", { from: day, to: day }),
    clockIn: () => api.post<Shift>("/shifts/clock-in", { id: randomUUID(), locationId, position }),
    async getOpenShift(): Promise<Shift | null> {
      return (await api.get(`/shifts/current?locationId=${locationId}`)).shift;
    },
    findTask: async (title: string, day = DEMO_DAY) =>
      (await listItems("/tasks", { day })).find((task) => task.title === title),
    findTemplate: async (title: string) =>
      (await listItems("/task-templates")).find((template) => template.title === title),
    findChecklist: async (name: string) =>
      (await listItems("/checklists")).find((checklist) => checklist.name === name),
    /** By default a one-off, due on the demo's Monday at 15:00. `fields` names the assignee. */
    createTemplate: (title: string, fields: object) =>
      api.post("/task-templates", {
        id: randomUUID(),
        locationId,
        title,
        startDate: DEMO_DAY,
        dueTime: "15:00",
        recurrence: { type: "none" },
        ...fields,
      }),
  };
}

export function signInManager(server: TestServer) {
  return signInMember(server, "manager@example.com");
}
