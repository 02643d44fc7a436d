import { postFields, type PostFields, type PostKind } from "../schemas/board";
import { DAY_MS, iso, liesInFuture, millis, type Moment } from "./time";

type Field = keyof PostFields;

const STORY: Field[] = ["title", "body", "mediaKeys"];
const OFFER: Field[] = [...STORY, "contactPhone", "contactEmail", "done"];

const FIELDS: Record<PostKind, Field[]> = {
  sighting: [...STORY, "species", "sightedAt", "inTerritory", "count", "lat", "lng"],
  experience: STORY,
  sale: [...OFFER, "price"],
  wanted: [...OFFER, "price"],
  venison: [...OFFER, "species", "cut", "weightKg", "wholeCarcass", "pricePerKg"],
  opportunity: [...OFFER, "offerOrRequest"],
  reel: ["title", "body", "videoId"],
};

/** Each entry is a field that a kind needs, followed by any that may stand in for it. */
const NEEDS: Record<PostKind, [Field, ...Field[]][]> = {
  sighting: [["sightedAt"], ["count"], ["lat"], ["lng"]],
  experience: [["body", "title"]],
  sale: [["title", "body"]],
  wanted: [["title", "body"]],
  venison: [["cut", "wholeCarcass"], ["weightKg"]],
  opportunity: [["title", "body"]],
  reel: [["videoId"]],
};

const DAYS_ON_MAP = 30;

export function kindHas(kind: PostKind, field: Field): boolean {
  return FIELDS[kind].includes(field);
}

/** Blanks what belongs to other kinds, so that no phone number or position rides along on an experience. */
export function fieldsOfKind(kind: PostKind, fields: PostFields): PostFields {
  const own = Object.entries(fields).filter(([field]) => kindHas(kind, field as Field));
  return { ...postFields.parse({}), ...Object.fromEntries(own) };
}

/** The translation key of each field's problem. */
export function postProblems(
  post: PostFields & { kind: PostKind; anonymous: boolean },
  now: Moment,
): Record<string, string> {
  const isBlank = (field: Field): boolean => post[field] === null || post[field] === "" || post[field] === false;
  const missing = NEEDS[post.kind].filter((fields) => fields.every(isBlank));
  const problems: Record<string, string> = Object.fromEntries(missing.map(([field]) => [field, "required"]));
  if (post.kind === "sighting" && post.sightedAt && liesInFuture(post.sightedAt, now)) problems.sightedAt = "inFuture";
  if (post.anonymous && post.kind !== "experience") problems.anonymous = "invalid";
  return problems;
}

/** Sightings from this instant on are on the map. */
export function onMapSince(now: Moment): string {
  return iso(millis(now) - DAYS_ON_MAP * DAY_MS);
}
