export const MAX_ZOOM = 6;

export interface Spot {
  x: number;
  y: number;
}

export interface Extent {
  width: number;
  height: number;
}

/** How far the picture is enlarged beyond fitting the frame, and how far its centre lies from the frame's. */
export interface Zoom extends Spot {
  scale: number;
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };

function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

/** Enlarges by `factor`, so that what lay under `from` lies under `to`. Both are measured from the frame's centre. */
export function zoomed(zoom: Zoom, factor: number, from: Spot = FITTED, to: Spot = from): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_ZOOM);
  const growth = scale / zoom.scale;
  return { scale, x: to.x - (from.x - zoom.x) * growth, y: to.y - (from.y - zoom.y) * growth };
}

/** Keeps the picture from being pushed out of its frame. */
export function heldInFrame({ scale, x, y }: Zoom, frame: Extent, picture: Extent): Zoom {
  const size = scale * Math.min(frame.width / picture.width, frame.height / picture.height);
  const playX = Math.max(0, picture.width * size - frame.width) / 2;
  const playY = Math.max(0, picture.height * size - frame.height) / 2;
  return { scale, x: clamp(x, -playX, playX), y: clamp(y, -playY, playY) };
}
