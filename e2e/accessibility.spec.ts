import { expect, type Page } from "@playwright/test";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { test } from "./support/fixtures";
import { recordSampleTrack, SAMPLE_SECONDS } from "./support/recording";

const CONTROL_ROLES = [
  "button",
  "radio",
  "searchbox",
  "slider",
  "switch",
  "tab",
  "textbox",
] as const;
const PATHS = ["/", "/history", "/journal", "/breathe", "/more", "/setup", "/note/new", "/about"];

test.use({ viewport: { width: 320, height: 568 } });

/** Returns the accessibility snapshot of each control that is too small or has no name. */
async function listFaultyControls(page: Page) {
  const app = page.locator("#root > div");
  await expect(app.getByRole("button").or(app.getByRole("tab"))).not.toHaveCount(0);
  const faultyControls: string[] = [];
  for (const role of CONTROL_ROLES) {
    for (const control of await app.getByRole(role).all()) {
      const { width, height } = await control.boundingBox();
      const snapshot = await control.ariaSnapshot();
      if (Math.round(Math.min(width, height)) < MIN_TOUCH_SIZE || !snapshot.includes(`${role} "`)) {
        faultyControls.push(`${width}×${height} ${snapshot}`);
      }
    }
  }
  return faultyControls;
}

for (const path of PATHS) {
  test(`every control of ${path} has a name and a 44 px target`, async ({ app, device, page }) => {
    await app.launch({ path });
    await device.seedLibrary({ flightCount: 2, noteCount: 2 });

    await expect.poll(() => listFaultyControls(page)).toEqual([]);
  });
}

test("every control of Live has a name and a 44 px target", async ({ app, device, page }) => {
  await app.launch({ conditions: { notifications: "denied" } });
  await recordSampleTrack(page, device, SAMPLE_SECONDS.climb);

  expect(await listFaultyControls(page)).toEqual([]);
});

test("every control of Flight Detail has a name and a 44 px target", async ({
  app,
  device,
  page,
}) => {
  await app.launch();
  await app.relaunch(`/flight/${await device.recordFlight()}`);
  await expect(page.getByRole("slider")).toBeVisible();

  expect(await listFaultyControls(page)).toEqual([]);
});
