import { NOTICE_WAIT_SECONDS } from "@waidkreis/contracts/rules/notices";
import type { ReadNotices, UnreadNotices } from "@waidkreis/contracts/schemas/notices";
import { createBatchedLookup } from "../../infrastructure/batched-lookup";
import { listUnread, setRead } from "../../infrastructure/repositories/notice-repository";
import { listenForWakeUps, wake } from "../../infrastructure/wake-ups";
import type { Account, Context } from "../context";
import { digest } from "../secrets";

interface Wait {
  answer: Promise<UnreadNotices>;
  /** Stops waiting, and answers with what is known. */
  end(): void;
}

interface WaitingRoom {
  /** Answers as soon as the unread notices differ from `stamp`, or when the time is up. */
  waitForChange(account: Account, stamp: string | undefined): Wait;
  isClosed(): boolean;
  /** Answers everyone at once. */
  close(): Promise<void>;
}

// One push resumes the long polls of a whole group in the same event-loop iteration.
const findUnread = createBatchedLookup(listUnread);

async function getUnreadNotices({ db }: Context, userId: string): Promise<UnreadNotices> {
  const { count = 0, items = [] } = (await findUnread(db, userId)) ?? {};
  return { stamp: digest([count, ...items.map(({ id }) => id)].join()).slice(0, 16), count, items };
}

/** A waiting request costs a timer and two listeners. It holds no database connection. */
export function openWaitingRoom(context: Context): WaitingRoom {
  const wakeUps = listenForWakeUps(context.settings.DATABASE_URL, context.log);
  const waits = new Set<Wait["end"]>();
  let closed = false;

  function waitForChange({ id, groupId }: Account, stamp: string | undefined): Wait {
    let ended = closed;
    let rouse: ((lookAgain: boolean) => void) | undefined;
    const end = (): void => {
      ended = true;
      rouse?.(false);
    };
    const unsubscribe = wakeUps.subscribe(groupId ? [id, groupId] : [id], () => rouse?.(true));
    const timer = setTimeout(end, NOTICE_WAIT_SECONDS * 1000);
    waits.add(end);

    async function look(): Promise<UnreadNotices> {
      // Armed before the read, so that a wake-up during it is not missed.
      const roused = new Promise<boolean>((resolve) => (rouse = resolve));
      const unread = await getUnreadNotices(context, id);
      return unread.stamp === stamp && !ended && (await roused) ? look() : unread;
    }

    const answer = look().finally(() => {
      unsubscribe();
      clearTimeout(timer);
      waits.delete(end);
    });
    return { answer, end };
  }

  return {
    waitForChange,
    isClosed: () => closed,
    close() {
      closed = true;
      for (const end of waits) end();
      return wakeUps.close();
    },
  };
}

/** Also wakes the reader's other devices, so that their badges follow. */
export async function markRead({ db }: Context, reader: Account, which: ReadNotices): Promise<void> {
  await setRead(db, reader.id, which);
  await wake(db, [reader.id]);
}
