import { importRoutes } from "@waidkreis/contracts/routes/imports";
import { IMPORT_LIMITS } from "@waidkreis/contracts/rules/import-limits";
import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { gpxFile, gpxWaypoint, zipFile } from "@waidkreis/dev/files/map-files";
import { workbookFile } from "@waidkreis/dev/files/workbook";
import fc from "fast-check";
import { deflateRawSync } from "node:zlib";
import { expect, test } from "vitest";
import { outcome, testServer } from "./support/test-server";

const server = await testServer();
const { admin } = await server.foundGroup();
const { previewMap, previewContacts, previewMembers } = importRoutes;
const send = (route, bytes) => admin.attempt(route, { file: { name: "datei", bytes } });

const GPX = gpxFile(gpxWaypoint("Mühle", [11, 53]));
const CSV = "Name;E-Mail\nMüller;m@waidkreis.test\n";
const WORKBOOK = workbookFile({ Liste: CSV.split("\n", 2).map((row) => row.split(";")) });
const nested = (tag, depth) => `<${tag}>`.repeat(depth) + `</${tag}>`.repeat(depth);
const packedFlood = deflateRawSync(Buffer.alloc(LIMITS.unpackedBytes + 1, " "), { level: 1 });

/** One entry that unpacks to more than the limit, whatever size its header states. */
function bomb(name, statedBytes) {
  const header = zipFile({ [name]: "x" }).subarray(0, 30 + name.length);
  header.writeUInt32LE(packedFlood.length, 18);
  header.writeUInt32LE(statedBytes, 22);
  return Buffer.concat([header, packedFlood]);
}

test.each([
  ["nothing in it", "", "400 importEmpty"],
  ["no shapes", gpxFile(), "400 importEmpty"],
  ["more than 20 MB", Buffer.alloc(LIMITS.fileBytes + 1, " "), "413 tooLarge"],
  ["a zip bomb", bomb("doc.kml", LIMITS.unpackedBytes + 1), "413 importUnpacksTooLarge"],
  ["a zip bomb that understates its size", bomb("doc.kml", 100), "413 importUnpacksTooLarge"],
  ["deeply nested XML", `<kml>${nested("Folder", 100_000)}</kml>`, "400 importTooDeep"],
  ["deeply nested XML in a KMZ", zipFile({ "doc.kml": nested("kml", 1_000) }), "400 importTooDeep"],
  [
    "deeply nested GeoJSON",
    '{"type":"GeometryCollection","geometries":['.repeat(9_000) + "]}".repeat(9_000),
    "400 importTooDeep",
  ],
  ["a flood of elements", gpxFile("<a/>".repeat(IMPORT_LIMITS.elements)), "413 importTooDetailed"],
  ["a flood of brackets", "[".repeat(IMPORT_LIMITS.elements), "413 importTooDetailed"],
  [
    "5,001 points",
    JSON.stringify({ type: "MultiPoint", coordinates: Array(5_001).fill([11, 53]) }),
    "413 importTooManyRows",
  ],
  [
    "an endless line",
    JSON.stringify({ type: "LineString", coordinates: Array(100_001).fill([11, 53]) }),
    "413 importTooManyPoints",
  ],
  ["its XML cut off", GPX.slice(0, -10), "400 importDamagedAt"],
  ["its JSON cut off", '{"type":"Feature', "400 importNotJson"],
  ["its archive cut off", zipFile({ "doc.kml": GPX }).subarray(0, 60), "400 importDamaged"],
  ["umlauts in Latin-1", Buffer.from(GPX, "latin1"), "400 importNotUtf8"],
  ["UTF-16", Buffer.from(`\ufeff${GPX}`, "utf16le"), "400 importNotUtf8"],
  ["a zipped shapefile", zipFile({ "revier.shp": "x" }), "415 importNotAMap"],
  ["a web page", "<html><body>Anmelden</body></html>", "415 importNotAMap"],
  ["a table", CSV, "415 importNotAMap"],
])("a map file with %s is refused, with the cause", async (_, bytes, refusal) => {
  expect(await outcome(send(previewMap, bytes))).toBe(refusal);
});

