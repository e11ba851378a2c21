import { createTelemetryEngine } from "@/telemetry/engine";
import { matchWithin, START_MS, toTimeMs } from "@/test/telemetry/builders";

const GRAVITY_MPS2 = 9.81;

/** Adds samples that alternate around gravity, so that their variance is `deviationMps2` squared. */
function addVibration(engine, { startS = 0, durationS, deviationMps2, intervalMs = 100 }) {
  for (let index = 0; index * intervalMs <= durationS * 1000; index += 1) {
    const sensorTimeMs = startS * 1000 + index * intervalMs;
    const magnitudeMps2 = GRAVITY_MPS2 + (index % 2 === 0 ? deviationMps2 : -deviationMps2);
    engine.addMotionSample({ sensorTimeMs, magnitudeMps2 }, START_MS + sensorTimeMs);
  }
}

test.each([
  [0, 100],
  [0.5, 75],
  [3, 0],
])("a deviation of %d m/s² scores %d", (deviationMps2, expectedScore) => {
  const engine = createTelemetryEngine(START_MS);
  addVibration(engine, { durationS: 10, deviationMps2 });
  expect(engine.getReadings(toTimeMs(10)).smoothness).toEqual(matchWithin(expectedScore, 0.1));
});

test.each([20, 200])("the window is 5 s at a sample interval of %i ms", (intervalMs) => {
  const engine = createTelemetryEngine(START_MS);
  addVibration(engine, { durationS: 10, deviationMps2: 0.8, intervalMs });
  addVibration(engine, { startS: 10, durationS: 2.5, deviationMps2: 0, intervalMs });
  expect(engine.getReadings(toTimeMs(12.5)).smoothness).toEqual(matchWithin(68, 2));
});

test("the readout is null once the sensor has paused", () => {
  const engine = createTelemetryEngine(START_MS);
  addVibration(engine, { durationS: 10, deviationMps2: 0.5 });
  expect(engine.getReadings(toTimeMs(16)).smoothness).toBeNull();
});

test("time without samples is left out of the average", () => {
  const engine = createTelemetryEngine(START_MS);
  addVibration(engine, { durationS: 60, deviationMps2: 0 });
  addVibration(engine, { startS: 3000, durationS: 20, deviationMps2: 3 });
  expect(engine.getSmoothnessTotals().measuredDurationS).toBeCloseTo(80);
  expect(engine.summarize(toTimeMs(4000)).summary.avgSmoothness).toBeCloseTo(75);
});

test("stored totals continue after Resume", () => {
  const engine = createTelemetryEngine(START_MS, { measuredDurationS: 30, weightedScoreSum: 1500 });
  addVibration(engine, { durationS: 30, deviationMps2: 0 });
  expect(engine.summarize(toTimeMs(60)).summary.avgSmoothness).toBeCloseTo(75);
});

test("an invalid sample is ignored", () => {
  const engine = createTelemetryEngine(START_MS);
  addVibration(engine, { durationS: 10, deviationMps2: 0 });
  engine.addMotionSample({ sensorTimeMs: 10_100, magnitudeMps2: Number.NaN }, toTimeMs(10.1));
  expect(engine.getReadings(toTimeMs(11)).smoothness).toBeCloseTo(100);
});
