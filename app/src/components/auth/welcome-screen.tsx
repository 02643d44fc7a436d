import { groupRoutes } from "@waidkreis/contracts/routes/groups";
import { readableCode } from "@waidkreis/contracts/rules/invite-code";
import { named } from "@waidkreis/contracts/schemas/account";
import { inviteCode } from "@waidkreis/contracts/schemas/groups";
import { useAtom, useAtomValue } from "jotai";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { inviteCodeAtom } from "../../atoms/link-atoms";
import { closedRequestGroupNameAtom } from "../../atoms/session-atoms";
import { useAppForm } from "../../hooks/form/use-app-form";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { changeAccount } from "../../hooks/session/account-actions";
import { useUser } from "../../hooks/session/use-user";
import { AppText } from "../common/app-text";
import { TextField } from "../common/fields/text-field";
import { FormSubmit } from "../common/form-screen";
import { Column } from "../common/layout";
import { ListCard } from "../common/list-card";
import { Screen } from "../common/screen";
import { Section } from "../common/section";
import { Note } from "../common/status";
import { TitleRow } from "../common/title-row";

const schema = named.extend({ inviteCode });

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const user = useUser();
  const [linkedCode, setLinkedCode] = useAtom(inviteCodeAtom);
  const closedRequestGroupName = useAtomValue(closedRequestGroupNameAtom);
  const form = useAppForm({
    schema,
    defaultValues: { displayName: user.displayName, inviteCode: "" },
    asksBeforeLeaving: false,
    async onSubmit(body) {
      await changeAccount(groupRoutes.join, { body });
      setLinkedCode("");
    },
  });
  const { control, setValue } = form;
  const typedName = (): { name: string } => ({ name: form.getValues("displayName") });

  useEffect(() => {
    if (linkedCode) setValue("inviteCode", readableCode(linkedCode));
  }, [linkedCode, setValue]);

  return (
    <Screen title={t("account.welcome.title")}>
      <Column gap="none">
        <TitleRow title={t("account.welcome.title")} />
        <AppText color="muted">{t("account.welcome.signedInAs", { email: user.email })}</AppText>
      </Column>
      {closedRequestGroupName ? (
        <Note tone="warning" text={t("account.welcome.requestClosed", { name: closedRequestGroupName })} />
      ) : null}
      <TextField
        control={control}
        name="displayName"
        autoComplete="name"
        autoCapitalize="words"
        label={t("account.name")}
        hint={t("account.nameHint")}
      />
      <TextField
        control={control}
        name="inviteCode"
        autoCapitalize="characters"
        autoCorrect={false}
        label={t("members.code")}
        hint={t("account.welcome.codeHint")}
        onSubmitEditing={() => form.submit()}
      />
      <FormSubmit form={form} submitLabel={t("account.welcome.join")} />
      <Section title={t("account.welcome.noCode")}>
        <ListCard
          icon="magnify"
          title={t("account.find.title")}
          subtitle={t("account.find.hint")}
          onPress={() => open("FindGroup", typedName())}
        />
        {user.mayFoundGroup && (
          <ListCard
            icon="pine-tree"
            title={t("account.found.title")}
            subtitle={t("account.found.hint")}
            onPress={() => open("FoundGroup", typedName())}
          />
        )}
        <ListCard
          icon="storefront-outline"
          title={t("account.business.title")}
          subtitle={t("account.business.hint")}
          onPress={() => open("BusinessSignUp")}
        />
      </Section>
    </Screen>
  );
}
