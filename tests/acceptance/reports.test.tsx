import { act, screen, waitFor } from "@testing-library/react-native";

import { type Phone, press, setUpServer } from "@/tests/support/app";
import { signInManager } from "@/tests/support/member";
import { openFromMore } from "@/tests/support/steps";

const server = setUpServer();

async function openLastWeek() {
  const phone = await openFromMore(server, "manager@example.com", /^Reports/);
  await press(/^This week/);
  await press(/^Last week/, "radio");
  await screen.findByText("By member");
  return phone;
}

async function waitForSharedFile({ controls }: Phone) {
  await waitFor(() => expect(controls.getState().sharedFiles).toHaveLength(1));
  const { name, base64 } = controls.getState().sharedFiles[0]!;
  return { name, text: Buffer.from(base64, "base64").toString() };
}

function parseCsv(text: string) {
  const lines = text.trim().split("\r\n");
  return lines.map((line) => line.split(","));
}

test("acceptance check 12: last week's hours as CSV have one row per shift", async () => {
  const phone = await openLastWeek();
  await press("Export CSV");
  const { name, text } = await waitForSharedFile(phone);

  const manager = await signInManager(server);
  const shifts = await manager.listItems("/shifts", { from: "2027-01-04", to: "2027-01-10" });
  const [header, ...rows] = parseCsv(text).map((cells) => cells.slice(0, 5));
  expect(name).toBe("hours-report_old-town-cafe_2027-01-04_2027-01-10.csv");
  expect(header).toEqual(["Member", "Business day", "Clock-in", "Clock-out", "Hours"]);
  expect(rows).toHaveLength(shifts.length);
  expect(rows[0]).toEqual([
    "Eglė Vaitkutė",
    "2027-01-04",
    expect.stringMatching(/^2027-01-04 \d\d:\d\d$/),
    expect.stringMatching(/^2027-01-04 \d\d:\d\d$/),
    expect.stringMatching(/^\d\.\d\d$/),
  ]);
});

test("the member filter limits the export to that member", async () => {
  const phone = await openLastWeek();
  await press(/^Everyone/);
  await press(/Jonas Petraitis/, "radio");
  await press("Export CSV");
  const [, ...rows] = parseCsv((await waitForSharedFile(phone)).text);
  expect(new Set(rows.map(([member]) => member))).toEqual(new Set(["Jonas Petraitis"]));
});

test("a member's shifts show which one awaits review", async () => {
  await openLastWeek();
  await press(/Tomas Stankus/);
  expect(await screen.findByText("To review")).toBeOnTheScreen();
});

test("an export that failed offline succeeds on Retry", async () => {
  const phone = await openLastWeek();
  await press("Food safety", "radio");
  await act(() => phone.controls.setOnline(false));
  await press("Export PDF");
  expect(await screen.findByText("Couldn't export")).toBeOnTheScreen();

  await act(() => phone.controls.setOnline(true));
  await press("Retry");
  const { name, text } = await waitForSharedFile(phone);
  expect(name).toBe("food-safety-record_old-town-cafe_2027-01-04_2027-01-10.pdf");
  expect(text).toMatch(/^%PDF/);
});
