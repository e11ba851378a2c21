export type SqlValue = string | number | null;

/** One SQLite connection: expo-sqlite in the app, a WebAssembly build in Node. */
export interface SqlDriver {
  /** Runs one or more statements that take no parameters. */
  execute: (sql: string) => Promise<void>;
  run: (sql: string, parameters?: SqlValue[]) => Promise<{ changeCount: number }>;
  query: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

export type OpenSqlDriver = () => Promise<SqlDriver>;
