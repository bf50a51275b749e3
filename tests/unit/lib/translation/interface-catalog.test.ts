import { createInstance } from "i18next";

import { buildTranslatedCatalog, listInterfaceTexts } from "@/lib/translation/interface-catalog";

const english = {
  save: "Save",
  tasks: { save: "Save", open_one: "{{count}} task", open_other: "{{count}} tasks" },
};

test("a text used in several places is listed once", () => {
  expect(listInterfaceTexts(english)).toEqual(["Save", "{{count}} task", "{{count}} tasks"]);
});

test("a text without a translation stays English", () => {
  expect(buildTranslatedCatalog({}, english).save).toBe("Save");
});

test("a plural form that English lacks takes the translated plural", async () => {
  const catalog = buildTranslatedCatalog({ "{{count}} tasks": "{{count}} zadania" }, english);
  const t = await createInstance().init({ lng: "pl", resources: { pl: { translation: catalog } } });

  expect(t("tasks.open", { count: 3, defaultValue: "" })).toBe("3 zadania");
});
