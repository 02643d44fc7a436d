import type { ScratchServer } from "@waidkreis/dev/server/scratch-server";
import { startProcess } from "./backend-process";
import { startSmtpInbox } from "./smtp-inbox";

/** Starts the built backend as a child process, on the scratch server's database, media directory and mailbox. */
export async function startSecondProcess(
  { context, mailbox }: ScratchServer,
  settings: Record<string, string> = {},
): ReturnType<typeof startProcess> {
  const { DATABASE_URL, PUBLIC_URL, MAIL_FROM, MEDIA_DIR } = context.settings;
  const smtp = await startSmtpInbox(mailbox);
  const backend = await startProcess({
    DATABASE_URL,
    PUBLIC_URL,
    MAIL_FROM,
    MEDIA_DIR,
    SMTP_URL: smtp.url,
    ...settings,
  });
  return { ...backend, stop: (signal) => backend.stop(signal).finally(smtp.close) };
}
