import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { foldSpelling } from "@waidkreis/contracts/rules/search";
import type { Language } from "@waidkreis/contracts/schemas/common";
import type { FacilityType } from "@waidkreis/contracts/schemas/facilities";
import { DOMParser } from "@xmldom/xmldom";
import { tidy, tidyLines } from "./file-text";

type Properties = Record<string, unknown>;

const NAME_KEYS = ["name", "title", "titel", "bezeichnung", "label", "reviername", "nummer", "nr"];
const DESCRIPTION_KEYS = ["description", "desc", "beschreibung", "bemerkung", "cmt", "note"];
const TYPE_KEYS = ["type", "typ", "art", "kategorie", "amenity"];

/** In folded spelling. Where several occur the first in the text counts: "Kamera an der Kirrung" is a camera. */
const TYPE_WORDS: Record<FacilityType, RegExp> = {
  hide: /sitz|kanzel|leiter|schirm|jagdbock|(\b|_|hoch|jagd)stand\b|\bhide\b|high seat|\bblind\b/,
  bait: /kirrung|luder|\bbait/,
  trap: /falle\b|\btrap\b/,
  camera: /[ck]amera|fotofalle|cam\b/,
  other: /salzlecke|sulze|suhle|futterung|wildacker|hutte\b|parkplatz|treffpunkt|schranke/,
};

export const UNNAMED: Record<Language, Record<FacilityType | "territory", string>> = {
  de: { territory: "Revier", hide: "Hochsitz", bait: "Kirrung", trap: "Falle", camera: "Wildkamera", other: "Punkt" },
  en: { territory: "Territory", hide: "Hide", bait: "Bait site", trap: "Trap", camera: "Camera", other: "Point" },
};

function withoutMarkup(html: string): string {
  const text = html
    .slice(0, LIMITS.bodyLength)
    .replace(/<(?=br|\/(p|div|tr)>)/gi, "\n<")
    .replace(/<[^>]*>?/g, " ");
  const parser = new DOMParser({ onError: () => undefined });
  return parser.parseFromString(`<p>${text}</p>`, "text/html").documentElement?.textContent ?? "";
}

function asText(value: unknown): string {
  if (typeof value === "string" || typeof value === "number") return String(value);
  // How a KML description arrives that is written in HTML.
  return value instanceof Object && "value" in value && typeof value.value === "string"
    ? withoutMarkup(value.value)
    : "";
}

function valuesOf(properties: Properties, keys: string[], maxLength: number): string[] {
  const entries = Object.entries(properties);
  return keys
    .flatMap((key) => entries.filter(([name]) => name.toLowerCase() === key))
    .map(([, value]) => tidyLines(asText(value).trim().normalize().slice(0, maxLength)))
    .filter(Boolean);
}

export function nameOf(properties: Properties): string {
  return tidy(valuesOf(properties, NAME_KEYS, LIMITS.titleLength)[0] ?? "");
}

export function descriptionOf(properties: Properties): string {
  return valuesOf(properties, DESCRIPTION_KEYS, LIMITS.bodyLength)[0] ?? "";
}

export function typeOf(properties: Properties): FacilityType | null {
  const text = foldSpelling(valuesOf(properties, [...TYPE_KEYS, ...NAME_KEYS, "sym"], LIMITS.titleLength).join(" "));
  const [first] = Object.entries(TYPE_WORDS)
    .map(([type, words]) => ({ type: type as FacilityType, at: text.search(words) }))
    .filter(({ at }) => at >= 0)
    .sort((one, other) => one.at - other.at);
  return first?.type ?? null;
}

/** Tells apart the parts of one feature: "Nordheide (1)", "Nordheide (2)". */
export function partName(name: string, index: number, parts: number): string {
  const suffix = parts > 1 ? ` (${index + 1})` : "";
  return tidy(name.slice(0, LIMITS.titleLength - suffix.length) + suffix);
}
