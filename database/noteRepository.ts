import type { PageRequest } from "@/database/flightRepository";
import type { LinkedNote, Note, NoteContent } from "@/types/note";

export interface NoteDraft {
  /** The edited note's id; no such note exists yet when the draft is of a new note. */
  noteId: string;
  content: NoteContent;
  updatedAtMs: number;
}

/** Lists are newest first, by creation time. */
export interface NoteRepository {
  /** Matches `searchText` as a substring of title or body after folding case and accents. */
  search: (searchText: string, page: PageRequest) => Promise<LinkedNote[]>;
  listForFlight: (flightId: string) => Promise<Note[]>;
  getNote: (noteId: string) => Promise<LinkedNote | null>;
  /** Inserts or replaces the note and deletes its draft. A deleted flight is stored as no link. */
  saveNote: (note: Note) => Promise<void>;
  /** Also deletes the note's draft. */
  deleteNote: (noteId: string) => Promise<void>;
  listDrafts: () => Promise<NoteDraft[]>;
  saveDraft: (draft: NoteDraft) => Promise<void>;
  deleteDraft: (noteId: string) => Promise<void>;
}
