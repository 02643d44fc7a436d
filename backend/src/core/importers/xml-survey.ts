/// <reference path="./saxen.d.ts" />
import { IMPORT_LIMITS } from "@waidkreis/contracts/rules/import-limits";
import { Parser } from "saxen";
import { Refusal } from "../refusal";

/**
 * Shows each node to `visit` without building a tree, so that the caller can refuse
 * a document before it takes up memory. Nodes other than elements have no name.
 */
export function surveyXml(xml: string, visit: (name: string, attributes: Record<string, string>) => void): void {
  const parser = new Parser();
  let depth = 0;
  parser.on("openTag", (name, attributes) => {
    if (++depth > IMPORT_LIMITS.depth) throw new Refusal("importTooDeep", { limit: IMPORT_LIMITS.depth });
    visit(name.slice(name.indexOf(":") + 1), attributes());
  });
  parser.on("closeTag", () => depth--);
  for (const event of ["comment", "cdata", "question"] as const) parser.on(event, () => visit("", {}));
  parser.on("error", (_, position) => {
    throw new Refusal("importDamagedAt", { line: position().line + 1 });
  });
  parser.parse(xml);
}
