import { act, screen, waitFor } from "@testing-library/react-native";

import { fillField, launchApp, press, setUpServer } from "@/tests/support/app";
import { signInManager } from "@/tests/support/member";
import { openFromMore, waitForTextRemoval } from "@/tests/support/steps";

const server = setUpServer();

async function openFoodSafetyAsStaff() {
  const phone = await launchApp(server, "staff@example.com");
  await press("Food safety", "tab");
  await screen.findByText("Display fridge");
  return phone;
}

async function enterReading(unitName: string, text: string) {
  await press(`Log: ${unitName}`);
  await fillField("Temperature", text);
}

async function fetchLatestLog(unitName: string) {
  const units = await (await signInManager(server)).listItems("/temperature-units");
  return units.find(({ name }) => name === unitName).recentLogs[0];
}

async function countAlerts() {
  const pushes: { title: string }[] = await server.getPushes();
  return pushes.filter(({ title }) => title === "Temperature out of range: Display fridge").length;
}

test("acceptance check 11: a 0–5 °C fridge logged at 8 °C is a fail, and managers are notified", async () => {
  await openFoodSafetyAsStaff();
  await enterReading("Display fridge", "8");
  expect(await screen.findByText("Fail: too warm.")).toBeOnTheScreen();
  await press("Closed the door");
  await press("Save and notify managers");

  expect(await screen.findByText("Managers notified. “Closed the door.”")).toBeOnTheScreen();
  expect(await fetchLatestLog("Display fridge")).toMatchObject({ valueC: 8, pass: false });
  // The location's manager and the owner.
  await waitFor(async () => expect(await countAlerts()).toBe(2));
});

test("a fail asks for the corrective action", async () => {
  await openFoodSafetyAsStaff();
  await enterReading("Display fridge", "5,9");
  await press("Save and notify managers");
  expect(await screen.findByText(/^Say what you did/)).toBeOnTheScreen();
});

test("a blank reading is refused", async () => {
  await openFoodSafetyAsStaff();
  await press("Log: Freezer");
  await press("Save reading");
  expect(await screen.findByText("Enter a number from −100 to 200.")).toBeOnTheScreen();
});

test("the sign toggle and a decimal comma give a freezer's reading", async () => {
  await openFoodSafetyAsStaff();
  await enterReading("Freezer", "18,5");
  await press("Temperature: below zero", "switch");
  await press("Save reading");
  await waitFor(async () =>
    expect(await fetchLatestLog("Freezer")).toMatchObject({ valueC: -18.5, pass: true }),
  );
});

test("a fail logged offline warns, survives a restart and alerts once", async () => {
  const phone = await openFoodSafetyAsStaff();
  await act(() => phone.controls.setOnline(false));
  await enterReading("Display fridge", "9");
  await fillField("Corrective action", "Unplugged");
  await press("Save and notify managers");
  // On the unit's card and in a toast.
  await waitFor(() => expect(screen.getAllByText("Not sent yet. Tell a manager.").length).toBe(2));

  await phone.launch();
  await act(() => phone.controls.setOnline(true));
  await press("Food safety", "tab");

  expect(await screen.findByText("Managers notified. “Unplugged”")).toBeOnTheScreen();
  await waitForTextRemoval("Not sent yet. Tell a manager.");
  await waitFor(async () => expect(await countAlerts()).toBe(2));
});

test("a manager marks a reading as a mistake, and it stays in the history", async () => {
  await openFromMore(server, "manager@example.com", /^Food safety/);
  await press("History: Milk fridge");
  await press(/^Mark as a mistake: 8\.0/);
  await fillField("Reason", "Wrong probe");
  await press("Mark as a mistake");

  expect(await screen.findByText("Marta Balčiūnė: Wrong probe")).toBeOnTheScreen();
  expect(screen.getByText("Moved milk to the display.")).toBeOnTheScreen();
  expect((await fetchLatestLog("Milk fridge")).pass).toBe(true);
});

test("the cleaning history shows who signed a check", async () => {
  await openFoodSafetyAsStaff();
  await press("Cleaning", "radio");
  expect(await screen.findAllByText(/^Due 07:30 · Rūta K\., 07:/)).not.toHaveLength(0);
});
