import { pickChangedFields } from "../changed-fields";

const original = { title: "Rotte", mediaKeys: ["a", "b"], lat: 52.9, lng: 10.4 };

test("an equal copy has no changed fields", () => {
  expect(pickChangedFields(original, { ...original, mediaKeys: ["a", "b"] }, ["lat", "lng"])).toEqual({});
});

test("a changed array is returned whole", () => {
  expect(pickChangedFields(original, { ...original, mediaKeys: ["b"] })).toEqual({ mediaKeys: ["b"] });
});

test("one changed linked field brings the other linked fields along", () => {
  expect(pickChangedFields(original, { ...original, lat: 53 }, ["lat", "lng"])).toEqual({ lat: 53, lng: 10.4 });
});
