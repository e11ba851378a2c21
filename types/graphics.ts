import type { Phase, Position } from "@/types/flight";

export interface TracePoint extends Position {
  timeMs: number;
  /** True when the signal was lost between the previous point and this one. */
  isAfterGap: boolean;
}

export interface ProfilePoint {
  timeMs: number;
  altitudeM: number | null;
  speedMps: number | null;
  isAfterGap: boolean;
}

/** Everything that Flight DNA is drawn from. Ratios are fractions of the flight's duration. */
export interface FlightDna {
  seed: string;
  phaseSpans: { phase: Phase; ratio: number }[];
  speedQuartilesMps: number[];
  altitudeProfileM: (number | null)[];
  momentRatios: number[];
}

/** Computed once when a flight ends and stored, so that no screen reads track points. */
export interface FlightGraphics {
  trace: TracePoint[];
  profile: ProfilePoint[];
  dna: FlightDna;
}
