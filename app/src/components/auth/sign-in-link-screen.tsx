import { useAtomValue, useSetAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { isRefusal } from "../../api/api-error";
import { signInRequestAtom, signInTokenAtom } from "../../atoms/link-atoms";
import { sessionAtom } from "../../atoms/session-atoms";
import { APP_LINK_PREFIX } from "../../constants/links";
import { signIn } from "../../hooks/session/account-actions";
import { describeError } from "../../i18n/describe";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Column } from "../common/layout";
import { Note } from "../common/status";
import { ForestPanel } from "./forest-panel";

/** Mail scanners open links, so only a tap spends the token. Signed-in users open old links to reach the app. */
export function SignInLinkScreen({ token }: { token: string }): ReactNode {
  const { t } = useTranslation();
  const setToken = useSetAtom(signInTokenAtom);
  const setSignInRequest = useSetAtom(signInRequestAtom);
  const user = useAtomValue(sessionAtom)?.user;
  const [failure, setFailure] = useState<Error>();
  const isLinkRefused = isRefusal(failure);
  const intro = user ? t("account.link.alreadySignedIn", { email: user.email }) : t("account.link.intro");

  function closeScreen(): void {
    setToken(null);
  }

  function restartSignIn(): void {
    setSignInRequest(null);
    closeScreen();
  }

  return (
    <ForestPanel>
      {failure ? <Note tone="danger" text={describeError(failure)} /> : <AppText center>{intro}</AppText>}
      <Column gap="sm">
        {user && <Button label={t("account.link.staySignedIn")} onPress={closeScreen} />}
        {!isLinkRefused && (
          <Button
            look={user ? "secondary" : "primary"}
            label={t(user ? "account.link.signInAgain" : "account.link.action")}
            onPress={() => signIn({ token }).then(closeScreen, setFailure)}
          />
        )}
        {!isLinkRefused && Platform.OS === "web" && (
          <Button
            look="secondary"
            icon="cellphone"
            label={t("account.link.inApp")}
            onPress={() => window.location.assign(`${APP_LINK_PREFIX}sign-in#token=${token}`)}
          />
        )}
        {!user && isLinkRefused && <Button label={t("account.link.toSignIn")} onPress={restartSignIn} />}
        {!user && !isLinkRefused && <Button look="quiet" label={t("common.cancel")} onPress={closeScreen} />}
      </Column>
    </ForestPanel>
  );
}
