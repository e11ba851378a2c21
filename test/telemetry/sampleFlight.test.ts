import { createTelemetryEngine } from "@/telemetry/engine";
import { computeDistanceM } from "@/telemetry/geodesy";
import {
  createSampleFixes,
  createSampleMotionSamples,
  SAMPLE_DURATION_S,
} from "@/telemetry/sampleFlight";
import { FULL_SEQUENCE, recordFixes, START_MS, toTimeMs } from "@/test/telemetry/builders";

const ROME_FIUMICINO = { latitudeDeg: 41.8, longitudeDeg: 12.239 };
const FIXES = createSampleFixes(START_MS);
const RESULT = recordFixes(FIXES);

function measureSmoothness(startS) {
  const engine = createTelemetryEngine(START_MS);
  for (let elapsedS = startS; elapsedS < startS + 10; elapsedS += 1) {
    for (const sample of createSampleMotionSamples(elapsedS)) {
      engine.addMotionSample(sample, toTimeMs(elapsedS));
    }
  }
  return engine.getReadings(toTimeMs(startS + 10)).smoothness;
}

test.each(["liveSegments", "segments"])("%s are exactly taxi to landing", (key) => {
  expect(RESULT[key].map((segment) => segment.phase)).toEqual(FULL_SEQUENCE.slice(0, -1));
});

test("lasts 90 minutes", () => {
  expect([SAMPLE_DURATION_S, RESULT.summary.durationS]).toEqual([5400, 5400]);
});

test("ends at the airport of its destination label", () => {
  expect(computeDistanceM(FIXES.at(-1), ROME_FIUMICINO)).toBeLessThan(2000);
});

test("is rougher on the takeoff roll than in cruise", () => {
  expect(measureSmoothness(450)).toBeLessThan(70);
  expect(measureSmoothness(1800)).toBeGreaterThan(90);
});
