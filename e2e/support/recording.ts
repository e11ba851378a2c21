import { expect, type Page } from "@playwright/test";
import type { Device } from "./fixtures";

/** Seconds into the sample track, in the middle of each phase. */
export const SAMPLE_SECONDS = { taxi: 200, climb: 1000, cruise: 2700, descent: 4200 };

interface SetupInput {
  origin?: string;
  destination?: string;
  layout?: "Focused" | "Full";
}

export function getButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true });
}

/** Finds a readout or total by its label; its `aria-label` is "<label>: <value> <unit>". */
export function getReadout(page: Page, label: string) {
  return page.locator(`[aria-label^="${label}: "]:visible`).last();
}

export async function expectLive(page: Page) {
  await expect(getButton(page, "Mark Moment")).toBeVisible();
}

export async function fillSetup(page: Page, { origin = "", destination = "", layout }: SetupInput) {
  await page.getByRole("textbox", { name: "From" }).fill(origin);
  await page.getByRole("textbox", { name: "To" }).fill(destination);
  if (layout) {
    await page.getByRole("radio", { name: layout }).click();
  }
}

/** Goes from Home through Setup to Live. No permission may be askable. */
export async function startRecording(page: Page, input: SetupInput = {}) {
  await getButton(page, "Start Flight").click();
  await fillSetup(page, input);
  await getButton(page, "Begin").click();
  await expectLive(page);
}

/** Starts a recording and plays the first `durationS` of the sample track into it. */
export async function recordSampleTrack(
  page: Page,
  device: Device,
  durationS: number,
  input: SetupInput = {}
) {
  await startRecording(page, input);
  await device.loadSampleTrack();
  await device.advanceSeconds(durationS);
}

export async function expectFlightDetail(page: Page) {
  await expect(page).toHaveURL(/\/flight\//);
}

/** Goes from Live to Flight Detail. */
export async function stopRecording(page: Page) {
  await getButton(page, "Stop").click();
  await getButton(page, "Stop and save").click();
  await expectFlightDetail(page);
}

export async function markMoment(page: Page, label: string) {
  await getButton(page, "Mark Moment").click();
  await page.getByRole("textbox", { name: "Label (optional)" }).fill(label);
  await getButton(page, "Save").click();
  await expectLive(page);
}
