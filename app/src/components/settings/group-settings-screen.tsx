import { groupRoutes } from "@waidkreis/contracts/routes/groups";
import { groupFields, groupType } from "@waidkreis/contracts/schemas/groups";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import { useAppForm } from "../../hooks/form/use-app-form";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { changeAccount } from "../../hooks/session/account-actions";
import { useGroup } from "../../hooks/session/use-user";
import { ChoiceField } from "../common/fields/choice-field";
import { TextField } from "../common/fields/text-field";
import { FormScreen } from "../common/form-screen";

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

/** Hermes cannot list the zones, so a phone offers the German-speaking ones and its own. */
function timeZones(current: string): string[] {
  const own = Intl.DateTimeFormat().resolvedOptions().timeZone;
  return [
    ...new Set([
      "Europe/Berlin",
      "Europe/Vienna",
      "Europe/Zurich",
      current,
      own,
      ...(Intl.supportedValuesOf?.("timeZone") ?? []),
    ]),
  ];
}

export function GroupSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const format = useFormat();
  const group = useGroup();
  const form = useAppForm({
    schema: groupFields,
    defaultValues: group,
    onSubmit: (body) => changeAccount(groupRoutes.update, { body }, t("common.saved")).then(back),
  });
  const { control } = form;
  return (
    <FormScreen title={t("account.group.title")} form={form}>
      <TextField control={control} name="name" label={t("account.group.name")} />
      <ChoiceField
        control={control}
        name="type"
        label={t("account.group.type")}
        options={groupType.options.map((value) => ({ value, label: t(`account.group.types.${value}`) }))}
      />
      <ChoiceField
        select
        control={control}
        name="seasonStartMonth"
        label={t("account.group.firstMonth")}
        hint={t("account.group.firstMonthHint")}
        options={MONTHS.map((value) => ({
          value,
          label: format.dayAs(Date.UTC(2000, value - 1, 15), { month: "long" }),
        }))}
      />
      <ChoiceField
        select
        control={control}
        name="timeZone"
        label={t("account.group.timeZone")}
        hint={t("account.group.timeZoneHint")}
        options={timeZones(group.timeZone).map((value) => ({ value, label: value }))}
      />
    </FormScreen>
  );
}
