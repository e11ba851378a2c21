import { computeDistanceM } from "@/telemetry/geodesy";
import {
  MAX_GROUND_SPEED_MPS,
  MAX_SPEED_GAIN_MPS,
  MIN_EXCURSION_M,
  MIN_LEG_M,
} from "@/telemetry/thresholds";
import type { TrackPoint } from "@/types/telemetry";

/** The odometer's state before a leg that may have led to a wrong position. */
export interface Checkpoint {
  point: TrackPoint;
  distanceM: number;
  expiresAtMs: number;
}

export interface Leg {
  from: TrackPoint;
  to: TrackPoint;
  lengthM: number;
  intervalMs: number;
}

export function isReachable(distanceM: number, intervalMs: number, speedMps: number): boolean {
  return distanceM <= MIN_LEG_M + (speedMps * intervalMs) / 1000;
}

/** True when `leg` is much longer than `speedMps`, the speed before it, explains. */
export function isAbruptLeg({ lengthM, intervalMs }: Leg, speedMps: number): boolean {
  return !isReachable(lengthM - MIN_EXCURSION_M, intervalMs, speedMps + MAX_SPEED_GAIN_MPS);
}

/**
 * Returns `distanceM` without the excursion when the abrupt `leg` leads back to the track of
 * `checkpoint`, and otherwise null.
 */
export function removeExcursion(
  checkpoint: Checkpoint,
  leg: Leg,
  distanceM: number
): number | null {
  const { to, lengthM } = leg;
  const directLengthM = computeDistanceM(checkpoint.point, to);
  const directDistanceM = checkpoint.distanceM + directLengthM;
  const isReturn =
    to.timeMs < checkpoint.expiresAtMs &&
    isReachable(directLengthM, to.timeMs - checkpoint.point.timeMs, MAX_GROUND_SPEED_MPS) &&
    directDistanceM < distanceM + lengthM / 2;
  // The outbound leg added at most the length of the return leg. Any further excess is a real turn.
  return isReturn ? Math.max(directDistanceM, distanceM - lengthM) : null;
}
