import { openDatabaseAsync } from "expo-sqlite";
import type { SqlDriver } from "@/database/sqlDriver";

const DATABASE_NAME = "wingtrace.db";

export async function openExpoSqlDriver(): Promise<SqlDriver> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    execute: (sql) => database.execAsync(sql),
    async run(sql, parameters = []) {
      const { changes } = await database.runAsync(sql, parameters);
      return { changeCount: changes };
    },
    query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
