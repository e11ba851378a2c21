import { translate } from "@/i18n/translate";
import type { Settings } from "@/types/settings";
import { convertAltitude, convertDistance, convertSpeed } from "@/utils/units";

export const MISSING_VALUE = "–";

/** A number and its unit, kept apart because screens draw them in different sizes. */
export interface Measurement {
  value: string;
  unit: string;
}

export type UnitSettings = Pick<Settings, "speedUnit" | "altUnit">;

/** Each function formats null as `MISSING_VALUE`. */
export interface MeasurementFormatter {
  formatNumber: (value: number | null, fractionDigitCount?: 0 | 1) => string;
  formatSpeed: (speedMps: number | null) => Measurement;
  formatAltitude: (altitudeM: number | null) => Measurement;
  formatDistance: (distanceM: number | null) => Measurement;
  formatVerticalRate: (verticalRateMps: number | null) => Measurement;
}

/** Distances below this many units show one fraction digit. */
const FRACTIONAL_DISTANCE_LIMIT = 10;
const FEET_PER_MINUTE_STEP = 10;

export function joinMeasurement({ value, unit }: Measurement): string {
  return value === MISSING_VALUE || unit === "" ? value : `${value} ${unit}`;
}

export function createMeasurementFormatter(
  { speedUnit, altUnit }: UnitSettings,
  languageTag: string
): MeasurementFormatter {
  const numberFormats = [
    new Intl.NumberFormat(languageTag, { maximumFractionDigits: 0 }),
    new Intl.NumberFormat(languageTag, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
  ] as const;

  function formatNumber(value: number | null, fractionDigitCount: 0 | 1 = 0): string {
    if (value === null) {
      return MISSING_VALUE;
    }
    // Intl prints "-0" for a negative value that rounds to zero.
    const roundsToZero = Math.abs(value) < 0.5 / 10 ** fractionDigitCount;
    return numberFormats[fractionDigitCount].format(roundsToZero ? 0 : value);
  }

  function formatDistance(distanceM: number | null): Measurement {
    const distance = distanceM === null ? null : convertDistance(distanceM, speedUnit);
    const isShort = distance !== null && distance > 0 && distance < FRACTIONAL_DISTANCE_LIMIT;
    return {
      value: formatNumber(distance, isShort ? 1 : 0),
      unit: translate(`units.distance.${speedUnit}`),
    };
  }

  function formatVerticalRate(verticalRateMps: number | null): Measurement {
    const unit = translate(`units.verticalRate.${altUnit}`);
    if (altUnit === "m" || verticalRateMps === null) {
      return { value: formatNumber(verticalRateMps, 1), unit };
    }
    const stepCount = Math.round(
      convertAltitude(verticalRateMps * 60, "ft") / FEET_PER_MINUTE_STEP
    );
    return { value: formatNumber(stepCount * FEET_PER_MINUTE_STEP), unit };
  }

  return {
    formatNumber,
    formatDistance,
    formatVerticalRate,
    formatSpeed: (speedMps) => ({
      value: formatNumber(speedMps === null ? null : convertSpeed(speedMps, speedUnit)),
      unit: translate(`units.speed.${speedUnit}`),
    }),
    formatAltitude: (altitudeM) => ({
      value: formatNumber(altitudeM === null ? null : convertAltitude(altitudeM, altUnit)),
      unit: translate(`units.altitude.${altUnit}`),
    }),
  };
}
