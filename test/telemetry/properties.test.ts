import {
  array,
  assert,
  constantFrom,
  double,
  integer,
  oneof,
  option,
  property,
  record,
} from "fast-check";
import { createTelemetryEngine } from "@/telemetry/engine";
import {
  buildFixes,
  changeFixes,
  END_S,
  HOUR_MS,
  recordFixes,
  removeFixes,
  START_MS,
  toTimeMs,
} from "@/test/telemetry/builders";

const OPTIONS = { seed: 20_260_502, numRuns: 40 };
const BASE_FIXES = buildFixes().filter((_fix, index) => index % 5 === 0);

const anyNumber = oneof(double(), constantFrom(Number.NaN, Number.POSITIVE_INFINITY, 0, -1));
const drawValue = (min, max) =>
  oneof(anyNumber, double({ min, max, noNaN: true }), integer({ min, max }));
const shiftMs = oneof(integer({ min: -60_000, max: 60_000 }), constantFrom(-HOUR_MS, HOUR_MS));

/** Overwrites, shifts in time or removes a range of fixes. */
const fault = record({
  startIndex: integer({ min: 0, max: BASE_FIXES.length }),
  count: oneof(integer({ min: 1, max: 8 }), integer({ min: 1, max: BASE_FIXES.length })),
  effect: oneof(
    record({ latitudeDeg: drawValue(-90, 90) }),
    record({ longitudeDeg: drawValue(-180, 180) }),
    record({ altitudeM: option(drawValue(-500, 20_000)) }),
    record({ mslAltitudeM: option(drawValue(-500, 20_000)) }),
    record({ speedMps: option(drawValue(0, 500)) }),
    record({ headingDeg: option(drawValue(0, 360)) }),
    record({ accuracyM: option(drawValue(0, 100)) }),
    record({ fixTimeMs: anyNumber }),
    record({ isAfterResume: constantFrom(true) }),
    record({ fixShiftMs: shiftMs, clockShiftMs: shiftMs }, { requiredKeys: [] }),
    record({ isRemoved: constantFrom(true) })
  ),
});

function applyFault(fixes, { startIndex, count, effect }) {
  const { isRemoved, fixShiftMs = 0, clockShiftMs = 0, ...changes } = effect;
  if (isRemoved) {
    return removeFixes(fixes, startIndex, startIndex + count);
  }
  return changeFixes(fixes, startIndex, count, (fix) => ({
    fixTimeMs: fix.fixTimeMs + fixShiftMs,
    receivedMs: fix.receivedMs + clockShiftMs,
    ...changes,
  }));
}

function checkFaultyTracks(checkTrack) {
  const track = array(fault, { maxLength: 25, size: "max" }).map((faults) =>
    faults.reduce(applyFault, BASE_FIXES)
  );
  assert(property(track, checkTrack), OPTIONS);
}

function listNumbers(value) {
  if (typeof value === "object" && value !== null) {
    return Object.values(value).flatMap(listNumbers);
  }
  return typeof value === "number" ? [value] : [];
}

/** Returns the engine's readings and segments after each fix. */
function listLiveStates(fixes) {
  const engine = createTelemetryEngine(START_MS);
  return fixes.map((fix) => {
    engine.addFix(fix);
    const clockMs = fix.receivedMs;
    return { ...engine.getReadings(clockMs), segments: engine.getSegments(clockMs) };
  });
}

function isAscending(values) {
  return values.every((value, index) => index === 0 || value >= values[index - 1]);
}

test("every output is a finite number or null", () => {
  checkFaultyTracks((fixes) => {
    const { summary, segments, samples, points } = recordFixes(fixes);
    const acceptedPoints = points.filter((point) => point.isAccepted);
    const numbers = listNumbers([
      summary,
      segments,
      samples,
      acceptedPoints,
      listLiveStates(fixes),
    ]);
    expect(numbers.filter((value) => !Number.isFinite(value))).toEqual([]);
  });
});

test("distance never decreases", () => {
  checkFaultyTracks((fixes) => {
    expect(isAscending(listLiveStates(fixes).map((state) => state.distanceM))).toBe(true);
  });
});

test("stored times never decrease", () => {
  checkFaultyTracks((fixes) => {
    const timesMs = recordFixes(fixes).points.map((point) => point.timeMs);
    expect(isAscending([START_MS, ...timesMs])).toBe(true);
  });
});

test.each(["segments", "liveSegments"])("%s are contiguous and chronological", (key) => {
  checkFaultyTracks((fixes) => {
    const segments = recordFixes(fixes)[key];
    const startsMs = segments.map((segment) => segment.startMs);
    expect(segments.slice(0, -1).map((segment) => segment.endMs)).toEqual(startsMs.slice(1));
    expect(isAscending([START_MS, ...startsMs])).toBe(true);
  });
});

test("air time never exceeds the duration", () => {
  checkFaultyTracks((fixes) => {
    const { airTimeS, durationS } = recordFixes(fixes).summary;
    expect(airTimeS ?? 0).toBeLessThanOrEqual(durationS);
  });
});

test("the live segments do not depend on how often they are read", () => {
  checkFaultyTracks((fixes) => {
    expect(listLiveStates(fixes).at(-1)?.segments ?? []).toEqual(recordFixes(fixes).liveSegments);
  });
});

test("replaying the stored points rebuilds the same state", () => {
  checkFaultyTracks((fixes) => {
    const { engine: _original, ...expected } = recordFixes(fixes);
    const { engine: _replayed, ...actual } = recordFixes(expected.points);
    expect(actual).toEqual(expected);
  });
});

test("the exported values of the accepted points give the same samples and distance", () => {
  checkFaultyTracks((fixes) => {
    const { points, samples, summary } = recordFixes(fixes);
    const engine = createTelemetryEngine(START_MS);
    const restoredSamples = points
      .filter((point) => point.isAccepted)
      .map((point) =>
        engine.addAcceptedPoint({
          ...point,
          fixTimeMs: point.timeMs,
          receivedMs: point.timeMs,
          isAfterResume: false,
        })
      );
    expect(restoredSamples).toEqual(samples);
    expect(engine.summarize(toTimeMs(END_S)).summary.distanceM).toBe(summary.distanceM);
  });
});
