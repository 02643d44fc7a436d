import type { Mail, Mailer } from "@waidkreis/backend/src/infrastructure/mail/mailer";
import { EventEmitter, once } from "node:events";

/** Keeps mails in memory instead of sending them. */
export class Mailbox implements Mailer {
  readonly mails: Mail[] = [];
  private readonly arrivals = new EventEmitter();

  async send(mail: Mail): Promise<void> {
    this.mails.push(mail);
    this.arrivals.emit(mail.to, mail);
  }

  /** Runs the action and waits for the next mail to that address. */
  async after(to: string, action: () => Promise<unknown>): Promise<Mail> {
    const [[mail]] = await Promise.all([once(this.arrivals, to, { signal: AbortSignal.timeout(30_000) }), action()]);
    return mail as Mail;
  }
}

export function secretsIn({ text }: Mail): { link: string; token: string; code: string } {
  const [link = "", token = ""] = /\S+#token=(\S+)/.exec(text) ?? [];
  return { link, token, code: /^\d{8}$/m.exec(text)?.[0] ?? "" };
}
