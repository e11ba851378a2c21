import type { NoteContent } from "@/types/note";

/** A note needs a title or a body that is more than white space. */
export function isBlankNote({ title, body }: NoteContent): boolean {
  return title.trim() === "" && body.trim() === "";
}

/** `savedContent` is null for a new note, which has nothing to lose until it has text. */
export function hasUnsavedChanges(content: NoteContent, savedContent: NoteContent | null): boolean {
  if (!savedContent) {
    return !isBlankNote(content);
  }
  return (
    content.title !== savedContent.title ||
    content.body !== savedContent.body ||
    content.timing !== savedContent.timing ||
    content.flightId !== savedContent.flightId
  );
}
