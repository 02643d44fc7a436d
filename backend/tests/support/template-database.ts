import { scratchDatabase } from "@waidkreis/dev/server/databases";
import { openDatabase } from "../../src/infrastructure/database";
import { migrateDatabase } from "../../src/infrastructure/migrate";

export default async function migrateTemplate({ provide }) {
  const template = await scratchDatabase();
  const db = openDatabase(template.url, 4, console.error);
  await migrateDatabase(db);
  await db.$client.end();
  provide("template", template.name);
  return template.drop;
}
