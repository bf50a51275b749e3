import { act, screen } from "@testing-library/react-native";
import { randomUUID } from "expo-crypto";

import { fillField, launchApp, press, setUpServer } from "@/tests/support/app";
import { signInMember } from "@/tests/support/member";
import { openFromMore } from "@/tests/support/steps";

const server = setUpServer();

const TILL_QUESTION = "Kaip uždaryti kasą?";
const UNCOVERED_QUESTION = "Can I bring my dog?";

const openAsk = (email: string) => openFromMore(server, email, "My questions");
const openInbox = () => openFromMore(server, "manager@example.com", /^Questions/);

async function askQuestion(text: string) {
  await fillField("Ask a question", text);
  await press("Send the question");
}

/** Publishes at the demo's second location, whose handbook does not cover the till. */
async function publishAtRiverside(title: string, bodyMarkdown: string, language: string) {
  const { post, locationId } = await signInMember(server, "lina@example.com");
  const procedure = { id: randomUUID(), locationId, title, bodyMarkdown, language };
  await post("/procedures", { ...procedure, status: "published" });
}

async function expectLithuanianTillAnswer() {
  expect(await screen.findByText("Atspausdinkite Z ataskaitą.")).toBeVisible();
  expect(screen.getByRole("button", { name: /Kasos uždarymas/ })).toBeVisible();
}

test("acceptance check 9: a Lithuanian procedure answers a Lithuanian question", async () => {
  await publishAtRiverside("Kasos uždarymas", "1. Atspausdinkite Z ataskaitą.", "lt");
  await openAsk("oleh@example.com");
  await askQuestion(TILL_QUESTION);

  await expectLithuanianTillAnswer();
});

test("acceptance check 9: an English procedure answers through its Lithuanian version", async () => {
  await openAsk("tomas@example.com");
  await askQuestion(TILL_QUESTION);

  await expectLithuanianTillAnswer();
  expect(screen.queryByText(/Automatinis vertimas/)).not.toBeOnTheScreen();
});

test("acceptance check 9: an English procedure answers through the translator", async () => {
  await publishAtRiverside("Closing the till", "1. Print the Z report.", "en");
  await openAsk("oleh@example.com");
  await askQuestion(TILL_QUESTION);

  await expectLithuanianTillAnswer();
  expect(screen.getByText(/Automatinis vertimas/)).toBeVisible();
});

test("an answer that could not be translated has a note in the asker's language", async () => {
  await launchApp(server, "egle@example.com");
  await press("Daugiau", "tab");
  await press("Mano klausimai");

  expect(await screen.findByText("Refund to the card that paid.")).toBeVisible();
  expect(screen.getByText(/Šios instrukcijos jūsų kalba dar nėra/)).toBeVisible();
});

test("acceptance check 10: an uncovered question reaches the manager's inbox and phone", async () => {
  await openAsk("staff@example.com");
  await askQuestion(UNCOVERED_QUESTION);
  expect(await screen.findByText("The handbook has no answer")).toBeVisible();
  expect(screen.getByText(/Marta has your question/)).toBeVisible();

  await openInbox();
  expect(await screen.findByText(UNCOVERED_QUESTION)).toBeVisible();
  expect(await server.getPushes()).toContainEqual(
    expect.objectContaining({
      title: "Rūta Kazlauskaitė has a question",
      body: UNCOVERED_QUESTION,
    }),
  );
});

test("the citation opens the procedure", async () => {
  await openAsk("staff@example.com");
  await press(/^Closing the till/);

  expect(await screen.findByRole("heading", { name: "Closing the till" })).toBeVisible();
});

test("an answer that did not help is sent to the manager", async () => {
  await openAsk("staff@example.com");
  await press("Send to manager");

  expect(await screen.findByText("The answer didn't help")).toBeVisible();
});

test("a question asked offline stays in the field and can be sent later", async () => {
  const { controls } = await openAsk("staff@example.com");
  await screen.findByText("Answer from the handbook");
  await act(async () => controls.setOnline(false));
  await askQuestion(UNCOVERED_QUESTION);
  await screen.findByText(/This needs a connection/);
  await act(async () => controls.setOnline(true));
  await press("Send the question");

  expect(await screen.findByText("The handbook has no answer")).toBeVisible();
});

test("the manager's reply reaches the asker", async () => {
  await openInbox();
  await press(/How do I descale the dishwasher/);
  await fillField("Your reply", "Run it empty with the blue tablet.");
  await press("Send reply");
  await screen.findByText("Reply sent to Tomas");

  await openAsk("tomas@example.com");
  expect(await screen.findByText("Run it empty with the blue tablet.")).toBeVisible();
});

test("a reply that lost to another manager's keeps its text beside theirs", async () => {
  await openInbox();
  await press(/How do I descale the dishwasher/);
  await fillField("Your reply", "Use vinegar.");
  const owner = await signInMember(server, "owner@example.com");
  const items = await owner.listItems("/questions", { status: "escalated" });
  await owner.post(`/questions/${items.at(-1).id}/reply`, { text: "Call the engineer." });
  await press("Send reply");

  expect(await screen.findByText("Call the engineer.")).toBeVisible();
  expect(screen.getByLabelText("Your unsent reply")).toHaveDisplayValue("Use vinegar.");
});

test("a reply saved as a procedure opens as a draft", async () => {
  await openInbox();
  await press("Replied", "radio");
  await press(/Where do I park my bike/);
  await press("Save as a procedure");

  expect(await screen.findByDisplayValue("Where do I park my bike?")).toBeVisible();
});

test("a translation request opens the editor of that version", async () => {
  await openInbox();
  await press(/^Giving a refund/);
  await screen.findByRole("button", { name: "Save version" });

  expect(screen.getByText("Version: Lietuvių")).toBeVisible();
});
