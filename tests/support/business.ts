import { randomUUID } from "node:crypto";

import type { Api } from "./server-api";

/** Creates a business on the free plan, whose only member is `owner`. */
export function createBusiness(owner: Api) {
  return owner.post("/businesses", {
    id: randomUUID(),
    name: "Nida's Bakery",
    locationName: "Market hall",
    timezone: "Europe/Vilnius",
    language: "en",
  });
}

/** Invites staff to the inviter's first location. */
export async function createInvite(inviter: Api, fields: object = {}) {
  const [{ locationId }] = (await inviter.get("/me")).memberships;
  const invite = { id: randomUUID(), locationId, role: "staff", roleTags: ["Barista"] };
  return inviter.post("/invites", { ...invite, ...fields });
}
