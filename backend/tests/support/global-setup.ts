import { scratchDatabase } from "@waidkreis/dev/server/databases";
import { openDatabase } from "../../src/infrastructure/database";
import { migrateDatabase } from "../../src/infrastructure/migrate";

/** Builds the backend, for the tests that run it as a process, and migrates the database that the others copy. */
export default async function prepare({ provide }) {
  await import("../../build");
  const template = await scratchDatabase();
  const db = openDatabase(template.url, 4, console.error);
  await migrateDatabase(db);
  await db.$client.end();
  provide("template", template.name);
  return template.drop;
}
