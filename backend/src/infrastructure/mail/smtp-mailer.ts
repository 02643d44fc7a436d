import { createTransport } from "nodemailer";
import type { Mailer } from "./mailer";

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({ url, connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
