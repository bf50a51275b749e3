import { screen } from "@testing-library/react-native";

import { fillField, launchApp, press, setUpServer } from "@/tests/support/app";
import { signInMember } from "@/tests/support/member";
import { openFromMore, pickDateTime } from "@/tests/support/steps";

const MANAGER = "manager@example.com";
const server = setUpServer();

async function openAttendance() {
  await launchApp(server, MANAGER);
  await screen.findByRole("tab", { name: "Team" });
  await server.rewindClock();
  await press("Team", "tab");
  await screen.findByText("On shift now");
}

async function pickTime(rowName: RegExp, time: string) {
  const [hour, minute] = time.split(":");
  await pickDateTime(rowName, `hour-${hour}`, `minute-${minute}`);
  await screen.findByRole("button", { name: time });
}

async function findShift(day: string, memberName: string) {
  const shifts = await (await signInMember(server, MANAGER)).listShifts(day);
  return shifts.find((shift) => shift.memberName === memberName);
}

test("attendance lists who is in and today's finished shifts", async () => {
  await openAttendance();

  expect(screen.getByRole("button", { name: /Jonas/ })).toHaveTextContent(/Since 07:02.*1 h 50/);
  expect(screen.getByRole("button", { name: /Tomas Stankus/ })).toHaveTextContent(
    /04:30 – 08:30.*Manual.*4 h 00/,
  );
  expect(screen.getByText("10 h 47")).toBeVisible();
});

test("an earlier day leaves unreviewed hours out of its total", async () => {
  await openAttendance();
  await press("Previous day");

  expect(await screen.findByRole("button", { name: "To review" })).toHaveTextContent(/Tomas.*16 h/);
  expect(screen.queryByText(/^2\d h/)).not.toBeOnTheScreen();
});

test("a manager corrects a forgotten clock-out, and the member sees the original", async () => {
  await openAttendance();
  await press(/Tomas didn't clock out on Sunday/);
  await press("Correct times");
  await pickTime(/Finish/, "17:45");
  await screen.findByText("6 h 15 min in total");
  await fillField("Reason", "Confirmed with Tomas");
  await press("Save shift");
  await screen.findByText("Nothing to review");

  await openFromMore(server, "tomas@example.com", "My hours");
  await press("Previous week");
  await press("Sun, 10 Jan");

  expect(await screen.findByText("Corrected by Marta Balčiūnė")).toBeVisible();
  expect(screen.getByText("Was 10 Jan, 11:30 – 03:30")).toBeVisible();
  expect(screen.getByText("Confirmed with Tomas")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Correct times" })).not.toBeOnTheScreen();
});

test("approval shows the hours that it makes payable", async () => {
  await openAttendance();
  await press(/1 shift needs review/);
  await press("Approve");
  await screen.findByText("Approve 16 h?");
  await press("Approve");

  expect(await screen.findByText("Nothing to review")).toBeVisible();
});

test("a manual shift needs a person and a reason", async () => {
  await openAttendance();
  await press("Add a shift");
  await press("Save shift");

  expect(await screen.findByText("Choose who worked this shift.")).toBeVisible();
  expect(screen.getByText("Fill in this field.")).toBeVisible();
});

test("an overlapping manual shift is refused, and the form keeps its input", async () => {
  await openAttendance();
  await press("Add a shift");
  await press(/Person/);
  await press(/Eglė/, "radio");
  await fillField("Reason", "Phone was at home");
  await press("Save shift");
  await screen.findByText(/already has a shift at that time/);

  await pickTime(/Start/, "08:15");
  await press("Save shift");

  const row = await screen.findByRole("button", { name: "08:15 – 08:52" });
  expect(row).toHaveTextContent(/Eglė.*Manual/);
});

test("a finish in the future is refused before saving", async () => {
  await openAttendance();
  await press("Add a shift");
  await pickTime(/Finish/, "10:00");

  expect(screen.getByText("A shift can't start or finish in the future.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Save shift" })).toBeDisabled();
});

test.each([
  ["Clock out now", "Clocked out by Marta Balčiūnė", { corrected: true, voided: false }],
  ["Void shift", "Voided by Marta Balčiūnė", { voided: true }],
])("%s takes a reason and enters the history", async (action, historyText, expectedFields) => {
  await openAttendance();
  await press(/Jonas/);
  await press(action);
  await fillField("Reason", "Went home ill");
  await press(action);

  expect(await screen.findByText(historyText)).toBeVisible();
  expect(await findShift("2027-01-11", "Jonas Petraitis")).toMatchObject(expectedFields);
});

test("a manager cannot approve a change to their own shift", async () => {
  await openAttendance();
  await press(/Marta/);
  await press("Correct times");
  await pickTime(/Start/, "07:30");
  await fillField("Reason", "Opened up early");
  await press("Save shift");

  expect(await screen.findByText("Awaiting review")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Approve" })).not.toBeOnTheScreen();
});

test("My hours totals unreviewed hours separately", async () => {
  await openFromMore(server, "tomas@example.com", "My hours");
  await screen.findByText("4 h");

  await press("Previous week");

  expect(await screen.findByText("Plus 16 h awaiting review")).toBeVisible();
});
