import type { Phase, PhaseSegment } from "@/types/flight";
import type { TimeRange } from "@/types/graphics";

export interface PhaseSpan extends TimeRange {
  phase: Phase;
}

/**
 * Closes the segments at `endMs` and joins neighbours of one phase. A gap shorter than
 * `minGapMs` becomes part of the phase before it, which bounds the number of spans.
 */
export function listPhaseSpans(
  segments: readonly PhaseSegment[],
  endMs: number,
  minGapMs: number
): PhaseSpan[] {
  const spans: PhaseSpan[] = [];
  let previous: PhaseSpan | undefined;
  for (const { phase, startMs, endMs: segmentEndMs } of segments) {
    const spanEndMs = Math.min(segmentEndMs ?? endMs, endMs);
    const isShortGap = phase === "unknown" && spanEndMs - startMs < minGapMs;
    if (startMs > endMs) {
      break;
    }
    if (previous && (isShortGap || previous.phase === phase)) {
      previous.endMs = spanEndMs;
    } else if (!isShortGap) {
      previous = { phase, startMs, endMs: spanEndMs };
      spans.push(previous);
    }
  }
  return spans;
}

/** Lists the detected phases. A gap counts toward a phase only when that phase resumes. */
export function listKnownPhaseSpans(segments: readonly PhaseSegment[], endMs: number): PhaseSpan[] {
  const knownSegments = segments.filter(({ phase }) => phase !== "unknown");
  return listPhaseSpans(knownSegments, endMs, 0);
}
