import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { getFlightRow, recordAndOpenFlight } from "./support/flights";
import {
  clearAllData,
  FIXTURE_EXPORT,
  getChoice,
  getConfirmationField,
  openTab,
  pressRow,
  restoreFile,
  saveFile,
} from "./support/more";
import { expectLive, getButton, recordSampleTrack } from "./support/recording";

const LIBRARY = { flightCount: 2, noteCount: 3 };

function listIds(rows) {
  return rows.map(({ id }) => id).sort();
}

test("acceptance 11: Export saves a JSON file with schemaVersion and all flights and notes", async ({
  app,
  device,
  page,
}) => {
  await app.launch({ path: "/more" });
  await device.seedLibrary(LIBRARY);

  const file = await saveFile(page, "Export all data");

  const { schemaVersion, flights, notes } = JSON.parse(file.text);
  const [{ pointCount }] = await device.queryDatabase(
    "SELECT count(*) AS pointCount FROM track_points WHERE is_accepted"
  );
  expect(file.name).toMatch(/^wingtrace-[\d-]+\.json$/);
  expect(schemaVersion).toBe(1);
  expect({ flightCount: flights.length, noteCount: notes.length }).toEqual(LIBRARY);
  expect(listIds(flights)).toEqual(listIds(await device.queryDatabase("SELECT id FROM flights")));
  expect(listIds(notes)).toEqual(listIds(await device.queryDatabase("SELECT id FROM notes")));
  expect(flights.flatMap(({ points }) => points)).toHaveLength(Number(pointCount));
  await expect(page.getByText(`Saved ${file.name}`)).toBeVisible();
});

test("acceptance 12: Clear all empties every list and does not show onboarding again", async ({
  app,
  device,
  page,
}) => {
  await app.launch({ path: "/history" });
  await device.seedLibrary(LIBRARY);
  await expect(getFlightRow(page, ".*")).toHaveCount(LIBRARY.flightCount);
  await openTab(page, "More");

  await clearAllData(page);

  await expect(page.getByText("All data cleared")).toBeVisible();
  await openTab(page, "History");
  await expect(page.getByText("Your flights will appear here")).toBeVisible();
  await openTab(page, "Journal");
  await expect(page.getByText("No notes yet")).toBeVisible();
  await app.relaunch();
  await expect(page.getByText("No flights yet")).toBeVisible();
  await expect(getButton(page, "Start Flight")).toBeVisible();
});

test.describe("export", () => {
  test("does nothing when the picker is cancelled", async ({ app, device, page }) => {
    await app.launch({ path: "/more", conditions: { cancelsFilePicker: true } });

    await pressRow(page, "Export all data");

    await expect(page.getByRole("dialog")).toBeHidden();
    expect((await device.getActivity()).fileNames).toEqual([]);
    await expect(page.getByText(/Saved|couldn’t/)).toBeHidden();
  });

  test("shows a failed write and leaves no file", async ({ app, device, page }) => {
    await app.launch({ path: "/more", conditions: { failsFileWrites: true } });

    await pressRow(page, "Export all data");

    await expect(page.getByText("The file couldn’t be saved")).toBeVisible();
    expect((await device.getActivity()).fileNames).toEqual([]);
  });

  test("can be cancelled, which leaves no file", async ({ app, device, page }) => {
    await app.launch({ path: "/more" });
    await device.seedLibrary({ flightCount: 3, noteCount: 0 });
    await device.setConditions({ databaseReadDelayMs: 500 });
    await pressRow(page, "Export all data");

    await getButton(page, "Cancel").click();

    await expect(page.getByRole("progressbar")).toBeHidden();
    expect((await device.getActivity()).fileNames).toEqual([]);
  });

  test("includes a flight that is still recording", async ({ app, device, page }) => {
    await app.launch();
    await recordSampleTrack(page, device, 60);
    await page.goBack();
    await openTab(page, "More");

    const { flights } = JSON.parse((await saveFile(page, "Export all data")).text);

    expect(flights[0].status).toBe("recording");
    expect(flights[0].points.length).toBeGreaterThanOrEqual(60);
  });

  test("saves one flight as GPX from Flight Detail", async ({ app, device, page }) => {
    await app.launch();
    await recordAndOpenFlight(page, device);
    await getButton(page, "More actions").click();

    const file = await saveFile(page, "Export GPX");

    expect(file.name).toMatch(/^wingtrace-Barcelona-Rome-.*\.gpx$/);
    expect(file.text).toContain("<trk><name>Barcelona → Rome</name>\n<trkseg>\n<trkpt ");
  });
});

