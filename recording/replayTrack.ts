import type { RecordingRepository } from "@/database/recordingRepository";
import { createFlightTracker, type FlightTracker } from "@/recording/flightTracker";
import type { ProgressListener } from "@/types/common";
import type { Flight } from "@/types/flight";

/** Each page is an asynchronous read, which lets the UI draw between pages without a timer. */
const PAGE_SIZE = 500;

interface ReplayOptions {
  /** Points after this time on the timeline are left out. */
  endMs?: number;
  onProgress?: ProgressListener;
}

/** Rebuilds the tracker of the active flight from its stored points. */
export async function replayStoredTrack(
  repository: RecordingRepository,
  flight: Pick<Flight, "id" | "startedAtMs" | "smoothnessTotals">,
  { endMs = Number.POSITIVE_INFINITY, onProgress }: ReplayOptions
): Promise<FlightTracker> {
  const tracker = createFlightTracker(flight.startedAtMs, flight.smoothnessTotals);
  const pointCount = (await repository.getActiveFlight())?.pointCount ?? 0;
  for (let offset = 0; offset < pointCount; offset += PAGE_SIZE) {
    const page = await repository.listPoints(flight.id, { offset, limit: PAGE_SIZE });
    const points = page.filter((point) => point.timeMs <= endMs);
    for (const point of points) {
      tracker.addFix(point, point.isAfterResume);
    }
    if (points.length < PAGE_SIZE) {
      break;
    }
    onProgress?.((offset + PAGE_SIZE) / pointCount);
  }
  onProgress?.(1);
  return tracker;
}
