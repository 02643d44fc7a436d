import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { linkRequest, signInCode } from "@waidkreis/contracts/schemas/account";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { inviteCodeAtom } from "../../atoms/link-atoms";
import { languageAtom } from "../../atoms/preference-atoms";
import { servicesAtom } from "../../atoms/services-atoms";
import { signOutReasonAtom } from "../../atoms/session-atoms";
import { send } from "../../hooks/data/write";
import { useAppForm } from "../../hooks/form/use-app-form";
import { signIn } from "../../hooks/session/account-actions";
import { useMailedAddress } from "../../hooks/session/use-mailed-address";
import { describeError } from "../../i18n/describe";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { TextField } from "../common/fields/text-field";
import { FormSubmit } from "../common/form-screen";
import { Row } from "../common/layout";
import { Note } from "../common/status";
import { ForestPanel } from "./forest-panel";
import { SignInFooter } from "./sign-in-footer";

const addressSchema = linkRequest.pick({ email: true });
const codeSchema = z.object({ code: signInCode });

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { SignInExtra } = useAtomValue(servicesAtom);
  const language = useAtomValue(languageAtom);
  const reason = useAtomValue(signOutReasonAtom);
  const invited = useAtomValue(inviteCodeAtom) !== "";
  const [mailedTo, setMailedTo] = useMailedAddress();

  async function requestLink(email: string, success?: string): Promise<void> {
    await send(accountRoutes.requestLink, { body: { email, language } }, success);
    setMailedTo(email);
  }

  const form = useAppForm({
    schema: addressSchema,
    defaultValues: { email: "" },
    asksBeforeLeaving: false,
    onSubmit: ({ email }) => requestLink(email),
  });

  return (
    <ForestPanel>
      {mailedTo ? (
        <>
          <CodeForm email={mailedTo} />
          <Row wrap gap="none">
            <Button
              grow
              look="quiet"
              label={t("account.signIn.again")}
              onPress={() => requestLink(mailedTo, t("account.signIn.sentAgain"))}
            />
            <Button grow look="quiet" label={t("account.signIn.otherAddress")} onPress={() => setMailedTo(undefined)} />
          </Row>
        </>
      ) : (
        <>
          {reason && <Note tone="warning" text={describeError({ code: reason })} />}
          <AppText center>{t(invited ? "account.signIn.invited" : "account.signIn.intro")}</AppText>
          <TextField
            control={form.control}
            name="email"
            kind="email"
            autoComplete="email"
            label={t("common.email")}
            onSubmitEditing={() => form.submit()}
          />
          <FormSubmit form={form} submitLabel={t("account.signIn.sendLink")} />
        </>
      )}
      {SignInExtra && <SignInExtra onToken={(token) => signIn({ token })} />}
      <SignInFooter />
    </ForestPanel>
  );
}

function CodeForm({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: codeSchema,
    defaultValues: { code: "" },
    asksBeforeLeaving: false,
    onSubmit: ({ code }) => signIn({ email, code }),
  });
  return (
    <>
      <Note
        tone="good"
        icon="email-check-outline"
        title={t("account.signIn.sentTitle")}
        text={t("account.signIn.sent", { email })}
      />
      <TextField
        control={form.control}
        name="code"
        inputMode="numeric"
        autoComplete="one-time-code"
        label={t("account.signIn.code")}
        onSubmitEditing={() => form.submit()}
      />
      <FormSubmit form={form} submitLabel={t("account.signIn.action")} />
    </>
  );
}
