import { withdrawNotices } from "@waidkreis/backend/src/core/services/notice-service";
import { deletePushCountsBefore } from "@waidkreis/backend/src/infrastructure/repositories/push-repository";
import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { documentRoutes } from "@waidkreis/contracts/routes/documents";
import { newsRoutes } from "@waidkreis/contracts/routes/news";
import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import type { InputOf } from "@waidkreis/contracts/routes/route";
import { setTimeout } from "node:timers/promises";
import { readClip } from "../media/clips";
import { drawPdf } from "../media/pdfs";
import { drawPicture } from "../media/pictures";
import { upload } from "../media/upload";
import type { Demo } from "./demo";

type File = { name: string; bytes: Uint8Array; poster?: Uint8Array };
type Post = InputOf<typeof newsRoutes.create>["body"] & { daysAgo: number; files?: Promise<File>[] };

async function picture(...motif: Parameters<typeof drawPicture>): Promise<File> {
  return { name: `${motif.join("-")}.jpg`, bytes: await drawPicture(...motif) };
}

async function pdf(...content: Parameters<typeof drawPdf>): Promise<File> {
  return { name: `${content[0]}.pdf`, bytes: await drawPdf(...content) };
}

async function boarClip(): Promise<File> {
  const { video, poster } = await readClip("boar");
  return { name: "wildkamera.mp4", bytes: video, poster };
}

const posts = (): Post[] => [
  {
    daysAgo: 3,
    pinned: true,
    pushed: true,
    title: "Drückjagd: Ablauf und Sicherheitsregeln",
    body: "Bitte sagt unter „Termine“ zu oder ab, damit wir die Stände einteilen können.\n\nMitzubringen sind Jagdschein, Schießnachweis und Warnkleidung. Geschossen wird nur mit Kugelfang, und niemand verlässt seinen Stand vor dem Ende des Treibens. Alles Weitere steht im Merkblatt.\n\nFragen gern an jagdleitung@example.org.",
    files: [
      picture("hide", "dawn"),
      picture("forest", "autumn"),
      picture("dog", "day"),
      pdf("Merkblatt zur Drückjagd", [
        { heading: "Vor dem Treiben" },
        "Jagdschein und Schießnachweis werden bei der Begrüßung geprüft. Geladen wird erst auf dem Stand.",
        { heading: "Auf dem Stand" },
        "Verständige dich mit deinen Nachbarn. Schieße nur mit gewachsenem Boden als Kugelfang.",
        { heading: "Danach" },
        "Markiere jeden Anschuss und melde ihn dem Ansteller. Niemand sucht auf eigene Faust nach.",
      ]),
    ],
  },
  {
    daysAgo: 1,
    pushed: true,
    title: "Holzeinschlag am Mühlenweg",
    body: "Das Forstamt arbeitet in den nächsten zwei Wochen zwischen Mühlenweg und Bach. Der Weg ist werktags gesperrt. Bitte fahrt über den Sandberg an.",
  },
  {
    daysAgo: 4,
    title: "Sauen an der Kirrung im Moor",
    body: "Die Wildkamera zeigt seit drei Nächten Schwarzwild, meist zwischen 22 und 1 Uhr. Wer ansitzen möchte, reserviert bitte vorher auf der Karte.",
    files: [boarClip()],
  },
  {
    daysAgo: 8,
    title: "Sammelbestellung: Saatgut für Blühstreifen",
    body: "Wir bestellen wieder gemeinsam eine mehrjährige Mischung. Der Hegering übernimmt die Hälfte der Kosten. Nennt mir bitte bis zum Monatsende eure Flächen.",
    files: [picture("flowers", "day"), picture("field", "day")],
  },
  {
    daysAgo: 12,
    title: "Fallwild beim Schwarzwild sofort melden",
    body: "Verendete Sauen bitte nicht berühren oder bewegen. Merkt euch den Fundort und ruft den ASP-Ansprechpartner an. Die Nummer steht unter „Kontakte“.",
    files: [
      pdf("Verhalten beim Fund", [
        "Abstand halten, den Hund anleinen und den Fundort festhalten.",
        "Den ASP-Ansprechpartner anrufen und seine Anweisungen abwarten. Danach Schuhe und Kleidung reinigen.",
      ]),
    ],
  },
  {
    daysAgo: 17,
    title: "Aika hat die Schweißprüfung bestanden",
    body: "Herzlichen Glückwunsch an Anke Rabeler und ihre Hündin! Damit haben wir ein weiteres geprüftes Gespann im Hegering.",
    files: [picture("dog", "autumn")],
  },
  {
    daysAgo: 24,
    title: "Die Kühlkammer läuft wieder",
    body: "Das Aggregat ist getauscht. Bitte hängt jedes Stück mit Wildmarke ein und hinterlasst den Raum sauber.",
  },
  {
    daysAgo: 33,
    title: "Danke für den Arbeitseinsatz",
    body: "Vierzehn Helfer, sechs neue Leitern und zwei gedeckte Kanzeln: Das kann sich sehen lassen. Dank auch an Marlies für die Erbsensuppe.",
    files: [picture("hide", "dusk")],
  },
  {
    daysAgo: 45,
    title: "Willkommen bei Waidkreis",
    body: "Ab heute findet ihr Neuigkeiten, Termine und die Revierkarte an einem Ort. Die Strecke meldet ihr direkt vom Stand, auch ohne Empfang.\n\nWaidmannsheil!",
    files: [picture("roeDeer", "dawn")],
  },
];

async function publish({ admin, member, at, asOf }: Demo, { daysAgo, files = [], ...post }: Post): Promise<void> {
  const attachments = await Promise.all(
    (await Promise.all(files)).map(async ({ name, bytes, poster }) => ({
      name,
      key: await upload(admin, bytes, poster),
    })),
  );
  await asOf(at(-daysAgo, "18:20"), async () => {
    const { id } = await admin.call(newsRoutes.create, { body: { ...post, attachments } });
    const hasArrived = async (): Promise<boolean> =>
      (await member.call(noticeRoutes.list)).items.some(({ targetId }) => targetId === id);
    // The clock stays stopped until the push is out, so that the notice bears that day too.
    while (post.pushed && !(await hasArrived())) await setTimeout(20);
  });
}

export async function seedNews(demo: Demo): Promise<void> {
  const { db } = demo.server.context;
  for (const post of posts()) await publish(demo, post);
  // The approvals and uploads are meant to be long past.
  const { items: documents } = await demo.admin.call(documentRoutes.list);
  await withdrawNotices(db, [demo.group.id, ...documents.map(({ id }) => id)]);
  // Whoever tries the demo has today's three pushes left.
  await deletePushCountsBefore(db, demo.day(1));
  // The other members are still to be asked.
  await demo.member.call(accountRoutes.update, { body: { mailAlerts: true } });
}
