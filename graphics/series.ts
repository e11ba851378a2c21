import { getRatio, interpolate } from "@/graphics/math";
import type { ProfilePoint, SeriesPoint } from "@/types/graphics";

export interface SeriesLocation<Point> {
  previous: Point;
  next: Point;
  /** From 0 at `previous` to 1 at `next`. */
  ratio: number;
}

/** Returns the two points around `timeMs`. Outside the series, both are its nearest end. */
export function locateTime<Point extends SeriesPoint>(
  points: readonly Point[],
  timeMs: number
): SeriesLocation<Point> | null {
  let lowIndex = 0;
  let highIndex = points.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((points[middleIndex] as Point).timeMs < timeMs) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  const next = points[lowIndex];
  if (!next) {
    return null;
  }
  const previous = next.timeMs > timeMs ? (points[lowIndex - 1] ?? next) : next;
  return { previous, next, ratio: getRatio(timeMs, previous.timeMs, next.timeMs) };
}

export type ProfileReading = Pick<ProfilePoint, "altitudeM" | "speedMps">;

/** A fix stands for this much time on either side, or for the share that a chart cannot resolve. */
const MIN_READING_VALIDITY_MS = 30_000;
const READING_VALIDITY_RATIO = 0.008;

function interpolateNullable(
  start: number | null,
  end: number | null,
  ratio: number
): number | null {
  if (start === null || end === null) {
    return ratio < 0.5 ? start : end;
  }
  return interpolate(start, end, ratio);
}

/** Returns the altitude and speed at `timeMs`; both are null where nothing was measured. */
export function getProfileReading(
  profile: readonly ProfilePoint[],
  timeMs: number
): ProfileReading {
  const location = locateTime(profile, timeMs);
  if (!location) {
    return { altitudeM: null, speedMps: null };
  }
  const { previous, next, ratio } = location;
  if (previous === next || next.isAfterGap) {
    const nearest = ratio < 0.5 ? previous : next;
    const durationMs = (profile.at(-1)?.timeMs ?? 0) - (profile[0]?.timeMs ?? 0);
    const validityMs = Math.max(MIN_READING_VALIDITY_MS, durationMs * READING_VALIDITY_RATIO);
    return Math.abs(nearest.timeMs - timeMs) <= validityMs
      ? { altitudeM: nearest.altitudeM, speedMps: nearest.speedMps }
      : { altitudeM: null, speedMps: null };
  }
  return {
    altitudeM: interpolateNullable(previous.altitudeM, next.altitudeM, ratio),
    speedMps: interpolateNullable(previous.speedMps, next.speedMps, ratio),
  };
}
