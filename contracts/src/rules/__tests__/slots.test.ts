import fc from "fast-check";
import { computeDestinationPoint } from "geolib";
import { describe, expect, test } from "vitest";
import { compareStandNames, movedHours, standMarks } from "../hunt-plan";
import { nearby, neighboursOf } from "../neighbours";
import { lengthOf, lengthProblem, overlap, slotOf } from "../slots";
import { HOUR_MS, iso } from "../time";

const ZONE = "Europe/Berlin";
const slot = (day, from, until) => slotOf({ day, from, until }, ZONE);
const timed = (day, from, until) => ({ ...slot(day, from, until), allDay: false });
const allDay = (day) => ({ ...slot(day, "00:00", "00:00"), allDay: true });

describe("a slot", () => {
  test.each([
    ["an ordinary night", "2027-01-15", 10],
    ["the night when clocks go forward", "2027-03-27", 9],
    ["the night when clocks go back", "2027-10-30", 11],
  ])("from 20:00 to 06:00 ends the next day in %s", (_, day, hours) => {
    expect(lengthOf(slot(day, "20:00", "06:00"))).toBe(hours * HOUR_MS);
  });

  test("that ends when it starts lasts a day, which is too long when clocks go back", () => {
    expect(lengthProblem(slot("2027-01-15", "18:00", "18:00"))).toBeNull();
    expect(lengthProblem(slot("2027-10-30", "18:00", "18:00"))).toBe("slotTooLong:24");
  });

  test("overlaps another exactly when they share an hour", () => {
    const hourLists = fc
      .tuple(fc.nat(12), fc.integer({ min: 1, max: 6 }))
      .map(([first, length]) => Array.from({ length }, (_, index) => first + index));
    const span = (hours) => ({ start: iso(hours[0] * HOUR_MS), end: iso((hours.at(-1) + 1) * HOUR_MS) });
    const agrees = (one, other) => overlap(span(one), span(other)) === one.some((hour) => other.includes(hour));
    fc.assert(fc.property(hourLists, hourLists, agrees), { seed: 7 });
  });
});

describe("a moved event's plan", () => {
  const own = slot("2027-10-23", "09:30", "12:30");

  test.each([
    [
      "keeps its clock times across a clock change",
      timed("2027-10-23", "08:00", "15:00"),
      timed("2027-11-06", "08:00", "15:00"),
      slot("2027-11-06", "09:30", "12:30"),
    ],
    [
      "starts an hour later when the event does",
      timed("2027-10-23", "08:00", "15:00"),
      timed("2027-10-23", "09:00", "15:00"),
      slot("2027-10-23", "10:30", "13:30"),
    ],
    [
      "stays when only the event's end changes",
      timed("2027-10-23", "08:00", "15:00"),
      timed("2027-10-23", "08:00", "20:00"),
      own,
    ],
    ["stays when the event becomes all-day", timed("2027-10-23", "08:00", "15:00"), allDay("2027-10-23"), own],
    [
      "follows an all-day event onto the day of a clock change",
      allDay("2027-10-23"),
      allDay("2027-10-31"),
      slot("2027-10-31", "09:30", "12:30"),
    ],
    [
      "keeps its length when the event grows past a day",
      { ...own, allDay: false },
      { ...own, end: "2027-10-25T10:00:00Z", allDay: false },
      own,
    ],
  ])("%s", (_, before, after, expected) => {
    expect(movedHours(own, before, after, ZONE)).toEqual(expected);
  });
});

describe("stands", () => {
  const here = { lat: 52.9, lng: 10.3 };
  const away = (metres, bearing) => {
    const { latitude, longitude } = computeDestinationPoint(here, metres, bearing);
    return { lat: latitude, lng: longitude };
  };
  const worded = (found) => found.map(({ metres, direction }) => `${metres} ${direction}`);

  test("are nearby up to 300 m, nearest first", () => {
    expect(worded(nearby(here, [away(301, 0), away(300, 135), away(80, 350)]))).toEqual(["80 n", "300 se"]);
  });

  test("have at least three neighbours on a driven hunt, and all that are nearby", () => {
    expect(
      worded(
        neighboursOf(
          here,
          [900, 700, 200, 500].map((metres) => away(metres, 270)),
        ),
      ),
    ).toEqual(["200 w", "500 w", "700 w"]);
    expect(
      neighboursOf(
        here,
        [100, 150, 200, 250, 400].map((metres) => away(metres, 90)),
      ),
    ).toHaveLength(4);
  });

  test("are marked by their own numbers, or else by letters", () => {
    expect(standMarks(["Bock 10", "Bock 7a", "2 Am Graben"].sort(compareStandNames))).toEqual(["2", "7a", "10"]);
    expect(standMarks(["Bock 7", "Kanzel 7"])).toEqual(["A", "B"]);
    expect(standMarks(["Bock 7", ...Array(27).fill("Leiter")]).slice(-3)).toEqual(["Z", "AA", "AB"]);
  });
});
