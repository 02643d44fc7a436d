import { eq } from "drizzle-orm";
import { only, type Executor } from "../database";
import { claimedIds } from "../schema/accounts";

type Claim = typeof claimedIds.$inferSelect;

/** Returns the earlier claim, if there is one. A claim still being made elsewhere is waited for. */
export async function claimId(tx: Executor, claim: Claim): Promise<Claim | undefined> {
  const { rowCount } = await tx.insert(claimedIds).values(claim).onConflictDoNothing();
  return rowCount ? undefined : only(await tx.select().from(claimedIds).where(eq(claimedIds.id, claim.id)));
}
