import { screen } from "@testing-library/react-native";

import { createTextFile } from "@/dev/adapters/base64";
import { launchApp, press, setUpServer } from "@/tests/support/app";

const server = setUpServer();
/** The server first has to start a worker process. */
const IMPORT_WAIT_OPTIONS = { timeout: 40_000 };

async function openEditor() {
  const phone = await launchApp(server, "manager@example.com");
  await press("Handbook", "tab");
  await press("Add a procedure");
  return phone;
}

async function recordVoice() {
  await press(/Record voice/);
  await press("Start recording");
  await press("Stop recording");
  await screen.findByRole("button", { name: "Play the recording" });
}

test("a document opens as an editable draft", async () => {
  await openEditor();
  await press(/Upload a document/);

  expect(
    await screen.findByDisplayValue("Descaling the kettle", {}, IMPORT_WAIT_OPTIONS),
  ).toBeVisible();
  expect(screen.getByDisplayValue(/^1\. Unplug the kettle/)).toBeVisible();
});

test.each([
  ["rota.xlsx", /This type of file isn't supported/],
  ["manual.pdf", /This file is damaged/],
])("a refusal of %s names its cause", async (name, expectedMessage) => {
  const { controls } = await openEditor();
  controls.setNextDocument(createTextFile(name, "Not a document", "application/octet-stream"));
  await press(/Upload a document/);

  expect(await screen.findByText(expectedMessage, {}, IMPORT_WAIT_OPTIONS)).toBeVisible();
});

test("an English voice note becomes steps to check against the recording", async () => {
  await openEditor();
  await recordVoice();
  await press("Turn into a draft");

  await screen.findByText("Check this against the recording", {}, IMPORT_WAIT_OPTIONS);
  expect(screen.getByDisplayValue(/^1\. .+ 2\. /)).toBeVisible();
  expect(screen.getByRole("button", { name: "Play the recording" })).toBeVisible();
});

test("without an engine for the language, the draft has the recording and says why", async () => {
  await openEditor();
  await recordVoice();
  await press(/Language/);
  await press("Lietuvių", "radio");
  await press("Turn into a draft");

  await screen.findByText(/no speech recognition for this language/, {}, IMPORT_WAIT_OPTIONS);
  expect(screen.getByRole("button", { name: "Play the recording" })).toBeVisible();
});

test("a recording that could not be uploaded is kept", async () => {
  const { controls } = await openEditor();
  await recordVoice();
  controls.setOnline(false);
  await press("Turn into a draft");

  await screen.findByText(/This needs a connection/);
  expect(screen.getByRole("button", { name: "Play the recording" })).toBeVisible();
});

test("leaving with a recording asks first", async () => {
  await openEditor();
  await recordVoice();
  await press("Back");

  expect(await screen.findByText("Discard your changes?")).toBeVisible();
});

test("recording stops at five minutes", async () => {
  const { adapters } = await openEditor();
  const { useRecorder } = adapters.audio;
  const useFullRecorder = () => ({ ...useRecorder(), durationMs: 300_000 });
  adapters.audio.useRecorder = useFullRecorder;
  await press(/Record voice/);
  await press("Start recording");

  expect(await screen.findByRole("button", { name: "Turn into a draft" })).toBeVisible();
});

test.each([
  ["denied", "Allow microphone"],
  ["blocked", "Open settings"],
] as const)("a %s microphone offers %s", async (status, expectedAction) => {
  const { controls } = await openEditor();
  controls.setPermission("microphone", status);
  controls.setPermissionAnswer("microphone", status);
  await press(/Record voice/);
  await press("Start recording");

  expect(await screen.findByRole("button", { name: expectedAction })).toBeVisible();
});
