import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { pushTopic, type PushTopic } from "@waidkreis/contracts/schemas/account";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { callApi } from "../../api/client";
import { servicesAtom } from "../../atoms/services-atoms";
import { sessionAtom, updateSessionUser } from "../../atoms/session-atoms";
import { store } from "../../atoms/store";
import { systemAlertsBlocked } from "../../services/push/system-alerts";
import { changeAccount } from "../session/account-actions";

let lastChange: Promise<void> | undefined;

/** The whole list is sent, so two switches flipped in quick succession take turns. */
export function followTopic(topic: PushTopic, follow: boolean): Promise<void> {
  lastChange = Promise.allSettled([lastChange]).then(async () => {
    const followed = store.get(sessionAtom)?.user.pushOptIns ?? [];
    const topics = pushTopic.options.filter((each) => (each === topic ? follow : followed.includes(each)));
    await store.get(servicesAtom).push.setTopics(topics);
    await updateSessionUser(await callApi(accountRoutes.me));
  });
  return lastChange;
}

export function chooseMailAlerts(mailAlerts: boolean, success?: string): Promise<void> {
  return changeAccount(accountRoutes.update, { body: { mailAlerts } }, success);
}

/** Checked again on return from the system's settings. */
export function useSystemAlertsBlocked(): boolean {
  const [blocked, setBlocked] = useState(false);
  useEffect(() => {
    const check = (): void => void systemAlertsBlocked().then(setBlocked);
    check();
    const subscription = AppState.addEventListener("change", check);
    return () => subscription.remove();
  }, []);
  return blocked;
}
