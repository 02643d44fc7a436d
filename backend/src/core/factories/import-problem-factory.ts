import type { ImportProblem } from "@waidkreis/contracts/schemas/imports";

export type Finding = Pick<ImportProblem, "code" | "value">;
export type Origin = Pick<ImportProblem, "name" | "row">;

const WORDING: Record<Finding["code"], string> = {
  notDegrees: "the coordinates are not degrees of latitude and longitude. Export them as WGS 84 (EPSG:4326).",
  noGeometry: "holds no point, line or area.",
  openLine: "the line is not a closed boundary: its ends are {value} m apart.",
  tooFewPoints: "a boundary needs three different points.",
  tooManyPoints: "a boundary has at most {value} points.",
  edgesCross: "the boundary crosses itself.",
  noArea: "the boundary encloses no area.",
  strayHole: "a hole lies outside the boundary.",
  loopsCut: "small loops were cut out of the recorded track. Check the boundary.",
  repeated: "repeats an earlier entry, and is taken once.",
  noName: "the name is missing.",
  noEmail: "the e-mail address is missing.",
  badEmail: '"{value}" is not an e-mail address.',
  badPhone: '"{value}" is not a phone number.',
  phoneRounded: 'the spreadsheet shortened the phone number to "{value}". Format the column as text and retype it.',
  phoneCompleted: 'the phone number had lost its leading 0 or +, and is taken as "{value}". Check it.',
  tooLong: "a cell is longer than {value} characters.",
  extraCells: "has more cells than there are headings. Save the list as .xlsx.",
  sheetSkipped: "this sheet was not read. Save it as a file of its own to import it.",
};

export function importProblem(origin: Origin, finding: Finding): ImportProblem {
  const subject = origin.row ? `Row ${origin.row}` : `"${origin.name}"`;
  const wording = WORDING[finding.code].replace("{value}", () => finding.value ?? "");
  return { ...origin, ...finding, message: `${subject}: ${wording}` };
}
