import { GPS_LOST_MS } from "@/telemetry/thresholds";
import type { TrackPoint } from "@/types/telemetry";

export interface SignalGap {
  startMs: number;
  /** Null until the next accepted fix. */
  endMs: number | null;
}

/** Derives signal loss from the times of the points, because timers stop in the background. */
export interface SignalLog {
  addPoint: (point: TrackPoint) => void;
  /** The gaps that have ended. Only grows. */
  getClosedGaps: () => readonly SignalGap[];
  getLatestGapEndMs: () => number | null;
  /** The start of the gap that is open at `timeMs`, or null. */
  getOpenGapStartMs: (timeMs: number) => number | null;
  /** The time until `endTimeMs` during which the last accepted fix was current. */
  getCoveredMs: (endTimeMs: number) => number;
}

export function createSignalLog(): SignalLog {
  const closedGaps: SignalGap[] = [];
  let openGapStartMs: number | null = null;
  let latestTimeMs = Number.POSITIVE_INFINITY;
  let acceptedTimeMs = Number.POSITIVE_INFINITY;
  let coveredMs = 0;

  function getOpenGapStartMs(timeMs: number): number | null {
    const isLost = timeMs - latestTimeMs >= GPS_LOST_MS;
    return openGapStartMs ?? (isLost ? latestTimeMs + GPS_LOST_MS : null);
  }

  function getCoveredMs(endTimeMs: number): number {
    return coveredMs + Math.min(Math.max(endTimeMs - acceptedTimeMs, 0), GPS_LOST_MS);
  }

  return {
    getCoveredMs,
    getOpenGapStartMs,
    getClosedGaps: () => closedGaps,
    getLatestGapEndMs: () => closedGaps.at(-1)?.endMs ?? null,

    addPoint({ timeMs, isAccepted }) {
      openGapStartMs = getOpenGapStartMs(timeMs);
      latestTimeMs = timeMs;
      if (!isAccepted) {
        return;
      }
      if (openGapStartMs !== null && openGapStartMs < timeMs) {
        closedGaps.push({ startMs: openGapStartMs, endMs: timeMs });
      }
      openGapStartMs = null;
      coveredMs = getCoveredMs(timeMs);
      acceptedTimeMs = timeMs;
    },
  };
}
