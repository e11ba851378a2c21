import type { NoteMergeOutcome, RestoreTransaction } from "@/database/backupRepository";
import type { NewFlight } from "@/database/recordingRepository";
import type { SqlDriver } from "@/database/sqlDriver";
import { insertFlight, selectFlights, writeCompletion } from "@/database/sqlite/flightRows";
import { upsertNote } from "@/database/sqlite/noteRows";
import { deletePointsFromIndex, insertPoints, selectPoints } from "@/database/sqlite/pointRows";
import type { Note } from "@/types/note";

/** Owns the staged points. No real flight has an empty id, and this row is never committed. */
const STAGING_FLIGHT: NewFlight = {
  id: "",
  originLabel: null,
  destinationLabel: null,
  startedAtMs: 0,
  utcOffsetMin: 0,
  layout: "focused",
};

/** Turns the staging row into `flight`, which avoids copying its points. */
async function promoteStagingFlight(driver: SqlDriver, flight: NewFlight): Promise<void> {
  await driver.run(
    `UPDATE flights SET id = ?, origin_label = ?, destination_label = ?, started_at_ms = ?,
       utc_offset_min = ?, layout = ?
     WHERE id = ?`,
    [
      flight.id,
      flight.originLabel,
      flight.destinationLabel,
      flight.startedAtMs,
      flight.utcOffsetMin,
      flight.layout,
      STAGING_FLIGHT.id,
    ]
  );
  await insertFlight(driver, STAGING_FLIGHT, "completed");
}

async function moveStagedPoints(driver: SqlDriver, flightId: string): Promise<void> {
  const flightKey = "(SELECT flight_key FROM flights WHERE id = ?)";
  await deletePointsFromIndex(driver, flightId, 0);
  await driver.run(
    `UPDATE track_points SET flight_key = ${flightKey} WHERE flight_key = ${flightKey}`,
    [flightId, STAGING_FLIGHT.id]
  );
}

async function mergeNote(driver: SqlDriver, note: Note): Promise<NoteMergeOutcome> {
  const [stored] = await driver.query<{ updatedAtMs: number }>(
    "SELECT updated_at_ms AS updatedAtMs FROM notes WHERE id = ?",
    [note.id]
  );
  const storedUpdatedAtMs = stored?.updatedAtMs ?? Number.NEGATIVE_INFINITY;
  const isNewer = note.updatedAtMs > storedUpdatedAtMs;
  if (isNewer) {
    await upsertNote(driver, note);
  }
  // Links a flight that comes later in the file, or one whose deletion unlinked this same version.
  if (note.flightId !== null && note.updatedAtMs >= storedUpdatedAtMs) {
    await driver.run("UPDATE notes SET flight_id = ? WHERE id = ? AND flight_id IS NULL", [
      note.flightId,
      note.id,
    ]);
  }
  if (!stored) {
    return "added";
  }
  return isNewer ? "updated" : "kept";
}

/** Runs `task` on the open transaction of `driver`. */
export async function runRestore<Result>(
  driver: SqlDriver,
  task: (transaction: RestoreTransaction) => Promise<Result>
): Promise<Result> {
  const storedRows = await driver.query(
    "SELECT id FROM flights UNION ALL SELECT id FROM notes LIMIT 1"
  );
  // Lets a note name a flight that is not stored yet. SQLite resets it when the transaction ends.
  await driver.execute("PRAGMA defer_foreign_keys = ON");
  await insertFlight(driver, STAGING_FLIGHT, "completed");

  const result = await task({
    wasLibraryEmpty: storedRows.length === 0,
    stagePoints: (points) => insertPoints(driver, STAGING_FLIGHT.id, points),
    listStagedPoints: (page) => selectPoints(driver, STAGING_FLIGHT.id, page),
    dropStagedPoints: () => deletePointsFromIndex(driver, STAGING_FLIGHT.id, 0),
    mergeNote: (note) => mergeNote(driver, note),
    async getFlight(flightId) {
      const [flight] = await selectFlights(driver, "WHERE id = ?", [flightId]);
      return flight ?? null;
    },
    async hasForeignMoment(flightId, momentIds) {
      const rows = await driver.query(
        "SELECT id FROM moments WHERE id IN (SELECT value FROM json_each(?)) AND flight_id <> ?",
        [JSON.stringify(momentIds), flightId]
      );
      return rows.length > 0;
    },
    async addFlight(flight, completion) {
      await promoteStagingFlight(driver, flight);
      await writeCompletion(driver, flight.id, completion);
    },
    async replaceTrack(flightId, completion) {
      await moveStagedPoints(driver, flightId);
      await writeCompletion(driver, flightId, completion);
    },
  });

  await driver.run("DELETE FROM flights WHERE id = ?", [STAGING_FLIGHT.id]);
  await driver.run(
    "UPDATE notes SET flight_id = NULL WHERE flight_id NOT IN (SELECT id FROM flights)"
  );
  return result;
}
