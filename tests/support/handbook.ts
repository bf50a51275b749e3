import type { Api } from "./server-api";

/** Returns the procedure titled `title` at the user's first location, or undefined. */
export async function findProcedure(api: Api, title: string) {
  const [{ locationId }] = (await api.get("/me")).memberships;
  const { items } = await api.get(`/procedures?locationId=${locationId}`);
  const summary = items.find((item: { title: string }) => item.title === title);
  return summary && api.get(`/procedures/${summary.id}`);
}

export async function editProcedure(api: Api, title: string, fields: object) {
  const { id, revision } = await findProcedure(api, title);
  return api.patch(`/procedures/${id}`, { baseRevision: revision, ...fields });
}
