import type { Phase, Position } from "@/types/flight";

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface SeriesPoint {
  timeMs: number;
  /** True when the signal was lost between the previous point and this one. */
  isAfterGap: boolean;
}

export interface TracePoint extends SeriesPoint, Position {}

export interface ProfilePoint extends SeriesPoint {
  altitudeM: number | null;
  speedMps: number | null;
}

/** Everything that Flight DNA is drawn from. Ratios are fractions of the flight's duration. */
export interface FlightDna {
  seed: string;
  durationS: number;
  /** In chronological order. The phase is null before the first movement. */
  phaseSpans: { phase: Phase | null; ratio: number }[];
  /** The upper bound of each quarter of the measured speeds; empty when none was measured. */
  speedQuartilesMps: number[];
  /** Evenly spaced over the flight; null where the altitude was not measured. */
  altitudeProfileM: (number | null)[];
  momentCount: number;
  /** Moments too close to tell apart share one ratio. */
  momentRatios: number[];
}

/** Computed once when a flight ends and stored, so that no screen reads track points. */
export interface FlightGraphics {
  trace: TracePoint[];
  profile: ProfilePoint[];
  dna: FlightDna;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** SVG path data in the color of one phase. */
export interface PhasePath {
  phase: Phase;
  path: string;
}
