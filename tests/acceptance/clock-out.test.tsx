import { screen } from "@testing-library/react-native";

import { HOUR_MS, MINUTE_MS } from "@/lib/time-zone";
import { createPhone, fillField, press, setUpServer } from "@/tests/support/app";
import { signInMember } from "@/tests/support/member";

const STAFF = "staff@example.com";
/** The extra seconds cover the timer's rounding, and leave most of the minute for the test. */
const WORKED_MS = 2 * HOUR_MS + 14 * MINUTE_MS + 6000;
const server = setUpServer();

/** Returns a phone that is not yet launched, of a member who clocked in 2 h 14 min ago. */
async function arrangeOpenShift() {
  const member = await signInMember(server, STAFF);
  const { clockInAt } = await member.clockIn();
  await server.setClock(new Date(Date.parse(clockInAt) + WORKED_MS).toISOString());
  const getShift = async () => (await member.listShifts("2027-01-11"))[0];
  return { ...(await createPhone(server, STAFF)), getShift };
}

test("clock-out shows the server's time worked and the unfinished tasks", async () => {
  const { launch, getShift } = await arrangeOpenShift();
  await launch();
  await press("Clock out");

  expect(await screen.findByText("On site")).toBeVisible();
  expect(screen.getByText("2 h 14 min")).toBeVisible();
  expect(await screen.findByRole("button", { name: /Open the espresso bar/ })).toBeVisible();
  await press("Clock out");

  expect(await screen.findByText("Off shift")).toBeVisible();
  expect(await getShift()).toMatchObject({ status: "closed", needsReview: false });
});

test("an off-site clock-out is flagged, and takes a note with the real finish time", async () => {
  const { launch, controls, getShift } = await arrangeOpenShift();
  controls.setDistance(3000);
  await launch();
  await press("Clock out");
  await screen.findByText("Off site");
  await press("Clock out");

  await press("Add note");
  await press("Add a note");
  await fillField("When did you really finish?", "I left at 10:30");
  await press("Save");

  await screen.findByText("Note saved");
  expect(await getShift()).toMatchObject({
    flags: ["offSite"],
    clockOutLat: null,
    memberNote: "I left at 10:30",
  });
});

test.each(["blocked", "granted"] as const)(
  "having no position with the permission %s does not block clock-out",
  async (permission) => {
    const { launch, controls, getShift } = await arrangeOpenShift();
    controls.setPermission("location", permission);
    controls.setPosition(null);
    await launch();
    await press("Clock out");
    await screen.findByText("Time worked");
    await press("Clock out");

    await screen.findByText("Off shift");
    expect(await getShift()).toMatchObject({ status: "closed", flags: ["noPosition"] });
  },
);

test("a tap before the first fix waits for it instead of flagging the shift", async () => {
  const { launch, controls, getShift } = await arrangeOpenShift();
  controls.setPosition(null);
  await launch();
  await press("Clock out");
  await screen.findByText("Finding your position");

  await press("Clock out");
  await screen.findByRole("button", { name: "Clock out", busy: true });
  controls.setDistance(20);

  await screen.findByText("Off shift");
  expect(await getShift()).toMatchObject({ flags: [] });
});

test("offline the timer stays and clock-out is off", async () => {
  const { launch, controls } = await arrangeOpenShift();
  await launch();
  await screen.findByText("On shift since 08:52");

  controls.setOnline(false);

  expect(await screen.findByText("Clocking out needs a connection.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Clock out" })).toBeDisabled();
});
