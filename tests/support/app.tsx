/** Runs the real App, on a fake device, against a real server. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  cleanupAsync,
  fireEvent,
  renderAsync,
  screen,
  waitFor,
} from "@testing-library/react-native";

import { App } from "@/app/App";
import { createFakeAdapters } from "@/dev/adapters";
import { TOKEN_KEY } from "@/lib/session/credentials";

import { startServer, type TestServer } from "./server";

type Role = Parameters<typeof screen.findByRole>[0];

/** Starts one server for the test file, and restores its data before each test. */
export function setUpServer(options?: Parameters<typeof startServer>[0]): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startServer(options)));
  beforeEach(() => server.reset());
  afterEach(cleanupAsync);
  afterAll(() => server.stop());
  return server;
}

type PhoneOptions = Pick<NonNullable<Parameters<typeof createFakeAdapters>[0]>, "hasMap"> & {
  /** The name of a user who does not exist yet. */
  name?: string;
};

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** A freshly installed phone, signed in as `email` if given. It replaces the previous phone. */
export async function createPhone(server: TestServer, email?: string, options: PhoneOptions = {}) {
  await cleanupAsync();
  await AsyncStorage.clear();
  const { adapters, controls } = createFakeAdapters({ apiUrl: server.url, hasMap: options.hasMap });
  if (email) {
    const { token } = await server.signIn(email, options.name);
    await adapters.secureStorage.setItem(TOKEN_KEY, token);
  }
  return {
    adapters,
    controls,
    /** Starts the app. If it is running it is killed first, and only storage survives. */
    async launch() {
      await cleanupAsync();
      await renderAsync(<App adapters={adapters} />);
    },
  };
}

export async function launchApp(server: TestServer, email?: string, options?: PhoneOptions) {
  const phone = await createPhone(server, email, options);
  await phone.launch();
  return phone;
}

/** Waits for an enabled control and presses it. Of several, the last is on top, as in a sheet. */
export async function press(name: string | RegExp, role: Role = "button") {
  // Found and pressed in one tick: a list can recycle the row in between.
  await waitFor(() =>
    fireEvent.press(screen.getAllByRole(role, { name, disabled: false }).at(-1)!),
  );
}

export async function fillField(label: string | RegExp, text: string) {
  await waitFor(() => fireEvent.changeText(screen.getByLabelText(label), text));
}
