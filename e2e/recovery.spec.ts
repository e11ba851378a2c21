import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import {
  changeSystemSettings,
  expectFlightDetail,
  expectLive,
  getButton,
  listFlightRows,
  listPointRows,
  recordSampleTrack,
  tapTwice,
} from "./support/recording";

const RECORDED_S = 300;

test.describe("after the app is killed during a recording", () => {
  test.beforeEach(async ({ app, device, page }) => {
    await app.launch();
    await recordSampleTrack(page, device, RECORDED_S, { destination: "Rome" });
    await app.relaunch();
  });

  test("the flight is marked interrupted and offered at each launch", async ({
    app,
    device,
    page,
  }) => {
    await getButton(page, "Close").click();

    await app.relaunch("/history");

    await expect(page.getByRole("dialog", { name: "Recording interrupted" })).toBeVisible();
    expect(await listFlightRows(device)).toMatchObject([{ status: "interrupted" }]);
  });

  test("Home offers the postponed choice in place of Start", async ({ page }) => {
    await getButton(page, "Close").click();

    await getButton(page, "Resume or Finish").click();

    await expect(getButton(page, "Resume")).toBeVisible();
  });

  test("a link to Setup offers the choice instead of a second flight", async ({ app, page }) => {
    await app.relaunch("/setup");

    await expect(getButton(page, "Resume")).toBeVisible();
    await expect(page).toHaveURL("/");
  });

  test("Resume continues the flight and shows the gap as unknown", async ({ device, page }) => {
    await device.advanceSeconds(600);

    await getButton(page, "Resume").click();

    await expectLive(page);
    await expect(page.getByText("Last seen in taxi")).toBeVisible();
    expect(await listPointRows(device)).toHaveLength(RECORDED_S + 1);
  });

  test("a double tap on Resume opens one Live screen", async ({ page }) => {
    await tapTwice(getButton(page, "Resume"));

    await getButton(page, "Minimize Live").click();

    await expect(getButton(page, "Return to Live")).toBeVisible();
  });

  test("Resume waits for a revoked location permission", async ({ device, page }) => {
    await device.setConditions({ foregroundLocation: "denied" });
    await getButton(page, "Resume").click();
    await expect(getButton(page, "Open Settings")).toBeVisible();

    await changeSystemSettings(device, { foregroundLocation: "granted" });

    await expectLive(page);
  });

  test("Finish ends the flight at its last stored data", async ({ device, page }) => {
    await device.advanceSeconds(7 * 3600);

    await getButton(page, "Finish").click();

    await expectFlightDetail(page);
    expect(await listFlightRows(device)).toMatchObject([
      { status: "completed", duration_s: RECORDED_S },
    ]);
  });

  test("Finish shows progress while it reads the track", async ({ device, page }) => {
    await device.setConditions({ databaseReadDelayMs: 3000 });

    await getButton(page, "Finish").click();

    await expect(page.getByRole("progressbar", { name: "Reading your flight" })).toBeVisible();
  });

  for (const { action, path } of [
    { action: "Resume", path: /\/live$/ },
    { action: "Finish", path: /\/flight\// },
  ]) {
    test(`a failed ${action} is reported and can be repeated`, async ({ device, page }) => {
      await device.setConditions({ failsDatabaseWrites: true });
      await getButton(page, action).click();
      await expect(page.getByRole("alert")).toContainText("storage");

      await device.setConditions({ failsDatabaseWrites: false });
      await getButton(page, action).click();

      await expect(page).toHaveURL(path);
    });
  }

  test("the flight can be discarded", async ({ device, page }) => {
    await getButton(page, "Discard flight").click();
    await getButton(page, "Discard").click();

    await expect(getButton(page, "Start Flight")).toBeVisible();
    expect(await listFlightRows(device)).toEqual([]);
  });
});

test("Retry opens the database with its flights after a failure", async ({ app, device, page }) => {
  await app.launch();
  await device.recordFlight();
  await device.setConditions({ failsDatabaseOpen: true });
  await app.relaunch();
  await expect(page.getByText("Your flights couldn’t be opened")).toBeVisible();

  await device.setConditions({ failsDatabaseOpen: false });
  await getButton(page, "Retry").click();

  await expect(page.getByText("Personal records")).toBeVisible();
});
