import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { callApi } from "../../api/client";
import { onlineAtom } from "../../atoms/connection-atoms";
import { languageAtom } from "../../atoms/preference-atoms";
import { updateSessionUser } from "../../atoms/session-atoms";
import { useUser } from "./use-user";

/**
 * Stores the app's language in the account, which the server reads for mails and exports.
 * A failed request is retried when `userFetchedAt` changes.
 */
export function useLanguageSync(userFetchedAt: number): void {
  const accountLanguage = useUser().language;
  const language = useAtomValue(languageAtom);
  const isOnline = useAtomValue(onlineAtom);

  useEffect(() => {
    if (!isOnline || language === accountLanguage) return;
    callApi(accountRoutes.update, { body: { language } })
      .then(updateSessionUser)
      .catch(() => undefined);
  }, [language, accountLanguage, isOnline, userFetchedAt]);
}
