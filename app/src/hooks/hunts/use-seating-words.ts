import type { Reservation } from "@waidkreis/contracts/schemas/reservations";
import { useTranslation } from "react-i18next";
import { needsName, type Hunter } from "../../utils/hunts/seating";
import { useFormat } from "../common/use-format";
import { useReservationWords } from "../reservations/use-reservation-words";

export function useSeatingWords(): { hunter(hunter: Hunter): string; rival(held: Reservation): string } {
  const { t } = useTranslation();
  const { time } = useFormat();
  const { holder } = useReservationWords();
  return {
    hunter: (hunter) => (needsName(hunter) ? t("hunts.guestOf", { name: hunter.userName }) : holder(hunter)),
    rival: (held) => t("hunts.rival", { name: holder(held), from: time(held.start), until: time(held.end) }),
  };
}
