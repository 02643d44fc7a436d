import { abandoned } from "../attachment";
import { dropKeptFiles, listKeptFiles } from "../kept-files";
import { readAllStored, readStored, writeStored } from "../storage";
import { storedNamesOf, type OutboxItem } from "./outbox-item";

export const OUTBOX_PREFIX = "outbox:";

export interface OutboxStorage {
  /** Oldest first. */
  list(): Promise<OutboxItem[]>;
  find(id: string): Promise<OutboxItem | undefined>;
  save(item: OutboxItem): Promise<void>;
  /** Removes the item and its files. */
  remove(item: OutboxItem, keepFiles?: boolean): Promise<void>;
}

/** One key per item, under the user's id, so that tabs do not overwrite each other and users never meet. */
export function outboxStorage(userId: string): OutboxStorage {
  const prefix = `${OUTBOX_PREFIX}${userId}:`;
  return {
    list: async () => (await readAllStored<OutboxItem>(prefix)).sort((a, b) => a.queuedAt - b.queuedAt),
    find: (id) => readStored(prefix + id),
    save: (item) => writeStored(prefix + item.id, item),
    async remove(item, keepFiles) {
      await writeStored(prefix + item.id, undefined);
      if (!keepFiles && item.attachments.length > 0) await dropKeptFiles(storedNamesOf(item));
    },
  };
}

/** Drops files that were picked for a form which was never sent. */
export async function sweepKeptFiles(): Promise<void> {
  const everyonesItems = await readAllStored<OutboxItem>(OUTBOX_PREFIX);
  await dropKeptFiles(abandoned(await listKeptFiles(), new Set(everyonesItems.flatMap(storedNamesOf))));
}
