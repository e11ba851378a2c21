import type {
  FlightLabels,
  FlightReference,
  LiveLayout,
  Moment,
  PhaseSegment,
} from "@/types/flight";
import type { TracePoint } from "@/types/graphics";
import type { LiveReadings } from "@/types/telemetry";

/** What Live draws, for a recording or the sample. An array keeps its identity until it changes. */
export interface LiveSnapshot {
  readings: LiveReadings;
  segments: readonly PhaseSegment[];
  trace: readonly TracePoint[];
}

export interface FlightSetup extends FlightLabels {
  layout: LiveLayout;
}

export interface ActiveRecording {
  flight: FlightReference;
  layout: LiveLayout;
  snapshot: LiveSnapshot;
  moments: readonly Moment[];
  isForegroundOnly: boolean;
  isNotificationBlocked: boolean;
  /** True from a failed write until the next successful one. */
  hasWriteFailure: boolean;
  /** The arrival time once the recording has run on for over 30 minutes after landing. */
  suggestedEndMs: number | null;
}

export interface InterruptedRecording {
  flight: FlightReference;
  /** Time of the last stored point or moment, where Finish ends the flight. */
  lastDataMs: number;
}

export type RecorderState =
  | { status: "idle" }
  | { status: "interrupted"; interrupted: InterruptedRecording }
  | { status: "recording"; recording: ActiveRecording };
