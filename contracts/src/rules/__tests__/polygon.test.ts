import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { crossings, edgesOf } from "../crossings";
import { centreOf, contains, hectaresOf, innerPoint, shapeProblem, territoryAt } from "../polygon";

// A step of 1/1024 degree is exact in binary, so "on the line" really is.
const at = ([x, y]) => ({ lat: 53 + y / 1024, lng: 10 + x / 1024 });
const ring = (corners) => corners.split(" ").map((corner) => at(corner.split(",").map(Number)));
const shape = (outer, ...holes) => ({ polygon: ring(outer), holes: holes.map(ring) });
const SQUARE = "0,0 10,0 10,10 0,10";

function star(radii) {
  const turn = (2 * Math.PI) / radii.length;
  return { polygon: radii.map((r, index) => at([r * Math.cos(index * turn), r * Math.sin(index * turn)])), holes: [] };
}

describe("a boundary", () => {
  test.each([
    ["a triangle", shape("0,0 10,0 5,8"), null],
    ["a closed ring with repeated points", shape("0,0 0,0 10,0 10,10 10,10 0,10 0,0"), null],
    ["a side with points along it", shape("0,0 3,0 6,0 8,0 10,0 10,10"), null],
    ["a hole that touches the boundary", shape(SQUARE, "0,5 4,4 4,6"), null],
    ["two distinct points", shape("0,0 5,5 5,5 0,0"), "tooFewPoints"],
    ["points on one line", shape("0,0 40,40 90,90"), "noArea"],
    ["a bow tie", shape("0,0 10,10 10,0 0,10"), "edgesCross"],
    ["a crossing made by the closing edge", shape("0,0 10,0 0,10 10,10"), "edgesCross"],
    ["an eight that crosses in a corner", shape("0,0 5,5 10,10 10,0 5,5 0,10"), "edgesCross"],
    ["an edge that runs back along itself", shape("0,0 10,0 5,0 5,5"), "edgesCross"],
    ["a hole across the boundary", shape(SQUARE, "8,4 12,4 12,6"), "edgesCross"],
    ["a hole outside", shape(SQUARE, "12,4 14,4 14,6"), "strayHole"],
    ["a hole in a hole", shape(SQUARE, "1,1 9,1 9,9 1,9", "4,4 6,4 6,6"), "strayHole"],
    ["a hole as large as the whole", shape(SQUARE, SQUARE), "noArea"],
  ])("that is %s is judged rightly", (_, drawn, problem) => {
    expect(shapeProblem(drawn)).toBe(problem);
  });

  test("may have 10,000 points and no more", () => {
    expect(shapeProblem(star(Array(10_000).fill(20)))).toBeNull();
    expect(shapeProblem(star(Array(10_001).fill(20)))).toBe("tooManyPoints:10000");
  });

  test("has exactly those crossing edges that comparing every pair finds", () => {
    const meet = ([a, b], [c, d]) => {
      const slant = (b.lng - a.lng) * (d.lat - c.lat) - (b.lat - a.lat) * (d.lng - c.lng);
      const along = (from, to) =>
        ((c.lng - a.lng) * (to.lat - from.lat) - (c.lat - a.lat) * (to.lng - from.lng)) / slant;
      return [along(a, b), along(c, d)].every((share) => share > 1e-9 && share < 1 - 1e-9);
    };
    const { polygon: onCircle } = star(Array(23).fill(20));
    fc.assert(
      fc.property(fc.shuffledSubarray(onCircle, { minLength: 3 }), (points) => {
        const edges = edgesOf(points);
        const expected = edges.filter((one) => edges.some((other) => meet(one, other)));
        expect(
          new Set(
            crossings([points], Infinity)
              .flat()
              .map(({ edge }) => edge),
          ),
        ).toEqual(new Set(expected));
      }),
      { seed: 11 },
    );
  });
});

describe("area, centre and containment", () => {
  const holed = shape(SQUARE, "5,2 9,2 9,8 5,8");

  test("a square kilometre is 100 hectares, whichever way it is drawn", () => {
    const [north, east] = [53 + 1 / 111.28, 10 + 1 / 67.13];
    const polygon = [
      { lat: 53, lng: 10 },
      { lat: 53, lng: east },
      { lat: north, lng: east },
      { lat: north, lng: 10 },
    ];
    expect(hectaresOf({ polygon, holes: [] })).toBeCloseTo(100, 0);
    expect(hectaresOf({ polygon: polygon.toReversed(), holes: [] })).toBeCloseTo(100, 0);
  });

  test("a hole takes its share of the area, shifts the centre and is outside", () => {
    expect(hectaresOf(holed) / hectaresOf(shape(SQUARE))).toBeCloseTo(0.76, 4);
    expect(centreOf(holed).lng).toBeCloseTo(at([(500 - 7 * 24) / 76, 5]).lng, 6);
    expect(ring("2,5 7,5 12,5").map((point) => contains(holed, point))).toEqual([true, false, false]);
  });

  test("a densely surveyed side does not pull the centre", () => {
    const { lat, lng } = centreOf(shape("0,0 1,0 2,0 3,0 4,0 5,0 10,0 10,10 0,10"));
    expect([lat, lng]).toEqual([expect.closeTo(at([5, 5]).lat, 9), expect.closeTo(at([5, 5]).lng, 9)]);
  });

  test("a point in two territories belongs to the smaller", () => {
    const small = shape("1,1 3,1 3,3 1,3");
    expect(territoryAt([shape(SQUARE), small], at([2, 2]))).toBe(small);
    expect(territoryAt([small], at([8, 8]))).toBeUndefined();
  });

  test("any star is valid and holds its inner point", () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 4, maxLength: 60 }).map(star), (drawn) => {
        expect(shapeProblem(drawn)).toBeNull();
        expect(contains(drawn, innerPoint(drawn))).toBe(true);
      }),
      { seed: 11 },
    );
  });
});
