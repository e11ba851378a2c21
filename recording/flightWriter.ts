import { Mutex } from "async-mutex";
import type { RecordingRepository } from "@/database/recordingRepository";
import type { PhaseSegment, SmoothnessTotals } from "@/types/flight";
import type { TrackPoint } from "@/types/telemetry";

/** One hour at 1 Hz. */
export const MAX_UNSAVED_POINT_COUNT = 3600;
/** Bounds the work of each retry while writes keep failing. */
const WRITE_BATCH_SIZE = 500;

/** Holds the active flight's unsaved data and writes it in order. A failed write stays queued. */
export interface FlightWriter {
  queuePoint: (point: TrackPoint) => void;
  queueSegments: (segments: readonly PhaseSegment[]) => void;
  queueSmoothnessTotals: (totals: SmoothnessTotals) => void;
  /** Writes everything queued. Does nothing before `open` and after `close`. */
  flush: () => Promise<void>;
  /** Enables writing, once the flight's row exists. */
  open: () => void;
  /** Runs `finalWrite` with no flush beside it. The writer stays open when it rejects. */
  close: (finalWrite: () => Promise<void>) => Promise<void>;
}

function countEqualSegments(left: readonly PhaseSegment[], right: readonly PhaseSegment[]): number {
  const index = left.findIndex(({ phase, startMs, endMs }, leftIndex) => {
    const other = right[leftIndex];
    return phase !== other?.phase || startMs !== other.startMs || endMs !== other.endMs;
  });
  return index === -1 ? left.length : index;
}

export function createFlightWriter(
  repository: RecordingRepository,
  flightId: string
): FlightWriter {
  const mutex = new Mutex();
  let isOpen = false;
  let unsavedPoints: TrackPoint[] = [];
  let unsavedTotals: SmoothnessTotals | null = null;
  let latestSegments: readonly PhaseSegment[] = [];
  let savedSegments = latestSegments;

  async function writePoints(): Promise<void> {
    while (unsavedPoints.length > 0) {
      const batch = unsavedPoints.slice(0, WRITE_BATCH_SIZE);
      try {
        await repository.appendPoints(flightId, batch);
      } catch (error) {
        // Halving the rate keeps the whole route, where dropping either end would cut it.
        while (unsavedPoints.length > MAX_UNSAVED_POINT_COUNT) {
          unsavedPoints = unsavedPoints.filter((_point, index) => index % 2 === 0);
        }
        throw error;
      }
      unsavedPoints.splice(0, batch.length);
    }
  }

  async function writeSegments(): Promise<void> {
    const segments = latestSegments;
    if (segments === savedSegments) {
      return;
    }
    const startIndex = countEqualSegments(segments, savedSegments);
    if (startIndex < Math.max(segments.length, savedSegments.length)) {
      await repository.saveSegments(flightId, startIndex, segments.slice(startIndex));
    }
    savedSegments = segments;
  }

  async function writeSmoothnessTotals(): Promise<void> {
    const totals = unsavedTotals;
    if (totals) {
      await repository.saveSmoothnessTotals(flightId, totals);
      unsavedTotals = unsavedTotals === totals ? null : unsavedTotals;
    }
  }

  return {
    queuePoint(point) {
      unsavedPoints.push(point);
    },
    queueSegments(segments) {
      latestSegments = segments;
    },
    queueSmoothnessTotals(totals) {
      unsavedTotals = totals;
    },
    flush: () =>
      mutex.runExclusive(async () => {
        if (isOpen) {
          await writePoints();
          await writeSegments();
          await writeSmoothnessTotals();
        }
      }),
    open() {
      isOpen = true;
    },
    close: (finalWrite) =>
      mutex.runExclusive(async () => {
        await finalWrite();
        isOpen = false;
      }),
  };
}
