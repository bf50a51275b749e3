import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore } from "zustand/vanilla";

const STORAGE_KEY = "crewmark.server-time-offset";
const TOLERANCE_MS = 1000;

/** Server time minus device time, in milliseconds. */
export const serverTimeOffset = createStore(() => 0);

/** The current epoch milliseconds on the server's clock, offline too. */
export function getServerNow(): number {
  return Date.now() + serverTimeOffset.getState();
}

/** Ignores a difference that the request's own duration can explain. */
export function recordServerTime(serverTimeMs: number, roundTripMs: number): void {
  if (Math.abs(serverTimeMs - getServerNow()) <= roundTripMs + TOLERANCE_MS) return;
  const offsetMs = serverTimeMs - Date.now();
  serverTimeOffset.setState(offsetMs);
  AsyncStorage.setItem(STORAGE_KEY, String(offsetMs)).catch(console.warn);
}

export async function restoreServerTime(): Promise<void> {
  serverTimeOffset.setState(Number(await AsyncStorage.getItem(STORAGE_KEY)));
}
