import type { BreathingPattern } from "@/types/settings";

type BreathingCue = "inhale" | "hold" | "exhale";

interface BreathingPhase {
  cue: BreathingCue;
  durationMs: number;
  /** How full the lungs are when the phase ends, from 0 to 1. */
  endFullness: number;
}

/** Every duration is a whole number of seconds, on which a session ticks. */
const PATTERN_PHASES: Record<BreathingPattern, readonly BreathingPhase[]> = {
  box: [
    { cue: "inhale", durationMs: 4000, endFullness: 1 },
    { cue: "hold", durationMs: 4000, endFullness: 1 },
    { cue: "exhale", durationMs: 4000, endFullness: 0 },
    { cue: "hold", durationMs: 4000, endFullness: 0 },
  ],
  f478: [
    { cue: "inhale", durationMs: 4000, endFullness: 1 },
    { cue: "hold", durationMs: 7000, endFullness: 1 },
    { cue: "exhale", durationMs: 8000, endFullness: 0 },
  ],
};

/** One cycle as keyframes: the lungs' fullness at its start and at the end of each phase. */
export interface BreathingCycle {
  durationMs: number;
  timesMs: number[];
  fullnesses: number[];
}

export interface PhasePosition {
  /** Counts the phases of the whole session from 0, across cycles. */
  phaseIndex: number;
  cue: BreathingCue;
  remainingMs: number;
  completedCycleCount: number;
}

export function getBreathingCycle(pattern: BreathingPattern): BreathingCycle {
  const cycle = { durationMs: 0, timesMs: [0], fullnesses: [0] };
  for (const { durationMs, endFullness } of PATTERN_PHASES[pattern]) {
    cycle.durationMs += durationMs;
    cycle.timesMs.push(cycle.durationMs);
    cycle.fullnesses.push(endFullness);
  }
  return cycle;
}

/** A phase includes its start and excludes its end. */
export function getPhasePosition(pattern: BreathingPattern, elapsedMs: number): PhasePosition {
  const phases = PATTERN_PHASES[pattern];
  const cycleMs = getBreathingCycle(pattern).durationMs;
  const completedCycleCount = Math.floor(elapsedMs / cycleMs);
  let remainingMs = -(elapsedMs % cycleMs);
  for (const [index, { cue, durationMs }] of phases.entries()) {
    remainingMs += durationMs;
    if (remainingMs > 0) {
      const phaseIndex = completedCycleCount * phases.length + index;
      return { phaseIndex, cue, remainingMs, completedCycleCount };
    }
  }
  throw new RangeError(`elapsedMs ${elapsedMs} is not a finite number`);
}
