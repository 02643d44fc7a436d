import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { territoryRoutes } from "@waidkreis/contracts/routes/territories";
import type { FacilityType } from "@waidkreis/contracts/schemas/facilities";
import { drawPicture } from "../media/pictures";
import { upload } from "../media/upload";
import type { Person } from "../server/people";
import type { Demo } from "./demo";
import { HEATH_TERRITORIES, onHeath } from "./heath";

type Picture = Parameters<typeof drawPicture>;

interface Particulars {
  photos?: Picture[];
  checkedDaysAgo?: number;
  closedReason?: string;
  defect?: { description: string; photos?: Picture[] };
}

type Entry = [type: FacilityType, name: string, east: number, north: number, description?: string, more?: Particulars];

const FACILITIES: Entry[] = [
  [
    "hide",
    "Moorkanzel",
    0.75,
    -0.55,
    "Geschlossene Kanzel mit Blick auf die Moorwiese. Gut bei Westwind. Parken am Holzplatz, dann 200 m über den Pirschweg.",
    {
      photos: [
        ["hide", "dawn"],
        ["field", "day"],
        ["hide", "winter"],
      ],
    },
  ],
  ["hide", "Leiter am Holzplatz", 0.55, -0.72, "Offene Leiter. Nicht in Richtung Moorkanzel schießen."],
  [
    "hide",
    "Alte Eichenleiter",
    -0.95,
    -0.75,
    "Anlehnleiter an der dicken Eiche.",
    { closedReason: "Holm gerissen, Neubau beim nächsten Arbeitseinsatz", checkedDaysAgo: 20 },
  ],
  ["hide", "Dorfblick", 0.55, 0.95, "Kein Schuss nach Westen: Dort liegt das Dorf."],
  ["hide", "Wildackerkanzel", -0.3, -1.15, "Am Wildacker, für zwei Personen.", { photos: [["hide", "day"]] }],
  ["hide", "Wacholderkanzel", -1.9, 2.45, "Weiter Blick über die Heidefläche."],
  ["hide", "Schafstall", -0.95, 3.55, "Morgens zieht hier die Schnuckenherde durch."],
  ["hide", "Sandkuhle", -0.7, 1.9, "Guter Kugelfang nach Norden.", { checkedDaysAgo: 410 }],
  [
    "hide",
    "Torfstich",
    0.6,
    3.4,
    "Nur mit Gummistiefeln zu erreichen.",
    { defect: { description: "Die dritte Sprosse von unten ist morsch.", photos: [["hide", "autumn"]] } },
  ],
  ["hide", "Birkendamm", 1.75, 3.2],
  ["hide", "Kranichwiese", 2.5, 2.05, "Von März bis Juni bitte Abstand zum Brutplatz halten."],
  ["hide", "Grenzgraben", 1.25, 1.65],
  ["hide", "Immenzaun", 2.75, 0.85, "Am alten Bienenstand."],
  ["hide", "Rapsschlag", 2.95, -0.7, "Fahrbare Kanzel, steht bis zur Ernte hier."],
  ["hide", "Lange Schneise", 1.85, -0.65, "", { checkedDaysAgo: 385 }],
  ["hide", "Mühlenteich", 2.35, -2.05, "Auch für den Entenstrich."],
  ["hide", "Erlenbruch", 1.75, -3.35],
  ["hide", "Bachwiese", 0.3, -2.1, "Abends tritt das Rehwild früh aus."],
  ["hide", "Kanzel an der Försterwiese hinter dem Forellenteich", 0.15, -3.6],
  [
    "hide",
    "Fuhrenkanzel",
    -1.25,
    -3.3,
    "",
    { defect: { description: "Die Dachpappe ist lose, es regnet auf die Bank." } },
  ],
  ["hide", "Drückjagdbock 1", -2.35, -2.65],
  ["hide", "Drückjagdbock 2", -2.05, -2.85],
  ["hide", "Drückjagdbock 3", -1.7, -3.05],
  ["hide", "Drückjagdbock 4", -1.45, -1.6],
  ["hide", "Hünengrab", -2.75, 1.35, "Am Wochenende sind hier viele Wanderer unterwegs."],
  ["hide", "Heidekanzel", -2.95, -0.75, "", { photos: [["hide", "dusk"]] }],
  ["hide", "Brandschneise", -2.85, -1.55],
  ["bait", "Kirrung Moorwiese", 0.82, -0.49, "Höchstens ein Kilo Mais am Tag.", { photos: [["bait", "dusk"]] }],
  ["bait", "Kirrung Torfstich", 0.5, 3.32],
  ["bait", "Kirrung Erlenbruch", 1.66, -3.42],
  ["bait", "Kirrung Fuhrenkamp", -1.16, -3.38],
  ["trap", "Betonrohrfalle am Graben", 1.45, 1.85, "Mit Fangmelder. Wird morgens und abends kontrolliert."],
  ["trap", "Kastenfalle Mühlenteich", 2.6, -1.9, "Für Nutria und Waschbär."],
  ["trap", "Kastenfalle Feldscheune", 2.95, 1.05],
  [
    "camera",
    "Kamera Suhle",
    0.95,
    3.3,
    "Akkus zuletzt im Herbst getauscht.",
    {
      photos: [
        ["camera", "day"],
        ["boar", "night"],
      ],
    },
  ],
  ["camera", "Kamera Fernwechsel", -2.2, 0.75, "Hier wechselt das Rotwild in die Heide."],
  ["camera", "Kamera Dachsbau", -1.25, 3.4],
  ["camera", "Kamera Wildacker", -0.1, -1.2],
  [
    "other",
    "Jagdhütte",
    -1.05,
    0.05,
    "Treffpunkt und Streckenplatz. Den Schlüssel hat der Vorstand.",
    { photos: [["forest", "autumn"]] },
  ],
  ["other", "Wildkammer", 0.05, 0.8, "Kühlung für zwölf Stück. Bitte ins Buch eintragen."],
  ["other", "Salzlecke Hohe Heide", -3.1, -0.55],
  ["other", "Blühstreifen", 2.6, -0.85, "Mehrjährige Mischung, bitte nicht befahren."],
];

function uploadAll(person: Person, pictures: Picture[] = []): Promise<string[]> {
  return Promise.all(pictures.map(async (picture) => upload(person, await drawPicture(...picture))));
}

async function addFacility({ admin, member, day }: Demo, entry: Entry, index: number): Promise<void> {
  const [type, name, east, north, description, { photos, checkedDaysAgo, closedReason, defect } = {}] = entry;
  const photoKeys = await uploadAll(admin, photos);
  const { id: facilityId } = await admin.call(facilityRoutes.create, {
    body: { type, name, description, ...onHeath(east, north), photoKeys, closed: Boolean(closedReason), closedReason },
  });
  if (type === "hide") {
    const checkedOn = day(-(checkedDaysAgo ?? 250 + 7 * (index % 4)));
    await admin.call(facilityRoutes.recordCheck, {
      body: { facilityId, checkedOn, note: "Leiter, Boden und Brüstung geprüft." },
    });
  }
  if (defect) {
    const body = { facilityId, description: defect.description, photoKeys: await uploadAll(member, defect.photos) };
    await member.call(facilityRoutes.reportDefect, { body });
  }
}

export async function seedMap(demo: Demo): Promise<void> {
  await Promise.all([
    ...HEATH_TERRITORIES.map((body) => demo.admin.call(territoryRoutes.create, { body })),
    ...FACILITIES.map((entry, index) => addFacility(demo, entry, index)),
  ]);
}
