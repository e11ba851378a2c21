import { createTelemetryEngine } from "@/telemetry/engine";
import {
  buildFixes,
  changeFixesFrom,
  END_S,
  FLIGHT,
  LIFTOFF_S,
  MID_CRUISE_S,
  matchWithin,
  recordFixes,
  removeFixes,
  START_MS,
  TOUCHDOWN_S,
  toElapsedS,
  toTimeMs,
} from "@/test/telemetry/builders";

const FIXES = buildFixes();
const AIR_TIME_S = TOUCHDOWN_S - LIFTOFF_S;

test("a flight without an accepted fix has a duration and no measured value", () => {
  const { summary, segments } = recordFixes(changeFixesFrom(FIXES, 0, { accuracyM: 300 }));
  expect(segments).toEqual([]);
  expect(summary).toEqual({
    durationS: END_S,
    airTimeS: null,
    distanceM: 0,
    maxSpeedMps: null,
    maxAltitudeM: null,
    avgSmoothness: null,
    gpsCoverageRatio: 0,
  });
});

test("GPS coverage leaves out the time with a stale fix", () => {
  const { summary } = recordFixes(removeFixes(FIXES, 1001, 1680));
  expect(summary.gpsCoverageRatio).toBeCloseTo(1 - 650 / END_S);
});

test("summarizing leaves the engine able to go on", () => {
  const engine = createTelemetryEngine(START_MS);
  for (const fix of FIXES) {
    engine.addFix(fix);
    engine.summarize(fix.fixTimeMs + 60_000);
  }
  const { summary, segments } = recordFixes(FIXES);
  expect(engine.summarize(toTimeMs(END_S))).toEqual({ summary, segments });
});

describe("air time", () => {
  test("runs from takeoff to touchdown", () => {
    expect(recordFixes(FIXES).summary.airTimeS).toEqual(matchWithin(AIR_TIME_S, 25));
  });

  test("is estimated from the distance when a long gap hides the landing", () => {
    const fixes = buildFixes([...FLIGHT, [7200, 0, 0]]);
    const { summary } = recordFixes(removeFixes(fixes, MID_CRUISE_S, fixes.length - 120));
    expect(summary.airTimeS).toEqual(matchWithin(AIR_TIME_S, 300));
  });

  test("is estimated when a gap hides the whole flight", () => {
    const { summary } = recordFixes(removeFixes(FIXES, 200, TOUCHDOWN_S + 60));
    expect(summary.airTimeS).toEqual(matchWithin(AIR_TIME_S, 300));
  });
});

describe("arrival", () => {
  const WALK = [
    [10, 1.3, 0],
    [900, 1.3, 0],
  ];
  const CITY_RIDE = [
    [20, 14, 0],
    [1200, 14, 0],
    [20, 0, 0],
  ];

  function getArrivalS(fixes) {
    return toElapsedS(recordFixes(fixes).readings.arrivedAtMs);
  }

  test("is null, like the landing, while in the air", () => {
    const { readings } = recordFixes(FIXES.slice(0, MID_CRUISE_S));
    expect(readings).toMatchObject({ landedAtMs: null, arrivedAtMs: null });
  });

  test.each([
    ["waiting", [[2000, 0, 0]]],
    ["a walk and a car ride", [...WALK, ...CITY_RIDE]],
    ["a car ride that starts within minutes", [[200, 0, 0], ...CITY_RIDE]],
    [
      "a train ride that starts within minutes",
      [
        [300, 0, 0],
        [60, 45, 0],
        [600, 45, 0],
      ],
    ],
  ])("is the end of the taxi when followed by %s", (_description, legs) => {
    expect(getArrivalS(buildFixes([...FLIGHT, ...legs]))).toEqual(matchWithin(END_S, 10));
  });

  test("includes the taxi after a wait for the stand", () => {
    const legs = [...FLIGHT, [400, 0, 0], [10, 6, 0], [90, 6, 0], [5, 0, 0], ...WALK];
    expect(getArrivalS(buildFixes(legs))).toEqual(matchWithin(END_S + 505, 10));
  });

  test("excludes a ride that follows a signal gap in the terminal", () => {
    const fixes = buildFixes([...FLIGHT, ...WALK, ...CITY_RIDE]);
    expect(getArrivalS(removeFixes(fixes, END_S, END_S + 1000))).toEqual(matchWithin(END_S, 10));
  });
});
