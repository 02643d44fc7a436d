import { refusals } from "@waidkreis/contracts/routes/refusals";
import { de } from "../locales/de";
import { en } from "../locales/en";
import { flattenLocale } from "./flatten-locale";

// A singular may spell its count out.
const placeholders = (locale) =>
  Object.fromEntries(flattenLocale(locale).map(([key, text]) => [key, new Set(text.match(/{{(?!count)\w+/g))]));

test("German and English have the same keys, with the same placeholders", () => {
  expect(placeholders(en)).toEqual(placeholders(de));
});

test("every refusal of the server has its wording", () => {
  expect(Object.keys(refusals).filter((code) => !de.refusals[code])).toEqual([]);
});

test.each(["refusals", "validation"])("no two features word the same key under %s", (section) => {
  const keys = Object.values(de).flatMap((feature) => Object.keys(feature[section] ?? {}));
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test("the German uses none of the words by which hunters know an outsider", () => {
  expect(
    flattenLocale(de).filter(([, text]) =>
      /Territorium|Versteck|Fütterung|Ernte|erschossen|Wolfsabschuss|Saison|Jagdgenossenschaft/.test(text),
    ),
  ).toEqual([]);
});
