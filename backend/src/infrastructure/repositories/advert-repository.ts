import { ADVERT_REACH_KM } from "@waidkreis/contracts/rules/adverts";
import { and, desc, eq, gte, sql, type SQL } from "drizzle-orm";
import { only, prepared, type Executor } from "../database";
import { users } from "../schema/accounts";
import { adverts, advertVerdicts, type AdvertRow, type VerdictRow } from "../schema/adverts";

/** A submitted advert that has not ended, with one group's verdict on it. */
export interface Offer {
  advert: AdvertRow;
  approved: boolean | null;
}
type Audience = { groupId: string; today: string };
type Reading = (db: Executor) => { execute(values: Audience & { lat?: number; id?: string }): Promise<Offer[]> };

// A degree of latitude is over 110 km everywhere, so this band holds every advert in reach.
const BAND_DEGREES = ADVERT_REACH_KM / 110;

const ofAdvertiser = eq(adverts.advertiserId, sql.placeholder("advertiserId"));

const ownAdverts = prepared((db) =>
  db.select().from(adverts).where(ofAdvertiser).orderBy(desc(adverts.createdAt), adverts.id).prepare("own_adverts"),
);

const verdictsOnOwn = prepared((db) =>
  db
    .select({ advertId: advertVerdicts.advertId, groupId: advertVerdicts.groupId, approved: advertVerdicts.approved })
    .from(advertVerdicts)
    .innerJoin(adverts, eq(adverts.id, advertVerdicts.advertId))
    .where(ofAdvertiser)
    .prepare("verdicts_on_own_adverts"),
);

function offersWhere(name: string, condition: SQL): Reading {
  const stillAdvertises = and(eq(users.role, "advertiser"), sql`${users.status} <> 'blocked'`);
  const byGroup = eq(advertVerdicts.groupId, sql.placeholder("groupId"));
  return prepared((db) =>
    db
      .select({ advert: adverts, approved: advertVerdicts.approved })
      .from(adverts)
      .innerJoin(users, and(eq(users.id, adverts.advertiserId), stillAdvertises))
      .leftJoin(advertVerdicts, and(eq(advertVerdicts.advertId, adverts.id), byGroup))
      .where(and(adverts.submitted, gte(adverts.endDate, sql.placeholder("today")), condition))
      .orderBy(adverts.createdAt, adverts.id)
      .prepare(name),
  );
}

const offersInBand = offersWhere(
  "offers_in_band",
  sql`abs(${adverts.lat} - ${sql.placeholder("lat")}) <= ${BAND_DEGREES}`,
);
const oneOffer = offersWhere("offer_by_id", eq(adverts.id, sql.placeholder("id")));

export function listOffersAtLatitude(db: Executor, audience: Audience, lat: number): Promise<Offer[]> {
  return offersInBand(db).execute({ ...audience, lat });
}

export function listOffersWithId(db: Executor, audience: Audience, id: string): Promise<Offer[]> {
  return oneOffer(db).execute({ ...audience, id });
}

export function listAdvertsOf(db: Executor, advertiserId: string): Promise<AdvertRow[]> {
  return ownAdverts(db).execute({ advertiserId });
}

export function listVerdictsFor(db: Executor, advertiserId: string): Promise<VerdictRow[]> {
  return verdictsOnOwn(db).execute({ advertiserId });
}

export async function lockAdvert(tx: Executor, id: string): Promise<AdvertRow | undefined> {
  const [advert] = await tx.select().from(adverts).where(eq(adverts.id, id)).for("no key update");
  return advert;
}

export async function insertAdvert(db: Executor, values: typeof adverts.$inferInsert): Promise<AdvertRow> {
  return only(await db.insert(adverts).values(values).returning());
}

export async function updateAdvert(db: Executor, id: string, changes: Partial<AdvertRow>): Promise<void> {
  await db.update(adverts).set(changes).where(eq(adverts.id, id));
}

export async function deleteAdvert(db: Executor, id: string): Promise<void> {
  await db.delete(adverts).where(eq(adverts.id, id));
}

export async function saveVerdict(db: Executor, verdict: VerdictRow): Promise<void> {
  await db
    .insert(advertVerdicts)
    .values(verdict)
    .onConflictDoUpdate({ target: [advertVerdicts.advertId, advertVerdicts.groupId], set: verdict });
}

export async function deleteVerdicts(db: Executor, advertId: string): Promise<void> {
  await db.delete(advertVerdicts).where(eq(advertVerdicts.advertId, advertId));
}
