import { NavigationContainerRefContext } from "@react-navigation/native";
import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import { use, useEffect } from "react";
import { callApi } from "../../api/client";
import { useUnread } from "./use-unread";

/** A push counts as read once its item is opened: from the banner, a list or the link in a mail. */
export function useReadOnOpen(): void {
  const navigation = use(NavigationContainerRefContext);
  const unread = useUnread()?.items;

  useEffect(() => {
    function check(): void {
      const { id: opened } = (navigation?.getCurrentRoute()?.params ?? {}) as { id?: string };
      const ids = unread?.filter(({ topic, targetId }) => topic && targetId === opened).map(({ id }) => id);
      // Without a connection it simply stays unread.
      if (ids?.length) callApi(noticeRoutes.markRead, { body: { ids } }).catch(() => undefined);
    }
    check();
    return navigation?.addListener("state", check);
  }, [navigation, unread]);
}
