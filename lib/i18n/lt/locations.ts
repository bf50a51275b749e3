import type * as english from "../en/locations";
import type { LithuanianCatalog } from "../types";

export const texts: LithuanianCatalog<typeof english.texts> = {
  title: "Visi padaliniai",
  overview: {
    totals: { onShift: "Dirba", tasksDone: "Atlikta", overdue: "Vėluoja" },
    current: "Pasirinktas",
    onShift: "Dirba: {{names}}",
    nobodyOnShift: "Šiuo metu niekas nedirba",
    tasksDone_one: "Atlikta {{done}} iš {{count}} užduoties",
    tasksDone_few: "Atlikta {{done}} iš {{count}} užduočių",
    tasksDone_many: "Atlikta {{done}} iš {{count}} užduoties",
    tasksDone_other: "Atlikta {{done}} iš {{count}} užduočių",
    noTasks: "Šiandien užduočių nėra",
    allClear: "Viskas gerai",
    temperatureFailCount_one: "{{count}} temperatūros nukrypimas",
    temperatureFailCount_few: "{{count}} temperatūros nukrypimai",
    temperatureFailCount_many: "{{count}} temperatūros nukrypimo",
    temperatureFailCount_other: "{{count}} temperatūros nukrypimų",
    overdueTaskCount_one: "Vėluoja {{count}} užduotis",
    overdueTaskCount_few: "Vėluoja {{count}} užduotys",
    overdueTaskCount_many: "Vėluoja {{count}} užduoties",
    overdueTaskCount_other: "Vėluoja {{count}} užduočių",
    reviewShiftCount_one: "{{count}} pamaina peržiūrai",
    reviewShiftCount_few: "{{count}} pamainos peržiūrai",
    reviewShiftCount_many: "{{count}} pamainos peržiūrai",
    reviewShiftCount_other: "{{count}} pamainų peržiūrai",
    openQuestionCount_one: "{{count}} neatsakytas klausimas",
    openQuestionCount_few: "{{count}} neatsakyti klausimai",
    openQuestionCount_many: "{{count}} neatsakyto klausimo",
    openQuestionCount_other: "{{count}} neatsakytų klausimų",
  },
  setup: {
    title: "Pirmieji žingsniai",
    done: "Atlikta",
    pin: { title: "Pažymėkite vietą", hint: "Kad būtų galima pradėti pamainą" },
    team: { title: "Pakvieskite komandą", hint: "El. paštu arba kodu" },
    task: { title: "Suplanuokite užduotį", hint: "Vienkartinę arba pasikartojančią" },
  },
  accessLost: "Nebeturite prieigos prie padalinio „{{location}}“.",
  add: {
    title: "Pridėti padalinį",
    nameHint: "Jis turės savo komandą, užduotis ir įrašus.",
    name: "Padalinio pavadinimas",
  },
};

export const errors: LithuanianCatalog<typeof english.errors> = {
  too_many_locations: "Įmonė gali turėti ne daugiau kaip {{limit}} padalinių.",
};
