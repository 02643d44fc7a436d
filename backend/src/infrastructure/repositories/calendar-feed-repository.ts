import { and, eq, sql } from "drizzle-orm";
import { prepared, type Executor } from "../database";
import { groups, users, type GroupRow, type UserRow } from "../schema/accounts";
import { calendarFeeds } from "../schema/events";

const subscriberJoin = and(eq(users.id, calendarFeeds.userId), eq(users.groupId, calendarFeeds.groupId));

const tokenOfUser = prepared((db) =>
  db
    .select({ token: calendarFeeds.token })
    .from(calendarFeeds)
    .innerJoin(users, subscriberJoin)
    .where(eq(calendarFeeds.userId, sql.placeholder("userId")))
    .prepare("calendar_token_of_user"),
);

const subscriberByToken = prepared((db) =>
  db
    .select({ user: users, group: groups })
    .from(calendarFeeds)
    .innerJoin(users, subscriberJoin)
    .innerJoin(groups, eq(groups.id, calendarFeeds.groupId))
    .where(eq(calendarFeeds.token, sql.placeholder("token")))
    .prepare("calendar_subscriber"),
);

export async function findFeedToken(db: Executor, userId: string): Promise<string | undefined> {
  return (await tokenOfUser(db).execute({ userId }))[0]?.token;
}

export async function findSubscriber(
  db: Executor,
  token: string,
): Promise<{ user: UserRow; group: GroupRow } | undefined> {
  return (await subscriberByToken(db).execute({ token }))[0];
}

export async function saveFeed(db: Executor, feed: typeof calendarFeeds.$inferInsert): Promise<void> {
  await db.insert(calendarFeeds).values(feed).onConflictDoUpdate({ target: calendarFeeds.userId, set: feed });
}

export async function deleteFeed(db: Executor, userId: string): Promise<void> {
  await db.delete(calendarFeeds).where(eq(calendarFeeds.userId, userId));
}
