import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import {
  getJournalCards,
  insertNotes,
  linkFlight,
  pressButton,
  saveNote,
  searchNotes,
  startNote,
  writeNote,
} from "./support/journal";

test.beforeEach(({ app }) => app.launch({ path: "/journal" }));

test("acceptance 9: searching for sun shows only Sunset", async ({ page }) => {
  await writeNote(page, { title: "Gate snack" });
  await writeNote(page, { title: "Sunset" });
  await expect(getJournalCards(page)).toHaveCount(2);

  await searchNotes(page, "sun");

  await expect(getJournalCards(page)).toHaveText([/Sunset/]);
  await expect(page.getByTestId("search-match")).toHaveText(["Sun"]);
});

test("an empty journal says so", async ({ page }) => {
  await expect(page.getByRole("heading", { name: "No notes yet" })).toBeVisible();
});

test("the newest note is at the top", async ({ device, page }) => {
  await writeNote(page, { title: "Older" });
  await device.advanceSeconds(60);
  await writeNote(page, { title: "Newer" });

  const getTop = async (title: string) => (await page.getByText(title).boundingBox()).y;
  await expect.poll(async () => (await getTop("Newer")) < (await getTop("Older"))).toBe(true);
});

test("a card shows the note's timing and flight", async ({ device, page }) => {
  await device.recordFlight({ originLabel: "Istanbul", destinationLabel: "Oslo" });
  await startNote(page, { title: "Sunset" });
  await page.getByRole("radio", { name: "During" }).click();
  await linkFlight(page, "Istanbul → Oslo");
  await saveNote(page);

  await expect(getJournalCards(page)).toHaveText([/Sunset.*During.*Istanbul → Oslo/]);
});

for (const [searchText, expectedMatch] of [
  ["zurich", "ZÜRICH"],
  ["москва", "Москва"],
  ["0%", "0%"],
  ["غروب", "غروب"],
]) {
  test(`searching for ${searchText} finds and marks ${expectedMatch}`, async ({ page }) => {
    await writeNote(page, { title: "Row 20" });
    await writeNote(page, { title: "Trip", body: "ZÜRICH, Москва, 100% غروب" });

    await searchNotes(page, searchText);

    await expect(getJournalCards(page)).toHaveText([/Trip/]);
    await expect(page.getByTestId("search-match")).toHaveText([expectedMatch]);
  });
}

test("a match deep in a long note is in view", async ({ page }) => {
  await writeNote(page, { title: "Long", body: `${"Only clouds. ".repeat(300)}Then Greenland!` });

  await searchNotes(page, "greenland");

  await expect(page.getByTestId("search-match")).toBeInViewport({ ratio: 1 });
});

test("clearing a search without results brings the notes back", async ({ page }) => {
  await writeNote(page, { title: "Sunset" });
  await searchNotes(page, "volcano");
  await expect(page.getByRole("heading", { name: "No matching notes" })).toBeVisible();

  await pressButton(page, "Clear search");

  await expect(getJournalCards(page)).toHaveText([/Sunset/]);
});

test("the previous results stay in view while a search runs", async ({ device, page }) => {
  await writeNote(page, { title: "Sunset" });
  await expect(getJournalCards(page)).toHaveCount(1);
  await device.setConditions({ databaseReadDelayMs: 60_000 });

  await searchNotes(page, "volcano");

  await expect(page.getByRole("button", { name: "Clear search" })).toBeVisible();
  await expect(getJournalCards(page)).toHaveText([/Sunset/]);
});

test("scrolling loads further pages of 5,000 notes", async ({ app, device, page }) => {
  await insertNotes(device, 5000);
  await app.relaunch("/journal");
  await page.getByText("Entry 5000").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(page.getByText(/Entry 48\d\d/).first()).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });

  expect(await getJournalCards(page).count()).toBeLessThan(40);
});

test("typing finds the oldest of 5,000 notes", async ({ app, device, page }) => {
  await insertNotes(device, 5000);
  await device.queryDatabase(
    "UPDATE notes SET body = 'Aurora', folded_body = 'aurora' WHERE id = 'note-1'"
  );
  await app.relaunch("/journal");

  await page.getByRole("searchbox").pressSequentially("aurora");

  await expect(getJournalCards(page)).toHaveText([/Entry 1\D?.*Aurora/]);
});

test("a failed read offers Retry", async ({ device, page }) => {
  await writeNote(page, { title: "Sunset" });
  await expect(getJournalCards(page)).toHaveCount(1);
  await device.setConditions({ failsDatabaseReads: true });
  await searchNotes(page, "sun");
  await expect(page.getByRole("heading", { name: "This didn’t load" })).toBeVisible();

  await device.setConditions({ failsDatabaseReads: false });
  await pressButton(page, "Retry");

  await expect(getJournalCards(page)).toHaveText([/Sunset/]);
});

test("typing continues when a search scrolls the list back to the top", async ({
  app,
  device,
  page,
}) => {
  await app.launch({ path: "/journal" });
  await device.seedLibrary({ flightCount: 1, noteCount: 40 });
  await page.getByTestId("journal-card").first().hover();
  await page.mouse.wheel(0, 2000);
  const searchBox = page.getByRole("searchbox");

  await searchBox.pressSequentially("window", { delay: 150 });

  await expect(searchBox).toHaveValue("window");
});
