import { expect, test } from "vitest";
import { checkDueOn, concernsOf } from "../stand-condition";

const ZONE = "Europe/Berlin";
const hide = { type: "hide", closed: false, checkedOn: "2026-04-12", createdAt: "2020-12-31T23:30:00Z" };

test("a stand is overdue from the day after its check's anniversary", () => {
  expect(concernsOf(hide, false, "2027-04-12", ZONE)).toEqual([]);
  expect(concernsOf(hide, false, "2027-04-13", ZONE)).toEqual(["overdue"]);
});

test("a stand never checked is due a year after it was entered, by the group's calendar", () => {
  expect(checkDueOn({ ...hide, checkedOn: null }, ZONE)).toBe("2022-01-01");
});

test("a check on a leap day is due on the last day of February", () => {
  expect(checkDueOn({ ...hide, checkedOn: "2028-02-29" }, ZONE)).toBe("2029-02-28");
});

test("a camera needs no check, and concerns come gravest first", () => {
  expect(concernsOf({ ...hide, type: "camera" }, false, "2030-01-01", ZONE)).toEqual([]);
  expect(concernsOf({ ...hide, closed: true }, true, "2030-01-01", ZONE)).toEqual(["closed", "defective", "overdue"]);
});
