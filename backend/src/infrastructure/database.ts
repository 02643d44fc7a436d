import { sql } from "drizzle-orm";
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import { userInfo } from "node:os";
import pg from "pg";

export type Database = NodePgDatabase & { $client: pg.Pool };
/** The database or a transaction in it. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

export function openDatabase(url: string, poolSize: number, onLostConnection: (error: Error) => void): Database {
  // As psql does; pg alone looks only at $USER, which services often lack.
  pg.defaults.user ??= userInfo().username;
  const pool = new pg.Pool({ connectionString: url, max: poolSize, connectionTimeoutMillis: 10_000, keepAlive: true });
  // Without these listeners a cut connection, idle or in use, would end the process.
  pool.on("error", onLostConnection);
  pool.on("connect", (client) => client.on("error", onLostConnection));
  return Object.assign(drizzle({ client: pool, casing: "snake_case" }), { transaction: transactionOn(pool) });
}

/** For a pooled connection, or a transaction on one: the executor that lasts as long as that connection. */
const lasting = new WeakMap<pg.PoolClient | Executor, NodePgDatabase>();

// Drizzle makes a new executor for each transaction, which would have every statement in it built anew.
function transactionOn(pool: pg.Pool): Database["transaction"] {
  return async (work, config) => {
    const client = await pool.connect();
    const connection = lasting.get(client) ?? drizzle({ client, casing: "snake_case" });
    lasting.set(client, connection);
    try {
      return await connection.transaction((tx) => {
        lasting.set(tx, connection);
        return work(tx);
      }, config);
    } finally {
      client.release();
    }
  };
}

/** Builds a hot statement once instead of on every call. */
export function prepared<Statement>(build: (db: Executor) => Statement): (db: Executor) => Statement {
  const statements = new WeakMap<Executor, Statement>();
  return (executor) => {
    const db = lasting.get(executor) ?? executor;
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
