import { FITTED, heldInFrame, MAX_ZOOM, zoomed } from "../picture-zoom";

test("a pinch keeps what lies between the fingers in place", () => {
  const { scale, x, y } = zoomed(FITTED, 3, { x: 100, y: -40 });
  expect([x + 100 * scale, y - 40 * scale]).toEqual([100, -40]);
});

test("a picture gets neither smaller than its frame nor endlessly large", () => {
  expect([zoomed(FITTED, 0.2).scale, zoomed(FITTED, 99).scale]).toEqual([1, MAX_ZOOM]);
});

test("a wide picture can be dragged to its edge, and not up or down while it is lower than the frame", () => {
  const held = heldInFrame({ scale: 2, x: 999, y: 999 }, { width: 400, height: 800 }, { width: 1600, height: 1000 });
  expect(held).toEqual({ scale: 2, x: 200, y: 0 });
});
