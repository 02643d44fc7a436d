import { expect, test } from "vitest";
import { arrivals } from "../notices";

const at = (minute) => `2027-04-01T10:${minute}:00.000Z`;
const unread = (minutes, count = minutes.length) => ({
  count,
  items: minutes.map((id) => ({ id, createdAt: at(id) })),
});
const arrived = (before, after, now = at(59)) => arrivals(before, after, now).map(({ id }) => id);

test("an app that has just started takes only the last minute's notices for new", () => {
  expect(arrived(undefined, unread([30, 20]), at(30))).toEqual([30]);
});

test("later on whatever was not there before is new, whatever the device's clock says", () => {
  expect(arrived(unread([20]), unread([30, 20, 19]))).toEqual([30, 19]);
});

test("an old notice that moves up when another is read is not new", () => {
  expect(arrived(unread([30, 20], 3), unread([20, 10]))).toEqual([]);
});
