import { type Formatter, useFormatter } from "@/hooks/useFormatter";
import { useLiveSnapshot } from "@/hooks/useLiveSnapshot";
import { translate } from "@/i18n/translate";
import type { LiveReadings } from "@/types/telemetry";
import { formatDuration } from "@/utils/duration";
import { type Measurement, MISSING_VALUE } from "@/utils/measurementFormatter";

interface ReadoutValue extends Measurement {
  isDimmed: boolean;
  /** The age of a stale reading. */
  note?: string;
}

function withAge(measurement: Measurement, readings: LiveReadings): ReadoutValue {
  if (!readings.isStale || measurement.value === MISSING_VALUE) {
    return { ...measurement, isDimmed: false };
  }
  const age = formatDuration(readings.acceptedFixAgeS ?? 0);
  return { ...measurement, isDimmed: true, note: translate("live.readouts.age", { age }) };
}

const READOUT_FORMATTERS = {
  speed: (readings, { formatSpeed }) => withAge(formatSpeed(readings.speedMps), readings),
  altitude: (readings, { formatAltitude }) => withAge(formatAltitude(readings.altitudeM), readings),
  verticalRate: ({ verticalRateMps, isStale }, { formatVerticalRate }) => ({
    ...formatVerticalRate(verticalRateMps),
    isDimmed: isStale,
  }),
  distance: ({ distanceM, isStale }, { formatDistance }) => ({
    ...formatDistance(distanceM),
    isDimmed: isStale,
  }),
  smoothness: ({ smoothness }, { formatNumber }) => ({
    value: formatNumber(smoothness),
    unit: "",
    isDimmed: false,
  }),
  accuracy({ accuracyM, gpsQuality }, { formatAltitude }) {
    const { value, unit } = formatAltitude(accuracyM);
    return {
      value: value === MISSING_VALUE ? value : translate("live.readouts.accuracyValue", { value }),
      unit,
      isDimmed: gpsQuality === "lost",
    };
  },
} satisfies Record<string, (readings: LiveReadings, formatter: Formatter) => ReadoutValue>;

export type ReadoutName = keyof typeof READOUT_FORMATTERS;

/** Selects the formatted text, so a fix that leaves it unchanged causes no render. */
export function useLiveReadout(name: ReadoutName): ReadoutValue & { label: string } {
  const formatter = useFormatter();
  const readout = useLiveSnapshot(({ readings }) => READOUT_FORMATTERS[name](readings, formatter));
  return { ...readout, label: translate(`live.readouts.${name}`) };
}
