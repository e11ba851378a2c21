import { CONDITION_GRACE_MS } from "@/telemetry/thresholds";
import type { Position } from "@/types/flight";

/** An accepted point as phase detection sees it. A missing value or a spike is null. */
export interface Observation extends Position {
  timeMs: number;
  speedMps: number | null;
  altitudeM: number | null;
  verticalRateMps: number | null;
  /** The middle of the interval that `verticalRateMps` describes. */
  verticalRateTimeMs: number;
}

/** The run of observations over which a condition has held. */
export interface ConditionRun {
  /** The last observation with a known speed before `first`. */
  before: Observation | null;
  first: Observation;
  last: Observation;
}

/** Returns the run after `observation`, or null when the condition does not hold. */
export function updateRun(
  run: ConditionRun | null,
  isMet: boolean,
  observation: Observation,
  before: Observation | null
): ConditionRun | null {
  if (!run) {
    return isMet ? { before, first: observation, last: observation } : null;
  }
  if (isMet) {
    run.last = observation;
  }
  return observation.timeMs - run.last.timeMs <= CONDITION_GRACE_MS ? run : null;
}

export function getDurationMs(run: ConditionRun | null): number {
  return run ? run.last.timeMs - run.first.timeMs : 0;
}

/** Negative for a loss of altitude, and 0 when either end has no altitude. */
export function getHeightGainM(fromAltitudeM: number | null, to: Observation): number {
  return fromAltitudeM === null || to.altitudeM === null ? 0 : to.altitudeM - fromAltitudeM;
}
