import {
  buildFixes,
  changeFixes,
  changeFixesFrom,
  FLIGHT,
  FULL_SEQUENCE,
  LIFTOFF_S,
  listPhases,
  MID_CRUISE_S,
  matchWithin,
  recordFixes,
  removeFixes,
  TOUCHDOWN_S,
} from "@/test/telemetry/builders";

const FIXES = buildFixes();
const CLEAN = recordFixes(FIXES);
const CLIMB_RATE_MPS = 12;

describe("distance", () => {
  test("is the length of the path", () => {
    const pathLengthM = FIXES.reduce((totalM, fix) => totalM + fix.speedMps, 0);
    expect(CLEAN.summary.distanceM).toEqual(matchWithin(pathLengthM, 50));
  });

  test("is the same across the antimeridian", () => {
    const { summary } = recordFixes(buildFixes(FLIGHT, { longitudeDeg: 178 }));
    expect(summary.distanceM).toEqual(matchWithin(CLEAN.summary.distanceM, 1));
  });

  test("stays zero while a parked phone drifts", () => {
    const fixes = changeFixesFrom(buildFixes([[1800, 0, 0]]), 0, (_fix, index) => ({
      latitudeDeg: 45 + 0.0002 * Math.sin(index / 9),
    }));
    expect(recordFixes(fixes).summary.distanceM).toBe(0);
  });

  test("includes the straight line across a signal gap", () => {
    const { summary } = recordFixes(removeFixes(FIXES, 1200, 1800));
    expect(summary.distanceM).toEqual(matchWithin(CLEAN.summary.distanceM, 50));
  });

  test.each([
    ["taxiing", 150],
    ["taking off", LIFTOFF_S - 2],
    ["cruising", MID_CRUISE_S],
  ])("leaves out an excursion to a wrong position while %s", (_description, startIndex) => {
    const { summary } = recordFixes(changeFixes(FIXES, startIndex, 20, { latitudeDeg: 50 }));
    expect(summary.distanceM).toEqual(matchWithin(CLEAN.summary.distanceM, 3000));
  });

  test.each([
    ["parked", 20],
    ["climbing", 400],
  ])(
    "takes back a 2 km excursion that was slow enough to count while %s",
    (_description, startIndex) => {
      const { summary } = recordFixes(changeFixes(FIXES, startIndex, 10, { latitudeDeg: 45.018 }));
      expect(summary.distanceM).toEqual(matchWithin(CLEAN.summary.distanceM, 100));
    }
  );

  test("takes back a wrong position that was accepted after a signal gap", () => {
    const fixes = removeFixes(changeFixes(FIXES, 1400, 3, { latitudeDeg: 45.2 }), 1200, 1400);
    expect(recordFixes(fixes).summary.distanceM).toEqual(matchWithin(CLEAN.summary.distanceM, 100));
  });

  test("keeps an excursion in the air out of the samples", () => {
    const { samples } = recordFixes(changeFixes(FIXES, MID_CRUISE_S, 20, { latitudeDeg: 50 }));
    expect(Math.max(...samples.map((sample) => sample.latitudeDeg))).toBe(45);
  });
});

describe.each([
  ["speed", { speedMps: 420 }],
  ["speed of zero", { speedMps: 0 }],
  ["altitude", { altitudeM: 14_000 }],
  ["altitude out of range", { altitudeM: 33_000 }],
])("one bad %s", (_description, changes) => {
  test.each([0, 150, 600, MID_CRUISE_S, TOUCHDOWN_S - 30])(
    "at %i s sets no record and changes no phase",
    (index) => {
      const { summary, liveSegments } = recordFixes(changeFixes(FIXES, index, 1, changes));
      expect(summary).toMatchObject({ maxSpeedMps: 230, maxAltitudeM: 8500 });
      expect(listPhases(liveSegments)).toEqual(FULL_SEQUENCE);
    }
  );
});

