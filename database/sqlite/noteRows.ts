import type { SqlDriver } from "@/database/sqlDriver";
import type { Note } from "@/types/note";
import { foldSearchText } from "@/utils/textFolding";

/** Selects a `Note`. */
export const NOTE_COLUMNS = `notes.id, title, body, timing, flight_id AS flightId,
  created_at_ms AS createdAtMs, updated_at_ms AS updatedAtMs`;

/** SQL expression for a flight id parameter, which is null when that flight has been deleted. */
export const EXISTING_FLIGHT_ID = "(SELECT id FROM flights WHERE id = ?)";

export async function upsertNote(driver: SqlDriver, note: Note): Promise<void> {
  await driver.run(
    `INSERT OR REPLACE INTO notes
       (id, flight_id, timing, created_at_ms, updated_at_ms, folded_title, folded_body, title, body)
     VALUES (?, ${EXISTING_FLIGHT_ID}, ?, ?, ?, ?, ?, ?, ?)`,
    [
      note.id,
      note.flightId,
      note.timing,
      note.createdAtMs,
      note.updatedAtMs,
      foldSearchText(note.title),
      foldSearchText(note.body),
      note.title,
      note.body,
    ]
  );
}
