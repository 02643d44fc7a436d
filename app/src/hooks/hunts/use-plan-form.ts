import { huntRoutes } from "@waidkreis/contracts/routes/hunts";
import { slotOf, spokenSlotOf, type SpokenSlot } from "@waidkreis/contracts/rules/slots";
import type { Assignment, Plan } from "@waidkreis/contracts/schemas/reservations";
import { useEffect, useEffectEvent, useMemo } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { slotForm } from "../../utils/reservations/slot-form";
import { useFormat } from "../common/use-format";
import { send } from "../data/write";
import { useAppForm, type AppForm } from "../form/use-app-form";
import { useNavigate } from "../routing/use-navigate";

type PlanValues = SpokenSlot & { items: Assignment[] };

/** `stillPossible` leaves out seats whose stand was closed, or whose hunter left, while the form was open. */
export function usePlanForm(id: string, plan: Plan, stillPossible: (seat: Assignment) => boolean): AppForm<PlanValues> {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const { timeZone } = useFormat();
  const saved = useMemo(() => {
    const items = plan.items.map(({ facilityId, userId, guestName }) => ({ facilityId, userId, guestName }));
    return { ...spokenSlotOf(plan, timeZone), items };
  }, [plan, timeZone]);

  const form = useAppForm({
    schema: slotForm(timeZone).safeExtend({ items: z.custom<Assignment[]>() }),
    defaultValues: saved,
    async onSubmit(values) {
      const body = { ...slotOf(values, timeZone), items: values.items.filter(stillPossible) };
      await send(huntRoutes.savePlan, { params: { id }, body }, t("hunts.saved"));
      back();
    },
  });

  // The form opens on the cached plan. Saving that over a newer one would undo another admin's work.
  const catchUp = useEffectEvent((values: PlanValues) => form.formState.isDirty || form.reset(values));
  useEffect(() => void catchUp(saved), [saved]);
  return form;
}
