import { fireEvent, screen } from "@testing-library/react-native";

import type { Profile } from "@/lib/api/types";
import { fillField, launchApp, press, setUpServer } from "@/tests/support/app";
import { createUnpinnedBusiness } from "@/tests/support/business";
import { openFromMore } from "@/tests/support/steps";

const OWNER = "nida@example.com";
const server = setUpServer();

async function openSettings({ hasMap = true } = {}) {
  const owner = await createUnpinnedBusiness(server, OWNER);
  const phone = await launchApp(server, OWNER, { hasMap });
  await press("More", "tab");
  await press("Location settings");
  await screen.findByText("Set the pin so your team can clock in");

  async function saveSettings() {
    await press("Save settings");
    await screen.findByText("Location settings saved");
    return (await owner.get<Profile>("/me")).memberships[0]!.location;
  }
  return { ...phone, saveSettings };
}

test("Use my position sets the pin and shows its accuracy, also without a map", async () => {
  const { controls, saveSettings } = await openSettings({ hasMap: false });
  expect(screen.getByRole("img", { name: /100.m zone/ })).toBeVisible();

  await press("Use my position");

  expect(await screen.findByText(/accurate to ± 12 m/)).toBeVisible();
  expect(await saveSettings()).toMatchObject({ lat: 54.6872, lng: 25.2797 });
  expect(controls.getState().positionWatcherCount).toBe(0);
});

test("Use my position says what is missing without the permission", async () => {
  const { controls } = await openSettings();
  controls.setPermission("location", "blocked");

  await press("Use my position");

  expect(await screen.findByText(/Allow location for Crewmark/)).toBeVisible();
});

test("a tap on the map moves the pin", async () => {
  const { saveSettings } = await openSettings();

  fireEvent(screen.getByRole("img", { name: "Map of the clock-in zone" }), "responderRelease", {
    nativeEvent: { locationX: 179, locationY: 0 },
  });
  await screen.findByDisplayValue(/^54\.688/);

  expect((await saveSettings()).lat).toBeGreaterThan(54.688);
});

test("coordinates with decimal commas are saved with the other settings", async () => {
  const { saveSettings } = await openSettings();
  await fillField("Coordinates", "55,7033, 21,1443");
  await press(/250.m/, "radio");
  await fillField("Location name", "Klaipėda shop");
  await press(/Day starts at/);
  await press("06:00", "radio");
  await screen.findByRole("button", { name: "06:00" });

  expect(await saveSettings()).toMatchObject({
    name: "Klaipėda shop",
    lat: 55.7033,
    lng: 21.1443,
    radiusM: 250,
    dayStartHour: 6,
  });
});

test("invalid coordinates are refused at the field", async () => {
  await openSettings();
  await fillField("Coordinates", "95.1, 25.2");
  await press("Save settings");

  expect(await screen.findByText(/Enter a latitude and a longitude/)).toBeVisible();
});

test("leaving with an unsaved pin asks first", async () => {
  await openSettings();
  await fillField("Coordinates", "54.6872, 25.2797");
  await screen.findByDisplayValue("54.6872, 25.2797");
  await press("Back");

  expect(await screen.findByText("Discard your changes?")).toBeVisible();
});

test("a manager sees the settings but cannot change them", async () => {
  await openFromMore(server, "manager@example.com", "Location settings");

  expect(await screen.findByText("54.6872, 25.2797")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Save settings" })).not.toBeOnTheScreen();
});
