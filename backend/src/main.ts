import { existsSync } from "node:fs";
import { openFileStore } from "./infrastructure/files/open-file-store";
import { smtpMailer } from "./infrastructure/mail/smtp-mailer";
import { WEB_BUILD_DIR } from "./paths";
import { createServer } from "./server";
import { readSettings, SettingError } from "./settings";

try {
  const settings = readSettings(process.env);
  const { app } = await createServer({
    settings,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    files: await openFileStore(settings),
    webDir: existsSync(WEB_BUILD_DIR) ? WEB_BUILD_DIR : undefined,
  });
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void app.close());
  await app.listen({ port: settings.PORT, host: settings.HOST });
} catch (error) {
  if (!(error instanceof SettingError)) throw error;
  console.error(error.message);
  process.exit(1);
}
