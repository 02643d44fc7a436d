import fc from "fast-check";
import { expect, test } from "vitest";
import { eventDays, spanOfDays, widenToDays } from "../event-days";
import { shiftDay } from "../time";

const BERLIN = "Europe/Berlin";

test("an event shows on the group's days, and not on the one at whose midnight it ends", () => {
  const night = { start: "2027-05-01T22:30:00Z", end: "2027-05-02T22:00:00Z", allDay: false };
  expect(eventDays(night, BERLIN)).toEqual({ first: "2027-05-02", last: "2027-05-02" });
  expect(eventDays(night, "UTC")).toEqual({ first: "2027-05-01", last: "2027-05-02" });
});

test("whole days read back as the same days, over clock changes and after a change of zone", () => {
  const zone = fc.constantFrom(BERLIN, "Europe/London", "Europe/Helsinki", "America/New_York", "Africa/Windhoek");
  fc.assert(
    fc.property(fc.nat(730), fc.nat(200), zone, zone, (offset, length, writtenIn, readIn) => {
      const first = shiftDay("2027-01-01", offset);
      const days = { first, last: shiftDay(first, length) };
      const span = spanOfDays(days, writtenIn);
      expect(widenToDays(span, writtenIn)).toEqual(span);
      expect(eventDays({ ...span, allDay: true }, readIn)).toEqual(days);
    }),
    {
      seed: 7,
      examples: [
        [86, 0, BERLIN, BERLIN],
        [303, 0, BERLIN, BERLIN],
      ],
    },
  );
});
