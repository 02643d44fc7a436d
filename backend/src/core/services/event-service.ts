import { endsAfterStart, widenToDays, type EventTime } from "@waidkreis/contracts/rules/event-days";
import { iso, liesInPast, type Span } from "@waidkreis/contracts/rules/time";
import type { EventChanges, GroupEvent, NewEvent, NewReply } from "@waidkreis/contracts/schemas/events";
import type { Executor } from "../../infrastructure/database";
import {
  eventRecords,
  findEventFor,
  listMemberReplies,
  saveReply,
} from "../../infrastructure/repositories/event-repository";
import type { Actor, Context } from "../context";
import { found, invalid } from "../refusal";
import { createOnce } from "./create-once";
import { freePlan, lockEventWithPlan, movePlan } from "./hunt-service";
import { tell } from "./notice-service";

function checkedSpan(time: EventTime, timeZone: string): Span {
  if (!endsAfterStart(time)) throw invalid({ end: "endBeforeStart" });
  return time.allDay ? widenToDays(time, timeZone) : { start: iso(time.start), end: iso(time.end) };
}

/** Sends a personal notice to the other members who replied yes or maybe, unless `event` has ended. */
async function notifyAttendees(
  tx: Executor,
  actor: Actor,
  kind: "eventMoved" | "eventCancelled",
  event: Pick<GroupEvent, "id" | "title" | "start" | "end">,
  now: Date,
): Promise<void> {
  if (liesInPast(event.end, now)) return;
  const replies = await listMemberReplies(tx, actor.groupId, event.id);
  const attendeeIds = replies
    .filter(({ userId, answer }) => userId !== actor.id && (answer === "yes" || answer === "maybe"))
    .map(({ userId }) => userId);
  await tell(tx, attendeeIds, {
    groupId: actor.groupId,
    kind,
    targetId: event.id,
    title: event.title,
    at: event.start,
  });
}

export function createEvent(context: Context, actor: Actor, fields: NewEvent): Promise<GroupEvent> {
  const span = checkedSpan(fields, actor.timeZone);
  return createOnce(context, actor, {
    kind: "event",
    id: fields.id,
    find: (tx, id) => findEventFor(tx, actor, id),
    async create(tx, id) {
      await eventRecords.insert(tx, { ...fields, ...span, id, groupId: actor.groupId, updatedAt: iso(context.now()) });
      return found(await findEventFor(tx, actor, id));
    },
  });
}

export function changeEvent(context: Context, actor: Actor, id: string, changes: EventChanges): Promise<GroupEvent> {
  return context.db.transaction(async (tx) => {
    const before = await lockEventWithPlan(tx, actor.groupId, id);
    const retimed = changes.start ?? changes.end ?? changes.allDay;
    const after = found(
      await eventRecords.update(tx, actor.groupId, id, {
        ...changes,
        ...(retimed && checkedSpan({ ...before, ...changes }, actor.timeZone)),
        revision: before.revision + 1,
        updatedAt: iso(context.now()),
      }),
    );
    await movePlan(tx, actor, before, after, context.now());
    if (after.start !== before.start) await notifyAttendees(tx, actor, "eventMoved", after, context.now());
    return found(await findEventFor(tx, actor, id));
  });
}

export function deleteEvent(context: Context, actor: Actor, id: string): Promise<void> {
  return context.db.transaction(async (tx) => {
    const event = await lockEventWithPlan(tx, actor.groupId, id);
    await freePlan(tx, actor, event, context.now());
    await notifyAttendees(tx, actor, "eventCancelled", event, context.now());
    await eventRecords.remove(tx, actor.groupId, id);
  });
}

export function replyToEvent(
  { db }: Context,
  actor: Actor,
  id: string,
  { answer, guests }: NewReply,
): Promise<GroupEvent> {
  return db.transaction(async (tx) => {
    found(await eventRecords.lock(tx, actor.groupId, id));
    await saveReply(tx, id, actor.id, { answer, guests: answer === "no" ? 0 : (guests ?? 0) });
    return found(await findEventFor(tx, actor, id));
  });
}
