import { crossings } from "@waidkreis/contracts/rules/crossings";
import { withoutRepeats } from "@waidkreis/contracts/rules/polygon";
import type { Point } from "@waidkreis/contracts/schemas/common";
import { getAreaOfPolygon, getDistance, getPathLength } from "geolib";

/** How far apart a boundary's ends may lie, as a share of its length. */
const WIDEST_GAP = 0.1;
/** How far a receiver wanders while its bearer stands still. */
const JITTER_METRES = 8;
/** A larger loop, as a share of the enclosed area, is part of the shape and no slip of the recording. */
const LARGEST_LOOP = 0.005;
const MOST_LOOPS = 50;

function metresBetween(from: Point | undefined, to: Point | undefined): number {
  return from && to ? getDistance(from, to, 0.01) : 0;
}

export function gapOf(line: Point[]): number {
  return metresBetween(line[0], line.at(-1));
}

export function isNearlyClosed(line: Point[]): boolean {
  return gapOf(line) <= WIDEST_GAP * getPathLength(line, (from, to) => getDistance(from, to, 0.01));
}

/** Joins pieces in their order, each turned so that it starts where the one before ends. */
function joined([first = [], ...rest]: Point[][]): Point[] {
  const reach = (end?: Point): number =>
    Math.min(metresBetween(end, rest[0]?.[0]), metresBetween(end, rest[0]?.at(-1)));
  const line = reach(first[0]) < reach(first.at(-1)) ? [...first].reverse() : [...first];
  for (const piece of rest) {
    const backwards = metresBetween(line.at(-1), piece.at(-1)) < metresBetween(line.at(-1), piece[0]);
    for (const point of backwards ? [...piece].reverse() : piece) line.push(point);
  }
  return line;
}

/** Each closed piece of a track is a boundary. The open ones make one more: a device starts a new piece after a pause. */
export function outlinesOf(pieces: Point[][]): Point[][] {
  const open = pieces.filter((piece) => !isNearlyClosed(piece));
  return [...pieces.filter(isNearlyClosed), ...(open.length > 0 ? [joined(open)] : [])];
}

function thinned(line: Point[]): Point[] {
  const kept = line.slice(0, 1);
  for (const point of line) if (metresBetween(kept.at(-1), point) >= JITTER_METRES) kept.push(point);
  return kept;
}

/** A walked boundary crosses itself where the walker stood still or went past the start. Real crossings stay. */
export function withoutSmallLoops(line: Point[]): Point[] {
  let ring = withoutRepeats(thinned(line));
  for (let cuts = 0; cuts < MOST_LOOPS; cuts++) {
    const ends = crossings([ring], 1).flatMap((pair) => pair.map(({ index }) => index + 1));
    if (ends.length === 0) break;
    const [start, end] = [Math.min(...ends), Math.max(...ends)];
    const [loop = [], rest = []] = [ring.slice(start, end), [...ring.slice(0, start), ...ring.slice(end)]].sort(
      (one, other) => getAreaOfPolygon(one) - getAreaOfPolygon(other),
    );
    if (!isSmall(loop, rest)) break;
    ring = withoutRepeats(rest);
  }
  return ring;
}

/** Goes by the most that a loop of this length can enclose, since one of two far-apart points has no area of its own. */
function isSmall(loop: Point[], rest: Point[]): boolean {
  const length = getPathLength(loop) + gapOf(loop);
  return length ** 2 / (4 * Math.PI) < LARGEST_LOOP * getAreaOfPolygon(rest);
}
