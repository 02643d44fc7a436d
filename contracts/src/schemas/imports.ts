import * as z from "zod";
import { IMPORT_LIMITS } from "../rules/import-limits";
import { LIMITS } from "../rules/limits";
import { contact, contactFields } from "./contacts";
import { facilityFields, facilityType } from "./facilities";
import { invitee } from "./members";
import { newTerritory, territoryFields } from "./territories";

const problemCode = z.enum([
  "notDegrees",
  "noGeometry",
  "openLine",
  "tooFewPoints",
  "tooManyPoints",
  "edgesCross",
  "noArea",
  "strayHole",
  "loopsCut",
  "repeated",
  "noName",
  "noEmail",
  "badEmail",
  "badPhone",
  "phoneRounded",
  "phoneCompleted",
  "tooLong",
  "extraCells",
  "sheetSkipped",
]);

/** What was left out of a file or changed, by the shape's `name` or the `row` number that a spreadsheet shows. */
const importProblem = z.object({
  code: problemCode,
  message: z.string(),
  name: z.string(),
  row: z.int().optional(),
  value: z.string().optional(),
});

const problems = z.array(importProblem);
/** The group has this already, so saving it would add nothing. */
const known = { known: z.boolean() };

const place = facilityFields.pick({ type: true, name: true, description: true, lat: true, lng: true });

export const mapPreview = z.object({
  territories: z.array(territoryFields.extend({ hectares: z.number(), ...known })),
  /** The type is null where nothing in the file tells it. */
  facilities: z.array(place.extend({ type: facilityType.nullable(), ...known })),
  problems,
});
export const contactPreview = z.object({
  items: z.array(contact.omit({ id: true, groupId: true }).extend(known)),
  problems,
});
export const memberPreview = z.object({ items: z.array(invitee.extend(known)), problems });

export const mapSelection = z.object({
  territories: z
    .array(newTerritory)
    .max(LIMITS.importRows)
    .refine(
      (all) => all.flatMap(({ polygon, holes }) => [polygon, ...holes].flat()).length <= IMPORT_LIMITS.boundaryPoints,
      `tooManyPoints:${IMPORT_LIMITS.boundaryPoints}`,
    )
    .default([]),
  facilities: z.array(place).max(LIMITS.importRows).default([]),
});
export const contactSelection = z.object({ items: z.array(contactFields).max(LIMITS.importRows) });
export const importResult = z.object({ added: z.int(), skipped: z.int() });

/** Which steps of moving in are done. */
export const checklist = z.object({
  territory: z.boolean(),
  stands: z.boolean(),
  targets: z.boolean(),
  members: z.boolean(),
});

export type ImportProblem = z.infer<typeof importProblem>;
export type MapPreview = z.infer<typeof mapPreview>;
export type ContactPreview = z.infer<typeof contactPreview>;
export type MemberPreview = z.infer<typeof memberPreview>;
export type MapSelection = z.infer<typeof mapSelection>;
export type ImportResult = z.infer<typeof importResult>;
export type Checklist = z.infer<typeof checklist>;
