import fc from "fast-check";
import { expect, test } from "vitest";
import { phoneNumbersIn } from "../phone";

const dialled = (typed) => phoneNumbersIn(typed).map(({ digits }) => digits);

test.each([
  ["0171 / 123 45-67", "01711234567"],
  ["+49 (0)171 1234567", "+491711234567"],
  ["+49 (0) 5841 / 22 10", "+4958412210"],
  ["0049 (0)171 1234567", "00491711234567"],
  ["(+49) 171 1234567", "+491711234567"],
  ["+49 0171 1234567", "+491711234567"],
  ["+49 (0171) 1234567", "+491711234567"],
  ["+31 (0)20 1234567", "+31201234567"],
  ["+39 0471 123456", "+390471123456"],
  ["(05841) 97 60–0", "0584197600"],
  ["030/0123456", "0300123456"],
  ["Tel. 05841.2210 (ab 18 Uhr)", "058412210"],
  ["05841 2210 (8-12 Uhr)", "058412210"],
  ["05841 2210, Mo 08.00 - 12.30 Uhr", "058412210"],
  ["\u202a+49\u00a0171\u202f1234567\u202c", "+491711234567"],
  ["05841 2210, Mo-Fr 8-12, Zimmer 104", "058412210"],
  ["112", "112"],
  ["Notruf 112", "112"],
])("%s dials %s", (typed, digits) => {
  expect(dialled(typed)).toEqual([digits]);
});

test.each(["0171 1234567 oder 05841 2210", "0171/1234567, 05841/2210", "0171 / 1234567 / 05841 / 2210"])(
  "%s holds two numbers",
  (typed) => {
    expect(dialled(typed)).toEqual(["01711234567", "058412210"]);
  },
);

test("words alone hold no number", () => {
  expect(dialled("über das Forstamt, Zimmer 12")).toEqual([]);
});

test("no way of grouping the digits changes what is dialled", () => {
  const gaps = fc.array(fc.constantFrom("", "", " ", "-", " / ", "/", ".", " – "), { minLength: 11, maxLength: 11 });
  fc.assert(
    fc.property(gaps, (between) => {
      expect(dialled([..."01710204067"].map((digit, at) => digit + between[at]).join(""))).toEqual(["01710204067"]);
    }),
    { seed: 4 },
  );
});
