import { screen } from "@testing-library/react-native";

import { fillField, launchApp, press, setUpServer } from "@/tests/support/app";
import { requestCode } from "@/tests/support/steps";

const server = setUpServer({ demo: false });

test("acceptance check 1: a new owner lands on Location settings, then is prompted to add", async () => {
  await launchApp(server);
  await fillField("Code", await requestCode(server, "nida@example.com"));
  await fillField("Full name", "Nida Šimkutė");
  await press("Continue");
  await press(/Create business/);
  await fillField("Business name", "Nida's Bakery");
  await fillField("First location", "Market hall");
  await press("Create and continue");

  expect(await screen.findByRole("heading", { name: "Location settings" })).toBeVisible();
  const { memberships } = await (await server.signIn("nida@example.com")).get("/me");
  expect(memberships).toMatchObject([{ role: "owner", location: { name: "Market hall" } }]);

  await press("Back");
  await press("Team", "tab");
  expect(await screen.findByText("Add your first team member")).toBeVisible();
  await press("Tasks", "tab");
  expect(await screen.findByText("Add your first task")).toBeVisible();
  await press("Handbook", "tab");
  expect(await screen.findByText("Add your first procedure")).toBeVisible();
});
