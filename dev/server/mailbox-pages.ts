import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { secretsIn } from "./mailbox";
import type { Stage } from "./stage";

function asHtml(text: string): string {
  return text
    .replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`)
    .replace(/https?:\/\/\S+/g, '<a href="$&">$&</a>');
}

export function serveMailbox({ app, nobody, mailbox }: Stage): void {
  app.get("/dev/mailbox", (_, reply) => {
    const mails = mailbox.mails.slice(-50).reverse();
    const articles = mails.map(
      ({ to, subject, text }) => `<h2>${asHtml(subject)}</h2><b>${asHtml(to)}</b><p>${asHtml(text)}</p><hr>`,
    );
    return reply.type("text/html; charset=utf-8").send(`<!doctype html><html lang="de"><title>Postfach</title>
      <meta name="viewport" content="width=device-width"><meta http-equiv="refresh" content="5">
      <style>body{font:16px system-ui;max-width:44em;margin:auto;padding:1em}p{white-space:pre-wrap;overflow-wrap:anywhere}</style>
      <h1>Postfach</h1>${articles.join("") || "Noch keine E-Mail."}`);
  });

  app.post<{ Params: { email: string } }>("/dev/link/:email", async ({ params: body }) => {
    return secretsIn(await mailbox.after(body.email, () => nobody.call(accountRoutes.requestLink, { body }))).token;
  });
}
