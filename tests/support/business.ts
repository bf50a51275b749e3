import { randomUUID } from "node:crypto";

import { signInMember } from "./member";
import type { TestServer } from "./server";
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

/** Creates a business whose location has no pin, with `email` as its owner. */
export async function createUnpinnedBusiness(server: TestServer, email: string) {
  await createBusiness(await server.signIn(email, "Nida Šimkutė"));
  return signInMember(server, email);
}

/** Adds a new user without role tags to the inviter's first location. */
export async function addMember(
  server: TestServer,
  inviter: Api,
  email: string,
  role: "manager" | "staff",
) {
  const { code } = await createInvite(inviter, { role, roleTags: [] });
  await (await server.signIn(email, "Paulius Rimkus")).post("/invites/accept", { code });
}
