import { LIMITS } from "@waidkreis/contracts/rules/limits";
import type { Point } from "@waidkreis/contracts/schemas/common";
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
} from "expo-location";

export type Fix = Point | "denied" | "unavailable";

function pointOf({ coords }: LocationObject): Point {
  return { lat: coords.latitude, lng: coords.longitude };
}

export async function mayLocate(): Promise<boolean> {
  return (await getForegroundPermissionsAsync()).granted;
}

/** Asks for permission if need be. Under trees the system would wait for a fix without end. */
export async function findPosition(): Promise<Fix> {
  if (!(await requestForegroundPermissionsAsync()).granted) return "denied";
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve("unavailable"), 2 * LIMITS.timeoutSeconds * 1000);
    getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(
        (location) => resolve(pointOf(location)),
        () => resolve("unavailable"),
      )
      .finally(() => clearTimeout(timer));
  });
}

/** Needs permission, and asks nothing. Returns the way to stop. */
export function watchPosition(onMove: (point: Point) => void): () => void {
  const watching = watchPositionAsync(
    { accuracy: Accuracy.High, distanceInterval: 5, mayShowUserSettingsDialog: false },
    (location) => onMove(pointOf(location)),
  ).catch(() => undefined);
  return () => void watching.then((subscription) => subscription?.remove());
}
