import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { named } from "@waidkreis/contracts/schemas/account";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppForm } from "../../hooks/form/use-app-form";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { changeAccount } from "../../hooks/session/account-actions";
import { useUser } from "../../hooks/session/use-user";
import { TextField } from "../common/fields/text-field";
import { FormScreen } from "../common/form-screen";

export function RenameScreen(): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const { displayName, role } = useUser();
  const form = useAppForm({
    schema: named,
    defaultValues: { displayName },
    onSubmit: (body) => changeAccount(accountRoutes.update, { body }, t("common.saved")).then(back),
  });
  return (
    <FormScreen title={t("account.settings.rename")} form={form}>
      <TextField
        control={form.control}
        name="displayName"
        autoCapitalize="words"
        label={t(role === "advertiser" ? "account.business.name" : "account.name")}
        onSubmitEditing={() => form.submit()}
      />
    </FormScreen>
  );
}
