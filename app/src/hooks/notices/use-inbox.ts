import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import type { Notice } from "@waidkreis/contracts/schemas/notices";
import { useEffect, useState } from "react";
import { callApi } from "../../api/client";
import { useList, type Read } from "../data/use-read";

/** Seeing the inbox reads it. What was unread keeps its mark for as long as the screen is open. */
export function useInbox(): Read<Notice[]> {
  const list = useList(noticeRoutes.list);
  const [marked, setMarked] = useState<string[]>([]);
  const unread = list.data?.filter(({ read }) => !read) ?? [];
  const unmarked = unread.map(({ id }) => id).filter((id) => !marked.includes(id));
  if (unmarked.length > 0) setMarked([...marked, ...unmarked]);
  const until = unread[0]?.createdAt;

  useEffect(() => {
    // After a failure it is tried again when the list next loads.
    if (until) callApi(noticeRoutes.markRead, { body: { until } }).catch(() => undefined);
  }, [until, list.updatedAt]);

  return { ...list, data: list.data?.map((notice) => ({ ...notice, read: !marked.includes(notice.id) })) };
}
