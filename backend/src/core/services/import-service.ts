import type { Shape } from "@waidkreis/contracts/rules/polygon";
import type { ContactFields } from "@waidkreis/contracts/schemas/contacts";
import { newFacility } from "@waidkreis/contracts/schemas/facilities";
import type {
  ContactPreview,
  ImportProblem,
  ImportResult,
  MapPreview,
  MapSelection,
  MemberPreview,
} from "@waidkreis/contracts/schemas/imports";
import { lock, type Executor } from "../../infrastructure/database";
import { claimImportedIds } from "../../infrastructure/repositories/claim-repository";
import { contactRecords, insertContacts } from "../../infrastructure/repositories/contact-repository";
import { facilityRecords, insertFacilities } from "../../infrastructure/repositories/facility-repository";
import { listReachedAddresses } from "../../infrastructure/repositories/moving-in-repository";
import { insertTerritories, territoryRecords } from "../../infrastructure/repositories/territory-repository";
import type { Actor, Context } from "../context";
import { importProblem } from "../factories/import-problem-factory";
import type { Entry } from "../importers/entry";
import type { ParsedFiles } from "../importers/file-parsers";
import { contactMarks, facilityMarks, stockOf, territoryMarks, type Place, type Stock } from "../importers/likeness";
import { Refusal } from "../refusal";

interface Preview<Item> {
  items: (Item & { known: boolean })[];
  problems: ImportProblem[];
}

async function mapStock(
  db: Executor,
  groupId: string,
): Promise<{ territories: Stock<Shape>; facilities: Stock<Place> }> {
  return {
    territories: stockOf(groupId, territoryMarks, await territoryRecords.list(db, groupId)),
    facilities: stockOf(groupId, facilityMarks, await facilityRecords.list(db, groupId)),
  };
}

async function contactStock(db: Executor, groupId: string): Promise<Stock<ContactFields>> {
  return stockOf(groupId, contactMarks, await contactRecords.list(db, groupId));
}

function previewOf<Item>(entries: Entry<Item>[], stock: Stock<NoInfer<Item>>): Preview<Item> {
  const items = new Map<string, Item & { known: boolean }>();
  const problems: ImportProblem[] = [];
  for (const { origin, item, finding } of entries) {
    if (finding) problems.push(importProblem(origin, finding));
    if (!item) continue;
    const id = stock.idOf(item);
    if (items.has(id)) problems.push(importProblem(origin, { code: "repeated" }));
    else items.set(id, { ...item, known: stock.has(item) });
  }
  return { items: [...items.values()], problems };
}

async function parseFile<Kind extends keyof ParsedFiles>(
  { importWorker }: Context,
  { language }: Actor,
  kind: Kind,
  bytes: Buffer,
): Promise<ParsedFiles[Kind]> {
  const result = await importWorker.run({ kind, bytes, language });
  if ("refusal" in result) throw new Refusal(result.refusal.code, result.refusal.details);
  return result.entries as ParsedFiles[Kind];
}

export async function previewMap(context: Context, actor: Actor, file: Buffer): Promise<MapPreview> {
  const entries = await parseFile(context, actor, "map", file);
  const stock = await mapStock(context.db, actor.groupId);
  const territories = previewOf(entries.territories, stock.territories);
  const facilities = previewOf(entries.facilities, stock.facilities);
  return {
    territories: territories.items,
    facilities: facilities.items,
    problems: [...territories.problems, ...facilities.problems],
  };
}

export async function previewContacts(context: Context, actor: Actor, file: Buffer): Promise<ContactPreview> {
  const entries = await parseFile(context, actor, "contacts", file);
  return previewOf(entries, await contactStock(context.db, actor.groupId));
}

export async function previewMembers(context: Context, actor: Actor, file: Buffer): Promise<MemberPreview> {
  const { groupId } = actor;
  const entries = await parseFile(context, actor, "members", file);
  const reached = await listReachedAddresses(context.db, groupId);
  return previewOf(
    entries,
    stockOf<{ email: string }>(groupId, ({ email }) => [email], reached),
  );
}

/** What the group lacks, each once, with its id. */
function missingFrom<Item>(stock: Stock<NoInfer<Item>>, items: Item[]): (Item & { id: string })[] {
  const byId = new Map(items.filter((item) => !stock.has(item)).map((item) => [stock.idOf(item), item]));
  return [...byId].map(([id, item]) => ({ ...item, id }));
}

/** All or nothing, and one import of a group at a time, so that a double tap finds what the first one stored. */
function save(
  { db }: Context,
  groupId: string,
  offered: number,
  insertRecords: (tx: Executor) => Promise<{ id: string }[]>,
): Promise<ImportResult> {
  return db.transaction(async (tx) => {
    await lock(tx, `import ${groupId}`);
    const addedIds = (await insertRecords(tx)).map(({ id }) => id);
    await claimImportedIds(tx, addedIds);
    return { added: addedIds.length, skipped: offered - addedIds.length };
  });
}

export function saveMap(context: Context, { groupId }: Actor, selection: MapSelection): Promise<ImportResult> {
  return save(context, groupId, selection.territories.length + selection.facilities.length, async (tx) => {
    const stock = await mapStock(tx, groupId);
    const territories = missingFrom(stock.territories, selection.territories);
    const facilities = missingFrom(stock.facilities, selection.facilities);
    const facilityFields = facilities.map((place) => newFacility.parse(place));
    await insertTerritories(tx, groupId, territories, context.now());
    await insertFacilities(tx, groupId, facilityFields, context.now());
    return [...territories, ...facilities];
  });
}

export function saveContacts(context: Context, { groupId }: Actor, items: ContactFields[]): Promise<ImportResult> {
  return save(context, groupId, items.length, async (tx) => {
    const contacts = missingFrom(await contactStock(tx, groupId), items);
    await insertContacts(tx, groupId, contacts);
    return contacts;
  });
}
