import { createFieldError } from "@/backup/backupError";
import type { FlightRecord } from "@/backup/exportMapping";
import type { ExportRecord } from "@/backup/exportParser";
import { throwIfCancelled } from "@/backup/operation";
import type { RestoreTransaction } from "@/database/backupRepository";
import type { FlightCompletion } from "@/database/recordingRepository";
import { buildFlightDna } from "@/graphics/flightDna";
import { createFlightTracker } from "@/recording/flightTracker";

export type FlightMergeOutcome = "added" | "extended" | "kept";

type ParsedFlight = Extract<ExportRecord, { kind: "flight" }>;

/** Each page is an asynchronous read, which lets the UI draw between pages without a timer. */
const PAGE_SIZE = 500;

/** A flight that was exported while active ends at its last data, as Finish would end it. */
function getEndTimeMs({ record: { flight, moments }, lastPointMs, path }: ParsedFlight): number {
  const lastTrackMs = Math.max(flight.startedAtMs, lastPointMs ?? flight.startedAtMs);
  if (flight.status !== "completed") {
    return moments.reduce((endMs, { timeMs }) => Math.max(endMs, timeMs), lastTrackMs);
  }
  if (flight.endedAtMs === null || flight.endedAtMs < lastTrackMs) {
    throw createFieldError([...path, "endedAt"], "Missing, or before the start or the last point");
  }
  return flight.endedAtMs;
}

/**
 * The exported summary and phases also reflect rejected fixes, which the file omits, so they are
 * kept. The seed is kept so that the Flight DNA looks the same.
 */
function keepExportedResults(
  recomputed: FlightCompletion,
  { flight, segments, moments }: FlightRecord
): FlightCompletion {
  const { endedAtMs, graphics } = recomputed;
  const range = { startMs: flight.startedAtMs, endMs: endedAtMs };
  const dna = buildFlightDna(range, graphics.profile, segments, moments);
  return {
    endedAtMs,
    summary: flight,
    smoothnessTotals: flight.smoothnessTotals,
    segments,
    moments,
    graphics: { ...graphics, dna: { ...dna, seed: flight.dnaSeed || dna.seed } },
  };
}

async function buildCompletion(
  transaction: RestoreTransaction,
  record: FlightRecord,
  endedAtMs: number,
  signal?: AbortSignal
): Promise<FlightCompletion> {
  const { flight, moments } = record;
  const tracker = createFlightTracker(flight.startedAtMs, flight.smoothnessTotals);
  let offset = 0;
  let pageLength = PAGE_SIZE;
  while (pageLength === PAGE_SIZE) {
    throwIfCancelled(signal);
    const points = await transaction.listStagedPoints({ offset, limit: PAGE_SIZE });
    for (const point of points) {
      tracker.addValidatedPoint(point);
    }
    pageLength = points.length;
    offset += pageLength;
  }
  const recomputed = tracker.buildCompletion(endedAtMs, moments);
  return flight.status === "completed" ? keepExportedResults(recomputed, record) : recomputed;
}

/** Merges the flight whose points are staged, and leaves no point staged. */
export async function restoreFlight(
  transaction: RestoreTransaction,
  parsedFlight: ParsedFlight,
  signal?: AbortSignal
): Promise<FlightMergeOutcome> {
  const { record, path } = parsedFlight;
  const { flight, moments } = record;
  const endedAtMs = getEndTimeMs(parsedFlight);
  const storedFlight = await transaction.getFlight(flight.id);
  // A stored copy can end earlier only if it came from an export made during the flight.
  const extendsStoredFlight =
    flight.status === "completed" && endedAtMs > (storedFlight?.endedAtMs ?? endedAtMs);
  if (storedFlight && !extendsStoredFlight) {
    await transaction.dropStagedPoints();
    return "kept";
  }

  const momentIds = moments.map(({ id }) => id);
  const hasRepeatedMoment = new Set(momentIds).size < momentIds.length;
  if (hasRepeatedMoment || (await transaction.hasForeignMoment(flight.id, momentIds))) {
    throw createFieldError([...path, "moments"], "A moment id is not unique");
  }
  const completion = await buildCompletion(transaction, record, endedAtMs, signal);
  if (storedFlight) {
    await transaction.replaceTrack(flight.id, completion);
    return "extended";
  }
  await transaction.addFlight(flight, completion);
  return "added";
}
