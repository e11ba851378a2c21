import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import {
  getBodyField,
  getJournalCards,
  getTitleField,
  openNote,
  pressButton,
  readDrafts,
  saveNote,
  startNote,
  waitForDraft,
  writeNote,
} from "./support/journal";

const DRAFT = { title: "Sunset", body: "The wing turned" };

test.beforeEach(async ({ app, device, page }) => {
  await app.launch({ path: "/journal" });
  await startNote(page, DRAFT);
  await waitForDraft(device, DRAFT);
  await app.relaunch("/journal");
});

test("a draft survives the app being killed", async ({ page }) => {
  await openNote(page, "Unsaved draft");

  await expect(getTitleField(page)).toHaveValue(DRAFT.title);
  await expect(getBodyField(page)).toHaveValue(DRAFT.body);
});

test("a new note leads to the draft", async ({ page }) => {
  await pressButton(page, "New note");

  await page.getByRole("button", { name: "Continue your unsaved draft" }).click();

  await expect(getBodyField(page)).toHaveValue(DRAFT.body);
});

test("writing another note leaves the draft alone", async ({ device, page }) => {
  await writeNote(page, { title: "Gate snack" });

  expect(await readDrafts(device)).toEqual([DRAFT]);
});

test("Save turns the draft into one note", async ({ device, page }) => {
  await openNote(page, "Unsaved draft");
  await getBodyField(page).press("End");
  await getBodyField(page).pressSequentially(" orange");

  await saveNote(page);

  await expect(getJournalCards(page)).toHaveText([/The wing turned orange/]);
  expect(await readDrafts(device)).toEqual([]);
});

test("a discarded draft does not come back", async ({ app, page }) => {
  await openNote(page, "Unsaved draft");
  await pressButton(page, "Back");
  await pressButton(page, "Discard");
  await expect(page.getByRole("heading", { name: "No notes yet" })).toBeVisible();

  await app.relaunch("/journal");

  await expect(page.getByRole("heading", { name: "No notes yet" })).toBeVisible();
});

test("opening a note restores its unsaved edit", async ({ app, device, page }) => {
  await writeNote(page, { title: "Gate snack" });
  await openNote(page, "Gate snack");
  await getTitleField(page).fill("Late lunch");
  await waitForDraft(device, { title: "Late lunch" });
  await app.relaunch("/journal");

  await openNote(page, "Gate snack");

  await expect(getTitleField(page)).toHaveValue("Late lunch");
});

test("deleting a note also deletes its unsaved edit", async ({ device, page }) => {
  await writeNote(page, { title: "Gate snack" });
  await openNote(page, "Gate snack");
  await getTitleField(page).fill("Late lunch");

  await pressButton(page, "Delete note");
  await pressButton(page, "Delete");

  await expect(getJournalCards(page)).toHaveText([/Sunset/]);
  expect(await readDrafts(device)).toEqual([DRAFT]);
});

test("erasing all of a draft's text removes the draft", async ({ device, page }) => {
  await openNote(page, "Unsaved draft");

  await getTitleField(page).clear();
  await getBodyField(page).clear();

  await expect.poll(() => readDrafts(device)).toEqual([]);
});

test("Clear all removes the draft", async ({ page }) => {
  await expect(getJournalCards(page)).toHaveCount(1);
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: "Clear all data" }).click();
  await page.getByRole("textbox", { name: "Type “DELETE” to confirm" }).fill("DELETE");
  await pressButton(page, "Clear everything");

  await page.getByRole("tab", { name: "Journal" }).click();

  await expect(page.getByRole("heading", { name: "No notes yet" })).toBeVisible();
});
