import { groupRoutes } from "@waidkreis/contracts/routes/groups";
import { groupType, newGroup } from "@waidkreis/contracts/schemas/groups";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppForm } from "../../hooks/form/use-app-form";
import { changeAccount } from "../../hooks/session/account-actions";
import { AppText } from "../common/app-text";
import { ChoiceField } from "../common/fields/choice-field";
import { TextField } from "../common/fields/text-field";
import { FormScreen } from "../common/form-screen";

export function FoundGroupScreen({ name = "" }: { name?: string }): ReactNode {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: newGroup,
    defaultValues: { displayName: name, name: "", type: "community" },
    onSubmit: (values, { newId }) => changeAccount(groupRoutes.create, { body: { ...values, id: newId } }),
  });
  return (
    <FormScreen title={t("account.found.title")} form={form} submitLabel={t("account.found.title")}>
      <AppText color="muted">{t("account.found.intro")}</AppText>
      <TextField
        control={form.control}
        name="displayName"
        autoComplete="name"
        autoCapitalize="words"
        label={t("account.name")}
      />
      <TextField control={form.control} name="name" label={t("account.group.name")} />
      <ChoiceField
        control={form.control}
        name="type"
        label={t("account.group.type")}
        options={groupType.options.map((value) => ({ value, label: t(`account.group.types.${value}`) }))}
      />
    </FormScreen>
  );
}
