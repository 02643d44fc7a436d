import { refusals, type RefusalCode } from "@waidkreis/contracts/routes/refusals";
import type { ErrorBody } from "@waidkreis/contracts/schemas/common";

/** An expected "no". The app translates its code; `details` fill the `{placeholders}` of either wording. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: RefusalCode, details?: ErrorBody["details"], fields?: ErrorBody["fields"]) {
    const [status, wording] = refusals[code];
    super(wording.replace(/\{(\w+)\}/g, (_, name: string) => String(details?.[name] ?? "")));
    this.status = status;
    this.body = { code, message: this.message, details, fields };
  }
}

/** A 400 that names each field with the translation key of its problem. */
export function invalid(fields: Record<string, string>): Refusal {
  const problems = Object.entries(fields).map(([field, problem]) => `${field} (${problem})`);
  return new Refusal("invalid", { problems: problems.join(", ") }, fields);
}

export function found<Row>(row: Row | null | undefined): Row {
  if (row === undefined || row === null) throw new Refusal("notFound");
  return row;
}
