import { hectaresOf, shapeProblem, withoutRepeats, type Shape } from "@waidkreis/contracts/rules/polygon";
import type { Language, Point } from "@waidkreis/contracts/schemas/common";
import type { MapPreview } from "@waidkreis/contracts/schemas/imports";
import type { Finding } from "../factories/import-problem-factory";
import type { Entry } from "./entry";
import { descriptionOf, nameOf, partName, typeOf, UNNAMED } from "./feature-labels";
import type { MapFeature } from "./map-file";
import { gapOf, isNearlyClosed, outlinesOf, withoutSmallLoops } from "./track-rings";

export type MapEntries = { [Kind in "territories" | "facilities"]: Entry<Omit<MapPreview[Kind][number], "known">>[] };

interface Outcome {
  shape?: Shape;
  finding?: Finding;
}

const NOT_DEGREES = { finding: { code: "notDegrees" } } as const;

function inDegrees({ lat, lng }: Point): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

function fromRings(rings: Point[][]): Outcome {
  if (!rings.flat().every(inDegrees)) return NOT_DEGREES;
  const [polygon = [], ...holes] = rings.map(withoutRepeats);
  const [code, value] = shapeProblem({ polygon, holes })?.split(":") ?? [];
  return code ? { finding: { code: code as Finding["code"], value } } : { shape: { polygon, holes } };
}

function fromLine(line: Point[]): Outcome {
  if (!isNearlyClosed(line)) return { finding: { code: "openLine", value: gapOf(line).toFixed() } };
  const asRecorded = fromRings([line]);
  if (asRecorded.finding?.code !== "edgesCross") return asRecorded;
  const { shape } = fromRings([withoutSmallLoops(line)]);
  return shape ? { shape, finding: { code: "loopsCut" } } : asRecorded;
}

function boundariesOf({ points, lines, polygons }: MapFeature): Outcome[] {
  if (points.length + lines.length + polygons.length === 0) return [{ finding: { code: "noGeometry" } }];
  const tracked = lines.flat().every(inDegrees) ? outlinesOf(lines).map(fromLine) : [NOT_DEGREES];
  return [...polygons.map(fromRings), ...tracked];
}

/** Areas and closed lines become territories, and points facilities. What has no name is numbered. */
export function mapEntries(features: MapFeature[], language: Language): MapEntries {
  const { territories, facilities }: MapEntries = { territories: [], facilities: [] };
  const unnamed = UNNAMED[language];

  for (const feature of features) {
    const { properties, points } = feature;
    const given = nameOf(properties);
    boundariesOf(feature).forEach(({ shape, finding }, index, { length }) => {
      const name = given ? partName(given, index, length) : `${unnamed.territory} ${territories.length + 1}`;
      territories.push({ origin: { name }, finding, item: shape && { name, ...shape, hectares: hectaresOf(shape) } });
    });

    const labels = { type: typeOf(properties), description: descriptionOf(properties) };
    points.forEach((point, index, { length }) => {
      const name = given
        ? partName(given, index, length)
        : `${unnamed[labels.type ?? "other"]} ${facilities.length + 1}`;
      facilities.push({
        origin: { name },
        ...(inDegrees(point) ? { item: { name, ...labels, ...point } } : NOT_DEGREES),
      });
    });
  }
  return { territories, facilities };
}
