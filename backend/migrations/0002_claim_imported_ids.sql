INSERT INTO "claimed_ids" ("id", "kind")
SELECT "id", 'import' FROM "territories"
UNION ALL SELECT "id", 'import' FROM "facilities"
UNION ALL SELECT "id", 'import' FROM "contacts"
ON CONFLICT DO NOTHING;
