import { contains, type Shape } from "@waidkreis/contracts/rules/polygon";
import { MARKER_SIZES } from "../../constants/map-theme";
import { extentOf, project, unproject, type Bounds, type Pixel, type Size } from "./projection";
import type { MapPin } from "./scene";

/** A territory's name, at the spot where it would best stand. */
export interface AreaName {
  marker: MapPin;
  shape: Shape;
  bounds: Bounds;
}

/** Its position is that of its middle. */
type Box = Pixel & Size;

const CAPTIONS_FROM_ZOOM = 13.4;
const NUDGES = [0, -1, 1, -2, 2, -3, 3]
  .flatMap((row) => [0, -1, 1].map((column) => ({ x: column * 18, y: row * 16 })))
  .sort((one, other) => Math.hypot(one.x, one.y) - Math.hypot(other.x, other.y));

function overlap(one: Box, other: Box): boolean {
  return (
    2 * Math.abs(one.x - other.x) < one.width + other.width && 2 * Math.abs(one.y - other.y) < one.height + other.height
  );
}

/** Gives the pins their captions, and territories and towns their names, wherever those cover nothing else. */
export function lettered(pins: MapPin[], names: AreaName[], towns: MapPin[], zoom: number): MapPin[] {
  const { disc, caption, name } = MARKER_SIZES;
  const taken: Box[] = pins.map((pin) => ({ ...project(pin, zoom), width: disc, height: disc }));
  const isFree = (box: Box): boolean => !taken.some((other) => overlap(box, other));

  const captioned = pins.map((pin) => {
    if (!pin.caption) return pin;
    const { x, y } = project(pin, zoom);
    const width = Math.min(caption.width, pin.caption.length * 7 + 12);
    const box = { x, y: y + (disc + caption.height) / 2 + 2, width, height: caption.height };
    if (!pin.selected && (zoom < CAPTIONS_FROM_ZOOM || !isFree(box))) return { ...pin, caption: undefined };
    taken.push(box);
    return pin;
  });

  const placed = names.flatMap(({ marker, shape, bounds }) => {
    const length = Math.max(marker.label.length * 7.6, 52);
    const size = { width: Math.min(name.width, length), height: length > name.width ? name.height : 32 };
    if (extentOf(bounds, zoom).width < size.width * 0.8) return [];
    const { x, y } = project(marker, zoom);
    const box = NUDGES.map((nudge) => ({ ...size, x: x + nudge.x, y: y + nudge.y })).find(
      (candidate) => isFree(candidate) && contains(shape, unproject(candidate, zoom)),
    );
    if (!box) return [];
    taken.push(box);
    return { ...marker, ...unproject(box, zoom) };
  });

  const landmarks = towns.filter((town) => {
    const box = { ...project(town, zoom), width: town.label.length * 7 + 12, height: disc };
    return isFree(box) && taken.push(box);
  });

  return [...landmarks, ...placed, ...captioned];
}
