import {
  buildJoinLink,
  formatInviteCode,
  getInviteState,
  type Invite,
  normalizeInviteCode,
  parseJoinLink,
} from "@/lib/team/invites";

const EXPIRES_AT = "2027-01-18T06:00:00Z";

function getState(fields: Partial<Invite>, nowMs = Date.parse(EXPIRES_AT) - 1) {
  return getInviteState({ expiresAt: EXPIRES_AT, email: null, ...fields } as Invite, nowMs);
}

test.each([
  "abcd2345",
  " ABCD 2345\n",
  "abcd-2345",
  "ＡＢＣＤ２３４５",
  formatInviteCode("ABCD2345"),
  `Join Linden Coffee on Crewmark, or open ${buildJoinLink("ABCD2345")}.`,
])("%j is read as the plain code", (text) => {
  expect(normalizeInviteCode(text)).toBe("ABCD2345");
});

test.each(["crewmark://join/", "crewmark://tasks/1", "https://example.com/join/ABCD2345"])(
  "%s is not a join link",
  (url) => {
    expect(parseJoinLink(url)).toBeUndefined();
  },
);

test("an invite is valid until the instant it expires", () => {
  expect(getState({})).toBe("valid");
  expect(getState({}, Date.parse(EXPIRES_AT))).toBe("expired");
});

test("only an invite with an address can be unsent", () => {
  expect(getState({ email: "ieva@example.com", emailSent: false })).toBe("notSent");
  expect(getState({ email: null, emailSent: false })).toBe("valid");
});
