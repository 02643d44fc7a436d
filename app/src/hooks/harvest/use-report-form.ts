import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { classKey, countAddedShots, lineFor } from "@waidkreis/contracts/rules/harvest-totals";
import { seasonOf } from "@waidkreis/contracts/rules/season";
import { admitsShots } from "@waidkreis/contracts/rules/traffic-light";
import { factsUnlike, type HarvestFacts, type HarvestReport } from "@waidkreis/contracts/schemas/harvest";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { isRefusal } from "../../api/api-error";
import { confirm } from "../../atoms/feedback-atoms";
import { instantSoFar, reportFormSchema, valuesOf, type ReportValues } from "../../utils/harvest-form";
import { sendOrQueue } from "../data/write";
import { useAppForm, type AppForm } from "../form/use-app-form";
import type { Draft } from "../form/use-draft";
import { useNavigate } from "../routing/use-navigate";
import { useGroup } from "../session/use-user";
import { notifyReportFiled } from "./pass-on-refused";
import { useHarvestWords } from "./use-harvest-words";
import { useLights, type Lights } from "./use-lights";

export interface ReportForm {
  form: AppForm<ReportValues, HarvestFacts>;
  values: ReportValues;
  /** Those of the season that the form's date lies in. */
  lights: Lights;
  /** The form holds more shots than their target admits. */
  blocked: boolean;
  mayPassOn: boolean;
  passOn(): Promise<void>;
}

/** Files a new report that begins as `start`, or corrects the stored one. */
export function useReportForm(start: HarvestFacts, stored: HarvestReport | undefined): ReportForm {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const group = useGroup();
  const words = useHarvestWords();

  async function save(facts: HarvestFacts, draft: Draft, passOn = false): Promise<void> {
    const options = { label: words.report(facts), draft };
    if (stored) {
      const input = { params: { id: stored.id }, body: factsUnlike(facts, start) };
      await sendOrQueue(harvestRoutes.update, input, { ...options, success: t("common.saved") });
    } else {
      const filed = await sendOrQueue(harvestRoutes.create, { body: { ...facts, id: draft.newId, passOn } }, options);
      if (filed) notifyReportFiled(filed, options.label);
    }
    back();
  }

  async function confirmAndPassOn(facts: HarvestFacts, draft: Draft): Promise<void> {
    const isConfirmed = await confirm({
      title: t("harvest.passOn.question"),
      message: t("harvest.passOn.consequence", { name: words.report(facts) }),
      confirmLabel: t("harvest.passOn.confirm"),
    });
    if (isConfirmed) await save(facts, draft, true);
  }

  const form = useAppForm({
    schema: reportFormSchema(group.timeZone),
    defaultValues: valuesOf(start, group.timeZone),
    onSubmit: save,
  });
  const values = useWatch({ control: form.control }) as ReportValues;
  const season = seasonOf(instantSoFar(values, group.timeZone), group);
  const lights = useLights(season, form.draft.itemId);
  const added = countAddedShots(stored, {
    ...values,
    count: Number(values.count) || 1,
    status: stored?.status ?? "booked",
    season,
  });

  const blocked = !admitsShots(lineFor(lights.data ?? [], values), added);

  // The server's refusal holds only as long as the form asks for the same shots.
  const asked = `${season} ${classKey(values)} ${added}`;
  const [verdict, setVerdict] = useState({ failure: form.failure, asked });
  if (verdict.failure !== form.failure) setVerdict({ failure: form.failure, asked });
  const refused = isRefusal(form.failure, "targetExceeded");
  const stillRefused = refused && verdict.asked === asked;

  return {
    form: refused && !stillRefused ? { ...form, failure: undefined } : form,
    values,
    lights,
    blocked,
    mayPassOn: !stored && (blocked || stillRefused),
    passOn: () => form.submit(confirmAndPassOn),
  };
}
