import type { PhaseChange } from "@/telemetry/phases/phaseChange";
import type { PhaseDetector } from "@/telemetry/phases/phaseDetector";
import { buildSavedPhases } from "@/telemetry/phases/savedPhases";
import { buildSegments, closeSegments } from "@/telemetry/phases/segments";
import type { SignalGap, SignalLog } from "@/telemetry/signalLog";
import type { PhaseSegment } from "@/types/flight";
import type { LiveReadings } from "@/types/telemetry";

type PhaseReadings = Pick<LiveReadings, "phase" | "phaseStartMs" | "lastKnownPhase">;

/** Combines the detected phases with the signal gaps. */
export interface PhaseTimeline {
  getPhaseReadings: (timeMs: number) => PhaseReadings;
  /** Keeps its identity until it changes. */
  getLiveSegments: (timeMs: number) => readonly PhaseSegment[];
  buildSavedSegments: (endTimeMs: number) => PhaseSegment[];
}

interface LiveCache {
  changes: readonly PhaseChange[];
  closedGapCount: number;
  openGapStartMs: number | null;
  segments: readonly PhaseSegment[];
}

export function createPhaseTimeline(detector: PhaseDetector, signalLog: SignalLog): PhaseTimeline {
  let cache: LiveCache = { changes: [], closedGapCount: 0, openGapStartMs: null, segments: [] };

  function listGaps(timeMs: number, startIndex: number): readonly SignalGap[] {
    const startMs = signalLog.getOpenGapStartMs(timeMs);
    const closedGaps = signalLog.getClosedGaps().slice(startIndex);
    return startMs === null ? closedGaps : [...closedGaps, { startMs, endMs: null }];
  }

  /** Reuses the cached segments up to their last closed gap, unless a change was retracted. */
  function buildLiveSegments(changes: readonly PhaseChange[], timeMs: number): PhaseSegment[] {
    const isRetracted = changes[cache.changes.length - 1] !== cache.changes.at(-1);
    const settledGapCount = isRetracted ? 0 : cache.closedGapCount;
    const settledUntilMs =
      signalLog.getClosedGaps()[settledGapCount - 1]?.endMs ?? Number.NEGATIVE_INFINITY;
    const settledCount =
      cache.segments.findLastIndex(({ startMs }) => startMs < settledUntilMs) + 1;
    const phases = changes.map(({ phase, detectedMs }) => ({
      phase,
      startMs: Math.max(detectedMs, settledUntilMs),
    }));
    return cache.segments
      .slice(0, settledCount)
      .concat(buildSegments(phases, listGaps(timeMs, settledGapCount)));
  }

  return {
    getPhaseReadings(timeMs) {
      const change = detector.getChanges().at(-1);
      if (!change) {
        return { phase: null, phaseStartMs: null, lastKnownPhase: null };
      }
      const { phase, detectedMs } = change;
      const gapStartMs = signalLog.getOpenGapStartMs(timeMs);
      return {
        phase: gapStartMs === null ? phase : "unknown",
        phaseStartMs:
          gapStartMs ?? Math.max(detectedMs, signalLog.getLatestGapEndMs() ?? detectedMs),
        lastKnownPhase: phase,
      };
    },

    getLiveSegments(timeMs) {
      const changes = detector.getChanges();
      const closedGapCount = signalLog.getClosedGaps().length;
      const openGapStartMs = signalLog.getOpenGapStartMs(timeMs);
      const isCurrent =
        changes === cache.changes &&
        closedGapCount === cache.closedGapCount &&
        openGapStartMs === cache.openGapStartMs;
      if (!isCurrent && changes.length + cache.segments.length > 0) {
        const segments = buildLiveSegments(changes, timeMs);
        cache = { changes, closedGapCount, openGapStartMs, segments };
      }
      return cache.segments;
    },

    buildSavedSegments(endTimeMs) {
      const phases = buildSavedPhases(detector.getChanges(), endTimeMs);
      return closeSegments(buildSegments(phases, listGaps(endTimeMs, 0)), endTimeMs);
    },
  };
}
