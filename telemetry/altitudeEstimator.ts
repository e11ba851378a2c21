import { filterByRange } from "@/telemetry/fixRules";
import { createSpikeFilter, updateSpikeFilter } from "@/telemetry/spikeFilter";
import {
  AIRCRAFT_ONLY_SPEED_MPS,
  ALTITUDE_SPIKE_LIMITS,
  DERIVATION_WINDOW_MS,
  MAX_ALTITUDE_M,
  MIN_ALTITUDE_M,
} from "@/telemetry/thresholds";
import { advanceWindow } from "@/telemetry/trailingWindow";
import type { TrackPoint } from "@/types/telemetry";

export interface Altitude {
  /** Above mean sea level where known. Null when missing or a spike. */
  altitudeM: number | null;
  /** During a spike, the last altitude before it. */
  displayedAltitudeM: number | null;
  verticalRateMps: number | null;
  /** The middle of the interval that `verticalRateMps` describes. */
  verticalRateTimeMs: number;
}

/** Receivers report an altitude of exactly zero when they have only a horizontal position. */
function filterAltitude(altitudeM: number | null, speedMps: number | null): number | null {
  const isPlaceholder =
    altitudeM === 0 && (speedMps === null || speedMps > AIRCRAFT_ONLY_SPEED_MPS);
  return isPlaceholder ? null : filterByRange(altitudeM, MIN_ALTITUDE_M, MAX_ALTITUDE_M);
}

/** Returns a function that estimates the altitude and vertical rate at each accepted point. */
export function createAltitudeEstimator(): (
  point: TrackPoint,
  speedMps: number | null,
  hasDatumChanged: boolean
) => Altitude {
  // The sea-level altitude comes and goes, and its offset of up to 100 m would read as a climb.
  // So the displayed altitude and the source's own, which gives the rate, are filtered separately.
  const displayFilter = createSpikeFilter(ALTITUDE_SPIKE_LIMITS);
  const sourceFilter = createSpikeFilter(ALTITUDE_SPIKE_LIMITS);
  let recentAltitudes: { timeMs: number; altitudeM: number }[] = [];

  return (point, speedMps, hasDatumChanged) => {
    const { timeMs } = point;
    const altitudeM = filterAltitude(point.mslAltitudeM ?? point.altitudeM, speedMps);
    const isSpike = updateSpikeFilter(displayFilter, altitudeM, timeMs) === "spike";
    const altitude: Altitude = {
      altitudeM: isSpike ? null : altitudeM,
      displayedAltitudeM: isSpike ? displayFilter.value : altitudeM,
      verticalRateMps: null,
      verticalRateTimeMs: timeMs,
    };

    const sourceAltitudeM = filterAltitude(point.altitudeM, speedMps);
    const verdict = updateSpikeFilter(sourceFilter, sourceAltitudeM, timeMs);
    if (hasDatumChanged || verdict === "step") {
      recentAltitudes = [];
    }
    if (sourceAltitudeM === null || verdict === "spike") {
      return altitude;
    }
    const baseline = advanceWindow(
      recentAltitudes,
      { timeMs, altitudeM: sourceAltitudeM },
      DERIVATION_WINDOW_MS
    );
    if (baseline) {
      const spanMs = timeMs - baseline.timeMs;
      altitude.verticalRateMps = ((sourceAltitudeM - baseline.altitudeM) * 1000) / spanMs;
      altitude.verticalRateTimeMs = Math.round(timeMs - spanMs / 2);
    }
    return altitude;
  };
}
