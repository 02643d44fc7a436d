import { gpx, kml } from "@tmcw/togeojson";
import { IMPORT_LIMITS } from "@waidkreis/contracts/rules/import-limits";
import { DOMParser, ParseError, type Document } from "@xmldom/xmldom";
import { Refusal } from "../refusal";
import { surveyXml } from "./xml-survey";

// Exports often use these prefixes without declaring them.
const USUAL_PREFIXES = {
  gx: "http://www.google.com/kml/ext/2.2",
  xsi: "http://www.w3.org/2001/XMLSchema-instance",
  atom: "http://www.w3.org/2005/Atom",
};
// The converter drops a point that it cannot read and takes "52,7" for 52, which would silently move a boundary.
// Put in such a point's place, this makes its shape fail the check for degrees.
const UNREADABLE = "Infinity";

function isNumber(text: string | null): boolean {
  return Boolean(text?.trim()) && Number.isFinite(Number(text));
}

function parse(xml: string): Document {
  try {
    // Only fatal errors throw. Left alone, the parser would print the others, and the file's content with them.
    return new DOMParser({ xmlns: USUAL_PREFIXES, onError: () => undefined }).parseFromString(xml.trim(), "text/xml");
  } catch (error) {
    if (!(error instanceof ParseError)) throw error;
    throw new Refusal("importDamagedAt", { line: error.locator?.lineNumber || 1 });
  }
}

function gpxFeatures(document: Document): unknown[] {
  for (const point of ["wpt", "trkpt", "rtept"].flatMap((tag) => [...document.getElementsByTagName(tag)])) {
    for (const axis of ["lat", "lon"]) if (!isNumber(point.getAttribute(axis))) point.setAttribute(axis, UNREADABLE);
  }
  return gpx(document).features;
}

function kmlFeatures(document: Document): unknown[] {
  for (const list of [...document.getElementsByTagName("coordinates")]) {
    const tuples = (list.textContent ?? "").replace(/\s+/g, " ").replace(/ ?, ?/g, ",").split(" ").filter(Boolean);
    const readable = tuples.every((tuple) => {
      const numbers = tuple.split(",", 4);
      return (numbers.length === 2 || numbers.length === 3) && numbers.every(isNumber);
    });
    list.textContent = (readable ? tuples : Array(4).fill(`${UNREADABLE},${UNREADABLE}`)).join(" ");
  }
  // The frame of an overlaid picture or of a linked file is no boundary.
  return kml(document).features.map((feature) =>
    feature.properties?.["@geometry-type"] ? { ...feature, geometry: null } : feature,
  );
}

/** The GeoJSON features of GPX or KML documents. */
export function xmlFeatures(texts: string[]): unknown[] {
  // Heights and times are of no use here, and make up most of a recorded track's tree.
  const documents = texts.map((xml) => xml.replace(/<(ele|time|when)>[^<\n]*<\/\1>/g, ""));
  let nodes = 0;
  for (const xml of documents) {
    surveyXml(xml, (_, attributes) => {
      // A track point's two attributes come free.
      nodes += Math.max(1, Object.keys(attributes).length - 1);
      if (nodes > IMPORT_LIMITS.elements) throw new Refusal("importTooDetailed", { limit: IMPORT_LIMITS.elements });
    });
  }
  return documents.map(parse).flatMap((document) => {
    const root = document.documentElement?.localName ?? "";
    if (root === "gpx") return gpxFeatures(document);
    if (["kml", "Document", "Folder"].includes(root)) return kmlFeatures(document);
    throw new Refusal("importNotAMap");
  });
}
