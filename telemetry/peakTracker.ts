import { RECORD_INTERVAL_MS, RECORD_WINDOW_MS } from "@/telemetry/thresholds";

/** The greatest median over about a minute, which a few bad values cannot raise. */
export interface PeakTracker {
  addValue: (value: number | null, timeMs: number, isAirborne: boolean) => void;
  /** Ignores the ground, where reception is worst, once there is a peak in the air. */
  getPeak: () => number | null;
  /** Call when the time in the air turns out to have been a receiver fault. */
  discardAirbornePeak: () => void;
}

/** The lower of the two middle values when the count is even. */
function computeMedian(values: readonly number[]): number | null {
  return Float64Array.from(values).sort()[Math.floor((values.length - 1) / 2)] ?? null;
}

export function createPeakTracker(minValueCount: number): PeakTracker {
  const values: number[] = [];
  const timesMs: number[] = [];
  let nextTimeMs = Number.NEGATIVE_INFINITY;
  let groundPeak: number | null = null;
  let airbornePeak: number | null = null;

  /** Sorting is skipped unless most values exceed `peak`, which is rare. */
  function raisePeak(peak: number | null): number | null {
    const isExceeded =
      peak === null || values.filter((value) => value > peak).length > values.length / 2;
    return isExceeded ? computeMedian(values) : peak;
  }

  return {
    getPeak: () => airbornePeak ?? groundPeak ?? computeMedian(values),

    discardAirbornePeak() {
      airbornePeak = null;
    },

    addValue(value, timeMs, isAirborne) {
      if (value === null || timeMs < nextTimeMs) {
        return;
      }
      nextTimeMs = timeMs + RECORD_INTERVAL_MS;
      values.push(value);
      timesMs.push(timeMs);
      while (values.length > minValueCount && timeMs - (timesMs[0] ?? timeMs) > RECORD_WINDOW_MS) {
        values.shift();
        timesMs.shift();
      }
      if (values.length < minValueCount) {
        return;
      }
      if (isAirborne) {
        airbornePeak = raisePeak(airbornePeak);
      } else {
        groundPeak = raisePeak(groundPeak);
      }
    },
  };
}
