import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import { urlOf } from "@waidkreis/contracts/routes/route";
import { pushedItemLink } from "@waidkreis/contracts/rules/notices";
import type { Mail } from "../../infrastructure/mail/mailer";
import type { MailedAlert } from "../../infrastructure/repositories/notice-repository";

const WORDS = {
  de: {
    news: "Neuer Beitrag",
    document: "Neues Dokument",
    venison: "Wildbret im Angebot",
    open: "In Waidkreis öffnen:",
    stop: "Du bekommst diese E-Mail, weil du Mitteilungen auch per E-Mail bestellt hast. Hier bestellst du sie ab:",
  },
  en: {
    news: "New post",
    document: "New document",
    venison: "Venison on offer",
    open: "Open it in Waidkreis:",
    stop: "You get this e-mail because you asked for alerts by e-mail too. You can stop them here:",
  },
};

export function alertMail(publicUrl: string, alert: MailedAlert, token: string): Mail {
  const words = WORDS[alert.language];
  const stopLink = `${publicUrl}/api${urlOf(noticeRoutes.stopMails, { query: { token } })}`;
  const paragraphs = [
    `${alert.groupName} · ${words[alert.kind]}`,
    alert.title,
    `${words.open}\n${pushedItemLink(publicUrl, alert.kind, alert.targetId)}`,
    `${words.stop}\n${stopLink}`,
  ];
  return {
    to: alert.email,
    subject: `${words[alert.kind]}: ${alert.title}`.replace(/\s+/g, " "),
    text: `${paragraphs.join("\n\n")}\n`,
    headers: {
      "List-Unsubscribe": `<${stopLink}>`,
      "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
      "Auto-Submitted": "auto-generated",
    },
  };
}
