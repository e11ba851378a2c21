import type { PageRequest } from "@/database/flightRepository";
import type {
  Flight,
  FlightReference,
  FlightStatus,
  FlightSummary,
  LiveLayout,
  Moment,
  PhaseSegment,
  SmoothnessTotals,
} from "@/types/flight";
import type { FlightGraphics } from "@/types/graphics";
import type { TrackPoint } from "@/types/telemetry";

export interface NewFlight extends FlightReference {
  layout: LiveLayout;
}

export interface ActiveFlight {
  flight: Flight;
  moments: Moment[];
  pointCount: number;
  /** Time of the last stored point, or null when there is none. */
  lastPointMs: number | null;
}

/** Everything that is derived once, when a flight ends. */
export interface FlightCompletion {
  endedAtMs: number;
  summary: FlightSummary;
  smoothnessTotals: SmoothnessTotals;
  segments: PhaseSegment[];
  moments: Moment[];
  graphics: FlightGraphics;
}

/** The active flight: the one whose status is "recording" or "interrupted". Writes are atomic. */
export interface RecordingRepository {
  getActiveFlight: () => Promise<ActiveFlight | null>;
  /** Stores the flight as "recording". Rejects when another flight is active. */
  createFlight: (flight: NewFlight) => Promise<void>;
  setStatus: (flightId: string, status: Exclude<FlightStatus, "completed">) => Promise<void>;
  setLayout: (flightId: string, layout: LiveLayout) => Promise<void>;
  /** Values are rounded as by `quantizeFix`. */
  appendPoints: (flightId: string, points: readonly TrackPoint[]) => Promise<void>;
  /** Lists the points of any flight in order of arrival. */
  listPoints: (flightId: string, page: PageRequest) => Promise<TrackPoint[]>;
  /** Replaces the stored segments from `startIndex` onward. */
  saveSegments: (
    flightId: string,
    startIndex: number,
    segments: readonly PhaseSegment[]
  ) => Promise<void>;
  listSegments: (flightId: string) => Promise<PhaseSegment[]>;
  saveSmoothnessTotals: (flightId: string, totals: SmoothnessTotals) => Promise<void>;
  /** Inserts the moment, or replaces the one with the same id. */
  saveMoment: (moment: Moment) => Promise<void>;
  /** Stores `completion`, sets the status to "completed" and deletes points after `endedAtMs`. */
  completeFlight: (flightId: string, completion: FlightCompletion) => Promise<void>;
}
