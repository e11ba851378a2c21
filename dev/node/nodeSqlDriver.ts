import { Database } from "node-sqlite3-wasm";
import type { SqlDriver, SqlValue } from "@/database/sqlDriver";

/** Turns a synchronous call into one that reports its result or error as a promise. */
function runDeferred<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

/** Opens the database file at `filePath`, or an empty database in memory. */
export function openNodeSqlDriver(filePath?: string): Promise<SqlDriver> {
  return runDeferred(() => {
    const database = new Database(filePath);
    // This build has no shared memory, without which WAL needs exclusive locking.
    database.exec("PRAGMA locking_mode = EXCLUSIVE");
    return {
      execute: (sql) => runDeferred(() => database.exec(sql)),
      run: (sql, parameters) =>
        runDeferred(() => ({ changeCount: database.run(sql, parameters).changes })),
      query: <Row>(sql: string, parameters?: SqlValue[]) =>
        runDeferred(() => database.all(sql, parameters) as Row[]),
      close: () => runDeferred(() => database.close()),
    };
  });
}
