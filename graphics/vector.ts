import { RADIANS_PER_DEGREE } from "@/graphics/math";

export const EARTH_RADIUS_M = 6_371_000;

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
