import { Mutex } from "async-mutex";
import type { Database, DataTopic } from "@/database/database";
import type { OpenSqlDriver, SqlDriver, SqlValue } from "@/database/sqlDriver";
import { migrateDatabase } from "@/database/sqlite/migrate";
import { MIGRATIONS } from "@/database/sqlite/migrations";
import { runTransaction } from "@/database/sqlite/transaction";

const PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  -- 16 MiB holds a large journal, which a search otherwise rereads from disk on each keystroke.
  PRAGMA cache_size = -16384;
`;

type Task<Result> = (driver: SqlDriver) => Promise<Result>;

/**
 * One SQLite connection behind one queue. Reads wait in the queue too, since they would otherwise
 * see the uncommitted rows of a running transaction. A task uses only the driver that it is given:
 * calling the connection from inside a task deadlocks.
 */
export interface Connection extends Pick<Database, "open" | "subscribe"> {
  /** Runs `task` alone and outside a transaction. */
  runExclusive: <Result>(task: Task<Result>) => Promise<Result>;
  query: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  /** Runs a task of one statement, which SQLite commits by itself, then publishes `topics`. */
  write: (topics: DataTopic[], task: Task<unknown>) => Promise<void>;
  /** Runs `task` in a transaction and publishes `topics` after the commit. */
  transact: <Result>(topics: DataTopic[], task: Task<Result>) => Promise<Result>;
}

async function openMigratedDriver(openDriver: OpenSqlDriver): Promise<SqlDriver> {
  const driver = await openDriver();
  try {
    await driver.execute(PRAGMAS);
    await migrateDatabase(driver, MIGRATIONS);
    return driver;
  } catch (error) {
    await driver.close();
    throw error;
  }
}

export function createConnection(openDriver: OpenSqlDriver): Connection {
  const queue = new Mutex();
  const listeners = new Set<(topics: DataTopic[]) => void>();
  let openedDriver: SqlDriver | undefined;

  function runExclusive<Result>(task: Task<Result>): Promise<Result> {
    return queue.runExclusive(async () => {
      openedDriver ??= await openMigratedDriver(openDriver);
      return task(openedDriver);
    });
  }

  function publishTopics(topics: DataTopic[]): void {
    if (topics.length > 0) {
      for (const listener of listeners) {
        listener(topics);
      }
    }
  }

  return {
    runExclusive,
    open: () => runExclusive(() => Promise.resolve()),
    query: (sql, parameters) => runExclusive((driver) => driver.query(sql, parameters)),
    async write(topics, task) {
      await runExclusive(task);
      publishTopics(topics);
    },
    async transact(topics, task) {
      const result = await runExclusive((driver) => runTransaction(driver, task));
      publishTopics(topics);
      return result;
    },
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}
