import fc from "fast-check";
import { placeLabels } from "@/graphics/map/endpointLabels";
import {
  createProjection,
  fitMapView,
  getMetersPerPixel,
  getScreenHeadingDeg,
} from "@/graphics/map/mapView";
import { buildRoute, getPositionAt, listRoutePositions } from "@/graphics/map/route";
import { getScaleBar } from "@/graphics/map/scaleBar";
import { createTrace, HOUR_MS, MAP_SIZE } from "../fixtures";

function fitTrace(trace) {
  return fitMapView(listRoutePositions(trace), MAP_SIZE);
}

function isInsideMap({ x, y }) {
  return x > 0 && x < MAP_SIZE.width && y > 0 && y < MAP_SIZE.height;
}

test("a route across the antimeridian runs from left to right without a jump", () => {
  const trace = createTrace([170, 178, -178, -170].map((longitudeDeg) => [longitudeDeg, 10]));
  const xValues = buildRoute(trace, [], fitTrace(trace)).points.map(({ x }) => x);
  expect(xValues).toEqual([...xValues].sort((first, second) => first - second));
  expect(xValues[3] - xValues[0]).toBeGreaterThan(MAP_SIZE.width * 0.7);
});

test("a gap between opposite meridians passes over the pole", () => {
  const trace = createTrace(
    [
      [10, 70],
      [-170, 70],
    ],
    true
  );
  expect(getPositionAt(trace, HOUR_MS / 2).latitudeDeg).toBeCloseTo(90);
});

test("any route, with its gaps, lies inside the map", () => {
  const coordinates = fc.tuple(
    fc.integer({ min: -180, max: 180 }),
    fc.integer({ min: -90, max: 90 })
  );
  fc.assert(
    fc.property(fc.array(coordinates, { minLength: 1, maxLength: 2 }), (coordinateList) => {
      const trace = createTrace(coordinateList, true);
      const { points } = buildRoute(trace, [], fitTrace(trace));
      expect(points.filter((point) => !isInsideMap(point))).toEqual([]);
    }),
    { seed: 6, numRuns: 300 }
  );
});

test("a single point is centered in a view of its region", () => {
  const trace = createTrace([[4.76, 52.31]]);
  const view = fitTrace(trace);
  const { x, y } = createProjection(view)(trace[0]);
  expect(Math.hypot(x - MAP_SIZE.width / 2, y - MAP_SIZE.height / 2)).toBeLessThan(6);
  expect(getMetersPerPixel(view)).toBeGreaterThan(2000);
});

test("a 2 km taxi gets a scale bar of 500 m", () => {
  const view = fitTrace(
    createTrace([
      [0, 0],
      [0.018, 0],
    ])
  );
  expect(getScaleBar(view, 1 / 1000).distance).toBe(0.5);
});

test("a growing route seldom changes the view", () => {
  const viewKeys = Array.from({ length: 600 }, (_value, second) => {
    const endLongitudeDeg = 10 + second * 0.002;
    const trace = createTrace([0, endLongitudeDeg].map((longitudeDeg) => [longitudeDeg, 40]));
    return JSON.stringify(fitTrace(trace));
  });
  expect(new Set(viewKeys).size).toBeLessThan(10);
});

test("north slants toward the pole at the eastern edge of the map", () => {
  const trace = createTrace([-30, 30].map((longitudeDeg) => [longitudeDeg, 60]));
  expect(getScreenHeadingDeg(fitTrace(trace), trace[1], 0)).toBeCloseTo(-26.5, -0.5);
});

test("a label takes the side of its endpoint that the route leaves free", () => {
  const anchor = { x: 180, y: 100 };
  const routePoints = [0, 20, 40, 60].map((offset) => ({ x: anchor.x + offset, y: anchor.y }));
  const [{ box }] = placeLabels([{ text: "Oslo", anchor }], routePoints, MAP_SIZE);
  expect(box.x + box.width).toBeLessThan(anchor.x);
});

test("the labels of a round trip take different sides", () => {
  const label = { text: "Amsterdam", anchor: { x: 180, y: 100 } };
  const [first, second] = placeLabels([label, label], [], MAP_SIZE);
  expect(second.box.x + second.box.width).toBeLessThan(first.box.x);
});
