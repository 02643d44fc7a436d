import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { MIGRATIONS_DIR } from "../paths";
import { lock, type Database } from "./database";
import { migrateJobQueue } from "./job-queue";

/** Processes that start together take turns: the transaction only holds the lock. */
export function migrateDatabase(db: Database): Promise<void> {
  return db.transaction(async (tx) => {
    await lock(tx, "migrations");
    await migrate(drizzle({ client: db.$client }), { migrationsFolder: MIGRATIONS_DIR });
    await migrateJobQueue(db);
  });
}
