import { edgesOf } from "@waidkreis/contracts/rules/crossings";
import { shapeProblem, type Shape } from "@waidkreis/contracts/rules/polygon";
import type { Point } from "@waidkreis/contracts/schemas/common";
import { getDistanceFromLine } from "geolib";

/** A point of the boundary, which is ring 0, or of a hole. */
export interface Corner extends Point {
  id: string;
  ring: number;
  index: number;
}

export function cornersOf({ polygon, holes }: Shape): Corner[] {
  return [polygon, ...holes].flatMap((points, ring) =>
    points.map((point, index) => ({ ...point, id: `${ring}-${index}`, ring, index })),
  );
}

/** A hole left with fewer than three points goes altogether. */
function spliced(shape: Shape, ring: number, start: number, count: number, ...added: Point[]): Shape {
  const [polygon = [], ...holes] = [shape.polygon, ...shape.holes].map((points, index) =>
    index === ring ? [...points.slice(0, start), ...added, ...points.slice(start + count)] : points,
  );
  return { polygon, holes: holes.filter((hole) => hole.length >= 3) };
}

export function withCornerAtEnd(shape: Shape, point: Point): Shape {
  return spliced(shape, 0, shape.polygon.length, 0, point);
}

export function withCornerOnNearestEdge(shape: Shape, point: Point): Shape {
  const edgesByDistance = [shape.polygon, ...shape.holes]
    .flatMap((points, ring) =>
      edgesOf(points).map((edge, index) => ({ ring, index, metres: getDistanceFromLine(point, ...edge, 0.01) })),
    )
    .sort((one, other) => one.metres - other.metres);
  // Beyond a corner both of its edges are equally near, and splitting the wrong one makes the boundary cross itself.
  const candidates = edgesByDistance.slice(0, 2).map(({ ring, index }) => spliced(shape, ring, index + 1, 0, point));
  return candidates.find((candidate) => !shapeProblem(candidate)) ?? candidates[0] ?? withCornerAtEnd(shape, point);
}

export function withCornerMoved(shape: Shape, { ring, index }: Corner, point: Point): Shape {
  return spliced(shape, ring, index, 1, point);
}

export function withoutCorner(shape: Shape, { ring, index }: Corner): Shape {
  return spliced(shape, ring, index, 1);
}

export function withoutHole(shape: Shape, { ring }: Corner): Shape {
  return spliced(shape, ring, 0, Infinity);
}
