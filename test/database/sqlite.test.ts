import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createConnection } from "@/database/sqlite/connection";
import { createSqliteDatabase } from "@/database/sqlite/createSqliteDatabase";
import { migrateDatabase } from "@/database/sqlite/migrate";
import { openNodeSqlDriver } from "@/dev/node/nodeSqlDriver";
import {
  buildFlight,
  buildMoment,
  buildPoint,
  storeCompletedFlight,
} from "@/test/database/builders";

const CREATE_FIRST = "CREATE TABLE first (value)";
const CREATE_SECOND = "CREATE TABLE second (value)";

async function listTables(driver) {
  const rows = await driver.query("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return rows.map(({ name }) => name);
}

async function openDatabaseWithDriver() {
  const driver = await openNodeSqlDriver();
  return { driver, database: createSqliteDatabase(() => Promise.resolve(driver)) };
}

function buildPoints(pointCount) {
  return Array.from({ length: pointCount }, (_item, index) => buildPoint(index));
}

describe("migrateDatabase", () => {
  test("applies only the pending migrations", async () => {
    const driver = await openNodeSqlDriver();
    await migrateDatabase(driver, [CREATE_FIRST]);

    await migrateDatabase(driver, [CREATE_FIRST, CREATE_SECOND]);

    expect(await listTables(driver)).toEqual(["first", "second"]);
  });

  test("rolls a failed migration back and keeps the earlier ones", async () => {
    const driver = await openNodeSqlDriver();

    const migration = migrateDatabase(driver, [CREATE_FIRST, `${CREATE_SECOND}; INVALID`]);

    await expect(migration).rejects.toThrow("syntax error");
    expect(await listTables(driver)).toEqual(["first"]);
    expect(await driver.query("PRAGMA user_version")).toEqual([{ user_version: 1 }]);
  });

  test("refuses a schema from a newer app", async () => {
    const driver = await openNodeSqlDriver();
    await migrateDatabase(driver, [CREATE_FIRST, CREATE_SECOND]);

    await expect(migrateDatabase(driver, [CREATE_FIRST])).rejects.toThrow("version 2 is newer");
  });
});

describe("a database file", () => {
  let directory: string;
  let filePath: string;

  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), "wingtrace-"));
    filePath = join(directory, "test.db");
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  test("uses WAL, foreign keys and secure deletion", async () => {
    const connection = createConnection(() => openNodeSqlDriver(filePath));

    const pragmas = await connection.query(
      "SELECT * FROM pragma_journal_mode, pragma_foreign_keys, pragma_secure_delete"
    );

    expect(pragmas).toEqual([{ journal_mode: "wal", foreign_keys: 1, secure_delete: 1 }]);
  });

  test("is left untouched when it cannot be opened", async () => {
    const content = "not a database ".repeat(100);
    writeFileSync(filePath, content);

    await expect(createConnection(() => openNodeSqlDriver(filePath)).open()).rejects.toThrow();

    expect(readFileSync(filePath, "utf8")).toBe(content);
  });
});

describe("connection", () => {
  const insertFlightRow = (driver) =>
    driver.run(
      `INSERT INTO flights (id, status, started_at_ms, utc_offset_min, layout)
       VALUES ('flight', 'recording', 0, 0, 'full')`
    );
  const insertAndFail = async (driver) => {
    await insertFlightRow(driver);
    throw new Error("task failed");
  };

  test("opens again after a failure", async () => {
    const openDriver = jest.fn(openNodeSqlDriver).mockRejectedValueOnce(new Error("locked"));
    const connection = createConnection(openDriver);

    await expect(connection.open()).rejects.toThrow("locked");

    await expect(connection.open()).resolves.toBeUndefined();
  });

  test("keeps a concurrent read from seeing rows that are rolled back", async () => {
    const connection = createConnection(openNodeSqlDriver);

    const transaction = connection.transact([], insertAndFail);
    const rows = connection.query("SELECT id FROM flights");

    await expect(transaction).rejects.toThrow("task failed");
    expect(await rows).toEqual([]);
  });

  test("publishes nothing for a failed transaction", async () => {
    const connection = createConnection(openNodeSqlDriver);
    const onChange = jest.fn();
    connection.subscribe(onChange);

    await expect(connection.transact(["flights"], insertAndFail)).rejects.toThrow();

    expect(onChange).not.toHaveBeenCalled();
  });
});

describe("schema", () => {
  test("takes at most 100 bytes per point", async () => {
    const { driver, database } = await openDatabaseWithDriver();
    await database.recording.createFlight(buildFlight());

    await database.recording.appendPoints("flight", buildPoints(10_000));

    const [{ byteCount }] = await driver.query(
      "SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size"
    );
    expect(byteCount / 10_000).toBeLessThanOrEqual(100);
  });

  test("keeps no row of a deleted flight", async () => {
    const { driver, database } = await openDatabaseWithDriver();
    await storeCompletedFlight(database, {}, { moments: [buildMoment()] });
    await database.recording.appendPoints("flight", buildPoints(12_000));

    await database.flights.deleteFlight("flight");

    for (const table of await listTables(driver)) {
      expect([table, await driver.query(`SELECT * FROM ${table}`)]).toEqual([table, []]);
    }
  });

  test("keeps earlier points and accepts new ones after a full disk", async () => {
    const { driver, database } = await openDatabaseWithDriver();
    await database.recording.createFlight(buildFlight());
    await database.recording.appendPoints("flight", buildPoints(10));
    await driver.execute("PRAGMA max_page_count = 1");

    await expect(database.recording.appendPoints("flight", buildPoints(500))).rejects.toThrow(
      "full"
    );
    await driver.execute("PRAGMA max_page_count = 1000");
    await database.recording.appendPoints("flight", buildPoints(5));

    expect((await database.recording.getActiveFlight()).pointCount).toBe(15);
  });
});
