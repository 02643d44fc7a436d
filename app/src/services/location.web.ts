// expo-location's browser version accepts a position of any age, and files updates under the wrong watcher.
import { LIMITS } from "@waidkreis/contracts/rules/limits";
import type { Point } from "@waidkreis/contracts/schemas/common";
import type { Fix } from "./location";

const FRESH = { enableHighAccuracy: true, maximumAge: 10_000 };

const listeners = new Set<(point: Point) => void>();
let watch: number | undefined;

function pointOf({ coords }: GeolocationPosition): Point {
  return { lat: coords.latitude, lng: coords.longitude };
}

/** While a watch runs, Chrome lets any other request wait until the device moves. */
function stopWatch(): void {
  if (watch !== undefined) navigator.geolocation.clearWatch(watch);
  watch = undefined;
}

function renewWatch(): void {
  stopWatch();
  const tellAll: PositionCallback = (position) => listeners.forEach((listener) => listener(pointOf(position)));
  if (listeners.size > 0) watch = navigator.geolocation.watchPosition(tellAll, null, FRESH);
}

export async function mayLocate(): Promise<boolean> {
  return (await navigator.permissions?.query({ name: "geolocation" }))?.state === "granted";
}

export function findPosition(): Promise<Fix> {
  stopWatch();
  return new Promise<Fix>((resolve) =>
    navigator.geolocation.getCurrentPosition(
      (position) => resolve(pointOf(position)),
      ({ code, PERMISSION_DENIED }) => resolve(code === PERMISSION_DENIED ? "denied" : "unavailable"),
      { ...FRESH, timeout: 2 * LIMITS.timeoutSeconds * 1000 },
    ),
  ).finally(renewWatch);
}

export function watchPosition(onMove: (point: Point) => void): () => void {
  listeners.add(onMove);
  renewWatch();
  return () => {
    listeners.delete(onMove);
    if (listeners.size === 0) stopWatch();
  };
}
