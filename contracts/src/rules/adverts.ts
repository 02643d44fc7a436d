import { getDistance } from "geolib";
import type { AdvertStatus } from "../schemas/adverts";
import type { Point } from "../schemas/common";

export const ADVERT_REACH_KM = 90;
const POSTS_PER_ADVERT = 8;

/** By the haversine formula, to the metre. */
export function kilometresBetween(from: Point, to: Point): number {
  return getDistance(from, to) / 1000;
}

export function withinReach(advert: Point, centre: Point): boolean {
  return kilometresBetween(advert, centre) <= ADVERT_REACH_KM;
}

/** `verdicts` has one entry for each group in reach: approved, refused, or null while undecided. */
export function advertStatus(
  advert: { submitted: boolean; endDate: string },
  verdicts: (boolean | null)[],
  today: string,
): AdvertStatus {
  if (!advert.submitted) return "draft";
  if (advert.endDate < today) return "ended";
  if (verdicts.includes(true)) return "live";
  return verdicts.length === 0 || verdicts.includes(null) ? "pending" : "rejected";
}

/**
 * The advert that follows the first `postsAbove` posts of a feed: one after every eighth post, in rotation,
 * or one at the end of a feed that is too short for that.
 */
export function advertAfter<Advert>(postsAbove: number, postCount: number, adverts: Advert[]): Advert | undefined {
  if (postCount < POSTS_PER_ADVERT) return postsAbove === postCount ? adverts[0] : undefined;
  if (postsAbove === 0 || postsAbove % POSTS_PER_ADVERT !== 0) return undefined;
  return adverts[(postsAbove / POSTS_PER_ADVERT - 1) % adverts.length];
}
