import * as z from "zod";
import { MOST_STANDS_IN_PLAN } from "../rules/hunt-plan";
import { lengthProblem } from "../rules/slots";
import { id, instant, listOf, text } from "./common";

const slotOnStand = z.object({ facilityId: id, start: instant, end: instant });

export const newReservation = slotOnStand.extend({ id: id.nullish() }).superRefine((slot, context) => {
  const message = lengthProblem(slot);
  if (message) context.addIssue({ code: "custom", path: ["end"], message });
});

export const reservation = slotOnStand.extend({
  id,
  userId: id,
  status: z.enum(["active", "cancelled"]),
  /** The driven hunt whose plan this belongs to. */
  eventId: id.nullable(),
  /** Who sits there, when it is a guest of the member. */
  guestName: z.string().nullable(),
  facilityName: z.string(),
  userName: z.string(),
});

const assignment = z.object({
  facilityId: id,
  userId: id,
  guestName: text()
    .nullish()
    .transform((name) => name || null),
});

export const newPlan = z
  .object({ items: z.array(assignment).max(MOST_STANDS_IN_PLAN), start: instant.nullish(), end: instant.nullish() })
  .superRefine(({ items }, context) => {
    const seen = new Set<string>();
    const twice = items.findIndex(({ facilityId }) => seen.size === seen.add(facilityId).size);
    if (twice >= 0) context.addIssue({ code: "custom", path: ["items", twice, "facilityId"], message: "standTwice" });
  });

/** A plan without stands has the hours of its event. */
export const plan = listOf(reservation).extend({ start: instant, end: instant });

export type Reservation = z.infer<typeof reservation>;
export type NewReservation = z.infer<typeof newReservation>;
export type Assignment = z.infer<typeof assignment>;
export type NewPlan = z.infer<typeof newPlan>;
export type Plan = z.infer<typeof plan>;
