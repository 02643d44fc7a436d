import type { Mailbox } from "@waidkreis/dev/server/mailbox";
import { simpleParser } from "mailparser";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback that hands what it gets to a mailbox. While `down` it turns everyone away. */
export async function startSmtpInbox(mailbox: Mailbox) {
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onConnect: (_, done) => done(inbox.down ? new Error("Down for maintenance") : undefined),
    async onData(stream, { envelope }, done) {
      const { subject = "", text = "" } = await simpleParser(stream);
      for (const { address } of envelope.rcptTo) await mailbox.send({ to: address, subject, text });
      done();
    },
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  const inbox = {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    down: false,
    close: () => server.close(),
  };
  return inbox;
}
