import type { Shape } from "@waidkreis/contracts/rules/polygon";
import type { Point } from "@waidkreis/contracts/schemas/common";
import { computeDestinationPoint } from "geolib";
import type { IconName } from "../../constants/icons";
import type { ColorName } from "../../constants/theme";
import type { Camera, Size } from "./projection";

export interface MapArea extends Shape {
  id: string;
  name?: string;
  /** Sets it apart from the territories. */
  color?: ColorName;
}

export interface MapCircle {
  centre: Point;
  metres: number;
}

export interface PinMark {
  icon: IconName;
  color: ColorName;
}

export interface MapPin extends Point {
  id: string;
  /** Its accessible name. */
  label: string;
  icon?: IconName;
  /** Up to three characters, in place of the icon. */
  text?: string;
  color?: ColorName;
  /** Shown below the pin where there is room. */
  caption?: string;
  /** At the top right. A cluster shows the badge of the first of its pins that has one. */
  badge?: PinMark;
  /** At the top left. */
  warning?: PinMark;
  /** A selected pin is never part of a cluster. */
  selected?: boolean;
  /** A handle can be dragged. Names, towns and the user's position take no taps. */
  look?: "disc" | "handle" | "cluster" | "name" | "town" | "position";
}

export interface PaintedArea extends Shape {
  id: string;
  stroke: string;
  tint: string;
  isTerritory: boolean;
}

export interface MapEvents {
  onPress?(point: Point): void;
  onLongPress?(point: Point): void;
  /** While a handle is dragged. The base moves the handle itself until it is dropped. */
  onPinDrag?(id: string, point: Point): void;
  onPinDrop?(id: string, point: Point): void;
}

/** The one set of props of the sketch map and of Google's maps for phones and browsers. */
export interface MapBaseProps extends MapEvents {
  /** A base moves there, unless it is the very object that it reported. */
  camera: Camera;
  size: Size;
  areas: PaintedArea[];
  /** Lines drawn as wrong. */
  faults: Point[][];
  markers: MapPin[];
  onCamera(camera: Camera): void;
  onMarkerPress?(id: string): void;
}

export interface GoogleAccess {
  key: string;
  mapId: string;
}

export interface GoogleMapProps extends MapBaseProps {
  /** For browsers. A phone's key is built into the app. */
  access: GoogleAccess | null | undefined;
  satellite: boolean;
  onTiles(showing: boolean): void;
}

/** How far beyond the view things are drawn, so that they are there when a pan brings them in. */
export const OVERSCAN = 192;

export function takesTaps({ look }: Pick<MapPin, "look">): boolean {
  return look !== "name" && look !== "town" && look !== "position";
}

export function layerOf({ look, selected }: Pick<MapPin, "look" | "selected">): number {
  if (look === "name" || look === "town") return 1;
  // Below the pins, so that a hunter on a stand sees its icon inside the halo.
  if (look === "position") return 2;
  return selected ? 4 : 3;
}

export function areaOfCircle({ centre, metres }: MapCircle): MapArea {
  const polygon = Array.from({ length: 120 }, (_, step) => {
    const { latitude, longitude } = computeDestinationPoint(centre, metres, step * 3);
    return { lat: latitude, lng: longitude };
  });
  return { id: "circle", polygon, holes: [], color: "attention" };
}
