import { RADIANS_PER_DEGREE } from "@/telemetry/geodesy";

export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** Cartesian coordinates have no discontinuity at the antimeridian or the poles. */
export function toUnitVector(longitudeDeg: number, latitudeDeg: number): Vector {
  const longitudeRad = longitudeDeg * RADIANS_PER_DEGREE;
  const latitudeRad = latitudeDeg * RADIANS_PER_DEGREE;
  const cosLatitude = Math.cos(latitudeRad);
  return {
    x: cosLatitude * Math.cos(longitudeRad),
    y: cosLatitude * Math.sin(longitudeRad),
    z: Math.sin(latitudeRad),
  };
}

export function normalizeVector({ x, y, z }: Vector): Vector {
  const length = Math.hypot(x, y, z);
  return length === 0 ? { x: 1, y: 0, z: 0 } : { x: x / length, y: y / length, z: z / length };
}

/** Returns the straight-line distance, which between unit vectors is the chord length. */
export function getDistance(first: Vector, second: Vector): number {
  return Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z);
}

export function addScaledVector(base: Vector, direction: Vector, factor: number): Vector {
  return {
    x: base.x + direction.x * factor,
    y: base.y + direction.y * factor,
    z: base.z + direction.z * factor,
  };
}

/** Returns the unit vector at the middle of the bounding box of `vectors`. */
export function getCenterVector(vectors: readonly Vector[]): Vector {
  const getMiddle = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  return normalizeVector({
    x: getMiddle(vectors.map(({ x }) => x)),
    y: getMiddle(vectors.map(({ y }) => y)),
    z: getMiddle(vectors.map(({ z }) => z)),
  });
}
