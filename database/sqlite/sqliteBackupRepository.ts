import {
  ActiveFlightError,
  type BackupRepository,
  type FlightSnapshot,
  type LibraryOutline,
} from "@/database/backupRepository";
import type { DataTopic } from "@/database/database";
import type { SqlDriver } from "@/database/sqlDriver";
import type { Connection } from "@/database/sqlite/connection";
import { selectFlights } from "@/database/sqlite/flightRows";
import { selectMoments } from "@/database/sqlite/momentRows";
import { NOTE_COLUMNS } from "@/database/sqlite/noteRows";
import { selectPointsJson } from "@/database/sqlite/pointJson";
import { selectTrackExtent } from "@/database/sqlite/pointRows";
import { runRestore } from "@/database/sqlite/restoreTransaction";
import { selectSegments } from "@/database/sqlite/segmentRows";
import type { ProgressListener } from "@/types/common";

const ALL_TOPICS: DataTopic[] = ["flights", "notes", "drafts"];

async function selectOutline(driver: SqlDriver): Promise<LibraryOutline> {
  const flights = await driver.query<{ id: string; pointCount: number }>(
    `SELECT id, (SELECT coalesce(max(point_index) + 1, 0) FROM track_points
                 WHERE flight_key = flights.flight_key) AS pointCount
     FROM flights ORDER BY started_at_ms, id`
  );
  const [notes] = await driver.query<{ count: number }>("SELECT count(*) AS count FROM notes");
  return {
    flightIds: flights.map(({ id }) => id),
    pointCount: flights.reduce((sum, { pointCount }) => sum + pointCount, 0),
    noteCount: notes?.count ?? 0,
  };
}

async function selectSnapshot(driver: SqlDriver, flightId: string): Promise<FlightSnapshot | null> {
  const [flight] = await selectFlights(driver, "WHERE id = ?", [flightId]);
  if (!flight) {
    return null;
  }
  const { pointCount } = await selectTrackExtent(driver, flightId);
  const segments = await selectSegments(driver, flightId);
  return { flight, pointCount, segments, moments: await selectMoments(driver, flightId) };
}

async function assertNoActiveFlight(driver: SqlDriver): Promise<void> {
  const [flight] = await selectFlights(driver, "WHERE status <> 'completed'");
  if (flight) {
    throw new ActiveFlightError(`Flight ${flight.id} has status "${flight.status}".`);
  }
}

async function deleteAllRows(driver: SqlDriver, onProgress?: ProgressListener): Promise<void> {
  await assertNoActiveFlight(driver);
  await driver.execute("DELETE FROM notes; DELETE FROM note_drafts");
  // Every other table cascades from flights.
  const { flightIds } = await selectOutline(driver);
  for (const [index, flightId] of flightIds.entries()) {
    await driver.run("DELETE FROM flights WHERE id = ?", [flightId]);
    onProgress?.((index + 1) / flightIds.length);
  }
}

function truncateWal(driver: SqlDriver): Promise<void> {
  return driver.execute("PRAGMA wal_checkpoint(TRUNCATE)");
}

export function createSqliteBackupRepository(connection: Connection): BackupRepository {
  return {
    getOutline: () => connection.runExclusive(selectOutline),

    getFlightSnapshot: (flightId) =>
      connection.runExclusive((driver) => selectSnapshot(driver, flightId)),

    getPointsJson: (flightId, page) =>
      connection.runExclusive((driver) => selectPointsJson(driver, flightId, page)),

    listNotes: (afterNoteId, limit) =>
      connection.query(`SELECT ${NOTE_COLUMNS} FROM notes WHERE id > ? ORDER BY id LIMIT ?`, [
        afterNoteId,
        limit,
      ]),

    async restore(task) {
      try {
        return await connection.transact(ALL_TOPICS, async (driver) => {
          await assertNoActiveFlight(driver);
          return runRestore(driver, task);
        });
      } finally {
        // The WAL now holds the whole restore, which takes space and would be scanned at each
        // launch. The outcome is decided, so a failure here must not be reported in its place.
        await connection.runExclusive(truncateWal).catch(() => undefined);
      }
    },

    async eraseAll(onProgress) {
      await connection.transact(ALL_TOPICS, (driver) => deleteAllRows(driver, onProgress));
      // VACUUM cannot run in a transaction. Old page images stay in the WAL until it is truncated.
      await connection.runExclusive(async (driver) => {
        await driver.execute("VACUUM");
        await truncateWal(driver);
      });
    },
  };
}
