import { createMemoryFlightRepository } from "@/test/fakes/memoryFlightRepository";
import { createMemoryNoteRepository } from "@/test/fakes/memoryNoteRepository";
import { createMemoryRecordingRepository } from "@/test/fakes/memoryRecordingRepository";
import { createMemoryStore } from "@/test/fakes/memoryStore";

/** The flight, note and recording repositories in memory. The contract tests also run on it. */
export function createMemoryDatabase() {
  const store = createMemoryStore();
  return {
    open: () => Promise.resolve(),
    subscribe: store.subscribe,
    flights: createMemoryFlightRepository(store),
    notes: createMemoryNoteRepository(store),
    recording: createMemoryRecordingRepository(store),
    setWritesFailing: store.setWritesFailing,
  };
}
