export const PHASES = [
  "taxi",
  "takeoff",
  "climb",
  "cruise",
  "descent",
  "landing",
  "unknown",
] as const;
export type Phase = (typeof PHASES)[number];

export const FLIGHT_STATUSES = ["recording", "completed", "interrupted"] as const;
export type FlightStatus = (typeof FLIGHT_STATUSES)[number];

export const LIVE_LAYOUTS = ["focused", "full"] as const;
export type LiveLayout = (typeof LIVE_LAYOUTS)[number];

export interface Position {
  latitudeDeg: number;
  longitudeDeg: number;
}

export interface FlightLabels {
  originLabel: string | null;
  destinationLabel: string | null;
}

/** The fields that title and date a flight wherever it is mentioned. */
export interface FlightReference extends FlightLabels {
  id: string;
  startedAtMs: number;
  /** Minutes east of UTC at departure. Every date and time of the flight is shown in it. */
  utcOffsetMin: number;
}

export interface SmoothnessTotals {
  /** Time covered by accelerometer samples. */
  measuredDurationS: number;
  /** Sum of each smoothness score multiplied by the seconds that it lasted. */
  weightedScoreSum: number;
}

/** A value is null when it was never measured. */
export interface FlightSummary {
  durationS: number;
  airTimeS: number | null;
  distanceM: number;
  maxSpeedMps: number | null;
  maxAltitudeM: number | null;
  avgSmoothness: number | null;
  /** Share of `durationS` with a current accepted fix, from 0 to 1. */
  gpsCoverageRatio: number;
}

/** The `FlightSummary` fields hold zero or null until `status` is "completed". */
export interface Flight extends FlightReference, FlightSummary {
  status: FlightStatus;
  endedAtMs: number | null;
  layout: LiveLayout;
  smoothnessTotals: SmoothnessTotals;
  dnaSeed: string;
}

export interface PhaseSegment {
  phase: Phase;
  startMs: number;
  /** Null for the open segment of an active flight. */
  endMs: number | null;
}

export interface Moment {
  id: string;
  flightId: string;
  timeMs: number;
  position: Position | null;
  label: string | null;
}
