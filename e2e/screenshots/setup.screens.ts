import { test } from "../support/fixtures";
import { ASKABLE_PERMISSIONS, fillSetup, getButton, LONG_ROUTE } from "../support/recording";
import { captureScreen } from "./capture";

const BLOCKING_CONDITIONS = {
  denied: { foregroundLocation: "denied" },
  approximate: { isLocationPrecise: false },
  disabled: { isLocationEnabled: false },
} as const;

test("form", async ({ app, page }) => {
  await app.launch({ path: "/setup" });
  await captureScreen(page, "setup-empty");
  await fillSetup(page, { ...LONG_ROUTE, layout: "Full" });
  await captureScreen(page, "setup-long-labels");
});

test("permission explanations", async ({ app, page }) => {
  await app.launch({ conditions: ASKABLE_PERMISSIONS });
  await getButton(page, "Start Flight").click();
  for (const name of ["location", "background", "notifications"]) {
    await captureScreen(page, `permission-${name}`);
    await getButton(page, "Continue").click();
  }
});

for (const [name, conditions] of Object.entries(BLOCKING_CONDITIONS)) {
  test(`location ${name}`, async ({ app, page }) => {
    await app.launch({ conditions });
    await getButton(page, "Start Flight").click();
    await captureScreen(page, `permission-blocked-${name}`);
  });
}
