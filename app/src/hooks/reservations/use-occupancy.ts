import { isOver, isRunning, overlap } from "@waidkreis/contracts/rules/slots";
import { dayOf, daySpan } from "@waidkreis/contracts/rules/time";
import type { Reservation } from "@waidkreis/contracts/schemas/reservations";
import { useMemo } from "react";
import { useFormat } from "../common/use-format";
import { useNow } from "../common/use-now";
import type { Read } from "../data/use-read";
import { useReservationWords } from "./use-reservation-words";
import { useGroupReservations } from "./use-reservations";

const LOOKS = {
  now: { state: "now", icon: "account", tone: "danger", color: "danger" },
  later: { state: "later", icon: "clock-outline", tone: "warning", color: "warning" },
} as const;

/** A reservation that is running or starts later today. `hours` says until when, and `text` adds by whom. */
export type Occupancy = Reservation & (typeof LOOKS)[keyof typeof LOOKS] & { hours: string; text: string };

/** Earliest first, which puts those who are out now before the rest. */
export function useWhoIsOut(): Read<Occupancy[]> {
  const { timeZone } = useFormat();
  const words = useReservationWords();
  const now = useNow();
  const read = useGroupReservations();
  const data = useMemo(() => {
    const today = daySpan(dayOf(now, timeZone), timeZone);
    return read.data
      ?.filter((held) => overlap(held, today) && !isOver(held, now))
      .map((held) => {
        const running = isRunning(held, now);
        const hours = running ? words.until(held) : words.hours(held, dayOf(now, timeZone));
        return { ...held, ...LOOKS[running ? "now" : "later"], hours, text: `${words.holder(held)} ${hours}` };
      });
  }, [read.data, now, timeZone, words]);
  return { ...read, data };
}

/** By facility: who is on it now, or else who comes next today. */
export function useOccupancy(): Map<string, Occupancy> {
  const { data } = useWhoIsOut();
  return useMemo(() => new Map(data?.map((held) => [held.facilityId, held] as const).reverse()), [data]);
}
