import type { SignalGap } from "@/telemetry/signalLog";
import type { Phase, PhaseSegment } from "@/types/flight";

interface PhaseStart {
  phase: Phase;
  startMs: number;
}

/** Replaces a last segment that would have no duration, and skips a repeated phase. */
function appendPhase(segments: PhaseSegment[], phase: Phase, startMs: number): void {
  if (segments.at(-1)?.startMs === startMs) {
    segments.pop();
  }
  const previous = segments.at(-1);
  if (previous) {
    previous.endMs = previous.phase === phase ? null : startMs;
  }
  if (previous?.phase !== phase) {
    segments.push({ phase, startMs, endMs: null });
  }
}

/**
 * Returns contiguous segments from the first of `phases`, with "unknown" during each of `gaps`.
 * The last segment is open.
 */
export function buildSegments(
  phases: readonly PhaseStart[],
  gaps: readonly SignalGap[]
): PhaseSegment[] {
  const events = [
    ...phases.map(({ phase, startMs }) => ({ timeMs: startMs, phase, isLost: null })),
    ...gaps.flatMap(({ startMs, endMs }) => [
      { timeMs: startMs, phase: null, isLost: true },
      ...(endMs === null ? [] : [{ timeMs: endMs, phase: null, isLost: false }]),
    ]),
  ].sort((first, second) => first.timeMs - second.timeMs);

  const segments: PhaseSegment[] = [];
  let knownPhase: Phase | null = null;
  let isLost = false;
  for (const event of events) {
    knownPhase = event.phase ?? knownPhase;
    isLost = event.isLost ?? isLost;
    if (knownPhase) {
      appendPhase(segments, isLost ? "unknown" : knownPhase, event.timeMs);
    }
  }
  return segments;
}

/** Drops what follows `endTimeMs` and ends the last segment there. */
export function closeSegments(
  segments: readonly PhaseSegment[],
  endTimeMs: number
): PhaseSegment[] {
  return segments
    .filter((segment) => segment.startMs < endTimeMs)
    .map((segment) => ({ ...segment, endMs: Math.min(segment.endMs ?? endTimeMs, endTimeMs) }));
}
