import type { PhaseChange } from "@/telemetry/phases/phaseChange";
import {
  MAX_LEVEL_OFF_MS,
  MIN_SEGMENT_MS,
  MIN_STEP_ALTITUDE_RATIO,
  MIN_STEP_LEVEL_MS,
} from "@/telemetry/thresholds";

/** A phase with its duration and the altitude at which it began. */
interface Span extends Omit<PhaseChange, "detectedMs"> {
  endMs: number;
}

type FoldRule = (before: Span, span: Span, after: Span) => boolean;

/** Dates each phase from when its condition began, without letting it swallow the previous one. */
function backdateChanges(changes: readonly PhaseChange[], endTimeMs: number): Span[] {
  const spans: Span[] = [];
  for (const { phase, altitudeM, detectedMs, startMs: conditionStartMs } of changes) {
    const previous = spans.at(-1);
    const earliestMs = previous ? previous.startMs + MIN_SEGMENT_MS : conditionStartMs;
    const startMs = Math.min(Math.max(conditionStartMs, earliestMs), detectedMs);
    if (previous) {
      previous.endMs = startMs;
    }
    spans.push({ phase, altitudeM, startMs, endMs: endTimeMs });
  }
  return spans;
}

/** Joins two spans of one phase wherever `shouldFold` holds for the span between them. */
function foldSpans(spans: readonly Span[], shouldFold: FoldRule): Span[] {
  const folded: Span[] = [];
  for (const after of spans) {
    const [before, span] = folded.slice(-2);
    if (before?.phase === after.phase && span && shouldFold(before, span, after)) {
      folded.splice(-2, 2, { ...before, endMs: after.endMs });
    } else {
      folded.push(after);
    }
  }
  return folded;
}

function getDurationMs({ startMs, endMs }: Span): number {
  return endMs - startMs;
}

/** A step climb between cruising levels, or a step down shortly before the descent. */
function isCruiseStep(before: Span, step: Span, after: Span): boolean {
  const altitudesM = [step.altitudeM ?? 0, after.altitudeM ?? 0];
  return (
    before.phase === "cruise" &&
    Math.min(getDurationMs(before), getDurationMs(after)) >= MIN_STEP_LEVEL_MS &&
    Math.min(...altitudesM) >= MIN_STEP_ALTITUDE_RATIO * Math.max(...altitudesM) &&
    (step.phase === "climb" || getDurationMs(after) < MAX_LEVEL_OFF_MS)
  );
}

function isLevelOff(_before: Span, span: Span): boolean {
  return span.phase === "cruise" && getDurationMs(span) < MAX_LEVEL_OFF_MS;
}

/** Refines the live phase changes with hindsight. */
export function buildSavedPhases(
  changes: readonly PhaseChange[],
  endTimeMs: number
): Pick<PhaseChange, "phase" | "startMs">[] {
  return foldSpans(foldSpans(backdateChanges(changes, endTimeMs), isCruiseStep), isLevelOff);
}
