import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { nextFreeSit, sitsOn } from "@waidkreis/contracts/rules/sits";
import { canReserve } from "@waidkreis/contracts/rules/slots";
import { day as calendarDay } from "@waidkreis/contracts/schemas/common";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import { useNow } from "../../hooks/common/use-now";
import { useRecord } from "../../hooks/data/use-read";
import { useGroupReservations } from "../../hooks/reservations/use-reservations";
import { EmptyState } from "../common/empty-state";
import { Loaded } from "../common/loaded";
import { Screen } from "../common/screen";
import { ReserveForm } from "./reserve-form";

interface Props {
  facilityId: string;
  day?: string;
  /** "morning" or "evening". Without it the form opens on the next one that is free. */
  sit?: string;
}

export function ReserveScreen({ facilityId, ...wish }: Props): ReactNode {
  const { t } = useTranslation();
  const { today, timeZone } = useFormat();
  const now = useNow();
  const facility = useRecord(facilityRoutes, facilityId);
  const reservations = useGroupReservations();
  const stand = facility.data;

  if (stand && canReserve(stand) && reservations.data) {
    const day = calendarDay.safeParse(wish.day).data ?? today();
    const setting = { place: stand, timeZone, now };
    const taken = reservations.data.filter((held) => held.facilityId === stand.id);
    const suggested = sitsOn(day, setting).find(({ name }) => name === wish.sit) ?? nextFreeSit(day, setting, taken);
    return <ReserveForm stand={stand} reservations={reservations.data} suggested={suggested} />;
  }

  return (
    <Screen title={t("reservations.reserveTitle")}>
      {stand && !canReserve(stand) ? (
        <EmptyState
          icon="cancel"
          title={t(stand.closed ? "refusals.standClosed" : "refusals.standNotReservable", { stand: stand.name })}
          text={t("reservations.chooseAnother")}
        />
      ) : (
        <Loaded<unknown> read={stand ? reservations : facility}>{() => null}</Loaded>
      )}
    </Screen>
  );
}
