import { scratchDatabase } from "@waidkreis/dev/server/databases";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { cp, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import journal from "../migrations/meta/_journal.json";
import { openDatabase } from "../src/infrastructure/database";
import { migrateDatabase } from "../src/infrastructure/migrate";
import { MIGRATIONS_DIR } from "../src/paths";

async function createDatabaseAt(lastMigrationTag) {
  const migrationsFolder = await mkdtemp(join(tmpdir(), "waidkreis-migrations-"));
  const entries = journal.entries.filter(({ tag }) => tag <= lastMigrationTag);
  await cp(MIGRATIONS_DIR, migrationsFolder, { recursive: true });
  await writeFile(join(migrationsFolder, "meta/_journal.json"), JSON.stringify({ ...journal, entries }));

  const database = await scratchDatabase();
  const db = openDatabase(database.url, 4, () => undefined);
  onTestFinished(async () => {
    await db.$client.end();
    await database.drop();
    await rm(migrationsFolder, { recursive: true });
  });
  await migrate(db, { migrationsFolder });
  return db;
}

test("upgrading from 1.0.0 claims the ids of imported records and keeps the existing claims", async () => {
  const db = await createDatabaseAt("0001_constraints");
  await db.$client.query(`
    insert into groups (name, type, invite_code) values ('Eichengrund', 'association', 'ABCDEFGH');
    insert into contacts (group_id, role, name, phone, email, note)
      select id, 'vet', contact_name, '', '', '' from groups, unnest(array['Imported', 'Typed']) as contact_name;
    insert into claimed_ids (id, kind) select id, 'contact' from contacts where name = 'Typed'`);

  await migrateDatabase(db);

  const { rows } = await db.$client.query("select name, kind from contacts join claimed_ids using (id) order by name");
  expect(rows).toEqual([
    { name: "Imported", kind: "import" },
    { name: "Typed", kind: "contact" },
  ]);
});
