import {
  buildDraft,
  buildNote,
  FIRST_PAGE,
  IMPLEMENTATIONS,
  START_MS,
  storeCompletedFlight,
} from "@/test/database/builders";

describe.each(IMPLEMENTATIONS)("note repository on %s", (_name, createDatabase) => {
  let database: ReturnType<typeof createDatabase>;

  beforeEach(() => {
    database = createDatabase();
  });

  async function searchIds(searchText, page = FIRST_PAGE) {
    return (await database.notes.search(searchText, page)).map(({ id }) => id);
  }

  test("returns a note with its linked flight", async () => {
    await storeCompletedFlight(database);

    await database.notes.saveNote(buildNote({ flightId: "flight" }));

    expect(await database.notes.getNote("note")).toEqual({
      ...buildNote({ flightId: "flight" }),
      flight: {
        id: "flight",
        originLabel: "Oslo",
        destinationLabel: "Rome",
        startedAtMs: START_MS,
        utcOffsetMin: 120,
      },
    });
  });

  test("saves a note unlinked when its flight no longer exists", async () => {
    await database.notes.saveNote(buildNote({ flightId: "deleted" }));

    expect((await database.notes.getNote("note")).flightId).toBeNull();
  });

  test("lists only the notes of the given flight", async () => {
    await storeCompletedFlight(database);
    await database.notes.saveNote(buildNote({ flightId: "flight" }));
    await database.notes.saveNote(buildNote({ id: "unlinked" }));

    expect(await database.notes.listForFlight("flight")).toEqual([
      buildNote({ flightId: "flight" }),
    ]);
  });

  test("pages all notes newest first for an empty search", async () => {
    for (const createdAtMs of [2, 4, 1, 3]) {
      await database.notes.saveNote(buildNote({ id: `note ${createdAtMs}`, createdAtMs }));
    }

    expect(await searchIds("", { offset: 1, limit: 2 })).toEqual(["note 3", "note 2"]);
  });

  test.each([
    ["sun", { title: "Sunset" }],
    ["zurich", { body: "Landed in ZÜRICH" }],
    ["москва", { title: "Москва" }],
    ["cafe\u0301", { body: "Caf\u00e9" }],
    ["100%", { body: "100% full" }],
    ["'\"", { body: "5'\" of legroom" }],
  ])("finds %j in %j", async (searchText, text) => {
    await database.notes.saveNote(buildNote(text));

    expect(await searchIds(searchText)).toEqual(["note"]);
  });

  test.each(["%", "_", "setcop", "set cop"])(
    "does not find %j in Sunset, Copper wing",
    async (searchText) => {
      await database.notes.saveNote(buildNote());

      expect(await searchIds(searchText)).toEqual([]);
    }
  );

  test("searches the new text of an edited note", async () => {
    await database.notes.saveNote(buildNote());

    await database.notes.saveNote(buildNote({ title: "Moonrise" }));

    expect(await searchIds("sunset")).toEqual([]);
    expect(await searchIds("moon")).toEqual(["note"]);
  });

  test("keeps only the latest draft of a note", async () => {
    await database.notes.saveDraft(buildDraft());
    await database.notes.saveDraft(buildDraft({ title: "Sunset" }));

    expect(await database.notes.listDrafts()).toEqual([buildDraft({ title: "Sunset" })]);
  });

  test.each([
    ["saveNote", buildNote()],
    ["deleteNote", "note"],
    ["deleteDraft", "note"],
  ])("%s removes the draft", async (method, argument) => {
    await database.notes.saveDraft(buildDraft());

    await database.notes[method](argument);

    expect(await database.notes.listDrafts()).toEqual([]);
  });

  test("unlinks a draft when its flight is deleted", async () => {
    await storeCompletedFlight(database);
    await database.notes.saveDraft(buildDraft({ flightId: "flight" }));

    await database.flights.deleteFlight("flight");

    expect(await database.notes.listDrafts()).toEqual([buildDraft()]);
  });

  test("deletes a note", async () => {
    await database.notes.saveNote(buildNote());

    await database.notes.deleteNote("note");

    expect(await database.notes.getNote("note")).toBeNull();
  });
});
