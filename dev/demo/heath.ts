import type { Point } from "@waidkreis/contracts/schemas/common";

/** A place so many kilometres east and north of the demo group's middle, in the Lüneburg Heath. */
export function onHeath(east: number, north: number): Point {
  return { lat: Number((52.95 + north / 111.28).toFixed(6)), lng: Number((10.2 + east / 67.21).toFixed(6)) };
}

type Spot = readonly [east: number, north: number];

/** Boundary stones. Territories that share two of them share the line between. */
const STONES: Record<string, Spot> = {
  a: [-3.3, 2.9],
  b: [-0.9, 4.3],
  c: [1.8, 4.0],
  d: [3.4, 1.9],
  e: [3.6, -1.3],
  f: [2.3, -4.0],
  g: [-0.3, -4.3],
  h: [-3.2, -2.9],
  i: [-3.7, -0.3],
  p: [-1.4, 1.1],
  q: [0.3, 1.7],
  r: [1.5, 0.6],
  s: [1.1, -1.4],
  t: [-0.6, -1.7],
  u: [-1.6, -0.6],
  v: [-0.75, 0.85],
  w: [-0.2, 0.95],
  x: [-0.15, 0.55],
  y: [-0.65, 0.45],
};

/** Bends a straight line as a brook or field edge would, the same way from either end. It leaves out `to`. */
function meander(from: Spot, to: Spot): Spot[] {
  const [east, north] = [to[0] - from[0], to[1] - from[1]];
  if (Math.hypot(east, north) < 0.5) return [from];
  const [x, y] = [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
  const bend = 0.17 * Math.sin(x * 37 + y * 53) * Math.sign(east);
  const middle: Spot = [x - north * bend, y + east * bend];
  return [...meander(from, middle), ...meander(middle, to)];
}

function along(stones: string): Point[] {
  const spots = [...stones].flatMap((name) => (STONES[name] ? [STONES[name]] : []));
  return spots
    .flatMap((from, index) => meander(from, spots[(index + 1) % spots.length] ?? from))
    .map((spot) => onHeath(...spot));
}

export const HEATH_TERRITORIES = [
  { name: "Eichengrund", polygon: along("pqrstu"), holes: [along("vwxy")] },
  { name: "Wacholderberg", polygon: along("abqp") },
  { name: "Schwarzes Moor", polygon: along("bcdrq") },
  { name: "Immenhorst", polygon: along("desr") },
  { name: "Mühlenbruch", polygon: along("efgts") },
  { name: "Fuhrenkamp", polygon: along("ghut") },
  { name: "Hohe Heide", polygon: along("hiapu") },
];
