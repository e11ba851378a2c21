import { computeDistanceM } from "@/telemetry/geodesy";
import {
  AIRCRAFT_ONLY_SPEED_MPS,
  FLYING_SPEED_MPS,
  GPS_LOST_MS,
  MAX_AIRPORT_ALTITUDE_M,
  MAX_EXCURSION_MS,
  MAX_GROUND_SPEED_MPS,
  MAX_RELOCATION_DISTANCE_M,
  MAX_TAXI_SPEED_MPS,
  MIN_LEG_M,
  NOISE_ACCURACY_RATIO,
} from "@/telemetry/thresholds";
import type { Position } from "@/types/flight";
import type { TrackPoint, TrackSample } from "@/types/telemetry";

/**
 * "jump" is a change of position on the ground that is too fast to be real. "offRoute" is such a
 * position in the air, which is skipped until the track is within reach of the route again.
 */
type LegKind = "continuous" | "jump" | "offRoute";

export interface Odometer {
  addPoint: (point: TrackPoint, previousSample: TrackSample | null) => LegKind;
  getDistanceM: () => number;
  /** The end of the last counted leg. */
  getAnchor: () => Position | null;
}

/** Not taken from the phase, which depends on `isAfterResume`, a value that exports omit. */
function isAirborne(sample: TrackSample | null): boolean {
  return (
    (sample?.speedMps ?? 0) > FLYING_SPEED_MPS || (sample?.altitudeM ?? 0) > MAX_AIRPORT_ALTITUDE_M
  );
}

function isReachable(distanceM: number, intervalMs: number, speedMps: number): boolean {
  return distanceM <= MIN_LEG_M + (speedMps * intervalMs) / 1000;
}

/** A receiver that reports taxi speed has not crossed the airport since its previous fix. */
function getGroundSpeedLimitMps({ speedMps }: TrackPoint, intervalMs: number): number {
  const isTaxiing = speedMps !== null && speedMps > 0 && speedMps <= MAX_TAXI_SPEED_MPS;
  return isTaxiing && intervalMs < GPS_LOST_MS ? AIRCRAFT_ONLY_SPEED_MPS : MAX_GROUND_SPEED_MPS;
}

/** True when `point` is back where the track was shortly before a jump. */
function isReturn(jumpOrigin: TrackPoint, point: TrackPoint): boolean {
  const intervalMs = point.timeMs - jumpOrigin.timeMs;
  return (
    intervalMs < MAX_EXCURSION_MS &&
    isReachable(computeDistanceM(jumpOrigin, point), intervalMs, MAX_GROUND_SPEED_MPS)
  );
}

export function createOdometer(): Odometer {
  let distanceM = 0;
  let anchor: TrackPoint | null = null;
  /** True when the aircraft was in the air at the anchor or at any point since. */
  let isLegAirborne = false;
  let jumpOrigin: TrackPoint | null = null;
  let previousTimeMs = 0;

  function classifyLeg(from: TrackPoint, point: TrackPoint, legM: number): LegKind {
    if (!isLegAirborne) {
      const intervalMs = point.timeMs - previousTimeMs;
      const speedLimitMps = getGroundSpeedLimitMps(point, intervalMs);
      return isReachable(legM, intervalMs, speedLimitMps) ? "continuous" : "jump";
    }
    if (isReachable(legM, point.timeMs - from.timeMs, MAX_GROUND_SPEED_MPS)) {
      return "continuous";
    }
    // The anchor itself is wrong when the takeoff was during an excursion.
    return jumpOrigin && isReturn(jumpOrigin, point) ? "jump" : "offRoute";
  }

  return {
    getDistanceM: () => distanceM,
    getAnchor: () => anchor,

    addPoint(point, previousSample) {
      const isNowAirborne = distanceM >= MAX_RELOCATION_DISTANCE_M && isAirborne(previousSample);
      isLegAirborne ||= isNowAirborne;
      anchor ??= point;
      const legM = computeDistanceM(anchor, point);
      const hasMoved = legM > Math.max(MIN_LEG_M, NOISE_ACCURACY_RATIO * (point.accuracyM ?? 0));
      const legKind = hasMoved ? classifyLeg(anchor, point, legM) : "continuous";
      previousTimeMs = point.timeMs;
      if (!hasMoved || legKind === "offRoute") {
        return legKind;
      }
      if (legKind === "jump") {
        jumpOrigin = anchor;
      } else {
        distanceM += legM;
      }
      anchor = point;
      isLegAirborne = isNowAirborne;
      return legKind;
    },
  };
}
