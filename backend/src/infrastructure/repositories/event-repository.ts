import type { GroupEvent, MemberReply, Reply, ReplyAnswer } from "@waidkreis/contracts/schemas/events";
import { and, eq, sql, type SQL } from "drizzle-orm";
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

/** A reply counts only while its author is an approved member or admin. */
const takesPart = sql`${users.status} = 'active' and ${users.role} <> 'advertiser'`;
const said = (answer: ReplyAnswer): SQL => sql`filter (where ${eventReplies.answer} = ${answer} and ${takesPart})`;

function eventsWithReplies(name: string, condition?: SQL): Reading {
  const { id, groupId, title, kind, start, end, allDay, place, description } = events;
  const replies = sql<GroupEvent["replies"]>`json_build_object(
    'yes', count(*) ${said("yes")},
    'maybe', count(*) ${said("maybe")},
    'no', count(*) ${said("no")},
    'guests', coalesce(sum(${eventReplies.guests}) ${said("yes")}, 0))`;
  const myReply = sql<Reply | null>`json_agg(
    json_build_object('answer', ${eventReplies.answer}, 'guests', ${eventReplies.guests})
  ) filter (where ${eventReplies.userId} = ${sql.placeholder("viewerId")}) -> 0`;
  return prepared((db) =>
    db
      .select({ id, groupId, title, kind, start, end, allDay, place, description, replies, myReply })
      .from(events)
      .leftJoin(eventReplies, eq(eventReplies.eventId, id))
      .leftJoin(users, and(eq(users.id, eventReplies.userId), eq(users.groupId, groupId)))
      .where(and(eq(groupId, sql.placeholder("groupId")), condition))
      .groupBy(id)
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
    .where(and(eq(users.groupId, sql.placeholder("groupId")), takesPart))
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

export async function saveReply(db: Executor, eventId: string, userId: string, reply: Reply): Promise<void> {
  await db
    .insert(eventReplies)
    .values({ eventId, userId, ...reply })
    .onConflictDoUpdate({ target: [eventReplies.eventId, eventReplies.userId], set: reply });
}

export async function removeRepliesOfUser(tx: Executor, userId: string): Promise<void> {
  await tx.delete(eventReplies).where(eq(eventReplies.userId, userId));
}
