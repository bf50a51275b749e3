import { fireEvent, screen } from "@testing-library/react-native";

import { launchApp, press } from "./app";
import type { TestServer } from "./server";

const MANAGER = "manager@example.com";

export async function openTasksTab(server: TestServer) {
  const phone = await launchApp(server, MANAGER);
  await press("Tasks", "tab");
  return phone;
}

/** Picks `date-YYYY-MM-DD`, `hour-HH` or `minute-mm` in the dialog of the button named `name`. */
export async function pickDateTime(name: RegExp, testId: string) {
  await press(name);
  fireEvent.press(await screen.findByTestId(testId));
  await press("Done");
}

/** The demo manager's API client, with lookups of what the app has saved. */
export async function signInManager(server: TestServer) {
  const api = await server.signIn(MANAGER);
  const { locationId } = (await api.get("/me")).memberships[0];
  const listItems = async (path: string): Promise<any[]> =>
    (await api.get(`${path}?locationId=${locationId}`)).items;
  return {
    ...api,
    findTemplate: async (title: string) =>
      (await listItems("/task-templates")).find((template) => template.title === title),
    findChecklist: async (name: string) =>
      (await listItems("/checklists")).find((checklist) => checklist.name === name),
  };
}
