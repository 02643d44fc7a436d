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

const NUDGES = Array.from({ length: 17 }, (_, row) => row - 8)
  .flatMap((row) => [0, -1, 1, -2, 2].map((column) => ({ x: column * 12, y: row * 7 })))
  .sort((one, other) => Math.hypot(one.x, one.y) - Math.hypot(other.x, other.y));

function overlap(one: Box, other: Box): boolean {
  return (
    2 * Math.abs(one.x - other.x) < one.width + other.width && 2 * Math.abs(one.y - other.y) < one.height + other.height
  );
}

/** Gives the pins their captions, and territories and towns their names, wherever those cover nothing else. */
export function lettered(
  pins: MapPin[],
  names: AreaName[],
  towns: MapPin[],
  zoom: number,
  showsCaptions: boolean,
): MapPin[] {
  const { disc, caption, name } = MARKER_SIZES;
  const taken: Box[] = pins.map((pin) => ({ ...project(pin, zoom), width: disc, height: disc }));
  const isFree = (box: Box): boolean => !taken.some((other) => overlap(box, other));

  const captioned = pins.map((pin) => {
    if (!pin.caption) return pin;
    const { x, y } = project(pin, zoom);
    const width = Math.min(caption.width, pin.caption.length * 7 + 12);
    const box = { x, y: y + (disc + caption.height) / 2 + 2, width, height: caption.height };
    if (!showsCaptions || !isFree(box)) return { ...pin, caption: undefined };
    taken.push(box);
    return pin;
  });

  function place({ marker, shape, bounds }: AreaName, isBrief: boolean): MapPin | undefined {
    const length = Math.max(marker.label.length * (isBrief ? 6.8 : 8.2), 52);
    const lines = (length > name.width ? 2 : 1) + (isBrief ? 0 : 1);
    const size = { width: Math.min(name.width, length), height: lines * (isBrief ? 13 : 17) };
    if (extentOf(bounds, zoom).width < size.width * (isBrief ? 0.8 : 1.15)) return undefined;
    const { x, y } = project(marker, zoom);
    const liesInside = (box: Box): boolean =>
      [0, -0.3, 0.3].every((part) => contains(shape, unproject({ x: box.x + part * box.width, y: box.y }, zoom)));
    const box = NUDGES.map((nudge) => ({ ...size, x: x + nudge.x, y: y + nudge.y })).find(
      (candidate) => isFree(candidate) && liesInside(candidate),
    );
    if (box) taken.push(box);
    return box && { ...marker, ...unproject(box, zoom), caption: isBrief ? undefined : marker.caption };
  }

  // Where a name with its hectares finds no room, a smaller one without them may.
  const placed = names.flatMap((areaName) => place(areaName, false) ?? place(areaName, true) ?? []);

  const landmarks = towns.filter((town) => {
    const box = { ...project(town, zoom), width: town.label.length * 7 + 12, height: disc };
    return isFree(box) && taken.push(box);
  });

  return [...landmarks, ...placed, ...captioned];
}
