import type { ParseKeys } from "i18next";
import type { Failure } from "../api/api-error";
import { i18n } from ".";

/** A failure on the device whose message is already worded for the user. */
export class WordedError extends Error {}

function wording(key: string, fallback: ParseKeys, values: object | undefined): string {
  return i18n.t((i18n.exists(key) ? key : fallback) as "refusals.fault", { replace: values });
}

/** Words a field's problem, such as "tooLong:200". */
export function describeProblem(problem: string): string {
  const [key, limit] = problem.split(":");
  return wording(`validation.${key}`, "validation.invalid", { limit: Number(limit).toLocaleString(i18n.language) });
}

export function describeError(error: unknown): string {
  if (error instanceof WordedError) return error.message;
  const { code, details, fields = {} } = (error ?? {}) as Partial<Failure>;
  const [problem] = Object.values(fields);
  return problem ? describeProblem(problem) : wording(`refusals.${code}`, "common.failed", details);
}
