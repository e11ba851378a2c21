import type { BackupRepository } from "@/database/backupRepository";
import type { FlightRepository } from "@/database/flightRepository";
import type { NoteRepository } from "@/database/noteRepository";
import type { RecordingRepository } from "@/database/recordingRepository";
import type { Unsubscribe } from "@/types/common";

/** The data that a committed write changed. Appending track points publishes no topic. */
export type DataTopic = "flights" | "notes" | "drafts";

export interface Database {
  /** Opens and migrates. Does nothing once open, and can be called again after a failure. */
  open: () => Promise<void>;
  subscribe: (onChange: (topics: DataTopic[]) => void) => Unsubscribe;
  backup: BackupRepository;
  flights: FlightRepository;
  notes: NoteRepository;
  recording: RecordingRepository;
}
