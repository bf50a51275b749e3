import { screen, waitFor } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";

import { createPhone, launchApp, type Phone, press, setUpServer } from "@/tests/support/app";
import { addMember, createUnpinnedBusiness } from "@/tests/support/business";
import { signInMember } from "@/tests/support/member";
import { dropFirstResponse } from "@/tests/support/steps";

const STAFF = "staff@example.com";
const server = setUpServer();

async function openClockScreen(arrange: (phone: Phone) => void = () => {}, email = STAFF) {
  const phone = await createPhone(server, email);
  arrange(phone);
  await phone.launch();
  await press("Clock in");
  await screen.findByText("Your location is read only when you clock in or out.");
  await server.rewindClock();
  return phone;
}

async function getOpenShift() {
  return (await signInMember(server, STAFF)).getOpenShift();
}

test("acceptance check 2: clocking in at 60 m opens a shift that live attendance shows", async () => {
  const { controls } = await openClockScreen(({ controls }) => {
    controls.setDistance(60);
    controls.setAccuracy(10);
  });
  await screen.findByText("You're at Old Town café");
  await press("Clock in");

  expect(await screen.findByText("On shift since 08:52")).toBeVisible();
  expect(Haptics.notificationAsync).toHaveBeenCalledWith("success");
  expect(controls.getState().positionWatcherCount).toBe(0);
  expect(await getOpenShift()).toMatchObject({ status: "open", clockInAccuracyM: 10 });

  await launchApp(server, "manager@example.com");
  await press("Team", "tab");
  expect(await screen.findByRole("button", { name: /Rūta/ })).toHaveTextContent(/Since 08:52/);
});

test("acceptance check 3: at 400 m clock-in is blocked and the distance is shown", async () => {
  await openClockScreen(({ controls }) => {
    controls.setDistance(400);
    controls.setAccuracy(10);
  });

  expect(await screen.findByText("About 290 m to go")).toBeVisible();
  expect(screen.getByText("400 m")).toBeVisible();
  expect(screen.getByRole("button", { name: "Clock in" })).toBeDisabled();
  expect(await getOpenShift()).toBeNull();
});

test("acceptance check 4: a denied permission shows the message and a settings link", async () => {
  const { controls } = await openClockScreen(({ controls }) =>
    controls.setPermission("location", "blocked"),
  );

  expect(await screen.findByText("Allow location to clock in")).toBeVisible();
  await press("Open settings");
  expect(controls.getState().settingsOpenCount).toBe(1);
  expect(await getOpenShift()).toBeNull();
});

test("the button turns on as the person arrives", async () => {
  const { controls } = await openClockScreen(({ controls }) => controls.setDistance(400));
  await screen.findByText("Too far away");

  controls.setDistance(90);

  await waitFor(() => expect(screen.getByRole("button", { name: "Clock in" })).toBeEnabled());
});

test("the first visit explains before the system asks, and a refusal can be taken back", async () => {
  const { controls } = await openClockScreen(({ controls }) => {
    controls.setPermission("location", "undetermined");
    controls.setPermissionAnswer("location", "denied");
  });
  await screen.findByText("Clock in with your location");
  expect(controls.getState().permissions.location).toBe("undetermined");

  await press("Continue");
  await screen.findByText("Location is needed to clock in");
  controls.setPermissionAnswer("location", "granted");
  await press("Allow location");

  expect(await screen.findByText("On site")).toBeVisible();
});

test.each<[string, (phone: Phone) => void, string]>([
  [
    "Your phone's location is off",
    ({ controls }) => controls.setLocationServicesEnabled(false),
    "Open settings",
  ],
  [
    "Turn on Precise Location",
    ({ controls }) => controls.setPermission("location", "approximate"),
    "Open settings",
  ],
  ["Your position is simulated", ({ controls }) => controls.setMocked(true), "Retry"],
])("%s replaces Clock in with its own action", async (title, arrange, actionLabel) => {
  await openClockScreen(arrange);

  expect(await screen.findByText(title)).toBeVisible();
  expect(screen.getByRole("button", { name: actionLabel })).toBeEnabled();
  expect(screen.queryByRole("button", { name: "Clock in" })).not.toBeOnTheScreen();
});

