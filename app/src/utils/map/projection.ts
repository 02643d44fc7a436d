import type { Point } from "@waidkreis/contracts/schemas/common";

/** Web Mercator with Google's zoom levels, so that one camera serves every base. */
export interface Camera extends Point {
  zoom: number;
}

export interface Pixel {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Bounds = [west: number, south: number, east: number, north: number];

export const ZOOM = { min: 4, max: 20, closeUp: 15 } as const;

const TILE = 256;
const EQUATOR_METRES = 40_075_017;
const MAX_LATITUDE = 85;
const RADIAN = Math.PI / 180;

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

export function apart(one: Pixel, other: Pixel): number {
  return Math.hypot(one.x - other.x, one.y - other.y);
}

export function minus(one: Pixel, other: Pixel): Pixel {
  return { x: one.x - other.x, y: one.y - other.y };
}

export function project({ lat, lng }: Point, zoom: number): Pixel {
  const world = TILE * 2 ** zoom;
  const north = Math.asinh(Math.tan(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIAN));
  return { x: (lng / 360 + 0.5) * world, y: (0.5 - north / (2 * Math.PI)) * world };
}

export function unproject({ x, y }: Pixel, zoom: number): Point {
  const world = TILE * 2 ** zoom;
  const lat = Math.atan(Math.sinh((0.5 - y / world) * 2 * Math.PI)) / RADIAN;
  return { lat: clamp(lat, -MAX_LATITUDE, MAX_LATITUDE), lng: clamp((x / world - 0.5) * 360, -180, 180) };
}

/** How far from the middle of the view a point shows. */
export function offsetOf(camera: Camera, point: Point): Pixel {
  return minus(project(point, camera.zoom), project(camera, camera.zoom));
}

export function pointAt(camera: Camera, offset: Pixel): Point {
  const { x, y } = project(camera, camera.zoom);
  return unproject({ x: x + offset.x, y: y + offset.y }, camera.zoom);
}

/** The camera that shows the point at that offset from the middle. */
export function holding(point: Point, offset: Pixel, wantedZoom: number): Camera {
  const zoom = clamp(wantedZoom, ZOOM.min, ZOOM.max);
  return { ...unproject(minus(project(point, zoom), offset), zoom), zoom };
}

export function centredOn({ lat, lng }: Point, zoom: number): Camera {
  return { lat, lng, zoom: clamp(zoom, ZOOM.min, ZOOM.max) };
}

export function zoomShowing(degreesOfLongitude: number, width: number): number {
  return Math.log2((360 * width) / (TILE * degreesOfLongitude));
}

export function boundsOf(points: Point[]): Bounds {
  return points.reduce<Bounds>(
    ([west, south, east, north], { lat, lng }) => [
      Math.min(west, lng),
      Math.min(south, lat),
      Math.max(east, lng),
      Math.max(north, lat),
    ],
    [180, 90, -180, -90],
  );
}

export function boundsInView(camera: Camera, { width, height }: Size, margin = 0): Bounds {
  const [x, y] = [width / 2 + margin, height / 2 + margin];
  return boundsOf([pointAt(camera, { x: -x, y: -y }), pointAt(camera, { x, y })]);
}

export function within([west, south, east, north]: Bounds, { lat, lng }: Point): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function extentOf([west, south, east, north]: Bounds, zoom: number): Pixel & Size {
  const corner = project({ lat: north, lng: west }, zoom);
  const { x: width, y: height } = minus(project({ lat: south, lng: east }, zoom), corner);
  return { ...corner, width, height };
}

/**
 * The closest camera that shows all `points` above the `covered` bottom pixels. They stay `padding` pixels from the
 * sides, and half as far from the top and bottom, since captions are wider than tall.
 */
export function framing(points: Point[], size: Size, covered = 0, padding = 0): Camera {
  const { x, y, width, height } = extentOf(boundsOf(points), 0);
  const visibleHeight = size.height - covered;
  const usableWidth = clamp(size.width - 2 * padding, 0.5 * size.width, 0.9 * size.width);
  const usableHeight = clamp(visibleHeight - padding, 0.5 * visibleHeight, 0.9 * visibleHeight);
  const zoom = Math.log2(Math.min(usableWidth / width, usableHeight / height));
  const middle = unproject({ x: x + width / 2, y: y + height / 2 }, 0);
  return holding(middle, { x: 0, y: -covered / 2 }, Math.min(zoom, ZOOM.closeUp));
}

/** The side of a grid square: a round distance. The latitude is rounded, so that the grid lies still while panning. */
export function gridStep({ lat, zoom }: Camera): { metres: number; pixels: number } {
  const perPixel = (EQUATOR_METRES * Math.cos((Math.round(lat * 2) / 2) * RADIAN)) / (TILE * 2 ** zoom);
  const least = 56 * perPixel;
  const magnitude = 10 ** Math.floor(Math.log10(least));
  const metres = magnitude * ([1, 2, 5].find((digit) => digit * magnitude >= least) ?? 10);
  return { metres, pixels: metres / perPixel };
}
