import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";

import { DEFAULT_LANGUAGE, i18n, isLanguage } from ".";

const LANGUAGE_KEY = "crewmark.language";

/** Applies the last chosen language, else the first of the phone's that the app has. */
export async function restoreLanguage(): Promise<void> {
  const deviceLanguage = getLocales()
    .map(({ languageCode }) => languageCode)
    .find(isLanguage);
  const storedLanguage = await AsyncStorage.getItem(LANGUAGE_KEY);
  await i18n.changeLanguage(storedLanguage ?? deviceLanguage ?? DEFAULT_LANGUAGE);
}

export function setLanguage(language: string): void {
  if (language !== i18n.language) void i18n.changeLanguage(language);
  AsyncStorage.setItem(LANGUAGE_KEY, language).catch(console.warn);
}
