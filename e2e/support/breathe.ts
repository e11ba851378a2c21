import type { Page } from "@playwright/test";
import { getButton } from "./recording";

/** Freezes the page's timers, presses Start and returns the monotonic time of that press. */
export async function startFrozenSession(page: Page) {
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 10_000));
  await getButton(page, "Start").click();
  return page.evaluate(() => performance.now());
}
