import type { Language } from "../schemas/common";

// The names stand here, and not in the app's translations, because the server's lists print the same words.
type Names = readonly [de: string, en: string];
type ImpliedSex = "m" | "f";
type Classes = Record<string, readonly [...Names, sex?: ImpliedSex]>;

type SpeciesGroup = "hoofed" | "predators" | "birds" | "other" | "protected";

/** The class of a carcass whose age cannot be told. A shot animal never has it: it would slip past the targets. */
export const UNKNOWN_CLASS = "unknown";
/** The single class of a species that is not planned by age. */
export const ANY_CLASS = "any";

const UNDIVIDED: Classes = { [ANY_CLASS]: ["alle", "all"] };
const ROE_DEER: Classes = {
  kid: ["Kitz", "Kid"],
  yearling: ["Jährling", "Yearling buck", "m"],
  yearlingDoe: ["Schmalreh", "Yearling doe", "f"],
  buck: ["Rehbock", "Buck", "m"],
  doe: ["Ricke", "Doe", "f"],
};
const DEER: Classes = {
  calf: ["Kalb", "Calf"],
  yearling: ["Schmalspießer", "Yearling stag", "m"],
  yearlingHind: ["Schmaltier", "Yearling hind", "f"],
  youngStag: ["Junger Hirsch", "Young stag", "m"],
  middleStag: ["Mittelalter Hirsch", "Middle-aged stag", "m"],
  oldStag: ["Alter Hirsch", "Old stag", "m"],
  hind: ["Alttier", "Hind", "f"],
};
const MOUFLON: Classes = {
  lamb: ["Lamm", "Lamb"],
  yearling: ["Jährling", "Yearling ram", "m"],
  yearlingEwe: ["Schmalschaf", "Yearling ewe", "f"],
  ram: ["Widder", "Ram", "m"],
  ewe: ["Schaf", "Ewe", "f"],
};
const CHAMOIS: Classes = {
  kid: ["Kitz", "Kid"],
  yearling: ["Jährling", "Yearling"],
  buck: ["Gamsbock", "Buck", "m"],
  doe: ["Gamsgeiß", "Doe", "f"],
};
const WILD_BOAR: Classes = {
  piglet: ["Frischling", "Piglet"],
  yearling: ["Überläufer", "Yearling"],
  boar: ["Keiler", "Boar", "m"],
  sow: ["Bache", "Sow", "f"],
};

interface Entry {
  group: SpeciesGroup;
  names: Names;
  classes: Classes;
}

function entry(group: SpeciesGroup, de: string, en: string, classes = UNDIVIDED): Entry {
  return { group, names: [de, en], classes };
}

const CATALOGUE = {
  roeDeer: entry("hoofed", "Rehwild", "Roe deer", ROE_DEER),
  wildBoar: entry("hoofed", "Schwarzwild", "Wild boar", WILD_BOAR),
  redDeer: entry("hoofed", "Rotwild", "Red deer", DEER),
  fallowDeer: entry("hoofed", "Damwild", "Fallow deer", DEER),
  sikaDeer: entry("hoofed", "Sikawild", "Sika deer", DEER),
  mouflon: entry("hoofed", "Muffelwild", "Mouflon", MOUFLON),
  chamois: entry("hoofed", "Gamswild", "Chamois", CHAMOIS),
  fox: entry("predators", "Fuchs", "Fox"),
  badger: entry("predators", "Dachs", "Badger"),
  raccoon: entry("predators", "Waschbär", "Raccoon"),
  raccoonDog: entry("predators", "Marderhund", "Raccoon dog"),
  stoneMarten: entry("predators", "Steinmarder", "Stone marten"),
  pineMarten: entry("predators", "Baummarder", "Pine marten"),
  polecat: entry("predators", "Iltis", "Polecat"),
  stoat: entry("predators", "Hermelin", "Stoat"),
  mink: entry("predators", "Mink", "Mink"),
  pheasant: entry("birds", "Fasan", "Pheasant"),
  partridge: entry("birds", "Rebhuhn", "Partridge"),
  woodPigeon: entry("birds", "Ringeltaube", "Wood pigeon"),
  mallard: entry("birds", "Stockente", "Mallard"),
  greylagGoose: entry("birds", "Graugans", "Greylag goose"),
  canadaGoose: entry("birds", "Kanadagans", "Canada goose"),
  egyptianGoose: entry("birds", "Nilgans", "Egyptian goose"),
  woodcock: entry("birds", "Waldschnepfe", "Woodcock"),
  carrionCrow: entry("birds", "Rabenkrähe", "Carrion crow"),
  magpie: entry("birds", "Elster", "Magpie"),
  hare: entry("other", "Feldhase", "Brown hare"),
  rabbit: entry("other", "Wildkaninchen", "Rabbit"),
  nutria: entry("other", "Nutria", "Coypu"),
  otherGame: entry("other", "Sonstiges Wild", "Other game"),
  wolf: entry("protected", "Wolf", "Wolf"),
  lynx: entry("protected", "Luchs", "Lynx"),
  wildcat: entry("protected", "Wildkatze", "Wildcat"),
  goldenJackal: entry("protected", "Goldschakal", "Golden jackal"),
};

export type Species = keyof typeof CATALOGUE;

/** Everything that can be sighted, in the order of pickers and lists. */
export const ALL_SPECIES = Object.keys(CATALOGUE) as Species[];
/** What a harvest report can name. */
export const GAME_SPECIES = ALL_SPECIES.filter((species) => groupOfSpecies(species) !== "protected");

export function groupOfSpecies(species: Species): SpeciesGroup {
  return CATALOGUE[species].group;
}

/** The classes that can be shot and given a target, youngest first. */
export function classesOf(species: Species): string[] {
  return Object.keys(CATALOGUE[species].classes);
}

export function sexOfClass(species: Species, ageClass: string): ImpliedSex | undefined {
  return CATALOGUE[species].classes[ageClass]?.[2];
}

export function speciesName(species: Species, language: Language): string {
  const [de, en] = CATALOGUE[species].names;
  return { de, en }[language];
}

export function ageClassName(species: Species, ageClass: string, language: Language): string {
  const [de, en] = CATALOGUE[species].classes[ageClass] ?? ["Unbekannt", "Unknown"];
  return { de, en }[language];
}
