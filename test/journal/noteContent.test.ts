import { hasUnsavedChanges, isBlankNote } from "@/journal/noteContent";

const BLANK = { title: "", body: "", timing: "before", flightId: null } as const;
const SAVED = { ...BLANK, title: "Sunset" };

test.each([
  [{ title: " ", body: "\n\u00a0" }, true],
  [{ title: "Sunset" }, false],
  [{ body: "🌅" }, false],
])("isBlankNote of %j is %s", (text, isExpectedBlank) => {
  expect(isBlankNote({ ...BLANK, ...text })).toBe(isExpectedBlank);
});

test("a new note without text has nothing to lose", () => {
  expect(hasUnsavedChanges({ ...BLANK, timing: "after", flightId: "flight-1" }, null)).toBe(false);
});

test("a note that equals its saved version has no changes", () => {
  expect(hasUnsavedChanges({ ...SAVED }, SAVED)).toBe(false);
});

test.each([
  { title: "" },
  { body: "Orange" },
  { timing: "after" },
  { flightId: "flight-1" },
] as const)("%j is an unsaved change", (change) => {
  expect(hasUnsavedChanges({ ...SAVED, ...change }, SAVED)).toBe(true);
});
