import type { Fix, TrackPoint } from "@/types/telemetry";

/** Stored integers per unit. A scaled integer takes two to four bytes where a float takes eight. */
export const POINT_SCALES = {
  coordinate: 1e7,
  altitude: 1e2,
  speed: 1e2,
  heading: 1e2,
  accuracy: 1e3,
  verticalRate: 1e2,
} as const;

/** A track point as integers. A missing or invalid value is null. */
export type EncodedPoint = [
  timeMs: number,
  fixTimeMs: number | null,
  receivedMs: number,
  latitudeE7: number | null,
  longitudeE7: number | null,
  altitudeCm: number | null,
  mslAltitudeCm: number | null,
  speedCmps: number | null,
  headingCdeg: number | null,
  accuracyMm: number | null,
  verticalRateCmps: number | null,
  isAccepted: number,
  isAfterResume: number,
];

function encodeValue(value: number | null, scale: number): number | null {
  if (value === null) {
    return null;
  }
  // Adding zero turns -0, which SQLite cannot store, into 0.
  const scaled = Math.round(value * scale) + 0;
  return Number.isSafeInteger(scaled) ? scaled : null;
}

function decodeValue(scaled: number | null, scale: number): number | null {
  return scaled === null ? null : scaled / scale;
}

function quantizeValue(value: number | null, scale: number): number | null {
  return decodeValue(encodeValue(value, scale), scale);
}

/** Returns `fix` as it will be read back, so that live and replayed input are identical. */
export function quantizeFix(fix: Fix): Fix {
  return {
    fixTimeMs: quantizeValue(fix.fixTimeMs, 1) ?? Number.NaN,
    receivedMs: Math.round(fix.receivedMs),
    latitudeDeg: quantizeValue(fix.latitudeDeg, POINT_SCALES.coordinate) ?? Number.NaN,
    longitudeDeg: quantizeValue(fix.longitudeDeg, POINT_SCALES.coordinate) ?? Number.NaN,
    altitudeM: quantizeValue(fix.altitudeM, POINT_SCALES.altitude),
    mslAltitudeM: quantizeValue(fix.mslAltitudeM, POINT_SCALES.altitude),
    speedMps: quantizeValue(fix.speedMps, POINT_SCALES.speed),
    headingDeg: quantizeValue(fix.headingDeg, POINT_SCALES.heading),
    accuracyM: quantizeValue(fix.accuracyM, POINT_SCALES.accuracy),
  };
}

export function encodePoint(point: TrackPoint): EncodedPoint {
  return [
    Math.round(point.timeMs),
    encodeValue(point.fixTimeMs, 1),
    Math.round(point.receivedMs),
    encodeValue(point.latitudeDeg, POINT_SCALES.coordinate),
    encodeValue(point.longitudeDeg, POINT_SCALES.coordinate),
    encodeValue(point.altitudeM, POINT_SCALES.altitude),
    encodeValue(point.mslAltitudeM, POINT_SCALES.altitude),
    encodeValue(point.speedMps, POINT_SCALES.speed),
    encodeValue(point.headingDeg, POINT_SCALES.heading),
    encodeValue(point.accuracyM, POINT_SCALES.accuracy),
    encodeValue(point.verticalRateMps, POINT_SCALES.verticalRate),
    Number(point.isAccepted),
    Number(point.isAfterResume),
  ];
}

export function decodePoint(encoded: EncodedPoint): TrackPoint {
  return {
    timeMs: encoded[0],
    fixTimeMs: encoded[1] ?? Number.NaN,
    receivedMs: encoded[2],
    latitudeDeg: decodeValue(encoded[3], POINT_SCALES.coordinate) ?? Number.NaN,
    longitudeDeg: decodeValue(encoded[4], POINT_SCALES.coordinate) ?? Number.NaN,
    altitudeM: decodeValue(encoded[5], POINT_SCALES.altitude),
    mslAltitudeM: decodeValue(encoded[6], POINT_SCALES.altitude),
    speedMps: decodeValue(encoded[7], POINT_SCALES.speed),
    headingDeg: decodeValue(encoded[8], POINT_SCALES.heading),
    accuracyM: decodeValue(encoded[9], POINT_SCALES.accuracy),
    verticalRateMps: decodeValue(encoded[10], POINT_SCALES.verticalRate),
    isAccepted: encoded[11] === 1,
    isAfterResume: encoded[12] === 1,
  };
}
