import {
  canFollow,
  filterByRange,
  isEpochTime,
  isUsableFix,
  measureClockJumpMs,
} from "@/telemetry/fixRules";
import { computeSpeedMps } from "@/telemetry/geodesy";
import {
  CLOCK_TOLERANCE_MS,
  MAX_IMPLIED_SPEED_MPS,
  NEW_REFERENCE_COUNT,
} from "@/telemetry/thresholds";
import type { TimelineClock } from "@/telemetry/timelineClock";
import type { RecordedFix, TrackPoint } from "@/types/telemetry";

/** Consecutive rejected fixes that agree with each other. */
interface OutlierRun {
  first: TrackPoint;
  last: TrackPoint;
  count: number;
}

/** Copies `fix` into a rejected, undated point, with null for each invalid optional value. */
function createPoint(fix: RecordedFix, receivedMs: number): TrackPoint {
  const { MAX_VALUE } = Number;
  return {
    fixTimeMs: fix.fixTimeMs,
    receivedMs,
    latitudeDeg: fix.latitudeDeg,
    longitudeDeg: fix.longitudeDeg,
    altitudeM: filterByRange(fix.altitudeM, -MAX_VALUE, MAX_VALUE),
    mslAltitudeM: filterByRange(fix.mslAltitudeM, -MAX_VALUE, MAX_VALUE),
    speedMps: filterByRange(fix.speedMps, 0, MAX_VALUE),
    headingDeg: filterByRange(fix.headingDeg, 0, 360),
    accuracyM: filterByRange(fix.accuracyM, Number.MIN_VALUE, MAX_VALUE),
    isAfterResume: fix.isAfterResume,
    timeMs: 0,
    isAccepted: false,
    verticalRateMps: null,
  };
}

function extendRun(run: OutlierRun | null, point: TrackPoint): OutlierRun {
  if (run?.last.fixTimeMs === point.fixTimeMs) {
    return run;
  }
  // The fallback speed lets a receiver without a speed acquire its first reference in a jet stream.
  return run &&
    canFollow(run.last, point, point.fixTimeMs - run.last.fixTimeMs, MAX_IMPLIED_SPEED_MPS)
    ? { first: run.first, last: point, count: run.count + 1 }
    : { first: point, last: point, count: 1 };
}

/** Returns a function that accepts or rejects each fix and dates it on the timeline of `clock`. */
export function createFixValidator(
  clock: TimelineClock,
  startedAtMs: number
): (fix: RecordedFix) => TrackPoint {
  let latestReceivedMs = startedAtMs;
  let reference: TrackPoint | null = null;
  /** Unlike `reference.timeMs`, not clamped to keep the timeline from running backwards. */
  let referenceTimeMs = Number.NEGATIVE_INFINITY;
  /** Implied by the leg that ended at `reference`. */
  let referenceSpeedMps = 0;
  let outliers: OutlierRun | null = null;

  function hasValidTime(point: TrackPoint): boolean {
    const timeMs = clock.convertFixTime(point.fixTimeMs);
    return timeMs > referenceTimeMs && clock.isPlausible(timeMs);
  }

  function followsReference(point: TrackPoint): boolean {
    if (!hasValidTime(point)) {
      return false;
    }
    if (!reference) {
      return true;
    }
    const intervalMs = clock.convertFixTime(point.fixTimeMs) - referenceTimeMs;
    clock.removeJump(measureClockJumpMs(reference, point, intervalMs));
    return canFollow(reference, point, intervalMs, referenceSpeedMps);
  }

  /** When enough outliers agree, the reference or the receiver's clock was wrong instead. */
  function adoptOutlier(point: TrackPoint): boolean {
    outliers = extendRun(outliers, point);
    if (outliers.count < NEW_REFERENCE_COUNT) {
      return false;
    }
    if (hasValidTime(point)) {
      return true;
    }
    // Old fixes that arrive together are a cache or a repeated delivery, not a live stream.
    const isLiveStream = point.receivedMs !== outliers.first.receivedMs;
    if (isLiveStream) {
      clock.alignFixTime(point.fixTimeMs);
    }
    return isLiveStream;
  }

  return (fix) => {
    latestReceivedMs = isEpochTime(fix.receivedMs) ? fix.receivedMs : latestReceivedMs;
    const point = createPoint(fix, latestReceivedMs);
    const fixTimeMs = isEpochTime(fix.fixTimeMs) ? fix.fixTimeMs : Number.NaN;
    clock.registerArrival(point.receivedMs, fixTimeMs);
    point.isAccepted = isUsableFix(point) && (followsReference(point) || adoptOutlier(point));

    const timeMs = clock.convertFixTime(fixTimeMs);
    if (point.isAccepted) {
      referenceSpeedMps = computeSpeedMps(reference ?? point, point, timeMs - referenceTimeMs);
      reference = point;
      referenceTimeMs = timeMs;
      outliers = null;
    }
    const arrivalTimeMs = clock.getLatestArrivalMs();
    const latestAllowedMs = arrivalTimeMs + (point.isAccepted ? CLOCK_TOLERANCE_MS : 0);
    point.timeMs = clock.advanceTo(
      Math.round(clock.isPlausible(timeMs) ? Math.min(timeMs, latestAllowedMs) : arrivalTimeMs)
    );
    return point;
  };
}
