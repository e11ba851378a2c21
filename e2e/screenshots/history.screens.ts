import { expect } from "@playwright/test";
import { test } from "../support/fixtures";
import { DEPARTURE_MS, dragFinger, openHistory } from "../support/flights";
import { getButton } from "../support/recording";
import { captureScreen } from "./capture";

test.use({ hasTouch: true });

test("history empty", async ({ app, page }) => {
  await app.launch({ path: "/history" });
  await expect(getButton(page, "Start Flight")).toBeVisible();
  await captureScreen(page, "history-empty");
});

test("history loading", async ({ app, device, page }) => {
  await app.launch();
  await device.setConditions({ databaseReadDelayMs: 120_000 });
  await openHistory(page);
  await captureScreen(page, "history-loading");
});

test("history error", async ({ app, device, page }) => {
  await app.launch();
  await device.setConditions({ failsDatabaseReads: true });
  await openHistory(page);
  await captureScreen(page, "history-error");
});

test("history full", async ({ app, device, page }) => {
  await app.launch({ path: "/history" });
  await device.setNowMs(DEPARTURE_MS);
  await device.seedLibrary({ flightCount: 12, noteCount: 0 });
  await captureScreen(page, "history-full");
  await dragFinger(page.getByRole("button", { name: /6 Jan/ }).first(), [0.8, 0.5], [0.3, 0.5]);
  await captureScreen(page, "history-swiped");
  await getButton(page, "Delete flight").click();
  await captureScreen(page, "history-delete");
});
