import type { ScratchServer } from "@waidkreis/dev/server/scratch-server";
import { simpleParser } from "mailparser";
import { spawn } from "node:child_process";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { SMTPServer } from "smtp-server";

const MAIN = fileURLToPath(new URL("../../src/main.ts", import.meta.url));

/** The production entry as a process of its own, on a scratch server's database, media folder and mailbox. */
export async function startSecondProcess({ context: { settings }, mailbox }: ScratchServer) {
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const { subject = "", text = "" } = await simpleParser(stream);
      for (const { address } of envelope.rcptTo) await mailbox.send({ to: address, subject, text });
      done();
    },
  }).listen(0, "127.0.0.1");
  await once(smtp, "listening");

  const { DATABASE_URL, PUBLIC_URL, MAIL_FROM, MEDIA_DIR } = settings;
  const SMTP_URL = `smtp://127.0.0.1:${(smtp.address() as AddressInfo).port}`;
  const own = { DATABASE_URL, PUBLIC_URL, MAIL_FROM, MEDIA_DIR, SMTP_URL };
  const child = spawn(process.execPath, ["--import", "tsx", MAIN], {
    env: { ...process.env, ...own, HOST: "127.0.0.1", PORT: "0", LOG_LEVEL: "info" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit").finally(() => smtp.close());
  const url = await new Promise<string>((resolve, reject) => {
    void exited.then(() => reject(new Error("The backend did not start.")));
    createInterface(child.stdout).on("line", (line) => {
      const address = /listening at (http[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
  });

  return {
    url,
    pid: child.pid,
    /** Asks it to shut down, and returns its exit code. */
    async stop(): Promise<number | null> {
      child.kill("SIGTERM");
      return (await exited)[0];
    },
  };
}
