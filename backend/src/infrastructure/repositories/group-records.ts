import { and, eq, getTableName, sql, type SQL } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import { only, prepared, type Executor } from "../database";

type GroupTable = PgTable & { id: PgColumn; groupId: PgColumn };

/** Every statement is scoped to one group, so another group's record is simply not there. */
export interface GroupRecords<Row, Values> {
  list(db: Executor, groupId: string): Promise<Row[]>;
  find(db: Executor, groupId: string, id: string): Promise<Row | undefined>;
  /** Finds the row and keeps others from changing it until the transaction ends. */
  lock(tx: Executor, groupId: string, id: string): Promise<Row | undefined>;
  insert(db: Executor, values: Values): Promise<Row>;
  update(db: Executor, groupId: string, id: string, changes: Partial<Values>): Promise<Row | undefined>;
  remove(db: Executor, groupId: string, id: string): Promise<Row | undefined>;
}

export function groupRecords<Table extends GroupTable>(
  typedTable: Table,
  ...order: (PgColumn | SQL)[]
): GroupRecords<Table["$inferSelect"], Table["$inferInsert"]> {
  const table: GroupTable = typedTable;
  const name = getTableName(table);
  const inGroup = eq(table.groupId, sql.placeholder("groupId"));
  const theOne = and(inGroup, eq(table.id, sql.placeholder("id")));
  const list = prepared((db) =>
    db
      .select()
      .from(table)
      .where(inGroup)
      .orderBy(...order, table.id)
      .prepare(`${name}_list`),
  );
  const find = prepared((db) => db.select().from(table).where(theOne).prepare(`${name}_find`));

  return {
    list: (db, groupId) => list(db).execute({ groupId }),
    find: async (db, groupId, id) => (await find(db).execute({ groupId, id }))[0],
    lock: async (tx, groupId, id) =>
      (await tx.select().from(table).where(theOne).for("no key update").execute({ groupId, id }))[0],
    insert: async (db, values) => only(await db.insert(table).values(values).returning()),
    // Setting the id keeps the statement valid when nothing else changes.
    update: async (db, groupId, id, changes) =>
      (
        await db
          .update(table)
          .set({ ...changes, id })
          .where(theOne)
          .returning()
          .execute({ groupId, id })
      )[0],
    remove: async (db, groupId, id) => (await db.delete(table).where(theOne).returning().execute({ groupId, id }))[0],
  };
}
