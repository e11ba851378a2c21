import type { SqlDriver } from "@/database/sqlDriver";

/** Commits when `task` resolves and rolls back when it rejects. The caller must hold the queue. */
export async function runTransaction<Result>(
  driver: SqlDriver,
  task: (driver: SqlDriver) => Promise<Result>
): Promise<Result> {
  await driver.execute("BEGIN IMMEDIATE");
  try {
    const result = await task(driver);
    await driver.execute("COMMIT");
    return result;
  } catch (error) {
    // After a full disk or an I/O error SQLite has rolled back already, and ROLLBACK then fails.
    await driver.execute("ROLLBACK").catch(() => undefined);
    throw error;
  }
}
