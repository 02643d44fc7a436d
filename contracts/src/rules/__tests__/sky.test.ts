import { describe, expect, test } from "vitest";
import { nextFreeSit, sitsOn } from "../sits";
import { moonAt, sunOn } from "../sky";
import { spokenSlotOf } from "../slots";
import { millis, MINUTE_MS } from "../time";

const BERLIN = [{ lat: 52.52, lng: 13.405 }, "Europe/Berlin"];
const PLACES = {
  Stockholm: [{ lat: 59.32938, lng: 18.06871 }, "Europe/Stockholm"],
  Kyiv: [{ lat: 50.45466, lng: 30.5238 }, "Europe/Kiev"],
  Tromsø: [{ lat: 69.6489, lng: 18.95508 }, "Europe/Oslo"],
};

describe("the sky", () => {
  // The US Naval Observatory's figures, in UTC, as quoted in SunCalc's test fixtures.
  test.each([
    ["Kyiv", "2026-06-21", ["01:01", "01:46", "18:13", "18:59"]],
    ["Kyiv", "2026-12-21", ["05:17", "05:56", "13:56", "14:35"]],
    ["Stockholm", "2026-03-20", ["04:09", "04:50", "17:02", "17:43"]],
    ["Stockholm", "2026-09-23", ["03:53", "04:34", "16:45", "17:25"]],
    ["Tromsø", "2026-12-21", ["08:31", null, null, "12:53"]],
  ])(
    "over %s on %s has dawn, sunrise, sunset and dusk within a minute of the published times",
    (place, day, published) => {
      const computed = Object.values(sunOn(day, ...PLACES[place]));
      expect(computed.map(Boolean)).toEqual(published.map(Boolean));
      const errors = published.map((clock, index) =>
        clock ? Math.abs(millis(computed[index]) - millis(`${day}T${clock}Z`)) : 0,
      );
      expect(Math.max(...errors)).toBeLessThanOrEqual(MINUTE_MS);
    },
  );

  // Stiftung Planetarium Berlin, quoted by the Tagesspiegel, gives 8:14:38 and 15:54:41 as the city's mean.
  test("over Berlin has its shortest day within two minutes of the published times", () => {
    const { sunrise, sunset } = sunOn("2024-12-21", ...BERLIN);
    expect(Math.abs(millis(sunrise) - millis("2024-12-21T08:14:38+01:00"))).toBeLessThan(2 * MINUTE_MS);
    expect(Math.abs(millis(sunset) - millis("2024-12-21T15:54:41+01:00"))).toBeLessThan(2 * MINUTE_MS);
  });

  test("runs through the moon's phases in January 2026", () => {
    const phases = ["03", "07", "10", "14", "18", "22", "26", "29"].map((day) => moonAt(`2026-01-${day}T12:00Z`).phase);
    expect(phases.join(" ")).toBe(
      "full waning-gibbous last-quarter waning-crescent new waxing-crescent first-quarter waxing-gibbous",
    );
    expect(["03", "10", "18", "25"].map((day) => moonAt(`2026-01-${day}T12:00Z`).percent)).toEqual([100, 52, 0, 42]);
  });
});

describe("the usual sits", () => {
  const [place, timeZone] = BERLIN;
  const asOf = (now) => ({ place, timeZone, now });
  const worded = (slot) => Object.values(spokenSlotOf(slot, timeZone)).join(" ");

  test("follow the sun through the year and across a clock change", () => {
    const on = (day) => sitsOn(day, asOf("2027-01-01")).map((sit) => worded(sit).slice(11));
    expect(on("2027-12-21")).toEqual(["06:45 10:15", "14:00 17:30", "17:30 22:00"]);
    expect(on("2027-06-21")).toEqual(["03:15 06:45", "19:30 23:00", "23:00 03:30"]);
    expect([on("2027-10-30")[0], on("2027-10-31")[0]]).toEqual(["06:30 10:00", "05:30 09:00"]);
  });

  test("start now once they have begun, and are gone with less than half an hour left", () => {
    expect(worded(nextFreeSit("2027-12-21", asOf("2027-12-21T15:12+01:00"), []))).toBe("2027-12-21 15:15 17:30");
    expect(worded(nextFreeSit("2027-12-21", asOf("2027-12-21T17:01+01:00"), []))).toBe("2027-12-22 06:45 10:15");
  });

  test("are passed over where someone holds a part of them", () => {
    const taken = [{ start: "2027-12-21T10:00+01:00", end: "2027-12-21T14:00+01:00" }];
    expect(worded(nextFreeSit("2027-12-21", asOf("2027-12-20"), taken))).toBe("2027-12-21 14:00 17:30");
  });
});
