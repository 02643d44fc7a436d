import type { PushTopic } from "../schemas/account";
import type { PushKind } from "../schemas/notices";

/** How long the server holds a request for unread notices. Proxies commonly cut a silent one after 30 seconds. */
export const NOTICE_WAIT_SECONDS = 25;
export const NOTICE_KEEP_DAYS = 90;
/** How many unread notices come along with their count. */
export const NEWEST_UNREAD = 5;

export const TOPIC_OF: Record<PushKind, PushTopic> = { news: "news", document: "documents", venison: "venison" };
