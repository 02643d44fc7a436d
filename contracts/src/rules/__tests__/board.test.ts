import { expect, test } from "vitest";
import { newPost, postFields } from "../../schemas/board";
import { fieldsOfKind, postProblems } from "../board";

const problemsOf = (post) => postProblems(newPost.parse(post), "2027-05-01T04:00:00Z");

test.each([
  ["sighting", ["sightedAt", "count", "lat", "lng"]],
  ["experience", ["body"]],
  ["sale", ["title"]],
  ["wanted", ["title"]],
  ["venison", ["cut", "weightKg"]],
  ["opportunity", ["title"]],
  ["reel", ["videoId"]],
])("an empty %s post lacks %j", (kind, fields) => {
  expect(Object.keys(problemsOf({ kind, title: "  " }))).toEqual(fields);
});

test("a sighting on the equator and the prime meridian has a place", () => {
  expect(problemsOf({ kind: "sighting", sightedAt: "2027-05-01T06:00:00+02:00", count: 1, lat: 0, lng: 0 })).toEqual(
    {},
  );
});

test("only an experience can be anonymous", () => {
  expect(problemsOf({ kind: "experience", body: "Sau!", anonymous: true })).toEqual({});
  expect(problemsOf({ kind: "sale", title: "Horn", anonymous: true })).toEqual({ anonymous: "invalid" });
});

test("an experience keeps no phone number, address or position", () => {
  const sent = { body: "Sau!", contactPhone: "0171 2345678", contactEmail: "a@waidkreis.test", lat: 52, lng: 10 };
  expect(fieldsOfKind("experience", postFields.parse(sent))).toEqual(postFields.parse({ body: "Sau!" }));
});
