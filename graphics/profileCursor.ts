import { clamp, interpolate } from "@/graphics/math";
import { getProfileReading, type ProfileReading } from "@/graphics/series";
import type { Moment, Phase, PhaseSegment } from "@/types/flight";
import type { ProfilePoint, TimeRange } from "@/types/graphics";

const SNAP_DISTANCE_PX = 6;
/** A screen reader crosses the flight in this many steps, stopping also at each moment. */
const STEP_COUNT = 20;

type MomentTime = Pick<Moment, "timeMs">;

export interface FlightCursor {
  timeMs: number;
  reading: ProfileReading;
  /** "unknown" in a gap, and null before the first movement. */
  phase: Phase | null;
  moment: Moment | null;
}

export function getCursor(
  timeMs: number,
  profile: readonly ProfilePoint[],
  segments: readonly PhaseSegment[],
  moments: readonly Moment[]
): FlightCursor {
  const reading = getProfileReading(profile, timeMs);
  const isMeasured = reading.altitudeM !== null || reading.speedMps !== null;
  const segment = segments.findLast(
    ({ phase, startMs }) => phase !== "unknown" && startMs <= timeMs
  );
  return {
    timeMs,
    reading,
    phase: isMeasured ? (segment?.phase ?? null) : "unknown",
    moment: moments.find((moment) => moment.timeMs === timeMs) ?? null,
  };
}

/** The cursor starts at the first moment, or else at the flight's highest point. */
export function getInitialCursorMs(
  profile: readonly ProfilePoint[],
  moments: readonly MomentTime[],
  range: TimeRange
): number {
  const maxAltitudeM = Math.max(...profile.flatMap(({ altitudeM }) => altitudeM ?? []));
  const highestPoint = profile.find(({ altitudeM }) => altitudeM === maxAltitudeM);
  return (moments[0] ?? highestPoint ?? profile[0])?.timeMs ?? range.startMs;
}

/** Returns the time at `x` on a plot of `width`, snapped to the nearest moment within reach. */
export function getCursorMsAt(
  x: number,
  width: number,
  moments: readonly MomentTime[],
  { startMs, endMs }: TimeRange
): number {
  const timeMs = interpolate(startMs, endMs, clamp(x / width, 0, 1));
  let nearestMs = timeMs;
  let nearestDistanceMs = ((endMs - startMs) * SNAP_DISTANCE_PX) / width;
  for (const moment of moments) {
    const distanceMs = Math.abs(moment.timeMs - timeMs);
    if (distanceMs < nearestDistanceMs) {
      nearestMs = moment.timeMs;
      nearestDistanceMs = distanceMs;
    }
  }
  return nearestMs;
}

export function stepCursorMs(
  cursorMs: number,
  direction: 1 | -1,
  moments: readonly MomentTime[],
  { startMs, endMs }: TimeRange
): number {
  const momentOffsetsMs = moments
    .map(({ timeMs }) => (timeMs - cursorMs) * direction)
    .filter((offsetMs) => offsetMs > 0);
  const stepMs = Math.min((endMs - startMs) / STEP_COUNT, ...momentOffsetsMs);
  return clamp(cursorMs + stepMs * direction, startMs, endMs);
}
