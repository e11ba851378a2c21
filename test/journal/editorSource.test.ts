import { loadEditorSource } from "@/journal/editorSource";
import { createMemoryDatabase } from "@/test/fakes/memoryDatabase";

const CONTENT = { title: "Sunset", body: "", timing: "during", flightId: null } as const;
const createId = () => "fresh-id";

test.each([
  [{}, "before"],
  [{ flightId: "flight-1" }, "after"],
  [{ flightId: "flight-1", timing: "during" }, "during"],
  [{ timing: "never" }, "before"],
])("a new note with parameters %j has the timing %s", async (parameters, expectedTiming) => {
  const { notes } = createMemoryDatabase();

  const source = await loadEditorSource(notes, { id: "new", ...parameters }, createId);

  expect(source.content.timing).toBe(expectedTiming);
});

test("a draft takes precedence over the saved note", async () => {
  const { notes } = createMemoryDatabase();
  await notes.saveNote({ ...CONTENT, id: "note-1", createdAtMs: 1, updatedAtMs: 1 });
  await notes.saveDraft({
    noteId: "note-1",
    content: { ...CONTENT, title: "Dusk" },
    updatedAtMs: 2,
  });

  expect(await loadEditorSource(notes, { id: "note-1" }, createId)).toMatchObject({
    savedNote: { title: "Sunset" },
    content: { title: "Dusk" },
    isDraftRestored: true,
  });
});

test("an id of neither a note nor a draft has no source", async () => {
  const { notes } = createMemoryDatabase();

  expect(await loadEditorSource(notes, { id: "missing" }, createId)).toBeNull();
});
