import { ageClassName, speciesName } from "@waidkreis/contracts/rules/species";
import { clockOf } from "@waidkreis/contracts/rules/time";
import { headsFree } from "@waidkreis/contracts/rules/traffic-light";
import type { Language } from "@waidkreis/contracts/schemas/common";
import type { HarvestLine } from "@waidkreis/contracts/schemas/harvest";
import { stringify } from "csv-stringify/sync";
import type { HarvestList } from "./harvest-factory";
import { HARVEST_WORDS, printedDate, printedNumber, printedShooter } from "./harvest-words";

type Column<Row> = [heading: string, cell: (row: Row, index: number) => string | number | null];

// Excel converts such text: "0123" to 123, "12/26" to a date, and "12E3" or twelve digits to scientific notation.
const NUMBER_OR_DATE = /^\d[\d\s.,:/-]*(e[+-]?\d+)?$/i;
const SHORT_INTEGER = /^[1-9]\d{0,10}$/;

/** Prefixes an apostrophe to typed text that Excel would otherwise change. */
function escapeNumericText(text: string | null): string | null {
  return text && NUMBER_OR_DATE.test(text) && !SHORT_INTEGER.test(text) ? `'${text}` : text;
}

/** As German Excel opens it with a double click. No cell runs as a formula. */
function csvOf<Row>(rows: Row[], language: Language, columns: Column<Row>[]): string {
  const cells = rows.map((row, index) => columns.map(([, cell]) => cell(row, index)));
  return stringify([columns.map(([heading]) => heading), ...cells], {
    bom: true,
    delimiter: ";",
    record_delimiter: "windows",
    // A spreadsheet set to split at commas or tabs must not find the start of a formula behind one.
    quoted_match: /[,\t\r\n]/,
    escape_formulas: true,
    cast: { number: (value) => printedNumber(value, language) },
  });
}

export function overviewCsv(lines: HarvestLine[], season: string, language: Language): string {
  const words = HARVEST_WORDS[language];
  return csvOf(lines, language, [
    [words.species, (line) => speciesName(line.species, language)],
    [words.ageClass, (line) => ageClassName(line.species, line.ageClass, language)],
    [words.target, (line) => line.target],
    [words.shot, (line) => line.shot],
    [words.fallen, (line) => line.fallen],
    [words.wolfKill, (line) => line.wolfKill],
    [words.free, (line) => (line.target === null ? null : headsFree(line))],
    [words.light, (line) => words[line.light]],
    [words.season, () => season],
  ]);
}

export function listCsv(list: HarvestList): string {
  const { language } = list;
  const words = HARVEST_WORDS[language];
  return csvOf(list.reports, language, [
    [words.number, (_, index) => index + 1],
    [words.date, (report) => printedDate(report.at, list)],
    [words.time, (report) => clockOf(report.at, list.timeZone)],
    [words.species, (report) => speciesName(report.species, language)],
    [words.ageClass, (report) => ageClassName(report.species, report.ageClass, language)],
    [words.sex, (report) => words[report.sex]],
    [words.count, (report) => report.count],
    [words.category, (report) => words[report.category]],
    [words.cause, (report) => (report.roadKill ? words.roadKill : null)],
    [words.weight, (report) => report.weightKg],
    [words.tag, (report) => escapeNumericText(report.tagNumber)],
    [words.territory, (report) => escapeNumericText(report.territoryName)],
    [words.shooter, (report) => printedShooter(report, language)],
    [words.author, (report) => report.userName ?? words.deletedUser],
    [words.lat, (report) => report.lat],
    [words.lng, (report) => report.lng],
    [words.remark, (report) => escapeNumericText(report.remark)],
  ]);
}
