import type { Schemas } from "@/lib/api/types";

export type Invite = Schemas["InviteResponse"];
export type InvitePreview = Schemas["InvitePreview"];

export const INVITE_CODE_LENGTH = 8;

const JOIN_LINK_PREFIX = "crewmark://join/";
const JOIN_LINK_PATTERN = /crewmark:\/\/join\/([a-z0-9-]+)/i;

export function buildJoinLink(code: string): string {
  return JOIN_LINK_PREFIX + code;
}

/** Returns the code of the join link in `text`, or undefined if it has none. */
export function parseJoinLink(text: string): string | undefined {
  return JOIN_LINK_PATTERN.exec(text)?.[1];
}

/** Reads a code as typed or pasted. A pasted invite message gives the code of its link. */
export function normalizeInviteCode(text: string): string {
  return (parseJoinLink(text) ?? text)
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, "");
}

/** "ABCD2345" gives "ABCD 2345", which is easier to read aloud. */
export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`.trim();
}

export function getInviteState(invite: Invite, nowMs: number): "valid" | "expired" | "notSent" {
  if (Date.parse(invite.expiresAt) <= nowMs) return "expired";
  return invite.email && !invite.emailSent ? "notSent" : "valid";
}
