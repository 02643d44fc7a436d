import { getMoonIllumination, getTimes } from "suncalc";
import type { Point } from "../schemas/common";
import { instantAt, iso, millis, MINUTE_MS, type Moment } from "./time";

export const SUN_EVENTS = ["dawn", "sunrise", "sunset", "dusk"] as const;
const MOON_QUARTERS = ["new", "first-quarter", "full", "last-quarter"] as const;
const MOON_BETWEEN = ["waxing-crescent", "waxing-gibbous", "waning-gibbous", "waning-crescent"] as const;
const DAYS_PER_QUARTER = 7.38;

/** Dawn and dusk are those of civil twilight. Far north, any of the four may not happen. */
type Sun = Record<(typeof SUN_EVENTS)[number], string | null>;

interface Moon {
  phase: (typeof MOON_QUARTERS | typeof MOON_BETWEEN)[number];
  percent: number;
}

export function sunOn(day: string, { lat, lng }: Point, timeZone: string): Sun {
  const { dawn, sunrise, sunset, dusk } = getTimes(new Date(instantAt(day, "12:00", timeZone)), lat, lng);
  const minute = (time: Date | null): string | null => time && iso(Math.round(millis(time) / MINUTE_MS) * MINUTE_MS);
  return { dawn: minute(dawn), sunrise: minute(sunrise), sunset: minute(sunset), dusk: minute(dusk) };
}

/** The moon counts as new, half or full for a day on either side. */
export function moonAt(moment: Moment): Moon {
  const { phase, fraction } = getMoonIllumination(new Date(moment));
  const quarters = phase * 4;
  const nearest = Math.round(quarters);
  const isAtQuarter = Math.abs(quarters - nearest) * DAYS_PER_QUARTER <= 1;
  const name = isAtQuarter ? MOON_QUARTERS[nearest] : MOON_BETWEEN[Math.floor(quarters)];
  return { phase: name ?? "new", percent: Math.round(fraction * 100) };
}
