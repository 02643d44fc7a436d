import { sumTotals, withReports } from "@waidkreis/contracts/rules/harvest-totals";
import { ageClassName, ANY_CLASS, speciesName } from "@waidkreis/contracts/rules/species";
import type { HarvestTotals } from "@waidkreis/contracts/schemas/harvest";
import type { Content, ContentText } from "pdfmake/interfaces";
import { PDF_COLORS, PDF_TABLE, type PdfDefinition } from "../../infrastructure/pdf/pdf-writer";
import type { HarvestList } from "./harvest-factory";
import { HARVEST_WORDS, printedDate, printedNumber, printedShooter } from "./harvest-words";

type Column<Row> = [
  heading: string,
  width: number,
  cell: (row: Row, index: number) => string | number,
  alignment?: "right",
];

// A row is never split, so it has to fit on a page. The CSV holds the whole remark.
const CELL_LENGTH = 300;
const SIGNATURE_WIDTH = 200;

function shortened(value: string | number): string {
  const characters = [...String(value).replace(/\s+/g, " ").normalize()];
  return characters.slice(0, CELL_LENGTH).join("") + (characters.length > CELL_LENGTH ? " …" : "");
}

function tableOf<Row>(rows: Row[], columns: Column<Row>[], isSum: (row: Row) => boolean = () => false): Content {
  const head = columns.map(([text, , , alignment]): ContentText => ({ text, alignment, style: "tableHead" }));
  const body = rows.map((row, index) =>
    columns.map(([, , cell, alignment]): ContentText => ({
      text: shortened(cell(row, index)),
      alignment,
      bold: isSum(row),
    })),
  );
  return {
    layout: PDF_TABLE,
    fontSize: 8.5,
    table: { headerRows: 1, dontBreakRows: true, widths: columns.map(([, width]) => width), body: [head, ...body] },
  };
}

function reportTable(list: HarvestList): Content {
  const { language } = list;
  const words = HARVEST_WORDS[language];
  return tableOf(list.reports, [
    [words.number, 21, (_, index) => index + 1, "right"],
    [words.date, 47, (report) => printedDate(report.at, list)],
    [words.species, 58, (report) => speciesName(report.species, language)],
    [
      words.ageClass,
      64,
      ({ species, ageClass }) => (ageClass === ANY_CLASS ? "" : ageClassName(species, ageClass, language)),
    ],
    [words.sex, 45, (report) => (report.sex === "unknown" ? "" : words[report.sex])],
    [words.count, 24, (report) => report.count, "right"],
    [words.category, 40, (report) => words[report.category] + (report.roadKill ? ` (${words.roadKill})` : "")],
    [words.weight, 33, (report) => printedNumber(report.weightKg, language), "right"],
    [words.tag, 52, (report) => report.tagNumber],
    [words.territory, 100, (report) => report.territoryName ?? ""],
    [words.shooter, 84, (report) => printedShooter(report, language)],
    [words.remark, 97, (report) => report.remark],
  ]);
}

function summaryTable({ reports, language }: HarvestList): Content {
  const words = HARVEST_WORDS[language];
  const lines = withReports([], reports);
  const rows = [...new Set(lines.map((line) => line.species))].flatMap((species) => {
    const own = lines.filter((line) => line.species === species);
    const classes = own.some((line) => line.ageClass === ANY_CLASS) ? [] : own;
    return [
      { name: speciesName(species, language), className: "", totals: sumTotals(own) },
      ...classes.map((line) => ({ name: "", className: ageClassName(species, line.ageClass, language), totals: line })),
    ];
  });
  const all = ({ shot, fallen, wolfKill }: HarvestTotals): number => shot + fallen + wolfKill;
  return tableOf(
    [...rows, { name: words.total, className: "", totals: sumTotals(lines) }],
    [
      [words.species, 120, (row) => row.name],
      [words.ageClass, 120, (row) => row.className],
      [words.shot, 60, (row) => row.totals.shot, "right"],
      [words.fallen, 60, (row) => row.totals.fallen, "right"],
      [words.wolfKill, 60, (row) => row.totals.wolfKill, "right"],
      [words.total, 60, (row) => all(row.totals), "right"],
    ],
    (row) => row.name !== "",
  );
}

function signatureLines(labels: string[]): Content {
  const rule = {
    type: "line",
    x1: 0,
    y1: 40,
    x2: SIGNATURE_WIDTH,
    y2: 40,
    lineWidth: 0.5,
    lineColor: PDF_COLORS.ink,
  } as const;
  return labels.flatMap((text): Content[] => [{ canvas: [{ ...rule }] }, { text, style: "note", marginTop: 3 }]);
}

export function listPdf(list: HarvestList): PdfDefinition {
  const words = HARVEST_WORDS[list.language];
  const signature = signatureLines([words.placeAndDate, words.signature]);
  const tables: Content[] = [
    reportTable(list),
    { text: words.weightNote, style: "note", marginTop: 6 },
    { text: words.summary, style: "heading", pageBreak: "before" },
    // Beside the summary, the signature cannot end up alone on a page.
    { columns: [summaryTable(list), { width: SIGNATURE_WIDTH, stack: [signature] }] },
  ];
  return {
    title: `${words.list} · ${words.season} ${list.season}`,
    subtitle: [list.groupName, list.territoryName, `${words.asOf} ${printedDate(list.madeAt, list)}`]
      .filter(Boolean)
      .join(" · "),
    language: list.language,
    pageOrientation: "landscape",
    content: list.reports.length > 0 ? tables : [words.empty, signature],
  };
}
