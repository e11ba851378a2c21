import { filterByRange } from "@/telemetry/fixRules";
import { computeBearingDeg, computeDistanceM, normalizeHeadingDeg } from "@/telemetry/geodesy";
import { createSpikeFilter, updateSpikeFilter } from "@/telemetry/spikeFilter";
import {
  AIRCRAFT_ONLY_SPEED_MPS,
  DERIVATION_WINDOW_MS,
  FLYING_SPEED_MPS,
  MAX_GROUND_SPEED_MPS,
  NOISE_ACCURACY_RATIO,
  RECORD_DERIVATION_WINDOW_MS,
  SPEED_SPIKE_LIMITS,
} from "@/telemetry/thresholds";
import { advanceWindow } from "@/telemetry/trailingWindow";
import type { TrackPoint } from "@/types/telemetry";

export interface Velocity {
  /** Null when missing, a spike or derived from a stale position. */
  speedMps: number | null;
  /** During a spike or a stale position, the last speed before it. */
  displayedSpeedMps: number | null;
  /** Derived over minutes at airliner speed, where a mistimed position would inflate a record. */
  recordSpeedMps: number | null;
  headingDeg: number | null;
}

interface Movement {
  speedMps: number | null;
  headingDeg: number | null;
}

const UNKNOWN_MOVEMENT: Movement = { speedMps: null, headingDeg: null };
const NO_MOVEMENT: Movement = { speedMps: 0, headingDeg: null };

function deriveMovement(baseline: TrackPoint | null, point: TrackPoint): Movement {
  if (!baseline) {
    return UNKNOWN_MOVEMENT;
  }
  const distanceM = computeDistanceM(baseline, point);
  if (distanceM <= NOISE_ACCURACY_RATIO * (point.accuracyM ?? 0)) {
    return NO_MOVEMENT;
  }
  const speedMps = (distanceM * 1000) / (point.timeMs - baseline.timeMs);
  return speedMps > MAX_GROUND_SPEED_MPS
    ? UNKNOWN_MOVEMENT
    : { speedMps, headingDeg: computeBearingDeg(baseline, point) };
}

/** Prefers the receiver's values, and derives from positions what it does not report. */
function measureMovement(baseline: TrackPoint | null, point: TrackPoint): Movement {
  const speedMps = filterByRange(point.speedMps, 0, MAX_GROUND_SPEED_MPS);
  const headingDeg = filterByRange(point.headingDeg, 0, 360);
  if (speedMps !== null && speedMps > 0 && headingDeg !== null) {
    return { speedMps, headingDeg };
  }
  const derived = deriveMovement(baseline, point);
  // One Android source reports a missing speed and heading as zeros.
  const areZerosMissing =
    speedMps === 0 && !headingDeg && (derived.speedMps ?? 0) > FLYING_SPEED_MPS;
  return areZerosMissing
    ? derived
    : { speedMps: speedMps ?? derived.speedMps, headingDeg: headingDeg ?? derived.headingDeg };
}

/** A receiver that has lost its position can keep repeating the last one with a new time. */
function isRepeatedPosition(previous: TrackPoint, point: TrackPoint): boolean {
  return previous.latitudeDeg === point.latitudeDeg && previous.longitudeDeg === point.longitudeDeg;
}

/** Returns a function that estimates the horizontal velocity at each accepted point. */
export function createVelocityEstimator(): (point: TrackPoint, isAfterJump: boolean) => Velocity {
  const filter = createSpikeFilter(SPEED_SPIKE_LIMITS);
  let recentPoints: TrackPoint[] = [];
  let recordPoints: TrackPoint[] = [];
  let latest: { point: TrackPoint; velocity: Velocity } | null = null;

  function deriveRecordSpeedMps(point: TrackPoint): number | null {
    const baseline = advanceWindow(recordPoints, point, RECORD_DERIVATION_WINDOW_MS);
    return deriveMovement(baseline, point).speedMps;
  }

  function measureVelocity(point: TrackPoint): Velocity {
    const baseline = advanceWindow(recentPoints, point, DERIVATION_WINDOW_MS);
    const { speedMps, headingDeg } = measureMovement(baseline, point);
    const isSpike = updateSpikeFilter(filter, speedMps, point.timeMs) === "spike";
    const validSpeedMps = isSpike ? null : speedMps;
    const needsAveraging = speedMps !== point.speedMps && (speedMps ?? 0) > AIRCRAFT_ONLY_SPEED_MPS;
    return {
      speedMps: validSpeedMps,
      displayedSpeedMps: isSpike ? filter.value : speedMps,
      recordSpeedMps: needsAveraging ? deriveRecordSpeedMps(point) : validSpeedMps,
      headingDeg: headingDeg === null ? null : normalizeHeadingDeg(headingDeg),
    };
  }

  return (point, isAfterJump) => {
    const isDerivedInFlight = !point.speedMps && (filter.value ?? 0) > FLYING_SPEED_MPS;
    if (isDerivedInFlight && latest && isRepeatedPosition(latest.point, point)) {
      return { ...latest.velocity, speedMps: null, recordSpeedMps: null };
    }
    if (isAfterJump) {
      recentPoints = [];
      recordPoints = [];
    }
    latest = { point, velocity: measureVelocity(point) };
    return latest.velocity;
  };
}
