import { inviteLink, readableCode } from "@waidkreis/contracts/rules/invite-code";
import { LIMITS } from "@waidkreis/contracts/rules/limits";
import type { Language } from "@waidkreis/contracts/schemas/common";
import type { Mail } from "../../infrastructure/mail/mailer";

type Wording = Omit<Mail, "to">;

function wording(subject: string, ...paragraphs: string[]): Wording {
  return { subject, text: `${paragraphs.join("\n\n")}\n` };
}

export function signInMail(language: Language, link: string, code: string): Wording {
  return language === "de"
    ? wording(
        "Dein Anmeldelink für Waidkreis",
        "Waidmannsheil!",
        `Mit diesem Link meldest du dich bei Waidkreis an:\n${link}`,
        `Du liest diese E-Mail auf einem anderen Gerät? Dann gib in der App diesen Code ein:\n${code}`,
        `Link und Code gelten ${LIMITS.signInMinutes} Minuten und nur einmal. Gib sie nicht weiter. Wolltest du dich nicht anmelden, lösche diese E-Mail einfach.`,
      )
    : wording(
        "Your sign-in link for Waidkreis",
        "Hello!",
        `This link signs you in to Waidkreis:\n${link}`,
        `Reading this on another device? Enter this code in the app:\n${code}`,
        `The link and the code last ${LIMITS.signInMinutes} minutes and work once. Do not pass them on. If you did not ask to sign in, just delete this e-mail.`,
      );
}

export interface Invitation {
  name: string;
  inviter: string;
  groupName: string;
  code: string;
}

export function invitationMail(
  language: Language,
  publicUrl: string,
  { name, inviter, groupName, code }: Invitation,
): Wording {
  const link = inviteLink(publicUrl, code);
  return language === "de"
    ? wording(
        `Einladung: ${groupName} bei Waidkreis`,
        name ? `Hallo ${name},` : "Hallo,",
        `${inviter} lädt dich zu „${groupName}“ ein. In Waidkreis findest du Revierkarte, Ansitze, Strecke und Termine.`,
        `Öffne diesen Link und melde dich mit deiner E-Mail-Adresse an:\n${link}`,
        `Falls die App danach fragt, dein Einladungscode lautet:\n${readableCode(code)}`,
      )
    : wording(
        `Invitation: ${groupName} on Waidkreis`,
        name ? `Hello ${name},` : "Hello,",
        `${inviter} invites you to “${groupName}”. Waidkreis holds the territory map, stands, harvest and events.`,
        `Open this link and sign in with your e-mail address:\n${link}`,
        `If the app asks for it, your invite code is:\n${readableCode(code)}`,
      );
}
