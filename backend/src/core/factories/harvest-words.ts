import { zoned, type Moment } from "@waidkreis/contracts/rules/time";
import type { Language } from "@waidkreis/contracts/schemas/common";
import { lightFormat } from "date-fns/lightFormat";
import type { NamedReport } from "../../infrastructure/repositories/harvest-repository";
import type { HarvestList } from "./harvest-factory";

const de = {
  list: "Streckenliste",
  overview: "Streckenübersicht",
  summary: "Zusammenfassung",
  season: "Jagdjahr",
  asOf: "Stand",
  number: "Nr.",
  date: "Datum",
  time: "Uhrzeit",
  species: "Wildart",
  ageClass: "Altersklasse",
  sex: "Geschlecht",
  count: "Stück",
  category: "Kategorie",
  cause: "Ursache",
  weight: "Gewicht (kg)",
  tag: "Wildmarke",
  territory: "Revier",
  shooter: "Erleger/Finder",
  author: "Gemeldet von",
  lat: "Breitengrad",
  lng: "Längengrad",
  remark: "Bemerkung",
  target: "Soll",
  free: "noch frei",
  light: "Ampel",
  total: "Gesamt",
  shot: "erlegt",
  fallen: "Fallwild",
  wolfKill: "Wolfsriss",
  roadKill: "Verkehr",
  m: "männlich",
  f: "weiblich",
  unknown: "unbekannt",
  grey: "kein Soll",
  green: "frei",
  amber: "fast erfüllt",
  red: "erfüllt",
  deletedUser: "gelöschter Nutzer",
  empty: "In diesem Jagdjahr wurde keine Strecke gemeldet.",
  weightNote: "Gewichte sind aufgebrochen gewogen.",
  placeAndDate: "Ort, Datum",
  signature: "Unterschrift",
  dateFormat: "dd.MM.yyyy",
  decimalMark: ",",
};

/** The words of the exported lists. */
export const HARVEST_WORDS: Record<Language, typeof de> = {
  de,
  en: {
    list: "Harvest list",
    overview: "Harvest overview",
    summary: "Summary",
    season: "Season",
    asOf: "as of",
    number: "No.",
    date: "Date",
    time: "Time",
    species: "Species",
    ageClass: "Age class",
    sex: "Sex",
    count: "Head",
    category: "Category",
    cause: "Cause",
    weight: "Weight (kg)",
    tag: "Tag",
    territory: "Territory",
    shooter: "Shooter/finder",
    author: "Reported by",
    lat: "Latitude",
    lng: "Longitude",
    remark: "Remark",
    target: "Target",
    free: "still free",
    light: "Light",
    total: "Total",
    shot: "shot",
    fallen: "found dead",
    wolfKill: "wolf kill",
    roadKill: "road kill",
    m: "male",
    f: "female",
    unknown: "unknown",
    grey: "no target",
    green: "open",
    amber: "nearly met",
    red: "met",
    deletedUser: "deleted user",
    empty: "No harvest was reported in this season.",
    weightNote: "Weights are dressed weights.",
    placeAndDate: "Place, date",
    signature: "Signature",
    dateFormat: "yyyy-MM-dd",
    decimalMark: ".",
  },
};

export function printedDate(moment: Moment, { language, timeZone }: HarvestList): string {
  return lightFormat(zoned(moment, timeZone), HARVEST_WORDS[language].dateFormat);
}

export function printedNumber(value: number | null, language: Language): string {
  return String(value ?? "").replace(".", HARVEST_WORDS[language].decimalMark);
}

export function printedShooter({ shooterName, userName }: NamedReport, language: Language): string {
  return shooterName || (userName ?? HARVEST_WORDS[language].deletedUser);
}
