import { screen } from "@testing-library/react-native";

import { fillField, launchApp, press, setUpServer } from "@/tests/support/app";
import { signInMember } from "@/tests/support/member";

const server = setUpServer();

async function createOwnTaskAtEachLocation(email: string) {
  for (const name of ["Old Town café", "Riverside kiosk"]) {
    const member = await signInMember(server, email, name);
    await member.createTemplate(`Inspect ${name}`, { assigneeId: member.membershipId });
  }
}

async function openAllLocations() {
  await launchApp(server, "owner@example.com");
  await press(/Old Town café/);
  await press("More", "tab");
  await press(/All locations/);
}

test("acceptance check 8: switching location shows its team and tasks without signing out", async () => {
  await createOwnTaskAtEachLocation("owner@example.com");
  await launchApp(server, "owner@example.com");
  await press(/Old Town café/);
  await screen.findByText("Inspect Old Town café");
  await press("Team", "tab");
  await press("Members", "radio");
  await screen.findByText("Tomas Stankus");

  await press(/Switch location/);
  await press(/Riverside kiosk/, "radio");
  await screen.findByRole("button", { name: /Riverside kiosk. Switch/ });

  await press("Members", "radio");
  expect(await screen.findByText("Oleh Kovalenko")).toBeVisible();
  expect(screen.queryByText("Tomas Stankus")).not.toBeOnTheScreen();
  await press("Today", "tab");
  expect(await screen.findByText("Inspect Riverside kiosk")).toBeVisible();
  expect(screen.queryByText("Inspect Old Town café")).not.toBeOnTheScreen();
});

test("the overview names who is on shift, and a tap switches location", async () => {
  await openAllLocations();
  await screen.findByText(/On shift: .*Jonas/);
  await press(/Riverside kiosk/);

  expect(await screen.findByRole("button", { name: /Riverside kiosk. Switch/ })).toBeVisible();
});

test("adding a location leads to its settings", async () => {
  await openAllLocations();
  await press("Add a location");
  await fillField("Location name", "Airport stand");
  await press("Create and continue");

  await screen.findByText("Location settings");
  await press("Back");
  expect(await screen.findByRole("button", { name: /Airport stand. Switch/ })).toBeVisible();
});
