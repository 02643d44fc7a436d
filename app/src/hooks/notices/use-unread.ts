import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import type { UnreadNotices } from "@waidkreis/contracts/schemas/notices";
import { queryClient, readQuery, type Tagged } from "../../api/queries";
import { useRead } from "../data/use-read";

export function keepUnread(answer: UnreadNotices): void {
  queryClient.setQueryData<Tagged>(readQuery(noticeRoutes.unread).queryKey, { answer });
}

/** What the push gateway delivered last. It asks the server nothing. */
export function useUnread(): UnreadNotices | undefined {
  return useRead(noticeRoutes.unread, {}, { enabled: false }).data;
}
