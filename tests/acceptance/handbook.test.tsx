import { screen } from "@testing-library/react-native";

import { fillField, launchApp, press, setUpServer } from "@/tests/support/app";
import { editProcedure, findProcedure } from "@/tests/support/handbook";
import { waitForStoredText, waitForTextRemoval } from "@/tests/support/steps";

const server = setUpServer();
const [STAFF, MANAGER] = ["staff@example.com", "manager@example.com"];
const TILL = "Closing the till";

async function openHandbook(email: string, procedureTitle?: string) {
  const phone = await launchApp(server, email);
  await press(email === "egle@example.com" ? "Žinynas" : "Handbook", "tab");
  if (procedureTitle) await press(new RegExp(procedureTitle));
  return phone;
}

async function findProcedureAs(email: string, title: string) {
  return findProcedure(await server.signIn(email), title);
}

async function writeProcedure() {
  await press("Add a procedure");
  await fillField("Title", "Descaling");
  await fillField("Steps", "1. Unplug the kettle.");
}

describe("reading", () => {
  test("staff see published procedures and no way to change them", async () => {
    await openHandbook(STAFF);
    await screen.findByText(TILL);
    expect(screen.queryByText("Setting up the terrace")).not.toBeOnTheScreen();
    await press(new RegExp(TILL));

    expect(await screen.findByText("Print the Z report.")).toBeVisible();
    expect(screen.queryByRole("button", { name: "Edit" })).not.toBeOnTheScreen();
  });

  test("a procedure opens in the reader's language", async () => {
    await openHandbook("egle@example.com", "Kasos uždarymas");

    expect(await screen.findByText("Atspausdinkite Z ataskaitą.")).toBeVisible();
  });

  test("search covers the steps and ignores case and diacritics", async () => {
    await openHandbook(STAFF);
    await fillField("Search the handbook", "TIRSCIUS");

    expect(screen.queryByText(TILL)).not.toBeOnTheScreen();
    expect(await screen.findByText("Atliekų rūšiavimas")).toBeVisible();
  });

  test("an opened procedure can be found and read after an offline restart", async () => {
    const phone = await openHandbook(STAFF, TILL);
    await waitForStoredText("Count the cash with a second person.");
    phone.controls.setOnline(false);
    await phone.launch();
    await press("Handbook", "tab");
    await fillField("Search the handbook", "till");
    await press(new RegExp(TILL));

    expect(await screen.findByText("Count the cash with a second person.")).toBeVisible();
  });
});

describe("writing", () => {
  test("publishing offers the team's other language, and staff get both texts", async () => {
    await openHandbook(MANAGER);
    await writeProcedure();
    await press("Publish");
    await press(/Write a version/);
    await screen.findByText("Version: Lietuvių");
    await fillField("Title", "Nukalkinimas");
    await fillField("Steps", "1. Išjunkite virdulį.");
    await press("Save version");

    expect(await screen.findByText("Up to date")).toBeVisible();
    expect(await findProcedureAs(STAFF, "Descaling")).toMatchObject({
      bodyMarkdown: "1. Unplug the kettle.",
      versions: [{ title: "Nukalkinimas" }],
    });
  });

  test("the preview renders what the formatting bar wrote", async () => {
    await openHandbook(MANAGER);
    await writeProcedure();
    await press("Heading");
    await press("Preview", "radio");

    expect(screen.getByRole("heading", { name: "Unplug the kettle." })).toBeVisible();
  });

  test("an empty procedure is refused at its fields", async () => {
    await openHandbook(MANAGER);
    await press("Add a procedure");
    await press("Publish");

    expect(await screen.findAllByText("Fill in this field.")).toHaveLength(2);
  });

  test("text that could not be saved survives a restart", async () => {
    const phone = await openHandbook(MANAGER);
    await writeProcedure();
    phone.controls.setOnline(false);
    await press("Save draft");
    await screen.findByText(/This needs a connection/);
    phone.controls.setOnline(true);
    await phone.launch();
    await press("Handbook", "tab");
    await press("Add a procedure");
    await screen.findByText("Your unsaved changes are back.");
    await press("Save draft");

    await screen.findByText("Draft saved");
    expect(await findProcedureAs(MANAGER, "Descaling")).toMatchObject({ status: "draft" });
  });

  test("an out-of-date version is served again after a review", async () => {
    await openHandbook(MANAGER, "Receiving a milk delivery");
    await press(/Out of date/);
    await press("Save version");

    await screen.findByText("Up to date");
    expect((await findProcedureAs(STAFF, "Receiving a milk delivery")).versions).toHaveLength(1);
  });

  test("unpublishing hides a procedure from staff", async () => {
    await openHandbook(MANAGER, TILL);
    await press("More actions");
    await press(/Unpublish/);

    expect(await screen.findByText(/This is a draft/)).toBeVisible();
    expect(await findProcedureAs(STAFF, TILL)).toBeUndefined();
  });

  test("a deleted procedure leaves the list", async () => {
    await openHandbook(MANAGER, TILL);
    await press("More actions");
    await press("Delete");
    await screen.findByText("Delete this procedure?");
    await press("Delete");

    await screen.findByText("Giving a refund");
    await waitForTextRemoval(TILL);
  });
});

describe("saving over a newer edit", () => {
  beforeEach(async () => {
    await openHandbook(MANAGER, TILL);
    await press("Edit");
    await fillField("Steps", "Leave €120.");
    const owner = await server.signIn("owner@example.com");
    await editProcedure(owner, TILL, { bodyMarkdown: "Leave €80." });
    await press("Publish changes");
  });

  test("keeps both texts", async () => {
    await press("Combine both in the editor");

    expect(await screen.findByDisplayValue(/Leave €80\..*Leave €120\./s)).toBeVisible();
    expect((await findProcedureAs(STAFF, TILL)).bodyMarkdown).toBe("Leave €80.");
  });

  test("can replace the other text", async () => {
    await press("Save mine");

    await screen.findByText("Review the out-of-date version");
    expect((await findProcedureAs(STAFF, TILL)).bodyMarkdown).toBe("Leave €120.");
  });
});
