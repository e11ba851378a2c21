import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { getButton, recordSampleTrack, stopRecording } from "./support/recording";

test("Back from Flight Detail leads to Home after Stop", async ({ app, device, page }) => {
  await app.launch();
  await recordSampleTrack(page, device, 60, { origin: "Barcelona" });
  await stopRecording(page);

  await getButton(page, "Back").click();

  await expect(getButton(page, "Start Flight")).toBeVisible();
});
