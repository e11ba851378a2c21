import { computeDistanceM, computeSpeedMps } from "@/telemetry/geodesy";
import type { Observation } from "@/telemetry/phases/condition";
import {
  AIRCRAFT_ONLY_SPEED_MPS,
  EN_ROUTE_SPEED_MPS,
  MAX_GROUND_SPEED_MPS,
  MIN_FLIGHT_DURATION_MS,
  TERMINAL_OVERHEAD_MS,
  TERMINAL_SPEED_MPS,
} from "@/telemetry/thresholds";

/** True when only a flight can have covered the distance between two observations. */
export function isFlightLeg(from: Observation, to: Observation): boolean {
  const intervalMs = to.timeMs - from.timeMs;
  if (intervalMs < MIN_FLIGHT_DURATION_MS) {
    return false;
  }
  const speedMps = computeSpeedMps(from, to, intervalMs);
  return speedMps > AIRCRAFT_ONLY_SPEED_MPS && speedMps <= MAX_GROUND_SPEED_MPS;
}

/** The flown part of an interval that contains a takeoff or a landing, judged by its distance. */
export function estimateAirTimeMs(from: Observation, to: Observation): number {
  const distanceM = computeDistanceM(from, to);
  return Math.min(
    to.timeMs - from.timeMs,
    (distanceM / TERMINAL_SPEED_MPS) * 1000,
    (distanceM / EN_ROUTE_SPEED_MPS) * 1000 + TERMINAL_OVERHEAD_MS
  );
}
