import { refusals, type RefusalCode } from "@waidkreis/contracts/routes/refusals";
import type { ErrorBody } from "@waidkreis/contracts/schemas/common";

/** An error response, with the status and message that the contracts declare for `code`. */
export class HttpError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: RefusalCode, details?: ErrorBody["details"], fields?: ErrorBody["fields"]) {
    const [status, template] = refusals[code];
    super(template.replace(/\{(\w+)\}/g, (_, name: string) => String(details?.[name])));
    this.status = status;
    this.body = { code, message: this.message, details, fields };
  }
}

/** Throws a 400 unless `errorsByField` is empty. */
export function assertNoFieldErrors(errorsByField: Record<string, string>): void {
  const problems = Object.entries(errorsByField).map(([field, error]) => `${field} (${error})`);
  if (problems.length > 0) throw new HttpError("invalid", { problems: problems.join(", ") }, errorsByField);
}
