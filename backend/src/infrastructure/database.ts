import { sql } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { userInfo } from "node:os";
import pg from "pg";

/** The database or a transaction in it. Transactions do not nest. */
export type Executor = Omit<NodePgDatabase, "transaction">;

export interface Database extends Executor {
  $client: pg.Pool;
  transaction<Result>(callback: (tx: Executor) => Promise<Result>): Promise<Result>;
}

export function openDatabase(url: string, poolSize: number, onLostConnection: (error: Error) => void): Database {
  // As psql does; pg alone looks only at $USER, which services often lack.
  pg.defaults.user ??= userInfo().username;
  const pool = new pg.Pool({ connectionString: url, max: poolSize, connectionTimeoutMillis: 10_000, keepAlive: true });
  // Without these listeners a cut connection, idle or in use, would end the process.
  pool.on("error", onLostConnection);
  pool.on("connect", (client) => client.on("error", onLostConnection));
  const transaction: Database["transaction"] = (callback) => runTransaction(pool, callback);
  return Object.assign(drizzle({ client: pool, casing: "snake_case" }), { transaction });
}

const executorsByClient = new WeakMap<pg.PoolClient, Executor>();

/**
 * Replaces Drizzle's `transaction`, which creates an executor per call and so rebuilds every prepared statement.
 * This keeps one executor per pooled client.
 */
async function runTransaction<Result>(pool: pg.Pool, callback: (tx: Executor) => Promise<Result>): Promise<Result> {
  const client = await pool.connect();
  const executor = executorsByClient.get(client) ?? drizzle({ client, casing: "snake_case" });
  executorsByClient.set(client, executor);
  try {
    await client.query("begin");
    const result = await callback(executor);
    await client.query("commit");
    return result;
  } catch (error) {
    await client.query("rollback");
    throw error;
  } finally {
    client.release();
  }
}

/** Builds a statement once per executor instead of on every call. */
export function prepared<Statement>(build: (db: Executor) => Statement): (db: Executor) => Statement {
  const statements = new WeakMap<Executor, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? build(db);
    statements.set(db, statement);
    return statement;
  };
}

/** Holds a named lock, across all processes, until the transaction ends. */
export async function lock(tx: Executor, name: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

export async function ping(db: Executor): Promise<void> {
  await db.execute(sql`select 1`);
}

/** The row of a statement that always yields exactly one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("The statement returned no row.");
  return row;
}

function driverError(error: Error): Error & { code?: string } {
  return error.cause instanceof Error ? error.cause : error;
}

export function sqlState(error: Error): string {
  return driverError(error).code ?? "";
}

/** No connection, a server going down or out of resources, or a lost deadlock: all worth trying again. */
export function isDatabaseDown(error: Error): boolean {
  return (
    /^(08|53|57P|40P01|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)/.test(sqlState(error)) ||
    /^(connect |Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/.test(
      driverError(error).message,
    )
  );
}
