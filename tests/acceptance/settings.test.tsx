import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { fillField, press, setUpServer } from "@/tests/support/app";
import { createUnpinnedBusiness } from "@/tests/support/business";
import { openFromMore } from "@/tests/support/steps";

const server = setUpServer();

/** Returns the API client of the user. */
async function openSettingsRow(email: string, rowName: string) {
  await openFromMore(server, email, rowName);
  return server.signIn(email);
}

async function createSoleOwner() {
  await createUnpinnedBusiness(server, "nida@example.com");
  return "nida@example.com";
}

test("a new name is saved", async () => {
  const user = await openSettingsRow("staff@example.com", "Settings");
  await press(/^Name/);
  fireEvent.changeText(await screen.findByDisplayValue("Rūta Kazlauskaitė"), " Rūta Petraitė ");
  await press("Save");
  await screen.findByText("Saved");

  expect((await user.get("/me")).name).toBe("Rūta Petraitė");
});

test("a language applies at once and is saved", async () => {
  const user = await openSettingsRow("staff@example.com", "Settings");
  await press(/^Language/);
  await press(/^Lietuvių/, "radio");

  expect(await screen.findByText("Apie programėlę")).toBeVisible();
  await waitFor(async () => expect((await user.get("/me")).locale).toBe("lt"));
});

test("notification kinds switched off in quick succession are all muted", async () => {
  const user = await openSettingsRow("staff@example.com", "Settings");
  await press("Notifications");
  await press("Comments", "switch");
  await screen.findByRole("switch", { name: "Comments", checked: false });
  await press("Mentions", "switch");

  await waitFor(async () =>
    expect((await user.get("/me")).mutedNotificationKinds).toEqual(["comment", "mention"]),
  );
});

test("on the free plan a second module replaces the first after a confirmation", async () => {
  const owner = await openSettingsRow(await createSoleOwner(), "Modules");
  await screen.findByText("1 of 10");
  await press(/Temperature log/, "switch");
  await screen.findByRole("switch", { name: /Temperature log/, checked: true });
  await press(/Safety checks/, "switch");
  await press("Switch module");

  await waitFor(async () => {
    const [{ business }] = (await owner.get("/me")).memberships;
    expect(business.enabledModules).toEqual(["safetyChecks"]);
  });
});

test("deleting the account says what stays, and signs out", async () => {
  const user = await openSettingsRow("staff@example.com", "Settings");
  await press("Delete account");
  await screen.findByText(/stay with the business under your display name/);
  await press("Delete my account");
  await press("Delete permanently");

  expect(await screen.findByText("Email me a code")).toBeVisible();
  await expect(user.get("/me")).rejects.toThrow("401");
});

test("a sole owner is led to the team to hand over ownership", async () => {
  await openSettingsRow(await createSoleOwner(), "Settings");
  await press("Delete account");
  await screen.findByText(/You are the only owner/);
  expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();

  await press(/Hand over ownership/);

  expect(await screen.findByText("Add your first team member")).toBeVisible();
});

test("a business is deleted only after its name is typed", async () => {
  await openSettingsRow(await createSoleOwner(), "Settings");
  await press("Delete business");
  await fillField("Type the business name to confirm", "Bakery");
  await press("Delete permanently");
  await screen.findByText(/This isn't the business's name/);

  await fillField("Type the business name to confirm", "nida’s bakery");
  await press("Delete permanently");

  expect(await screen.findByText("Find your team")).toBeVisible();
});
