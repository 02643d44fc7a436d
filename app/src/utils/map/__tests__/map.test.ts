import { shapeProblem } from "@waidkreis/contracts/rules/polygon";
import { getDistance } from "geolib";
import { cornersOf, withCornerOnNearestEdge, withoutCorner } from "../boundary-edits";
import { indexPins } from "../clusters";
import { readCoordinates, writeCoordinates } from "../coordinates";
import { boundsInView, framing, gridStep, holding, offsetOf, pointAt, within, ZOOM } from "../projection";

const HEATH = { lat: 52.95, lng: 10.2 };
const PHONE = { width: 390, height: 700 };
const near = (east, north) => ({ lat: HEATH.lat + north / 100, lng: HEATH.lng + east / 100 });

describe("typed coordinates", () => {
  test.each([
    writeCoordinates(HEATH),
    "52.95,10.2",
    "(52.95 10.2)",
    "52,95 10,2",
    "52,95, 10,2",
    "52,95,10,2",
    "52,95° N; 10,2° O",
    `52°57'00.0"N 10°12'00.0"E`,
    "N 52° 57.000 E 010° 12.000",
    "10°12′ o 52°57′ n",
  ])("%s is read", (typed) => {
    expect(readCoordinates(typed)).toEqual({ lat: expect.closeTo(52.95, 9), lng: expect.closeTo(10.2, 9) });
  });

  test("south and west are negative, also below one degree", () => {
    expect(readCoordinates("0°30' S 0°15' W")).toEqual({ lat: -0.5, lng: -0.25 });
    expect(readCoordinates("-0 30, -0 15")).toEqual({ lat: -0.5, lng: -0.25 });
  });

  test.each([
    "",
    "52.95",
    "Soltau",
    "95, 10",
    "32U 580612 5867380",
    "52 95 10 20",
    "52.95 N 10.2 N",
    "52.9 10.2 53.1 10.4",
  ])("%s is refused, not guessed at", (typed) => expect(readCoordinates(typed)).toBeUndefined());
});

describe("the camera", () => {
  test("keeps a point under the finger through a zoom", () => {
    expect(offsetOf(holding(HEATH, { x: 80, y: -200 }, 16.4), HEATH)).toEqual({
      x: expect.closeTo(80),
      y: expect.closeTo(-200),
    });
  });

  test("frames all points, and a single one from a sensible height", () => {
    const points = [near(-4, 1), near(9, -7), near(0, 3)];
    expect(points.filter((point) => within(boundsInView(framing(points, PHONE), PHONE), point))).toEqual(points);
    expect(framing([HEATH], PHONE).zoom).toBe(ZOOM.closeUp);
  });

  test("keeps the padding between the outermost point and the edge", () => {
    const points = [near(-4, 0), near(4, 0)];
    expect(offsetOf(framing(points, PHONE, 0, 76), points[1]).x).toBeCloseTo(PHONE.width / 2 - 76);
  });

  test.each([9, 12.3, 15, 18])("has a scale bar true to one percent at zoom %d", (zoom) => {
    const camera = { ...HEATH, zoom };
    const { metres, pixels } = gridStep(camera);
    expect(Math.abs(getDistance(HEATH, pointAt(camera, { x: pixels, y: 0 }), 0.01) / metres - 1)).toBeLessThan(0.01);
  });
});

test("a cluster shows a taken stand's badge, and leaves the selected pin out", () => {
  const badge = { icon: "account", color: "attention" };
  const pins = [{}, { badge }, { selected: true }].map((more, index) => ({
    id: String(index),
    ...near(index / 50, 0),
    ...more,
  }));
  expect(indexPins(pins, true)([10, 52, 11, 54], 12)).toMatchObject({
    singles: [{ id: "2" }],
    clusters: [{ count: 2, badge }],
  });
});

describe("editing a boundary", () => {
  const shape = {
    polygon: [near(0, 0), near(9, 0), near(9, 9), near(0, 9)],
    holes: [[near(4, 4), near(5, 4), near(5, 5)]],
  };

  test("a tap beside the closing edge adds a point there", () => {
    expect(withCornerOnNearestEdge(shape, near(-1, 4))).toEqual({ ...shape, polygon: [...shape.polygon, near(-1, 4)] });
  });

  test("a tap beyond an acute corner adds a point without crossing edges", () => {
    const wedge = { polygon: [near(0, 0), near(10, -2), near(10, 2)], holes: [] };
    const taps = [-3, -2, -1, 1, 2, 3].map((offset) => near(-1, offset));
    expect(taps.filter((tap) => shapeProblem(withCornerOnNearestEdge(wedge, tap)))).toEqual([]);
  });

  test("a hole goes with its third-last point", () => {
    expect(withoutCorner(shape, cornersOf(shape).at(-1))).toEqual({ ...shape, holes: [] });
  });
});