test("replaces a spike by the previous value in the samples", () => {
  const fixes = changeFixes(FIXES, MID_CRUISE_S, 1, { speedMps: 20, altitudeM: 300 });
  expect(recordFixes(fixes).samples[MID_CRUISE_S]).toMatchObject({
    speedMps: 230,
    altitudeM: 8500,
  });
});

test("treats an altitude of exactly zero in cruise as missing", () => {
  const fixes = changeFixes(FIXES, MID_CRUISE_S, 300, { altitudeM: 0 });
  expect(recordFixes(fixes).samples[MID_CRUISE_S + 299].altitudeM).toBeNull();
});

describe.each([
  ["null", { speedMps: null, headingDeg: null }],
  ["zeros", { speedMps: 0, headingDeg: 0 }],
])("a receiver that reports speed and heading as %s", (_description, changes) => {
  const fixes = changeFixesFrom(FIXES, 0, changes);

  test("has both derived from its positions", () => {
    const { readings } = recordFixes(fixes.slice(0, MID_CRUISE_S));
    expect(readings.speedMps).toEqual(matchWithin(230, 0.1));
    expect(readings.headingDeg).toEqual(matchWithin(90, 0.1));
  });

  test("still sets a speed record", () => {
    expect(recordFixes(fixes).summary.maxSpeedMps).toEqual(matchWithin(230, 0.1));
  });
});

describe("a receiver without a speed", () => {
  const fixes = changeFixesFrom(FIXES, 0, { speedMps: null, headingDeg: null });
  const { latitudeDeg, longitudeDeg } = fixes[MID_CRUISE_S];
  const staleFixes = changeFixes(fixes, MID_CRUISE_S, 60, { latitudeDeg, longitudeDeg });

  test("keeps its last speed while it repeats a stale position", () => {
    const { readings } = recordFixes(staleFixes.slice(0, MID_CRUISE_S + 60));
    expect(readings.speedMps).toEqual(matchWithin(230, 0.1));
  });

  test("sets no speed record when it leaves a stale position", () => {
    expect(recordFixes(staleFixes).summary.maxSpeedMps).toEqual(matchWithin(230, 0.1));
  });

  test("raises the speed record by under 5% when its positions catch up a 10 s lag", () => {
    const laggingFixes = changeFixes(fixes, 1100, 400, (_fix, index) => ({
      longitudeDeg:
        fixes[index - Math.ceil(Math.min(index - 1100, 1500 - index, 40) / 4)].longitudeDeg,
    }));
    expect(recordFixes(laggingFixes).summary.maxSpeedMps).toBeLessThan(230 * 1.05);
  });

  test("sets a speed record when the signal ends soon after liftoff", () => {
    expect(recordFixes(fixes.slice(0, LIFTOFF_S + 120)).summary.maxSpeedMps).toBeGreaterThan(80);
  });
});

describe("vertical rate", () => {
  const climbFixes = FIXES.slice(0, 600);

  test("is the change in altitude over 10 s", () => {
    const { readings } = recordFixes(FIXES.slice(0, LIFTOFF_S + 6));
    expect(readings.verticalRateMps).toBeCloseTo(CLIMB_RATE_MPS / 2);
  });

  test("ignores the sea-level altitude, which is the one displayed", () => {
    const fixes = changeFixesFrom(climbFixes, 595, (fix) => ({ mslAltitudeM: fix.altitudeM - 45 }));
    const { readings } = recordFixes(fixes);
    expect(readings.verticalRateMps).toBeCloseTo(CLIMB_RATE_MPS);
    expect(readings.altitudeM).toBe(fixes[599].mslAltitudeM);
  });

  test("ignores a change of datum at Resume, also when the first fix is rejected", () => {
    const fixes = changeFixesFrom(climbFixes, 592, (fix, index) => ({
      altitudeM: fix.altitudeM + 45,
      isAfterResume: index === 592,
      accuracyM: index === 592 ? 200 : 8,
    }));
    expect(recordFixes(fixes).readings.verticalRateMps).toBeCloseTo(CLIMB_RATE_MPS);
  });
});
