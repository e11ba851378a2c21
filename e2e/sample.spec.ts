import { expect, type Page } from "@playwright/test";
import { test } from "./support/fixtures";
import {
  expectZeroTotals,
  getButton,
  listPointRows,
  recordSampleTrack,
  SAMPLE_SECONDS,
} from "./support/recording";

const PLAYBACK_DURATION_MS = 3 * 60_000;

async function openSample(page: Page) {
  await page.getByRole("button", { name: "Preview Sample Flight" }).click();
  await expect(page.getByText("SAMPLE", { exact: true })).toBeVisible();
}

async function playSampleToEnd(page: Page) {
  await page.clock.fastForward(PLAYBACK_DURATION_MS);
  await expect(page.getByText("That’s the whole flight")).toBeVisible();
}

async function getProgressPercent(page: Page) {
  const progressBar = page.getByRole("progressbar", { name: "Sample flight progress" });
  return Number(await progressBar.getAttribute("aria-valuenow"));
}

test.beforeEach(({ page }) => page.clock.install());

test("acceptance 2: the sample flight leaves History empty and totals at zero", async ({
  app,
  page,
}) => {
  await app.launch();
  await openSample(page);

  await playSampleToEnd(page);
  await getButton(page, "Exit").click();

  await expectZeroTotals(page);
  await page.getByRole("tab", { name: "History" }).click();
  await expect(page).toHaveURL("/history");
  await expect(page.getByRole("heading", { name: "Your flights will appear here" })).toBeVisible();
});

test("a full run writes nothing to the database or the settings", async ({ app, device, page }) => {
  await app.launch();
  const readSettings = () => page.evaluate(() => localStorage.getItem("wingtrace.settings.v1"));
  const initialSettings = await readSettings();
  const initialWriteCount = await device.getDatabaseWriteCount();
  await openSample(page);

  await page.getByRole("radio", { name: "Focused" }).click();
  await playSampleToEnd(page);

  expect(await device.getDatabaseWriteCount()).toBe(initialWriteCount);
  expect(await readSettings()).toBe(initialSettings);
});

test("plays with every permission denied", async ({ app, device, page }) => {
  await app.launch({ conditions: { foregroundLocation: "denied", notifications: "denied" } });
  await openSample(page);

  await page.clock.fastForward(PLAYBACK_DURATION_MS / 3);

  await expect(page.getByText("Cruise", { exact: true })).toBeVisible();
  expect(await device.getActivity()).toMatchObject({
    requestedPermissions: [],
    trackingMode: null,
  });
});

test("pauses while the app is in the background", async ({ app, device, page }) => {
  await app.launch();
  await openSample(page);

  await device.setForeground(false);
  await page.clock.fastForward(PLAYBACK_DURATION_MS);
  await device.setForeground(true);
  await page.clock.fastForward(PLAYBACK_DURATION_MS / 10);

  await expect.poll(() => getProgressPercent(page)).toBeGreaterThanOrEqual(10);
  expect(await getProgressPercent(page)).toBeLessThan(50);
});

test("Replay starts from the beginning", async ({ app, page }) => {
  await app.launch();
  await openSample(page);
  await playSampleToEnd(page);

  await getButton(page, "Replay").click();

  await expect(page.getByText("Taxi", { exact: true })).toBeVisible();
});

test("does not disturb a recording", async ({ app, device, page }) => {
  await app.launch();
  await recordSampleTrack(page, device, SAMPLE_SECONDS.taxi);
  await getButton(page, "Minimize Live").click();
  await openSample(page);

  await device.advanceSeconds(10);
  await playSampleToEnd(page);
  await getButton(page, "Exit").click();

  await expect(page.getByRole("heading", { name: "Taxi" })).toBeVisible();
  expect(await listPointRows(device)).toHaveLength(SAMPLE_SECONDS.taxi + 11);
});
