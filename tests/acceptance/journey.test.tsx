/** From an empty server to a completed task. Only the mailbox is read outside the app. */
import { screen } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";

import { fillField, launchApp, press, setUpServer } from "@/tests/support/app";
import { requestCode } from "@/tests/support/steps";

const server = setUpServer({ demo: false });

const OWNER = "nida@example.com";
const STAFF = "tomas@example.com";
const TASK = /^Wipe the tables/;
const COMMENT = "Table 4 is wobbly.";

async function signInByCode(email: string) {
  const phone = await launchApp(server);
  await fillField("Code", await requestCode(server, email));
  return phone;
}

async function signUp(email: string, name: string) {
  const phone = await signInByCode(email);
  await fillField("Full name", name);
  await press("Continue");
  return phone;
}

async function createBusinessWithPin() {
  await press(/^Create business/);
  await fillField("Business name", "Nida's Bakery");
  await fillField("First location", "Market hall");
  await press("Create and continue");
  await press("Use my position");
  await screen.findByText(/Pin set to your position/);
  await press("Save settings");
  await screen.findByText("Location settings saved");
}

async function inviteStaffMember(roleTag: string) {
  await press("Team", "tab");
  await press("Add to the team");
  await press(/^Invite a person/);
  await fillField("Email", STAFF);
  await fillField("New role tag", roleTag);
  await press("Send invite");
  await press("Copy code");
  await screen.findByText("Copied");
  await press("Back");
  return getStringAsync();
}

async function assignTask(roleTag: string) {
  await press("Tasks", "tab");
  await screen.findByText("Add your first task");
  await press("Add a task");
  await fillField("Title", "Wipe the tables");
  await press(/^Assigned to/);
  await press(new RegExp(`^${roleTag}`), "radio");
  await press("Save task");
  await screen.findByText("0 of 1 done");
}

async function joinTeam(inviteCode: string) {
  await press(/^Join with a code/);
  await fillField("Invite code", inviteCode);
  await press("Continue");
  await press("Join the team");
}

async function commentAndComplete() {
  await press(TASK);
  await press("Write a comment");
  await fillField("Write a comment", COMMENT);
  await press("Send");
  await screen.findByText(COMMENT);
  await press("Back");
  await press("Complete");
  await screen.findByText("Done on time");
}

test("an owner sets up a business, a new staff member works a shift, and the owner sees it", async () => {
  await signUp(OWNER, "Nida Šimkutė");
  await createBusinessWithPin();
  const inviteCode = await inviteStaffMember("Server");
  await assignTask("Server");

  const { controls } = await signUp(STAFF, "Tomas Stankus");
  await joinTeam(inviteCode);
  controls.setDistance(400);
  await press("Clock in");
  expect(await screen.findByText("Too far away")).toBeVisible();
  expect(screen.getByText("400 m")).toBeVisible();
  expect(screen.getByRole("button", { name: "Clock in" })).toBeDisabled();

  controls.setDistance(60);
  await screen.findByText("You're at Market hall");
  await press("Clock in");
  await screen.findByText(/^On shift since/);
  await commentAndComplete();
  // The completion is the last queued write, and its event comes from the server.
  await press(/^Open .*comment/);
  await screen.findByText(/completed/);

  await signInByCode(OWNER);
  await press("Team", "tab");
  expect(await screen.findByRole("button", { name: "Tomas Stankus" })).toHaveTextContent(/Since/);
  await press("Tasks", "tab");
  expect(await screen.findByText("1 of 1 done")).toBeVisible();
  await press(TASK);
  expect(await screen.findByText(/^By Tomas/)).toBeVisible();
  expect(await screen.findByText(COMMENT)).toBeVisible();
}, 300_000);
