import { legalPage } from "@waidkreis/contracts/schemas/operations";
import type { FastifyInstance } from "fastify";
import { existsSync } from "node:fs";
import { openFileStore } from "./infrastructure/files/open-file-store";
import { readLegalText } from "./infrastructure/legal-texts";
import { smtpMailer } from "./infrastructure/mail/smtp-mailer";
import { createTaskWorker } from "./infrastructure/task-worker";
import { WEB_BUILD_DIR } from "./paths";
import { createServer } from "./server";
import { readSettings, SettingError, unusable } from "./settings";

const GRACE_MS = 20_000;

/** Lets running requests and jobs finish. A transfer that outlasts the grace is cut, and its client tries again. */
function shutDown(app: FastifyInstance): void {
  setInterval(() => app.server.closeIdleConnections(), 100).unref();
  setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
  void app.close();
}

try {
  const settings = readSettings(process.env);
  for (const page of legalPage.options)
    await readLegalText(settings.LEGAL_DIR, page, "de").catch(unusable("LEGAL_DIR"));
  const { app } = await createServer({
    settings,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    files: await openFileStore(settings).catch(unusable(settings.S3_URL ? "S3_URL" : "MEDIA_DIR")),
    importWorker: createTaskWorker(new URL("./import-worker.js", import.meta.url)),
    webDir: existsSync(WEB_BUILD_DIR) ? WEB_BUILD_DIR : undefined,
  });
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => shutDown(app));
  await app.listen({ port: settings.PORT, host: settings.HOST }).catch(unusable("PORT or HOST"));
} catch (error) {
  if (!(error instanceof SettingError)) throw error;
  console.error(error.message);
  process.exit(1);
}
