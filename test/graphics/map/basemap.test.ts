import { geoAzimuthalEqualArea, geoContains } from "d3-geo";
import fc from "fast-check";
import { feature } from "topojson-client";
import topology from "world-atlas/countries-110m.json";
import { getAtlas } from "@/graphics/map/atlas";
import { buildBasemap } from "@/graphics/map/basemap";
import { fitMapView } from "@/graphics/map/mapView";
import { buildFilledPath, UNITS_PER_PIXEL } from "@/graphics/map/outlinePath";
import { toUnitVector } from "@/graphics/vector";
import { createTrace, MAP_SIZE } from "../fixtures";

const LAND = feature(topology, topology.objects.land);
const ARC_STEP_COUNT = 32;

/** Returns points along the arc around the origin from `start` to `end`. */
function flattenArc(start, end, isClockwise) {
  const startRad = Math.atan2(start[1], start[0]);
  const clockwiseRad = (Math.atan2(end[1], end[0]) - startRad + 2 * Math.PI) % (2 * Math.PI);
  const shortestRad = Math.min(clockwiseRad, 2 * Math.PI - clockwiseRad);
  const radius = Math.hypot(...end);
  return Array.from({ length: ARC_STEP_COUNT }, (_value, index) => {
    const angleRad =
      startRad + ((isClockwise ? 1 : -1) * shortestRad * (index + 1)) / ARC_STEP_COUNT;
    return [radius * Math.cos(angleRad), radius * Math.sin(angleRad)];
  });
}

function parseRings(path) {
  const rings: number[][][] = [];
  for (const [, command, parameters] of path.matchAll(/([MLA])([^MLAZ]+)/g)) {
    const numbers = parameters.split(" ").map(Number);
    const point = numbers.slice(-2).map((value) => value / UNITS_PER_PIXEL);
    if (command === "M") {
      rings.push([]);
    }
    const ring = rings.at(-1);
    ring.push(...(command === "A" ? flattenArc(ring.at(-1), point, numbers[4] === 1) : [point]));
  }
  return rings;
}

/** Applies the even-odd rule. */
function isFilled(rings, [x, y]) {
  const crossings = rings.flatMap((ring) =>
    ring.filter(([startX, startY], index) => {
      const [endX, endY] = ring[(index + 1) % ring.length];
      return (
        startY > y !== endY > y && x < startX + ((endX - startX) * (y - startY)) / (endY - startY)
      );
    })
  );
  return crossings.length % 2 === 1;
}

/** Returns the share of a grid of pixels whose fill agrees with d3's own test for land. */
function getAgreementRatio(longitudeDeg, latitudeDeg, scale) {
  const { x, y, z } = toUnitVector(longitudeDeg, latitudeDeg);
  const view = { ...MAP_SIZE, centerX: x, centerY: y, centerZ: z, scale, horizonChord: Math.SQRT2 };
  const rings = parseRings(buildFilledPath(getAtlas("110m").coastlines, view));
  const projection = geoAzimuthalEqualArea()
    .rotate([-longitudeDeg, -latitudeDeg])
    .scale(scale)
    .translate([0, 0]);
  const offsets = [-90, -54, -18, 18, 54, 90];
  const pixels = offsets.flatMap((pixelX) => offsets.map((pixelY) => [pixelX, pixelY]));
  const agreeing = pixels.filter(
    (pixel) => isFilled(rings, pixel) === geoContains(LAND, projection.invert(pixel))
  );
  return agreeing.length / pixels.length;
}

test.each([
  ["the antimeridian", 180, 65, 900],
  ["the North Pole", 0, 89.9, 200],
  ["the South Pole", 0, -89.9, 200],
  ["the middle of a continent", 90, 50, 3000],
  ["Argentina, whose antipode is in Asia", -62, -35, 100],
  ["Borneo, whose antipode is in South America", 114, 1, 100],
])("land and sea are right around %s", (_name, longitudeDeg, latitudeDeg, scale) => {
  expect(getAgreementRatio(longitudeDeg, latitudeDeg, scale)).toBeGreaterThan(0.9);
});

test("land and sea are right in any view", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -180, max: 180 }),
      fc.integer({ min: -89, max: 89 }),
      fc.constantFrom(100, 200, 600, 4000),
      (longitudeDeg, latitudeDeg, scale) => {
        expect(getAgreementRatio(longitudeDeg, latitudeDeg, scale)).toBeGreaterThan(0.9);
      }
    ),
    { seed: 6, numRuns: 8 }
  );
});

test.each([5, 15, 40, 140])("the land of a route of %i° is a small path", (lengthDeg) => {
  const trace = createTrace([0, lengthDeg].map((longitudeDeg) => [longitudeDeg, 52]));
  const { landPath } = buildBasemap(fitMapView(trace, MAP_SIZE));
  expect(landPath.length).toBeGreaterThan(500);
  expect(landPath.length).toBeLessThan(80_000);
});

test("a view of an airport has no land", () => {
  const trace = createTrace([4.75, 4.78].map((longitudeDeg) => [longitudeDeg, 52.3]));
  expect(buildBasemap(fitMapView(trace, MAP_SIZE))).toBeNull();
});
