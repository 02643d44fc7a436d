import type { PushTopic } from "../schemas/account";
import type { Notice, PushKind, UnreadNotices } from "../schemas/notices";
import { iso, millis, MINUTE_MS, type Moment } from "./time";

/** How long the server holds a request for unread notices. Proxies commonly cut a silent one after 30 seconds. */
export const NOTICE_WAIT_SECONDS = 25;
export const NOTICE_KEEP_DAYS = 90;
/** How many unread notices come along with their count. */
export const NEWEST_UNREAD = 5;

export const TOPIC_OF: Record<PushKind, PushTopic> = { news: "news", document: "documents", venison: "venison" };

const PAGE_OF: Record<PushKind, string> = { news: "news/posts", document: "more/documents", venison: "board/entries" };

export function pushedItemLink(publicUrl: string, kind: PushKind, id: string): string {
  return `${publicUrl}/${PAGE_OF[kind]}/${id}`;
}

/** What is new in the second of two answers. With no first one, that is what came in the last minute. */
export function arrivals(before: UnreadNotices | undefined, after: UnreadNotices, now: Moment): Notice[] {
  if (!before) return after.items.filter(({ createdAt }) => createdAt > iso(millis(now) - MINUTE_MS));
  // Older ones that the first answer had no room for move up as others are read.
  const cutOff = before.count > before.items.length ? (before.items.at(-1)?.createdAt ?? "") : "";
  return after.items.filter(({ id, createdAt }) => createdAt > cutOff && !before.items.some((old) => old.id === id));
}
