import { expect, type Locator, type Page } from "@playwright/test";
import { generateFlight } from "@/dev/flights/generateFlight";
import type { Device } from "./fixtures";

export const DEPARTURE_MS = Date.parse("2027-01-09T10:05:00Z");
export const ROUTE = { originLabel: "Barcelona", destinationLabel: "Rome" };

/** Sparse fixes keep the recording quick. */
export function createFlightFixes(durationMin = 60) {
  const options = { seed: 1, startMs: 0, durationS: durationMin * 60, fixIntervalS: 10 };
  return generateFlight(options).fixes;
}

export function getFlightRow(page: Page, title: string) {
  return page.getByRole("button", { name: new RegExp(`^${title}, .* · `) });
}

export async function openHistory(page: Page) {
  await page.getByRole("tab", { name: "History" }).click();
}

/** Records a one-hour flight that departs at 10:05, and opens its Flight Detail from History. */
export async function recordAndOpenFlight(
  page: Page,
  device: Device,
  moments: Parameters<Device["recordFlight"]>[2] = []
) {
  await device.setNowMs(DEPARTURE_MS);
  const flightId = await device.recordFlight(ROUTE, createFlightFixes(), moments);
  await openHistory(page);
  await getFlightRow(page, "Barcelona → Rome").click();
  await expect(page.getByRole("heading", { name: "Phases" })).toBeVisible();
  return flightId;
}

/** Drags a finger between two points, given as ratios of the element's size. */
export async function dragFinger(
  element: Locator,
  [startX, startY]: number[],
  [endX, endY]: number[]
) {
  const stepCount = 12;
  const page = element.page();
  await element.scrollIntoViewIfNeeded();
  const box = await element.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    const x = box.x + box.width * (startX + ((endX - startX) * step) / stepCount);
    const y = box.y + box.height * (startY + ((endY - startY) * step) / stepCount);
    const type = step === 0 ? "touchStart" : "touchMove";
    await session.send("Input.dispatchTouchEvent", { type, touchPoints: [{ x, y }] });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}
