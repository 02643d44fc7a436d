import { boardRoutes } from "@waidkreis/contracts/routes/board";
import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { importRoutes } from "@waidkreis/contracts/routes/imports";
import { territoryRoutes } from "@waidkreis/contracts/routes/territories";
import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { contains } from "@waidkreis/contracts/rules/polygon";
import { gpxFile, gpxTrack, gpxWaypoint, wavyRing, zipFile } from "@waidkreis/dev/files/map-files";
import { describe, expect, test } from "vitest";
import { outcome, testServer } from "./support/test-server";

// One test makes the database fail, which the server would log.
const server = await testServer({ settings: { LOG_LEVEL: "silent" } });
const { admin } = await server.foundGroup();

const preview = (bytes, person = admin) => person.call(importRoutes.previewMap, { file: { name: "karte", bytes } });
const names = (items) => items.map(({ name }) => name);
const findings = ({ problems }) => problems.map(({ name, code }) => `${name}: ${code}`);
const positions = (text) => text.split(" ").map((pair) => pair.split(",").map(Number));
const points = (ring) => ring.slice(0, -1).map(([lng, lat]) => ({ lat, lng }));
const feature = (name, type, coordinates) => ({
  type: "Feature",
  properties: { name },
  geometry: { type, coordinates },
});
const geoJson = (...features) => JSON.stringify({ type: "FeatureCollection", features });
const kml = (...placemarks) =>
  `<kml xmlns="http://www.opengis.net/kml/2.2"><Folder>${placemarks.join("")}</Folder></kml>`;
const placemark = (name, geometry) => `<Placemark><name>${name}</name>${geometry}</Placemark>`;
const tuples = (ring, comma = ",") =>
  `<coordinates>\n${ring.map((position) => [...position, 40].join(comma)).join("\n\t")}\n</coordinates>`;
const boundary = (side, ring, comma) =>
  `<${side}BoundaryIs><LinearRing>${tuples(ring, comma)}</LinearRing></${side}BoundaryIs>`;

const FIELD = positions("11,53 11.03,53 11.03,53.02 11,53.02 11,53");
const POND = positions("11.01,53.005 11.025,53.005 11.025,53.015 11.01,53.015 11.01,53.005");
const EXCLAVE = positions("11.1,53 11.11,53 11.11,53.01 11.1,53");
const BOW_TIE = positions("12,53 12.03,53.02 12.03,53 12,53.02 12,53");
const SEAT = [11.002, 53.003];
const cleanKml = (comma) =>
  kml(
    placemark("Mühlengrund", `<Polygon>${boundary("outer", FIELD, comma)}</Polygon>`),
    placemark("007", `<Point>${tuples([SEAT], comma)}</Point>`),
  );
const CLEAN = geoJson(feature("Mühlengrund", "Polygon", [FIELD]), feature("007", "Point", SEAT));

