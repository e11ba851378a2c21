import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import {
  getBodyField,
  getJournalCards,
  getTitleField,
  insertFlights,
  linkFlight,
  openFlightPicker,
  openNote,
  pressButton,
  saveNote,
  startNote,
  writeNote,
} from "./support/journal";
import { startRecording } from "./support/recording";

test.beforeEach(({ app }) => app.launch({ path: "/journal" }));

test("an edit shows in the journal and when the note is reopened", async ({ page }) => {
  await writeNote(page, { title: "Sunset", body: "Orange" });
  await openNote(page, "Sunset");
  await getBodyField(page).fill("Copper 🌅\nغروب");
  await saveNote(page);

  await expect(getJournalCards(page)).toHaveText([/Copper 🌅 غروب/]);
  await openNote(page, "Sunset");
  await expect(getBodyField(page)).toHaveValue("Copper 🌅\nغروب");
});

test("a blank note is refused with a message", async ({ device, page }) => {
  await startNote(page, { title: "  ", body: "\n" });

  await pressButton(page, "Save");

  await expect(page.getByText("Write a title or a note first.")).toBeVisible();
  expect(await device.queryDatabase("SELECT id FROM notes")).toEqual([]);
});

test("the title and body stop at their limits and show counters", async ({ page }) => {
  await startNote(page, { title: "t".repeat(81), body: "b".repeat(5001) });

  await expect(page.getByText("80 / 80")).toBeVisible();
  await expect(page.getByText("5000 / 5000")).toBeInViewport();
});

test("Delete removes the note after confirmation", async ({ page }) => {
  await writeNote(page, { title: "Sunset" });
  await openNote(page, "Sunset");

  await pressButton(page, "Delete note");
  await pressButton(page, "Delete");

  await expect(page.getByRole("heading", { name: "No notes yet" })).toBeVisible();
});

test("a note that does not exist leads back to the journal", async ({ app, page }) => {
  await app.relaunch("/note/missing");
  await expect(page.getByRole("heading", { name: "This note isn’t here" })).toBeVisible();

  await pressButton(page, "Go to Journal");

  await expect(page.getByRole("heading", { name: "No notes yet" })).toBeVisible();
});

test("an unchanged note closes without a question", async ({ page }) => {
  await writeNote(page, { title: "Sunset" });
  await openNote(page, "Sunset");

  await pressButton(page, "Back");

  await expect(getJournalCards(page)).toHaveText([/Sunset/]);
});

test("Keep editing returns to the unsaved text", async ({ device, page }) => {
  await startNote(page, { title: "Sunset" });

  await device.pressBackButton();
  await pressButton(page, "Keep editing");

  await expect(getTitleField(page)).toHaveValue("Sunset");
});

test("Discard leaves the saved note as it was", async ({ page }) => {
  await writeNote(page, { title: "Sunset" });
  await openNote(page, "Sunset");
  await getTitleField(page).fill("Sunrise");

  await pressButton(page, "Back");
  await pressButton(page, "Discard");

  await expect(getJournalCards(page)).toHaveText([/Sunset/]);
});

test("Save in the unsaved-changes dialog saves and leaves", async ({ page }) => {
  await startNote(page, { title: "Sunset" });

  await pressButton(page, "Back");
  await page.getByRole("dialog").getByRole("button", { name: "Save" }).click();

  await expect(getJournalCards(page)).toHaveText([/Sunset/]);
  await expect(page.getByText("Unsaved draft")).toBeHidden();
});

test("a failed save keeps the text for another try", async ({ device, page }) => {
  await device.setConditions({ failsDatabaseWrites: true });
  await startNote(page, { title: "Sunset", body: "Orange" });
  await pressButton(page, "Save");
  await expect(page.getByText("That couldn’t be saved.")).toBeVisible();

  await device.setConditions({ failsDatabaseWrites: false });
  await saveNote(page);

  await expect(getJournalCards(page)).toHaveText([/Sunset.*Orange/]);
});

test("Discard leaves the editor even when storage fails", async ({ device, page }) => {
  await device.setConditions({ failsDatabaseWrites: true });
  await startNote(page, { title: "Sunset" });

  await pressButton(page, "Back");
  await pressButton(page, "Discard");

  await expect(page.getByRole("heading", { name: "No notes yet" })).toBeVisible();
});

test("a note whose flight was deleted meanwhile saves unlinked", async ({ device, page }) => {
  await device.recordFlight({ originLabel: "Oslo" });
  await startNote(page, { title: "Sunset" });
  await linkFlight(page, "From Oslo");
  await device.queryDatabase("DELETE FROM flights");

  await saveNote(page);

  expect(await device.queryDatabase("SELECT title, flight_id FROM notes")).toEqual([
    { title: "Sunset", flight_id: null },
  ]);
});

test("the route's parameters preset the flight and timing", async ({ app, device, page }) => {
  const flightId = await device.recordFlight({ originLabel: "Oslo" });

  await app.relaunch(`/note/new?flightId=${flightId}&timing=during`);

  await expect(page.getByRole("radio", { name: "During" })).toBeChecked();
  await expect(page.getByRole("button", { name: "From Oslo" })).toBeVisible();
});

test("the picker finds the oldest of 1,000 flights", async ({ app, device, page }) => {
  await insertFlights(device, 1000);
  await app.relaunch("/note/new");
  const picker = await openFlightPicker(page);
  await expect(picker.getByRole("radio", { name: "From Origin 1000" })).toBeVisible();
  expect(await picker.getByRole("radio").count()).toBeLessThan(50);

  await picker.getByRole("searchbox").fill("origin 15 nov 2023");
  await picker.getByRole("radio", { name: /From Origin 1 / }).click();

  await expect(page.getByRole("button", { name: /From Origin 1 / })).toBeVisible();
});

test("a note written during a recording starts linked to it", async ({ app, device, page }) => {
  await app.relaunch("/");
  await startRecording(page, { origin: "Oslo" });
  await device.pressBackButton();
  await page.getByRole("tab", { name: "Journal" }).click();

  await pressButton(page, "New note");
  await page.getByRole("button", { name: "Recording now" }).click();

  await expect(page.getByRole("radio", { name: /From Oslo.*Recording now/ })).toBeChecked();
});
