import type { NoteDraft, NoteRepository } from "@/database/noteRepository";

type DraftVersion = Omit<NoteDraft, "noteId">;

export interface DraftWriter {
  /** Stores `version` as the note's draft. Null deletes the draft. */
  write: (version: DraftVersion | null) => void;
  /**
   * Runs `finalWrite`, which removes the draft, after every accepted version and ignores later
   * ones, so that none can bring the draft back. The writer reopens if `finalWrite` rejects.
   */
  close: (finalWrite: () => Promise<void>) => Promise<void>;
}

/**
 * Writes each edit at once, since a debounce timer does not fire in the background on Android.
 * Of the versions that arrive during a write, only the latest is written.
 */
export function createDraftWriter(
  notes: Pick<NoteRepository, "deleteDraft" | "saveDraft">,
  noteId: string,
  onWriteSettled: (hasFailed: boolean) => void
): DraftWriter {
  let latestVersion: DraftVersion | null = null;
  let isWriteQueued = false;
  let isClosed = false;
  let queue = Promise.resolve();

  async function writeLatestVersion(): Promise<void> {
    isWriteQueued = false;
    try {
      await (latestVersion
        ? notes.saveDraft({ ...latestVersion, noteId })
        : notes.deleteDraft(noteId));
      onWriteSettled(false);
    } catch {
      onWriteSettled(true);
    }
  }

  return {
    write(version) {
      if (isClosed) {
        return;
      }
      latestVersion = version;
      if (!isWriteQueued) {
        isWriteQueued = true;
        queue = queue.then(writeLatestVersion);
      }
    },
    async close(finalWrite) {
      isClosed = true;
      await queue;
      try {
        await finalWrite();
      } catch (error) {
        isClosed = false;
        throw error;
      }
    },
  };
}
