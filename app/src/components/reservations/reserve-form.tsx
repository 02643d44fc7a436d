import { placedSeats } from "@waidkreis/contracts/rules/hunt-plan";
import { nearby, NEARBY_METRES } from "@waidkreis/contracts/rules/neighbours";
import { overlap } from "@waidkreis/contracts/rules/slots";
import type { Span } from "@waidkreis/contracts/rules/time";
import { day as calendarDay } from "@waidkreis/contracts/schemas/common";
import type { Facility } from "@waidkreis/contracts/schemas/facilities";
import type { Reservation } from "@waidkreis/contracts/schemas/reservations";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import { clashIn, useReservationWords } from "../../hooks/reservations/use-reservation-words";
import { useReserveForm } from "../../hooks/reservations/use-reserve-form";
import { useStands } from "../../hooks/reservations/use-stands";
import { dotted } from "../../utils/format";
import { typedSlot } from "../../utils/reservations/slot-form";
import { AppText } from "../common/app-text";
import { Card } from "../common/card";
import { FormScreen } from "../common/form-screen";
import { Note } from "../common/status";
import { ConditionNotes } from "../facility/condition-notes";
import { SitChips } from "./sit-chips";
import { SkyCard } from "./sky-card";
import { SlotFields } from "./slot-fields";

interface Props {
  stand: Facility;
  /** The whole group's. */
  reservations: Reservation[];
  suggested: Span;
}

export function ReserveForm({ stand, reservations, suggested }: Props): ReactNode {
  const { t } = useTranslation();
  const { span, timeZone } = useFormat();
  const words = useReservationWords();
  const { data: stands = [] } = useStands();
  const form = useReserveForm(stand.id, suggested);
  const values = useWatch({ control: form.control });

  const day = calendarDay.safeParse(values.day).data;
  const slot = typedSlot(values, timeZone);
  const meanwhile = reservations.filter((held) => slot && overlap(held, slot));
  const rival = meanwhile.find((held) => held.facilityId === stand.id);
  const elsewhere = meanwhile.filter((held) => held.facilityId !== stand.id);
  const neighbours = nearby(stand, placedSeats(elsewhere, stands)).map(
    (held) =>
      `${dotted(held.facilityName, words.distance(held))}\n${dotted(words.holder(held), words.hours(held, day ?? ""))}`,
  );
  const refused = clashIn(form.failure);
  const failure = refused && slot && !overlap(refused, slot) ? undefined : form.failure;

  return (
    <FormScreen
      title={t("reservations.reserveTitle")}
      form={{ ...form, failure }}
      wordFailure={words.failure}
      submitLabel={t(neighbours.length > 0 ? "reservations.reserveDespite" : "reservations.reserve")}
    >
      <Card fill="sand" gap="xs">
        <AppText variant="heading">{stand.name}</AppText>
        <AppText>{slot ? span(slot) : t("reservations.chooseHours")}</AppText>
      </Card>
      <ConditionNotes facility={stand} />
      <SlotFields control={form.control}>
        <SitChips form={form} place={stand} day={day} />
      </SlotFields>
      {rival && !failure && (
        <Note
          tone="warning"
          icon="account-clock"
          text={words.clash({ ...rival, name: words.holder(rival), stand: stand.name })}
        />
      )}
      {neighbours.length > 0 && (
        <Note
          tone="warning"
          title={t("reservations.nearby", { count: neighbours.length, metres: NEARBY_METRES })}
          text={neighbours.join("\n\n")}
        />
      )}
      {day && <SkyCard day={day} place={stand} />}
    </FormScreen>
  );
}
