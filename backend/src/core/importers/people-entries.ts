import { knownRole } from "@waidkreis/contracts/rules/contact-roles";
import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { contactFields, type ContactFields } from "@waidkreis/contracts/schemas/contacts";
import { invitee, type Invitee } from "@waidkreis/contracts/schemas/members";
import type * as z from "zod";
import type { Finding } from "../factories/import-problem-factory";
import type { Entry } from "./entry";
import { tidy } from "./file-text";
import type { TableRow } from "./table-file";

const ROUNDED_NUMBER = /^\d([.,]\d+)?e\+?\d{1,3}$/i;

/** Beside "Vorname", a German list's "Name" is the last name, unless it holds the first name as well. */
function personIn(row: TableRow): string {
  const [given, family, name] = [row.text("firstName"), row.text("lastName"), row.text("name")];
  if (given && family) return `${given} ${family}`;
  const isWhole = ` ${name.replaceAll(",", " ")} `.includes(` ${given || family} `) && name !== (given || family);
  return isWhole ? name : [given, name, family].filter(Boolean).join(" ");
}

/** Mail programs copy an address in angle brackets after the name, and links with a "mailto:" prefix. */
function addressIn(row: TableRow): string {
  const text = row.lines("email")[0]?.text ?? "";
  return (/^[^<>]*<([^<>]+)>[;,]?$/.exec(text)?.[1] ?? text).replace(/^mailto:|[;,]$/gi, "");
}

/** A spreadsheet takes a phone number without spaces for a number, and drops its leading 0 or +. */
function completedPhone(text: string): string {
  const digits = /^([1-9]\d{7,14})(?:[.,]0+)?$/.exec(text)?.[1];
  if (!digits) return text;
  return digits.length >= 12 ? `+${digits}` : `0${digits}`;
}

function entryOf<Item>(row: TableRow, schema: z.ZodType<Item>, fields: Record<string, string>): Entry<Item> {
  const shown = (field: string): string => tidy(fields[field]?.slice(0, LIMITS.titleLength) ?? "");
  const origin = { row: row.number, name: shown("name") };
  const refused = (finding: Finding): Entry<Item> => ({ origin, finding });
  if (row.shifted) return refused({ code: "extraCells" });
  if (ROUNDED_NUMBER.test(shown("phone"))) return refused({ code: "phoneRounded", value: shown("phone") });

  const { data, error } = schema.safeParse(fields);
  const issue = error?.issues[0];
  if (!issue) return { origin, item: data };
  if (issue.code === "too_big") return refused({ code: "tooLong", value: String(issue.maximum) });
  if (issue.path[0] === "name") return refused({ code: "noName" });
  if (issue.path[0] === "phone") return refused({ code: "badPhone", value: shown("phone") });
  return refused(fields.email ? { code: "badEmail", value: shown("email") } : { code: "noEmail" });
}

export function inviteeEntry(row: TableRow): Entry<Invitee> {
  return entryOf(row, invitee, { name: personIn(row), email: addressIn(row) });
}

/** A contact has one name, one number and one address. Further ones, such as a person's company, go to its note. */
export function contactEntry(row: TableRow): Entry<ContactFields> {
  const [name = "", ...otherNames] = [personIn(row), row.text("contactPerson"), row.text("company")].filter(Boolean);
  const role = row.text("role");
  const phones = row.lines("phone").map((cell) => ({ ...cell, typed: cell.text, text: completedPhone(cell.text) }));
  const further = [...phones.slice(1), ...row.lines("email").slice(1)];
  const notes = [
    ...otherNames,
    ...further.map(({ heading, text }) => `${heading}: ${text}`),
    ...row.lines("note").map(({ text }) => text),
  ];
  const entry = entryOf(row, contactFields, {
    name,
    role: knownRole(role) ?? role,
    phone: phones[0]?.text ?? "",
    email: addressIn(row),
    note: notes.join("\n"),
  });
  const completed = phones.find(({ typed, text }) => typed !== text);
  return entry.item && completed ? { ...entry, finding: { code: "phoneCompleted", value: completed.text } } : entry;
}
