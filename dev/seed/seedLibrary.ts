import type { RestoreTransaction } from "@/database/backupRepository";
import type { Database } from "@/database/database";
import { AIRPORTS } from "@/dev/flights/airports";
import { createRandom, type Random } from "@/dev/flights/random";
import { NOTE_TEXTS, type NoteText } from "@/dev/seed/noteTexts";
import { type SeededFlight, seedFlight } from "@/dev/seed/seedFlight";
import type { ProgressListener } from "@/types/common";
import type { Note, NoteTiming } from "@/types/note";

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const LIBRARY_SPAN_MS = 1000 * DAY_MS;
const NEWEST_FLIGHT_AGE_MS = 3 * DAY_MS;
const LONG_HAUL_PROBABILITY = 0.15;
const LINKED_NOTE_PROBABILITY = 0.7;
/** Larger libraries get sparser fixes, to keep seeding them short. */
const MAX_DENSE_FLIGHT_COUNT = 100;
/** A flight takes about this many times as long to seed as a note. */
const FLIGHT_PROGRESS_WEIGHT = 10;

export interface LibraryOptions {
  flightCount: number;
  noteCount: number;
  nowMs: number;
  /** The same seed and `nowMs` give the same library, except for its ids. */
  seed: number;
  onProgress?: ProgressListener;
}

function drawDurationS(random: Random): number {
  const isLongHaul = random.drawUniform(0, 1) < LONG_HAUL_PROBABILITY;
  return 60 * (isLongHaul ? random.drawInteger(360, 840) : random.drawInteger(55, 230));
}

function drawNoteTimeMs(timing: NoteTiming, flight: SeededFlight, random: Random): number {
  const { startedAtMs, endedAtMs } = flight;
  const timesMs = {
    before: startedAtMs - random.drawUniform(1, 12) * HOUR_MS,
    during: random.drawUniform(startedAtMs, endedAtMs),
    after: endedAtMs + random.drawUniform(1, 12) * HOUR_MS,
  };
  return Math.round(timesMs[timing]);
}

function drawNote(
  text: NoteText,
  flights: readonly SeededFlight[],
  nowMs: number,
  random: Random
): Note {
  const isLinked = flights.length > 0 && random.drawUniform(0, 1) < LINKED_NOTE_PROBABILITY;
  const flight = isLinked ? random.drawItem(flights) : null;
  const origin = flight?.origin ?? random.drawItem(AIRPORTS);
  const destination = flight?.destination ?? random.drawItem(AIRPORTS);
  const fillCities = (template: string): string =>
    template.replace("{origin}", origin.city).replace("{destination}", destination.city);
  const createdAtMs = flight
    ? drawNoteTimeMs(text.timing, flight, random)
    : Math.round(nowMs - random.drawUniform(DAY_MS, LIBRARY_SPAN_MS));
  return {
    id: crypto.randomUUID(),
    title: fillCities(text.title),
    body: fillCities(text.body),
    timing: text.timing,
    flightId: flight?.id ?? null,
    createdAtMs,
    updatedAtMs: createdAtMs,
  };
}

async function addLibrary(
  transaction: RestoreTransaction,
  { flightCount, noteCount, nowMs, seed, onProgress }: LibraryOptions
): Promise<void> {
  const random = createRandom(seed);
  const totalWeight = flightCount * FLIGHT_PROGRESS_WEIGHT + noteCount;
  const flightIntervalMs = LIBRARY_SPAN_MS / flightCount;
  const flights: SeededFlight[] = [];

  for (let index = flightCount - 1; index >= 0; index -= 1) {
    const ageMs = NEWEST_FLIGHT_AGE_MS + index * flightIntervalMs * random.drawUniform(0.9, 1);
    const flight = await seedFlight(transaction, {
      seed: random.drawInteger(1, 1e9),
      startMs: Math.round(nowMs - ageMs),
      durationS: drawDurationS(random),
      fixIntervalS: flightCount > MAX_DENSE_FLIGHT_COUNT ? 20 : 5,
      gapCount: random.drawItem([0, 0, 0, 1, 2, 4]),
    });
    flights.push(flight);
    onProgress?.((flights.length * FLIGHT_PROGRESS_WEIGHT) / totalWeight);
  }

  for (let index = 0; index < noteCount; index += 1) {
    // Every text appears once before any repeats.
    const text = NOTE_TEXTS[index] ?? random.drawItem(NOTE_TEXTS);
    await transaction.mergeNote(drawNote(text, flights, nowMs, random));
    onProgress?.(1 - (noteCount - index - 1) / totalWeight);
  }
}

/** Adds completed flights and notes from the last three years. Rejects while a flight is active. */
export function seedLibrary(database: Database, options: LibraryOptions): Promise<void> {
  // One transaction spares the browser thousands of commits and query reloads.
  return database.backup.restore((transaction) => addLibrary(transaction, options));
}
