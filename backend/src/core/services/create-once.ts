import { randomUUID } from "node:crypto";
import type { Executor } from "../../infrastructure/database";
import { claimId } from "../../infrastructure/repositories/claim-repository";
import type { Account, Context } from "../context";
import { Refusal } from "../refusal";

interface Creation<Result> {
  kind: string;
  /** The id that the client made, if it made one. */
  id: string | undefined;
  /** Checks the rules and stores the record. It runs at most once for an id, in a transaction. */
  create(tx: Executor, id: string): Promise<Result>;
  /** Reads the record for a repeat. */
  find(tx: Executor, id: string): Promise<Result | undefined>;
}

/** Makes a create safe to repeat. A claim outlives its record, so a late retry cannot bring a deleted one back. */
export function createOnce<Result>({ db }: Context, author: Account, creation: Creation<Result>): Promise<Result> {
  const { kind, id = randomUUID() } = creation;
  return db.transaction(async (tx) => {
    const earlier = await claimId(tx, { id, kind, userId: author.id });
    if (!earlier) return creation.create(tx, id);
    if (earlier.userId !== author.id || earlier.kind !== kind) throw new Refusal("idTaken");
    const result = await creation.find(tx, id);
    if (!result) throw new Refusal("deletedSince");
    return result;
  });
}
