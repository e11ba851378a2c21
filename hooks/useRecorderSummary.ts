import { useShallow } from "zustand/react/shallow";
import { useRecorderState } from "@/store/recorderStore";
import type { FlightReference } from "@/types/flight";
import type { RecorderState } from "@/types/recording";
import { getPhaseStatus, type PhaseStatus } from "@/utils/phaseStatus";

type RecorderSummary =
  | { status: "idle" }
  | { status: "interrupted"; flight: FlightReference }
  | { status: "recording"; flight: FlightReference; phaseStatus: PhaseStatus; elapsedS: number };

function summarizeState(state: RecorderState): RecorderSummary {
  if (state.status === "idle") {
    return state;
  }
  if (state.status === "interrupted") {
    return { status: state.status, flight: state.interrupted.flight };
  }
  const { flight, snapshot } = state.recording;
  return {
    status: state.status,
    flight,
    phaseStatus: getPhaseStatus(snapshot.readings),
    elapsedS: Math.floor(snapshot.readings.elapsedS),
  };
}

/** What the tabs show of the active flight. It changes at most once a second. */
export function useRecorderSummary(): RecorderSummary {
  return useRecorderState(useShallow(summarizeState));
}
