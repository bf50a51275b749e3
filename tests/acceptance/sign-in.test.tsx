import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { TOKEN_KEY } from "@/lib/session/credentials";
import { fillField, launchApp, type Phone, press, setUpServer } from "@/tests/support/app";
import { createApi } from "@/tests/support/server-api";
import { requestCode } from "@/tests/support/steps";

const server = setUpServer();

async function signOut() {
  await press("More", "tab");
  await press("Sign out");
  await screen.findByText("Sign out?");
  await press("Sign out");
  await screen.findByLabelText("Email");
}

async function getTokenClient(phone: Phone) {
  return createApi(server.url, (await phone.adapters.secureStorage.getItem(TOKEN_KEY)) ?? "");
}

test("a new user signs in with the emailed code and gives their name", async () => {
  await launchApp(server);
  await fillField("Code", await requestCode(server, " Nida@Example.com "));
  await fillField("Full name", "Nida Šimkutė");
  await press("Continue");

  expect(await screen.findByText("Find your team")).toBeVisible();
});

test("a wrong code is refused at the field", async () => {
  await launchApp(server);
  const code = await requestCode(server, "staff@example.com");
  await fillField("Code", code === "000000" ? "111111" : "000000");

  expect(await screen.findByText("Wrong or expired code")).toBeVisible();
});

test("signing in without a connection says so", async () => {
  const { controls } = await launchApp(server);
  controls.setOnline(false);
  await fillField("Email", "staff@example.com");
  await press("Email me a code");

  expect(await screen.findByText("Can't sign in, try again")).toBeVisible();
});

test("the language can be chosen before signing in", async () => {
  await launchApp(server);
  await press("Lietuvių", "radio");

  expect(await screen.findByText("Gauti kodą el. paštu")).toBeVisible();
});

test("a signed-in user stays signed in after an offline restart", async () => {
  const phone = await launchApp(server, "staff@example.com");
  await screen.findByRole("tab", { name: "Today" });
  phone.controls.setOnline(false);
  await phone.launch();

  expect(await screen.findByText("Offline. Showing saved data.")).toBeVisible();
});

test("staff and managers get different tabs", async () => {
  const listTabs = async () =>
    (await screen.findAllByRole("tab")).map((tab) => tab.props.accessibilityLabel);
  await launchApp(server, "staff@example.com");
  expect(await listTabs()).toEqual(["Today", "Handbook", "Food safety", "More"]);

  await launchApp(server, "manager@example.com");
  expect(await listTabs()).toEqual(["Today", "Tasks", "Team", "Handbook", "More"]);
});

test("the location picked after sign-in is remembered across a restart", async () => {
  const phone = await launchApp(server, "owner@example.com");
  await press(/Riverside kiosk/);
  await screen.findByRole("tab", { name: "Today" });
  await phone.launch();

  expect(await screen.findByRole("button", { name: /Riverside kiosk. Switch/ })).toBeVisible();
});

test("signing out leaves nothing of the user on the phone", async () => {
  await launchApp(server, "staff@example.com");
  await signOut();

  await waitFor(async () =>
    expect((await AsyncStorage.getAllKeys()).filter((key) => /user|profile/.test(key))).toEqual([]),
  );
});

test("a sign-out made offline ends the server's session once the connection returns", async () => {
  const phone = await launchApp(server, "staff@example.com");
  await screen.findByRole("tab", { name: "Today" });
  const client = await getTokenClient(phone);
  phone.controls.setOnline(false);
  await signOut();
  phone.controls.setOnline(true);

  await waitFor(() => expect(client.get("/me")).rejects.toThrow("401"));
});

test("a revoked session returns to sign-in with an explanation", async () => {
  const phone = await launchApp(server, "staff@example.com");
  await screen.findByRole("tab", { name: "Today" });
  await (await getTokenClient(phone)).post("/auth/logout");
  await phone.launch();

  expect(await screen.findByText(/You were signed out/)).toBeVisible();
});

test("an invite link survives a restart and sign-in", async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce("crewmark://join/ABCD2345");
  const phone = await launchApp(server);
  await screen.findByText("Sign in first, then your invite opens.");
  await phone.launch();
  await fillField("Code", await requestCode(server, "staff@example.com"));

  expect(await screen.findByDisplayValue("ABCD2345")).toBeVisible();
});
