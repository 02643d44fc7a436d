import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import type { InputOf } from "@waidkreis/contracts/routes/route";
import { territoryRoutes } from "@waidkreis/contracts/routes/territories";
import { territoryAt } from "@waidkreis/contracts/rules/polygon";
import { seasonLabel, seasonYearOf } from "@waidkreis/contracts/rules/season";
import type { Species } from "@waidkreis/contracts/rules/species";
import { DAY_MS, dayOf, instantAt, iso, millis } from "@waidkreis/contracts/rules/time";
import type { HarvestReport } from "@waidkreis/contracts/schemas/harvest";
import type { Demo } from "./demo";
import { onHeath } from "./heath";

type Facts = Omit<InputOf<typeof harvestRoutes.create>["body"], "at">;
/** Months since 1 April. */
type OpenSeason = [from: number, to: number];
type Bag = [
  Species,
  ageClass: string,
  OpenSeason,
  kg: number | null,
  target: number | null,
  last: number,
  current: number,
];

const BAGS: Bag[] = [
  ["roeDeer", "kid", [5, 10], 9, 20, 18, 11],
  ["roeDeer", "yearling", [0, 5], 13, 10, 10, 7],
  ["roeDeer", "yearlingDoe", [0, 2], 12, 10, 9, 8],
  ["roeDeer", "buck", [0, 6], 17, 12, 12, 12],
  ["roeDeer", "doe", [5, 10], 15, 14, 13, 9],
  ["redDeer", "calf", [4, 10], 42, 4, 3, 2],
  ["redDeer", "youngStag", [4, 10], 98, 2, 2, 1],
  ["redDeer", "oldStag", [4, 10], 150, 0, 0, 0],
  ["redDeer", "hind", [5, 10], 68, 3, 2, 1],
  ["wildBoar", "piglet", [2, 12], 24, null, 12, 14],
  ["wildBoar", "yearling", [0, 12], 48, null, 8, 6],
  ["wildBoar", "boar", [0, 12], 86, null, 1, 1],
  ["fox", "any", [3, 11], null, null, 10, 8],
  ["raccoon", "any", [4, 12], null, null, 3, 5],
  ["mallard", "any", [5, 9], null, null, 2, 3],
];

const CARCASSES: Facts[] = [
  { species: "roeDeer", ageClass: "doe", category: "fallen", roadKill: true, remark: "Kreisstraße, Höhe Mühlenweg" },
  { species: "roeDeer", ageClass: "buck", category: "fallen", roadKill: true },
  {
    species: "roeDeer",
    ageClass: "doe",
    category: "wolfKill",
    remark: "Kehlbiss. Der Wolfsberater hat Proben genommen.",
  },
  { species: "roeDeer", ageClass: "unknown", category: "wolfKill" },
  { species: "wildBoar", ageClass: "yearling", category: "fallen", remark: "Tupferprobe genommen, ASP negativ." },
  { species: "fox", category: "fallen", roadKill: true },
];

/** Spreads whole numbers evenly, and always alike, between 0 and 1. */
function scatter(serial: number, prime: number): number {
  return (serial * Math.sqrt(prime)) % 1;
}

export async function seedHarvest({ admin, members, member, secondMember, group }: Demo): Promise<void> {
  const { items: territories } = await admin.call(territoryRoutes.list);
  const now = Date.now();
  const thisYear = seasonYearOf(now, group);
  let serial = 0;

  function file(facts: Facts, at: number, hunter = members[serial % members.length] ?? member): Promise<HarvestReport> {
    serial += 1;
    const place = onHeath(scatter(serial, 2) * 5 - 2.5, scatter(serial, 3) * 6 - 3);
    const territoryId = territoryAt(territories, place)?.id;
    const body = { ...facts, ...place, territoryId, sex: serial % 2 ? "m" : "f", at: iso(Math.min(at, now)) } as const;
    return hunter.call(harvestRoutes.create, { body });
  }

  async function fileWithin(year: number, [from, to]: OpenSeason, facts: Facts): Promise<unknown> {
    const start = Date.UTC(year, 3 + from, 1);
    const end = Math.min(now, Date.UTC(year, 3 + to, 1) - DAY_MS);
    if (from > 0 && start > end) return;
    const day = dayOf(start + (end - start) * scatter(serial, 5), group.timeZone);
    const clock = `${serial % 3 ? "16" : "07"}:${10 + (serial % 10) * 5}`;
    return file(facts, millis(instantAt(day, clock, group.timeZone)));
  }

  for (const year of [thisYear - 1, thisYear]) {
    const season = seasonLabel(year, group);
    const bags = BAGS.flatMap(([species, ageClass, open, kg, target, last, current]) => [
      target !== null && admin.call(harvestRoutes.setTarget, { body: { season, species, ageClass, target } }),
      ...Array.from({ length: year === thisYear ? current : last }, (_, index) =>
        fileWithin(year, open, {
          species,
          ageClass,
          category: "shot",
          count: species === "mallard" ? 4 * (index + 1) : 1,
          weightKg: kg && Math.round(kg * (1.7 + scatter(serial, 7) * 0.6)) / 2,
          tagNumber: species === "wildBoar" ? `EG-${4100 + serial}` : "",
          shooterName: serial % 17 ? "" : "Bernd Albers (Gast)",
        }),
      ),
    ]);
    await Promise.all([...bags, ...CARCASSES.map((facts) => fileWithin(year, [0, 12], facts))]);
  }

  const boar = await file(
    { species: "wildBoar", ageClass: "piglet", category: "shot", remark: "An der Kirrung, lag im Feuer." },
    now,
    member,
  );
  await admin.call(harvestRoutes.update, {
    params: boar,
    body: { ageClass: "yearling", weightKg: 41.5, tagNumber: "EG-4417" },
  });
  const remark = "Kranker Bock mit altem Laufschuss, Hegeabschuss.";
  await file({ species: "roeDeer", ageClass: "buck", category: "shot", remark, passOn: true }, now, secondMember);
}
