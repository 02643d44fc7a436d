import { overlap } from "@waidkreis/contracts/rules/slots";
import type { MemberReply } from "@waidkreis/contracts/schemas/events";
import type { Facility } from "@waidkreis/contracts/schemas/facilities";
import type { Assignment, Plan } from "@waidkreis/contracts/schemas/reservations";
import { useState, type ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { useDesk } from "../../hooks/common/use-desk";
import { useFormat } from "../../hooks/common/use-format";
import { usePlanForm } from "../../hooks/hunts/use-plan-form";
import { useReservationWords } from "../../hooks/reservations/use-reservation-words";
import { useGroupReservations } from "../../hooks/reservations/use-reservations";
import { dotted } from "../../utils/format";
import { huntersOf } from "../../utils/hunts/seating";
import { typedSlot } from "../../utils/reservations/slot-form";
import { AppText } from "../common/app-text";
import { Chips } from "../common/chips";
import { FormScreen } from "../common/form-screen";
import { KeyboardScroll } from "../common/keyboard";
import { Column, Row } from "../common/layout";
import { SlotFields } from "../reservations/slot-fields";
import { HunterList } from "./hunter-list";
import { SeatDialogs, type SeatQuestion } from "./seat-dialogs";
import { SeatingMap } from "./seating-map";

interface Props {
  eventId: string;
  plan: Plan;
  replies: MemberReply[];
  /** Those that can be reserved. */
  stands: Facility[];
}

const VIEWS = ["map", "list"] as const;

export function PlanForm({ eventId, plan, replies, stands }: Props): ReactNode {
  const { t } = useTranslation();
  const { span, timeZone } = useFormat();
  const words = useReservationWords();
  const desk = useDesk();
  const possible = (seat: Assignment): boolean =>
    stands.some(({ id }) => id === seat.facilityId) && replies.some(({ userId }) => userId === seat.userId);
  const form = usePlanForm(eventId, plan, possible);
  const { control } = form;
  const [view, setView] = useState<(typeof VIEWS)[number]>("map");
  const [question, setQuestion] = useState<SeatQuestion>();
  const { data: reservations = [] } = useGroupReservations();
  const hasProblem = Object.keys(useFormState({ control }).errors).length > 0;
  if (hasProblem && view === "map") setView("list");

  const hours = typedSlot(useWatch({ control }), timeZone);
  const seats = useWatch({ control, name: "items" }).filter(possible);
  const hunters = huntersOf(replies, seats);
  const rivals = reservations.filter((held) => held.eventId !== eventId && hours && overlap(held, hours));
  const seating = { stands, hunters, rivals };
  const waiting = hunters.filter(({ attendance, facilityId }) => attendance === "yes" && !facilityId).length;

  return (
    <FormScreen fill title={t("hunts.assign")} form={form} wordFailure={words.failure} submitLabel={t("hunts.save")}>
      <Column gap="sm" style={styles.padded}>
        {!desk && (
          <Chips
            label={t("hunts.view")}
            options={VIEWS.map((value) => ({ value, label: t(`hunts.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        )}
        <AppText variant="small" aria-live="polite">
          {hours && `${span(hours)}\n`}
          {dotted(
            seats.length > 0 ? t("hunts.standCount", { count: seats.length }) : t("hunts.howTo"),
            seats.length > 0 && waiting > 0 && t("hunts.waiting", { count: waiting }),
          )}
        </AppText>
      </Column>
      <Row grow gap="none" align="stretch">
        {(desk || view === "list") && (
          <KeyboardScroll style={desk && styles.side} contentContainerStyle={[styles.padded, styles.list]}>
            <SlotFields control={control} />
            <HunterList {...seating} onAsk={setQuestion} />
          </KeyboardScroll>
        )}
        {(desk || view === "map") && <SeatingMap {...seating} onPick={(facilityId) => setQuestion({ facilityId })} />}
      </Row>
      {question && (
        <SeatDialogs
          {...seating}
          seats={seats}
          question={question}
          onAsk={setQuestion}
          onChange={(items) => form.setValue("items", items, { shouldDirty: true })}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  padded: { padding: SPACE.md },
  list: { gap: SPACE.md, paddingTop: 0 },
  side: { width: 420, flexGrow: 0 },
});
