import type * as english from "../en/task-planning";
import type { LithuanianCatalog } from "../types";

export const texts: LithuanianCatalog<typeof english.texts> = {
  panes: { day: "Pagal dieną", templates: "Šablonai" },
  firstTask: {
    title: "Pridėkite pirmą užduotį",
    message: "Paskirkite ją žmogui ar pareigoms, ir reikiamą dieną ji atsiras jų užduočių sąraše.",
  },
  day: {
    emptyTitle: "Šią dieną užduočių nėra",
    emptyMessage: "Pasirinkite kitą dieną ir pamatysite jos užduotis.",
    beyondHorizon: "Pasikartojančios užduotys čia atsiranda prieš savaitę iki jų dienos.",
  },
  filter: {
    status: "Būsena",
    anyStatus: "Visos būsenos",
    everyone: "Visi",
    emptyTitle: "Šiuos filtrus atitinkančių užduočių nėra",
    clear: "Išvalyti filtrus",
  },
  skipDay: {
    label: "Praleisti visą dieną",
    hint: "Kai padalinys nedirba",
    title: "Praleisti visą dieną?",
    message:
      "{{day}}: visos neatliktos užduotys bus praleistos su jūsų priežastimi. Tai galėsite atšaukti.",
    placeholder: "Nedirbame dėl šventės",
    confirm: "Praleisti dieną",
    result: "Diena praleista",
  },
  reopenDay: { label: "Grąžinti šios dienos užduotis", result: "Dienos užduotys grąžintos" },
  templates: {
    emptyTitle: "Nieko nesuplanuota",
    emptyMessage: "Čia rodomos pasikartojančios ir būsimos užduotys.",
    monthly: "Kas mėnesį, {{monthDay}} d.",
    paused: "Pristabdyta",
    noAssignees: "Šią užduotį mato tik vadovai",
    menu: "Veiksmai: {{title}}",
    duplicate: "Sukurti kopiją",
    pause: {
      label: "Pristabdyti",
      hint: "Nebus skiriama, kol pratęsite",
      result: "Užduotis pristabdyta",
    },
    resume: { label: "Pratęsti", hint: "Vėl skiriama nuo šiandien", result: "Užduotis pratęsta" },
    archive: {
      label: "Archyvuoti",
      hint: "Nebebus skiriama, istorija išliks",
      result: "Užduotis perkelta į archyvą",
    },
    restore: { label: "Atkurti", hint: "Grįš į šablonų sąrašą", result: "Užduotis atkurta" },
  },
  archive: {
    title: "Užduočių archyvas",
    emptyTitle: "Archyvas tuščias",
    emptyMessage: "Čia laikomos archyvuotos užduotys. Jas bet kada galite atkurti.",
  },
  editor: {
    newTitle: "Nauja užduotis",
    editTitle: "Redaguoti užduotį",
    editScope: "Pakeitimai galioja tik neatliktoms užduotims, kurių terminas dar nesuėjo.",
    paused: "Ši užduotis pristabdyta. Ją pratęsti galite šablonų sąraše.",
    archived: "Ši užduotis archyvuota. Ją atkurti galite užduočių archyve.",
    title: "Pavadinimas",
    titlePlaceholder: "Ką reikia padaryti?",
    description: "Aprašymas",
    descriptionPlaceholder: "Ką komanda turėtų žinoti",
    starts: "Pradžia",
    dueTime: "Atlikti iki",
    afterMidnight: "Po vidurnakčio, darbo dienos pabaigoje",
    dueTimePassed: "{{time}} jau praėjo, todėl šiandienos užduotis iškart vėluotų.",
    startTomorrow: "Pradėti rytoj",
    noChecklist: "Be kontrolinio sąrašo",
    photoRequired: "Būtina nuotrauka",
    nextDays: "Artimiausios dienos: {{days}}",
    today: "šiandien",
    save: "Išsaugoti užduotį",
    saved: "Užduotis išsaugota",
  },
  assignee: {
    title: "Kam paskirta",
    choose: "Pasirinkite",
    required: "Pasirinkite, kas atliks šią užduotį.",
    nobodyYet: "Kol kas niekas",
    newRoleTag: "Kitos pareigos",
    newRoleTagMessage: "Užduotį matys visi, kuriems priskirsite šias pareigas.",
    roleTag: "Pareigos",
    roleTagPlaceholder: "Barista",
    warnings: {
      roleTag: "Pareigų „{{name}}“ dar niekas neturi. Kol kas šią užduotį matys tik vadovai.",
      machine: "Niekas neturi tų pačių pareigų kaip „{{name}}“, todėl užduotį matys tik vadovai.",
      inactive: "Šio nario komandoje nebėra. Pasirinkite kitą.",
    },
  },
  repeat: {
    title: "Kartojimas",
    none: "Niekada",
    daily: "Kasdien",
    weekly: "Kas sav.",
    monthly: "Kas mėn.",
    weekdayRequired: "Pasirinkite bent vieną savaitės dieną.",
    monthDay: "Mėnesio diena",
    shortMonthHint: "Jei mėnuo trumpesnis, užduotis skiriama paskutinę jo dieną.",
  },
  checkKind: {
    section: "Maisto sauga",
    title: "Įrašo rūšis",
    none: "Įprasta užduotis",
    hint: "Atlikta patikra įtraukiama į maisto saugos įrašus.",
  },
};

export const errors: LithuanianCatalog<typeof english.errors> = {
  task_assignee_invalid: "Šio nario komandoje nebėra. Paskirkite užduotį kitam.",
  task_checklist_invalid: "Šis kontrolinis sąrašas ištrintas. Pasirinkite kitą.",
  task_limit_reached:
    "Padalinys gali turėti iki {{limit}} suplanuotų užduočių. Pirmiausia vieną archyvuokite.",
};
