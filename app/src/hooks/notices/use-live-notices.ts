import type { Notice } from "@waidkreis/contracts/schemas/notices";
import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";
import { queryClient, refreshResources } from "../../api/queries";
import { servicesAtom } from "../../atoms/services-atoms";
import { noteHeard } from "./background-alerts";
import { NOTICE_KINDS } from "./notice-kinds";
import { keepUnread } from "./use-unread";

const BANNER_MS = 12_000;

/** Also fetches the lists that no open screen shows, so that what was announced reads once the signal is gone. */
async function catchUp(resources: string[]): Promise<void> {
  await refreshResources(resources);
  const unseenLists = queryClient.getQueryCache().findAll({
    type: "inactive",
    predicate: ({ queryKey, options }) =>
      resources.includes(String(queryKey[0])) && queryKey.at(-1) === "pages" && Boolean(options.queryFn),
  });
  await Promise.allSettled(unseenLists.map((list) => list.fetch()));
}

/** Refreshes what each arriving notice is about. Yields the alert to show, until it is read, withdrawn or old. */
export function useLiveNotices(): { alert: Notice | undefined; dismiss(): void } {
  const { push } = useAtomValue(servicesAtom);
  const [alert, setAlert] = useState<Notice>();

  useEffect(
    () =>
      push.onReceive(({ arrived, unread }) => {
        keepUnread(unread);
        if (unread.items[0]) void noteHeard(unread.items[0]);
        void catchUp(["notices", ...arrived.flatMap(({ kind }) => NOTICE_KINDS[kind].outdates)]);
        setAlert((shown) => arrived.find((notice) => notice.alert) ?? unread.items.find(({ id }) => id === shown?.id));
      }),
    [push],
  );

  useEffect(() => {
    if (!alert) return;
    const timer = setTimeout(() => setAlert(undefined), BANNER_MS);
    return () => clearTimeout(timer);
  }, [alert]);

  return { alert, dismiss: () => setAlert(undefined) };
}
