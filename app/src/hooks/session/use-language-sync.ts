import { accountRoutes } from "@waidkreis/contracts/routes/account";
import type { Language } from "@waidkreis/contracts/schemas/common";
import { useAtomValue } from "jotai";
import { useEffect, useRef } from "react";
import { callApi } from "../../api/client";
import { onlineAtom } from "../../atoms/connection-atoms";
import { languageAtom } from "../../atoms/preference-atoms";
import { updateSessionUser } from "../../atoms/session-atoms";
import { useUser } from "./use-user";

/**
 * Stores the app's language in the account, which the server reads for mails and exports. It does so once per start
 * and per change, so two open devices do not overwrite each other. A failure is retried when `userFetchedAt` changes.
 */
export function useLanguageSync(userFetchedAt: number): void {
  const accountLanguage = useUser().language;
  const language = useAtomValue(languageAtom);
  const isOnline = useAtomValue(onlineAtom);
  const syncedLanguage = useRef<Language>(undefined);

  useEffect(() => {
    if (language === accountLanguage) syncedLanguage.current = language;
    if (!isOnline || language === syncedLanguage.current) return;
    syncedLanguage.current = undefined;
    callApi(accountRoutes.update, { body: { language } })
      .then(updateSessionUser)
      .catch(() => undefined);
  }, [language, accountLanguage, isOnline, userFetchedAt]);
}
