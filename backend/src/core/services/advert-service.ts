import { withinReach } from "@waidkreis/contracts/rules/adverts";
import { dayOf } from "@waidkreis/contracts/rules/time";
import type { Advert, AdvertChanges, NewAdvert } from "@waidkreis/contracts/schemas/adverts";
import { isDeepStrictEqual } from "node:util";
import type { Executor } from "../../infrastructure/database";
import {
  deleteAdvert,
  deleteVerdicts,
  insertAdvert,
  listAdvertsOf,
  listVerdictsFor,
  lockAdvert,
  updateAdvert,
} from "../../infrastructure/repositories/advert-repository";
import { listGroupCentres } from "../../infrastructure/repositories/territory-repository";
import type { AdvertRow } from "../../infrastructure/schema/adverts";
import type { Account, Context } from "../context";
import { advertResponse } from "../factories/advert-factory";
import { found, invalid, Refusal } from "../refusal";
import { attachFiles, releaseFiles } from "./attachment-service";
import { createOnce } from "./create-once";

/** An advertiser has no group, and so no time zone of their own. */
function portalDay(context: Context): string {
  return dayOf(context.now(), "Europe/Berlin");
}

export async function listOwnAdverts(context: Context, owner: Account, db: Executor = context.db): Promise<Advert[]> {
  const rows = await listAdvertsOf(db, owner.id);
  const verdicts = await listVerdictsFor(db, owner.id);
  const given = new Map(verdicts.map(({ advertId, groupId, approved }) => [advertId + groupId, approved]));
  const centres = given.size > 0 ? await listGroupCentres(db) : [];
  const today = portalDay(context);
  return rows.map((row) => {
    const inReach = centres.filter((centre) => withinReach(row, centre));
    const theirVerdicts = inReach.map(({ groupId }) => given.get(row.id + groupId) ?? null);
    return advertResponse(row, theirVerdicts, today);
  });
}

export async function findOwnAdvert(
  context: Context,
  owner: Account,
  id: string,
  db?: Executor,
): Promise<Advert | undefined> {
  return (await listOwnAdverts(context, owner, db)).find((advert) => advert.id === id);
}

async function lockOwn(tx: Executor, owner: Account, id: string): Promise<AdvertRow> {
  const row = await lockAdvert(tx, id);
  if (row?.advertiserId !== owner.id) throw new Refusal("notFound");
  return row;
}

async function checkAndAttach(tx: Executor, owner: Account, row: AdvertRow): Promise<void> {
  if (row.endDate < row.startDate) throw invalid({ endDate: "endBeforeStart" });
  await attachFiles(tx, owner, { kind: "advert", id: row.id }, row.imageKey ? [row.imageKey] : []);
}

export function createAdvert(context: Context, owner: Account, fields: NewAdvert): Promise<Advert> {
  return createOnce(context, owner, {
    kind: "advert",
    id: fields.id,
    find: (tx, id) => findOwnAdvert(context, owner, id, tx),
    async create(tx, id) {
      const row = await insertAdvert(tx, { ...fields, id, advertiserId: owner.id, advertiserName: owner.displayName });
      await checkAndAttach(tx, owner, row);
      return advertResponse(row, [], portalDay(context));
    },
  });
}

/** Any real change voids every verdict, so a submitted advert is before the admins again. */
export function changeAdvert(context: Context, owner: Account, id: string, changes: AdvertChanges): Promise<Advert> {
  return context.db.transaction(async (tx) => {
    const before = await lockOwn(tx, owner, id);
    const after = { ...before, ...changes, advertiserName: owner.displayName };
    if (!isDeepStrictEqual(before, after)) {
      await checkAndAttach(tx, owner, after);
      await updateAdvert(tx, id, { ...after, revision: before.revision + 1 });
      await deleteVerdicts(tx, id);
    }
    return found(await findOwnAdvert(context, owner, id, tx));
  });
}

/** Verdicts outlast a withdrawal, so submitting the same advert again asks no admin twice. */
export function setSubmitted(context: Context, owner: Account, id: string, submitted: boolean): Promise<Advert> {
  return context.db.transaction(async (tx) => {
    await lockOwn(tx, owner, id);
    await updateAdvert(tx, id, { submitted });
    return found(await findOwnAdvert(context, owner, id, tx));
  });
}

export function removeAdvert({ db }: Context, owner: Account, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockOwn(tx, owner, id);
    await deleteAdvert(tx, id);
    await releaseFiles(tx, [id]);
  });
}
