import type { Page } from "@playwright/test";
import { withLargeText } from "./largeText";

const OUTPUT_DIRECTORY = "screenshots";
/** Longer than every layout and overlay transition. */
const TRANSITION_MS = 450;

const VIEWPORTS = [
  { name: "small", width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { name: "tablet", width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
  { name: "phone", width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];

/**
 * Saves the current state as screenshots/<viewport>-<color scheme>/<name>.png, and once more in
 * screenshots/large-text/. `prepare` runs before each picture, for example to scroll.
 */
export async function captureScreen(page: Page, name: string, prepare?: () => Promise<unknown>) {
  async function savePicture(directory: string) {
    await page.waitForTimeout(TRANSITION_MS);
    await prepare?.();
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${directory}/${name}.png`,
      style: "#dev-panel { display: none !important; }",
    });
  }

  const session = await page.context().newCDPSession(page);
  for (const { name: viewportName, insets, width, height } of VIEWPORTS) {
    await page.setViewportSize({ width, height });
    // A sheet ignores new insets while it is still moving to its new position.
    await page.waitForTimeout(TRANSITION_MS);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      await savePicture(`${viewportName}-${colorScheme}`);
    }
  }
  await withLargeText(page, () => savePicture("large-text"));
  // In a browser, insets give the toast library's empty container a height that blocks clicks.
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets: {} });
}
