import type { AltitudeUnit, SpeedUnit } from "@/types/settings";

const SECONDS_PER_HOUR = 3600;

/** A speed unit is its distance unit per hour. */
const METERS_PER_DISTANCE_UNIT: Record<SpeedUnit, number> = { kn: 1852, kmh: 1000, mph: 1609.344 };
const METERS_PER_ALTITUDE_UNIT: Record<AltitudeUnit, number> = { ft: 0.3048, m: 1 };

export function convertDistance(distanceM: number, unit: SpeedUnit): number {
  return distanceM / METERS_PER_DISTANCE_UNIT[unit];
}

export function convertSpeed(speedMps: number, unit: SpeedUnit): number {
  return convertDistance(speedMps * SECONDS_PER_HOUR, unit);
}

export function convertAltitude(altitudeM: number, unit: AltitudeUnit): number {
  return altitudeM / METERS_PER_ALTITUDE_UNIT[unit];
}
