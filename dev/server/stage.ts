import { openFileStore } from "@waidkreis/backend/src/infrastructure/files/open-file-store";
import { createTaskWorker } from "@waidkreis/backend/src/infrastructure/task-worker";
import { createServer, type Server, type ServerParts } from "@waidkreis/backend/src/server";
import { readSettings } from "@waidkreis/backend/src/settings";
import { Mailbox } from "./mailbox";
import { peopleOf, type People } from "./people";

export interface Stage extends Server, People {
  mailbox: Mailbox;
  /** Stops the server's clock at that instant, or with none lets it follow the real one again. */
  setClock(instant?: string): void;
}

const DEFAULTS = {
  SMTP_URL: "smtp://localhost",
  MAIL_FROM: "post@waidkreis.test",
  GROUP_FOUNDERS: "*",
  LOG_LEVEL: "error",
};

/** The real backend, with a mailbox in place of SMTP and a clock that can be stopped. */
export async function createStage(
  environment: Record<string, string | undefined>,
  parts: Partial<ServerParts> = {},
): Promise<Stage> {
  const settings = readSettings({ ...DEFAULTS, ...environment });
  const mailbox = new Mailbox();
  let stoppedAt: string | undefined;
  const now = (): Date => new Date(stoppedAt ?? Date.now());
  const server = await createServer({
    settings,
    now,
    mailer: mailbox,
    files: await openFileStore(settings),
    importWorker: createTaskWorker(new URL("./import-worker.js", import.meta.url)),
    ...parts,
  });
  return { ...server, ...peopleOf(server, mailbox), mailbox, setClock: (instant) => void (stoppedAt = instant) };
}