test.each([101, null])("an accuracy of %p blocks clock-in", async (accuracyM) => {
  await openClockScreen(({ controls }) => controls.setAccuracy(accuracyM));

  expect(await screen.findByText("Location not precise, step outside or wait")).toBeVisible();
  expect(screen.getByRole("button", { name: "Clock in" })).toBeDisabled();
});

test("the button is off while searching", async () => {
  await openClockScreen(({ controls }) => controls.setPosition(null));

  expect(await screen.findByText("Finding your position")).toBeVisible();
  expect(screen.getByRole("button", { name: "Clock in" })).toBeDisabled();
});

test("Retry starts a new watch after a failed one", async () => {
  await openClockScreen(({ adapters }) =>
    jest.spyOn(adapters.location, "watchPosition").mockImplementationOnce((_, onError) => {
      onError(new Error("Location is unavailable"));
      return () => {};
    }),
  );
  await screen.findByText("Can't find your position");

  await press("Retry");

  expect(await screen.findByText("On site")).toBeVisible();
});

test("offline nothing is queued, and the screen carries on after reconnecting", async () => {
  const { controls } = await openClockScreen();
  await screen.findByText("On site");

  controls.setOnline(false);
  await screen.findByText("You're offline");
  controls.setOnline(true);

  expect(await screen.findByText("On site")).toBeVisible();
  expect(await getOpenShift()).toBeNull();
});

test("a shift started on another phone shows as already clocked in", async () => {
  await openClockScreen();
  await screen.findByText("On site");
  await (await signInMember(server, STAFF)).clockIn();

  await press("Clock in");

  expect(await screen.findByText("Your shift at Old Town café started at 08:52.")).toBeVisible();
});

test("a shift at another location is named, with a way to clock out of it", async () => {
  const owner = await signInMember(server, "owner@example.com", "Riverside kiosk");
  await launchApp(server, "owner@example.com");
  await press(/Old Town café/);
  await press("Clock in");
  await screen.findByText("On site");
  await owner.clockIn();

  await press("Clock in");
  await screen.findByText("You're clocked in at Riverside kiosk");
  await press("Clock out");

  expect(await screen.findByText("Off site")).toBeVisible();
});

test("a pin moved since the app started is used when the screen opens", async () => {
  await launchApp(server, STAFF);
  await screen.findByText("Off shift");
  const owner = await signInMember(server, "owner@example.com", "Old Town café");
  await owner.patch(`/locations/${owner.locationId}`, { lat: 54.7, lng: 25.3 });

  await press("Clock in");

  expect(await screen.findByText("Too far away")).toBeVisible();
});

test("a clock-in whose response is lost is retried and succeeds as the same shift", async () => {
  await openClockScreen();
  await screen.findByText("On site");
  const countRequests = dropFirstResponse("/shifts/clock-in");

  await press("Clock in");

  expect(await screen.findByText("Clocked in at 08:52")).toBeVisible();
  expect(countRequests()).toBe(2);
});

test.each([
  ["nida@example.com", "Set the pin"],
  ["manager.nida@example.com", "Location settings"],
  ["staff.nida@example.com", "Retry"],
])("without a pin, %s gets %s", async (email, actionLabel) => {
  const owner = await createUnpinnedBusiness(server, "nida@example.com");
  await addMember(server, owner, "manager.nida@example.com", "manager");
  await addMember(server, owner, "staff.nida@example.com", "staff");

  await openClockScreen(undefined, email);

  expect(await screen.findByText("This location has no pin yet")).toBeVisible();
  expect(screen.getByRole("button", { name: actionLabel })).toBeEnabled();
});
