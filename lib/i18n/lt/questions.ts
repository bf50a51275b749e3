import type * as english from "../en/questions";
import type { LithuanianCatalog } from "../types";

export const texts: LithuanianCatalog<typeof english.texts> = {
  ask: {
    title: "Klausti",
    subtitle: "Atsakymai tik iš jūsų žinyno",
    placeholder: "Užduokite klausimą",
    send: "Siųsti klausimą",
    emptyTitle: "Klauskite savais žodžiais",
    emptyMessage: "Atsakymą gausite iš žinyno. Jei jo ten nėra, klausimą perduosime vadovui.",
    showEarlier: "Rodyti ankstesnius klausimus",
  },
  answer: {
    heading: "Atsakymas iš žinyno",
    updated: "Atnaujinta {{date}}",
    partOfProcedure: "Tai tik ištrauka. Atidarykite visą instrukciją.",
    matchingStep: "Atitinka jūsų klausimą",
    machineTranslation: "Automatinis vertimas. Jei kas neaišku, žiūrėkite originalą.",
    untranslated: "Šios instrukcijos jūsų kalba dar nėra. Pranešime, kai ji bus parengta.",
    changed: "Po jūsų klausimo instrukcija pasikeitė. Atidarykite naujausią versiją.",
    withdrawnTitle: "Šis atsakymas pašalintas",
    withdrawnMessage: "Instrukcijos, kuria jis rėmėsi, žinyne nebėra.",
    didNotHelp: "Nepadėjo?",
    sendToManager: "Siųsti vadovui",
  },
  escalated: {
    notCoveredTitle: "Žinyne atsakymo nėra",
    didNotHelpTitle: "Atsakymas nepadėjo",
    message: "Klausimą gavo {{name}}. Pranešime, kai atsakys.",
    ownMessage: "Jis laukia jūsų klausimų sąraše: ten galite atsakyti ir papildyti žinyną.",
    badge: "Klausimas perduotas",
    related: "Gali būti susiję",
  },
  reply: {
    heading: "Vadovo atsakymas",
    label: "Jūsų atsakymas",
    placeholder: "Rašykite taip, kad suprastų visa komanda",
    send: "Siųsti atsakymą",
    sent: "Atsakymas išsiųstas. Jį gaus {{name}}",
    saveAsProcedure: "Išsaugoti kaip instrukciją",
    saveHint: "Ją paskelbus, į šį klausimą atsakys žinynas.",
    saved: "Juodraštis išsaugotas. Paskelbkite, kai bus parengtas.",
    openProcedure: "Atidaryti instrukciją",
    unsent: "Jūsų neišsiųstas atsakymas",
  },
  inbox: {
    title: "Klausimai",
    escalated: {
      tab: "Neatsakyta",
      emptyTitle: "Neatsakytų klausimų nėra",
      emptyMessage: "Čia patenka klausimai, į kuriuos žinyne nėra atsakymo.",
    },
    resolved: {
      tab: "Atsakyta",
      emptyTitle: "Atsakymų dar nėra",
      emptyMessage: "Atsakymai lieka čia, juos galima išsaugoti kaip instrukcijas.",
    },
    assignedToYou: "Perduota jums",
    assignedTo: "Gavo {{name}}",
    repliedBy: "Atsakė {{name}}",
    savedAsProcedure: "Išsaugota žinyne",
    translationRequests: "Reikia išversti",
    askedIn_one: "{{language}} · klausė {{count}} žmogus",
    askedIn_few: "{{language}} · klausė {{count}} žmonės",
    askedIn_many: "{{language}} · klausė {{count}} žmogaus",
    askedIn_other: "{{language}} · klausė {{count}} žmonių",
  },
  detail: {
    title: "Klausimas",
    didNotHelp: "Žinynas atsakymą pateikė, bet jis nepadėjo.",
  },
};

export const errors: LithuanianCatalog<typeof english.errors> = {
  question_not_open: "Į šį klausimą jau atsakė kitas vadovas.",
  question_not_resolved: "Pirmiausia atsakykite į klausimą.",
};
