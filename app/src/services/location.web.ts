// expo-location's browser version accepts a position of any age, and files updates under the wrong watcher.
import { LIMITS } from "@waidkreis/contracts/rules/limits";
import type { Point } from "@waidkreis/contracts/schemas/common";
import type { Fix } from "./location";

const FRESH = { enableHighAccuracy: true, maximumAge: 10_000 };

function tell(listener: (point: Point) => void): PositionCallback {
  return ({ coords }) => listener({ lat: coords.latitude, lng: coords.longitude });
}

export async function mayLocate(): Promise<boolean> {
  return (await navigator.permissions?.query({ name: "geolocation" }))?.state === "granted";
}

export function findPosition(): Promise<Fix> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      tell(resolve),
      ({ code, PERMISSION_DENIED }) => resolve(code === PERMISSION_DENIED ? "denied" : "unavailable"),
      { ...FRESH, timeout: 2 * LIMITS.timeoutSeconds * 1000 },
    ),
  );
}

export function watchPosition(onMove: (point: Point) => void): () => void {
  const watch = navigator.geolocation.watchPosition(tell(onMove), null, FRESH);
  return () => navigator.geolocation.clearWatch(watch);
}
