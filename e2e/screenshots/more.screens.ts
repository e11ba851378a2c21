import { expect } from "@playwright/test";
import { test } from "../support/fixtures";
import {
  FIXTURE_EXPORT,
  getConfirmationField,
  getMessageField,
  openTab,
  pressRow,
  restoreFile,
} from "../support/more";
import { getButton, recordSampleTrack } from "../support/recording";
import { captureScreen } from "./capture";

test("More", async ({ app, page }) => {
  await app.launch({ path: "/more" });
  await captureScreen(page, "more");
  await captureScreen(page, "more-end", () =>
    page.getByRole("button", { name: "Privacy" }).scrollIntoViewIfNeeded()
  );
});

test("export progress", async ({ app, device, page }) => {
  await app.launch({ path: "/more" });
  await device.seedLibrary({ flightCount: 3, noteCount: 0 });
  await device.setConditions({ databaseReadDelayMs: 300 });
  await pressRow(page, "Export all data");
  await expect(page.getByRole("progressbar")).not.toHaveAttribute("aria-valuenow", "0");
  await device.setConditions({ databaseReadDelayMs: 600_000 });
  await captureScreen(page, "more-export-progress");
});

test("failed export", async ({ app, page }) => {
  await app.launch({ path: "/more", conditions: { failsFileWrites: true } });
  await captureScreen(page, "more-export-failed", async () => {
    await pressRow(page, "Export all data");
    await page.getByText("The file couldn’t be saved").first().click({ trial: true });
  });
});

test("restore", async ({ app, page }) => {
  await app.launch({ path: "/more" });
  await restoreFile(page, FIXTURE_EXPORT.replace('"theme":"dark"', '"theme":"system"'));
  await expect(getButton(page, "Done")).toBeVisible();
  await captureScreen(page, "more-restore-done");
  await getButton(page, "Done").click();
  await restoreFile(page, FIXTURE_EXPORT);
  await expect(page.getByText("Nothing new to add")).toBeVisible();
  await captureScreen(page, "more-restore-unchanged");
  await getButton(page, "Done").click();
  await restoreFile(page, FIXTURE_EXPORT.replace('"lat":412905000e-7', '"lat":412'));
  await expect(getButton(page, "Close")).toBeVisible();
  await captureScreen(page, "more-restore-failed");
});

test("Clear all", async ({ app, page }) => {
  await app.launch({ path: "/more" });
  await pressRow(page, "Clear all data");
  await captureScreen(page, "more-clear");
  await getConfirmationField(page).fill("DELETE");
  await captureScreen(page, "more-clear-confirmed");
});

test("during a recording", async ({ app, device, page }) => {
  await app.launch();
  await recordSampleTrack(page, device, 5);
  await page.goBack();
  await openTab(page, "More");
  await pressRow(page, "Clear all data");
  await captureScreen(page, "more-recording-active");
});

test("About Developer", async ({ app, page }) => {
  await app.launch({ path: "/about", conditions: { hasMailApp: false } });
  await captureScreen(page, "more-about");
  await getMessageField(page).fill("Lovely trace over the Alps 🏔️\nתודה רבה על האפליקציה");
  await getButton(page, "Send").click();
  await captureScreen(page, "more-about-no-mail-app", () =>
    getButton(page, "Send").scrollIntoViewIfNeeded()
  );
});

for (const name of ["disclaimer", "privacy"]) {
  test(name, async ({ app, page }) => {
    await app.launch({ path: `/${name}` });
    await captureScreen(page, `more-${name}`);
  });
}
