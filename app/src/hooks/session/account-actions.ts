import { accountRoutes } from "@waidkreis/contracts/routes/account";
import type { InputOf, Route } from "@waidkreis/contracts/routes/route";
import type { SignInProof } from "@waidkreis/contracts/schemas/account";
import { callApi } from "../../api/client";
import { confirm, notify } from "../../atoms/feedback-atoms";
import { outbox } from "../../atoms/outbox-atoms";
import { beginSession, endSession, updateSessionUser } from "../../atoms/session-atoms";
import { i18n } from "../../i18n";
import { send } from "../data/write";

export async function signIn(proof: SignInProof): Promise<void> {
  await beginSession(await callApi(accountRoutes.verify, { body: proof }));
}

/** Sends a write that changes the user or their group, and waits until the app follows. */
export async function changeAccount<R extends Route>(route: R, input?: InputOf<R>, success?: string): Promise<void> {
  await send(route, input, success);
  await updateSessionUser(await callApi(accountRoutes.me));
}

export async function signOut(): Promise<void> {
  const { t } = i18n;
  const count = (await outbox().reload()).length;
  const message = count > 0 ? t("account.signOut.unsent", { count }) : t("account.signOut.message");
  if (!(await confirm({ title: t("account.signOut.question"), message, confirmLabel: t("account.signOut.action") })))
    return;
  // Without a connection the token is still wiped here, and the session runs out unused.
  await callApi(accountRoutes.signOut, {}, { timeout: 3_000 }).catch(() => undefined);
  await endSession();
}

export async function deleteAccount(): Promise<void> {
  const box = outbox();
  await callApi(accountRoutes.remove);
  await endSession();
  for (const { id } of await box.reload()) await box.discard(id);
  notify(i18n.t("account.remove.done"));
}
