import { expect } from "@playwright/test";
import { test } from "../support/fixtures";
import {
  getJournalCards,
  linkFlight,
  openFlightPicker,
  openNote,
  pressButton,
  saveNote,
  searchNotes,
  startNote,
  waitForDraft,
  writeNote,
} from "../support/journal";
import { captureScreen } from "./capture";

const SUNSET = {
  title: "Sunset",
  body: "The wing turned orange for a full ten minutes over the Baltic. Nobody in my row said a word, and then the sun was gone.",
};

test.beforeEach(({ app }) => app.launch({ path: "/journal" }));

test("journal list", async ({ device, page }) => {
  await captureScreen(page, "journal-empty");
  await device.seedLibrary({ flightCount: 4, noteCount: 14 });
  await expect(getJournalCards(page).first()).toBeVisible();
  await captureScreen(page, "journal-list");
  await searchNotes(page, "window");
  await captureScreen(page, "journal-search");
  await searchNotes(page, "volcano");
  await captureScreen(page, "journal-no-results");
  await device.setConditions({ failsDatabaseReads: true });
  await searchNotes(page, "sun");
  await captureScreen(page, "journal-error");
});

test("journal loading", async ({ app, device, page }) => {
  await app.relaunch("/breathe");
  await device.setConditions({ databaseReadDelayMs: 120_000 });
  await page.getByRole("tab", { name: "Journal" }).click();
  await captureScreen(page, "journal-loading");
  await pressButton(page, "New note");
  await captureScreen(page, "note-loading");
});

test("journal long labels, scripts and a draft", async ({ app, device, page }) => {
  await device.recordFlight({
    originLabel: "Aeropuerto Adolfo Suárez Madrid-Barajas",
    destinationLabel: "Chhatrapati Shivaji Maharaj, Mumbai",
  });
  await writeNote(page, { body: "No title, just a thought about how small the ships look 🚢" });
  await device.advanceSeconds(60);
  await writeNote(page, {
    title: "غروب فوق الغيوم",
    body: "كان الجناح برتقاليًا لمدة عشر دقائق 🌅",
  });
  await device.advanceSeconds(60);
  await startNote(page, {
    ...SUNSET,
    title: "👨‍👩‍👧 A very long title about the first flight that we all took together",
  });
  await linkFlight(page, "Aeropuerto");
  await saveNote(page);
  await startNote(page, { title: "Things to do on landing" });
  await waitForDraft(device, { title: "Things to do on landing" });
  await app.relaunch("/journal");
  await captureScreen(page, "journal-draft");

  await pressButton(page, "New note");
  await captureScreen(page, "note-other-draft");
  await page.getByRole("button", { name: "Continue your unsaved draft" }).click();
  await captureScreen(page, "note-restored");
});

test("note editor", async ({ device, page }) => {
  await pressButton(page, "New note");
  await captureScreen(page, "note-new");
  await pressButton(page, "Save");
  await captureScreen(page, "note-blank");
  await openFlightPicker(page);
  await captureScreen(page, "note-picker-empty");
  await pressButton(page, "Close");
  await pressButton(page, "Back");

  await device.setConditions({ failsDatabaseWrites: true });
  await startNote(page, { title: "Sunset ".repeat(10), body: `${SUNSET.body} `.repeat(40) });
  await pressButton(page, "Save");
  await captureScreen(page, "note-failed-save");
  await pressButton(page, "Back");
  await captureScreen(page, "note-unsaved");
});

test("note flight and delete", async ({ device, page }) => {
  await device.seedLibrary({ flightCount: 12, noteCount: 0 });
  await startNote(page, SUNSET);
  const picker = await openFlightPicker(page);
  await captureScreen(page, "note-picker");
  await picker.getByRole("searchbox").fill("Atlantis");
  await captureScreen(page, "note-picker-no-results");
  await pressButton(page, "Clear search");
  await picker.getByRole("radio").nth(1).click();
  await saveNote(page);
  await openNote(page, "Sunset");
  await expect(page.getByText("Note saved")).toBeHidden();
  await captureScreen(page, "note-edit");
  await pressButton(page, "Delete note");
  await captureScreen(page, "note-delete");
});

test("note not found and unreadable", async ({ app, device, page }) => {
  await app.relaunch("/note/missing");
  await captureScreen(page, "note-not-found");
  await pressButton(page, "Go to Journal");
  await expect(page.getByText("No notes yet")).toBeVisible();
  await device.setConditions({ failsDatabaseReads: true });
  await pressButton(page, "New note");
  await captureScreen(page, "note-error");
});
