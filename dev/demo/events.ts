import { eventRoutes } from "@waidkreis/contracts/routes/events";
import type { NewReply } from "@waidkreis/contracts/schemas/events";
import type { Demo } from "./demo";

/** `replies` has one character per person, the admin first. A dot has not answered. */
const REPLIES: Record<string, NewReply> = {
  y: { answer: "yes" },
  g: { answer: "yes", guests: 1 },
  m: { answer: "maybe" },
  n: { answer: "no" },
};

export async function seedEvents({ admin, members, at }: Demo): Promise<void> {
  const events = [
    {
      title: "Arbeitseinsatz: Stände freischneiden",
      kind: "Revierarbeit",
      start: at(-5, "09:00"),
      end: at(-5, "14:00"),
      place: "Hof Lüdemann",
      replies: "yyyynn.yy.y",
    },
    {
      title: "Übungsschießen auf den laufenden Keiler",
      kind: "shootingDay",
      start: at(3, "14:00"),
      end: at(3, "17:00"),
      place: "Schießstand Krähenberg",
      description:
        "Hier bekommst du den Schießnachweis für die Drückjagd. Bitte Jagdschein und Gehörschutz mitbringen.",
      replies: "y.yym..yn..",
    },
    {
      title: "Drückjagd im Eichengrund",
      kind: "drivenHunt",
      start: at(9, "08:30"),
      end: at(9, "14:00"),
      place: "Treffpunkt Alte Försterei",
      description:
        "Begrüßung um 8:30 Uhr, Treiben von 10 bis 12:30 Uhr, danach Strecke legen und Schüsseltreiben.\n\n" +
        "Frei sind Frischlinge, Überläufer und weibliches Rehwild. Warnkleidung, Jagdschein und Schießnachweis sind Pflicht.",
      replies: "yygyygymny.",
    },
    {
      title: "Jägerball",
      kind: "ball",
      start: at(23, "19:30"),
      end: at(24, "02:00"),
      place: "Saal im Heidekrug",
      description: "Mit Wildbuffet, Tombola und unserer Bläsergruppe. Karten gibt es bei Anke.",
      replies: "gmg.g..g...",
    },
    {
      title: "Jahreshauptversammlung",
      kind: "generalMeeting",
      start: at(43, "19:00"),
      end: at(43, "22:00"),
      place: "Gasthaus Zur Eiche",
      description: "1. Bericht des Hegeringleiters\n2. Streckenbericht\n3. Kassenbericht\n4. Wahlen\n5. Verschiedenes",
      replies: "y...y......",
    },
    {
      title: "75 Jahre Hegering Eichengrund",
      kind: "anniversary",
      allDay: true,
      start: at(86, "00:00"),
      end: at(88, "00:00"),
      place: "Festwiese am Mühlenteich",
      replies: "",
    },
  ];

  for (const { replies, ...event } of events) {
    const { id } = await admin.call(eventRoutes.create, { body: event });
    await Promise.all(
      [admin, ...members].map((person, index) => {
        const body = REPLIES[replies.charAt(index)];
        return body && person.call(eventRoutes.reply, { params: { id }, body });
      }),
    );
  }
  await admin.call(eventRoutes.subscribe);
}
