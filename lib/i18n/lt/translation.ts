import type * as english from "../en/translation";
import type { LithuanianCatalog } from "../types";

export const texts: LithuanianCatalog<typeof english.texts> = {
  translate: "Išversti",
  translating: "Verčiama…",
  translateInto: "Pasirinkite vertimo kalbą",
  showOriginal: "Rodyti originalą",
  machineTranslation: "Automatinis vertimas",
  failed: "Išversti nepavyko",
  location: {
    title: "Vertimo kalbos",
    subtitle: "Komentarams, užduotims, instrukcijoms ir pačiai programėlei",
    sheetSubtitle: "Anglų ir lietuvių kalbos siūlomos visada.",
    unavailable:
      "Reikia „LibreTranslate“ serverio. Paprašykite „Crewmark“ serverio administratoriaus jį prijungti.",
    noOtherLanguages: "Vertimo serveryje kitų kalbų neįdiegta.",
    limit: "Daugiausia galima pasirinkti {{max}} kalbų.",
  },
  interface: {
    failed: "Programėlės išversti nepavyko. Dalis teksto liks anglų kalba.",
  },
};

export const errors: LithuanianCatalog<typeof english.errors> = {
  translation_failed: "Vertimo paslauga neatsakė. Bandykite dar kartą.",
  translation_off: "Šiame serveryje vertimas neįjungtas.",
  language_not_offered: "Ši kalba jūsų padalinyje nebesiūloma.",
};
