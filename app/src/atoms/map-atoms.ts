import type { FacilityType } from "@waidkreis/contracts/schemas/facilities";
import { atom } from "jotai";
import { storedAtom } from "./stored-atom";

export type MapBase = "sketch" | "standard" | "satellite";
/** A stand that is taken today lies in that layer, and not in its type's. */
export type MapLayer = FacilityType | "taken" | "sightings";

/** Null until the user was asked. */
export const googleConsentAtom = storedAtom<boolean | null>("googleConsent", null);
export const mapBaseAtom = storedAtom<MapBase>("mapBase", "standard");
export const hiddenLayersAtom = storedAtom<MapLayer[]>("hiddenMapLayers", []);
export const mayLocateAtom = atom(false);
