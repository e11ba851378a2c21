import type { SqlDriver } from "@/database/sqlDriver";
import { runTransaction } from "@/database/sqlite/transaction";

/** Applies each pending migration in its own transaction. Rejects a schema from a newer app. */
export async function migrateDatabase(
  driver: SqlDriver,
  migrations: readonly string[]
): Promise<void> {
  const [row] = await driver.query<{ user_version: number }>("PRAGMA user_version");
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(
      `Database schema version ${storedVersion} is newer than the supported version ${migrations.length}.`
    );
  }
  for (const [index, migration] of migrations.entries()) {
    if (index >= storedVersion) {
      await runTransaction(driver, () =>
        driver.execute(`${migration}; PRAGMA user_version = ${index + 1}`)
      );
    }
  }
}
