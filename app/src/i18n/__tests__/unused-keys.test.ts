import { refusals } from "@waidkreis/contracts/routes/refusals";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { de } from "../locales/de";
import { flattenLocale } from "./flatten-locale";

const REPOSITORY_ROOT = join(__dirname, "../../../..");
const PLURAL_SUFFIX = /_(zero|one|other)$/;
const ERROR_CODE_KEY = /(^|\.)(refusals|validation)\./;

function readSourceCode(directory) {
  return readdirSync(join(REPOSITORY_ROOT, directory), { recursive: true })
    .filter((name) => /\.tsx?$/.test(name) && !name.includes("__tests__"))
    .map((name) => readFileSync(join(REPOSITORY_ROOT, directory, name), "utf8"))
    .join("\n");
}

/** Converts each template literal such as `board.kinds.${kind}.one` to a pattern for the keys it can produce. */
function getKeyPatterns(sourceCode) {
  const templates = sourceCode.match(/(?<=`)\w+\.(?:[\w.]|\$\{[^}]+\})+(?=`)/g);
  return templates.map((template) => new RegExp(`^${template.replace(/\$\{[^}]+\}/g, "[\\w-]+")}$`));
}

const appSourceCode = readSourceCode("app/src");

test("every translation key is referenced by the app", () => {
  const patterns = getKeyPatterns(appSourceCode);
  const keys = flattenLocale(de).map(([key]) => key.replace(PLURAL_SUFFIX, ""));

  const unusedKeys = keys
    .filter((key) => !ERROR_CODE_KEY.test(key))
    .filter((key) => !appSourceCode.includes(`"${key}"`) && !patterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});

test("every translated error code is raised somewhere", () => {
  const sourceCode = appSourceCode + readSourceCode("contracts/src") + readSourceCode("backend/src");
  const codes = [...Object.keys(de.refusals), ...Object.keys(de.validation)];

  const unusedCodes = codes.filter((code) => !(code in refusals) && !new RegExp(`["\`]${code}[":]`).test(sourceCode));

  expect(unusedCodes).toEqual([]);
});
