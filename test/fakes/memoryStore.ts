import type { DataTopic } from "@/database/database";
import type { PageRequest } from "@/database/flightRepository";
import type { NoteDraft } from "@/database/noteRepository";
import type { Flight, FlightReference, Moment, PhaseSegment } from "@/types/flight";
import type { FlightGraphics } from "@/types/graphics";
import type { Note } from "@/types/note";
import type { TrackPoint } from "@/types/telemetry";

export interface StoredFlight {
  flight: Flight;
  points: TrackPoint[];
  segments: PhaseSegment[];
  moments: Moment[];
  graphics: FlightGraphics | null;
}

export function createMemoryStore() {
  const listeners = new Set<(topics: DataTopic[]) => void>();
  let areWritesFailing = false;
  const store = {
    flights: new Map<string, StoredFlight>(),
    notes: new Map<string, Note>(),
    drafts: new Map<string, NoteDraft>(),

    setWritesFailing(areFailing: boolean) {
      areWritesFailing = areFailing;
    },

    read: <Result>(select: () => Result) => Promise.resolve().then(() => structuredClone(select())),

    async write(topics: DataTopic[], mutate: () => unknown) {
      await Promise.resolve();
      if (areWritesFailing) {
        throw new Error("database or disk is full");
      }
      mutate();
      for (const listener of topics.length > 0 ? listeners : []) {
        listener(topics);
      }
    },

    subscribe(onChange: (topics: DataTopic[]) => void) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },

    getFlight(flightId: string) {
      const stored = store.flights.get(flightId);
      if (!stored) {
        throw new Error(`Flight ${flightId} does not exist.`);
      }
      return stored;
    },
  };
  return store;
}

export type MemoryStore = ReturnType<typeof createMemoryStore>;

export function toReference(flight: Flight): FlightReference {
  const { id, originLabel, destinationLabel, startedAtMs, utcOffsetMin } = flight;
  return { id, originLabel, destinationLabel, startedAtMs, utcOffsetMin };
}

export function slicePage<Item>(items: Item[], { offset, limit }: PageRequest) {
  return items.slice(offset, offset + limit);
}
