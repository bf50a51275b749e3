import type * as english from "../en/checklists";
import type { LithuanianCatalog } from "../types";

export const texts: LithuanianCatalog<typeof english.texts> = {
  title: "Kontroliniai sąrašai",
  create: "Naujas sąrašas",
  emptyTitle: "Pridėkite pirmąjį kontrolinį sąrašą",
  emptyMessage: "Surašykite žingsnius ir pridėkite juos prie užduoties. Matysite, kas kurį atliko.",
  itemCount_one: "{{count}} žingsnis",
  itemCount_few: "{{count}} žingsniai",
  itemCount_many: "{{count}} žingsnio",
  itemCount_other: "{{count}} žingsnių",
  requiredCount: "privalomų: {{requiredCount}}",
  required: "Privalomas",
  unused: "Nenaudojamas jokioje užduotyje",
  editor: {
    editTitle: "Redaguoti sąrašą",
    editScope:
      "Naudojamas užduotyse: {{taskTitles}}. Pakeitimai galioja tik neatliktoms užduotims, kurių terminas dar nesuėjo.",
    name: "Pavadinimas",
    namePlaceholder: "Kasos uždarymas",
    items: "Žingsniai",
    item: "{{number}} žingsnis",
    required: "{{number}} žingsnis privalomas",
    moveUp: "Perkelti {{number}} žingsnį aukštyn",
    moveDown: "Perkelti {{number}} žingsnį žemyn",
    moved: "Dabar tai {{number}} žingsnis iš {{total}}",
    deleteItem: "Ištrinti {{number}} žingsnį",
    itemDeleted: "Žingsnis ištrintas",
    newItem: "Naujas žingsnis",
    newItemHint: "Įklijuokite kelias eilutes, ir kiekviena taps žingsniu.",
    addItem: "Pridėti žingsnį",
    itemRequired: "Pridėkite bent vieną žingsnį.",
    tooManyItems: "Kontroliniame sąraše gali būti iki {{limit}} žingsnių.",
    save: "Išsaugoti sąrašą",
    saved: "Kontrolinis sąrašas išsaugotas",
  },
  deletion: {
    label: "Ištrinti: {{name}}",
    title: "Ištrinti „{{name}}“?",
    message: "Ankstesnių užduočių žingsniai ir žymos išliks. Šio veiksmo atšaukti negalėsite.",
    inUseTitle: "Sąrašas „{{name}}“ naudojamas",
    inUseMessage: "Norėdami jį ištrinti, pašalinkite jį iš šių užduočių arba jas archyvuokite:",
    result: "Kontrolinis sąrašas ištrintas",
  },
};

export const errors: LithuanianCatalog<typeof english.errors> = {
  checklist_in_use: "Šis kontrolinis sąrašas naudojamas užduotyje, todėl jo ištrinti negalima.",
};
