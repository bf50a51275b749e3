import type * as english from "../en/auth";
import type { LithuanianCatalog } from "../types";

export const texts: LithuanianCatalog<typeof english.texts> = {
  tagline: "Kas dirba, ką reikia padaryti ir kaip tai daroma.",
  signIn: "Prisijungti",
  email: "El. paštas",
  emailPlaceholder: "vardas@example.com",
  sendCode: "Gauti kodą el. paštu",
  noPassword: "Slaptažodžio nereikia. Jei paskyros neturite, ją sukursime.",
  language: "Kalba",
  unreachable: "Nepavyko prisijungti, bandykite dar kartą",
  tooManyAttempts: "Per daug bandymų. Bandykite po {{minutes}} min.",
  sessionExpired: "Jūsų seansas baigėsi. Prisijunkite, ir neišsiųsti pakeitimai bus išsiųsti.",
  inviteWaiting: "Prisijunkite, ir atsidarys jūsų kvietimas.",
  code: {
    title: "Patikrinkite el. paštą",
    message: "6 skaitmenų kodą išsiuntėme adresu {{email}}. Jis galioja 10 minučių.",
    label: "Kodas",
    changeEmail: "Keisti el. paštą",
    resend: "Siųsti naują kodą",
    resendIn: "Naujas kodas po {{seconds}} s",
    resent: "Naujas kodas išsiųstas",
  },
  name: {
    title: "Koks jūsų vardas?",
    label: "Vardas ir pavardė",
    hint: "Komanda jį matys užduotyse, komentaruose ir žiniaraščiuose.",
  },
  welcome: {
    firstTitle: "Raskite savo komandą",
    firstMessage: "Įveskite iš vadovo gautą kodą arba sukurkite savo įmonę.",
    pickerTitle: "Kur šiandien dirbate?",
    pickerMessage: "Padalinį bet kada pakeisite ekrano viršuje.",
    elsewhere: "Kitur",
    join: "Įvesti kvietimo kodą",
    joinHint: "Jus pakvietė vadovas",
    create: "Sukurti įmonę",
    createHint: "Iki 10 žmonių nemokamai",
  },
  createBusiness: {
    name: "Įmonės pavadinimas",
    namePlaceholder: "Liepų kava",
    locationName: "Pirmasis padalinys",
    locationPlaceholder: "Senamiesčio kavinė",
    locationHint: "Vieta, kurioje pradedama pamaina. Vėliau galėsite pridėti daugiau.",
    timezone: "Laiko juosta",
    language: "Komandos kalba",
    languageHint: "Šia kalba siunčiami kvietimai. Kiekvienas galės pasirinkti savąją.",
    next: "Toliau pažymėsite vietą žemėlapyje.",
    action: "Sukurti ir tęsti",
  },
  signOut: {
    title: "Atsijungti?",
    message: "Norint vėl prisijungti, reikės naujo kodo iš el. laiško.",
    unsent_one: "Dar neišsiųstas {{count}} pakeitimas. Atsijungę dabar, jį prarasite.",
    unsent_few: "Dar neišsiųsti {{count}} pakeitimai. Atsijungę dabar, juos prarasite.",
    unsent_many: "Dar neišsiųsta {{count}} pakeitimo. Atsijungę dabar, juos prarasite.",
    unsent_other: "Dar neišsiųsta {{count}} pakeitimų. Atsijungę dabar, juos prarasite.",
    action: "Atsijungti",
    discardAction: "Atmesti ir atsijungti",
  },
};

export const errors: LithuanianCatalog<typeof english.errors> = {
  invalid_code: "Neteisingas arba nebegaliojantis kodas",
  mail_unavailable: "Nepavyko išsiųsti el. laiško. Netrukus bandykite dar kartą.",
};
