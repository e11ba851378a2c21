import { createDraftWriter } from "@/journal/draftWriter";
import { createMemoryDatabase } from "@/test/fakes/memoryDatabase";

function createVersion(title: string) {
  return {
    content: { title, body: "", timing: "before", flightId: null },
    updatedAtMs: 1,
  } as const;
}

function createFixture() {
  const { notes, setWritesFailing } = createMemoryDatabase();
  const onWriteSettled = jest.fn();
  return {
    notes,
    setWritesFailing,
    onWriteSettled,
    writer: createDraftWriter(notes, "note-1", onWriteSettled),
    async readDraftTitles() {
      await new Promise(setImmediate);
      return (await notes.listDrafts()).map(({ content }) => content.title);
    },
  };
}

test("a burst of edits is stored in one write of the latest version", async () => {
  const { writer, onWriteSettled, readDraftTitles } = createFixture();

  for (const title of ["S", "Su", "Sun"]) {
    writer.write(createVersion(title));
  }

  expect(await readDraftTitles()).toEqual(["Sun"]);
  expect(onWriteSettled).toHaveBeenCalledTimes(1);
});

test("an edit that arrives during a write is stored after it", async () => {
  const { writer, readDraftTitles } = createFixture();
  writer.write(createVersion("S"));
  await Promise.resolve();

  writer.write(createVersion("Su"));

  expect(await readDraftTitles()).toEqual(["Su"]);
});

test("neither a queued nor a later edit brings a closed draft back", async () => {
  const { notes, writer, readDraftTitles } = createFixture();
  writer.write(createVersion("Queued"));

  await writer.close(() => notes.deleteDraft("note-1"));
  writer.write(createVersion("Later"));

  expect(await readDraftTitles()).toEqual([]);
});

test("drafts are stored again after a failed final write", async () => {
  const { writer, readDraftTitles } = createFixture();
  await expect(writer.close(() => Promise.reject(new Error("disk full")))).rejects.toThrow("disk");

  writer.write(createVersion("Sun"));

  expect(await readDraftTitles()).toEqual(["Sun"]);
});

test("a failed write is reported, and so is the next successful one", async () => {
  const { writer, setWritesFailing, onWriteSettled, readDraftTitles } = createFixture();
  setWritesFailing(true);
  writer.write(createVersion("S"));
  await readDraftTitles();

  setWritesFailing(false);
  writer.write(createVersion("Su"));
  await readDraftTitles();

  expect(onWriteSettled.mock.calls).toEqual([[true], [false]]);
});
