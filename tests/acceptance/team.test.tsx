import { screen, waitFor } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { Linking, Share } from "react-native";

import { fillField, launchApp, press, setUpServer } from "@/tests/support/app";
import { createBusiness, createInvite } from "@/tests/support/business";
import { waitForTextRemoval } from "@/tests/support/steps";

const server = setUpServer();

async function openMembers(email = "manager@example.com") {
  const phone = await launchApp(server, email);
  if (email === "owner@example.com") await press(/Old Town café/);
  await press("Team", "tab");
  await press("Members", "radio");
  return phone;
}

async function enterInviteCode(code: string) {
  await launchApp(server, "nida@example.com", { name: "Nida Šimkutė" });
  await press(/Join with a code/);
  await fillField("Invite code", code);
  await press("Continue");
}

async function getMemberships(email: string) {
  return (await (await server.signIn(email)).get("/me")).memberships;
}

async function deactivateMember(name: RegExp) {
  await press(name);
  await press("Deactivate");
  await screen.findByText(/They lose access at once/);
  await press("Deactivate");
  await screen.findByText("Reactivate");
}

test("a new business prompts for its first member, who joins with a copied code", async () => {
  await createBusiness(await server.signIn("ona@example.com", "Ona Baker"));
  await launchApp(server, "ona@example.com");
  await press("Team", "tab");
  await screen.findByText("Add your first team member");
  await press("Add to the team");
  await press(/Invite a person/);
  await press("With a code", "radio");
  await fillField("New role tag", "Baker");
  await press("Create code");
  await press("Copy code");
  await screen.findByText("Copied");

  await enterInviteCode((await getStringAsync()).toLowerCase());
  await screen.findByText("Nida's Bakery");
  await press("Join the team");

  expect(await screen.findByRole("button", { name: /Market hall. Switch/ })).toBeVisible();
  expect(await getMemberships("nida@example.com")).toMatchObject([{ roleTags: ["Baker"] }]);
});

test("an emailed invite can be shared, sent again and revoked", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await openMembers();
  await press("Add to the team");
  await press(/Invite a person/);
  await fillField("Email", " Nida@Example.com ");
  await press("Send invite");
  await press("Share invite");
  await press("Send the email again");
  await waitFor(async () => expect(await server.getMail("nida@example.com")).toHaveLength(2));
  await press("Revoke invite");
  await press("Revoke");
  await screen.findByText("Pending invites");

  const [mail] = await server.getMail("nida@example.com");
  const [link] = mail.text.match(/crewmark:\S+/);
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(link) });
  await waitForTextRemoval("nida@example.com");
});

test("an invite link names the business without joining it", async () => {
  const { code } = await createInvite(await server.signIn("manager@example.com"));
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`crewmark://join/${code}`);
  await launchApp(server, "nida@example.com", { name: "Nida Šimkutė" });

  expect(await screen.findByText("Linden Coffee")).toBeVisible();
  expect(await getMemberships("nida@example.com")).toEqual([]);
});

test("a wrong code says so", async () => {
  await enterInviteCode("AAAA BBBB");

  expect(await screen.findByText(/This code isn't right/)).toBeVisible();
});

test("a used code says so", async () => {
  const { code } = await createInvite(await server.signIn("manager@example.com"));
  await (await server.signIn("ona@example.com", "Ona Baker")).post("/invites/accept", { code });
  await enterInviteCode(code);

  expect(await screen.findByText(/This code has already been used/)).toBeVisible();
});

test("an expired code says so", async () => {
  const { code } = await createInvite(await server.signIn("manager@example.com"));
  await server.setClock("2027-01-19T06:00:00Z");
  await enterInviteCode(code);

  expect(await screen.findByText(/This code has expired/)).toBeVisible();
});

test("a manager adds a freezer from the preset", async () => {
  await openMembers();
  await press("Add to the team");
  await press(/Add equipment/);
  await fillField("Name", "Ice chest");
  await press(/^Freezer/, "radio");
  await press("Save");

  expect(await screen.findByRole("button", { name: "Ice chest" })).toHaveTextContent(/−25 to −18/);
});

test("editing a limit keeps the equipment's other fields", async () => {
  await openMembers();
  await press("Milk fridge");
  await press("Temperature limits");
  await fillField("Highest", "4,5");
  await press("Save");

  expect(await screen.findByText("0 to 4.5 °C")).toBeVisible();
});

test("a form that fails offline keeps its text and saves later", async () => {
  const { controls } = await openMembers();
  await press("Add to the team");
  await press(/Add a robot/);
  await fillField("Name", "Window bot");
  controls.setOnline(false);
  await press("Save");
  await screen.findByText(/This needs a connection/);
  controls.setOnline(true);
  await press("Save");

  expect(await screen.findByRole("button", { name: "Window bot" })).toHaveTextContent(/Robot/);
});

test("an owner changes a role and tags, and adds the person to another location", async () => {
  await openMembers("owner@example.com");
  await press(/Tomas Stankus/);
  await press("Role");
  await press(/^Manager/, "radio");
  await press("Change role");
  await screen.findByText("Saved");
  await press(/^Role tags/);
  await press("Baker", "checkbox");
  await press("Save");
  await screen.findByText("Cleaner, Baker");
  await press("Add to another location");
  await press("Riverside kiosk");
  await screen.findByText("Added to Riverside kiosk");

  const expected = { role: "manager", roleTags: ["Cleaner", "Baker"] };
  expect(await getMemberships("tomas@example.com")).toMatchObject([expected, expected]);
});

test("a manager is offered no changes to the owner", async () => {
  await openMembers();
  await press(/Andrius Norkus/);
  await screen.findByText("owner@example.com");

  expect(screen.queryByRole("button", { name: /^(Role|Deactivate)/ })).not.toBeOnTheScreen();
});

test("deactivation shows the tasks that need a new assignee", async () => {
  await openMembers();
  await deactivateMember(/Eglė Vaitkutė/);

  expect(await screen.findByText("Needs a new assignee")).toBeVisible();
});

test("an owner deactivates at all locations by default", async () => {
  await openMembers("owner@example.com");
  await deactivateMember(/Jonas Petraitis/);

  expect(await getMemberships("jonas@example.com")).toEqual([]);
});

test("a reactivated member has access again", async () => {
  await openMembers();
  await deactivateMember(/Tomas Stankus/);
  await press("Reactivate");
  await screen.findByText("Reactivated");

  expect(await getMemberships("tomas@example.com")).toHaveLength(1);
});

test("a deleted member leaves the list", async () => {
  await openMembers();
  await deactivateMember(/Tomas Stankus/);
  await press("Delete from the team");
  await press("Delete");
  await screen.findByText("People");

  await waitForTextRemoval("Tomas Stankus");
});
