import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

import { network } from "@/lib/adapters/device/network";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

test.each([
  [true, true],
  [null, true],
  [false, false],
])("isConnected %s reports online %s", (isConnected, isOnline) => {
  const listener = jest.fn();
  network.subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall![0]({ isConnected } as any);

  expect(listener).toHaveBeenCalledWith(isOnline);
});

test("the state is read again when the app returns to the foreground", () => {
  network.subscribe(jest.fn());
  const [, changeAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  changeAppState("background");
  changeAppState("active");

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
