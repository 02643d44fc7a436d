import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import type { FastifyReply } from "fastify";
import type { Account, Context } from "../../core/context";
import { mailStopPage, type MailStopStep } from "../../core/factories/mail-stop-page-factory";
import { Refusal } from "../../core/refusal";
import { findUserByStopToken } from "../../infrastructure/repositories/push-repository";
import { updateUser } from "../../infrastructure/repositories/user-repository";
import type { Router } from "../router";

const FORM_TYPES = ["application/x-www-form-urlencoded", "multipart/form-data"];
const PAGE_HEADERS = {
  "content-type": "text/html; charset=utf-8",
  "content-security-policy": "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'",
};

function renderPage(reply: FastifyReply, user: Account | undefined, step: MailStopStep): string {
  const { headers } = reply.request;
  if (!user && !headers.accept?.includes("text/html")) throw new Refusal("stopLinkUnknown");
  reply.status(user ? 200 : 404).headers(PAGE_HEADERS);
  if (user) return mailStopPage(user.language, step);
  return mailStopPage(headers["accept-language"]?.startsWith("en") ? "en" : "de", "unknown");
}

export function mailStopController({ handle, app }: Router, { db }: Context): void {
  handle(noticeRoutes.openMailStop, async ({ query, reply }) =>
    renderPage(reply, await findUserByStopToken(db, query.token), "question"),
  );

  // The page and a mail client's one-click unsubscribe (RFC 8058) both post a form. Its fields are ignored.
  app.addContentTypeParser(FORM_TYPES, { parseAs: "buffer" }, (_request, _form, done) => done(null));
  handle(noticeRoutes.stopMails, async ({ query, reply }) => {
    const user = await findUserByStopToken(db, query.token);
    if (user) await updateUser(db, user.id, { mailAlerts: false });
    return renderPage(reply, user, "stopped");
  });
}
