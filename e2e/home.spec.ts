import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import {
  expectLive,
  expectReadout,
  expectZeroTotals,
  getButton,
  recordSampleTrack,
  SAMPLE_SECONDS,
} from "./support/recording";

test("acceptance 1: a fresh install has no flights and zero totals", async ({ app, page }) => {
  await app.launch();

  await expect(page.getByText("No flights yet")).toBeVisible();
  await expectZeroTotals(page);
});

test("totals add up the completed flights", async ({ app, device, page }) => {
  await app.launch();

  await device.recordFlight();
  await device.recordFlight();

  await expectReadout(page, "Flights", "2");
  await expectReadout(page, "Distance", /1,8\d\d km/);
  await expectReadout(page, "Time", "3.0 h");
});

test("a personal record opens its flight", async ({ app, device, page }) => {
  await app.launch();
  const flightId = await device.recordFlight({ destinationLabel: "Rome" });

  await page.getByRole("button", { name: /^Fastest 8\d\d km\/h To Rome/ }).click();

  await expect(page).toHaveURL(`/flight/${flightId}`);
});

test("shows progress instead of the empty state while totals load", async ({ app, page }) => {
  await app.launch({ conditions: { databaseReadDelayMs: 4000 } });

  await expect(page.getByLabel("Loading")).toBeVisible();
  await expect(page.getByText("No flights yet")).toHaveCount(0);
});

test("Retry loads the totals after a failed read", async ({ app, device, page }) => {
  await app.launch({ settings: { disclaimerAccepted: false } });
  await device.setConditions({ failsDatabaseReads: true });
  for (const name of ["Continue", "Continue", "Accept"]) {
    await getButton(page, name).click();
  }
  await expect(page.getByText("This didn’t load")).toBeVisible();

  await device.setConditions({ failsDatabaseReads: false });
  await getButton(page, "Retry").click();

  await expectZeroTotals(page);
});

test("the card shows the live phase and returns to Live", async ({ app, device, page }) => {
  await app.launch();
  await recordSampleTrack(page, device, SAMPLE_SECONDS.taxi);
  await getButton(page, "Minimize Live").click();

  await device.advanceSeconds(SAMPLE_SECONDS.climb);

  await expect(page.getByRole("heading", { name: "Climb" })).toBeVisible();
  await getButton(page, "Return to Live").click();
  await expectLive(page);
});

test("another tab shows a bar that returns to Live", async ({ app, device, page }) => {
  await app.launch();
  await recordSampleTrack(page, device, SAMPLE_SECONDS.taxi);
  await getButton(page, "Minimize Live").click();
  await page.getByRole("tab", { name: "Journal" }).click();

  await getButton(page, "Recording, Taxi. Return to Live").click();

  await expectLive(page);
});
