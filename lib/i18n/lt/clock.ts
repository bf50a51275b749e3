import type * as english from "../en/clock";
import type { LithuanianCatalog } from "../types";

export const texts: LithuanianCatalog<typeof english.texts> = {
  clockIn: "Pradėti pamainą",
  clockOut: "Baigti pamainą",
  privacy: "Vieta nustatoma tik pradedant ar baigiant pamainą.",
  distance: "Atstumas",
  accuracy: "GPS tikslumas",
  accuracyUnknown: "Nežinomas",
  allowLocation: "Leisti nustatyti vietą",
  setPin: "Pažymėti vietą",
  backToToday: "Grįžti į „Šiandien“",
  clockedIn: "Pamaina pradėta {{time}}",
  card: {
    offShift: "Ne pamainoje",
    morning: "Labas rytas",
    afternoon: "Laba diena",
    evening: "Labas vakaras",
    onShiftSince: "Pamainoje nuo {{time}}",
    atLocation: "Padalinyje „{{location}}“",
    clockInOffline: "Pamainai pradėti reikia ryšio.",
    clockOutOffline: "Pamainai baigti reikia ryšio.",
    loadFailed: "Nepavyko patikrinti jūsų pamainos",
    checkAgain: "Tikrinti dar kartą",
  },
  status: {
    onSite: {
      badge: "Vietoje",
      title: "Esate padalinyje „{{location}}“",
      message: "Pamaina prasidės vos paspaudus.",
    },
    tooFar: {
      badge: "Per toli",
      title: "Liko apie {{remaining}}",
      message: "Mygtukas įsijungs, kai atvyksite.",
    },
    imprecise: {
      badge: "Silpnas signalas",
      title: "Vieta netiksli: išeikite į lauką arba palaukite",
      message: "Pamainai pradėti paklaida turi būti ne didesnė kaip 100 m.",
    },
    searching: {
      badge: "Ieškoma",
      title: "Nustatoma jūsų vieta",
      message: "Paprastai tai trunka kelias sekundes.",
    },
  },
  blocker: {
    undetermined: {
      title: "Pamaina pradedama darbo vietoje",
      message:
        "Kai pradedate ar baigiate pamainą, „Crewmark“ patikrina, ar esate padalinyje „{{location}}“. Nei per pamainą, nei po jos jūsų vieta nesekama.",
    },
    denied: {
      title: "Pamainai pradėti reikia jūsų vietos",
      message:
        "Kitaip „Crewmark“ negali patikrinti, ar esate padalinyje „{{location}}“. Leiskite nustatyti vietą, kai naudojatės programėle.",
    },
    blocked: {
      title: "Leiskite nustatyti vietą",
      message:
        "„Crewmark“ patikrina, ar esate padalinyje „{{location}}“. Nustatymuose suteikite vietos leidimą ir grįžkite.",
    },
    servicesOff: {
      title: "Telefone išjungtas vietos nustatymas",
      message: "Telefono nustatymuose įjunkite vietos paslaugas ir grįžkite.",
    },
    approximate: {
      title: "Įjunkite tikslią vietą",
      message:
        "Apytikslės vietos paklaida gali siekti kelis kilometrus. „Crewmark“ nustatymuose atidarykite vietos leidimą ir įjunkite tikslią vietą.",
    },
    noFix: {
      title: "Nepavyksta nustatyti jūsų vietos",
      message:
        "Prieikite prie lango arba išeikite į lauką, įjunkite „Wi-Fi“ ir bandykite dar kartą.",
    },
    stale: {
      title: "Vietos duomenys pasenę",
      message:
        "Išeikite į lauką ir bandykite dar kartą. Jei tai kartojasi, telefone įjunkite automatinį datos ir laiko nustatymą.",
    },
    mocked: {
      title: "Jūsų vieta imituojama",
      message:
        "Šio telefono vietą keičia kita programėlė. Kūrėjo parinktyse išjunkite vietos imitavimą ir bandykite dar kartą.",
    },
    noPin: {
      title: "Padalinio vieta dar nepažymėta",
      message:
        "Pamainą bus galima pradėti, kai savininkas žemėlapyje pažymės padalinį „{{location}}“. Kol kas ją gali įvesti vadovas.",
    },
    noPinOwner: {
      title: "Padalinio vieta dar nepažymėta",
      message: "Pažymėkite padalinį „{{location}}“ žemėlapyje, ir komanda galės pradėti pamainas.",
    },
    offline: {
      title: "Nėra ryšio",
      message:
        "Pamainai pradėti reikia ryšio, kad pradžios laikas būtų tikslus. Atsiradus ryšiui galėsite tęsti.",
    },
    alreadyHere: {
      title: "Pamaina jau pradėta",
      message: "Jūsų pamaina padalinyje „{{location}}“ prasidėjo {{time}}.",
    },
    alreadyElsewhere: {
      title: "Jau dirbate padalinyje „{{location}}“",
      message: "Ta pamaina prasidėjo {{time}}. Ją baigę, galėsite pradėti naują.",
    },
  },
  out: {
    timeWorked: "Dirbta",
    onSite: { title: "Vietoje", message: "{{distance}} nuo žymeklio" },
    searching: { title: "Nustatoma jūsų vieta", message: "Pamainą galite baigti ir be jos." },
    offSite: {
      title: "Ne darbo vietoje",
      message: "Pamainą galite baigti, ją peržiūrės vadovas. Jūsų buvimo vieta neišsaugoma.",
    },
    noPosition: {
      title: "Vieta nenustatyta",
      message: "Pamainą galite baigti, ją peržiūrės vadovas.",
    },
    unfinishedTasks: "Neatliktos užduotys",
    due: "Iki {{time}}",
    overdue: "Vėluoja nuo {{time}}",
    done: "Pamaina baigta. Dirbta {{duration}}",
    doneFlagged: "Pamaina baigta. Ją peržiūrės vadovas.",
    addNote: "Pridėti pastabą",
    noShiftTitle: "Šiuo metu nedirbate",
    noShiftMessage: "Paskutinė pamaina jau baigta. Ją rasite skiltyje „Mano valandos“.",
  },
};

export const errors: LithuanianCatalog<typeof english.errors> = {
  geofence_not_set: "Padalinio vieta dar nepažymėta. Paprašykite savininko ją pažymėti.",
  position_mocked: "Jūsų vieta imituojama. Išjunkite vietos imitavimo programėlę.",
  position_stale: "Vietos duomenys pasenę. Šiek tiek palaukite ir bandykite dar kartą.",
  position_imprecise: "Vieta netiksli: išeikite į lauką arba palaukite.",
  outside_geofence: "Esate už padalinio zonos ribų. Prieikite arčiau ir bandykite dar kartą.",
  shift_already_open: "Jūsų pamaina jau pradėta.",
};
