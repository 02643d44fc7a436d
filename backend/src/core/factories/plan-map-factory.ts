import type { Shape } from "@waidkreis/contracts/rules/polygon";
import type { Point } from "@waidkreis/contracts/schemas/common";
import { PDF_COLORS } from "../../infrastructure/pdf/pdf-writer";

type Pin = Point & { mark: string };
type Spot = { x: number; y: number };

export const MAP_WIDTH = 515;
const HEIGHT = 380;
const MARGIN = 50;
const PIN_RADIUS = 8.5;
const METRES_PER_DEGREE = 111_320;
const LEAST_EXTENT_METRES = 600;
const { ink, fir, rule } = PDF_COLORS;

/** North is up, and the pins fill the sheet. `scale` is points on paper per metre. */
function fit(pins: Pin[]): { scale: number; spotOf(point: Point): Spot } {
  const range = (axis: keyof Point): { middle: number; degrees: number } => {
    const values = pins.map((pin) => pin[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return { middle: (least + most) / 2, degrees: most - least };
  };
  const [lat, lng] = [range("lat"), range("lng")];
  const eastward = METRES_PER_DEGREE * Math.cos((lat.middle * Math.PI) / 180);
  const scale = Math.min(
    (MAP_WIDTH - 2 * MARGIN) / Math.max(lng.degrees * eastward, LEAST_EXTENT_METRES),
    (HEIGHT - 2 * MARGIN) / Math.max(lat.degrees * METRES_PER_DEGREE, LEAST_EXTENT_METRES),
  );
  return {
    scale,
    spotOf: (point) => ({
      x: MAP_WIDTH / 2 + (point.lng - lng.middle) * eastward * scale,
      y: HEIGHT / 2 - (point.lat - lat.middle) * METRES_PER_DEGREE * scale,
    }),
  };
}

/** 1, 2 or 5 times a power of ten, so that a square is at least 40 points wide. */
function gridMetres(scale: number): number {
  const power = 10 ** Math.floor(Math.log10(40 / scale));
  return ([1, 2, 5].find((factor) => factor * power * scale >= 40) ?? 10) * power;
}

function gridPath(step: number): string {
  const lines = (length: number): number[] => Array.from({ length: length / step }, (_, index) => (index + 1) * step);
  return [
    ...lines(MAP_WIDTH).map((x) => `M${x} 0V${HEIGHT}`),
    ...lines(HEIGHT).map((y) => `M0 ${y}H${MAP_WIDTH}`),
  ].join("");
}

/** A disc that would cover another gives way in the direction in which its stand really lies from that one. */
function freeSpot(spot: Spot, taken: Spot[]): Spot {
  const covered = (at: Spot): Spot | undefined =>
    taken.find(({ x, y }) => Math.hypot(x - at.x, y - at.y) < 2 * PIN_RADIUS);
  const other = covered(spot) ?? spot;
  const angle = Math.atan2(spot.y - other.y, spot.x - other.x);
  let free = spot;
  while (covered(free)) free = { x: free.x + Math.cos(angle), y: free.y + Math.sin(angle) };
  return free;
}

function label(text: string, { x, y }: Spot, fill: string): string {
  return `<text x="${x}" y="${y + 3}" font-size="${text.length === 3 ? 7 : 8.5}" font-weight="bold" text-anchor="middle" fill="${fill}">${text}</text>`;
}

/** An SVG sketch. Its only text is marks and figures, never what a user typed. */
export function planMap(pins: Pin[], territories: Shape[]): string {
  const { scale, spotOf } = fit(pins);
  const metres = gridMetres(scale);
  const step = metres * scale;
  const ring = (points: Point[]): string =>
    `M${points
      .map(spotOf)
      .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
      .join("L")}Z`;
  const discs: (Spot & { mark: string; at: Spot })[] = [];
  for (const pin of pins) discs.push({ ...freeSpot(spotOf(pin), discs), mark: pin.mark, at: spotOf(pin) });

  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${MAP_WIDTH}" height="${HEIGHT}" viewBox="0 0 ${MAP_WIDTH} ${HEIGHT}">`,
    `<path d="${gridPath(step)}" fill="none" stroke="${rule}" stroke-width="0.4"/>`,
    ...territories.map(
      ({ polygon, holes }) =>
        `<path d="${[polygon, ...holes].map(ring).join("")}" fill="${fir}" fill-opacity="0.08" fill-rule="evenodd" stroke="${fir}" stroke-width="1.2" stroke-linejoin="round"/>`,
    ),
    ...discs.map(
      ({ x, y, at }) =>
        `<path d="M${at.x} ${at.y}L${x} ${y}" stroke="${ink}"/><circle cx="${at.x}" cy="${at.y}" r="1.8" fill="${ink}"/>`,
    ),
    ...discs.map(
      (disc) =>
        `<circle cx="${disc.x}" cy="${disc.y}" r="${PIN_RADIUS}" fill="${fir}" stroke="white"/>${label(disc.mark, disc, "white")}`,
    ),
    `<path d="M14 ${HEIGHT - 16}v5h${step}v-5" fill="none" stroke="${ink}" stroke-width="1.2"/>`,
    label(metres < 1000 ? `${metres} m` : `${metres / 1000} km`, { x: 14 + step / 2, y: HEIGHT - 19 }, ink),
    `<path d="M${MAP_WIDTH - 18} 20l6 18l-6 -5l-6 5z" fill="${ink}"/>`,
    label("N", { x: MAP_WIDTH - 18, y: 12 }, ink),
    `<rect x="0.5" y="0.5" width="${MAP_WIDTH - 1}" height="${HEIGHT - 1}" fill="none" stroke="${ink}"/></svg>`,
  ].join("");
}
