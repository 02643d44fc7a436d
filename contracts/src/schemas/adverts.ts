import * as z from "zod";
import { bodyText, changesOf, day, id, mediaKey, point, title } from "./common";
import { orEmpty } from "./or-empty";

export const advertFields = point.extend({
  title,
  body: orEmpty(bodyText),
  imageKey: mediaKey.nullable().default(null),
  startDate: day,
  endDate: day,
});

/** `submitted` saves the call to submit it. */
export const newAdvert = advertFields.extend({ id: id.optional(), submitted: z.boolean().default(false) });
export const advertChanges = changesOf(advertFields);

export const advert = advertFields.extend({
  id,
  body: z.string(),
  advertiserId: id,
  /** The business's name when the advert was last saved. Admins approve it along with the rest. */
  advertiserName: z.string(),
  status: z.enum(["draft", "pending", "live", "ended", "rejected"]),
  /** Counts the edits. */
  revision: z.int(),
});

/** An advert as one group sees it: `status` and `approved` are that group's. `approved` is null while undecided. */
export const advertReview = advert.extend({ distanceKm: z.number(), approved: z.boolean().nullable() });

/** With `revision`, an approval holds only if the advert is still the one that the admin saw. */
export const advertVerdict = z.object({ approved: z.boolean(), revision: z.int().nullish() });

export type Advert = z.infer<typeof advert>;
export type AdvertStatus = Advert["status"];
export type NewAdvert = z.infer<typeof newAdvert>;
export type AdvertChanges = z.infer<typeof advertChanges>;
export type AdvertReview = z.infer<typeof advertReview>;
export type AdvertVerdict = z.infer<typeof advertVerdict>;
