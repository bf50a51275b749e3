import type * as english from "../en/media";
import type { LithuanianCatalog } from "../types";

export const texts: LithuanianCatalog<typeof english.texts> = {
  addPhoto: "Pridėti nuotrauką",
  takePhoto: "Fotografuoti",
  chooseFromLibrary: "Pasirinkti iš galerijos",
  photoNumber: "{{number}} nuotrauka iš {{total}}",
  openPhoto: "Atidaryti {{number}} nuotrauką iš {{total}}",
  previousPhoto: "Ankstesnė nuotrauka",
  nextPhoto: "Kita nuotrauka",
  loadFailed: "Nepavyko įkelti nuotraukos.",
  captureFailed: "Nepavyko gauti nuotraukos. Bandykite dar kartą.",
  permission: {
    title: "„Crewmark“ negali naudoti kameros",
    denied: "Leiskite naudoti kamerą arba pasirinkite nuotrauką iš galerijos.",
    blocked: "Telefono nustatymuose leiskite naudoti kamerą arba pasirinkite turimą nuotrauką.",
    allow: "Leisti naudoti kamerą",
  },
};

export const errors: LithuanianCatalog<typeof english.errors> = {
  file_too_large: "Failas per didelis. Riba – {{maxMegabytes}} MB.",
  file_empty: "Failas tuščias.",
  file_missing: "Failo šiame telefone nebėra. Pridėkite jį iš naujo.",
  image_too_large: "Nuotrauka per didelė. Riba – 50 megapikselių.",
  invalid_image: "Šio failo nepavyko atidaryti kaip nuotraukos. Nufotografuokite iš naujo.",
  media_not_found: "Įkelto failo serveryje nebėra. Pridėkite jį iš naujo.",
  storage_unavailable: "Serveris šiuo metu negali išsaugoti failų. Bandykite vėliau.",
};
