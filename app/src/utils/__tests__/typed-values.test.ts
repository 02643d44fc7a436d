import { readClock, readDay, readNumber } from "../typed-values";

test.each([
  ["7,5", 7.5],
  ["7.5", 7.5],
  [" 12,- € ", 12],
  ["14,5 kg", 14.5],
  ["1.200,50", 1200.5],
  ["1,200.50", 1200.5],
  ["1 200", 1200],
  ["0,750", 0.75],
  [",5", 0.5],
  ["1.200", undefined],
  ["1,200", undefined],
  ["1e3", undefined],
  ["viel", undefined],
])("the number typed as %j is %s", (typed, meant) => {
  expect(readNumber(typed)).toBe(meant);
});

test.each([
  ["6", "06:00"],
  ["18", "18:00"],
  ["630", "06:30"],
  ["1830", "18:30"],
  ["6.30", "06:30"],
  ["6,30", "06:30"],
  ["18:05 Uhr", "18:05"],
  ["25", undefined],
  ["6:7", undefined],
  ["12:60", undefined],
])("the time typed as %j is %s", (typed, meant) => {
  expect(readClock(typed)).toBe(meant);
});

test.each([
  ["1.4.2027", "2027-04-01"],
  ["01/04/27", "2027-04-01"],
  ["1. 4. 27", "2027-04-01"],
  ["01042027", "2027-04-01"],
  ["2027-04-01", "2027-04-01"],
  ["30.2.2027", undefined],
  ["1.4.", undefined],
])("the day typed as %j is %s", (typed, meant) => {
  expect(readDay(typed)).toBe(meant);
});
