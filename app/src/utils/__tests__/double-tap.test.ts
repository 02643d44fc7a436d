import { createTapFilter } from "../double-tap";

const createTouch = (timestamp, pageY = 700) => ({ timestamp, changedTouches: [{ pageX: 100, pageY }] });

test.each([
  ["rejects a quick second tap on another control", "submit", createTouch(250), false],
  ["accepts a quick second tap on the same control", "open", createTouch(250), true],
  ["accepts a later tap on another control", "submit", createTouch(401), true],
  ["accepts a quick tap at another position", "submit", createTouch(250, 640), true],
  ["accepts a screen reader's press", "submit", { timestamp: 250 }, true],
  ["rejects a browser's second click on another control", "submit", { detail: 2 }, false],
  ["accepts a browser's single click", "submit", { detail: 1 }, true],
])("the tap filter %s", (_description, controlId, event, expected) => {
  const acceptTap = createTapFilter();
  acceptTap("open", createTouch(0));
  expect(acceptTap(controlId, event)).toBe(expected);
});
