import { computeDistanceM, computeSpeedMps } from "@/telemetry/geodesy";
import {
  DERIVATION_WINDOW_MS,
  FLYING_SPEED_MPS,
  GOOD_ACCURACY_M,
  JET_STREAM_TOLERANCE_RATIO,
  MAX_ACCURACY_M,
  MAX_GROUND_SPEED_MPS,
  MAX_IMPLIED_SPEED_MPS,
  MIN_FORWARD_CLOCK_CHANGE_MS,
  MIN_JET_STREAM_SPEED_MPS,
} from "@/telemetry/thresholds";
import type { Position } from "@/types/flight";
import type { Fix, GpsQuality } from "@/types/telemetry";

/** The range of `Date`. */
const MAX_EPOCH_MS = 8.64e15;

/** Returns null unless `value` is a number from `min` to `max`. */
export function filterByRange(value: number | null, min: number, max: number): number | null {
  return value !== null && value >= min && value <= max ? value : null;
}

export function isEpochTime(timeMs: number): boolean {
  return Math.abs(timeMs) <= MAX_EPOCH_MS;
}

/** Providers report a zero or negative accuracy for a fix that they know to be invalid. */
export function rateAccuracy(accuracyM: number | null): GpsQuality {
  if (accuracyM === null || !(accuracyM > 0 && accuracyM <= MAX_ACCURACY_M)) {
    return "poor";
  }
  return accuracyM <= GOOD_ACCURACY_M ? "good" : "fair";
}

/** The checks that need no other fix. Receivers report (0, 0) when they have no position. */
export function isUsableFix({ accuracyM, fixTimeMs, latitudeDeg, longitudeDeg }: Fix): boolean {
  return (
    rateAccuracy(accuracyM) !== "poor" &&
    isEpochTime(fixTimeMs) &&
    Math.abs(latitudeDeg) <= 90 &&
    Math.abs(longitudeDeg) <= 180 &&
    (latitudeDeg !== 0 || longitudeDeg !== 0)
  );
}

function getSpeedLimitMps(speedMps: number): number {
  const jetStreamSpeedMps = filterByRange(speedMps, MIN_JET_STREAM_SPEED_MPS, MAX_GROUND_SPEED_MPS);
  return jetStreamSpeedMps === null
    ? MAX_IMPLIED_SPEED_MPS
    : jetStreamSpeedMps * JET_STREAM_TOLERANCE_RATIO;
}

/**
 * True when `fix` is later than `previous` and the speed implied between them is acceptable.
 * `fallbackSpeedMps` applies when the receiver reports no speed.
 */
export function canFollow(
  previous: Position,
  fix: Fix,
  intervalMs: number,
  fallbackSpeedMps: number
): boolean {
  const speedLimitMps = getSpeedLimitMps(fix.speedMps || fallbackSpeedMps);
  return intervalMs > 0 && computeSpeedMps(previous, fix, intervalMs) <= speedLimitMps;
}

/**
 * Returns how far the clock was set forward between two fixes, or 0. Only an aircraft in flight
 * reveals it, by moving a few seconds' distance in what the clock shows as a long time.
 */
export function measureClockJumpMs(previous: Fix, fix: Fix, intervalMs: number): number {
  if (intervalMs < MIN_FORWARD_CLOCK_CHANGE_MS) {
    return 0;
  }
  const speedMps = Math.min(previous.speedMps ?? 0, fix.speedMps ?? 0);
  const travelTimeMs = Math.ceil((computeDistanceM(previous, fix) / speedMps) * 1000);
  const isJump =
    speedMps > FLYING_SPEED_MPS && travelTimeMs > 0 && travelTimeMs <= DERIVATION_WINDOW_MS;
  return isJump ? intervalMs - travelTimeMs : 0;
}
