export const LIGHTS = ["grey", "green", "amber", "red"] as const;
export type Light = (typeof LIGHTS)[number];

/** The heads shot in one season, species and class, and their target if one is set. */
export interface Quota {
  target: number | null;
  shot: number;
}

export function lightOf({ target, shot }: Quota): Light {
  if (target === null) return "grey";
  if (shot >= target) return "red";
  return shot * 5 >= target * 4 ? "amber" : "green";
}

/** Without a target there is no end to what is free. */
export function headsFree({ target, shot }: Quota): number {
  return target === null ? Infinity : Math.max(0, target - shot);
}

export function admitsShots(quota: Quota, heads: number): boolean {
  return heads <= headsFree(quota);
}