test.each([
  ["only headings", "Name;E-Mail\n;\n", "400 importEmpty"],
  ["umlauts in Windows-1252", Buffer.from(CSV, "latin1"), "400 importNotUtf8"],
  ["UTF-16", Buffer.from(`\ufeff${CSV}`, "utf16le"), "400 importNotUtf8"],
  ["a quotation mark left open", `${CSV}"Voß;v@waidkreis.test\nAlt;a@waidkreis.test`, "400 importOpenQuote"],
  ["a flood of empty cells", CSV + ";".repeat(IMPORT_LIMITS.csvCells), "413 importTooManyCells"],
  ["5,001 rows", CSV + "Voß;v@waidkreis.test\n".repeat(5_000), "413 importTooManyRows"],
  ["a zip bomb", bomb("xl/workbook.xml", 100), "413 importUnpacksTooLarge"],
  ["deeply nested XML", workbookFile({ Liste: nested("row", 1_000) }), "400 importTooDeep"],
  [
    "a cell in the farthest corner",
    workbookFile({ Liste: '<row><c r="XFD1048576"><v>1</v></c></row>' }),
    "413 importTooManyCells",
  ],
  ["a row numbered in billions", workbookFile({ Liste: '<row r="4000000000"/>' }), "413 importTooManyCells"],
  ["its archive cut off", WORKBOOK.subarray(0, 100), "400 importDamaged"],
  ["the old .xls format", Buffer.from("d0cf11e0a1b11ae1".padEnd(1024, "0"), "hex"), "415 importNotATable"],
  ["the OpenDocument format", zipFile({ "content.xml": "<document/>" }), "415 importNotATable"],
])("a list with %s is refused, with the cause", async (_, bytes, refusal) => {
  expect(await outcome(send(previewContacts, bytes))).toBe(refusal);
});

test("a list without the needed heading is told which one to add", async () => {
  expect(await outcome(send(previewContacts, "Telefon\n0171 2345"))).toBe("400 importNoNameColumn");
  expect(await outcome(send(previewMembers, "Name;Telefon\nVoß;0171 2345"))).toBe("400 importNoEmailColumn");
});

test("entities that a file declares are never expanded", async () => {
  const declared = '<!DOCTYPE gpx [<!ENTITY a "ha"><!ENTITY b "&a;&a;&a;">]>';
  const response = await send(previewMap, `${declared}<gpx>${gpxWaypoint("&b;", [11, 53])}</gpx>`);
  expect(response.json().facilities).toMatchObject([{ name: "&b;" }]);
});

test("no damage to a file makes the server fail", async () => {
  const geometry = { type: "MultiLineString", coordinates: JSON.parse("[[[11,53],[12,53]],[[12,54],[11,53]]]") };
  const kml =
    "<kml><Placemark><description><![CDATA[<b>a</b>]]></description><Point><coordinates>11,53</coordinates></Point></Placemark></kml>";
  const files = fc.constantFrom(
    [previewMap, GPX],
    [previewMap, kml],
    [previewMap, zipFile({ "doc.kml": kml })],
    [previewMap, JSON.stringify({ type: "Feature", properties: { name: "A" }, geometry })],
    [previewContacts, CSV],
    [previewMembers, WORKBOOK],
  );
  const damage = fc.array(fc.tuple(fc.nat(), fc.constantFrom(...Buffer.from('\0"<>&[]{},;-.e19\n'), 255)), {
    maxLength: 3,
  });
  const property = fc.asyncProperty(files, damage, async ([route, file], changes) => {
    const bytes = Buffer.from(file);
    for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
    expect((await send(route, bytes)).statusCode).toBeLessThan(429);
  });
  await fc.assert(property, { seed: 6, numRuns: 150 });
});
