export const texts = {
  translate: "Translate",
  translating: "Translating…",
  translateInto: "Translate into",
  showOriginal: "Show original",
  machineTranslation: "Machine translation",
  failed: "Couldn't translate",
  location: {
    title: "Translation languages",
    subtitle: "For comments, tasks, procedures and the app itself",
    sheetSubtitle: "English and Lithuanian are always offered.",
    unavailable:
      "Needs a LibreTranslate server. Ask whoever runs your Crewmark server to connect one.",
    noOtherLanguages: "Your translation server has no other languages installed.",
    limit: "You can choose up to {{max}} languages.",
  },
  interface: {
    failed: "Couldn't translate the app. Some of it stays in English.",
  },
};

export const errors = {
  translation_failed: "The translation service didn't answer. Try again.",
  translation_off: "Translation isn't set up on this server.",
  language_not_offered: "This language is no longer offered at your location.",
};
