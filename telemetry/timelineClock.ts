import { CLOCK_TOLERANCE_MS, FIX_TIME_TOLERANCE_MS } from "@/telemetry/thresholds";

/**
 * Maps the device clock and the receiver's clock, either of which can jump, to the flight's
 * timeline. `timeMs` is on the timeline, `fixTimeMs` on the receiver's clock, and `receivedMs` and
 * `clockMs` on the device clock.
 */
export interface TimelineClock {
  /** Call first for each fix. */
  registerArrival: (receivedMs: number, fixTimeMs: number) => void;
  getLatestArrivalMs: () => number;
  convertFixTime: (fixTimeMs: number) => number;
  /** False for a cached fix and for one dated after the latest arrival. */
  isPlausible: (timeMs: number) => boolean;
  /** Dates `fixTimeMs` at the latest arrival, and later fix times accordingly. */
  alignFixTime: (fixTimeMs: number) => void;
  /** Removes a forward jump of both clocks. */
  removeJump: (jumpMs: number) => void;
  /** Returns `timeMs`, or the time of the previous call when that is later. */
  advanceTo: (timeMs: number) => number;
  convertClockTime: (clockMs: number) => number;
}

export function createTimelineClock(startedAtMs: number): TimelineClock {
  let fixOffsetMs = 0;
  let clockOffsetMs = 0;
  let latestTimeMs = startedAtMs;
  let latestReceivedMs = startedAtMs;
  let latestFixTimeMs = Number.NaN;
  // Readings of the device clock since the latest fix. They are not stored, so to keep a replay
  // identical they must not affect any point.
  let observedClockMs = startedAtMs;
  let observedSetbackMs = 0;

  /** A late delivery catches up with the device clock; after a clock change the lag persists. */
  function isClockAhead(receivedMs: number, fixTimeMs: number): boolean {
    const timeMs = fixTimeMs + fixOffsetMs;
    const fixIntervalMs = fixTimeMs - latestFixTimeMs;
    const lagChangeMs = Math.abs(receivedMs - latestReceivedMs - fixIntervalMs);
    return (
      receivedMs + clockOffsetMs - timeMs > CLOCK_TOLERANCE_MS &&
      timeMs > latestTimeMs &&
      lagChangeMs < Math.min(fixIntervalMs / 2, CLOCK_TOLERANCE_MS)
    );
  }

  return {
    registerArrival(receivedMs, fixTimeMs) {
      const isClockSetBack = receivedMs < latestReceivedMs - CLOCK_TOLERANCE_MS;
      if (isClockSetBack || isClockAhead(receivedMs, fixTimeMs)) {
        const timeMs = fixTimeMs + fixOffsetMs;
        clockOffsetMs = (timeMs > latestTimeMs ? timeMs : latestTimeMs) - receivedMs;
      }
      latestReceivedMs = receivedMs;
      latestFixTimeMs = fixTimeMs;
      observedClockMs = receivedMs;
      observedSetbackMs = 0;
    },

    getLatestArrivalMs: () => latestReceivedMs + clockOffsetMs,

    convertFixTime: (fixTimeMs) => fixTimeMs + fixOffsetMs,

    isPlausible: (timeMs) =>
      timeMs >= startedAtMs - FIX_TIME_TOLERANCE_MS &&
      timeMs <= latestReceivedMs + clockOffsetMs + FIX_TIME_TOLERANCE_MS,

    alignFixTime(fixTimeMs) {
      fixOffsetMs = latestReceivedMs + clockOffsetMs - fixTimeMs;
    },

    removeJump(jumpMs) {
      fixOffsetMs -= jumpMs;
      clockOffsetMs -= jumpMs;
    },

    advanceTo(timeMs) {
      latestTimeMs = Math.max(latestTimeMs, timeMs);
      return latestTimeMs;
    },

    convertClockTime(clockMs) {
      if (clockMs < observedClockMs - CLOCK_TOLERANCE_MS) {
        observedSetbackMs += observedClockMs - clockMs;
      }
      observedClockMs = clockMs;
      return Math.max(latestTimeMs, clockMs + clockOffsetMs + observedSetbackMs);
    },
  };
}
