import type { Schemas } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";
import type { TemperatureLimits } from "@/lib/temperature";
import { matchesQuery } from "@/lib/text";

export type Member = Schemas["MemberResponse"];
export type MemberDetail = Schemas["MemberDetail"];
export type Role = Member["role"];
export type MachineKind = Exclude<Member["kind"], "person">;

export const ROLES = ["staff", "manager", "owner"] as const satisfies Role[];

/** Mirrors the server: an owner manages everyone, and a manager manages staff and machines. */
export function canManageMember(actorRole: Role, member: Pick<Member, "role">): boolean {
  return actorRole === "owner" || (actorRole === "manager" && member.role === "staff");
}

export function hasDeletedAccount({ kind, userId }: Member): boolean {
  return kind === "person" && userId === null;
}

/** Returns "Staff · Barista, Cleaner", or for a machine "Robot · Cleaner". */
export function describeMember({
  kind = "person",
  role,
  roleTags,
}: Pick<Member, "role" | "roleTags"> & Partial<Pick<Member, "kind">>): string {
  const label = kind === "person" ? i18n.t(`common.roles.${role}`) : i18n.t(`team.kinds.${kind}`);
  return roleTags.length > 0 ? `${label} · ${roleTags.join(", ")}` : label;
}

/** Splits the members that match `query` into the team list's sections, each sorted by name. */
export function groupMembers(members: readonly Member[], query: string, language: string) {
  const collator = new Intl.Collator(language);
  const matches = members
    .filter((member) => matchesQuery(`${member.displayName} ${describeMember(member)}`, query))
    .sort((first, second) => collator.compare(first.displayName, second.displayName));
  return {
    people: matches.filter(({ active, kind }) => active && kind === "person"),
    machines: matches.filter(({ active, kind }) => active && kind !== "person"),
    deactivated: matches.filter(({ active }) => !active),
  };
}

export function getTemperatureLimits({ minC, maxC }: Member): TemperatureLimits | null {
  return minC === null || maxC === null ? null : { minC, maxC };
}
