import type { Database } from "@/database/database";
import type { OpenSqlDriver } from "@/database/sqlDriver";
import { createConnection } from "@/database/sqlite/connection";
import { createSqliteBackupRepository } from "@/database/sqlite/sqliteBackupRepository";
import { createSqliteFlightRepository } from "@/database/sqlite/sqliteFlightRepository";
import { createSqliteNoteRepository } from "@/database/sqlite/sqliteNoteRepository";
import { createSqliteRecordingRepository } from "@/database/sqlite/sqliteRecordingRepository";

export function createSqliteDatabase(openDriver: OpenSqlDriver): Database {
  const connection = createConnection(openDriver);
  return {
    open: connection.open,
    subscribe: connection.subscribe,
    backup: createSqliteBackupRepository(connection),
    flights: createSqliteFlightRepository(connection),
    notes: createSqliteNoteRepository(connection),
    recording: createSqliteRecordingRepository(connection),
  };
}
