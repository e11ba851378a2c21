import { createHeadlessRecorder, recordFlight } from "@/dev/node/headlessRecorder";
import type { FlightSummary, PhaseSegment } from "@/types/flight";
import type { Fix } from "@/types/telemetry";

export interface ReplayResult
  extends Pick<FlightSummary, "durationS" | "distanceM" | "maxSpeedMps" | "maxAltitudeM"> {
  pointCount: number;
  acceptedCount: number;
  segments: PhaseSegment[];
}

/** Records `fixes` from Begin to Stop, and returns what the database then holds. */
export async function replayTrack(fixes: readonly Fix[]): Promise<ReplayResult> {
  const headlessRecorder = createHeadlessRecorder(fixes[0]?.receivedMs ?? 0);
  const { flights, recording } = headlessRecorder.database;
  const flightId = await recordFlight(headlessRecorder, fixes);
  const detail = await flights.getDetail(flightId);
  if (!detail) {
    throw new Error(`flight ${flightId} is not in the database after Stop`);
  }
  // The extra row would reveal a point that was stored twice.
  const points = await recording.listPoints(flightId, { offset: 0, limit: fixes.length + 1 });
  const { durationS, distanceM, maxSpeedMps, maxAltitudeM } = detail.flight;
  return {
    pointCount: points.length,
    acceptedCount: points.filter((point) => point.isAccepted).length,
    durationS,
    distanceM,
    maxSpeedMps,
    maxAltitudeM,
    segments: detail.segments,
  };
}
