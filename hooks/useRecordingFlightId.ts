import { useRecorderState } from "@/store/recorderStore";

/** Returns the id of the flight that is being recorded, or null. */
export function useRecordingFlightId(): string | null {
  return useRecorderState((state) =>
    state.status === "recording" ? state.recording.flight.id : null
  );
}
