import { copyFileSync, existsSync, mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { restoreLibrary } from "@/backup/restoreLibrary";
import { ActiveFlightError } from "@/database/backupRepository";
import { createSqliteDatabase } from "@/database/sqlite/createSqliteDatabase";
import { openNodeSqlDriver } from "@/dev/node/nodeSqlDriver";
import {
  buildNote,
  buildPoints,
  createDatabase,
  exportData,
  exportText,
  FIXTURE_DIRECTORY,
  openMemoryFile,
  readFixture,
  readFixtureLibrary,
  restoreContent,
  SETTINGS,
  storeFlight,
} from "@/test/backup/support";
import { buildFlight, buildMoment, START_MS } from "@/test/database/builders";

const FILE_SUFFIXES = ["", "-wal"];

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), "wingtrace-backup-"));
});

afterEach(() => rmSync(directory, { recursive: true }));

/** Restores the fixture in small reads, and calls `interrupt` once most of it is written. */
function restoreWithInterruption(database, interrupt) {
  const controller = new AbortController();
  const interruptOnce = jest.fn().mockImplementationOnce(() => interrupt(controller));
  return restoreLibrary(database.backup, SETTINGS, openMemoryFile(readFixture(), 200), {
    signal: controller.signal,
    onProgress: (ratio) => ratio > 0.95 && interruptOnce(),
  });
}

test("a restore leaves an empty WAL", async () => {
  const filePath = join(directory, "restored.db");

  await restoreContent(createDatabase(filePath), readFixture());

  expect(statSync(`${filePath}-wal`).size).toBe(0);
});

describe("restore is all or nothing", () => {
  test("when it is cancelled", async () => {
    const database = createDatabase();
    await storeFlight(database, { points: buildPoints(3) });
    const exportBefore = await exportText(database);

    const result = restoreWithInterruption(database, (controller) => controller.abort());

    await expect(result).rejects.toMatchObject({ code: "cancelled" });
    expect(await exportText(database)).toBe(exportBefore);
  });

  test("when the process dies", async () => {
    const [livePath, copyPath] = [join(directory, "live.db"), join(directory, "copy.db")];
    const driver = await openNodeSqlDriver(livePath);
    const database = createSqliteDatabase(() => Promise.resolve(driver));
    await storeFlight(database, { points: buildPoints(3) });
    const exportBefore = await exportText(database);
    // A tiny cache makes SQLite write uncommitted pages to the log, as a large restore does.
    await driver.execute("PRAGMA cache_size = 1");
    const committedLogBytes = statSync(`${livePath}-wal`).size;

    await restoreWithInterruption(database, () => {
      for (const suffix of FILE_SUFFIXES) {
        copyFileSync(livePath + suffix, copyPath + suffix);
      }
    });

    expect(statSync(`${copyPath}-wal`).size).toBeGreaterThan(committedLogBytes);
    expect(await exportText(createDatabase(copyPath))).toBe(exportBefore);
  });

  test("and does not roll back a recording that begins meanwhile", async () => {
    const database = createDatabase();
    let creation: Promise<void>;

    const result = restoreWithInterruption(database, (controller) => {
      creation = database.recording.createFlight(buildFlight());
      controller.abort();
    });

    await expect(result).rejects.toMatchObject({ code: "cancelled" });
    await creation;
    expect((await exportData(database)).flights.map(({ id }) => id)).toEqual(["flight"]);
  });
});

describe("while a flight is active", () => {
  test.each([
    ["restore", (database) => restoreContent(database, readFixture())],
    ["eraseAll", (database) => database.backup.eraseAll()],
  ])("%s is refused", async (_name, runOperation) => {
    const database = createDatabase();
    await database.recording.createFlight(buildFlight());

    await expect(runOperation(database)).rejects.toBeInstanceOf(ActiveFlightError);

    expect((await database.backup.getOutline()).flightIds).toEqual(["flight"]);
  });
});

describe("eraseAll", () => {
  const SECRET = "rendezvous";

  async function storeSecretEverywhere(database) {
    const note = buildNote({ body: SECRET.repeat(500), flightId: "flight" });
    const moments = [buildMoment({ label: SECRET })];
    await storeFlight(database, { originLabel: SECRET, points: buildPoints(500), moments });
    await database.notes.saveNote(note);
    await database.notes.saveDraft({ noteId: "draft", content: note, updatedAtMs: START_MS });
  }

  test("empties every table", async () => {
    const driver = await openNodeSqlDriver();
    const database = createSqliteDatabase(() => Promise.resolve(driver));
    await storeSecretEverywhere(database);
    const tables = await driver.query("SELECT name FROM sqlite_schema WHERE type = 'table'");
    const listFilledTables = () =>
      driver.query(tables.map(({ name }) => `SELECT '${name}' FROM ${name}`).join(" UNION "));
    expect(await listFilledTables()).toHaveLength(tables.length);

    await database.backup.eraseAll();

    expect(await listFilledTables()).toEqual([]);
  });

  test("leaves no deleted text in the database or its log", async () => {
    const filePath = join(directory, "wingtrace.db");
    const hasSecret = () =>
      FILE_SUFFIXES.map((suffix) => filePath + suffix)
        .filter(existsSync)
        .some((path) => readFileSync(path).includes(SECRET));
    const database = createDatabase(filePath);
    await storeSecretEverywhere(database);
    expect(hasSecret()).toBe(true);

    await database.backup.eraseAll();

    expect(hasSecret()).toBe(false);
  });
});

// Users hold files in these formats, so the fixtures never change once a release has shipped.
describe("version 1 fixtures", () => {
  test("the export restores", async () => {
    const database = createDatabase();

    await restoreContent(database, readFixture());

    expect(await exportData(database)).toMatchObject(readFixtureLibrary());
  });

  test("the database opens", async () => {
    const filePath = join(directory, "wingtrace.db");
    copyFileSync(join(FIXTURE_DIRECTORY, "database-v1.sqlite"), filePath);

    const database = createDatabase(filePath);

    expect(await exportData(database)).toMatchObject(readFixtureLibrary());
    const { graphics } = await database.flights.getDetail(readFixture().flights[0].id);
    expect(graphics.trace.length).toBeGreaterThan(10);
    expect(await database.notes.listDrafts()).toHaveLength(1);
  });
});
