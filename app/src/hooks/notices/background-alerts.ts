import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import type { Notice } from "@waidkreis/contracts/schemas/notices";
import { callApi } from "../../api/client";
import { storedAtomsLoaded } from "../../atoms/stored-atom";
import { i18n } from "../../i18n";
import { defineBackgroundCheck, raiseSystemAlert } from "../../services/push/system-alerts";
import { readStored, writeStored } from "../../services/storage";
import { readToken } from "../../services/token-store";

const HEARD_UNTIL = "notices-heard-until";

async function heardUntil(): Promise<string> {
  return (await readStored<string>(HEARD_UNTIL)) ?? "";
}

/** The system raises no alert for this notice or an older one. */
export async function noteHeard({ createdAt }: Notice): Promise<void> {
  if (createdAt > (await heardUntil())) await writeStored(HEARD_UNTIL, createdAt);
}

async function raiseMissedAlerts(): Promise<void> {
  const [token, since] = await Promise.all([readToken(), heardUntil(), storedAtomsLoaded()]);
  if (!token) return;
  const { items } = await callApi(noticeRoutes.list, {}, { token });
  const missed = items.filter(({ alert, read, createdAt }) => alert && !read && createdAt > since);
  for (const notice of missed.reverse()) {
    await raiseSystemAlert(notice, i18n.t(`notices.kinds.${notice.kind}`));
    await noteHeard(notice);
  }
}

/** For the entry point. */
export function alertInBackground(): void {
  defineBackgroundCheck(raiseMissedAlerts);
}
