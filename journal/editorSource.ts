import type { NoteDraft, NoteRepository } from "@/database/noteRepository";
import { NOTE_TIMINGS, type Note, type NoteContent } from "@/types/note";

/** The value of the route's `id` parameter that opens a blank note. */
export const NEW_NOTE_ID = "new";

export interface NoteRouteParameters {
  id: string;
  flightId?: string;
  timing?: string;
}

/** What the editor starts from. */
export interface EditorSource {
  noteId: string;
  /** Null until a new note has been saved. */
  savedNote: Note | null;
  content: NoteContent;
  isDraftRestored: boolean;
  /** For a blank note, the latest draft of any other note, which the user may be looking for. */
  otherDraft: NoteDraft | null;
}

function createBlankContent({ flightId, timing }: NoteRouteParameters): NoteContent {
  const defaultTiming = flightId ? "after" : "before";
  return {
    title: "",
    body: "",
    timing: NOTE_TIMINGS.find((value) => value === timing) ?? defaultTiming,
    flightId: flightId || null,
  };
}

/**
 * Returns null when `parameters.id` names neither a note nor a draft. A blank note takes a fresh
 * id, so its draft never replaces an earlier one.
 */
export async function loadEditorSource(
  notes: NoteRepository,
  parameters: NoteRouteParameters,
  createId: () => string
): Promise<EditorSource | null> {
  const drafts = await notes.listDrafts();
  if (parameters.id === NEW_NOTE_ID) {
    return {
      noteId: createId(),
      savedNote: null,
      content: createBlankContent(parameters),
      isDraftRestored: false,
      otherDraft: drafts[0] ?? null,
    };
  }
  const noteId = parameters.id;
  const savedNote = await notes.getNote(noteId);
  const draft = drafts.find((candidate) => candidate.noteId === noteId);
  const storedContent = draft?.content ?? savedNote;
  if (!storedContent) {
    return null;
  }
  const { title, body, timing, flightId } = storedContent;
  return {
    noteId,
    savedNote,
    content: { title, body, timing, flightId },
    isDraftRestored: draft !== undefined,
    otherDraft: null,
  };
}
