import {
  buildFixes,
  changeFixes,
  changeFixesFrom,
  DEPARTURE,
  MID_CRUISE_S,
  recordFixes,
  START_MS,
  toTimeMs,
} from "@/test/telemetry/builders";

const FIXES = buildFixes();
const CLEAN = recordFixes(FIXES);

test("accepts every fix of a clean flight", () => {
  expect(CLEAN.rejectedCount).toBe(0);
});

test.each([
  ["an accuracy over 50 m", { accuracyM: 50.1 }],
  ["no accuracy", { accuracyM: null }],
  ["zero accuracy", { accuracyM: 0 }],
  ["a negative accuracy", { accuracyM: -1 }],
  ["a latitude out of range", { latitudeDeg: 91 }],
  ["a longitude out of range", { longitudeDeg: -181 }],
  ["a NaN latitude", { latitudeDeg: Number.NaN }],
  ["the position (0, 0)", { latitudeDeg: 0, longitudeDeg: 0 }],
  ["an infinite time", { fixTimeMs: Number.POSITIVE_INFINITY }],
  ["a time over 30 s before the start", { fixTimeMs: START_MS - 30_001 }],
  ["a time over 30 s after its arrival", { fixTimeMs: START_MS + 30_001 }],
])("rejects a fix with %s", (_description, changes) => {
  expect(recordFixes([{ ...FIXES[0], ...changes }]).points[0].isAccepted).toBe(false);
});

test("accepts an accuracy of exactly 50 m", () => {
  expect(recordFixes([{ ...FIXES[0], accuracyM: 50 }]).rejectedCount).toBe(0);
});

test("rejects a fix that is not later than the previous one", () => {
  const { points } = recordFixes([FIXES[0], FIXES[1], FIXES[1]]);
  expect(points.map((point) => point.isAccepted)).toEqual([true, true, false]);
});

test("rejects a position that implies over 350 m/s, and only that one", () => {
  const { points } = recordFixes(changeFixes(FIXES, MID_CRUISE_S, 1, { latitudeDeg: 45.01 }));
  const rejectedTimes = points.filter((point) => !point.isAccepted).map((point) => point.timeMs);
  expect(rejectedTimes).toEqual([toTimeMs(MID_CRUISE_S)]);
});

test("stores a negative speed or heading as null", () => {
  const { points } = recordFixes([{ ...FIXES[0], speedMps: -1, headingDeg: -1 }]);
  expect(points[0]).toMatchObject({ isAccepted: true, speedMps: null, headingDeg: null });
});

describe("above 350 m/s", () => {
  const jetStreamFixes = buildFixes([...DEPARTURE, [200, 375, 8400], [300, 375, 8400]]);

  test("accepts a flight whose receiver confirms the speed", () => {
    const { rejectedCount, summary } = recordFixes(jetStreamFixes);
    expect(rejectedCount).toBe(0);
    expect(summary.maxSpeedMps).toBe(375);
  });

  test("accepts a flight whose receiver reports no speed", () => {
    const fixes = changeFixesFrom(jetStreamFixes, 0, { speedMps: null });
    expect(recordFixes(fixes).rejectedCount).toBe(0);
  });

  test("costs four fixes when a receiver without a speed starts there", () => {
    const fixes = changeFixesFrom(jetStreamFixes, 0, { speedMps: null }).slice(1200);
    expect(recordFixes(fixes, toTimeMs(1200)).rejectedCount).toBe(4);
  });

  test("rejects positions that the receiver's speed does not explain", () => {
    const fixes = changeFixesFrom(jetStreamFixes, 1200, { speedMps: 230 });
    expect(recordFixes(fixes).rejectedCount).toBe(301);
  });
});

describe("a wrong first position", () => {
  const result = recordFixes(changeFixes(FIXES, 0, 1, { latitudeDeg: -33, longitudeDeg: 151 }));

  test("costs four fixes", () => {
    expect(result.rejectedCount).toBe(4);
  });

  test("adds no distance", () => {
    expect(result.summary.distanceM).toBe(CLEAN.summary.distanceM);
  });

  test("is reported by the sample that corrects it", () => {
    expect(result.samples.findIndex((sample) => sample.isRelocation)).toBe(1);
  });
});

test("rejects old fixes that are delivered again, however many agree", () => {
  const repeatedFixes = FIXES.slice(80, 100).map((fix) => ({ ...fix, receivedMs: toTimeMs(100) }));
  expect(recordFixes([...FIXES.slice(0, 101), ...repeatedFixes]).rejectedCount).toBe(20);
});
