import * as z from "zod";
import { ALL_SPECIES } from "../rules/species";
import { bodyText, changesOf, id, instant, latitude, longitude, mediaKey, mediaKeys, pageQuery, text } from "./common";
import { emailOrEmpty, phoneOrEmpty } from "./contacts";
import { orEmpty } from "./or-empty";

export const postKind = z.enum(["sighting", "experience", "sale", "wanted", "venison", "opportunity", "reel"]);

const euros = z.number().min(0).max(1_000_000);

/** The fields of all kinds. `rules/board.ts` says which of them a kind has, and which it needs. */
export const postFields = z.object({
  title: orEmpty(text()),
  body: orEmpty(bodyText),
  mediaKeys: mediaKeys.default([]),
  videoId: mediaKey.nullable().default(null),
  species: z.enum(ALL_SPECIES).nullable().default(null),
  sightedAt: instant.nullable().default(null),
  inTerritory: z.boolean().nullable().default(null),
  count: z.int().min(1).max(500).nullable().default(null),
  lat: latitude.nullable().default(null),
  lng: longitude.nullable().default(null),
  cut: orEmpty(text()),
  weightKg: z.number().positive().max(1_000).nullable().default(null),
  wholeCarcass: z.boolean().nullable().default(null),
  pricePerKg: euros.nullable().default(null),
  price: euros.nullable().default(null),
  offerOrRequest: z.enum(["offer", "request"]).nullable().default(null),
  contactPhone: orEmpty(phoneOrEmpty),
  contactEmail: orEmpty(emailOrEmpty),
  done: z.boolean().default(false),
});

const fixedFields = { kind: postKind, anonymous: z.boolean().default(false) };

export const newPost = postFields.extend({ ...fixedFields, id: id.optional(), push: z.boolean().nullish() });
/** It may repeat the fixed fields, so that a change to one is refused instead of ignored. */
export const postChanges = changesOf(postFields.extend(fixedFields));

export const post = postFields.extend({
  ...fixedFields,
  id,
  groupId: id,
  title: z.string(),
  body: z.string(),
  cut: z.string(),
  contactPhone: z.string(),
  contactEmail: z.string(),
  /** Both are null on an anonymous post, whoever asks. */
  authorId: id.nullable(),
  authorName: z.string().nullable(),
  mine: z.boolean(),
  status: z.enum(["pending", "published"]),
  createdAt: instant,
});

export const postQuery = pageQuery.extend({ kind: postKind.optional() });

export const registerEntry = z.object({
  id,
  userId: id,
  groupId: id,
  userName: z.string(),
  approved: z.boolean(),
  /** An admin said no, so the entry waits for nobody until the member asks again. */
  declined: z.boolean(),
  pendingPosts: z.int(),
  createdAt: instant,
});

export type PostKind = z.infer<typeof postKind>;
export type PostFields = z.infer<typeof postFields>;
export type NewPost = z.infer<typeof newPost>;
export type PostChanges = z.infer<typeof postChanges>;
export type Post = z.infer<typeof post>;
export type PostQuery = z.infer<typeof postQuery>;
export type RegisterEntry = z.infer<typeof registerEntry>;
