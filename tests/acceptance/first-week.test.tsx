import { randomUUID } from "node:crypto";

import { screen, waitFor } from "@testing-library/react-native";

import { fillField, launchApp, press, setUpServer } from "@/tests/support/app";
import { addMember, createInvite, createUnpinnedBusiness } from "@/tests/support/business";
import { signInMember } from "@/tests/support/member";
import { openFromMore, waitForTextRemoval } from "@/tests/support/steps";

const server = setUpServer({ demo: false });
const OWNER_EMAIL = "nida@example.com";
const STAFF_EMAIL = "paulius@example.com";

async function arrangeBusiness() {
  const owner = await createUnpinnedBusiness(server, OWNER_EMAIL);
  return {
    owner,
    async addStaff() {
      await addMember(server, owner, STAFF_EMAIL, "staff");
      return signInMember(server, STAFF_EMAIL);
    },
  };
}

async function createInviteCode() {
  await press("With a code", "radio");
  await press("Create code");
  await screen.findByRole("button", { name: "Copy code" });
  await press("Back");
}

describe("set-up", () => {
  test("Today counts a finished step on return", async () => {
    await arrangeBusiness();
    await launchApp(server, OWNER_EMAIL);
    await screen.findByText("0 of 3 done");
    await press(/Invite your team/);
    await createInviteCode();

    expect(await screen.findByText("1 of 3 done")).toBeVisible();
  });

  test("the steps disappear after the last one", async () => {
    const { owner, addStaff } = await arrangeBusiness();
    await owner.createTemplate("Feed the starter", { assigneeRoleTag: "Baker" });
    await addStaff();
    await launchApp(server, OWNER_EMAIL);
    await press(/Set the pin/);
    await fillField("Coordinates", "54.6872, 25.2797");
    await press("Save settings");

    expect(await screen.findByText("No tasks for you today")).toBeVisible();
    expect(screen.queryByText("Get set up")).not.toBeOnTheScreen();
  });

  test("an invite offers the role tags of tasks and of pending invites", async () => {
    const { owner } = await arrangeBusiness();
    await owner.createTemplate("Feed the starter", { assigneeRoleTag: "Baker" });
    await createInvite(owner, { roleTags: ["Driver"] });
    await launchApp(server, OWNER_EMAIL);
    await press(/Invite your team/);

    expect(await screen.findByRole("checkbox", { name: "Baker" })).toBeVisible();
    expect(await screen.findByRole("checkbox", { name: "Driver" })).toBeVisible();
  });

  test("an owner adding a fridge switches the module on and keeps the form", async () => {
    await arrangeBusiness();
    await launchApp(server, OWNER_EMAIL);
    await press("Team", "tab");
    await screen.findByText("Add your first team member");
    await press("Add to the team");
    await press(/Add equipment/);
    await fillField("Name", "Dough fridge");
    await press(/Log its temperature/, "switch");
    await press(/Switch it on in Modules/);
    await press(/^Temperature log/, "switch");
    await press("Back");

    await waitForTextRemoval(/The temperature log is off/);
    expect(screen.getByDisplayValue("Dough fridge")).toBeVisible();
    expect(screen.getByLabelText("Highest")).toBeVisible();
  });

  test("saving a task asks for push permission", async () => {
    await arrangeBusiness();
    const { adapters } = await launchApp(server, OWNER_EMAIL);
    await press(/Plan a task/);
    await fillField("Title", "Order flour");
    await press(/Assigned to/);
    await press(/Nida Šimkutė/, "radio");
    await press("Save task");

    await waitFor(async () => expect(await adapters.push.getPermission()).toBe("granted"));
  });
});

test("an open question shows on Today, and replying clears it and the bell", async () => {
  const { owner, addStaff } = await arrangeBusiness();
  const staff = await addStaff();
  await staff.post("/questions", {
    id: randomUUID(),
    locationId: staff.locationId,
    text: "Where do I park?",
  });
  await launchApp(server, OWNER_EMAIL);
  await press("1 open question");
  await press(/Where do I park/);
  await fillField("Your reply", "In the yard.");
  await press("Send reply");
  await screen.findByText("Manager's reply");
  await press("Back");
  await press("Back");

  await screen.findByText("Get set up");
  await waitForTextRemoval("1 open question");
  expect(await owner.get("/notifications/unread-count")).toEqual({ unreadCount: 0 });
});

describe("staff", () => {
  test("opening a task from Today marks its notification read", async () => {
    const { owner, addStaff } = await arrangeBusiness();
    const staff = await addStaff();
    await owner.createTemplate("Feed the starter", { assigneeId: staff.membershipId });
    expect(await staff.get("/notifications/unread-count")).toEqual({ unreadCount: 1 });
    await launchApp(server, STAFF_EMAIL);
    await press(/^Feed the starter/);

    await waitFor(async () =>
      expect(await staff.get("/notifications/unread-count")).toEqual({ unreadCount: 0 }),
    );
  });

  test("a question that goes to a manager asks for push permission", async () => {
    await (await arrangeBusiness()).addStaff();
    const { adapters } = await openFromMore(server, STAFF_EMAIL, "My questions");
    await fillField("Ask a question", "Where do I park?");
    await press("Send the question");

    await waitFor(async () => expect(await adapters.push.getPermission()).toBe("granted"));
  });

  test("a deactivated member is told which location they lost", async () => {
    const { owner, addStaff } = await arrangeBusiness();
    const { membershipId } = await addStaff();
    await launchApp(server, STAFF_EMAIL);
    await screen.findByText("No tasks for you today");
    await owner.patch(`/members/${membershipId}`, { active: false });
    await press("Handbook", "tab");

    expect(await screen.findByText("You no longer have access to Market hall.")).toBeVisible();
  });
});
