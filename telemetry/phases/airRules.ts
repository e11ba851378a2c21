import {
  type ConditionRun,
  getDurationMs,
  getHeightGainM,
  type Observation,
} from "@/telemetry/phases/condition";
import type { Evidence } from "@/telemetry/phases/evidence";
import type { PhaseChange } from "@/telemetry/phases/phaseChange";
import {
  CLIMB_DURATION_MS,
  CRUISE_DURATION_MS,
  CRUISE_EXIT_HEIGHT_M,
  DESCENT_DURATION_MS,
  LOW_CRUISE_DURATION_MS,
  MAX_CLIMB_WITHOUT_ALTITUDE_MS,
  MAX_TAKEOFF_DURATION_MS,
  MIN_CRUISE_ALTITUDE_M,
  REVERSAL_HEIGHT_M,
} from "@/telemetry/thresholds";

type Transition = Omit<PhaseChange, "detectedMs">;

const VERTICAL_RULES = {
  climb: { direction: 1, durationMs: CLIMB_DURATION_MS, oppositePhase: "descent" },
  descent: { direction: -1, durationMs: DESCENT_DURATION_MS, oppositePhase: "climb" },
} as const;

/** A very low cruise does not have `CRUISE_EXIT_HEIGHT_M` to lose. */
function getCruiseExitHeightM(phase: "climb" | "descent", levelAltitudeM: number): number {
  return phase === "climb"
    ? CRUISE_EXIT_HEIGHT_M
    : Math.min(CRUISE_EXIT_HEIGHT_M, levelAltitudeM / 2);
}

function findClimbOrDescent(
  phase: "climb" | "descent",
  run: ConditionRun | null,
  current: PhaseChange | undefined,
  { levelAltitudeM, levelEndMs }: Evidence
): Transition | null {
  const { direction, durationMs, oppositePhase } = VERTICAL_RULES[phase];
  if (!run || current?.phase === phase || getDurationMs(run) < durationMs) {
    return null;
  }
  const { altitudeM, verticalRateTimeMs } = run.first;
  if (current?.phase === "cruise" && levelAltitudeM !== null) {
    const hasLeftCruise =
      direction * getHeightGainM(levelAltitudeM, run.last) >=
      getCruiseExitHeightM(phase, levelAltitudeM);
    const startMs = levelEndMs ?? verticalRateTimeMs;
    return hasLeftCruise ? { phase, startMs, altitudeM: levelAltitudeM } : null;
  }
  const requiredHeightM = current?.phase === oppositePhase ? REVERSAL_HEIGHT_M : 0;
  return direction * getHeightGainM(altitudeM, run.last) >= requiredHeightM
    ? { phase, startMs: verticalRateTimeMs, altitudeM }
    : null;
}

function hasDescended(changes: readonly PhaseChange[]): boolean {
  return (
    changes.findLast(({ phase }) => phase === "descent" || phase === "takeoff")?.phase === "descent"
  );
}

function findCruise(changes: readonly PhaseChange[], { level }: Evidence): Transition | null {
  if (!level || changes.at(-1)?.phase === "cruise") {
    return null;
  }
  const { altitudeM } = level.last;
  const durationMs = getDurationMs(level);
  const isCruise =
    (altitudeM ?? 0) > MIN_CRUISE_ALTITUDE_M
      ? durationMs >= CRUISE_DURATION_MS
      : durationMs >= LOW_CRUISE_DURATION_MS && !hasDescended(changes);
  return isCruise ? { phase: "cruise", startMs: level.first.verticalRateTimeMs, altitudeM } : null;
}

/** Moves on from takeoff and climb when the altitude is frozen or missing. */
function findTimeout(
  current: PhaseChange | undefined,
  { fast, lastWithAltitude }: Evidence,
  { timeMs, altitudeM }: Observation
): Transition | null {
  const phaseStartMs = current?.detectedMs ?? fast?.first.timeMs ?? timeMs;
  if (current?.phase === "takeoff" && timeMs - phaseStartMs >= MAX_TAKEOFF_DURATION_MS) {
    return { phase: "climb", startMs: phaseStartMs, altitudeM };
  }
  const isWithoutAltitude =
    timeMs - Math.max(phaseStartMs, lastWithAltitude?.timeMs ?? phaseStartMs) >=
    MAX_CLIMB_WITHOUT_ALTITUDE_MS;
  return isWithoutAltitude && (!current || current.phase === "climb")
    ? { phase: "cruise", startMs: timeMs, altitudeM }
    : null;
}

/** Returns the airborne phase that follows the last of `changes`, or null. */
export function findAirTransition(
  changes: readonly PhaseChange[],
  evidence: Evidence,
  observation: Observation
): Transition | null {
  const current = changes.at(-1);
  return (
    findClimbOrDescent("climb", evidence.climbing, current, evidence) ??
    findClimbOrDescent("descent", evidence.descending, current, evidence) ??
    findCruise(changes, evidence) ??
    findTimeout(current, evidence, observation)
  );
}
