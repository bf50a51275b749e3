import type * as english from "../en/reports";
import type { LithuanianCatalog } from "../types";

export const texts: LithuanianCatalog<typeof english.texts> = {
  title: "Ataskaitos",
  period: "Laikotarpis",
  from: "Nuo",
  to: "Iki",
  periods: {
    thisWeek: "Ši savaitė",
    lastWeek: "Praėjusi savaitė",
    thisMonth: "Šis mėnuo",
    lastMonth: "Praėjęs mėnuo",
    custom: "Pasirinktos datos",
  },
  hours: {
    tab: "Valandos",
    title: "Darbo laiko ataskaita",
    member: "Darbuotojas",
    memberHint: "Šiuo laikotarpiu turėję pamainų",
    everyone: "Visi darbuotojai",
    counted: "Dirbta",
    shifts: "Pamainos",
    shiftCount_one: "{{count}} pamaina",
    shiftCount_few: "{{count}} pamainos",
    shiftCount_many: "{{count}} pamainos",
    shiftCount_other: "{{count}} pamainų",
    review: "{{duration}} laukia peržiūros",
    reviewShifts_one: "{{count}} pamaina bus įskaityta tik patvirtinus.",
    reviewShifts_few: "{{count}} pamainos bus įskaitytos tik patvirtinus.",
    reviewShifts_many: "{{count}} pamainos bus įskaityta tik patvirtinus.",
    reviewShifts_other: "{{count}} pamainų bus įskaityta tik patvirtinus.",
    openShifts_one: "{{count}} nebaigta pamaina dar neįskaityta.",
    openShifts_few: "{{count}} nebaigtos pamainos dar neįskaitytos.",
    openShifts_many: "{{count}} nebaigtos pamainos dar neįskaityta.",
    openShifts_other: "{{count}} nebaigtų pamainų dar neįskaityta.",
    byMember: "Pagal darbuotoją",
    emptyTitle: "Šiuo laikotarpiu pamainų nėra",
    emptyMessage: "Pasirinkite kitą laikotarpį.",
  },
  tasks: { tab: "Užduotys", title: "Užduočių ataskaita" },
  compliance: { tab: "Maisto sauga", title: "Maisto saugos žurnalas" },
  contents: {
    title: "Ataskaitos turinys",
    outcomes: {
      title: "Visos užduotys",
      detail: "Atliktos laiku ar pavėluotai, vėluojančios ir praleistos; kas ir kada jas atliko.",
    },
    signOffs: {
      title: "Sąrašai ir įrodymai",
      detail: "Pažymėti žingsniai, ar pridėta nuotrauka, ir praleidimo priežastys.",
    },
    readings: {
      title: "Temperatūros matavimai",
      detail: "Su galiojusiomis ribomis. Netinkami paryškinti, nurodyti korekciniai veiksmai.",
    },
    checks: {
      title: "Valymo ir saugos patikros",
      detail: "Atliktos, pavėluotos, praleistos ir neatliktos, su visais patvirtinimais.",
    },
    corrections: {
      title: "Pataisos",
      detail: "Klaidingais pažymėti matavimai ir atšaukti patvirtinimai lieka žurnale.",
    },
  },
  export: {
    start: "Eksportuoti {{format}}",
    preparing: "Ruošiamas failas…",
    downloading: "Atsisiunčiama…",
    failed: "Nepavyko eksportuoti",
  },
};

export const errors: LithuanianCatalog<typeof english.errors> = {
  report_range_reversed: "Pabaigos data ankstesnė už pradžios datą.",
  report_range_too_long:
    "Ataskaita gali apimti ne daugiau kaip {{maxDayCount}} d. Pasirinkite trumpesnį laikotarpį.",
};
