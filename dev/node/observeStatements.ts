import type { SqlDriver } from "@/database/sqlDriver";

type StatementObserver = <Result>(runStatement: () => Promise<Result>) => Promise<Result>;

/** Returns a driver that runs each statement, transaction control included, through `observe`. */
export function observeStatements(driver: SqlDriver, observe: StatementObserver): SqlDriver {
  return {
    execute: (sql) => observe(() => driver.execute(sql)),
    run: (sql, parameters) => observe(() => driver.run(sql, parameters)),
    query: (sql, parameters) => observe(() => driver.query(sql, parameters)),
    close: driver.close,
  };
}
