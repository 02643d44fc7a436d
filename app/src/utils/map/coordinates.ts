import { point, type Point } from "@waidkreis/contracts/schemas/common";
import type { Format } from "../format";

const NUMBER = /-?\d+(?:\.\d+)?/g;
const SIDE = /[NSEOW]/g;

function degrees([whole = "", ...finer]: string[], side: string | undefined): number {
  const [minutes = 0, seconds = 0] = finer.map(Number);
  const leading = [whole, ...finer].slice(0, -1);
  if (leading.some((part) => part.includes(".")) || [minutes, seconds].some((part) => part < 0 || part >= 60))
    return NaN;
  const size = Math.abs(Number(whole)) + minutes / 60 + seconds / 3600;
  return whole.startsWith("-") || side === "S" || side === "W" ? -size : size;
}

/** Reads "52.95, 10.2", "52,95 10,2", `52°57'00"N 10°12'00"E` and "N 52° 57.000 O 010° 12.000". */
export function readCoordinates(typed: string): Point | undefined {
  const upper = typed.toUpperCase().replace(/[−–]/g, "-");
  const text = upper.includes(".") ? upper : upper.replace(/(\d+),(\d+)/g, "$1.$2");
  const numbers = text.match(NUMBER) ?? [];
  const sides = text.match(SIDE) ?? [];
  const half = numbers.length / 2;
  if (![1, 2, 3].includes(half) || /[A-Z]/.test(text.replace(SIDE, ""))) return undefined;
  if (!/^([NS][EOW]|[EOW][NS])?$/.test(sides.join(""))) return undefined;
  const values = [degrees(numbers.slice(0, half), sides[0]), degrees(numbers.slice(half), sides[1])];
  const [lat, lng] = /[NS]/.test(sides[1] ?? "") ? values.reverse() : values;
  return point.safeParse({ lat, lng }).data;
}

/** With points in every language, as map apps and rescue services take them. */
export function writeCoordinates({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function writeDistance(metres: number, { number }: Format): string {
  return metres < 1000 ? `${number(metres, 0)}\u00a0m` : `${number(metres / 1000)}\u00a0km`;
}

export function writeHectares(hectares: number, { number }: Format): string {
  return `${number(hectares, hectares < 100 ? 1 : 0)}\u00a0ha`;
}
