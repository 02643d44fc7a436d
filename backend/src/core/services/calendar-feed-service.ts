import { eventRoutes } from "@waidkreis/contracts/routes/events";
import { urlOf } from "@waidkreis/contracts/routes/route";
import { accessRefusal } from "@waidkreis/contracts/rules/access";
import type { CalendarSubscription } from "@waidkreis/contracts/schemas/events";
import { findFeedToken, findSubscriber, saveFeed } from "../../infrastructure/repositories/calendar-feed-repository";
import { eventRecords } from "../../infrastructure/repositories/event-repository";
import type { Actor, Context } from "../context";
import { feedFile } from "../factories/calendar-file-factory";
import { found, Refusal } from "../refusal";
import { newToken } from "../secrets";

export async function describeSubscription({ db, settings }: Context, actor: Actor): Promise<CalendarSubscription> {
  const token = await findFeedToken(db, actor.id);
  return { url: token ? `${settings.PUBLIC_URL}/api${urlOf(eventRoutes.feed, { params: { token } })}` : null };
}

export async function subscribe(context: Context, actor: Actor): Promise<CalendarSubscription> {
  await saveFeed(context.db, { userId: actor.id, groupId: actor.groupId, token: newToken() });
  return describeSubscription(context, actor);
}

/** A blocked member's address answers 404, since a 401 makes calendar programs ask for a password. */
export async function readFeed({ db }: Context, token: string): Promise<string> {
  const { user, group } = found(await findSubscriber(db, token));
  if (accessRefusal("member", user)) throw new Refusal("notFound");
  return feedFile(group, await eventRecords.list(db, group.id));
}
