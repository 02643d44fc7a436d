import * as z from "zod";
import { byId, day, done, listOf } from "../schemas/common";
import { newReservation, reservation } from "../schemas/reservations";
import { route, type Refusals } from "./route";

const read = { method: "GET", access: "member", response: listOf(reservation) } as const;

export const reservationRoutes = {
  /** The caller's running and coming ones. */
  mine: route({ ...read, path: "/reservations" }),
  /** Everyone's: those that touch `day`, or without it all from today on. */
  ofGroup: route({ ...read, path: "/reservations/group", query: z.object({ day: day.optional() }) }),
  /** Never queues: a late answer could put two armed people on one stand. */
  create: route({
    method: "POST",
    path: "/reservations",
    access: "member",
    body: newReservation,
    response: reservation,
  }),
  cancel: route({
    method: "DELETE",
    path: "/reservations/:id",
    access: "member",
    params: byId,
    response: done,
    queues: true,
    outdates: ["events"],
  }),
};

export const reservationRefusals = {
  reservationClash: [409, "{name} holds {stand} from {start} to {end}."],
  standClosed: [409, "{stand} is closed."],
  standNotReservable: [409, "{stand} cannot be reserved."],
} as const satisfies Refusals;
