import type * as english from "../en/settings";
import type { LithuanianCatalog } from "../types";

export const texts: LithuanianCatalog<typeof english.texts> = {
  title: "Nustatymai",
  account: "Paskyra",
  name: "Vardas",
  language: "Kalba",
  business: "Įmonė",
  businessName: "Įmonės pavadinimas",
  about: "Apie programėlę",
  version: "Versija",
  notifications: {
    title: "Pranešimai telefone",
    message: "Pasirinkite, apie ką pranešti telefone. Skiltyje „Pranešimai“ matysite viską.",
    alwaysOn: "Visada įjungta",
    groups: {
      tasks: "Užduotys",
      shifts: "Pamainos",
      handbook: "Žinynas",
      foodSafety: "Maisto sauga",
    },
    kinds: {
      taskAssigned: "Nauja užduotis man",
      taskReopened: "Grąžinta užduotis",
      comment: "Komentarai",
      mention: "Paminėjimai",
      reply: "Atsakymai man",
      shiftAutoClosed: "Automatiškai baigta pamaina",
      shiftChanged: "Pakeistas mano darbo laikas",
      questionEscalated: "Komandos klausimai",
      questionReplied: "Atsakymai į mano klausimus",
      translationRequested: "Prašymai išversti",
      translationPublished: "Parengtas vertimas",
      temperatureFailed: "Netinkama temperatūra",
    },
  },
  help: {
    title: "Pagalba",
    clockIn: {
      title: "Nepavyksta pradėti pamainos",
      text: "Reikia interneto ryšio ir tikslios vietos, o jūs turite būti padalinio zonoje. Lauke signalas geresnis. Jei vis tiek nepavyksta, pamainą gali pridėti vadovas.",
    },
    clockOut: {
      title: "Pamiršau baigti pamainą",
      text: "Po 16 valandų pamaina baigiama automatiškai. Pasakykite vadovui, kada baigėte darbą, ir laikas bus pataisytas.",
    },
    offline: {
      title: "Nėra ryšio",
      text: "Dirbkite toliau. Pažymėti žingsniai, nuotraukos, komentarai ir matavimai išsaugomi telefone ir išsiunčiami atsiradus ryšiui.",
    },
    tasks: {
      title: "Nematau užduoties",
      text: "Skiltyje „Šiandien“ rodomos jums arba jūsų pareigoms paskirtos užduotys. Patikrinkite, kuris padalinys pasirinktas ekrano viršuje. Darbas po vidurnakčio priskiriamas ankstesnei dienai, kol prasideda nauja padalinio darbo diena.",
    },
    email: {
      title: "Nebeturiu prieigos prie el. pašto",
      text: "Paprašykite įmonės savininko kreiptis į jūsų „Crewmark“ serverio administratorių. Jis gali perkelti paskyrą į naują adresą.",
    },
  },
  privacy: {
    title: "Privatumas",
    location: {
      title: "Jūsų buvimo vieta",
      text: "„Crewmark“ ją nustato tik jums pradedant ar baigiant pamainą arba žymint padalinį žemėlapyje ir niekada neseka fone. Pamainos pradžios ir pabaigos vieta išsaugoma kartu su pamaina.",
    },
    records: {
      title: "Kas saugoma",
      text: "Jūsų vardas, el. paštas, pamainos, atliktos užduotys, komentarai, nuotraukos, matavimai ir klausimai saugomi jūsų įmonės naudojamame „Crewmark“ serveryje.",
    },
    visibility: {
      title: "Kas tai mato",
      text: "Savininkai ir jūsų padalinio vadovai mato jūsų darbo įrašus ir el. paštą. Kolegos mato jūsų vardą ir veiksmus bendrose užduotyse bei žurnaluose, bet ne darbo valandas.",
    },
    tracking: {
      title: "Jokios reklamos ir sekimo",
      text: "Programėlėje nėra reklamos ir analitikos. Vietos duomenys iš nuotraukų pašalinami.",
    },
    deletion: {
      title: "Paskyros ištrynimas",
      text: "Paskyrą galite ištrinti nustatymuose. Darbo įrašai lieka įmonei su jūsų rodomu vardu.",
    },
  },
  deleteAccount: {
    title: "Ištrinti paskyrą",
    removedTitle: "Kas ištrinama",
    removedText:
      "Jūsų paskyra ir el. pašto adresas. Atsijungsite visuose įrenginiuose ir paliksite visas komandas.",
    keptTitle: "Kas lieka",
    keptText:
      "Jūsų pamainos, užduotys, komentarai ir matavimai lieka įmonei su jūsų rodomu vardu, nes jų reikia darbo užmokesčiui ir patikrinimams.",
    soleOwner: "Savininko teises turite tik jūs. Pirmiausia jas perduokite arba ištrinkite įmonę.",
    handOver: "Perduoti savininko teises",
    handOverHint: "Komandoje pasirinkite žmogų ir suteikite jam savininko vaidmenį.",
    blocked: "Pirmiausia perduokite arba ištrinkite įmonę.",
    action: "Ištrinti mano paskyrą",
    confirm: "Ištrinti visam laikui",
    confirmTitle: "Ištrinti jūsų paskyrą?",
    confirmMessage: "Šio veiksmo atšaukti negalėsite. Dar neišsiųsti pakeitimai bus prarasti.",
    deleted: "Jūsų paskyra ištrinta",
  },
  deleteBusiness: {
    action: "Ištrinti įmonę",
    title: "Ištrinti įmonę „{{name}}“?",
    message:
      "Visi padaliniai, pamainos, užduotys, instrukcijos ir maisto saugos įrašai bus ištrinti visiems. Šio veiksmo atšaukti negalėsite, todėl pirmiausia eksportuokite reikalingas ataskaitas.",
    confirm: "Ištrinti visam laikui",
    nameLabel: "Patvirtinkite įrašydami įmonės pavadinimą",
    deleted: "Įmonė ištrinta",
  },
};

export const errors: LithuanianCatalog<typeof english.errors> = {
  business_name_mismatch: "Tai ne įmonės pavadinimas. Patikrinkite rašybą.",
};
