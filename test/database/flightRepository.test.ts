import {
  buildCompletion,
  buildFlight,
  buildMoment,
  buildNote,
  buildPoint,
  FIRST_PAGE,
  IMPLEMENTATIONS,
  START_MS,
  storeCompletedFlight,
} from "@/test/database/builders";

const getIds = (items) => items.map(({ id }) => id);

describe.each(IMPLEMENTATIONS)("flight repository on %s", (_name, createDatabase) => {
  let database: ReturnType<typeof createDatabase>;

  beforeEach(() => {
    database = createDatabase();
  });

  test("has zero totals and no records when empty", async () => {
    expect(await database.flights.getTotals()).toEqual({
      flightCount: 0,
      distanceM: 0,
      durationS: 0,
    });
    expect(await database.flights.getRecords()).toEqual({
      durationS: null,
      maxSpeedMps: null,
      maxAltitudeM: null,
    });
  });

  test("returns everything stored at completion as the detail", async () => {
    const moments = [buildMoment()];
    const { summary, endedAtMs, smoothnessTotals, segments, graphics } = buildCompletion();

    await storeCompletedFlight(database, {}, { moments });

    expect(await database.flights.getDetail("flight")).toEqual({
      flight: {
        ...buildFlight(),
        ...summary,
        status: "completed",
        endedAtMs,
        smoothnessTotals,
        dnaSeed: "seed",
      },
      segments,
      moments,
      graphics,
    });
  });

  test("pages completed flights newest first", async () => {
    for (const hour of [2, 0, 3, 1]) {
      await storeCompletedFlight(database, { id: `hour ${hour}`, startedAtMs: hour * 3_600_000 });
    }

    const page = await database.flights.listCompleted({ offset: 1, limit: 2 });

    expect(getIds(page)).toEqual(["hour 2", "hour 1"]);
  });

  test("leaves the active flight out of the list, detail, totals and records", async () => {
    await database.recording.createFlight(buildFlight());

    expect(await database.flights.listCompleted(FIRST_PAGE)).toEqual([]);
    expect(await database.flights.getDetail("flight")).toBeNull();
    expect((await database.flights.getTotals()).flightCount).toBe(0);
    expect((await database.flights.getRecords()).durationS).toBeNull();
  });

  test("includes the active flight in the references", async () => {
    await storeCompletedFlight(database);
    await database.recording.createFlight(buildFlight({ id: "active", startedAtMs: START_MS + 1 }));

    expect(getIds(await database.flights.listReferences())).toEqual(["active", "flight"]);
  });

  test("groups totals by the year at departure, in the flight's own UTC offset", async () => {
    const startedAtMs = Date.UTC(2026, 0, 1, 6, 30);
    await storeCompletedFlight(database, { id: "Los Angeles", startedAtMs, utcOffsetMin: -480 });
    await storeCompletedFlight(database, { id: "London", startedAtMs, utcOffsetMin: 0 });
    await storeCompletedFlight(database);

    expect(await database.flights.listYearTotals()).toEqual([
      { year: 2026, flightCount: 2, distanceM: 1_000_001, durationS: 7200 },
      { year: 2025, flightCount: 1, distanceM: 500_000.5, durationS: 3600 },
    ]);
  });

  test("takes each record from the flight with the greatest measured value", async () => {
    await storeCompletedFlight(
      database,
      { id: "long" },
      { summary: { durationS: 9000, maxSpeedMps: null, maxAltitudeM: null } }
    );
    await storeCompletedFlight(database, { id: "fast" }, { summary: { maxAltitudeM: null } });

    expect(await database.flights.getRecords()).toMatchObject({
      durationS: { flight: { id: "long" }, value: 9000 },
      maxSpeedMps: { flight: { id: "fast" }, value: 240 },
      maxAltitudeM: null,
    });
  });

  test("gives a tied record to the earlier flight", async () => {
    await storeCompletedFlight(database, { id: "later", startedAtMs: START_MS + 1 });
    await storeCompletedFlight(database, { id: "earlier" });

    expect((await database.flights.getRecords()).durationS.flight.id).toBe("earlier");
  });

  test("updates labels", async () => {
    await storeCompletedFlight(database);
    const labels = { originLabel: "O'Hare; --", destinationLabel: null };

    await database.flights.updateLabels("flight", labels);

    expect((await database.flights.getDetail("flight")).flight).toMatchObject(labels);
  });

  test("renames a moment", async () => {
    await storeCompletedFlight(database, {}, { moments: [buildMoment()] });

    await database.flights.renameMoment("moment", "Dolomites");

    expect((await database.flights.getDetail("flight")).moments[0].label).toBe("Dolomites");
  });

  test("replaces the Flight DNA when it deletes a moment", async () => {
    await storeCompletedFlight(database, {}, { moments: [buildMoment()] });

    await database.flights.deleteMoment("moment", { seed: "new" });

    expect(await database.flights.getDetail("flight")).toMatchObject({
      flight: { dnaSeed: "new" },
      graphics: { dna: { seed: "new" } },
      moments: [],
    });
  });

  test("deletes a flight with its points and segments", async () => {
    await storeCompletedFlight(database);
    await database.recording.appendPoints("flight", [buildPoint(0)]);

    await database.flights.deleteFlight("flight");

    expect(await database.flights.getDetail("flight")).toBeNull();
    expect(await database.recording.listPoints("flight", FIRST_PAGE)).toEqual([]);
    expect(await database.recording.listSegments("flight")).toEqual([]);
  });

  test("keeps the notes of a deleted flight, unlinked", async () => {
    await storeCompletedFlight(database);
    await database.notes.saveNote(buildNote({ flightId: "flight" }));

    await database.flights.deleteFlight("flight");

    expect(await database.notes.getNote("note")).toEqual({ ...buildNote(), flight: null });
  });

  test("publishes the topics that a delete changes", async () => {
    await storeCompletedFlight(database);
    const onChange = jest.fn();
    database.subscribe(onChange);

    await database.flights.deleteFlight("flight");

    expect(onChange.mock.calls).toEqual([[["flights", "notes", "drafts"]]]);
  });
});
