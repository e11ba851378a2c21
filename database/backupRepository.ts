import type { PageRequest } from "@/database/flightRepository";
import type { FlightCompletion, NewFlight } from "@/database/recordingRepository";
import type { ProgressListener } from "@/types/common";
import type { Flight, Moment, PhaseSegment } from "@/types/flight";
import type { Note } from "@/types/note";
import type { TrackPoint } from "@/types/telemetry";

/** Rejects a restore or an erase while a flight is recording or interrupted. */
export class ActiveFlightError extends Error {}

export interface LibraryOutline {
  /** Oldest first, the active flight included. */
  flightIds: string[];
  /** Rejected points included. */
  pointCount: number;
  noteCount: number;
}

/** A flight at one instant. A recording only appends, so its first `pointCount` points are fixed. */
export interface FlightSnapshot {
  flight: Flight;
  segments: PhaseSegment[];
  moments: Moment[];
  pointCount: number;
}

export type NoteMergeOutcome = "added" | "updated" | "kept";

/** A file can list a flight's points before its id, so points are staged until the flight ends. */
export interface RestoreTransaction {
  /** True when the library had no flight and no note before this transaction. */
  wasLibraryEmpty: boolean;
  stagePoints: (points: readonly TrackPoint[]) => Promise<void>;
  listStagedPoints: (page: PageRequest) => Promise<TrackPoint[]>;
  dropStagedPoints: () => Promise<void>;
  getFlight: (flightId: string) => Promise<Flight | null>;
  /** True when one of `momentIds` belongs to a flight other than `flightId`. */
  hasForeignMoment: (flightId: string, momentIds: string[]) => Promise<boolean>;
  /** Stores a new flight with the staged points. */
  addFlight: (flight: NewFlight, completion: FlightCompletion) => Promise<void>;
  /** Replaces a stored flight's points with the staged ones. Its labels and notes remain. */
  replaceTrack: (flightId: string, completion: FlightCompletion) => Promise<void>;
  /** Keeps the version with the later `updatedAtMs`. The note's flight may be added afterwards. */
  mergeNote: (note: Note) => Promise<NoteMergeOutcome>;
}

/** Whole-library operations. Each read is short, so a recording's writes run between them. */
export interface BackupRepository {
  getOutline: () => Promise<LibraryOutline>;
  getFlightSnapshot: (flightId: string) => Promise<FlightSnapshot | null>;
  /**
   * Returns the accepted points of `page` in the export format: comma-separated JSON objects in
   * UTF-8. Null when the page has no accepted point.
   */
  getPointsJson: (flightId: string, page: PageRequest) => Promise<Uint8Array | null>;
  /** Lists notes by id, starting after `afterNoteId`. Pass "" for the first page. */
  listNotes: (afterNoteId: string, limit: number) => Promise<Note[]>;
  /** Runs `task` in one transaction. Every other database call waits until it ends. */
  restore: <Result>(task: (transaction: RestoreTransaction) => Promise<Result>) => Promise<Result>;
  /** Deletes every row and leaves no deleted content in the database files. */
  eraseAll: (onProgress?: ProgressListener) => Promise<void>;
}
