import { newsRoutes } from "@waidkreis/contracts/routes/news";
import type { NewsPost } from "@waidkreis/contracts/schemas/news";
import { pushedItemLink } from "@waidkreis/contracts/rules/notices";
import { servicesAtom } from "../../atoms/services-atoms";
import { store } from "../../atoms/store";
import { i18n } from "../../i18n";
import { shareText } from "../common/share-text";
import { deleteRecord } from "../data/record-writes";
import { sendOrQueue } from "../data/write";

/** The text goes along, since only members can open the link. */
export function shareNews({ id, title, body }: NewsPost): Promise<void> {
  const link = pushedItemLink(store.get(servicesAtom).serverUrl, "news", id);
  return shareText([title, body, link].filter(Boolean).join("\n\n"));
}

export async function togglePin({ id, title, pinned }: NewsPost): Promise<void> {
  const success = i18n.t(pinned ? "news.unpinDone" : "news.pinDone");
  await sendOrQueue(newsRoutes.update, { params: { id }, body: { pinned: !pinned } }, { label: title, success });
}

/** Asks first. Yields whether the post goes. */
export function removeNews({ id, title }: NewsPost): Promise<boolean> {
  const { t } = i18n;
  const question = { title: t("news.remove.title"), message: t("news.remove.message", { title }) };
  return deleteRecord(newsRoutes, id, { ...question, label: title });
}
