import * as z from "zod";
import { advertReview } from "./adverts";
import { post, postKind, registerEntry } from "./board";
import { bodyText, id, instant } from "./common";
import { member } from "./members";
import { orEmpty } from "./or-empty";

export const complaintReason = z.enum(["firearms", "offensive", "spam", "privacy", "other"], "chooseReason");
export const complaintFields = z.object({ reason: complaintReason, note: orEmpty(bodyText) });

export const newComplaint = complaintFields
  .extend({ id: id.optional(), postId: id.nullish(), advertId: id.nullish() })
  .refine(({ postId, advertId }) => postId ?? advertId, { path: ["postId"], error: "required" })
  .refine(({ postId, advertId }) => !(postId && advertId), { path: ["advertId"], error: "invalid" });

export const complaint = z.object({
  id,
  postId: id.nullable(),
  advertId: id.nullable(),
  reason: complaintReason,
  note: z.string(),
  reporterName: z.string(),
  createdAt: instant,
});

export const hidden = z.object({
  authors: z.array(z.object({ id, name: z.string() })),
  posts: z.array(z.object({ id, kind: postKind, title: z.string(), createdAt: instant })),
});

const complaints = z.array(complaint);

export const waiting = z.object({
  /** How many decisions these are. A post or advert counts once, however many have reported it. */
  count: z.int(),
  joinRequests: z.array(member),
  registerEntries: z.array(registerEntry),
  adverts: z.array(advertReview),
  reportedPosts: z.array(z.object({ post, complaints })),
  reportedAdverts: z.array(z.object({ advert: advertReview, complaints })),
  /** Shots past a target that members passed on. They are decided in the harvest record. */
  shots: z.int(),
});

export type NewComplaint = z.infer<typeof newComplaint>;
export type Complaint = z.infer<typeof complaint>;
export type Hidden = z.infer<typeof hidden>;
export type Waiting = z.infer<typeof waiting>;
