import { MAX_AIRPORT_ALTITUDE_M } from "@/telemetry/thresholds";
import type { FlightSummary, PhaseSegment } from "@/types/flight";
import type { TrackSample } from "@/types/telemetry";

/** The records are medians, which a true peak exceeds by less than these margins. */
const ALTITUDE_RECORD_MARGIN_M = 500;
const SPEED_RECORD_MARGIN_MPS = 30;

export type FlightRecords = Pick<FlightSummary, "maxAltitudeM" | "maxSpeedMps">;

/**
 * Returns a test for the samples that agree with the finished flight. A receiver fault that passed
 * the live filters would otherwise draw a spike and set the scale of the profile.
 */
export function createPlausibilityTest(
  records: FlightRecords,
  segments: readonly PhaseSegment[]
): (sample: TrackSample) => boolean {
  const maxAltitudeM =
    (records.maxAltitudeM ?? Number.POSITIVE_INFINITY) + ALTITUDE_RECORD_MARGIN_M;
  const maxSpeedMps = (records.maxSpeedMps ?? Number.POSITIVE_INFINITY) + SPEED_RECORD_MARGIN_MPS;
  const firstAirborne = segments.find(({ phase }) => phase !== "taxi" && phase !== "unknown");
  const takeoffMs =
    firstAirborne?.phase === "takeoff" ? firstAirborne.startMs : Number.NEGATIVE_INFINITY;

  return ({ timeMs, altitudeM, speedMps }) => {
    const altitudeLimitM = timeMs < takeoffMs ? MAX_AIRPORT_ALTITUDE_M : maxAltitudeM;
    return (
      (altitudeM === null || altitudeM <= altitudeLimitM) &&
      (speedMps === null || speedMps <= maxSpeedMps)
    );
  };
}
