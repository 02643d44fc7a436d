import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { territoryRoutes } from "@waidkreis/contracts/routes/territories";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { huntingParty, SEASON, SHOT } from "./support/hunting-party";
import { testServer } from "./support/test-server";

const server = await testServer({ settings: { RATE_LIMIT_PER_MINUTE: "100000" } });
const { listCsv, listPdf, overviewCsv, statistics } = harvestRoutes;
const query = { season: SEASON };
const polygon = [
  { lat: 52.9, lng: 10.1 },
  { lat: 52.9, lng: 10.2 },
  { lat: 53, lng: 10.1 },
];
const draw = (party, name) => party.admin.call(territoryRoutes.create, { body: { name, polygon } });

describe("the exported lists", () => {
  test("open in German Excel, in the group's time, with no cell that runs", async () => {
    const party = await huntingParty(server);
    await party.report({
      at: "2025-05-15T22:30:00Z",
      weightKg: 12.5,
      lat: 40.5,
      lng: -3.5,
      shooterName: "=1+1",
      tagNumber: "@A1",
    });
    await party.report({ category: "fallen", roadKill: true, remark: 'B 3; "Kurve"\n=Zeile' });
    expect(String(await party.admin.call(listCsv, { query }))).toMatch(
      /^\ufeffNr\.;Datum;.*\r\n1;16\.05\.2025;00:30;Rehwild;Jährling;/,
    );
    expect(await party.csv(listCsv)).toMatchObject([
      {
        "Gewicht (kg)": "12,5",
        Längengrad: "-3,5",
        "Erleger/Finder": "'=1+1",
        Wildmarke: "'@A1",
        "Gemeldet von": "Gisela Müller",
      },
      { Kategorie: "Fallwild", Ursache: "Verkehr", Bemerkung: 'B 3; "Kurve"\n=Zeile' },
    ]);
  });

  test.each([
    ["004711", "'004711"],
    ["12/26", "'12/26"],
    ["3-17", "'3-17"],
    ["12E3", "'12E3"],
    ["276000312345678", "'276000312345678"],
    ["4711", "4711"],
    ["UE-004711", "UE-004711"],
  ])("write the tag number %s as %s, which Excel does not convert", async (tagNumber, expected) => {
    const party = await huntingParty(server);
    await party.report({ tagNumber });
    expect(await party.csv(listCsv)).toMatchObject([{ Wildmarke: expected }]);
  });

  test("speak the admin's language", async () => {
    const party = await huntingParty(server, 10);
    await party.admin.call(accountRoutes.update, { body: { language: "en" } });
    await party.report({ count: 8 });
    expect(await party.csv(overviewCsv)).toMatchObject([
      { Species: "Roe deer", Target: "10", shot: "8", "still free": "2", Light: "nearly met" },
    ]);
  });

  test("print as a PDF, when empty and with the longest remark too", async () => {
    const party = await huntingParty(server);
    const pages = async () => String(await party.admin.call(listPdf, { query })).match(/\/Type \/Page\b/g).length;
    expect(await pages()).toBe(1);
    await party.report({ remark: "ä\n".repeat(10_000) });
    expect(await pages()).toBe(2);
  });
});

describe("territories", () => {
  test("split the totals and the list, follow a renaming, and stay in the record once deleted", async () => {
    const party = await huntingParty(server);
    const [north, south] = [await draw(party, "Nord"), await draw(party, "Süd")];
    await party.report({ territoryId: north.id, count: 2 });
    const found = await party.report({ territoryId: south.id, category: "wolfKill" });
    await party.report({ category: "fallen" });
    await party.admin.call(territoryRoutes.update, { params: north, body: { name: "Nordheide" } });
    await party.admin.call(territoryRoutes.remove, { params: south });
    expect(await party.tryOn(harvestRoutes.update, found, { territoryId: south.id, remark: "Riss" })).toBe("200");
    expect((await party.admin.call(statistics, { query })).territories).toEqual([
      { territoryId: north.id, territoryName: "Nordheide", shot: 2, fallen: 0, wolfKill: 0 },
      { territoryId: south.id, territoryName: "Süd", shot: 0, fallen: 0, wolfKill: 1 },
      { territoryId: null, territoryName: null, shot: 0, fallen: 1, wolfKill: 0 },
    ]);
    expect(await party.csv(listCsv, { territoryId: south.id })).toMatchObject([{ Revier: "Süd" }]);
  });

  test("of another group are not there", async () => {
    const party = await huntingParty(server);
    const { id: territoryId } = await draw(await server.foundGroup(), "Fremd");
    expect(await party.tryReport({ territoryId })).toBe("404 territoryUnknown");
    expect(await party.tryOn(harvestRoutes.update, await party.report(), { territoryId })).toBe("404 territoryUnknown");
    await expect(party.csv(listCsv, { territoryId })).rejects.toThrow("404");
  });
});

