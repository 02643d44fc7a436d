import type * as z from "zod";

/** Words zod's findings as translation keys. A limit follows its key after a colon: "tooLong:200". */
export function problemKey(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === "") return "required";
  switch (issue.code) {
    case "too_small":
      if (issue.origin === "string") return `tooShort:${issue.minimum}`;
      if (issue.origin === "array") return `tooFew:${issue.minimum}`;
      return `${issue.inclusive ? "tooSmall" : "notAbove"}:${issue.minimum}`;
    case "too_big":
      if (issue.origin === "string") return `tooLong:${issue.maximum}`;
      return `${issue.origin === "array" ? "tooMany" : "tooLarge"}:${issue.maximum}`;
    case "invalid_type":
      if (issue.expected === "int") return "wholeNumber";
      return issue.expected === "number" ? "number" : "invalid";
    case "invalid_format":
      if (issue.format === "time") return "time";
      return issue.format === "date" || issue.format === "datetime" ? "date" : "invalid";
    default:
      return "invalid";
  }
}

/** The first problem of each field, by its dotted path. */
export function problemsByField(error: z.ZodError): Record<string, string> {
  const firstFew = error.issues.slice(0, 50).reverse();
  return Object.fromEntries(firstFew.map((issue) => [issue.path.join(".") || "body", issue.message]));
}
