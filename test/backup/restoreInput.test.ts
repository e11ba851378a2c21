import { restoreLibrary } from "@/backup/restoreLibrary";
import {
  createDatabase,
  exportData,
  openMemoryFile,
  readFixture,
  readFixtureLibrary,
  readFixtureText,
  restoreContent,
  SETTINGS,
} from "@/test/backup/support";

function reverseKeys(value) {
  if (Array.isArray(value)) {
    return value.map(reverseKeys);
  }
  if (value === null || typeof value !== "object") {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value)
      .reverse()
      .map(([key, member]) => [key, reverseKeys(member)])
  );
}

function editFixture(edit) {
  const fixture = readFixture();
  edit(fixture);
  return fixture;
}

function nestObjects(depth) {
  return depth === 0 ? 0 : { inner: nestObjects(depth - 1) };
}

function escapeNonAscii(text) {
  return text.replace(
    /[\u0080-\uffff]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`
  );
}

describe("a re-saved export", () => {
  test.each([
    ["a byte order mark", `\ufeff${readFixtureText()}`],
    ["indentation and CRLF", JSON.stringify(readFixture(), null, "\t").replaceAll("\n", "\r\n")],
    ["every object's keys reversed", reverseKeys(readFixture())],
    ["escaped non-ASCII text", escapeNonAscii(readFixtureText())],
    ["times with an offset", readFixtureText().replaceAll('Z"', '+00:00"')],
    [
      "unknown members that contain brackets",
      editFixture((fixture) => {
        fixture.comment = { points: [1] };
        fixture.flights[0].points[3].comment = "},{";
        fixture.flights[0].points[6].tags = [{ name: "]" }];
      }),
    ],
  ])("restores the same with %s", async (_change, content) => {
    const database = createDatabase();

    await restoreContent(database, content);

    expect(await exportData(database)).toMatchObject(readFixtureLibrary());
  });

  test.each([1, 7, 1000])("restores the same in reads of %d bytes", async (chunkBytes) => {
    const database = createDatabase();

    await restoreLibrary(database.backup, SETTINGS, openMemoryFile(readFixtureText(), chunkBytes));

    expect(await exportData(database)).toMatchObject(readFixtureLibrary());
  });
});

describe("a refused file", () => {
  const newerExport = { ...readFixture(), schemaVersion: 2 };

  test.each([
    ["an empty file", "notAnExport", ""],
    ["an image", "notAnExport", Buffer.from([0x89, 0x50, 0x4e, 0x47])],
    ["a JSON array", "notAnExport", [readFixture()]],
    ["another app's notes", "notAnExport", { notes: [{ text: "Milk" }] }],
    ["another format with a schemaVersion", "notAnExport", { schemaVersion: 2, layers: [] }],
    ["a newer version", "newerVersion", newerExport],
    ["a newer version, named last", "newerVersion", reverseKeys(newerExport)],
    ["a newer version of another shape", "newerVersion", { flights: [{}], schemaVersion: 2 }],
    ["a file cut in half", "truncated", readFixtureText().slice(0, 5000)],
    ["a file without its last brace", "truncated", readFixtureText().trimEnd().slice(0, -1)],
    ["a missing comma", "malformedJson", readFixtureText().replace('},\n{"t"', '}{"t"')],
    ["text after the end", "malformedJson", `${readFixtureText()}{}`],
    ["Latin-1 text", "malformedJson", Buffer.from(readFixtureText(), "latin1")],
    [
      "deep nesting",
      "nestingTooDeep",
      editFixture(({ flights }) => Object.assign(flights[0].points[5], nestObjects(13))),
    ],
    [
      "a long string",
      "stringTooLong",
      editFixture(({ flights }) => Object.assign(flights[0].points[5], { x: "x".repeat(20_001) })),
    ],
    [
      "an oversized member",
      "recordTooLarge",
      { ...readFixture(), x: new Array(200).fill("x".repeat(20_000)) },
    ],
  ])("%s is reported as %s and changes nothing", async (_description, code, content) => {
    const database = createDatabase();

    await expect(restoreContent(database, content)).rejects.toMatchObject({ code });

    expect(await exportData(database)).toMatchObject({ flights: [], notes: [] });
  });

  test.each([
    ["schemaVersion", (data) => Object.assign(data, { schemaVersion: "1" })],
    ["notes", (data) => Object.assign(data, { notes: undefined })],
    [
      "flights[0].points[12].lat",
      ({ flights }) => Object.assign(flights[0].points[12], { lat: 91 }),
    ],
    [
      "flights[0].points[12].t",
      ({ flights }) => Object.assign(flights[0].points[12], { t: flights[0].startedAt }),
    ],
    [
      "flights[0].points[3].accepted",
      ({ flights }) => Object.assign(flights[0].points[3], { accepted: false }),
    ],
    [
      "flights[0].points[3].altM",
      ({ flights }) => Object.assign(flights[0].points[3], { altM: 1e300 }),
    ],
    [
      "flights[0].endedAt",
      ({ flights }) => Object.assign(flights[0], { endedAt: flights[0].startedAt }),
    ],
    [
      "flights[1].startedAt",
      ({ flights }) => Object.assign(flights[1], { startedAt: "2026-06-01T08:00:00" }),
    ],
    [
      "flights[1].moments",
      ({ flights }) => Object.assign(flights[1], { moments: flights[0].moments }),
    ],
    ["notes[1].title", ({ notes }) => Object.assign(notes[1], { title: "x".repeat(81) })],
  ])("names the invalid field %s", async (fieldPath, edit) => {
    const result = restoreContent(createDatabase(), editFixture(edit));

    await expect(result).rejects.toMatchObject({ code: "invalidField", fieldPath });
  });

  test.each([
    ["another app's list", "notAnExport", `{"notes":[${'{"text":"Milk"},'.repeat(700_000)}`],
    ["another app's object", "notAnExport", `{"features":[${'"a place name",'.repeat(700_000)}`],
    [
      "a very long string",
      "stringTooLong",
      `{"schemaVersion":1,"settings":{},"x":"${"x".repeat(1e7)}"}`,
    ],
    [
      "a truncated export",
      "truncated",
      readFixtureText()
        .replace('"notes":[', `$&${" ".repeat(1e7)}`)
        .slice(0, -50),
    ],
  ])(
    "%s of 10 MB is reported as %s without being read in full",
    async (_description, code, text) => {
      const file = openMemoryFile(text);

      await expect(restoreLibrary(createDatabase().backup, SETTINGS, file)).rejects.toMatchObject({
        code,
      });

      expect(file.getReadByteCount()).toBeLessThan(3e6);
    }
  );

  test("a file whose reported size is too small is not taken for a truncated one", async () => {
    const database = createDatabase();

    await restoreLibrary(database.backup, SETTINGS, {
      ...openMemoryFile(readFixture()),
      sizeBytes: 1000,
    });

    expect(await exportData(database)).toMatchObject(readFixtureLibrary());
  });

  test("a file over 1 GB is refused by its size, and closed", async () => {
    const file = { ...openMemoryFile(readFixture()), sizeBytes: 1e9 + 1 };

    const result = restoreLibrary(createDatabase().backup, SETTINGS, file);

    await expect(result).rejects.toMatchObject({ code: "fileTooLarge" });
    expect(file.close).toHaveBeenCalledTimes(1);
  });
});
