import { withSeat } from "../hunts/seating";

const createGuestSeat = (facilityId) => ({ facilityId, userId: "host", guestName: "Meyer" });

test("two guests with the same name each keep a stand", () => {
  const seats = withSeat([createGuestSeat("oak")], createGuestSeat("moor"), undefined);
  expect(seats).toEqual([createGuestSeat("oak"), createGuestSeat("moor")]);
});

test("a hunter who moves frees the previous stand", () => {
  expect(withSeat([createGuestSeat("oak")], createGuestSeat("moor"), "oak")).toEqual([createGuestSeat("moor")]);
});
