import { useState } from "react";
import { useServices } from "@/hooks/useServices";
import { createDraftWriter } from "@/journal/draftWriter";
import type { EditorSource } from "@/journal/editorSource";
import { hasUnsavedChanges } from "@/journal/noteContent";
import type { NoteContent } from "@/types/note";

interface NoteEditorState {
  content: NoteContent;
  isUnsaved: boolean;
  hasDraftFailure: boolean;
  /** Applies `changes` and stores the result as the note's draft. */
  updateContent: (changes: Partial<NoteContent>) => void;
  /** Each of the last three removes the draft, and changes nothing when it rejects. */
  saveNote: () => Promise<void>;
  deleteNote: () => Promise<void>;
  discardChanges: () => Promise<void>;
}

export function useNoteEditor(source: EditorSource): NoteEditorState {
  const { noteId, savedNote } = source;
  const { clock, database } = useServices();
  const [content, setContent] = useState(source.content);
  const [hasDraftFailure, setHasDraftFailure] = useState(false);
  const [draftWriter] = useState(() =>
    createDraftWriter(database.notes, noteId, setHasDraftFailure)
  );

  const isUnsaved = hasUnsavedChanges(content, savedNote);

  function updateContent(changes: Partial<NoteContent>): void {
    const nextContent = { ...content, ...changes };
    setContent(nextContent);
    draftWriter.write(
      hasUnsavedChanges(nextContent, savedNote)
        ? { content: nextContent, updatedAtMs: clock.getNowMs() }
        : null
    );
  }

  function writeNote(): Promise<void> {
    const nowMs = clock.getNowMs();
    return database.notes.saveNote({
      ...content,
      id: noteId,
      title: content.title.trim(),
      body: content.body.trimEnd(),
      createdAtMs: savedNote?.createdAtMs ?? nowMs,
      updatedAtMs: nowMs,
    });
  }

  const deleteDraft = (): Promise<void> => database.notes.deleteDraft(noteId);

  return {
    content,
    isUnsaved,
    hasDraftFailure,
    updateContent,
    saveNote: () => draftWriter.close(isUnsaved ? writeNote : deleteDraft),
    deleteNote: () => draftWriter.close(() => database.notes.deleteNote(noteId)),
    discardChanges: () => draftWriter.close(deleteDraft),
  };
}