test("the season's course counts shots by the group's months, beside last season's", async () => {
  const party = await huntingParty(server);
  for (const facts of [
    { at: "2025-05-31T22:30:00Z" },
    { category: "fallen" },
    { at: "2025-01-05T08:00:00Z", count: 3 },
  ])
    await party.report(facts);
  expect(await party.admin.call(statistics, { query })).toMatchObject({
    thisSeason: [{ month: 6, shot: 1 }],
    lastSeason: [{ month: 1, shot: 3 }],
  });
});

test("after any run of reports, corrections, voids and target changes, all lists agree and no shot passed a target", async () => {
  const party = await huntingParty(server);
  const CLASSES = { kid: "Kitz", doe: "Ricke" };
  const CATEGORIES = { shot: "erlegt", fallen: "Fallwild", wolfKill: "Wolfsriss" };
  const step = fc.record({
    kind: fc.constantFrom(
      "create",
      "create",
      "create",
      "update",
      "update",
      "remove",
      "setTarget",
      "setTarget",
      "book",
      "dismiss",
    ),
    which: fc.nat(),
    later: fc.constantFrom(0, 0, 0, 1),
    ageClass: fc.constantFrom(...Object.keys(CLASSES)),
    category: fc.constantFrom("shot", "shot", "shot", ...Object.keys(CATEGORIES)),
    count: fc.integer({ min: 1, max: 3 }),
    target: fc.option(fc.nat(4)),
    passOn: fc.boolean(),
  });
  const seasonIn = (year) => `${year}/${String(year + 1).slice(2)}`;
  const sum = (items, heads) => items.reduce((total, item) => total + Number(heads(item)), 0);
  const seen = new Set();
  let firstYear = 1970;

  async function expectAgreement(season) {
    const [lines, reports] = [await party.lines(season), await party.reports({ season })];
    const [lineRows, reportRows] = [await party.csv(overviewCsv, { season }), await party.csv(listCsv, { season })];
    for (const [ageClass, name] of Object.entries(CLASSES)) {
      for (const [category, word] of Object.entries(CATEGORIES)) {
        const heads = sum(
          reports,
          (report) => report.ageClass === ageClass && report.category === category && report.count,
        );
        expect(sum(lines, (line) => line.ageClass === ageClass && line[category])).toBe(heads);
        expect(sum(lineRows, (row) => row.Altersklasse === name && row[word])).toBe(heads);
        expect(sum(reportRows, (row) => row.Altersklasse === name && row.Kategorie === word && row.Stück)).toBe(heads);
      }
    }
  }

  const property = fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 30 }), async (steps) => {
    // Each run has two seasons to itself.
    firstYear += 2;
    const reports = [];
    for (const { kind, which, later, ...values } of steps) {
      const season = seasonIn(firstYear + later);
      const waiting = reports.filter(({ status }) => status === "waiting");
      const choice = ["book", "dismiss"].includes(kind) ? waiting : reports;
      const params = choice[which % choice.length];
      const route = harvestRoutes[kind];
      if (route.params && !params) continue;
      const linesNow = async () =>
        (await Promise.all([0, 1].map((offset) => party.lines(seasonIn(firstYear + offset))))).flatMap(
          (lines, offset) => lines.map((line) => ({ ...line, key: `${offset} ${line.ageClass}` })),
        );
      const before = await linesNow();
      const body = route.body && { ...SHOT, ...values, season, at: `${firstYear + later}-10-01T06:00:00Z` };
      const response = await party.admin.attempt(route, { params, body });
      const after = await linesNow();

      seen.add(`${kind} ${response.statusCode}`);
      if (response.statusCode !== 200) expect([response.statusCode, after]).toEqual([409, before]);
      else if (kind === "create") reports.push(response.json());
      const grown = after.filter(({ key, shot }) => shot > (before.find((line) => line.key === key)?.shot ?? 0));
      expect(grown.filter(({ shot, target }) => target !== null && shot > target)).toEqual([]);
    }
    for (const offset of [0, 1]) await expectAgreement(seasonIn(firstYear + offset));
  });

  await fc.assert(property, { seed: 1848, numRuns: 15, endOnFailure: true });
  expect([...seen]).toEqual(
    expect.arrayContaining(["create 409", "update 200", "update 409", "book 200", "book 409", "remove 200"]),
  );
});

test("a report keeps the last name of a territory that was renamed and then deleted", async () => {
  const party = await huntingParty(server);
  const { id } = await draw(party, "Track 1");
  await party.report({ territoryId: id });
  await party.admin.call(territoryRoutes.update, { params: { id }, body: { name: "Nord" } });
  await party.admin.call(territoryRoutes.remove, { params: { id } });
  expect(await party.reports()).toMatchObject([{ territoryName: "Nord" }]);
});

test("a waiting shot that is corrected to fallen game is booked", async () => {
  const party = await huntingParty(server, 0);
  await party.tryOn(harvestRoutes.update, await party.report({ passOn: true }), { category: "fallen" });
  expect(await party.lines()).toMatchObject([{ shot: 0, fallen: 1 }]);
});
