import type * as english from "../en/notifications";
import type { LithuanianCatalog } from "../types";

export const texts: LithuanianCatalog<typeof english.texts> = {
  title: "Pranešimai",
  new: "Naujas",
  unread_one: "{{count}} neperskaitytas",
  unread_few: "{{count}} neperskaityti",
  unread_many: "{{count}} neperskaityto",
  unread_other: "{{count}} neperskaitytų",
  markAllRead: "Pažymėti visus kaip perskaitytus",
  emptyTitle: "Pranešimų nėra",
  emptyMessage: "Čia matysite komentarus, naujas užduotis ir darbo laiko pakeitimus.",
  permission: {
    title: "Įjunkite pranešimus",
    message:
      "Apie paminėjimus ir atsakymus pranešime visada, apie kitus komentarus – tik per pamainą.",
    blocked: "„Crewmark“ pranešimai išjungti. Palieskite ir atidarykite telefono nustatymus.",
  },
  kinds: {
    comment: "{{actor}} pakomentavo užduotį „{{subject}}“",
    mention: "{{actor}} paminėjo jus užduotyje „{{subject}}“",
    reply: "{{actor}} atsakė jums užduotyje „{{subject}}“",
    taskAssigned: "{{actor}} paskyrė jums užduotį „{{subject}}“",
    taskReopened: "{{actor}} grąžino užduotį „{{subject}}“",
    shiftAutoClosed: "Pamaina baigta automatiškai: {{subject}}",
    shiftChanged: "{{actor}} pakeitė jūsų darbo laiką",
    temperatureFailed: "Netinkama temperatūra: {{subject}}",
    questionEscalated: "{{actor}} turi klausimą",
    questionReplied: "{{actor}} atsakė į jūsų klausimą",
    translationRequested: "Reikia išversti instrukciją „{{subject}}“",
    translationPublished: "Instrukcija „{{subject}}“ jau parengta jūsų kalba",
  },
};

export const errors: LithuanianCatalog<typeof english.errors> = {};
