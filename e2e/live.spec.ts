import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import {
  expectLive,
  expectReadout,
  getButton,
  getReadout,
  listFlightRows,
  listPointRows,
  markMoment,
  playPoorFixes,
  recordSampleTrack,
  SAMPLE_SECONDS,
  startRecording,
  stopRecording,
} from "./support/recording";

test("acceptance 5: a 120 m fix is rejected, shows Poor and adds no distance", async ({
  app,
  device,
  page,
}) => {
  await app.launch();
  await recordSampleTrack(page, device, SAMPLE_SECONDS.taxi, { layout: "Full" });
  await expectReadout(page, "Distance", "1.3 km");

  await device.injectPoorFix();

  await expect(page.getByText("GPS Poor")).toBeVisible();
  await expectReadout(page, "Distance", "1.3 km");
  expect((await listPointRows(device)).at(-1)).toMatchObject({
    accuracy_mm: 120_000,
    is_accepted: 0,
  });
});

test("acceptance 7: a marked moment is listed at its time", async ({ app, device, page }) => {
  await app.launch();
  await device.setNowMs(Date.UTC(2031, 0, 9, 10, 0));
  await recordSampleTrack(page, device, 20 * 60);

  await markMoment(page, "Alps");
  await device.advanceSeconds(5 * 60);
  await stopRecording(page);

  await expect(getButton(page, "Alps, 10:20")).toBeVisible();
});

test("a moment takes the time and position of the tap, not of Save", async ({
  app,
  device,
  page,
}) => {
  await app.launch();
  await recordSampleTrack(page, device, SAMPLE_SECONDS.climb);
  const pointAtTap = (await listPointRows(device)).at(-1);
  await getButton(page, "Mark Moment").click();

  await device.advanceSeconds(60);
  await getButton(page, "Save").click();

  await expectLive(page);
  expect(await device.queryDatabase("SELECT * FROM moments")).toMatchObject([
    {
      time_ms: pointAtTap?.time_ms,
      longitude_deg: Number(pointAtTap?.longitude_e7) / 1e7,
      label: null,
    },
  ]);
});

test("a moment says so when the phone has no position", async ({ app, page }) => {
  await app.launch();
  await startRecording(page);

  await getButton(page, "Mark Moment").click();

  await expect(page.getByText(/only the time is kept/)).toBeVisible();
});

test("shows Searching and no values before the first fix", async ({ app, page }) => {
  await app.launch();

  await startRecording(page);

  await expect(page.getByText("Searching", { exact: true })).toBeVisible();
  await expectReadout(page, "Ground speed", "not measured");
});

test("Full shows every readout in the user's units", async ({ app, device, page }) => {
  await app.launch({ settings: { speedUnit: "kn", altUnit: "ft" } });

  await recordSampleTrack(page, device, SAMPLE_SECONDS.cruise, { layout: "Full" });

  await expectReadout(page, "Ground speed", /4\d\d kn/);
  await expectReadout(page, "GPS altitude", /36,\d{3} ft/);
  await expectReadout(page, "Heading", /1\d\d°/);
  await expectReadout(page, "Vertical", /-?\d{1,2} ft\/min/);
  await expectReadout(page, "Distance", /2\d\d NM/);
  await expectReadout(page, "Smoothness", /9\d/);
  await expectReadout(page, "Accuracy", /±\d\d ft/);
  await expect(page.getByRole("img", { name: /^Map of the route/ })).toBeVisible();
  await expect(page.getByRole("img", { name: /Taxi, Takeoff, Climb, Cruise$/ })).toBeVisible();
});

test("a lost signal shows the age of the readouts and the last phase", async ({
  app,
  device,
  page,
}) => {
  await app.launch();
  await recordSampleTrack(page, device, SAMPLE_SECONDS.climb);

  await device.setConditions({ hasGpsSignal: false });
  await device.advanceSeconds(4 * 60);

  await expect(page.getByText("GPS Lost")).toBeVisible();
  await expect(page.getByText("Your phone can’t see the satellites")).toBeVisible();
  await expect(page.getByText("Last seen in climb")).toBeVisible();
  await expect(getReadout(page, "Ground speed")).toContainText("4 min ago");
});

test("readouts go stale under continuous Poor fixes", async ({ app, device, page }) => {
  await app.launch();
  await recordSampleTrack(page, device, SAMPLE_SECONDS.climb);

  await playPoorFixes(device, 120);

  await expect(page.getByText("GPS Poor")).toBeVisible();
  await expect(getReadout(page, "GPS altitude")).toContainText("2 min ago");
});

test("the layout toggle is stored with the flight", async ({ app, device, page }) => {
  await app.launch();
  await startRecording(page, { layout: "Focused" });

  await page.getByRole("radio", { name: "Full" }).click();

  await expect(getReadout(page, "Heading")).toBeVisible();
  await expect.poll(() => listFlightRows(device)).toMatchObject([{ layout: "full" }]);
});

test("Add Note opens a note linked to the flight, timed During", async ({ app, page }) => {
  await app.launch();
  await startRecording(page, { destination: "Rome" });

  await getButton(page, "Add Note").click();

  await expect(page.getByRole("radio", { name: "During" })).toBeChecked();
  await expect(page.getByRole("button", { name: /To Rome/ })).toBeVisible();
});

test("Breathe returns to Live with the current readings", async ({ app, device, page }) => {
  await app.launch();
  await recordSampleTrack(page, device, SAMPLE_SECONDS.taxi);
  await getButton(page, "Breathe").click();
  await expect(page).toHaveURL("/calm");
  await device.advanceSeconds(SAMPLE_SECONDS.climb);

  await page.getByRole("button", { name: /^Back/ }).click();

  await expect(page.getByText("Gaining height, often in steps")).toBeVisible();
});

test("a link to Live without a recording leads to Home", async ({ app, page }) => {
  await app.launch({ path: "/live" });

  await expect(getButton(page, "Start Flight")).toBeVisible();
});

test("every action is in view on a small phone with banners", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launch({ conditions: { backgroundLocation: "denied", notifications: "denied" } });

  await startRecording(page, { layout: "Full" });

  for (const name of ["Mark Moment", "Add Note", "Breathe", "Stop"]) {
    await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
  }
});
