import {
  getCursor,
  getCursorMsAt,
  getInitialCursorMs,
  stepCursorMs,
} from "@/graphics/profileCursor";
import { buildProfilePlot } from "@/graphics/profilePlot";
import { convertAltitude } from "@/utils/units";
import { createSegments, HOUR_MS, MINUTE_MS } from "./fixtures";

const RANGE = { startMs: 0, endMs: HOUR_MS };

/** Takes [minute, altitude, isAfterGap] triples. */
function createProfile(points) {
  return points.map(([minute, altitudeM, isAfterGap = false]) => ({
    timeMs: minute * MINUTE_MS,
    altitudeM,
    speedMps: null,
    isAfterGap,
  }));
}

function buildPlot(points, options = {}) {
  return buildProfilePlot(createProfile(points), {
    quantity: "altitudeM",
    unitFactor: 1,
    tickIntervalCount: 2,
    range: RANGE,
    spans: createSegments([
      ["climb", 30],
      ["cruise", 30],
    ]),
    width: 60,
    height: 100,
    ...options,
  });
}

describe("buildProfilePlot", () => {
  test("changes color where the phase changes between two points", () => {
    const plot = buildPlot([
      [0, 0],
      [60, 10_000],
    ]);
    expect(plot.measuredPaths).toEqual([
      { phase: "climb", path: "M0,100L30,50" },
      { phase: "cruise", path: "M30,50L60,0" },
    ]);
  });

  test.each([
    ["a signal gap", [[50, 10_000, true]]],
    [
      "fixes without altitude",
      [
        [30, null],
        [50, 10_000],
      ],
    ],
  ])("dashes the line across %s", (_cause, laterPoints) => {
    expect(buildPlot([[0, 0], [10, 5000], ...laterPoints]).gapPath).toBe("M10,50L50,0");
  });

  test("has round ticks in the user's unit", () => {
    const unitFactor = convertAltitude(1, "ft");
    const { tickValues } = buildPlot([[0, 11_582]], { unitFactor });
    expect(tickValues.map((value) => Math.round(value * unitFactor))).toEqual([0, 20_000, 40_000]);
  });

  test("keeps an altitude below sea level inside the plot", () => {
    expect(buildPlot([[0, -40]]).getY(-40)).toBe(100);
  });

  test("returns null for a quantity that was never measured", () => {
    expect(buildPlot([[0, 100]], { quantity: "speedMps" })).toBeNull();
  });
});

describe("the profile cursor", () => {
  const moments = [{ timeMs: 31 * MINUTE_MS }];

  test("starts at the highest point of a flight without moments", () => {
    const profile = createProfile([
      [0, 0],
      [25, 9000],
      [60, 0],
    ]);
    expect(getInitialCursorMs(profile, [], RANGE)).toBe(25 * MINUTE_MS);
  });

  test.each([
    [5, null],
    [15, "climb"],
    [35, "unknown"],
  ])("at minute %i has the phase %s", (minute, expectedPhase) => {
    const profile = createProfile([
      [0, 0],
      [20, 5000],
      [50, 9000, true],
    ]);
    const segments = createSegments(
      [
        ["climb", 10],
        ["unknown", 30],
      ],
      10 * MINUTE_MS
    );
    expect(getCursor(minute * MINUTE_MS, profile, segments, []).phase).toBe(expectedPhase);
  });

  test("snaps to a moment within reach", () => {
    expect(getCursorMsAt(150, 300, moments, RANGE)).toBe(31 * MINUTE_MS);
  });

  test("stops at the ends when the finger leaves the plot", () => {
    expect([-50, 900].map((x) => getCursorMsAt(x, 300, moments, RANGE))).toEqual([0, HOUR_MS]);
  });

  test("stops at a moment that a step would pass", () => {
    expect(stepCursorMs(30 * MINUTE_MS, 1, moments, RANGE)).toBe(31 * MINUTE_MS);
  });

  test("steps back from a moment by a twentieth of the flight", () => {
    expect(stepCursorMs(31 * MINUTE_MS, -1, moments, RANGE)).toBe(28 * MINUTE_MS);
  });
});
