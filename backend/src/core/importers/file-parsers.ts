import type { RefusalCode } from "@waidkreis/contracts/routes/refusals";
import type { ErrorBody, Language } from "@waidkreis/contracts/schemas/common";
import type { ContactFields } from "@waidkreis/contracts/schemas/contacts";
import type { Invitee } from "@waidkreis/contracts/schemas/members";
import { Refusal } from "../refusal";
import type { Entry } from "./entry";
import { mapEntries, type MapEntries } from "./map-entries";
import { readMapFile } from "./map-file";
import { contactEntry, inviteeEntry } from "./people-entries";
import { readTable, type Table, type TableRow } from "./table-file";

/** What parsing each kind of file returns. */
export interface ParsedFiles {
  map: MapEntries;
  contacts: Entry<ContactFields>[];
  members: Entry<Invitee>[];
}

export interface ParseTask {
  kind: keyof ParsedFiles;
  bytes: Uint8Array;
  /** The language of generated names. */
  language: Language;
}

/** A `Refusal` loses its class between threads, so it is sent as plain data. */
export type ParseResult =
  { entries: ParsedFiles[keyof ParsedFiles] } | { refusal: { code: RefusalCode; details: ErrorBody["details"] } };

function parseMapFile(file: Buffer, language: Language): MapEntries {
  const features = readMapFile(file);
  if (features.length === 0) throw new Refusal("importEmpty");
  return mapEntries(features, language);
}

function parseRows<Item>(table: Table, parseRow: (row: TableRow) => Entry<Item>): Entry<Item>[] {
  if (table.rows.length === 0) throw new Refusal("importEmpty");
  const skipped = table.otherSheets.map((name) => ({ origin: { name }, finding: { code: "sheetSkipped" as const } }));
  return [...skipped, ...table.rows.map(parseRow)];
}

async function parseContactFile(file: Buffer): Promise<ParsedFiles["contacts"]> {
  const table = await readTable(file, ["name", "lastName", "contactPerson", "company"]);
  if (!table) throw new Refusal("importNoNameColumn");
  return parseRows(table, contactEntry);
}

async function parseMemberFile(file: Buffer): Promise<ParsedFiles["members"]> {
  const table = await readTable(file, ["email"]);
  if (!table) throw new Refusal("importNoEmailColumn");
  return parseRows(table, inviteeEntry);
}

const PARSERS = { map: parseMapFile, contacts: parseContactFile, members: parseMemberFile };

export async function runParseTask({ kind, bytes, language }: ParseTask): Promise<ParseResult> {
  try {
    return { entries: await PARSERS[kind](Buffer.from(bytes), language) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { code: error.body.code as RefusalCode, details: error.body.details } };
  }
}
