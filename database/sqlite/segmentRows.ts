import type { SqlDriver } from "@/database/sqlDriver";
import type { PhaseSegment } from "@/types/flight";

export function selectSegments(driver: SqlDriver, flightId: string): Promise<PhaseSegment[]> {
  return driver.query(
    `SELECT phase, start_ms AS startMs, end_ms AS endMs
     FROM phase_segments WHERE flight_id = ? ORDER BY segment_index`,
    [flightId]
  );
}

/** Replaces the flight's segments from `startIndex` onward. Needs a transaction. */
export async function replaceSegments(
  driver: SqlDriver,
  flightId: string,
  startIndex: number,
  segments: readonly PhaseSegment[]
): Promise<void> {
  await driver.run("DELETE FROM phase_segments WHERE flight_id = ? AND segment_index >= ?", [
    flightId,
    startIndex,
  ]);
  await driver.run(
    `INSERT INTO phase_segments (flight_id, segment_index, phase, start_ms, end_ms)
     SELECT ?, ? + key, value ->> 'phase', value ->> 'startMs', value ->> 'endMs'
     FROM json_each(?)`,
    [flightId, startIndex, JSON.stringify(segments)]
  );
}
