import type { ServerParts } from "@waidkreis/backend/src/server";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import { scratchDatabase } from "./databases";
import { createStage, type Stage } from "./stage";

export interface ScratchOptions extends Partial<Omit<ServerParts, "settings" | "now">> {
  settings?: Record<string, string>;
  /** A migrated database to copy, which is faster than migrating. */
  template?: string;
}

export interface ScratchServer extends Stage {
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
  const MEDIA_DIR = await mkdtemp(join(tmpdir(), "waidkreis-media-"));
  const server = await createStage(
    { DATABASE_URL: database.url, PUBLIC_URL: "http://localhost", MEDIA_DIR, ...overrides },
    parts,
  );
  const { settings } = server.context;

  return {
    ...server,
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
