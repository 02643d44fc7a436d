import { kilometresBetween, withinReach } from "@waidkreis/contracts/rules/adverts";
import { dayOf } from "@waidkreis/contracts/rules/time";
import type { AdvertReview, AdvertVerdict } from "@waidkreis/contracts/schemas/adverts";
import type { Executor } from "../../infrastructure/database";
import {
  listOffersAtLatitude,
  listOffersWithId,
  lockAdvert,
  saveVerdict,
} from "../../infrastructure/repositories/advert-repository";
import { removeComplaintsAbout } from "../../infrastructure/repositories/complaint-repository";
import { groupCentre } from "../../infrastructure/repositories/territory-repository";
import type { Actor, Context } from "../context";
import { advertResponse } from "../factories/advert-factory";
import { found, Refusal } from "../refusal";

function groupDay(context: Context, { timeZone }: Actor): string {
  return dayOf(context.now(), timeZone);
}

/** Nearest first. Nothing about reach or dates is stored, so each read follows the territory and the day. */
async function advertsInReach(db: Executor, { groupId }: Actor, today: string, id?: string): Promise<AdvertReview[]> {
  const centre = await groupCentre(db, groupId);
  if (!centre) return [];
  const audience = { groupId, today };
  const offers = await (id ? listOffersWithId(db, audience, id) : listOffersAtLatitude(db, audience, centre.lat));
  return offers
    .filter(({ advert }) => withinReach(advert, centre))
    .map(({ advert, approved }) => ({
      ...advertResponse(advert, [approved], today),
      approved,
      distanceKm: kilometresBetween(advert, centre),
    }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

function runsOn(today: string, { approved, startDate }: AdvertReview): boolean {
  return approved === true && startDate <= today;
}

export function listAdvertReviews(context: Context, actor: Actor): Promise<AdvertReview[]> {
  return advertsInReach(context.db, actor, groupDay(context, actor));
}

export async function listFeedAdverts(context: Context, actor: Actor): Promise<AdvertReview[]> {
  const today = groupDay(context, actor);
  return (await advertsInReach(context.db, actor, today)).filter((advert) => runsOn(today, advert));
}

/** Members see an advert while it runs in their feed, and admins from when it is submitted. */
export async function mayReadAdvert(context: Context, actor: Actor, id: string): Promise<boolean> {
  const today = groupDay(context, actor);
  const inReach = await advertsInReach(context.db, actor, today, id);
  return inReach.some((advert) => actor.role === "admin" || runsOn(today, advert));
}

export function reviewAdvert(
  context: Context,
  actor: Actor,
  id: string,
  verdict: AdvertVerdict,
): Promise<AdvertReview> {
  const today = groupDay(context, actor);
  return context.db.transaction(async (tx) => {
    const read = async (): Promise<AdvertReview> => found((await advertsInReach(tx, actor, today, id))[0]);
    await lockAdvert(tx, id);
    const { revision } = await read();
    if (verdict.approved && (verdict.revision ?? revision) !== revision) throw new Refusal("advertChanged");
    await saveVerdict(tx, { advertId: id, groupId: actor.groupId, approved: verdict.approved });
    if (!verdict.approved) await removeComplaintsAbout(tx, actor.groupId, id);
    return read();
  });
}
