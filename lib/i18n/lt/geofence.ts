import type * as english from "../en/geofence";
import type { LithuanianCatalog } from "../types";

export const texts: LithuanianCatalog<typeof english.texts> = {
  title: "Padalinio nustatymai",
  zone: "{{radius}} zona",
  name: "Padalinio pavadinimas",
  zoneHeading: "Pamainos pradžios zona",
  map: "Pamainos pradžios zonos žemėlapis",
  noPinTitle: "Pažymėkite vietą, kad komanda galėtų pradėti pamainas",
  noPinMessage: "Būdami padalinyje naudokite savo vietą arba įklijuokite koordinates.",
  mapHint: "Palieskite žemėlapį arba vilkite žymeklį.",
  ownerOnly: "Šiuos nustatymus gali keisti tik savininkas.",
  useMyPosition: "Naudoti mano vietą",
  positionSet: "Pažymėta jūsų vieta, tikslumas ± {{accuracy}}.",
  positionError: {
    permission:
      "Telefono nustatymuose leiskite „Crewmark“ nustatyti vietą arba įveskite koordinates.",
    servicesOff: "Telefone išjungtas vietos nustatymas. Įjunkite jį arba įveskite koordinates.",
    approximate: "Leiskite „Crewmark“ naudoti tikslią vietą arba įveskite koordinates.",
    noFix: "Nepavyko tiksliai nustatyti vietos. Pabandykite lauke arba įveskite koordinates.",
  },
  coordinates: "Koordinatės",
  coordinatesHint: "Įveskite arba įklijuokite iš žemėlapių programėlės.",
  coordinatesPlaceholder: "Platuma, ilguma",
  coordinatesInvalid: "Įveskite platumą ir ilgumą, pavyzdžiui, 54.6872, 25.2797.",
  radius: "Spindulys",
  radiusHint: "Patalpose GPS ne toks tikslus. Dažniausiai tinka 100 m.",
  detailsHeading: "Duomenys",
  dayStart: "Dienos pradžia",
  dayStartHint: "Ankstesnis darbas priskiriamas praėjusiai dienai. Buvusios pamainos nesikeičia.",
  timezone: "Laiko juosta",
  language: "Kalba",
  save: "Išsaugoti nustatymus",
  saved: "Padalinio nustatymai išsaugoti",
};

export const errors: LithuanianCatalog<typeof english.errors> = {};
