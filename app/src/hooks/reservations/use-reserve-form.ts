import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";
import { slotOf, spokenSlotOf, type SpokenSlot } from "@waidkreis/contracts/rules/slots";
import { liesInPast, type Span } from "@waidkreis/contracts/rules/time";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { slotForm, typedSlot } from "../../utils/reservations/slot-form";
import { useFormat } from "../common/use-format";
import { useNow } from "../common/use-now";
import { send } from "../data/write";
import { useAppForm, type AppForm } from "../form/use-app-form";
import { useNavigate } from "../routing/use-navigate";

export function useReserveForm(facilityId: string, suggested: Span): AppForm<SpokenSlot> {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const { span, timeZone, today } = useFormat();
  const now = useNow();
  // One id for each slot tried: after a lost answer, other hours must not pass for a repeat of the first.
  const [ids] = useState(() => new Map<string, string>());

  return useAppForm({
    asksBeforeLeaving: false,
    defaultValues: spokenSlotOf(suggested, timeZone),
    schema: slotForm(timeZone).superRefine((values, context) => {
      if (!liesInPast(typedSlot(values, timeZone)?.start ?? now, now)) return;
      context.addIssue({ code: "custom", path: [values.day < today() ? "day" : "from"], message: "startsInPast" });
    }),
    async onSubmit(values) {
      const slot = slotOf(values, timeZone);
      const id = ids.get(slot.start + slot.end) ?? randomUUID();
      ids.set(slot.start + slot.end, id);
      await send(
        reservationRoutes.create,
        { body: { id, facilityId, ...slot } },
        t("reservations.reserved", { when: span(slot) }),
      );
      back();
    },
  });
}
