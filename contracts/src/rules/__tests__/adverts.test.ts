import fc from "fast-check";
import { computeDestinationPoint, earthRadius } from "geolib";
import { expect, test } from "vitest";
import { advertStatus, kilometresBetween, placeAdverts, withinReach } from "../adverts";

test("Hamburg lies 255 km from Berlin", () => {
  expect(kilometresBetween({ lat: 53.5511, lng: 9.9937 }, { lat: 52.52, lng: 13.405 })).toBeCloseTo(255.3, 0);
});

test("90 km is within reach and ten metres more is not, in any direction", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -70, max: 70 }),
      fc.integer({ min: -180, max: 180 }),
      fc.nat(359),
      (lat, lng, bearing) => {
        const reached = (metres) => {
          const { latitude, longitude } = computeDestinationPoint({ lat, lng }, metres, bearing, earthRadius);
          return withinReach({ lat: latitude, lng: longitude }, { lat, lng });
        };
        expect([reached(90_000), reached(90_010)]).toEqual([true, false]);
      },
    ),
    { seed: 90 },
  );
});

test.each([
  ["draft", false, [true], "2027-05-31"],
  ["pending", true, [], "2027-05-31"],
  ["pending", true, [false, null], "2027-05-31"],
  ["live", true, [false, null, true], "2027-05-31"],
  ["rejected", true, [false, false], "2027-05-31"],
  ["ended", true, [true], "2027-06-01"],
])("an advert until 31 May is %s when submitted is %s, with verdicts %j, on %s", (status, submitted, verdicts, day) => {
  expect(advertStatus({ submitted, endDate: "2027-05-31" }, verdicts, day)).toBe(status);
});

test.each([
  [0, "AB", "A"],
  [3, "AB", "...A"],
  [8, "AB", "........A"],
  [11, "AB", "........A..."],
  [25, "AB", "........A........B........A."],
  [9, "", "........."],
])("a feed of %i posts with adverts %j reads %s", (posts, adverts, feed) => {
  const rows = placeAdverts([...".".repeat(posts)], [...adverts]);
  expect(rows.map((row) => row.advert ?? row).join("")).toBe(feed);
});
