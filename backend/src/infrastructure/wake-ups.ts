import { sql } from "drizzle-orm";
import type { FastifyBaseLogger } from "fastify";
import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import type { Executor } from "./database";

const CHANNEL = "waidkreis_wake_ups";
const RECONNECT_MS = 500;
const PROBE_MS = 10_000;

export interface WakeUps {
  /** Calls back whenever any process wakes one of these keys. Returns the way to stop. */
  subscribe(keys: string[], onWake: () => void): () => void;
  close(): Promise<void>;
}

/** Wakes the subscribers of these keys in every process, once the transaction commits. */
export async function wake(tx: Executor, keys: string[]): Promise<void> {
  await tx.execute(sql`select pg_notify(${CHANNEL}, key) from unnest(${sql.param(keys)}::text[]) as key`);
}

/** Listens on one connection of its own, outside the pool, and makes a new one whenever that is lost. */
export function listenForWakeUps(databaseUrl: string, log: FastifyBaseLogger): WakeUps {
  const subscribers = new EventEmitter().setMaxListeners(0);
  let connection = new AbortController();
  let closed = false;

  async function listenUntilLost(lost: AbortController): Promise<void> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: CHANNEL,
      connectionTimeoutMillis: PROBE_MS,
      query_timeout: PROBE_MS,
    });
    client.on("error", (error) => lost.abort(error));
    client.on("notification", ({ payload = "" }) => subscribers.emit(`key:${payload}`));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      // What was sent while nobody listened is gone, so everyone looks again.
      for (const name of subscribers.eventNames()) subscribers.emit(name);
      // A connection that dies without a word shows it only when asked something.
      for (;;) {
        await sleep(PROBE_MS, undefined, { signal: lost.signal });
        await client.query("select 1");
      }
    } catch (err) {
      if (!closed) log.warn({ err }, "not listening for notices");
    } finally {
      await client.end();
    }
  }

  async function keepListening(): Promise<void> {
    while (!closed) {
      connection = new AbortController();
      await listenUntilLost(connection);
      if (!closed) await sleep(RECONNECT_MS);
    }
  }

  const listening = keepListening();
  return {
    subscribe(keys, onWake) {
      for (const key of keys) subscribers.on(`key:${key}`, onWake);
      return () => keys.forEach((key) => subscribers.off(`key:${key}`, onWake));
    },
    close() {
      closed = true;
      connection.abort();
      return listening;
    },
  };
}
