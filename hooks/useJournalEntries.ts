import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { usePathname } from "expo-router";
import { useState } from "react";
import type { NoteDraft } from "@/database/noteRepository";
import { useServices } from "@/hooks/useServices";
import { containsMatch } from "@/journal/searchMatches";
import type { FlightReference } from "@/types/flight";
import type { LinkedNote, NoteContent } from "@/types/note";

const PAGE_SIZE = 40;

/** A saved note or an unsaved draft, as the Journal lists it. */
export interface JournalEntry {
  key: string;
  noteId: string;
  isDraft: boolean;
  content: NoteContent;
  flight: FlightReference | null;
  timeMs: number;
}

export interface JournalResults {
  /** The text that `entries` match. It trails the typed text while a search runs. */
  searchText: string;
  entries: JournalEntry[];
}

interface JournalEntriesState {
  /** Null until the first page has loaded. */
  results: JournalResults | null;
  isError: boolean;
  loadNextPage: () => void;
  retry: () => void;
}

export function toNoteEntry(note: LinkedNote): JournalEntry {
  const { id: noteId, flight, createdAtMs: timeMs } = note;
  return { key: noteId, noteId, isDraft: false, content: note, flight, timeMs };
}

function toDraftEntry({ noteId, content, updatedAtMs: timeMs }: NoteDraft): JournalEntry {
  return { key: `draft-${noteId}`, noteId, isDraft: true, content, flight: null, timeMs };
}

/** Lists the drafts and then the notes that match `typedText`. */
export function useJournalEntries(typedText: string): JournalEntriesState {
  const { database } = useServices();
  const isEditorOpen = usePathname().startsWith("/note/");
  const [searchText, setSearchText] = useState(typedText);
  const notes = useInfiniteQuery({
    queryKey: ["notes", "search", searchText],
    queryFn: async ({ pageParam: offset }) => ({
      searchText,
      notes: await database.notes.search(searchText, { offset, limit: PAGE_SIZE }),
    }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.notes.length === PAGE_SIZE ? offset + PAGE_SIZE : null,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const drafts = useQuery({
    queryKey: ["drafts", "list"],
    queryFn: () => database.notes.listDrafts(),
    // An open editor writes its draft on every keystroke. The list beneath it keeps its data.
    subscribed: !isEditorOpen,
    gcTime: Number.POSITIVE_INFINITY,
  });

  // One search runs at a time, so fast typing queues no work in front of a recording's writes.
  if (searchText !== typedText && !notes.isFetching) {
    setSearchText(typedText);
  }

  return {
    results: notes.data && drafts.data ? mergeResults(notes.data.pages, drafts.data) : null,
    isError: notes.isError || drafts.isError,
    loadNextPage() {
      if (notes.hasNextPage) {
        notes.fetchNextPage({ cancelRefetch: false });
      }
    },
    retry() {
      notes.refetch();
      drafts.refetch();
    },
  };
}

function mergeResults(
  pages: { searchText: string; notes: LinkedNote[] }[],
  drafts: NoteDraft[]
): JournalResults {
  const searchText = pages[0]?.searchText ?? "";
  const matchingDrafts = drafts.filter(
    ({ content }) =>
      containsMatch(content.title, searchText) || containsMatch(content.body, searchText)
  );
  const notes = pages.flatMap((page) => page.notes);
  return { searchText, entries: [...matchingDrafts.map(toDraftEntry), ...notes.map(toNoteEntry)] };
}
