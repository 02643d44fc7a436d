import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { courseOf } from "../harvest-course";
import { lineFor, withReports } from "../harvest-totals";
import { isSeason, seasonOf } from "../season";
import { admitsShots, headsFree, lightOf } from "../traffic-light";

const BERLIN = { timeZone: "Europe/Berlin", seasonStartMonth: 4 };

describe("the traffic light", () => {
  test.each([
    [7, 10, "green"],
    [8, 10, "amber"],
    [9, 10, "amber"],
    [10, 10, "red"],
    [11, 10, "red"],
    [0, 0, "red"],
    [3, 4, "green"],
    [4, 5, "amber"],
    [28, 35, "amber"],
    [99, null, "grey"],
  ])("with %s of %s is %s", (shot, target, light) => expect(lightOf({ shot, target })).toBe(light));

  test("is red exactly when one more head is refused, and admits exactly what is free", () => {
    const property = fc.property(fc.record({ shot: fc.nat(60), target: fc.nat(50) }), (quota) => {
      expect(lightOf(quota) === "red").toBe(!admitsShots(quota, 1));
      expect([admitsShots(quota, headsFree(quota)), admitsShots(quota, headsFree(quota) + 1)]).toEqual([true, false]);
    });
    fc.assert(property, { seed: 7 });
  });

  test("follows the reports that are added to an overview", () => {
    const yearling = { species: "roeDeer", ageClass: "yearling" };
    const lines = withReports(
      [{ ...lineFor([], yearling), target: 10, shot: 7, light: "green" }],
      [
        { species: "fox", ageClass: "any", category: "shot", count: 2 },
        { ...yearling, category: "shot", count: 1 },
        { ...yearling, category: "fallen", count: 5 },
      ],
    );
    expect(lines).toMatchObject([
      { ...yearling, shot: 8, fallen: 5, light: "amber" },
      { species: "fox", shot: 2, light: "grey" },
    ]);
  });
});

describe("a season", () => {
  test.each([
    ["2027-04-01T00:30:00+02:00", BERLIN, "2027/28"],
    ["2027-03-31T23:59:59+02:00", BERLIN, "2026/27"],
    ["2027-04-01T00:30:00+02:00", { ...BERLIN, timeZone: "Europe/London" }, "2026/27"],
    ["2026-12-31T23:30:00Z", { ...BERLIN, seasonStartMonth: 1 }, "2027"],
    ["2099-06-01T00:00:00Z", BERLIN, "2099/00"],
  ])("at %s in %o is %s", (moment, calendar, season) => expect(seasonOf(moment, calendar)).toBe(season));

  test("is one year, or two that follow each other", () => {
    const labels = ["2027", "2027/28", "2099/00", "2027/29", "2027/2028", "27/28", "2027-28", ""];
    expect(labels.filter(isSeason)).toEqual(["2027", "2027/28", "2099/00"]);
  });
});

describe("a season's course", () => {
  const shots = (species, ageClass, month, shot) => ({ species, ageClass, month, shot });
  const thisSeason = [shots("roeDeer", "buck", 5, 3), shots("roeDeer", "buck", 1, 2), shots("mallard", "any", 9, 40)];
  const statistics = { thisSeason, lastSeason: [shots("roeDeer", "buck", 4, 1), shots("roeDeer", "kid", 9, 7)] };
  const lines = [{ ...lineFor([], thisSeason[0]), target: 8 }, lineFor([], thisSeason[2])];

  test("adds up from the first month, and holds against the targets only the shots that count against them", () => {
    expect(courseOf(statistics, lines, BERLIN)).toEqual({
      months: [4, 5, 6, 7, 8, 9, 10, 11, 12, 1, 2, 3],
      target: 8,
      thisSeason: [0, 3, 3, 3, 3, 3, 3, 3, 3, 5, 5, 5],
      lastSeason: Array(12).fill(1),
    });
  });

  test("of a species without targets takes all its shots", () => {
    const course = courseOf(statistics, lines, BERLIN, "mallard");
    expect([course.target, course.thisSeason.at(-1)]).toEqual([null, 40]);
  });
});
