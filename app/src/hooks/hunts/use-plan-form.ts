import { huntRoutes } from "@waidkreis/contracts/routes/hunts";
import { slotOf, spokenSlotOf, type SpokenSlot } from "@waidkreis/contracts/rules/slots";
import type { Assignment, Plan } from "@waidkreis/contracts/schemas/reservations";
import { useEffect, useEffectEvent, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { callApi } from "../../api/client";
import { confirm } from "../../atoms/feedback-atoms";
import { slotForm } from "../../utils/reservations/slot-form";
import { useFormat } from "../common/use-format";
import { send } from "../data/write";
import { useAppForm, type AppForm } from "../form/use-app-form";
import { useNavigate } from "../routing/use-navigate";

type PlanValues = SpokenSlot & { items: Assignment[] };

function toPlanValues(plan: Plan, timeZone: string): PlanValues {
  const items = plan.items.map(({ facilityId, userId, guestName }) => ({ facilityId, userId, guestName }));
  return { ...spokenSlotOf(plan, timeZone), items };
}

/** `stillPossible` leaves out seats whose stand was closed, or whose hunter left, while the form was open. */
export function usePlanForm(id: string, plan: Plan, stillPossible: (seat: Assignment) => boolean): AppForm<PlanValues> {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const { timeZone } = useFormat();
  const saved = useMemo(() => toPlanValues(plan, timeZone), [plan, timeZone]);
  const baseline = useRef(saved);

  /** Saving replaces the whole plan, so it needs a confirmation if the plan has changed since the form was filled. */
  async function confirmOverwrite(): Promise<boolean> {
    const latest = toPlanValues(await callApi(huntRoutes.plan, { params: { id } }), timeZone);
    if (JSON.stringify(latest) === JSON.stringify(baseline.current)) return true;
    return confirm({
      title: t("hunts.overwrite.title"),
      message: t("hunts.overwrite.message"),
      confirmLabel: t("hunts.overwrite.action"),
      destructive: true,
    });
  }

  const form = useAppForm({
    schema: slotForm(timeZone).safeExtend({ items: z.custom<Assignment[]>() }),
    defaultValues: saved,
    async onSubmit(values) {
      if (!(await confirmOverwrite())) return;
      const body = { ...slotOf(values, timeZone), items: values.items.filter(stillPossible) };
      await send(huntRoutes.savePlan, { params: { id }, body }, t("hunts.saved"));
      back();
    },
  });

  // The form opens on the cached plan, and follows the server's until it is edited.
  const resetIfUnchanged = useEffectEvent((values: PlanValues) => {
    if (form.formState.isDirty) return;
    baseline.current = values;
    form.reset(values);
  });
  useEffect(() => resetIfUnchanged(saved), [saved]);
  return form;
}
