import * as z from "zod";
import { bodyText, changesOf, day, id, instant, latitude, longitude, mediaKeys, text, title } from "./common";

export const facilityType = z.enum(["hide", "bait", "trap", "camera", "other"]);

export const facilityFields = z.object({
  type: facilityType,
  name: title,
  description: bodyText.default(""),
  lat: latitude,
  lng: longitude,
  photoKeys: mediaKeys.default([]),
  reservable: z.boolean(),
  closed: z.boolean().default(false),
  closedReason: text().default(""),
});

export const facility = facilityFields.extend({
  id,
  groupId: id,
  /** The day of the latest safety check. */
  checkedOn: day.nullable(),
  createdAt: instant,
});

export const newFacility = facilityFields.extend({ id: id.optional(), reservable: z.boolean().nullish() });
export const facilityChanges = changesOf(facilityFields);

export const newDefect = z.object({
  id: id.optional(),
  facilityId: id,
  description: bodyText.min(1),
  photoKeys: mediaKeys.default([]),
});

/** A name is null once its account is deleted. */
const signed = { id, authorName: z.string().nullable(), createdAt: instant };

export const defect = newDefect.extend({ ...signed, userId: id.nullable() });

export const newSafetyCheck = z.object({
  id: id.optional(),
  facilityId: id,
  checkedOn: day,
  note: bodyText.default(""),
});
export const safetyCheck = newSafetyCheck.extend(signed);

export type FacilityType = z.infer<typeof facilityType>;
export type Facility = z.infer<typeof facility>;
export type NewFacility = z.infer<typeof newFacility>;
export type FacilityChanges = z.infer<typeof facilityChanges>;
export type Defect = z.infer<typeof defect>;
export type NewDefect = z.infer<typeof newDefect>;
export type SafetyCheck = z.infer<typeof safetyCheck>;
export type NewSafetyCheck = z.infer<typeof newSafetyCheck>;
