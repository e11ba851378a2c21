import { restoreLibrary } from "@/backup/restoreLibrary";
import { generateFlight } from "@/dev/flights/generateFlight";
import {
  createHeadlessRecorder,
  deliverEachFix,
  recordFlight,
  UNLABELLED_SETUP,
} from "@/dev/node/headlessRecorder";
import {
  buildNote,
  createDatabase,
  exportData,
  exportText,
  openMemoryFile,
  readFixture,
  restoreContent,
  SETTINGS,
  storeFlight,
} from "@/test/backup/support";
import { START_MS } from "@/test/database/builders";

const { fixes } = generateFlight({
  seed: 8,
  startMs: START_MS,
  durationS: 3600,
  fixIntervalS: 5,
  gapCount: 1,
});

async function exportNote(overrides) {
  const database = createDatabase();
  await database.notes.saveNote(buildNote(overrides));
  return exportText(database);
}

/** Records one flight, and exports it halfway and at its end. */
async function exportDuringAndAfterFlight() {
  const { database, device, recorder } = createHeadlessRecorder(START_MS);
  await recorder.begin(UNLABELLED_SETUP);
  await deliverEachFix(device, fixes.slice(0, 400));
  const activeExport = await exportData(database);
  await deliverEachFix(device, fixes.slice(400));
  const flightId = await recorder.stop();
  return { flightId, activeExport, completedExport: await exportData(database) };
}

describe("restoring flights", () => {
  test("recomputes the graphics that the recording had", async () => {
    const source = createHeadlessRecorder(START_MS);
    const flightId = await recordFlight(source, fixes);
    const target = createDatabase();

    await restoreContent(target, await exportText(source.database));

    expect(await target.flights.getDetail(flightId)).toEqual(
      await source.database.flights.getDetail(flightId)
    );
  });

  test("changes nothing the second time", async () => {
    const database = createDatabase();
    await restoreContent(database, readFixture());
    const firstExport = await exportText(database);

    const summary = await restoreContent(database, readFixture());

    expect(await exportText(database)).toBe(firstExport);
    expect(summary).toEqual({
      flightCounts: { added: 0, extended: 0, kept: 2 },
      noteCounts: { added: 0, updated: 0, kept: 2 },
      settings: null,
    });
  });

  test("keeps the local labels of a stored flight", async () => {
    const database = createDatabase();
    await storeFlight(database);
    const text = await exportText(database);
    await database.flights.updateLabels("flight", {
      originLabel: "Bergen",
      destinationLabel: null,
    });

    await restoreContent(database, text);

    expect((await database.flights.getDetail("flight")).flight.originLabel).toBe("Bergen");
  });

  test("gives no point of a skipped flight to the next one", async () => {
    const fixture = readFixture();
    const database = createDatabase();
    await restoreContent(database, { ...fixture, flights: [fixture.flights[0]] });

    await restoreContent(database, fixture);

    expect((await exportData(database)).flights).toEqual(fixture.flights);
  });

  test("completes a flight that was exported while active, at its last point", async () => {
    const { activeExport, flightId } = await exportDuringAndAfterFlight();
    const database = createDatabase();

    await restoreContent(database, activeExport);

    const { flight, segments } = await database.flights.getDetail(flightId);
    expect(flight.endedAtMs).toBe(Date.parse(activeExport.flights[0].points.at(-1).t));
    expect(flight.distanceM).toBeGreaterThan(50_000);
    expect(segments.map(({ phase }) => phase)).toContain("takeoff");
  });

  test("extends a partial flight from a later export", async () => {
    const { activeExport, completedExport } = await exportDuringAndAfterFlight();
    const database = createDatabase();
    await restoreContent(database, activeExport);

    const { flightCounts } = await restoreContent(database, completedExport);

    expect(flightCounts.extended).toBe(1);
    expect(await exportData(database)).toEqual(completedExport);
  });

  test("does not shorten a flight from an earlier export", async () => {
    const { activeExport, completedExport } = await exportDuringAndAfterFlight();
    const database = createDatabase();
    await restoreContent(database, completedExport);

    await restoreContent(database, activeExport);

    expect(await exportData(database)).toEqual(completedExport);
  });
});

describe("restoring notes", () => {
  test.each([
    ["keeps a newer local note", START_MS - 1, "Local"],
    ["replaces an older local note", START_MS + 1, "Exported"],
  ])("%s", async (_title, updatedAtMs, expectedTitle) => {
    const database = createDatabase();
    await database.notes.saveNote(buildNote({ title: "Local" }));

    await restoreContent(database, await exportNote({ title: "Exported", updatedAtMs }));

    expect((await database.notes.getNote("note")).title).toBe(expectedTitle);
  });

  test("makes a restored note searchable", async () => {
    const database = createDatabase();

    await restoreContent(database, await exportNote({ title: "Crème brûlée" }));

    expect(await database.notes.search("BRULEE", { offset: 0, limit: 10 })).toHaveLength(1);
  });

  test("drops a link to a flight that exists nowhere", async () => {
    const database = createDatabase();

    await restoreContent(database, { ...readFixture(), flights: [] });

    expect((await exportData(database)).notes.map(({ flightId }) => flightId)).toEqual([
      null,
      null,
    ]);
  });

  test("links a note again when its deleted flight returns", async () => {
    const database = createDatabase();
    await storeFlight(database);
    await database.notes.saveNote(buildNote({ flightId: "flight" }));
    const text = await exportText(database);
    await database.flights.deleteFlight("flight");

    await restoreContent(database, text);

    expect((await database.notes.getNote("note")).flightId).toBe("flight");
  });
});

describe("restoring settings", () => {
  test("takes them when the library is empty", async () => {
    const { settings } = await restoreContent(createDatabase(), readFixture());

    expect(settings).toEqual(readFixture().settings);
  });

  test("leaves them when the library is in use", async () => {
    const database = createDatabase();
    await database.notes.saveNote(buildNote());

    expect((await restoreContent(database, readFixture())).settings).toBeNull();
  });

  test.each([true, false])("leaves disclaimerAccepted at %s", async (disclaimerAccepted) => {
    const settings = { theme: "dark", disclaimerAccepted: !disclaimerAccepted };
    const currentSettings = { ...SETTINGS, disclaimerAccepted };
    const file = openMemoryFile({ ...readFixture(), settings });

    const summary = await restoreLibrary(createDatabase().backup, currentSettings, file);

    expect(summary.settings).toEqual({ ...currentSettings, theme: "dark" });
  });
});
