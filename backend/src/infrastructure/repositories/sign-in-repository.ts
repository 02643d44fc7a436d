import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { and, eq, gt, isNull, lt, sql, type SQL } from "drizzle-orm";
import { only, type Executor } from "../database";
import { signInLinks as links } from "../schema/accounts";

type Link = typeof links.$inferSelect;

function usableAt(now: string): SQL | undefined {
  return and(isNull(links.usedAt), gt(links.expiresAt, now));
}

export async function countRecentLinks(
  db: Executor,
  email: string,
  networkHash: string,
  since: string,
): Promise<{ unusedForAddress: number; fromNetwork: number }> {
  const recent = gt(links.createdAt, since);
  return {
    unusedForAddress: await db.$count(links, and(recent, eq(links.email, email), isNull(links.usedAt))),
    fromNetwork: await db.$count(links, and(recent, eq(links.networkHash, networkHash))),
  };
}

export async function insertLink(db: Executor, link: typeof links.$inferInsert): Promise<string> {
  return only(await db.insert(links).values(link).returning({ id: links.id })).id;
}

export async function armLink(
  db: Executor,
  id: string,
  secrets: Pick<Link, "tokenHash" | "codeHash" | "expiresAt">,
): Promise<Link | undefined> {
  const [link] = await db
    .update(links)
    .set(secrets)
    .where(and(eq(links.id, id), isNull(links.usedAt)))
    .returning();
  return link;
}

export async function findLinkByToken(db: Executor, tokenHash: string): Promise<Link | undefined> {
  const [link] = await db.select().from(links).where(eq(links.tokenHash, tokenHash));
  return link;
}

/** Uses up one try of each open code of that address, and returns those that had one left. */
export function countCodeTry(db: Executor, email: string, now: string): Promise<Link[]> {
  return db
    .update(links)
    .set({ codeTries: sql`${links.codeTries} + 1` })
    .where(and(eq(links.email, email), usableAt(now), lt(links.codeTries, LIMITS.signInCodeTries)))
    .returning();
}

export async function spendLink(db: Executor, id: string, now: string): Promise<Link | undefined> {
  const [link] = await db
    .update(links)
    .set({ usedAt: now })
    .where(and(eq(links.id, id), usableAt(now)))
    .returning();
  return link;
}

export async function deleteLinksBefore(db: Executor, before: string): Promise<void> {
  await db.delete(links).where(lt(links.createdAt, before));
}
