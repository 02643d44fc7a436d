import type { Shape } from "@waidkreis/contracts/rules/polygon";
import { foldSpelling } from "@waidkreis/contracts/rules/search";
import type { Point } from "@waidkreis/contracts/schemas/common";
import type { ContactFields } from "@waidkreis/contracts/schemas/contacts";
import { createHash } from "node:crypto";

/** Two entries of a file with the same first mark are one. The group has an entry if a record shares any mark. */
type Marks<Item> = (item: Item) => [exact: string, ...looser: string[]];

export type Place = Point & { name: string; type: string | null };

/** To about ten centimetres, since formats keep different numbers of digits. */
function spot({ lat, lng }: Point): string {
  return `${Math.round(lat * 1e6)},${Math.round(lng * 1e6)}`;
}

/** The same boundary, whatever its name, its first point and its direction. */
export const territoryMarks: Marks<Shape> = ({ polygon }) => [polygon.map(spot).sort().join()];

/** A camera and a bait site can share a spot. */
export const facilityMarks: Marks<Place> = (facility) => [
  `${spot(facility)} named ${foldSpelling(facility.name)}`,
  `${spot(facility)} of type ${facility.type}`,
];

/** One person can be listed under two roles, and two people can share a name. */
export const contactMarks: Marks<ContactFields> = ({ name, role, phone, email }) => {
  const who = foldSpelling(`${name}|${role}`);
  // The last digits are the same with and without a country code.
  const ways = [phone.replace(/\D/g, "").slice(-7), email.toLowerCase()];
  return [`${who}|${ways.join("|")}`, ...ways.filter(Boolean).map((way) => `${who}|${way}`)];
};

export interface Stock<Item> {
  /** Follows from the entry, so its record is recognised even after it was renamed or moved. */
  idOf(item: Item): string;
  has(item: Item): boolean;
}

/** What a group has of one kind of record. */
export function stockOf<Item>(
  groupId: string,
  marksOf: Marks<Item>,
  records: NoInfer<Item & { id?: string }>[],
): Stock<Item> {
  const seen = new Set(records.flatMap((record) => [record.id, ...marksOf(record)]));
  const idOf = (item: Item): string =>
    createHash("sha256")
      .update(groupId + marksOf(item)[0])
      .digest("hex")
      .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
  return { idOf, has: (item) => [idOf(item), ...marksOf(item)].some((mark) => seen.has(mark)) };
}