test.describe("restore", () => {
  test("adds the flights and notes and says so", async ({ app, page }) => {
    await app.launch({ path: "/more" });

    await restoreFile(page, FIXTURE_EXPORT);

    await expect(page.getByRole("dialog", { name: "Restore complete" })).toContainText(
      /2 flights added.*2 notes added/
    );
    await getButton(page, "Done").click();
    await openTab(page, "Journal");
    await expect(page.getByText("Sunset")).toBeVisible();
    await openTab(page, "History");
    await getFlightRow(page, "Zürich → .*").click();
    await expect(page.getByText("Alps").first()).toBeVisible();
  });

  test("after Clear all brings back the same data and settings", async ({ app, device, page }) => {
    await app.launch({ path: "/more", settings: { speedUnit: "kn" } });
    await device.seedLibrary(LIBRARY);
    const firstExport = await saveFile(page, "Export all data");
    await clearAllData(page);
    await expect(getChoice(page, "Speed", "km/h")).toBeChecked();

    await restoreFile(page, firstExport.text);

    await getButton(page, "Done").click();
    expect((await saveFile(page, "Export all data")).text === firstExport.text).toBe(true);
  });

  test("says that a second restore adds nothing", async ({ app, page }) => {
    await app.launch({ path: "/more" });
    await restoreFile(page, FIXTURE_EXPORT);
    await getButton(page, "Done").click();

    await restoreFile(page, FIXTURE_EXPORT);

    await expect(page.getByRole("dialog", { name: "Nothing new to add" })).toContainText(
      "2 flights were already here"
    );
  });

  test("names the cause of a truncated file and adds nothing", async ({ app, device, page }) => {
    await app.launch({ path: "/more" });

    await restoreFile(page, FIXTURE_EXPORT.slice(0, -50));

    await expect(page.getByText("The file is incomplete")).toBeVisible();
    expect(await device.queryDatabase("SELECT id FROM flights")).toEqual([]);
  });
});

test.describe("Clear all", () => {
  test("stays disabled until DELETE is typed in full", async ({ app, page }) => {
    await app.launch({ path: "/more" });
    await pressRow(page, "Clear all data");

    await getConfirmationField(page).fill("DELET");

    await expect(getButton(page, "Clear everything")).toBeDisabled();
  });

  test("shows a failure and keeps the data", async ({ app, device, page }) => {
    await app.launch({ path: "/more" });
    await device.seedLibrary({ flightCount: 0, noteCount: 1 });
    await device.setConditions({ failsDatabaseWrites: true });

    await clearAllData(page);

    await expect(page.getByText("Some data couldn’t be cleared")).toBeVisible();
    expect(await device.queryDatabase("SELECT id FROM notes")).toHaveLength(1);
  });
});

for (const rowTitle of ["Restore from an export", "Clear all data"]) {
  test(`${rowTitle} asks to stop a recording first`, async ({ app, device, page }) => {
    await app.launch();
    await recordSampleTrack(page, device, 5);
    await page.goBack();
    await openTab(page, "More");

    await pressRow(page, rowTitle);

    await expect(page.getByRole("dialog", { name: "Stop your recording first" })).toBeVisible();
    await getButton(page, "Go to the flight").click();
    await expectLive(page);
  });
}
