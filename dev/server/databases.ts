import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import pg from "pg";

const SOCKET_FOLDER = "/var/run/postgresql";

/** `DATABASE_URL`, or the local server: over its socket where there is one, since that needs no password. */
export function databaseUrl(name?: string): string {
  const local = new URLSearchParams({
    host: existsSync(SOCKET_FOLDER) ? SOCKET_FOLDER : "localhost",
    user: userInfo().username,
  });
  const url = new URL(process.env.DATABASE_URL || `postgres:///waidkreis_dev?${local}`);
  if (name) url.pathname = `/${name}`;
  return url.href;
}

async function administer(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  pg.defaults.user ??= userInfo().username;
  const client = new pg.Client(databaseUrl("postgres"));
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

export async function ensureDatabase(url: string): Promise<void> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  const { rowCount } = await administer("select from pg_database where datname = $1", [name]);
  if (!rowCount) await administer(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
}

export interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export async function scratchDatabase(template = "template0"): Promise<ScratchDatabase> {
  const name = `waidkreis_test_${randomBytes(6).toString("hex")}`;
  await administer(`create database ${name} template ${template} encoding 'UTF8'`);
  return {
    name,
    url: databaseUrl(name),
    drop: async () => void (await administer(`drop database ${name} with (force)`)),
  };
}
