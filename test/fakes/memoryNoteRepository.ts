import type { NoteRepository } from "@/database/noteRepository";
import { type MemoryStore, slicePage, toReference } from "@/test/fakes/memoryStore";
import type { Note, NoteContent } from "@/types/note";
import { foldSearchText } from "@/utils/textFolding";

export function createMemoryNoteRepository(store: MemoryStore): NoteRepository {
  const listNotes = () =>
    [...store.notes.values()].sort((left, right) => right.createdAtMs - left.createdAtMs);
  const toLinkedNote = (note: Note) => ({
    ...note,
    flight: note.flightId === null ? null : toReference(store.getFlight(note.flightId).flight),
  });
  const dropMissingFlight = <Content extends NoteContent>(content: Content) => ({
    ...content,
    flightId: store.flights.has(content.flightId) ? content.flightId : null,
  });

  return {
    search: (searchText, page) =>
      store.read(() => {
        const hasMatch = (text: string) =>
          foldSearchText(text).includes(foldSearchText(searchText));
        const matches = listNotes().filter(({ title, body }) => hasMatch(title) || hasMatch(body));
        return slicePage(matches, page).map(toLinkedNote);
      }),

    listForFlight: (flightId) =>
      store.read(() => listNotes().filter((note) => note.flightId === flightId)),

    getNote: (noteId) =>
      store.read(() => (store.notes.has(noteId) ? toLinkedNote(store.notes.get(noteId)) : null)),

    saveNote: (note) =>
      store.write(["notes", "drafts"], () => {
        store.notes.set(note.id, dropMissingFlight(note));
        store.drafts.delete(note.id);
      }),

    deleteNote: (noteId) =>
      store.write(["notes", "drafts"], () => {
        store.notes.delete(noteId);
        store.drafts.delete(noteId);
      }),

    listDrafts: () =>
      store.read(() =>
        [...store.drafts.values()].sort((left, right) => right.updatedAtMs - left.updatedAtMs)
      ),

    saveDraft: (draft) =>
      store.write(["drafts"], () =>
        store.drafts.set(draft.noteId, { ...draft, content: dropMissingFlight(draft.content) })
      ),

    deleteDraft: (noteId) => store.write(["drafts"], () => store.drafts.delete(noteId)),
  };
}
