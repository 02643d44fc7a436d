import { IMPORT_LIMITS } from "@waidkreis/contracts/rules/import-limits";
import { LIMITS } from "@waidkreis/contracts/rules/limits";
import type { Point } from "@waidkreis/contracts/schemas/common";
import { Refusal } from "../refusal";
import { textOf } from "./file-text";
import { xmlFeatures } from "./xml-features";
import { isZip, unpack } from "./zip-archive";

/** A feature's geometry, taken apart. Nothing is checked yet: a coordinate that is no number is NaN. */
export interface MapFeature {
  properties: Record<string, unknown>;
  points: Point[];
  lines: Point[][];
  /** Each is an outer ring, followed by its holes. */
  polygons: Point[][][];
}

const KML_ENTRY = /^(?!__MACOSX).*\.kml$/i;

function fields(value: unknown): Record<string, unknown> {
  return typeof value === "object" && value !== null ? (value as Record<string, unknown>) : {};
}

function list(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

function degrees(value: unknown): number {
  return typeof value === "number" || (typeof value === "string" && value.trim()) ? Number(value) : NaN;
}

function parseJson(text: string): unknown {
  const limit = IMPORT_LIMITS.elements;
  if (text.split(/[[{]/, limit + 1).length > limit) throw new Refusal("importTooDetailed", { limit });
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal("importNotJson");
  }
}

function geoJsonFeatures(text: string): unknown[] {
  return [parseJson(text)].flat().flatMap((value) => {
    const root = fields(value);
    if (root.type === "FeatureCollection") return list(root.features);
    if (root.type === "Feature") return [root];
    if (root.coordinates || root.geometries) return [{ geometry: root }];
    throw new Refusal("importNotAMap");
  });
}

// Phones and mail programs rename files, so the content tells the format.
function featuresIn(bytes: Buffer): unknown[] {
  if (isZip(bytes)) {
    const documents = [...unpack(bytes, KML_ENTRY).values()];
    if (documents.length > 0) return xmlFeatures(documents.map(textOf));
  }
  const opening = /^[^!-~]*([<{[])/.exec(bytes.toString("latin1", 0, 1024))?.[1];
  if (!opening) throw new Refusal("importNotAMap");
  return opening === "<" ? xmlFeatures([textOf(bytes)]) : geoJsonFeatures(textOf(bytes));
}

/** Reads GPX, KML, KMZ or GeoJSON. */
export function readMapFile(bytes: Buffer): MapFeature[] {
  let shapes = 0;
  let corners = 0;

  function countShapes(more: number): void {
    if ((shapes += more) > LIMITS.importRows) throw new Refusal("importTooManyRows", { limit: LIMITS.importRows });
  }

  function point(position: unknown): Point {
    const [lng, lat] = list(position);
    return { lat: degrees(lat), lng: degrees(lng) };
  }

  function line(positions: unknown): Point[] {
    corners += Math.max(1, list(positions).length);
    if (corners > IMPORT_LIMITS.boundaryPoints)
      throw new Refusal("importTooManyPoints", { limit: IMPORT_LIMITS.boundaryPoints });
    return list(positions).map(point);
  }

  function collect(into: MapFeature, geometry: unknown, depth: number): void {
    if (depth > IMPORT_LIMITS.depth) throw new Refusal("importTooDeep", { limit: IMPORT_LIMITS.depth });
    const { type, coordinates, geometries } = fields(geometry);
    if (typeof type !== "string") return;
    for (const member of list(geometries)) collect(into, member, depth + 1);
    if (list(coordinates).length === 0) return;
    for (const part of type.startsWith("Multi") ? list(coordinates) : [coordinates]) {
      countShapes(1);
      if (type.endsWith("Point")) into.points.push(point(part));
      if (type.endsWith("LineString")) into.lines.push(line(part));
      if (type.endsWith("Polygon")) into.polygons.push(list(part).map(line));
    }
  }

  return featuresIn(bytes).map((raw) => {
    const feature: MapFeature = { properties: fields(fields(raw).properties), points: [], lines: [], polygons: [] };
    const before = shapes;
    collect(feature, fields(raw).geometry, 1);
    if (shapes === before) countShapes(1);
    return feature;
  });
}
