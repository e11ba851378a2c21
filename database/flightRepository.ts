import type { ProgressListener } from "@/types/common";
import type { Flight, FlightLabels, FlightReference, Moment, PhaseSegment } from "@/types/flight";
import type { FlightDna, FlightGraphics } from "@/types/graphics";

export interface FlightListItem extends FlightReference {
  durationS: number;
  distanceM: number;
  dna: FlightDna;
}

export interface FlightDetail {
  flight: Flight;
  segments: PhaseSegment[];
  moments: Moment[];
  graphics: FlightGraphics;
}

export interface FlightTotals {
  flightCount: number;
  distanceM: number;
  durationS: number;
}

export interface YearTotals extends FlightTotals {
  /** The year at departure, in each flight's own UTC offset. */
  year: number;
}

export interface PersonalRecord {
  flight: FlightReference;
  value: number;
}

/** A record is null when no flight measured its value. The earlier flight wins a tie. */
export interface PersonalRecords {
  durationS: PersonalRecord | null;
  maxSpeedMps: PersonalRecord | null;
  maxAltitudeM: PersonalRecord | null;
}

export interface PageRequest {
  offset: number;
  limit: number;
}

/** The library of completed flights. Lists are newest first. */
export interface FlightRepository {
  listCompleted: (page: PageRequest) => Promise<FlightListItem[]>;
  /** Lists every flight that a note can link to, the active one included. */
  listReferences: () => Promise<FlightReference[]>;
  /** Null unless `flightId` names a completed flight. */
  getDetail: (flightId: string) => Promise<FlightDetail | null>;
  getTotals: () => Promise<FlightTotals>;
  listYearTotals: () => Promise<YearTotals[]>;
  getRecords: () => Promise<PersonalRecords>;
  updateLabels: (flightId: string, labels: FlightLabels) => Promise<void>;
  renameMoment: (momentId: string, label: string | null) => Promise<void>;
  /** `dna` replaces the flight's Flight DNA, which depends on its moments. */
  deleteMoment: (momentId: string, dna: FlightDna) => Promise<void>;
  /** Removes the flight, its points, phases and moments, and unlinks its notes, atomically. */
  deleteFlight: (flightId: string, onProgress?: ProgressListener) => Promise<void>;
}
