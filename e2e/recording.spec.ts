import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import {
  expectFlightDetail,
  expectLive,
  getButton,
  listFlightRows,
  listPointRows,
  recordPastArrival,
  recordSampleTrack,
  stopRecording,
  tapTwice,
} from "./support/recording";

test.beforeEach(({ app }) => app.launch());

test("acceptance 4: recording continues for 2 minutes with the screen locked", async ({
  device,
  page,
}) => {
  await recordSampleTrack(page, device, 120);
  const lockedAtMs = await device.getNowMs();

  await device.setForeground(false);
  for (const elapsedMin of [3, 4]) {
    await device.advanceSeconds(60);
    expect((await device.getActivity()).notification?.body).toContain(`Taxi · ${elapsedMin} min`);
  }

  const offsetsS = (await listPointRows(device))
    .map((point) => (Number(point.time_ms) - lockedAtMs) / 1000)
    .filter((offsetS) => offsetS > 0);
  expect(offsetsS).toEqual(Array.from({ length: 120 }, (_, index) => index + 1));
});

test("Live does not render in the background and catches up on return", async ({
  device,
  page,
}) => {
  await recordSampleTrack(page, device, 60);
  const getElapsedText = (elapsed: string) =>
    page.getByText(`Recording · ${elapsed}`).filter({ visible: true }).last();
  await expect(getElapsedText("1:00")).toBeVisible();

  await device.setForeground(false);
  await device.advanceSeconds(60);
  await expect(getElapsedText("1:00")).toBeVisible();
  await device.setForeground(true);

  await expect(getElapsedText("2:00")).toBeVisible();
});

test("Keep recording closes the Stop confirmation", async ({ device, page }) => {
  await recordSampleTrack(page, device, 60);

  await getButton(page, "Stop").click();
  await getButton(page, "Keep recording").click();

  await expectLive(page);
  expect(await listFlightRows(device)).toMatchObject([{ status: "recording" }]);
});

test("Back from Flight Detail leads to Home after Stop", async ({ device, page }) => {
  await recordSampleTrack(page, device, 60, { origin: "Barcelona" });
  await stopRecording(page);

  await getButton(page, "Back").click();

  await expect(getButton(page, "Start Flight")).toBeVisible();
});

test("a double tap on Stop and save completes the flight once", async ({ device, page }) => {
  await recordSampleTrack(page, device, 60);
  await getButton(page, "Stop").click();

  await tapTwice(getButton(page, "Stop and save"));

  await expectFlightDetail(page);
  expect(await listFlightRows(device)).toMatchObject([{ status: "completed", duration_s: 60 }]);
});

test("a failed Stop keeps recording and can be repeated", async ({ device, page }) => {
  await recordSampleTrack(page, device, 60);
  await device.setConditions({ failsDatabaseWrites: true });
  await getButton(page, "Stop").click();
  await getButton(page, "Stop and save").click();
  await expect(page.getByRole("alert")).toContainText("it’s still recording");

  await device.setConditions({ failsDatabaseWrites: false });
  await device.advanceSeconds(30);
  await getButton(page, "Stop and save").click();

  await expectFlightDetail(page);
  expect(await listPointRows(device)).toHaveLength(91);
});

test("End at arrival leaves out the time after landing", async ({ device, page }) => {
  await recordPastArrival(page, device);

  await getButton(page, "Stop").click();
  await getButton(page, "End at arrival").click();

  await expectFlightDetail(page);
  const [flight] = await listFlightRows(device);
  expect(Number(flight?.duration_s) / 60).toBeCloseTo(90, -1);
});

test("End now keeps the time after landing", async ({ device, page }) => {
  await recordPastArrival(page, device);

  await getButton(page, "Stop").click();
  await getButton(page, "End now").click();

  await expectFlightDetail(page);
  expect(await listFlightRows(device)).toMatchObject([{ duration_s: 135 * 60 }]);
});

test("discarding deletes the flight after a second confirmation", async ({ device, page }) => {
  await recordSampleTrack(page, device, 60);
  await getButton(page, "Stop").click();
  await getButton(page, "Discard flight").click();
  expect(await listFlightRows(device)).toHaveLength(1);

  await getButton(page, "Discard").click();

  await expect(getButton(page, "Start Flight")).toBeVisible();
  expect(await listFlightRows(device)).toEqual([]);
  expect((await device.getActivity()).notification).toBeNull();
});

test("failing writes show one toast, which later failures do not repeat", async ({
  device,
  page,
}) => {
  await recordSampleTrack(page, device, 10);
  await device.setConditions({ failsDatabaseWrites: true });
  await device.advanceSeconds(1);
  await expect(page.getByRole("alert")).toContainText("couldn’t be saved");
  await expect(page.getByRole("alert")).toBeHidden();

  await device.advanceSeconds(5);

  await expect(page.getByText("Recording · 0:16").last()).toBeVisible();
  await expect(page.getByText("Your phone may be out of storage")).toBeVisible();
  expect(await page.getByRole("alert").count()).toBe(0);
});

test("fixes that could not be written are stored once writes succeed", async ({ device, page }) => {
  await recordSampleTrack(page, device, 10);
  await device.setConditions({ failsDatabaseWrites: true });
  await device.advanceSeconds(10);

  await device.setConditions({ failsDatabaseWrites: false });
  await device.advanceSeconds(1);

  expect(await listPointRows(device)).toHaveLength(22);
  await expect(page.getByText("Your phone may be out of storage")).toBeHidden();
});
