import { LIMITS } from "@waidkreis/contracts/rules/limits";
import type { NoticeKind } from "@waidkreis/contracts/schemas/notices";
import { and, eq, inArray, lt, sql } from "drizzle-orm";
import { only, type Executor } from "../database";
import { groups, users } from "../schema/accounts";
import { messages, type NewMessage } from "../schema/notices";

/** Holds for a row of `users` and one of `messages` if that user may hear of that message. */
export const mayHear = sql`${users.groupId} = ${messages.groupId} and ${users.status} = 'active' and ${users.role} <> 'advertiser'`;

export async function insertMessage(tx: Executor, message: NewMessage): Promise<string> {
  return only(await tx.insert(messages).values(message).returning({ id: messages.id })).id;
}

/** Succeeds once for a message, and not at all for one that was withdrawn. */
export async function claimFanOut(
  tx: Executor,
  messageId: string,
): Promise<{ groupId: string; timeZone: string } | undefined> {
  const [claimed] = await tx
    .update(messages)
    .set({ awaitsFanOut: false })
    .from(groups)
    .where(and(eq(messages.id, messageId), messages.awaitsFanOut, eq(groups.id, messages.groupId)))
    .returning({ groupId: groups.id, timeZone: groups.timeZone });
  return claimed;
}

interface FanOut {
  messageId: string;
  /** The ids of users who get nothing, such as the author. */
  leftOut: string[];
  /** The group's calendar day, whose cap this push counts against. */
  day: string;
  createdAt: string;
}

/**
 * Gives each follower of the topic a notice, and returns the ids of those to be mailed too.
 * Raising a count locks its row, so racing pushes take turns; the fixed order rules out a deadlock.
 */
export async function deliverToFollowers(
  tx: Executor,
  { messageId, leftOut, day, createdAt }: FanOut,
): Promise<string[]> {
  const { rows } = await tx.execute<{ id: string }>(sql`
    with followers as (
      select users.id, users.mail_alerts from messages join users on ${mayHear}
      where messages.id = ${messageId} and messages.topic = any(users.push_opt_ins)
        and users.id <> all(${sql.param(leftOut)}::uuid[])
      for key share of users skip locked
    ), counted as (
      insert into push_counts (user_id, day, count) select id, ${day}, 1 from followers order by id
      on conflict (user_id, day) do update set count = push_counts.count + 1
      returning user_id, count
    ), delivered as (
      insert into notices (user_id, message_id, alert, created_at)
      select user_id, ${messageId}, count <= ${LIMITS.pushesPerDay}, ${createdAt} from counted
      returning id, user_id, alert
    )
    select id from delivered where alert and user_id in (select id from followers where mail_alerts)`);
  return rows.map(({ id }) => id);
}

/** Passes over an account that is being deleted, so that a notice never fails the action behind it. */
export async function deliverToUsers(tx: Executor, messageId: string, userIds: string[]): Promise<void> {
  await tx.execute(sql`
    insert into notices (user_id, message_id, created_at)
    select users.id, messages.id, clock_timestamp() from messages join users on ${mayHear}
    where messages.id = ${messageId} and users.id = any(${sql.param(userIds)}::uuid[])
    for key share of users skip locked`);
}

/** Returns the groups in which something was deleted. */
export async function deleteMessagesAbout(tx: Executor, targetIds: string[], kind?: NoticeKind): Promise<string[]> {
  const deleted = await tx
    .delete(messages)
    .where(and(inArray(messages.targetId, targetIds), kind && eq(messages.kind, kind)))
    .returning({ groupId: messages.groupId });
  return [...new Set(deleted.map(({ groupId }) => groupId))];
}

export async function deleteMessagesBefore(db: Executor, before: string): Promise<void> {
  await db.delete(messages).where(lt(messages.createdAt, before));
}
