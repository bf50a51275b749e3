import { act, screen } from "@testing-library/react-native";

import { launchApp, press, setUpServer } from "@/tests/support/app";
import { openFromMore } from "@/tests/support/steps";

const server = setUpServer();

const REPLY = "Yes, in the storeroom, until six.";
const UKRAINIAN_REPLY = "Так, у коморі, до шостої.";

async function translateIntoUkrainian() {
  await press("Translate");
  await press("Українська");
}

test("a reply is translated, and the original can be shown again", async () => {
  await openFromMore(server, "staff@example.com", "My questions");
  await translateIntoUkrainian();
  await screen.findByText(UKRAINIAN_REPLY);
  await press("Show original");

  expect(await screen.findByText(REPLY)).toBeVisible();
});

test("a failed translation keeps the original and can be retried", async () => {
  const { controls } = await openFromMore(server, "staff@example.com", "My questions");
  await screen.findByRole("button", { name: "Translate" });
  await act(async () => controls.setOnline(false));
  await translateIntoUkrainian();
  await screen.findByText("Couldn't translate");
  expect(screen.getByText(REPLY)).toBeVisible();

  await act(async () => controls.setOnline(true));
  await press("Retry");
  expect(await screen.findByText(UKRAINIAN_REPLY)).toBeVisible();
});

test("the interface is translated into one of the location's languages", async () => {
  await openFromMore(server, "staff@example.com", "Settings");
  await press(/^Language/);
  await press(/Українська/, "radio");

  expect(await screen.findByText("Мова")).toBeVisible();
});

test("the owner adds a translation language to the location", async () => {
  await launchApp(server, "owner@example.com");
  await press(/Old Town café/);
  await press("More", "tab");
  await press("Location settings");
  await press(/^Translation languages/);
  await press("Polski", "checkbox");
  await press("Save");

  expect(await screen.findByText("Українська, Polski")).toBeVisible();
});
