import { exportLibrary } from "@/backup/exportLibrary";
import {
  buildNote,
  buildPoints,
  createDatabase,
  createMemoryFile,
  exportData,
  SETTINGS,
  storeFlight,
} from "@/test/backup/support";
import { buildFlight, buildMoment, buildPoint } from "@/test/database/builders";

describe("exportLibrary", () => {
  test("writes an empty library", async () => {
    expect(await exportData(createDatabase())).toEqual({
      schemaVersion: 1,
      settings: SETTINGS,
      flights: [],
      notes: [],
    });
  });

  test("writes a flight under the documented field names", async () => {
    const database = createDatabase();
    await storeFlight(database, { points: [buildPoint(1.007)], moments: [buildMoment()] });

    const { flights } = await exportData(database);

    expect(flights).toEqual([
      {
        id: "flight",
        originLabel: "Oslo",
        destinationLabel: "Rome",
        status: "completed",
        startedAt: "2026-06-01T08:00:00.000Z",
        endedAt: "2026-06-01T09:00:00.000Z",
        utcOffsetMin: 120,
        durationS: 3600,
        airTimeS: 3000,
        distanceM: 500_000.5,
        maxSpeedMps: 240,
        maxAltitudeM: 11_000,
        avgSmoothness: 90,
        gpsCoverageRatio: 0.75,
        smoothnessTotals: { measuredDurationS: 10, weightedScoreSum: 900 },
        layout: "full",
        dnaSeed: "seed",
        isSample: false,
        phases: [
          { phase: "cruise", startT: "2026-06-01T08:00:00.000Z", endT: "2026-06-01T09:00:00.000Z" },
        ],
        moments: [
          { id: "moment", t: "2026-06-01T08:00:00.000Z", lat: 46.5, lon: 9.8, label: "Alps" },
        ],
        points: [
          {
            t: "2026-06-01T08:00:01.007Z",
            lat: 60.193_917_5,
            lon: -11.100_361_2,
            altM: 10_668.25,
            mslAltM: 10_630.5,
            speedMps: 231.42,
            headingDeg: 359.99,
            accuracyM: 4.875,
            verticalRateMps: -1.25,
          },
        ],
      },
    ]);
  });

  test("omits a point's missing values instead of writing zero", async () => {
    const database = createDatabase();
    await storeFlight(database, { points: [buildPoint(0, { altitudeM: null, speedMps: 0 })] });

    const [point] = (await exportData(database)).flights[0].points;

    expect(point).not.toHaveProperty("altM");
    expect(point.speedMps).toBe(0);
  });

  test("dates the points on both sides of midnight", async () => {
    const database = createDatabase();
    await storeFlight(database, { points: [buildPoint(57_599.999), buildPoint(57_600)] });

    const [flight] = (await exportData(database)).flights;

    expect(flight.points.map(({ t }) => t)).toEqual([
      "2026-06-01T23:59:59.999Z",
      "2026-06-02T00:00:00.000Z",
    ]);
  });

  test("leaves out rejected points, also when they fill whole pages", async () => {
    const database = createDatabase();
    const acceptedIndexes = [5001, 15_001];
    const points = buildPoints(15_002).map((point, index) => ({
      ...point,
      isAccepted: acceptedIndexes.includes(index),
    }));
    await storeFlight(database, { points });

    const [flight] = (await exportData(database)).flights;

    expect(flight.points.map(({ t }) => Date.parse(t))).toEqual(
      acceptedIndexes.map((index) => points[index].timeMs)
    );
  });

  test("writes every note of a journal that spans several pages", async () => {
    const database = createDatabase();
    const noteIds = Array.from({ length: 250 }, (_item, index) => `note-${1000 + index}`);
    for (const id of noteIds) {
      await database.notes.saveNote(buildNote({ id }));
    }

    const { notes } = await exportData(database);

    expect(notes.map(({ id }) => id)).toEqual(noteIds);
  });

  test("lets a recording write between its pages, and exports the flight as it first saw it", async () => {
    const database = createDatabase();
    await database.recording.createFlight(buildFlight());
    await database.recording.appendPoints("flight", buildPoints(6000));
    const file = createMemoryFile(
      (writeCount) =>
        writeCount > 0 && database.recording.appendPoints("flight", [buildPoint(6000 + writeCount)])
    );

    await exportLibrary(database.backup, SETTINGS, file);

    expect(JSON.parse(file.getText()).flights[0].points).toHaveLength(6000);
    expect((await database.recording.getActiveFlight()).pointCount).toBeGreaterThan(6002);
  });

  test("reports rising progress that ends at 1", async () => {
    const database = createDatabase();
    await storeFlight(database, { points: buildPoints(11_000) });
    const ratios: number[] = [];

    await exportLibrary(database.backup, SETTINGS, createMemoryFile(), {
      onProgress: (ratio) => ratios.push(ratio),
    });

    expect(ratios.map((ratio) => Math.round(ratio * 100))).toEqual([45, 91, 100, 100]);
  });

  test("discards the file when a write fails", async () => {
    const file = createMemoryFile(
      (writeCount) => writeCount > 0 && Promise.reject(new Error("ENOSPC"))
    );

    await expect(exportLibrary(createDatabase().backup, SETTINGS, file)).rejects.toThrow("ENOSPC");

    expect(file.getState()).toBe("discarded");
  });

  test("discards the file when it is cancelled", async () => {
    const database = createDatabase();
    await storeFlight(database, { points: buildPoints(10) });
    const controller = new AbortController();
    const file = createMemoryFile(() => controller.abort());

    const result = exportLibrary(database.backup, SETTINGS, file, { signal: controller.signal });

    await expect(result).rejects.toMatchObject({ code: "cancelled" });
    expect(file.getState()).toBe("discarded");
  });

  test("refuses to write more than restore accepts", async () => {
    const database = createDatabase();
    await storeFlight(database, { points: buildPoints(1) });
    const repository = { ...database.backup, getPointsJson: async () => ({ length: 1e9 }) };
    const file = createMemoryFile();

    await expect(exportLibrary(repository, SETTINGS, file)).rejects.toMatchObject({
      code: "fileTooLarge",
    });

    expect(file.getState()).toBe("discarded");
  });
});
