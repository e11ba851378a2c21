import { expect, type Locator, type Page } from "@playwright/test";
import type { DeviceConditions } from "@/dev/standIns/deviceStore";
import type { Device } from "./fixtures";

/** Seconds into the sample track, in the middle of each phase. */
export const SAMPLE_SECONDS = { taxi: 200, climb: 1000, cruise: 2700, descent: 4200 };

/** Each label has the maximum of 40 characters. */
export const LONG_ROUTE = {
  origin: "Aeropuerto Josep Tarradellas Barcelona 1",
  destination: "Leonardo da Vinci–Fiumicino Airport Roma",
};

export const ASKABLE_PERMISSIONS = {
  foregroundLocation: "askable",
  backgroundLocation: "askable",
  notifications: "askable",
} as const;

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

/** Records the sample track to its end, and goes on for 45 minutes after it. */
export async function recordPastArrival(page: Page, device: Device, input: SetupInput = {}) {
  await recordSampleTrack(page, device, 0, input);
  await device.playToEnd();
  await device.advanceSeconds(45 * 60);
}

/** Delivers only Poor fixes, one every 10 seconds. */
export async function playPoorFixes(device: Device, durationS: number) {
  for (let elapsedS = 0; elapsedS < durationS; elapsedS += 10) {
    await device.setConditions({ hasGpsSignal: false });
    await device.advanceSeconds(10);
    await device.setConditions({ hasGpsSignal: true });
    await device.injectPoorFix();
  }
}

export function listFlightRows(device: Device) {
  return device.queryDatabase("SELECT * FROM flights");
}

export async function expectReadout(page: Page, label: string, value: string | RegExp) {
  const expectedLabel =
    typeof value === "string" ? `${label}: ${value}` : new RegExp(`^${label}: ${value.source}$`);
  await expect(getReadout(page, label)).toHaveAttribute("aria-label", expectedLabel);
}

export async function expectZeroTotals(page: Page) {
  await expectReadout(page, "Flights", "0");
  await expectReadout(page, "Distance", "0 km");
  await expectReadout(page, "Time", "0 h");
}

export function listPointRows(device: Device) {
  return device.queryDatabase("SELECT * FROM track_points ORDER BY point_index");
}

/** Sends the app to the background, changes the phone's settings and returns. */
export async function changeSystemSettings(device: Device, changes: Partial<DeviceConditions>) {
  await device.setForeground(false);
  await device.setConditions(changes);
  await device.setForeground(true);
}

/** Two taps that both arrive before the screen can respond to the first. */
export async function tapTwice(button: Locator) {
  await button.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
}