describe("reading", () => {
  const seat = gpxWaypoint("007", SEAT);
  test.each(
    Object.entries({
      GeoJSON: CLEAN,
      "GeoJSON with a byte-order mark and a GIS's upper-case field": `\ufeff${CLEAN.replaceAll('"name"', '"NAME"')}`,
      KML: cleanKml(),
      "KML with spaces after its commas": cleanKml(", "),
      "KML with an undeclared prefix": cleanKml().replace("<name>", "<gx:drawOrder>1</gx:drawOrder><name>"),
      "KMZ from a Mac": zipFile({ "files/a.png": "", "Revier.KML": cleanKml(), "__MACOSX/._Revier.KML": "\0" }),
      GPX: gpxFile(seat, gpxTrack("Mühlengrund", FIELD)),
      "GPX with repeated points": gpxFile(
        seat,
        gpxTrack(
          "Mühlengrund",
          FIELD.flatMap((one) => [one, one]),
        ),
      ),
      "GPX recorded with a pause": gpxFile(seat, gpxTrack("Mühlengrund", FIELD.slice(0, 3), FIELD.slice(2))),
      "GPX walked from both ends": gpxFile(seat, gpxTrack("Mühlengrund", FIELD.slice(0, 3), FIELD.slice(2).reverse())),
      "GPX after an empty line": `\r\n${gpxFile(seat, gpxTrack(" Mu\u0308hlengrund\n", FIELD))}`,
    }),
  )("%s gives the territory and the stand", async (_, file) => {
    expect(await preview(file)).toEqual({
      territories: [
        { name: "Mühlengrund", polygon: points(FIELD), holes: [], hectares: expect.closeTo(447, -1), known: false },
      ],
      facilities: [{ name: "007", type: null, description: "", lat: 53.003, lng: 11.002, known: false }],
      problems: [],
    });
  });

  const holed = `<Polygon>${boundary("outer", FIELD)}${boundary("inner", POND)}</Polygon>`;
  test.each([
    ["GeoJSON", geoJson(feature("Heide", "MultiPolygon", [[FIELD, POND], [EXCLAVE]]))],
    [
      "KML",
      kml(
        placemark("Heide", `<MultiGeometry>${holed}<Polygon>${boundary("outer", EXCLAVE)}</Polygon></MultiGeometry>`),
      ),
    ],
  ])("each part of an area in %s is a territory, and a hole is cut out of it", async (_, file) => {
    const { territories } = await preview(file);
    expect(names(territories)).toEqual(["Heide (1)", "Heide (2)"]);
    expect(territories[0]).toMatchObject({ holes: [points(POND)], hectares: expect.closeTo(447 * 0.75, -1) });
    expect(contains(territories[0], { lat: 53.01, lng: 11.02 })).toBe(false);
  });

  test("a track that stops short of its start is closed, and one with jitter and an overshoot is tidied", async () => {
    const walked = wavyRing(400, [12, 53]).slice(0, -1);
    const [lng, lat] = walked[100];
    const standing = positions("3,2 -3,-2 3,-2 -3,2").map(([east, north]) => [lng + east / 1e5, lat + north / 1e5]);
    const overshoot = walked.slice(0, 6).map(([lng, lat], index) => [lng + (index % 2 ? 1e-4 : -1e-4), lat]);
    const recorded = [...walked.slice(0, 101), ...standing, ...walked.slice(101), ...overshoot];
    const found = await preview(gpxFile(gpxTrack("Kurz", wavyRing(400).slice(0, -8)), gpxTrack("Weit", recorded)));
    expect(found.territories.map(({ hectares }) => Math.round(hectares / 10))).toEqual([47, 47]);
    expect(findings(found)).toEqual(["Weit: loopsCut"]);
  });

  test("each bad shape is named with its cause, and the rest import", async () => {
    const found = await preview(
      geoJson(
        feature("Acht", "Polygon", [BOW_TIE]),
        feature("Gelaufene Acht", "LineString", BOW_TIE),
        feature("Pirschweg", "LineString", FIELD.slice(0, 3)),
        feature("Strich", "Polygon", [FIELD.slice(0, 2)]),
        feature("UTM", "Polygon", [positions("600000,5870000 601000,5870000 601000,5871000")]),
        feature("Loch daneben", "Polygon", [FIELD, EXCLAVE]),
        feature("Zu fein", "Polygon", [wavyRing(LIMITS.territoryPoints + 1)]),
        { type: "Feature", properties: { name: "Leer" }, geometry: null },
        feature("Gut", "Polygon", [FIELD]),
        feature("Noch einmal", "LineString", FIELD.toReversed()),
        feature("Ohne Zahl", "Point", [null, 53]),
      ),
    );
    expect(names(found.territories)).toEqual(["Gut"]);
    expect(findings(found)).toEqual([
      "Acht: edgesCross",
      "Gelaufene Acht: edgesCross",
      "Pirschweg: openLine",
      "Strich: tooFewPoints",
      "UTM: notDegrees",
      "Loch daneben: strayHole",
      "Zu fein: tooManyPoints",
      "Leer: noGeometry",
      "Noch einmal: repeated",
      "Ohne Zahl: notDegrees",
    ]);
    expect(found.problems[4].message).toMatch(/^"UTM": the coordinates are not degrees.*WGS 84/);
  });

  test.each([
    ["GPX", gpxFile(gpxTrack("Komma", FIELD.with(1, ["11,03", "53,0"])))],
    ["KML", kml(placemark("Komma", `<Point>${tuples([["11,03", "53,2"]])}</Point>`))],
  ])("decimal commas in %s are named instead of being cut off", async (_, file) => {
    expect(await preview(file)).toMatchObject({ territories: [], facilities: [], problems: [{ code: "notDegrees" }] });
  });

  test("the frame of an overlaid picture is no territory, and an HTML description becomes text", async () => {
    const box = "<LatLonBox><north>53.1</north><south>53</south><east>11.1</east><west>11</west></LatLonBox>";
    const described = `<description><![CDATA[<b>T&uuml;r</b><br>klemmt]]></description><Point>${tuples([SEAT])}</Point>`;
    const found = await preview(
      kml(`<GroundOverlay><name>Scan</name>${box}</GroundOverlay>`, placemark("A", described)),
    );
    expect(findings(found)).toEqual(["Scan: noGeometry"]);
    expect(found.facilities[0].description).toBe("Tür\nklemmt");
  });

  test("a number is a name, what has none is numbered, and a name tells the type", async () => {
    const given = [12, null, "Eichenkanzel", "Kamera an der Kirrung", "KIRRUNG Süd", "Rohrfalle", "Fotofalle", "Suhle"];
    const spots = given.map((name, index) => feature(name, "Point", [11, 53 + index / 100]));
    const tagged = { ...feature("", "Point", SEAT), properties: { amenity: "hunting_stand" } };
    const { facilities, territories } = await preview(geoJson(...spots, tagged, feature("", "Polygon", [FIELD])));
    expect(names([...facilities, ...territories])).toEqual([
      "12",
      "Punkt 2",
      ...given.slice(2),
      "Hochsitz 9",
      "Revier 1",
    ]);
    expect(facilities.map(({ type }) => type ?? "-").join(" ")).toBe("- - hide camera bait trap camera other hide");
  });
});

