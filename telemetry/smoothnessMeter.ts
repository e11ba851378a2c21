import {
  MAX_ACCELERATION_MPS2,
  MAX_MOTION_INTERVAL_MS,
  MAX_SMOOTHNESS,
  MIN_SMOOTHNESS_SPAN_MS,
  SMOOTHNESS_VARIANCE_FACTOR,
  SMOOTHNESS_WINDOW_MS,
} from "@/telemetry/thresholds";
import type { SmoothnessTotals } from "@/types/flight";
import type { MotionSample } from "@/types/telemetry";

export interface SmoothnessMeter {
  addSample: (sample: MotionSample, clockMs: number) => void;
  /** Null unless the sensor is delivering samples at `clockMs`. */
  getScore: (clockMs: number) => number | null;
  getTotals: () => SmoothnessTotals;
}

function clampScore(score: number): number {
  return Math.min(Math.max(score, 0), MAX_SMOOTHNESS);
}

export function computeAverageSmoothness(totals: SmoothnessTotals): number | null {
  const { measuredDurationS, weightedScoreSum } = totals;
  return measuredDurationS > 0 ? clampScore(weightedScoreSum / measuredDurationS) : null;
}

export function createSmoothnessMeter(initialTotals?: SmoothnessTotals): SmoothnessMeter {
  let totals = initialTotals ?? { measuredDurationS: 0, weightedScoreSum: 0 };
  let samples: MotionSample[] = [];
  let magnitudeSum = 0;
  let squaredMagnitudeSum = 0;
  let score: number | null = null;
  let scoredUntilMs = 0;
  let latestClockMs = 0;

  function restartWindow(sensorTimeMs: number): void {
    samples = [];
    magnitudeSum = 0;
    squaredMagnitudeSum = 0;
    score = null;
    scoredUntilMs = sensorTimeMs;
  }

  function slideWindow(sample: MotionSample): void {
    samples.push(sample);
    magnitudeSum += sample.magnitudeMps2;
    squaredMagnitudeSum += sample.magnitudeMps2 ** 2;
    while (samples[0] && sample.sensorTimeMs - samples[0].sensorTimeMs >= SMOOTHNESS_WINDOW_MS) {
      magnitudeSum -= samples[0].magnitudeMps2;
      squaredMagnitudeSum -= samples[0].magnitudeMps2 ** 2;
      samples.shift();
    }
  }

  function updateScore(sensorTimeMs: number): void {
    // Subtracting the mean removes gravity.
    const variance = squaredMagnitudeSum / samples.length - (magnitudeSum / samples.length) ** 2;
    const durationS = (sensorTimeMs - scoredUntilMs) / 1000;
    score = clampScore(MAX_SMOOTHNESS - variance * SMOOTHNESS_VARIANCE_FACTOR);
    scoredUntilMs = sensorTimeMs;
    totals = {
      measuredDurationS: totals.measuredDurationS + durationS,
      weightedScoreSum: totals.weightedScoreSum + score * durationS,
    };
  }

  return {
    getTotals: () => totals,
    getScore: (clockMs) =>
      Math.abs(clockMs - latestClockMs) <= SMOOTHNESS_WINDOW_MS ? score : null,

    addSample(sample, clockMs) {
      const { sensorTimeMs, magnitudeMps2 } = sample;
      const intervalMs = sensorTimeMs - (samples.at(-1)?.sensorTimeMs ?? Number.NaN);
      const isValid =
        Number.isFinite(sensorTimeMs) &&
        magnitudeMps2 >= 0 &&
        magnitudeMps2 <= MAX_ACCELERATION_MPS2;
      if (!isValid || intervalMs === 0) {
        return;
      }
      if (!(intervalMs > 0 && intervalMs <= MAX_MOTION_INTERVAL_MS)) {
        restartWindow(sensorTimeMs);
      }
      slideWindow(sample);
      latestClockMs = clockMs;
      if (score !== null || sensorTimeMs - scoredUntilMs >= MIN_SMOOTHNESS_SPAN_MS) {
        updateScore(sensorTimeMs);
      }
    },
  };
}
