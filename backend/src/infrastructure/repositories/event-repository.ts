import type { GroupEvent, MemberReply, Reply, ReplyAnswer } from "@waidkreis/contracts/schemas/events";
import { and, eq, inArray, ne, sql, type SQL } from "drizzle-orm";
import { prepared, type Executor } from "../database";
import { users } from "../schema/accounts";
import { eventReplies, events } from "../schema/events";
import { groupRecords } from "./group-records";

interface Viewer {
  id: string;
  groupId: string;
}
type Reading = (db: Executor) => { execute(values: Record<string, string>): Promise<GroupEvent[]> };

export const eventRecords = groupRecords(events, events.start);

function eventsWithReplies(name: string, condition?: SQL): Reading {
  const { id, groupId, title, kind, start, end, allDay, place, description, replies } = events;
  const myReply = { answer: eventReplies.answer, guests: eventReplies.guests };
  return prepared((db) =>
    db
      .select({ id, groupId, title, kind, start, end, allDay, place, description, replies, myReply })
      .from(events)
      .leftJoin(eventReplies, and(eq(eventReplies.eventId, id), eq(eventReplies.userId, sql.placeholder("viewerId"))))
      .where(and(eq(groupId, sql.placeholder("groupId")), condition))
      .orderBy(start, id)
      .prepare(name),
  );
}

const allEvents = eventsWithReplies("events_with_replies");
const oneEvent = eventsWithReplies("event_with_replies", eq(events.id, sql.placeholder("id")));

const repliesOfMembers = prepared((db) =>
  db
    .select({
      userId: users.id,
      displayName: users.displayName,
      answer: eventReplies.answer,
      guests: sql<number>`coalesce(${eventReplies.guests}, 0)`,
    })
    .from(users)
    .leftJoin(
      eventReplies,
      and(eq(eventReplies.userId, users.id), eq(eventReplies.eventId, sql.placeholder("eventId"))),
    )
    .where(and(eq(users.groupId, sql.placeholder("groupId")), eq(users.status, "active"), ne(users.role, "advertiser")))
    .orderBy(users.displayName, users.id)
    .prepare("replies_of_members"),
);

export function listEventsFor(db: Executor, viewer: Viewer): Promise<GroupEvent[]> {
  return allEvents(db).execute({ groupId: viewer.groupId, viewerId: viewer.id });
}

export async function findEventFor(db: Executor, viewer: Viewer, id: string): Promise<GroupEvent | undefined> {
  return (await oneEvent(db).execute({ groupId: viewer.groupId, viewerId: viewer.id, id }))[0];
}

/** Every approved member and admin of the group, whether they answered or not. */
export function listMemberReplies(db: Executor, groupId: string, eventId: string): Promise<MemberReply[]> {
  return repliesOfMembers(db).execute({ groupId, eventId });
}

/** The caller has locked these events in an earlier statement, so this one sees every reply. */
async function recountReplies(tx: Executor, eventIds: string[]): Promise<void> {
  const said = (answer: ReplyAnswer): SQL => sql`filter (where ${eventReplies.answer} = ${answer})`;
  const replies = sql`(select jsonb_build_object(
    'yes', count(*) ${said("yes")},
    'maybe', count(*) ${said("maybe")},
    'no', count(*) ${said("no")},
    'guests', coalesce(sum(${eventReplies.guests}) ${said("yes")}, 0)
  ) from ${eventReplies} where ${eventReplies.eventId} = ${events.id})`;
  await tx.update(events).set({ replies }).where(inArray(events.id, eventIds));
}

/** Lock the event first. */
export async function saveReply(tx: Executor, eventId: string, userId: string, reply: Reply): Promise<void> {
  await tx
    .insert(eventReplies)
    .values({ eventId, userId, ...reply })
    .onConflictDoUpdate({ target: [eventReplies.eventId, eventReplies.userId], set: reply });
  await recountReplies(tx, [eventId]);
}

/** For someone who stops being a member. The foreign key alone would leave them in the counts. */
export async function removeRepliesOfUser(tx: Executor, userId: string): Promise<void> {
  const theirs = eq(eventReplies.userId, userId);
  const answered = await tx
    .select({ id: events.id })
    .from(events)
    .where(inArray(events.id, tx.select({ id: eventReplies.eventId }).from(eventReplies).where(theirs)))
    .orderBy(events.id)
    .for("no key update");
  await tx.delete(eventReplies).where(theirs);
  await recountReplies(
    tx,
    answered.map(({ id }) => id),
  );
}
