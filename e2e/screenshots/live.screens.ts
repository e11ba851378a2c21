import { expect, type Page } from "@playwright/test";
import { test } from "../support/fixtures";
import {
  getButton,
  LONG_ROUTE,
  markMoment,
  playPoorFixes,
  recordPastArrival,
  recordSampleTrack,
  SAMPLE_SECONDS,
  startRecording,
} from "../support/recording";
import { captureScreen } from "./capture";

const ROUTE = { origin: "Barcelona", destination: "Rome" };

async function captureLayouts(page: Page, state: string) {
  for (const layout of ["Focused", "Full"]) {
    await page.getByRole("radio", { name: layout }).click();
    await captureScreen(page, `live-${state}-${layout.toLowerCase()}`);
  }
}

test("searching", async ({ app, page }) => {
  await app.launch();
  await startRecording(page);
  await captureLayouts(page, "searching");
});

test("reception", async ({ app, device, page }) => {
  await app.launch({ settings: { altUnit: "ft" } });
  await recordSampleTrack(page, device, 10, ROUTE);
  await captureScreen(page, "live-waiting");
  await device.advanceSeconds(SAMPLE_SECONDS.taxi);
  await captureScreen(page, "live-fair");
  await device.advanceSeconds(SAMPLE_SECONDS.climb);
  await markMoment(page, "Costa Brava");
  await device.advanceSeconds(1300);
  await expect(page.getByRole("alert")).toBeHidden();
  await captureLayouts(page, "good");
  await playPoorFixes(device, 60);
  await captureLayouts(page, "poor");
  await device.setConditions({ hasGpsSignal: false });
  await device.advanceSeconds(240);
  await captureLayouts(page, "lost");
});

test("long labels", async ({ app, device, page }) => {
  await app.launch({ settings: { altUnit: "ft", speedUnit: "kn" } });
  await recordSampleTrack(page, device, SAMPLE_SECONDS.descent, { ...LONG_ROUTE, layout: "Full" });
  await captureScreen(page, "live-long-labels");
});

test("permission banners", async ({ app, device, page }) => {
  await app.launch({ conditions: { backgroundLocation: "denied", notifications: "denied" } });
  await recordSampleTrack(page, device, SAMPLE_SECONDS.taxi, ROUTE);
  await captureScreen(page, "live-permission-banners");
});

test("write failure", async ({ app, device, page }) => {
  await app.launch();
  await recordSampleTrack(page, device, SAMPLE_SECONDS.climb, ROUTE);
  await device.setConditions({ failsDatabaseWrites: true });
  await device.advanceSeconds(5);
  await captureScreen(page, "live-write-failure");
});

test("moment", async ({ app, device, page }) => {
  await app.launch();
  await recordSampleTrack(page, device, SAMPLE_SECONDS.climb, ROUTE);
  await getButton(page, "Mark Moment").click();
  await captureScreen(page, "live-moment");
});

test("stop and discard", async ({ app, device, page }) => {
  await app.launch();
  await recordSampleTrack(page, device, SAMPLE_SECONDS.taxi, ROUTE);
  await getButton(page, "Stop").click();
  await captureScreen(page, "live-stop");
  await getButton(page, "Discard flight").click();
  await captureScreen(page, "live-discard");
});

test("stop long after landing", async ({ app, device, page }) => {
  await app.launch();
  await recordPastArrival(page, device, ROUTE);
  await captureScreen(page, "live-landed");
  await getButton(page, "Stop").click();
  await captureScreen(page, "live-stop-at-arrival");
});

test("sample flight", async ({ app, page }) => {
  await page.clock.install();
  await app.launch({ path: "/sample" });
  await page.clock.fastForward(100_000);
  await captureScreen(page, "sample-full");
  await page.getByRole("radio", { name: "Focused" }).click();
  await captureScreen(page, "sample-focused");
  await page.clock.fastForward(100_000);
  await captureScreen(page, "sample-end");
});
