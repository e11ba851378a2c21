import type { SqlDriver, SqlValue } from "@/database/sqlDriver";
import { openExpoSqlDriver } from "@/database/sqlite/expoSqlDriver";
import { useDeviceConditions } from "@/dev/standIns/deviceStore";

const WRITE_PATTERN = /^\s*(insert|update|delete|replace)\b/i;

let realDriver: SqlDriver | null = null;
let writeCount = 0;

async function simulateFaults(sql: string): Promise<void> {
  const { databaseReadDelayMs, failsDatabaseReads, failsDatabaseWrites } =
    useDeviceConditions.getState();
  if (WRITE_PATTERN.test(sql)) {
    if (failsDatabaseWrites) {
      throw new Error("database or disk is full");
    }
    writeCount += 1;
  } else if (/^\s*(select|with)\b/i.test(sql)) {
    if (databaseReadDelayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, databaseReadDelayMs));
    }
    if (failsDatabaseReads) {
      throw new Error("disk I/O error");
    }
  }
}

/** Opens the real expo-sqlite database behind the faults that the dev panel can switch on. */
export async function openFaultySqlDriver(): Promise<SqlDriver> {
  if (useDeviceConditions.getState().failsDatabaseOpen) {
    throw new Error("unable to open database file");
  }
  const driver = await openExpoSqlDriver();
  // The browser build has no shared memory, without which WAL needs exclusive locking.
  await driver.execute("PRAGMA locking_mode = EXCLUSIVE");
  realDriver = driver;
  return {
    ...driver,
    async execute(sql) {
      await simulateFaults(sql);
      return driver.execute(sql);
    },
    async run(sql, parameters) {
      await simulateFaults(sql);
      return driver.run(sql, parameters);
    },
    async query<Row>(sql: string, parameters?: SqlValue[]) {
      await simulateFaults(sql);
      return driver.query<Row>(sql, parameters);
    },
  };
}

export function getDatabaseWriteCount(): number {
  return writeCount;
}

export function queryDatabase(sql: string): Promise<Record<string, SqlValue>[]> {
  if (!realDriver) {
    throw new Error("queryDatabase was called before the database opened");
  }
  return realDriver.query(sql);
}
