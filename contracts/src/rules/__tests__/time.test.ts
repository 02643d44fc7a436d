import { afterEach, describe, expect, test, vi } from "vitest";
import { instantAt } from "../time";

afterEach(() => vi.unstubAllEnvs());

describe.each(["UTC", "Europe/Berlin", "Europe/London", "America/Vancouver"])("on a host in %s", (hostTimeZone) => {
  test.each([
    ["a repeated time is its first occurrence", "2027-10-31", "02:30", "2027-10-31T00:30:00.000Z"],
    ["a time after the repeated hour is in winter time", "2027-10-31", "03:00", "2027-10-31T02:00:00.000Z"],
    ["a skipped time moves forward", "2027-03-28", "02:00", "2027-03-28T01:00:00.000Z"],
    ["a time after the skipped hour is in summer time", "2027-03-28", "06:00", "2027-03-28T04:00:00.000Z"],
  ])("%s", (_, day, clock, expected) => {
    vi.stubEnv("TZ", hostTimeZone);
    expect(instantAt(day, clock, "Europe/Berlin")).toBe(expected);
  });
});
