import type { ActiveFlight, RecordingRepository } from "@/database/recordingRepository";
import { replayStoredTrack } from "@/recording/replayTrack";
import type { ProgressListener } from "@/types/common";

export function getLastDataMs({ flight, moments, lastPointMs }: ActiveFlight): number {
  return Math.max(flight.startedAtMs, lastPointMs ?? 0, moments.at(-1)?.timeMs ?? 0);
}

/** Returns the flight that an earlier process left active, now marked as interrupted. */
export async function loadInterruptedFlight(
  repository: RecordingRepository
): Promise<ActiveFlight | null> {
  const activeFlight = await repository.getActiveFlight();
  if (activeFlight?.flight.status === "recording") {
    // A full disk must not block the launch, and every later launch treats both statuses alike.
    await repository.setStatus(activeFlight.flight.id, "interrupted").catch(() => undefined);
  }
  return activeFlight;
}

export async function finishInterruptedFlight(
  repository: RecordingRepository,
  activeFlight: ActiveFlight,
  onProgress?: ProgressListener
): Promise<void> {
  const { flight, moments } = activeFlight;
  const tracker = await replayStoredTrack(repository, flight, { onProgress });
  const completion = tracker.buildCompletion(getLastDataMs(activeFlight), moments);
  await repository.completeFlight(flight.id, completion);
}
