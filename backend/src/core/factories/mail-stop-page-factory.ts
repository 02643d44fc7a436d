import type { Language } from "@waidkreis/contracts/schemas/common";

const WORDS = {
  de: {
    question: [
      "Keine Mitteilungen mehr per E-Mail?",
      "In der App siehst du weiterhin alles. Anmeldelinks kommen wie bisher.",
    ],
    stopped: ["E-Mails abbestellt", "In den Einstellungen der App kannst du sie jederzeit wieder einschalten."],
    unknown: [
      "Dieser Link gilt nicht",
      "Vielleicht ist er unvollständig. Du kannst die E-Mails auch in den Einstellungen der App abbestellen.",
    ],
    confirm: "E-Mails abbestellen",
    open: "Waidkreis öffnen",
  },
  en: {
    question: ["No more alerts by e-mail?", "You will still see everything in the app. Sign-in links come as before."],
    stopped: ["E-mails stopped", "You can turn them on again at any time in the app's settings."],
    unknown: ["This link is not valid", "It may be incomplete. You can also stop the e-mails in the app's settings."],
    confirm: "Stop the e-mails",
    open: "Open Waidkreis",
  },
};

const STYLE = `
:root { --page: #edf1eb; --card: #fcfdfb; --ink: #19211b; --accent: #1f4d36 }
@media (prefers-color-scheme: dark) { :root { --page: #0e0e0e; --card: #1c1c1c; --ink: #e0deda; --accent: #ee8a3f } }
body { margin: 12px; background: var(--page); color: var(--ink); font: 1rem/1.45 system-ui, sans-serif }
main { max-width: 400px; margin: 12vh auto; padding: 24px; border-radius: 5px; background: var(--card); text-align: center }
img { border-radius: 50% }
h1 { font-size: 1.375rem; line-height: 1.3 }
a, button { display: block; padding: 14px 0; font: inherit; font-weight: 600; color: var(--accent) }
button { width: 100%; border: 0; border-radius: 5px; background: var(--accent); color: var(--card); cursor: pointer }`;

export type MailStopStep = "question" | "stopped" | "unknown";

/** Served outside the app, so that it works in any browser without signing in. It holds nothing that a user typed. */
export function mailStopPage(language: Language, step: MailStopStep): string {
  const words = WORDS[language];
  const [title, text] = words[step];
  return `<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Waidkreis</title>
<style>${STYLE}</style>
<main>
<img src="/icon.png" alt="Waidkreis" width="64" height="64">
<h1>${title}</h1>
<p>${text}</p>
${step === "question" ? `<form method="post"><button>${words.confirm}</button></form>` : ""}
<a href="/">${words.open}</a>
</main>
</html>`;
}
