import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { getButton, startRecording } from "./support/recording";

// A browser shows no keyboard. A shorter window shrinks the sheet's container in the same way.
test("a sheet moves up when less room is left than its content needs", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launch();
  await startRecording(page);
  await getButton(page, "Mark Moment").click();
  await getButton(page, "Save").click({ trial: true });

  await page.setViewportSize({ width: 320, height: 240 });

  await expect(page.getByRole("textbox", { name: "Label (optional)" })).toBeInViewport();
});
