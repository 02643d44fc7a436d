import { problemKey, problemsByField } from "@waidkreis/contracts/schemas/problems";
import { blankEventValues, eventFormSchema, valuesOfEvent } from "../event-form";

const ZONE = "Europe/Berlin";
const filled = (values) => ({ ...blankEventValues("2027-10-30"), title: "Jägerball", ...values });
const parse = (values) => eventFormSchema(ZONE).safeParse(filled(values), { error: problemKey });

test.each([
  ["an evening", { startClock: "19:00", endClock: "22:00" }, "10-30T17:00", "10-30T20:00"],
  ["an evening until midnight", { startClock: "19:00", endClock: "00:00" }, "10-30T17:00", "10-30T22:00"],
  ["a night over the clock change", { startClock: "19:00", endClock: "04:00" }, "10-30T17:00", "10-31T03:00"],
  ["a weekend", { startClock: "09:00", endClock: "16:00", lastDay: "2027-10-31" }, "10-30T07:00", "10-31T15:00"],
  ["a whole day", { allDay: true }, "10-29T22:00", "10-30T22:00"],
  ["three whole days", { allDay: true, lastDay: "2027-11-01" }, "10-29T22:00", "11-01T23:00"],
])("%s is saved in the group's time, and opens for editing as it was entered", (_, values, start, end) => {
  const event = parse(values).data;
  expect([event.start, event.end]).toEqual([`2027-${start}:00.000Z`, `2027-${end}:00.000Z`]);
  expect(valuesOfEvent(event, ZONE)).toEqual(filled(values));
});

test.each([
  [{ firstDay: "" }, { firstDay: "required", startClock: "required", endClock: "required" }],
  [{ startClock: "abends", endClock: "22:00" }, { startClock: "time" }],
  [{ allDay: true, lastDay: "31.11." }, { lastDay: "date" }],
  [{ allDay: true, lastDay: "2027-10-29" }, { lastDay: "endBeforeStart" }],
  [{ startClock: "19:00", endClock: "18:00", lastDay: "2027-10-30" }, { endClock: "endBeforeStart" }],
])("%j is refused with %j", (values, problems) => {
  expect(problemsByField(parse(values).error)).toEqual(problems);
});
