import type * as english from "../en/offline-queue";
import type { LithuanianCatalog } from "../types";

export const texts: LithuanianCatalog<typeof english.texts> = {
  banner: {
    offline: "Nėra ryšio. Rodomi išsaugoti duomenys.",
    unreachable: "Serveris nepasiekiamas. Rodomi išsaugoti duomenys.",
    offlinePending_one: "Nėra ryšio. {{count}} pakeitimas bus išsiųstas vėliau.",
    offlinePending_few: "Nėra ryšio. {{count}} pakeitimai bus išsiųsti vėliau.",
    offlinePending_many: "Nėra ryšio. {{count}} pakeitimo bus išsiųsta vėliau.",
    offlinePending_other: "Nėra ryšio. {{count}} pakeitimų bus išsiųsta vėliau.",
    retrying_one: "Vis dar bandome išsiųsti {{count}} pakeitimą.",
    retrying_few: "Vis dar bandome išsiųsti {{count}} pakeitimus.",
    retrying_many: "Vis dar bandome išsiųsti {{count}} pakeitimo.",
    retrying_other: "Vis dar bandome išsiųsti {{count}} pakeitimų.",
    rejected_one: "{{count}} pakeitimas nepriimtas.",
    rejected_few: "{{count}} pakeitimai nepriimti.",
    rejected_many: "{{count}} pakeitimo nepriimta.",
    rejected_other: "{{count}} pakeitimų nepriimta.",
  },
  title: "Neišsiųsti pakeitimai",
  waiting: "Laukiama ryšio",
  sending: "Siunčiama",
  sendNow: "Siųsti dabar",
  hint: "Išsaugota telefone, išsiųsime patys.",
  emptyTitle: "Viskas išsiųsta",
  emptyMessage:
    "Kol nėra ryšio, pažymėti žingsniai, nuotraukos, komentarai ir matavimai laukia čia.",
  discardTitle: "Atmesti šį pakeitimą?",
  discardMessage: "Jis bus pašalintas iš telefono ir nebus išsiųstas.",
  tooLate: "Šis pakeitimas jau siunčiamas.",
  storageFailed: "Nepavyko išsaugoti. Atlaisvinkite vietos telefone ir bandykite dar kartą.",
};

export const errors: LithuanianCatalog<typeof english.errors> = {};
