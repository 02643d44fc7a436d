import { useSetAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { isRefusal } from "../../api/api-error";
import { signInTokenAtom } from "../../atoms/link-atoms";
import { APP_LINK_PREFIX } from "../../constants/links";
import { signIn } from "../../hooks/session/account-actions";
import { describeError } from "../../i18n/describe";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Column } from "../common/layout";
import { Note } from "../common/status";
import { ForestPanel } from "./forest-panel";

/** Mail scanners open links, so only a tap spends the token. */
export function SignInLinkScreen({ token }: { token: string }): ReactNode {
  const { t } = useTranslation();
  const setToken = useSetAtom(signInTokenAtom);
  const [failure, setFailure] = useState<Error>();
  const leave = (): void => setToken(null);
  return (
    <ForestPanel>
      {failure ? (
        <Note tone="danger" text={describeError(failure)} />
      ) : (
        <AppText center>{t("account.link.intro")}</AppText>
      )}
      {isRefusal(failure) ? (
        <Button label={t("account.link.toSignIn")} onPress={leave} />
      ) : (
        <Column gap="sm">
          <Button label={t("account.link.action")} onPress={() => signIn({ token }).then(leave, setFailure)} />
          {Platform.OS === "web" && (
            <Button
              look="secondary"
              icon="cellphone"
              label={t("account.link.inApp")}
              onPress={() => window.location.assign(`${APP_LINK_PREFIX}sign-in#token=${token}`)}
            />
          )}
          <Button look="quiet" label={t("common.cancel")} onPress={leave} />
        </Column>
      )}
    </ForestPanel>
  );
}
