import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { named } from "@waidkreis/contracts/schemas/account";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppForm } from "../../hooks/form/use-app-form";
import { changeAccount } from "../../hooks/session/account-actions";
import { TextField } from "../common/fields/text-field";
import { FormScreen } from "../common/form-screen";
import { Note } from "../common/status";

export function BusinessSignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: named,
    defaultValues: { displayName: "" },
    onSubmit: (body) => changeAccount(accountRoutes.becomeAdvertiser, { body }),
  });
  return (
    <FormScreen title={t("account.business.title")} form={form} submitLabel={t("account.business.action")}>
      <Note icon="storefront-outline" text={t("account.business.intro")} />
      <TextField
        control={form.control}
        name="displayName"
        label={t("account.business.name")}
        hint={t("account.business.nameHint")}
      />
    </FormScreen>
  );
}
