import { documentRoutes } from "@waidkreis/contracts/routes/documents";
import { drawPdf, type Block } from "../media/pdfs";
import { drawPicture } from "../media/pictures";
import { upload } from "../media/upload";
import type { Demo } from "./demo";

function blanks(...labels: string[]): Block {
  return [["Angabe", "Bitte ausfüllen"], ...labels.map((label) => [`${label}\n `, ""])];
}

const PAPERS: { folder: string; title: string; daysAgo: number; blocks: Block[] }[] = [
  {
    folder: "Formulare",
    title: "Begleitschein für Trichinenproben",
    daysAgo: 210,
    blocks: [
      "Bitte für jedes Stück Schwarzwild einen eigenen Schein ausfüllen und mit der Probe abgeben.",
      blanks(
        "Wildmarke",
        "Revier",
        "Erleger",
        "Erlegt am",
        "Altersklasse",
        "Gewicht aufgebrochen",
        "Telefon",
        "Unterschrift",
      ),
      "Das Stück darf erst abgegeben werden, wenn das Ergebnis vorliegt.",
    ],
  },
  {
    folder: "Jagd- und Schonzeiten",
    title: "Vereinbarte Jagdzeiten im Hegering",
    daysAgo: 150,
    blocks: [
      "Diese Zeiten haben die Revierinhaber untereinander vereinbart. Verbindlich ist allein die Verordnung des Landes.",
      { heading: "Schalenwild" },
      [
        ["Wildart", "Altersklasse", "Bejagung"],
        ["Rehwild", "Rehbock, Jährling", "1. Mai bis 15. Oktober"],
        ["Rehwild", "Schmalreh", "1. Mai bis 31. Januar"],
        ["Rehwild", "Ricke, Kitz", "1. September bis 31. Januar"],
        ["Rotwild", "Hirsch, Alttier, Kalb", "1. August bis 31. Januar"],
        ["Damwild", "Hirsch, Alttier, Kalb", "1. September bis 31. Januar"],
        ["Schwarzwild", "Frischling, Überläufer", "ganzjährig"],
      ],
      { heading: "Elterntierschutz" },
      "Führende Stücke werden geschont, bis die Jungtiere selbstständig sind. Im Zweifel bleibt der Finger gerade.",
    ],
  },
  {
    folder: "Förderanträge",
    title: "Zuschuss für Wildwarnreflektoren und Biotopverbesserungsmaßnahmen",
    daysAgo: 64,
    blocks: [
      "Der Hegering übernimmt die Hälfte der Materialkosten, höchstens 300 Euro je Revier und Jagdjahr.",
      blanks("Revier", "Antragsteller", "Maßnahme", "Lage der Fläche", "Kosten laut Angebot", "Datum und Unterschrift"),
    ],
  },
  {
    folder: "Blühstreifen",
    title: "Merkblatt: Blühstreifen anlegen",
    daysAgo: 23,
    blocks: [
      "Mehrjährige Blühstreifen geben Rebhuhn, Fasan und Feldhase Äsung und Deckung, auch im Winter.",
      { heading: "Die richtige Fläche" },
      "Sonnig, abseits von Straßen und möglichst breit: Schmale Streifen sucht der Fuchs in einem Gang ab.",
      { heading: "Durch das Jahr" },
      [
        ["Zeit", "Arbeit"],
        ["Februar", "Fläche mit dem Landwirt absprechen, Saatgut bestellen"],
        ["April", "Flach säen und anwalzen"],
        ["Mai bis August", "Brut- und Setzzeit: nicht befahren"],
        ["Winter", "Stehen lassen"],
      ],
    ],
  },
  {
    folder: "Formulare",
    title: "Standkarte für die Drückjagd",
    daysAgo: 2,
    blocks: [
      { heading: "Sicherheit" },
      "Warnkleidung tragen. Erst auf dem Stand laden und ihn vor dem Ende des Treibens nicht verlassen. Kugelfang ist nur der gewachsene Boden.",
      blanks("Name", "Stand", "Ansteller"),
      { heading: "Gesehen und beschossen" },
      [
        ["Uhrzeit", "Wildart", "Anzahl", "Schüsse", "Liegt?"],
        ...Array.from({ length: 24 }, () => Array(5).fill(" \n ")),
      ],
    ],
  },
];

export async function seedDocuments({ admin, asOf, at }: Demo): Promise<void> {
  async function add(folder: string, title: string, daysAgo: number, file: Buffer): Promise<void> {
    const body = { folder, title, fileKey: await upload(admin, file) };
    await asOf(at(-daysAgo, "18:30"), () => admin.call(documentRoutes.create, { body }));
  }
  await add("Blühstreifen", "Blühstreifen am Mühlenweg im zweiten Jahr", 220, await drawPicture("flowers", "dawn"));
  for (const { folder, title, daysAgo, blocks } of PAPERS)
    await add(folder, title, daysAgo, await drawPdf(title, blocks));
}
