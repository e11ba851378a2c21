import type { Position } from "@/types/flight";

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Wraps `angleDeg` into [-180, 180). */
export function wrapAngleDeg(angleDeg: number): number {
  return normalizeHeadingDeg(angleDeg + 180) - 180;
}

/** Wraps `headingDeg` into [0, 360). */
export function normalizeHeadingDeg(headingDeg: number): number {
  return ((headingDeg % 360) + 360) % 360;
}

/** Great-circle distance by the haversine formula. */
export function computeDistanceM(from: Position, to: Position): number {
  const fromLatitudeRad = from.latitudeDeg * RADIANS_PER_DEGREE;
  const toLatitudeRad = to.latitudeDeg * RADIANS_PER_DEGREE;
  const latitudeSine = Math.sin((toLatitudeRad - fromLatitudeRad) / 2);
  const longitudeSine = Math.sin(((to.longitudeDeg - from.longitudeDeg) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latitudeSine * latitudeSine +
    Math.cos(fromLatitudeRad) * Math.cos(toLatitudeRad) * longitudeSine * longitudeSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** The mean speed that covers the great circle between `from` and `to` in `intervalMs`. */
export function computeSpeedMps(from: Position, to: Position, intervalMs: number): number {
  return (computeDistanceM(from, to) * 1000) / intervalMs;
}

/** Initial bearing of the great circle, in [0, 360). */
export function computeBearingDeg(from: Position, to: Position): number {
  const fromLatitudeRad = from.latitudeDeg * RADIANS_PER_DEGREE;
  const toLatitudeRad = to.latitudeDeg * RADIANS_PER_DEGREE;
  const longitudeDeltaRad = (to.longitudeDeg - from.longitudeDeg) * RADIANS_PER_DEGREE;
  const bearingRad = Math.atan2(
    Math.sin(longitudeDeltaRad) * Math.cos(toLatitudeRad),
    Math.cos(fromLatitudeRad) * Math.sin(toLatitudeRad) -
      Math.sin(fromLatitudeRad) * Math.cos(toLatitudeRad) * Math.cos(longitudeDeltaRad)
  );
  return normalizeHeadingDeg(bearingRad / RADIANS_PER_DEGREE);
}

/** The position `distanceM` along the great circle that leaves `origin` at `bearingDeg`. */
export function projectPosition(origin: Position, bearingDeg: number, distanceM: number): Position {
  const angleRad = distanceM / EARTH_RADIUS_M;
  const latitudeRad = origin.latitudeDeg * RADIANS_PER_DEGREE;
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  const latitudeSine =
    Math.sin(latitudeRad) * Math.cos(angleRad) +
    Math.cos(latitudeRad) * Math.sin(angleRad) * Math.cos(bearingRad);
  const longitudeDeltaRad = Math.atan2(
    Math.sin(bearingRad) * Math.sin(angleRad) * Math.cos(latitudeRad),
    Math.cos(angleRad) - Math.sin(latitudeRad) * latitudeSine
  );
  return {
    latitudeDeg: Math.asin(latitudeSine) / RADIANS_PER_DEGREE,
    longitudeDeg: wrapAngleDeg(origin.longitudeDeg + longitudeDeltaRad / RADIANS_PER_DEGREE),
  };
}

/** The position at `ratio` (0 to 1) of the great circle between `from` and `to`. */
export function interpolatePosition(from: Position, to: Position, ratio: number): Position {
  return projectPosition(from, computeBearingDeg(from, to), computeDistanceM(from, to) * ratio);
}
