import { Platform } from "react-native";

const WINDOW_FOCUS_DELAY_MS = 100;

/** Android moves the focus to or from a modal's window late, and opens no keyboard until it has. */
export function runAfterWindowFocus(action: () => void): void {
  if (Platform.OS === "android") setTimeout(action, WINDOW_FOCUS_DELAY_MS);
  else action();
}
