import { folderStore } from "@waidkreis/backend/src/infrastructure/files/folder-store";
import { createServer, type Server, type ServerParts } from "@waidkreis/backend/src/server";
import { readSettings } from "@waidkreis/backend/src/settings";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import { scratchDatabase } from "./databases";
import { Mailbox } from "./mailbox";
import { peopleOf, type People } from "./people";

export interface ScratchOptions extends Partial<Omit<ServerParts, "settings" | "now">> {
  settings?: Record<string, string>;
  /** A migrated database to copy, which is faster than migrating. */
  template?: string;
}

export interface ScratchServer extends Server, People {
  mailbox: Mailbox;
  /** Stops the server's clock at that instant, or with none lets it follow the real one again. */
  setClock(instant?: string): void;
  /** Waits until no job is running or due. */
  jobsDone(): Promise<void>;
  /** Listens on a free loopback port, which becomes the public address. */
  listen(): Promise<string>;
  close(): Promise<void>;
}

/** The real backend on a database and a media folder of its own, both gone after `close`. */
export async function startScratchServer({
  template,
  settings: overrides,
  ...parts
}: ScratchOptions = {}): Promise<ScratchServer> {
  const database = await scratchDatabase(template);
  const settings = readSettings({
    DATABASE_URL: database.url,
    PUBLIC_URL: "http://localhost",
    SMTP_URL: "smtp://localhost",
    MAIL_FROM: "post@waidkreis.test",
    MEDIA_DIR: await mkdtemp(join(tmpdir(), "waidkreis-media-")),
    GROUP_FOUNDERS: "*",
    LOG_LEVEL: "error",
    ...overrides,
  });
  const mailbox = new Mailbox();
  let stoppedAt: string | undefined;
  const now = (): Date => new Date(stoppedAt ?? Date.now());
  const server = await createServer({
    settings,
    now,
    mailer: mailbox,
    files: await folderStore(settings.MEDIA_DIR),
    ...parts,
  });

  return {
    ...server,
    ...peopleOf(server, mailbox),
    mailbox,
    setClock: (instant) => void (stoppedAt = instant),
    async jobsDone() {
      const open = "select from graphile_worker.jobs where locked_at is not null or (run_at <= now() and attempts = 0)";
      while ((await server.context.db.$client.query(open)).rowCount) await setTimeout(20);
    },
    async listen() {
      settings.PUBLIC_URL = await server.app.listen({ host: "127.0.0.1", port: 0 });
      return settings.PUBLIC_URL;
    },
    async close() {
      const closing = server.app.close();
      server.app.server.closeAllConnections();
      await closing;
      await database.drop();
      await rm(settings.MEDIA_DIR, { recursive: true, force: true });
    },
  };
}
