import type { FlightReference } from "@/types/flight";

export const NOTE_TIMINGS = ["before", "during", "after"] as const;
export type NoteTiming = (typeof NOTE_TIMINGS)[number];

/** The fields that the user edits. */
export interface NoteContent {
  title: string;
  body: string;
  timing: NoteTiming;
  flightId: string | null;
}

export interface Note extends NoteContent {
  id: string;
  createdAtMs: number;
  updatedAtMs: number;
}

export interface LinkedNote extends Note {
  flight: FlightReference | null;
}
