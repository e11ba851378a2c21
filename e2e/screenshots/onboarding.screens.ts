import { test } from "../support/fixtures";
import { getButton } from "../support/recording";
import { captureScreen } from "./capture";

test("onboarding", async ({ app, page }) => {
  await app.launch({ settings: { disclaimerAccepted: false } });
  await captureScreen(page, "onboarding-welcome");
  await getButton(page, "Continue").click();
  await captureScreen(page, "onboarding-permissions");
  await getButton(page, "Continue").click();
  await captureScreen(page, "onboarding-disclaimer");
});
