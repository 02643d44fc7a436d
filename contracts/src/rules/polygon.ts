import { getAreaOfPolygon } from "geolib";
import type { Point } from "../schemas/common";
import { crossings, edgesOf } from "./crossings";
import { LIMITS } from "./limits";

/** A boundary with the enclaves cut out of it. Rings are open: the last point is not the first again. */
export interface Shape {
  polygon: Point[];
  holes: Point[][];
}

interface WeightedPoint extends Point {
  weight: number;
}

export type ShapeProblem = "tooFewPoints" | `tooManyPoints:${number}` | "edgesCross" | "noArea" | "strayHole";

const SQUARE_METRES_PER_HECTARE = 10_000;
const ECCENTRICITY_SQUARED = 0.00669438;
/** About a square metre. */
const LEAST_SQUARE_DEGREES = 1e-10;

/** Drops each point that repeats the one before it, and a closing point. */
export function withoutRepeats(ring: Point[]): Point[] {
  return edgesOf(ring)
    .filter(([from, to]) => from.lat !== to.lat || from.lng !== to.lng)
    .map(([from]) => from);
}

/** geolib measures on a sphere. Scaled to the WGS 84 ellipsoid, the figure matches a surveyor's. */
export function hectaresOf({ polygon, holes }: Shape): number {
  const area = holes.reduce((rest, hole) => rest - getAreaOfPolygon(hole), getAreaOfPolygon(polygon));
  const sine = Math.sin(((polygon[0]?.lat ?? 0) * Math.PI) / 180);
  const ellipsoid = (1 - ECCENTRICITY_SQUARED) / (1 - ECCENTRICITY_SQUARED * sine ** 2) ** 2;
  return (area * ellipsoid) / SQUARE_METRES_PER_HECTARE;
}

function totalWeight(points: WeightedPoint[]): number {
  return points.reduce((sum, { weight }) => sum + weight, 0);
}

function weightedMean(points: WeightedPoint[]): Point {
  const total = totalWeight(points);
  const mean = (axis: keyof Point): number => points.reduce((sum, one) => sum + one[axis] * one.weight, 0) / total;
  return { lat: mean("lat"), lng: mean("lng") };
}

/** The ring as a fan of triangles. Each weighs its area in square degrees, less than nothing where it turns back. */
function fanOf(ring: Point[]): WeightedPoint[] {
  const [hub = { lat: 0, lng: 0 }] = ring;
  return edgesOf(ring).map(([from, to]) => ({
    lat: (hub.lat + from.lat + to.lat) / 3,
    lng: (hub.lng + from.lng + to.lng) / 3,
    weight: ((from.lng - hub.lng) * (to.lat - hub.lat) - (to.lng - hub.lng) * (from.lat - hub.lat)) / 2,
  }));
}

export function wound(ring: Point[], way: "clockwise" | "anticlockwise"): Point[] {
  const isClockwise = totalWeight(fanOf(ring)) < 0;
  return isClockwise === (way === "clockwise") ? ring : [...ring].reverse();
}

/** The centre of mass of a valid shape. Unlike the mean of its points, it ignores how densely a side was surveyed. */
export function centreOf({ polygon, holes }: Shape): Point {
  return weightedMean([
    { ...weightedMean(fanOf(polygon)), weight: getAreaOfPolygon(polygon) },
    ...holes.map((hole) => ({ ...weightedMean(fanOf(hole)), weight: -getAreaOfPolygon(hole) })),
  ]);
}

/** The longitudes at which the rings cross that parallel. */
function cuts(rings: Point[][], lat: number): number[] {
  const longitudes: number[] = [];
  for (const ring of rings) {
    let from = ring.at(-1);
    for (const to of ring) {
      if (from && from.lat > lat !== to.lat > lat) {
        longitudes.push(from.lng + ((to.lng - from.lng) * (lat - from.lat)) / (to.lat - from.lat));
      }
      from = to;
    }
  }
  return longitudes;
}

function enclose(rings: Point[][], { lat, lng }: Point): boolean {
  return cuts(rings, lat).filter((cut) => cut > lng).length % 2 === 1;
}

/** A point in a hole is outside. */
export function contains({ polygon, holes }: Shape, point: Point): boolean {
  return enclose([polygon, ...holes], point);
}

/** The territory that holds the point. Where several do, it is the smallest. */
export function territoryAt<Territory extends Shape>(territories: Territory[], point: Point): Territory | undefined {
  return territories.filter((one) => contains(one, point)).sort((one, other) => hectaresOf(one) - hectaresOf(other))[0];
}

/** A point surely inside a valid shape, which the centre of a crescent is not. */
export function innerPoint(shape: Shape): Point {
  const centre = centreOf(shape);
  const longitudes = cuts([shape.polygon, ...shape.holes], centre.lat).sort((one, other) => one - other);
  const [widest] = longitudes
    .flatMap((west, index) => (index % 2 ? [] : [{ west, width: (longitudes[index + 1] ?? west) - west }]))
    .sort((one, other) => other.width - one.width);
  return widest ? { lat: centre.lat, lng: widest.west + widest.width / 2 } : centre;
}

function isStray(hole: Point[], { polygon, holes }: Shape): boolean {
  const inside = innerPoint({ polygon: hole, holes: [] });
  return !contains({ polygon, holes: holes.filter((other) => other !== hole) }, inside);
}

/** Why this cannot be a territory, as a translation key, or null if it can. */
export function shapeProblem(drawn: Shape): ShapeProblem | null {
  const shape = { polygon: withoutRepeats(drawn.polygon), holes: drawn.holes.map(withoutRepeats) };
  const rings = [shape.polygon, ...shape.holes];
  if (rings.some((ring) => ring.length < 3)) return "tooFewPoints";
  if (rings.flat().length > LIMITS.territoryPoints) return `tooManyPoints:${LIMITS.territoryPoints}`;
  if (crossings(rings, 1).length > 0) return "edgesCross";
  if (rings.some((ring) => Math.abs(totalWeight(fanOf(ring))) < LEAST_SQUARE_DEGREES)) return "noArea";
  if (shape.holes.some((hole) => isStray(hole, shape))) return "strayHole";
  return hectaresOf(shape) * SQUARE_METRES_PER_HECTARE < 1 ? "noArea" : null;
}
