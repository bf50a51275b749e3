import { fireEvent, screen } from "@testing-library/react-native";

import type { Profile } from "@/lib/api/types";
import { fillField, launchApp, press, setUpServer } from "@/tests/support/app";
import { createUnpinnedBusiness } from "@/tests/support/shifts";

const OWNER = "nida@example.com";
const server = setUpServer();

async function openSettings({ hasMap = true } = {}) {
  const owner = await createUnpinnedBusiness(server, OWNER);
  const phone = await launchApp(server, OWNER, { hasMap });
  await press("More", "tab");
  await press("Location settings");
  await screen.findByText("Set the pin so your team can clock in");

  async function save() {
    await press("Save settings");
    await screen.findByText("Location settings saved");
    return (await owner.get<Profile>("/me")).memberships[0]!.location;
  }
  return { ...phone, save };
}

test("Use my position sets the pin and shows its accuracy, also without a map", async () => {
  const { controls, save } = await openSettings({ hasMap: false });
  expect(screen.getByRole("img", { name: /100.m zone/ })).toBeVisible();

  await press("Use my position");

  expect(await screen.findByText(/accurate to ± 12 m/)).toBeVisible();
  expect(await save()).toMatchObject({ lat: 54.6872, lng: 25.2797 });
  expect(controls.getState().positionWatcherCount).toBe(0);
});

test("Use my position says what is missing without the permission", async () => {
  const { controls } = await openSettings();
  controls.setPermission("location", "blocked");

  await press("Use my position");

  expect(await screen.findByText(/Allow location for Crewmark/)).toBeVisible();
});

test("a tap on the map moves the pin", async () => {
  const { save } = await openSettings();

  fireEvent(screen.getByRole("img", { name: "Map of the clock-in zone" }), "responderRelease", {
    nativeEvent: { locationX: 179, locationY: 0 },
  });
  await screen.findByDisplayValue(/^54\.688/);

  expect((await save()).lat).toBeGreaterThan(54.688);
});

test("coordinates with decimal commas are saved with the other settings", async () => {
  const { save } = await openSettings();
  await fillField("Coordinates", "55,7033, 21,1443");
  await press(/250.m/, "radio");
  await fillField("Location name", "Klaipėda shop");
  await press(/Day starts at/);
  await press("06:00", "radio");
  await screen.findByRole("button", { name: "06:00" });

  expect(await save()).toMatchObject({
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
  await launchApp(server, "manager@example.com");
  await press("More", "tab");
  await press("Location settings");

  expect(await screen.findByText("54.6872, 25.2797")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Save settings" })).toBeNull();
});
