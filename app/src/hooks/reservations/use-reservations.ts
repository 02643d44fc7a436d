import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";
import { isOver, overlap } from "@waidkreis/contracts/rules/slots";
import { daySpan, MINUTE_MS } from "@waidkreis/contracts/rules/time";
import type { Reservation } from "@waidkreis/contracts/schemas/reservations";
import { useFormat } from "../common/use-format";
import { useNow } from "../common/use-now";
import { useList, type Read } from "../data/use-read";

/** Everyone's, from the day on which they were fetched. No date is in the cache's key, so they read for weeks. */
export function useGroupReservations(): Read<Reservation[]> {
  return useList(reservationRoutes.ofGroup, undefined, { everyMs: MINUTE_MS });
}

/** Those that touch the day. Only a day gone by needs a request of its own. */
export function useReservationsOn(day: string): Read<Reservation[]> {
  const { today, timeZone } = useFormat();
  const isPast = day < today();
  const past = useList(reservationRoutes.ofGroup, isPast ? { query: { day } } : undefined, { enabled: isPast });
  const coming = useGroupReservations();
  const span = daySpan(day, timeZone);
  return isPast ? past : { ...coming, data: coming.data?.filter((held) => overlap(held, span)) };
}

/** How many running and coming reservations a facility has. */
export function useUpcomingCount(facilityId: string | undefined): number {
  const now = useNow();
  const { data = [] } = useGroupReservations();
  return data.filter((held) => held.facilityId === facilityId && !isOver(held, now)).length;
}
