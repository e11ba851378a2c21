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

  function listGaps(timeMs: number): readonly SignalGap[] {
    const startMs = signalLog.getOpenGapStartMs(timeMs);
    const closedGaps = signalLog.getClosedGaps();
    return startMs === null ? closedGaps : [...closedGaps, { startMs, endMs: null }];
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
        const phases = changes.map(({ phase, detectedMs }) => ({ phase, startMs: detectedMs }));
        const segments = buildSegments(phases, listGaps(timeMs));
        cache = { changes, closedGapCount, openGapStartMs, segments };
      }
      return cache.segments;
    },

    buildSavedSegments(endTimeMs) {
      const phases = buildSavedPhases(detector.getChanges(), endTimeMs);
      return closeSegments(buildSegments(phases, listGaps(endTimeMs)), endTimeMs);
    },
  };
}
