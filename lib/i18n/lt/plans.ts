import type * as english from "../en/plans";
import type { LithuanianCatalog } from "../types";

export const texts: LithuanianCatalog<typeof english.texts> = {
  title: "Moduliai",
  plan: "Planas",
  names: { free: "Nemokamas planas", paid: "Mokamas planas" },
  peopleUsage: "Plano vietos: {{used}} iš {{limit}}",
  people: "Aktyvūs žmonės",
  usage: "{{used}} iš {{limit}}",
  countingRule:
    "Keliuose padaliniuose dirbantis žmogus skaičiuojamas vieną kartą. Robotai, įranga ir laukiantys kvietimai neskaičiuojami.",
  limitTitle: "Pasiekta plano riba",
  limitMessage:
    "Jūsų plano aktyvių žmonių riba – {{limit}}. Norėdami atlaisvinti vietą, deaktyvinkite kurį nors narį.",
  businessId: "Įmonės ID",
  copyBusinessId: "Kopijuoti įmonės ID",
  foodSafety: "Maisto sauga",
  modules: {
    temperatureLog: {
      name: "Temperatūros žurnalas",
      description: "Šaldytuvų ir šaldiklių matavimai su įspėjimu apie nukrypimus.",
    },
    cleaningSchedule: {
      name: "Valymo grafikas",
      description: "Valymo užduotys su patvirtintais įrašais.",
    },
    safetyChecks: {
      name: "Saugos patikros",
      description: "Reguliarios patikros su patvirtintais įrašais.",
    },
  },
  oneAtATime: "Vienu metu – vienas",
  recordsKept:
    "Moduliai galioja visiems padaliniams. Išjungtas modulis paslepiamas, bet jo įrašus galima eksportuoti.",
  swapTitle: "Įjungti modulį „{{name}}“?",
  swapMessage:
    "Nemokamame plane vienu metu veikia vienas modulis, todėl dabartinis bus išjungtas. Jo įrašus ir toliau galėsite eksportuoti.",
  swap: "Pakeisti modulį",
};

export const errors: LithuanianCatalog<typeof english.errors> = {
  plan_limit_reached: "Pasiekta plano riba.",
  module_disabled: "Šis modulis išjungtas. Savininkas gali jį įjungti skiltyje „Moduliai“.",
};
