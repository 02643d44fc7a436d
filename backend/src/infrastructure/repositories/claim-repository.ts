import { eq, sql } from "drizzle-orm";
import { only, prepared, type Executor } from "../database";
import { claimedIds } from "../schema/accounts";

type Claim = typeof claimedIds.$inferSelect;

const insertClaim = prepared((db) =>
  db
    .insert(claimedIds)
    .values({ id: sql.placeholder("id"), kind: sql.placeholder("kind"), userId: sql.placeholder("userId") })
    .onConflictDoNothing()
    .prepare("claim_id"),
);

/** An import derives ids from content, so a record that is deleted and imported again finds its claim in place. */
export async function claimImportedIds(tx: Executor, ids: string[]): Promise<void> {
  await tx.execute(
    sql`insert into claimed_ids (id, kind) select unnest(${sql.param(ids)}::uuid[]), 'import' on conflict do nothing`,
  );
}

/** Returns the earlier claim, if there is one. A claim still being made elsewhere is waited for. */
export async function claimId(tx: Executor, claim: Claim): Promise<Claim | undefined> {
  const { rowCount } = await insertClaim(tx).execute(claim);
  return rowCount ? undefined : only(await tx.select().from(claimedIds).where(eq(claimedIds.id, claim.id)));
}
