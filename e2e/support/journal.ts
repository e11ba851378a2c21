import { expect, type Page } from "@playwright/test";
import type { Device } from "./fixtures";
import { getButton } from "./recording";

interface NoteText {
  title?: string;
  body?: string;
}

export function getTitleField(page: Page) {
  return page.getByRole("textbox", { name: "Title" });
}

export function getBodyField(page: Page) {
  return page.getByRole("textbox", { name: "Note", exact: true });
}

export function getJournalCards(page: Page) {
  return page.getByTestId("journal-card").filter({ visible: true });
}

export function pressButton(page: Page, name: string) {
  return getButton(page, name).click();
}

export function searchNotes(page: Page, text: string) {
  return page.getByRole("searchbox", { name: "Search notes" }).fill(text);
}

/** Opens a new note from the Journal and types into it. */
export async function startNote(page: Page, { title = "", body = "" }: NoteText) {
  await pressButton(page, "New note");
  await getTitleField(page).fill(title);
  await getBodyField(page).fill(body);
}

export async function saveNote(page: Page) {
  await pressButton(page, "Save");
  await expect(getTitleField(page)).toBeHidden();
}

export async function writeNote(page: Page, text: NoteText) {
  await startNote(page, text);
  await saveNote(page);
}

export async function openNote(page: Page, text: string) {
  await getJournalCards(page).filter({ hasText: text }).first().click();
  await expect(getTitleField(page)).toBeVisible();
}

export async function openFlightPicker(page: Page) {
  await page.getByRole("button", { name: /No flight/ }).click();
  return page.getByRole("dialog", { name: "Link a flight" });
}

export async function linkFlight(page: Page, flightTitle: string) {
  const picker = await openFlightPicker(page);
  await picker.getByRole("radio", { name: flightTitle }).click();
}

export function readDrafts(device: Device) {
  return device.queryDatabase("SELECT title, body FROM note_drafts");
}

export async function waitForDraft(device: Device, text: NoteText) {
  await expect.poll(() => readDrafts(device)).toContainEqual({ title: "", body: "", ...text });
}

function selectIndexes(count: number) {
  return `WITH RECURSIVE indexes (i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM indexes WHERE i < ${count})`;
}

/** Inserts "Entry 1" (the oldest) to "Entry <noteCount>". The app reads them after a relaunch. */
export function insertNotes(device: Device, noteCount: number) {
  return device.queryDatabase(`${selectIndexes(noteCount)}
    INSERT INTO notes
      (id, timing, created_at_ms, updated_at_ms, title, folded_title, body, folded_body)
    SELECT 'note-' || i, 'during', 17e11 + i * 36e5, 17e11 + i * 36e5, 'Entry ' || i, 'entry ' || i,
      'clouds below', 'clouds below'
    FROM indexes`);
}

/** Inserts flights from "Origin 1" (the oldest) to "Origin <flightCount>", without tracks. */
export function insertFlights(device: Device, flightCount: number) {
  return device.queryDatabase(`${selectIndexes(flightCount)}
    INSERT INTO flights (id, status, origin_label, started_at_ms, utc_offset_min, layout)
    SELECT 'flight-' || i, 'completed', 'Origin ' || i, 17e11 + i * 864e5, 0, 'full' FROM indexes`);
}
