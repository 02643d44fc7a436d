import type { Neighbour } from "@waidkreis/contracts/rules/neighbours";
import { dayOf, type Span } from "@waidkreis/contracts/rules/time";
import type { Reservation } from "@waidkreis/contracts/schemas/reservations";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { isRefusal } from "../../api/api-error";
import { writeDistance } from "../../utils/map/coordinates";
import { useFormat } from "../common/use-format";

type Clash = Span & { name: string; stand: string };

interface ReservationWords {
  /** Who sits there. A guest is named with their host. */
  holder(held: Pick<Reservation, "guestName" | "userName">): string;
  /** 21:00–02:00 if it starts on that day, and otherwise with its days. */
  hours(span: Span, day: string): string;
  until(span: Span): string;
  distance(neighbour: Neighbour<object>): string;
  clash(clash: Clash): string;
  /** Why reserving failed, where there is more to say than the code's own wording. */
  failure(failure: unknown): string | undefined;
}

export function clashIn(failure: unknown): Clash | undefined {
  return isRefusal(failure, "reservationClash") ? (failure.details as Clash | undefined) : undefined;
}

export function useReservationWords(): ReservationWords {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(() => {
    const isOn = (moment: string, day: string): boolean => dayOf(moment, format.timeZone) === day;
    const words: ReservationWords = {
      holder: ({ guestName, userName }) => (guestName ? t("reservations.guest", { guestName, userName }) : userName),
      hours: ({ start, end }, day) =>
        isOn(start, day) ? `${format.time(start)}–${format.time(end)}` : format.span({ start, end }),
      until: ({ end }) =>
        t(isOn(end, format.today()) ? "reservations.until" : "reservations.untilTomorrow", { time: format.time(end) }),
      distance: ({ metres, direction }) =>
        t(`reservations.directions.${direction}`, { distance: writeDistance(metres, format) }),
      clash: (clash) => t("reservations.clash", { name: clash.name, stand: clash.stand, when: format.span(clash) }),
      failure(failure) {
        const clash = clashIn(failure);
        if (clash) return words.clash(clash);
        return isRefusal(failure, "noConnection") ? t("reservations.needsConnection") : undefined;
      },
    };
    return words;
  }, [t, format]);
}
