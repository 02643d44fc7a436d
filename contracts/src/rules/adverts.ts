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

/** A card after every eighth post, in rotation, or one at the end of a feed that is too short for that. */
export function placeAdverts<Post, Advert>(
  posts: Post[],
  adverts: Advert[],
): (Post | { id: string; advert: Advert })[] {
  function card(turn: number): { id: string; advert: Advert }[] {
    const advert = adverts[turn % adverts.length];
    return advert ? [{ id: `advert-${turn}`, advert }] : [];
  }
  if (posts.length < POSTS_PER_ADVERT) return [...posts, ...card(0)];
  return posts.flatMap((post, index) =>
    (index + 1) % POSTS_PER_ADVERT === 0 ? [post, ...card(Math.floor(index / POSTS_PER_ADVERT))] : [post],
  );
}