describe("saving", () => {
  const selectionOf = ({ territories, facilities }) => ({
    body: { territories, facilities: facilities.map((one) => ({ ...one, type: one.type ?? "hide" })) },
  });
  const stored = async (person) => [
    ...(await person.call(territoryRoutes.list)).items,
    ...(await person.call(facilityRoutes.list)).items,
  ];

  test("a preview stores nothing, and racing saves store each thing once", async () => {
    const { admin } = await server.foundGroup();
    const selection = selectionOf(await preview(CLEAN, admin));
    expect(await stored(admin)).toEqual([]);
    const results = await Promise.all([1, 2, 3].map(() => admin.call(importRoutes.saveMap, selection)));
    expect(results.map(({ added, skipped }) => `${added}+${skipped}`).sort()).toEqual(["0+2", "0+2", "2+0"]);
    expect(await stored(admin)).toMatchObject([{ polygon: points(FIELD) }, { name: "007", reservable: true }]);
  });

  test("a second import makes no doubles, even in another format and after edits, and brings back what was deleted", async () => {
    const { admin } = await server.foundGroup();
    await admin.call(importRoutes.saveMap, selectionOf(await preview(CLEAN, admin)));
    const [territory, stand] = (await stored(admin)).map(({ id }) => ({ params: { id } }));
    await admin.call(territoryRoutes.update, { ...territory, body: { name: "Neu", polygon: points(POND) } });
    await admin.call(facilityRoutes.update, { ...stand, body: { name: "Buchenkanzel", lat: 53.004 } });
    const again = await preview(cleanKml(), admin);
    expect(again).toMatchObject({ territories: [{ known: true }], facilities: [{ known: true }] });
    expect(await admin.call(importRoutes.saveMap, selectionOf(again))).toEqual({ added: 0, skipped: 2 });
    await admin.call(facilityRoutes.remove, stand);
    expect(await admin.call(importRoutes.saveMap, selectionOf(again))).toEqual({ added: 1, skipped: 1 });
  });

  test("a camera is no double of the bait site that it watches", async () => {
    const { admin } = await server.foundGroup();
    await admin.call(facilityRoutes.create, { body: { type: "bait", name: "Am Bruch", lng: SEAT[0], lat: SEAT[1] } });
    const { facilities } = await preview(gpxFile(gpxWaypoint("Kirrung", SEAT), gpxWaypoint("Kamera", SEAT)), admin);
    expect(facilities.map(({ known }) => known)).toEqual([true, false]);
  });

  test("nothing is stored when one shape is invalid, or when the database refuses the last stand", async () => {
    const { admin } = await server.foundGroup();
    const { body } = selectionOf(await preview(CLEAN.replace("007", "Abgelehnt"), admin));
    const crossed = { ...body, territories: [...body.territories, { name: "Acht", polygon: points(BOW_TIE) }] };
    const refused = await admin.attempt(importRoutes.saveMap, { body: crossed });
    expect(refused.json().fields).toEqual({ "territories.1.polygon": "edgesCross" });

    await server.context.db.$client.query("alter table facilities add check (name <> 'Abgelehnt')");
    expect(await outcome(admin.attempt(importRoutes.saveMap, { body }))).toBe("500 fault");
    expect(await stored(admin)).toEqual([]);
  });

  test("the most that a file may hold is saved in one request, though it passes the usual body limit", async () => {
    const { admin } = await server.foundGroup();
    const name = "Geschlossene Kanzel an der großen Eiche hinter dem Mühlengraben";
    const spots = wavyRing(LIMITS.importRows - 1)
      .slice(1)
      .map((position) => feature(name, "Point", position));
    const border = feature("Groß", "Polygon", [wavyRing(LIMITS.territoryPoints)]);
    const selection = selectionOf(await preview(geoJson(border, ...spots), admin));
    expect(JSON.stringify(selection).length).toBeGreaterThan(LIMITS.jsonBytes);
    expect(await admin.call(importRoutes.saveMap, selection)).toEqual({ added: LIMITS.importRows, skipped: 0 });
  });
});

test("a post cannot take the id of an imported facility, which owns its photos", async () => {
  const { admin } = await server.foundGroup();
  const facilities = [{ type: "hide", name: "Moorkanzel", lat: 52.9, lng: 10.3 }];
  await admin.call(importRoutes.saveMap, { body: { territories: [], facilities } });
  const [{ id }] = (await admin.call(facilityRoutes.list)).items;
  const body = { id, kind: "sale", title: "Fernglas" };
  expect(await outcome(admin.attempt(boardRoutes.create, { body }))).toBe("409 idTaken");
});
