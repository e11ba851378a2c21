import { startFrozenSession } from "../support/breathe";
import { test } from "../support/fixtures";
import { pressButton } from "../support/journal";
import { startRecording } from "../support/recording";
import { captureScreen } from "./capture";

test.beforeEach(({ page }) => page.clock.install());

test("breathe session", async ({ app, page }) => {
  await app.launch({ path: "/breathe", settings: { lastPattern: "f478", lastMinutes: 3 } });
  await captureScreen(page, "breathe-setup");
  const renderFrame = () => page.clock.runFor(40);

  await startFrozenSession(page);
  await page.clock.runFor(41_000);
  await captureScreen(page, "breathe-inhale", renderFrame);
  await page.clock.runFor(15_200);
  await captureScreen(page, "breathe-exhale", renderFrame);
  await pressButton(page, "Pause");
  await page.clock.resume();
  await captureScreen(page, "breathe-paused");
  await pressButton(page, "Stop");
  await captureScreen(page, "breathe-stopped");
});

test("breathe closing", async ({ app, device, page }) => {
  await app.launch({ path: "/breathe", settings: { lastMinutes: 1 } });
  await pressButton(page, "Start");
  await page.clock.fastForward(60_000);
  await captureScreen(page, "breathe-finished");

  await pressButton(page, "Breathe again");
  await page.clock.fastForward(9000);
  await device.setForeground(false);
  await device.setForeground(true);
  await captureScreen(page, "breathe-interrupted");
});

test("breathe pushed over Live", async ({ app, page }) => {
  await app.launch();
  await startRecording(page, { origin: "Istanbul", destination: "Oslo" });
  await pressButton(page, "Breathe");
  await captureScreen(page, "breathe-pushed");
});

test("breathe above the recording bar", async ({ app, device, page }) => {
  await app.launch();
  await startRecording(page);
  await device.pressBackButton();
  await page.getByRole("tab", { name: "Breathe" }).click();
  await pressButton(page, "Start");
  await captureScreen(page, "breathe-recording");
});
