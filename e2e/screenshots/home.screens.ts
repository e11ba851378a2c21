import { expect } from "@playwright/test";
import { test } from "../support/fixtures";
import { getButton, LONG_ROUTE, recordSampleTrack, SAMPLE_SECONDS } from "../support/recording";
import { captureScreen } from "./capture";

test("empty", async ({ app, page }) => {
  await app.launch();
  await captureScreen(page, "home-empty");
});

test("records", async ({ app, device, page }) => {
  await app.launch({ settings: { altUnit: "ft" } });
  await device.seedLibrary({ flightCount: 14, noteCount: 0 });
  await expect(page.getByText("Personal records")).toBeVisible();
  await captureScreen(page, "home-records");
});

test("long labels", async ({ app, device, page }) => {
  await app.launch();
  await device.recordFlight({
    originLabel: LONG_ROUTE.origin,
    destinationLabel: LONG_ROUTE.destination,
  });
  await captureScreen(page, "home-long-labels", () =>
    page.getByText("Highest").scrollIntoViewIfNeeded()
  );
});

test("loading and error", async ({ app, device, page }) => {
  await app.launch({ conditions: { databaseReadDelayMs: 8000 } });
  await device.setConditions({ failsDatabaseReads: true });
  await captureScreen(page, "home-loading");
  await expect(getButton(page, "Retry")).toBeVisible();
  await captureScreen(page, "home-error");
});

test("during a recording", async ({ app, device, page }) => {
  await app.launch();
  await recordSampleTrack(page, device, SAMPLE_SECONDS.cruise, {
    origin: "Barcelona",
    destination: "Rome",
  });
  await getButton(page, "Minimize Live").click();
  await captureScreen(page, "home-recording");
  await page.getByRole("tab", { name: "Journal" }).click();
  await captureScreen(page, "home-recording-bar");
});

test("interrupted", async ({ app, device, page }) => {
  await app.launch();
  await recordSampleTrack(page, device, SAMPLE_SECONDS.climb, LONG_ROUTE);
  await app.relaunch();
  await captureScreen(page, "recovery-sheet");
  await getButton(page, "Close").click();
  await captureScreen(page, "home-interrupted");
  await page.getByRole("tab", { name: "History" }).click();
  await captureScreen(page, "home-interrupted-bar");
});
