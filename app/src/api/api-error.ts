import type { RefusalCode } from "@waidkreis/contracts/routes/refusals";
import type { ErrorBody } from "@waidkreis/contracts/schemas/common";

export type ErrorCode = RefusalCode | "noConnection" | "deviceFull" | "fileLost" | "downloadFailed";
export type Failure = Pick<ErrorBody, "fields" | "details"> & { status: number; code: ErrorCode };

/** Stands in for axios's error, which holds the bearer token. Status 0 means that no answer came. */
export class ApiError extends Error implements Failure {
  readonly status: number;
  readonly code: ErrorCode;
  readonly fields: Failure["fields"];
  readonly details: Failure["details"];

  constructor({ status, code, fields, details }: Failure) {
    super(code);
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.details = details;
  }

  /** Whether the same request may well succeed later. */
  get transient(): boolean {
    return [0, 408, 429].includes(this.status) || this.status >= 500;
  }
}

export function isRefusal(error: unknown, code?: ErrorCode): error is ApiError {
  return error instanceof ApiError && (code ? error.code === code : !error.transient);
}
