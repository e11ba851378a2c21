import { computeSpeedMps } from "@/telemetry/geodesy";
import {
  type ConditionRun,
  getDurationMs,
  getHeightGainM,
  type Observation,
} from "@/telemetry/phases/condition";
import type { Evidence } from "@/telemetry/phases/evidence";
import { isFlightLeg } from "@/telemetry/phases/gapFlight";
import {
  AIRCRAFT_ONLY_SPEED_MPS,
  CONFIRMATION_MS,
  FIRST_FLIGHT_EVIDENCE,
  GPS_LOST_MS,
  LANDING_DURATION_MS,
  LANDING_WITHOUT_DESCENT_MS,
  LATER_FLIGHT_EVIDENCE,
  MAX_TAXI_SPEED_MPS,
  MIN_LIFTOFF_HEIGHT_M,
  MIN_LIFTOFF_SPEED_MPS,
  ROLLOUT_MS,
  TAKEOFF_RATE_MPS,
  TAXI_DURATION_MS,
} from "@/telemetry/thresholds";
import type { Phase } from "@/types/flight";

function getRunHeightM(run: ConditionRun | null): number {
  return run ? getHeightGainM(run.first.altitudeM, run.last) : 0;
}

/** False when `run` began with the recording or after a signal gap. */
function isOnsetSeen({ before, first }: ConditionRun): boolean {
  return before !== null && first.timeMs - before.timeMs < GPS_LOST_MS;
}

/** Returns the start of the first taxi, or null. */
export function findFirstTaxiStartMs({ taxiing }: Evidence): number | null {
  return taxiing && getDurationMs(taxiing) >= TAXI_DURATION_MS ? taxiing.first.timeMs : null;
}

/** Returns the start of the taxi that follows a landing, or null. */
export function findTaxiInStartMs(
  { taxiing, slow }: Evidence,
  { speedMps }: Observation
): number | null {
  const isAtTaxiSpeed = speedMps !== null && speedMps <= MAX_TAXI_SPEED_MPS;
  if (!(slow && isAtTaxiSpeed && getDurationMs(slow) >= LANDING_DURATION_MS)) {
    return null;
  }
  return (taxiing && isOnsetSeen(slow) ? taxiing : slow).first.timeMs;
}

/** A train can also be fast and rising, but does not gain both speed and height this quickly. */
function isLiftingOff({ before, last }: ConditionRun, rising: ConditionRun | null): boolean {
  if (!(before && rising)) {
    return false;
  }
  const heightM = getHeightGainM(before.altitudeM ?? rising.first.altitudeM, rising.last);
  return (
    heightM >= MIN_LIFTOFF_HEIGHT_M &&
    heightM > (TAKEOFF_RATE_MPS * (last.timeMs - before.timeMs)) / 1000 &&
    (last.speedMps ?? 0) >= MIN_LIFTOFF_SPEED_MPS
  );
}

/** True when `run` began after a signal gap that took the phone from the ground to far away. */
export function followsHiddenTakeoff(run: ConditionRun | null, landedAtMs: number | null): boolean {
  if (!run?.before || getDurationMs(run) < CONFIRMATION_MS) {
    return false;
  }
  const { before, first, last } = run;
  return (
    (landedAtMs === null || before.timeMs >= landedAtMs) &&
    isFlightLeg(before, first) &&
    isFlightLeg(before, last)
  );
}

export function isFlying(evidence: Evidence, landedAtMs: number | null): boolean {
  const { fast, rising } = evidence;
  const { speedDurationMs, heightM } =
    landedAtMs === null ? FIRST_FLIGHT_EVIDENCE : LATER_FLIGHT_EVIDENCE;
  if (!fast || getDurationMs(fast) < speedDurationMs) {
    return false;
  }
  return (
    isLiftingOff(fast, rising) ||
    getDurationMs(evidence.fasterThanTrain) >= speedDurationMs ||
    getRunHeightM(evidence.climbing) >= heightM ||
    (!isOnsetSeen(fast) && getRunHeightM(evidence.descending) <= -heightM) ||
    followsHiddenTakeoff(fast, landedAtMs)
  );
}

/** One slow fix is enough only where it continues a final approach. */
function getLandingConfirmationMs(phase: Phase | null, { before, first }: ConditionRun): number {
  if (phase !== "descent" || !before) {
    return LANDING_WITHOUT_DESCENT_MS;
  }
  const approachSpeedMps = computeSpeedMps(before, first, first.timeMs - before.timeMs);
  return approachSpeedMps < AIRCRAFT_ONLY_SPEED_MPS ? 0 : CONFIRMATION_MS;
}

export function hasLanded(
  phase: Phase | null,
  slow: ConditionRun,
  observation: Observation
): boolean {
  // A light aircraft, or one in a strong headwind, is this slow while it climbs or descends.
  // A rate taken across a signal gap describes the descent within the gap, not the present.
  const isRateCurrent = observation.timeMs - observation.verticalRateTimeMs < GPS_LOST_MS;
  const isLevel = !isRateCurrent || Math.abs(observation.verticalRateMps ?? 0) <= TAKEOFF_RATE_MPS;
  return (
    slow.last === observation &&
    isLevel &&
    getDurationMs(slow) >= getLandingConfirmationMs(phase, slow)
  );
}

/** A landing begins at touchdown, unless that was in a signal gap. */
export function getLandingStartMs(slow: ConditionRun): number {
  return slow.first.timeMs - (isOnsetSeen(slow) ? ROLLOUT_MS : 0);
}
