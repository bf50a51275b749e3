import type * as english from "../en/navigation";
import type { LithuanianCatalog } from "../types";

export const texts: LithuanianCatalog<typeof english.texts> = {
  tabs: {
    Today: "Šiandien",
    Tasks: "Užduotys",
    Team: "Komanda",
    Handbook: "Žinynas",
    FoodSafety: "Maisto sauga",
    More: "Daugiau",
  },
  switcher: { title: "Jūsų padaliniai" },
  allLocations: "Visi padaliniai",
  more: {
    manage: "Valdymas",
    questions: "Klausimai",
    reports: "Ataskaitos",
    checklists: "Kontroliniai sąrašai",
    business: "Įmonė",
    locationSettings: "Padalinio nustatymai",
    modules: "Moduliai",
    personal: "Mano darbas",
    myHours: "Mano valandos",
    ask: "Mano klausimai",
    settings: "Nustatymai",
  },
};

export const errors: LithuanianCatalog<typeof english.errors> = {};
