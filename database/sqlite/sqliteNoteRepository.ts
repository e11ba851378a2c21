import type { NoteRepository } from "@/database/noteRepository";
import type { SqlDriver } from "@/database/sqlDriver";
import type { Connection } from "@/database/sqlite/connection";
import { EXISTING_FLIGHT_ID, NOTE_COLUMNS, upsertNote } from "@/database/sqlite/noteRows";
import type { FlightReference } from "@/types/flight";
import type { LinkedNote, Note, NoteContent } from "@/types/note";
import { foldSearchText } from "@/utils/textFolding";

const SELECT_LINKED_NOTES = `
  SELECT ${NOTE_COLUMNS}, origin_label AS originLabel, destination_label AS destinationLabel,
    started_at_ms AS startedAtMs, utc_offset_min AS utcOffsetMin
  FROM notes LEFT JOIN flights ON flights.id = flight_id`;

const NEWEST_FIRST = "ORDER BY created_at_ms DESC, notes.id DESC";

/** The flight's columns are null when `flightId` is. */
type LinkedNoteRow = Note & Omit<FlightReference, "id">;

type DraftRow = NoteContent & { noteId: string; updatedAtMs: number };

function toLinkedNote(row: LinkedNoteRow): LinkedNote {
  const { originLabel, destinationLabel, startedAtMs, utcOffsetMin, ...note } = row;
  const flight =
    note.flightId === null
      ? null
      : { id: note.flightId, originLabel, destinationLabel, startedAtMs, utcOffsetMin };
  return { ...note, flight };
}

async function deleteDraftRow(driver: SqlDriver, noteId: string): Promise<void> {
  await driver.run("DELETE FROM note_drafts WHERE note_id = ?", [noteId]);
}

export function createSqliteNoteRepository(connection: Connection): NoteRepository {
  return {
    async search(searchText, { offset, limit }) {
      const rows = await connection.query<LinkedNoteRow>(
        `${SELECT_LINKED_NOTES} WHERE instr(folded_title, ?1) OR instr(folded_body, ?1)
         ${NEWEST_FIRST} LIMIT ?2 OFFSET ?3`,
        [foldSearchText(searchText), limit, offset]
      );
      return rows.map(toLinkedNote);
    },

    listForFlight: (flightId) =>
      connection.query(`SELECT ${NOTE_COLUMNS} FROM notes WHERE flight_id = ? ${NEWEST_FIRST}`, [
        flightId,
      ]),

    async getNote(noteId) {
      const sql = `${SELECT_LINKED_NOTES} WHERE notes.id = ?`;
      const [row] = await connection.query<LinkedNoteRow>(sql, [noteId]);
      return row ? toLinkedNote(row) : null;
    },

    saveNote: (note) =>
      connection.transact(["notes", "drafts"], async (driver) => {
        await upsertNote(driver, note);
        await deleteDraftRow(driver, note.id);
      }),

    deleteNote: (noteId) =>
      connection.transact(["notes", "drafts"], async (driver) => {
        await driver.run("DELETE FROM notes WHERE id = ?", [noteId]);
        await deleteDraftRow(driver, noteId);
      }),

    async listDrafts() {
      const rows = await connection.query<DraftRow>(
        `SELECT note_id AS noteId, updated_at_ms AS updatedAtMs, title, body, timing,
           flight_id AS flightId
         FROM note_drafts ORDER BY updated_at_ms DESC`
      );
      return rows.map(({ noteId, updatedAtMs, ...content }) => ({ noteId, updatedAtMs, content }));
    },

    saveDraft: ({ noteId, content, updatedAtMs }) =>
      connection.write(["drafts"], (driver) =>
        driver.run(
          `INSERT OR REPLACE INTO note_drafts
             (note_id, flight_id, timing, updated_at_ms, title, body)
           VALUES (?, ${EXISTING_FLIGHT_ID}, ?, ?, ?, ?)`,
          [noteId, content.flightId, content.timing, updatedAtMs, content.title, content.body]
        )
      ),

    deleteDraft: (noteId) =>
      connection.write(["drafts"], (driver) => deleteDraftRow(driver, noteId)),
  };
}
