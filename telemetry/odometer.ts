import { computeDistanceM } from "@/telemetry/geodesy";
import {
  AIRCRAFT_ONLY_SPEED_MPS,
  GPS_LOST_MS,
  MAX_GROUND_SPEED_MPS,
  MAX_TAXI_SPEED_MPS,
  MIN_LEG_M,
  NOISE_ACCURACY_RATIO,
} from "@/telemetry/thresholds";
import type { Position } from "@/types/flight";
import type { TrackPoint } from "@/types/telemetry";

/**
 * "jump" is a change of position on the ground that is too fast to be real. "offRoute" is such a
 * position in the air, which is skipped until the track is within reach of the route again.
 */
export type LegKind = "continuous" | "jump" | "offRoute";

export interface Odometer {
  addPoint: (point: TrackPoint, isAirborne: boolean) => LegKind;
  getDistanceM: () => number;
  /** The end of the last counted leg. */
  getAnchor: () => Position | null;
}

function isReachable(distanceM: number, intervalMs: number, speedMps: number): boolean {
  return distanceM <= MIN_LEG_M + (speedMps * intervalMs) / 1000;
}

/** A receiver that reports taxi speed has not crossed the airport since its previous fix. */
function getGroundSpeedLimitMps({ speedMps }: TrackPoint, intervalMs: number): number {
  const isTaxiing = speedMps !== null && speedMps > 0 && speedMps <= MAX_TAXI_SPEED_MPS;
  return isTaxiing && intervalMs < GPS_LOST_MS ? AIRCRAFT_ONLY_SPEED_MPS : MAX_GROUND_SPEED_MPS;
}

export function createOdometer(): Odometer {
  let distanceM = 0;
  let anchor: TrackPoint | null = null;
  let previousTimeMs = 0;

  return {
    getDistanceM: () => distanceM,
    getAnchor: () => anchor,

    addPoint(point, isAirborne) {
      const intervalMs = point.timeMs - previousTimeMs;
      previousTimeMs = point.timeMs;
      anchor ??= point;
      const legM = computeDistanceM(anchor, point);
      if (legM <= Math.max(MIN_LEG_M, NOISE_ACCURACY_RATIO * (point.accuracyM ?? 0))) {
        return "continuous";
      }
      if (isAirborne && !isReachable(legM, point.timeMs - anchor.timeMs, MAX_GROUND_SPEED_MPS)) {
        return "offRoute";
      }
      anchor = point;
      if (
        !(isAirborne || isReachable(legM, intervalMs, getGroundSpeedLimitMps(point, intervalMs)))
      ) {
        return "jump";
      }
      distanceM += legM;
      return "continuous";
    },
  };
}
