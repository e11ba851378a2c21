import {
  type ConditionRun,
  getDurationMs,
  type Observation,
  updateRun,
} from "@/telemetry/phases/condition";
import { isFlightLeg } from "@/telemetry/phases/gapFlight";
import {
  AIRCRAFT_ONLY_SPEED_MPS,
  ASSUMED_DESCENT_RATE_MPS,
  CLIMB_RATE_MPS,
  CONFIRMATION_MS,
  CRUISE_DURATION_MS,
  DESCENT_RATE_MPS,
  FLYING_SPEED_MPS,
  GPS_LOST_MS,
  LEVEL_RATE_MPS,
  MAX_AIRPORT_ALTITUDE_M,
  MAX_TAXI_SPEED_MPS,
  MIN_TAXI_SPEED_MPS,
  TAKEOFF_RATE_MPS,
} from "@/telemetry/thresholds";

/** What the track has shown so far. A run is null while its condition does not hold. */
export interface Evidence {
  taxiing: ConditionRun | null;
  slow: ConditionRun | null;
  fast: ConditionRun | null;
  fasterThanTrain: ConditionRun | null;
  rising: ConditionRun | null;
  climbing: ConditionRun | null;
  level: ConditionRun | null;
  descending: ConditionRun | null;
  /** False until the phone is seen on the ground, as in a recording started in the air. */
  hasBeenOnGround: boolean;
  /** False above the highest airport, where a low speed comes from a jammed or spoofed receiver. */
  canBeOnGround: boolean;
  lastWithSpeed: Observation | null;
  lastWithAltitude: Observation | null;
  /** The altitude of the latest sustained level flight, and when that was left. */
  levelAltitudeM: number | null;
  levelEndMs: number | null;
}

export function createEvidence(): Evidence {
  return {
    taxiing: null,
    slow: null,
    fast: null,
    fasterThanTrain: null,
    rising: null,
    climbing: null,
    level: null,
    descending: null,
    hasBeenOnGround: false,
    canBeOnGround: true,
    lastWithSpeed: null,
    lastWithAltitude: null,
    levelAltitudeM: null,
    levelEndMs: null,
  };
}

function updateGroundEvidence(evidence: Evidence, observation: Observation): void {
  if (observation.altitudeM !== null) {
    evidence.lastWithAltitude = observation;
  }
  const { altitudeM, timeMs } = evidence.lastWithAltitude ?? observation;
  const possibleLossM = (ASSUMED_DESCENT_RATE_MPS * (observation.timeMs - timeMs)) / 1000;
  evidence.canBeOnGround = altitudeM === null || altitudeM - possibleLossM < MAX_AIRPORT_ALTITUDE_M;
  const { slow } = evidence;
  const isSlowBeforeGap = slow !== null && observation.timeMs - slow.last.timeMs >= GPS_LOST_MS;
  evidence.hasBeenOnGround ||= isSlowBeforeGap || getDurationMs(slow) >= CONFIRMATION_MS;
}

/** An observation without a speed neither extends nor ends a run. */
function updateSpeedRuns(evidence: Evidence, observation: Observation, speedMps: number): void {
  const before = evidence.lastWithSpeed;
  if (before && isFlightLeg(before, observation)) {
    evidence.taxiing = null;
    evidence.slow = null;
  }
  const isSlow = speedMps < FLYING_SPEED_MPS && evidence.canBeOnGround;
  const isTaxiing = isSlow && speedMps >= MIN_TAXI_SPEED_MPS && speedMps <= MAX_TAXI_SPEED_MPS;
  evidence.taxiing = updateRun(evidence.taxiing, isTaxiing, observation, before);
  evidence.slow = updateRun(evidence.slow, isSlow, observation, before);
  evidence.fast = updateRun(evidence.fast, speedMps > FLYING_SPEED_MPS, observation, before);
  evidence.fasterThanTrain = updateRun(
    evidence.fasterThanTrain,
    speedMps > AIRCRAFT_ONLY_SPEED_MPS,
    observation,
    before
  );
  evidence.lastWithSpeed = observation;
}

function updateRateRuns(evidence: Evidence, observation: Observation): void {
  // Every comparison with NaN is false, so an unknown rate meets no condition.
  const rateMps = observation.verticalRateMps ?? Number.NaN;
  const isLevel = Math.abs(rateMps) <= LEVEL_RATE_MPS && !evidence.slow;
  evidence.rising = updateRun(evidence.rising, rateMps > TAKEOFF_RATE_MPS, observation, null);
  evidence.climbing = updateRun(evidence.climbing, rateMps > CLIMB_RATE_MPS, observation, null);
  evidence.level = updateRun(evidence.level, isLevel, observation, null);
  evidence.descending = updateRun(
    evidence.descending,
    rateMps < DESCENT_RATE_MPS,
    observation,
    null
  );
  if (isLevel && getDurationMs(evidence.level) >= CRUISE_DURATION_MS) {
    evidence.levelAltitudeM = observation.altitudeM;
    evidence.levelEndMs = null;
  } else {
    evidence.levelEndMs ??= observation.verticalRateTimeMs;
  }
}

export function updateEvidence(evidence: Evidence, observation: Observation): void {
  updateGroundEvidence(evidence, observation);
  if (observation.speedMps !== null) {
    updateSpeedRuns(evidence, observation, observation.speedMps);
  }
  updateRateRuns(evidence, observation);
}
