import { markedSeats, type MarkedSeat } from "@waidkreis/contracts/rules/hunt-plan";
import { isNearby, NEARBY_METRES, neighboursOf } from "@waidkreis/contracts/rules/neighbours";
import type { Shape } from "@waidkreis/contracts/rules/polygon";
import { clockOf, millis, type Moment } from "@waidkreis/contracts/rules/time";
import type { Language } from "@waidkreis/contracts/schemas/common";
import type { Contact } from "@waidkreis/contracts/schemas/contacts";
import type { GroupEvent } from "@waidkreis/contracts/schemas/events";
import type { Facility } from "@waidkreis/contracts/schemas/facilities";
import type { Reservation } from "@waidkreis/contracts/schemas/reservations";
import type { Content, TableCell } from "pdfmake/interfaces";
import { PDF_TABLE, type PdfDefinition } from "../../infrastructure/pdf/pdf-writer";
import { MAP_WIDTH, planMap } from "./plan-map-factory";

interface PlanSheet {
  event: Pick<GroupEvent, "title" | "place" | "start" | "end">;
  seats: Reservation[];
  facilities: Facility[];
  territories: Shape[];
  dogHandlers: Contact[];
  language: Language;
  timeZone: string;
  madeAt: Moment;
}

const WORDS = {
  de: {
    locale: "de-DE",
    title: "Standplan",
    standColumns: ["", "Stand", "Schütze", "Nachbarstände"],
    guestOf: "Gast von",
    empty: "Es ist noch kein Stand vergeben.",
    legend: `Fett: Nachbarn bis ${NEARBY_METRES} m. Die Skizze zeigt keine Schussbereiche; es gilt die Einweisung am Stand.`,
    printed: "Gedruckt:",
    tracking: "Nachsuche",
    contactColumns: ["Nachsuchenführer", "Telefon", "Hinweis"],
    noHandler: "In den Kontakten steht noch kein Nachsuchenführer.",
    emergency: "Notruf 112",
    compass: { n: "N", ne: "NO", e: "O", se: "SO", s: "S", sw: "SW", w: "W", nw: "NW" },
  },
  en: {
    locale: "en-GB",
    title: "Stand plan",
    standColumns: ["", "Stand", "Hunter", "Neighbouring stands"],
    guestOf: "Guest of",
    empty: "No stand has been assigned yet.",
    legend: `Bold: neighbours within ${NEARBY_METRES} m. The sketch shows no fields of fire; follow the briefing at the stand.`,
    printed: "Printed:",
    tracking: "Tracking wounded game",
    contactColumns: ["Tracking-dog handler", "Phone", "Note"],
    noHandler: "The contacts list no tracking-dog handler yet.",
    emergency: "Emergency number 112",
    compass: { n: "N", ne: "NE", e: "E", se: "SE", s: "S", sw: "SW", w: "W", nw: "NW" },
  },
};

type Words = (typeof WORDS)[Language];

// A row is never split, so it has to fit on a page.
const MOST_NEIGHBOURS = 60;
const NOTE_START = /^(.{200}).+/u;

function table(widths: number[], headings: string[], rows: TableCell[][]): Content {
  const head = headings.map((text) => ({ text, style: "tableHead" }));
  return {
    layout: PDF_TABLE,
    fontSize: 10,
    table: { headerRows: 1, dontBreakRows: true, widths, body: [head, ...rows] },
  };
}

function standRow(seat: MarkedSeat, all: MarkedSeat[], words: Words): TableCell[] {
  const note = (text: string): Content => ({ text, style: "note" });
  const neighbours = neighboursOf(
    seat,
    all.filter((other) => other !== seat),
  ).slice(0, MOST_NEIGHBOURS);
  return [
    { text: seat.mark, bold: true, alignment: "center" },
    { stack: [seat.facilityName, note(`${seat.lat.toFixed(5)}, ${seat.lng.toFixed(5)}`)] },
    seat.guestName ? { stack: [seat.guestName, note(`${words.guestOf} ${seat.userName}`)] } : seat.userName,
    {
      fontSize: 9,
      text: neighbours.map((other) => ({
        text: `${[`(${other.mark})`, other.metres, "m", words.compass[other.direction]].join("\u00a0")}    `,
        bold: isNearby(other),
      })),
    },
  ];
}

function standSection({ seats, facilities, territories }: PlanSheet, words: Words): Content {
  const marked = markedSeats(seats, facilities);
  if (marked.length === 0) return words.empty;
  return [
    { svg: planMap(marked, territories), width: MAP_WIDTH, marginBottom: 12 },
    table(
      [22, 128, 118, 215],
      words.standColumns,
      marked.map((seat) => standRow(seat, marked, words)),
    ),
    { text: words.legend, style: "note", marginTop: 6 },
  ];
}

function trackingSection({ dogHandlers }: PlanSheet, words: Words): Content {
  const rows = dogHandlers.map(({ name, phone, note }) => [
    name,
    { text: phone.replace(/[,;]\s*(?=[\d+(])/g, "\n"), bold: true },
    note.replace(/\s+/g, " ").replace(NOTE_START, "$1 …"),
  ]);
  return {
    // What cannot break is dropped when it outgrows a page.
    unbreakable: rows.length <= 4,
    stack: [
      { text: words.tracking, style: "heading" },
      rows.length > 0 ? table([158, 118, 215], words.contactColumns, rows) : words.noHandler,
      { text: words.emergency, style: "heading" },
    ],
  };
}

export function planPdf(sheet: PlanSheet): PdfDefinition {
  const { event, seats, language, timeZone, madeAt } = sheet;
  const words = WORDS[language];
  const { start, end } = seats[0] ?? event;
  const date = (moment: Moment, style: Intl.DateTimeFormatOptions): string =>
    new Intl.DateTimeFormat(words.locale, { ...style, timeZone }).format(millis(moment));
  const hours = `${clockOf(start, timeZone)}–${clockOf(end, timeZone)}`;
  return {
    title: `${words.title} · ${event.title}`,
    subtitle: [date(start, { dateStyle: "full" }), hours, event.place].filter(Boolean).join(" · "),
    language,
    content: [
      standSection(sheet, words),
      trackingSection(sheet, words),
      { text: `${words.printed} ${date(madeAt, { dateStyle: "medium", timeStyle: "short" })}`, style: "note" },
    ],
  };
}
