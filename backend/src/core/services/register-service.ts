import { iso } from "@waidkreis/contracts/rules/time";
import type { RegisterEntry } from "@waidkreis/contracts/schemas/board";
import { only, type Executor } from "../../infrastructure/database";
import { claimId } from "../../infrastructure/repositories/claim-repository";
import { setOpportunityStatus } from "../../infrastructure/repositories/post-repository";
import { listEntries, openEntry, registerRecords } from "../../infrastructure/repositories/register-repository";
import type { RegisterRow } from "../../infrastructure/schema/board";
import type { Actor, Context } from "../context";
import { found } from "../refusal";
import { createOnce } from "./create-once";
import { tell, withdrawNotices } from "./notice-service";

const KIND = "register";

/** Asks for the member's entry, which a first opportunity post does too. */
export async function enterRegister(tx: Executor, actor: Actor, now: Date, id?: string): Promise<RegisterRow> {
  const entry = await openEntry(tx, { id, groupId: actor.groupId, userId: actor.id, createdAt: iso(now) });
  await claimId(tx, { id: entry.id, kind: KIND, userId: actor.id });
  return entry;
}

export function joinRegister(context: Context, actor: Actor, clientId: string | undefined): Promise<RegisterEntry> {
  const find = async (tx: Executor): Promise<RegisterEntry> => only(await listEntries(tx, actor.groupId, actor.id));
  return createOnce(context, actor, {
    kind: KIND,
    id: clientId,
    find,
    async create(tx, id) {
      await enterRegister(tx, actor, context.now(), id);
      return find(tx);
    },
  });
}

/** The member's opportunities follow the entry: published with its approval, pending without. */
export function decideEntry({ db }: Context, actor: Actor, id: string, approved: boolean): Promise<RegisterEntry> {
  const { groupId } = actor;
  return db.transaction(async (tx) => {
    const before = found(await registerRecords.lock(tx, groupId, id));
    const { userId } = before;
    await registerRecords.update(tx, groupId, id, { approved, declined: !approved });
    await setOpportunityStatus(tx, { groupId, authorId: userId, status: approved ? "published" : "pending" });
    if (!approved) await withdrawNotices(tx, [id]);
    else if (!before.approved && userId !== actor.id) {
      await tell(tx, [userId], { groupId, kind: "registerApproved", targetId: id });
    }
    return only(await listEntries(tx, groupId, userId));
  });
}
