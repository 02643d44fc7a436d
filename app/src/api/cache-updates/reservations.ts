import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";
import type { Reservation } from "@waidkreis/contracts/schemas/reservations";
import { updateCachedList, type CacheUpdate } from "./cache-update";

export const addReservation: CacheUpdate<Reservation> = () => (reservation) =>
  updateCachedList<Reservation>(reservationRoutes.ofGroup, {}, (cached) =>
    [...cached.filter(({ id }) => id !== reservation.id), reservation].sort((a, b) => a.start.localeCompare(b.start)),
  );

export const removeReservation: CacheUpdate<unknown> = (input) => () =>
  updateCachedList<Reservation>(reservationRoutes.ofGroup, {}, (cached) =>
    cached.filter(({ id }) => id !== input.params?.id),
  );
