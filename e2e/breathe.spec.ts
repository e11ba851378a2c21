import { expect, type Page } from "@playwright/test";
import { startFrozenSession } from "./support/breathe";
import { type Device, test } from "./support/fixtures";
import { pressButton } from "./support/journal";
import { expectLive, recordSampleTrack } from "./support/recording";

const ONE_MINUTE_478 = { lastPattern: "f478", lastMinutes: 1, haptics: true } as const;

async function getTapTimesMs(device: Device, startMs: number) {
  const { hapticTimesMs } = await device.getActivity();
  return hapticTimesMs.map((timeMs) => Math.round(timeMs - startMs));
}

function expectScreenKeptAwake(device: Device, isExpected: boolean) {
  return expect.poll(async () => (await device.getActivity()).isScreenKeptAwake).toBe(isExpected);
}

/** Reads the outer halo's size and opacity, and the ring's offset. */
async function readAnimation(page: Page) {
  const halo = page.getByTestId("breathing-disc").first();
  return {
    width: (await halo.boundingBox()).width,
    opacity: await halo.evaluate((element) => Number(getComputedStyle(element).opacity)),
    arcOffset: Number(await page.getByTestId("countdown-arc").getAttribute("stroke-dashoffset")),
  };
}

test.beforeEach(({ page }) => page.clock.install());

test("acceptance 10: 4-7-8 taps at each change and ends at 60 s", async ({ app, device, page }) => {
  await app.launch({ path: "/breathe", settings: { haptics: false } });
  await page.getByRole("radio", { name: "4-7-8" }).click();
  await page.getByRole("radio", { name: "1 min", exact: true }).click();
  await page.getByRole("switch", { name: "Gentle taps" }).click();
  const startMs = await startFrozenSession(page);

  const cycle = [
    { cue: "Breathe in", durationMs: 4000 },
    { cue: "Hold", durationMs: 7000 },
    { cue: "Breathe out", durationMs: 8000 },
  ];
  const cutOffInhale = { cue: "Breathe in", durationMs: 3000 };
  for (const { cue, durationMs } of [...cycle, ...cycle, ...cycle, cutOffInhale]) {
    await page.clock.runFor(durationMs - 1);
    await expect(page.getByRole("img", { name: cue })).toBeVisible();
    await page.clock.runFor(1);
  }

  await expect(page.getByRole("heading", { name: "Nicely done" })).toBeVisible();
  await page.clock.runFor(20_000);
  expect(await getTapTimesMs(device, startMs)).toEqual(
    [4, 11, 19, 23, 30, 38, 42, 49, 57].map((timeS) => timeS * 1000)
  );
});

test("the choices are remembered", async ({ app, page }) => {
  await app.launch({ path: "/breathe", settings: ONE_MINUTE_478 });
  await page.getByRole("radio", { name: "Box" }).click();
  await page.getByRole("radio", { name: "10 min" }).click();
  await page.getByRole("switch").click();

  await app.relaunch("/breathe");

  await expect(page.getByRole("radio", { name: "Box" })).toBeChecked();
  await expect(page.getByRole("radio", { name: "10 min" })).toBeChecked();
  await expect(page.getByRole("switch")).not.toBeChecked();
});

test("Reduce Motion fades the circle instead of scaling it", async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await app.launch({ path: "/breathe" });
  await startFrozenSession(page);
  await page.clock.runFor(1000);
  const early = await readAnimation(page);

  await page.clock.runFor(2500);

  const late = await readAnimation(page);
  expect(late.width).toBe(early.width);
  expect(late.opacity).toBeGreaterThan(early.opacity);
});

test("leaving the pushed screen ends its session", async ({ app, device, page }) => {
  await app.launch({ path: "/calm", settings: ONE_MINUTE_478 });
  const startMs = await startFrozenSession(page);

  await pressButton(page, "Back");
  await expectScreenKeptAwake(device, false);
  await page.clock.runFor(12_000);

  expect(await getTapTimesMs(device, startMs)).toEqual([]);
});

test("a session over Live leaves the recording running", async ({ app, device, page }) => {
  const countPoints = async () =>
    (await device.queryDatabase("SELECT time_ms FROM track_points")).length;
  await app.launch();
  await recordSampleTrack(page, device, 10);
  await pressButton(page, "Breathe");
  await pressButton(page, "Start");
  const initialPointCount = await countPoints();

  await device.advanceSeconds(20);
  await pressButton(page, "Stop");
  await pressButton(page, "Done");

  await expectLive(page);
  await expect.poll(countPoints).toBe(initialPointCount + 20);
});

test.describe("a running session", () => {
  let startMs: number;

  test.beforeEach(async ({ app, page }) => {
    await app.launch({ path: "/breathe", settings: ONE_MINUTE_478 });
    startMs = await startFrozenSession(page);
    await page.clock.runFor(1500);
  });

  test("grows the circle and shortens the ring while breathing in", async ({ page }) => {
    const early = await readAnimation(page);

    await page.clock.runFor(2000);

    const late = await readAnimation(page);
    expect(late.width).toBeGreaterThan(early.width);
    expect(late.arcOffset).toBeGreaterThan(early.arcOffset);
  });

  test("freezes the circle, ring and time on Pause", async ({ page }) => {
    await pressButton(page, "Pause");
    await page.clock.runFor(100);
    const paused = await readAnimation(page);

    await page.clock.runFor(10_000);

    expect(await readAnimation(page)).toEqual(paused);
    await expect(page.getByRole("timer")).toContainText("0:59");
  });

  test("delays later taps by the length of a pause", async ({ device, page }) => {
    await pressButton(page, "Pause");
    await page.clock.runFor(5000);
    await pressButton(page, "Resume");
    await page.clock.runFor(10_000);

    expect(await getTapTimesMs(device, startMs)).toEqual([9000, 16_000]);
  });

  test("keeps the screen awake until Stop", async ({ device, page }) => {
    await expectScreenKeptAwake(device, true);

    await pressButton(page, "Stop");

    await expectScreenKeptAwake(device, false);
  });

  test("stops when the app is backgrounded and says so on return", async ({ device, page }) => {
    await device.setForeground(false);
    await page.clock.runFor(12_000);
    await device.setForeground(true);

    await expect(page.getByRole("heading", { name: "Your session stopped early" })).toBeVisible();
    expect(await getTapTimesMs(device, startMs)).toEqual([]);
  });

  test("pauses when the user opens another tab", async ({ device, page }) => {
    await page.getByRole("tab", { name: "Journal" }).click();
    await expectScreenKeptAwake(device, false);
    await page.clock.runFor(12_000);
    await page.getByRole("tab", { name: "Breathe" }).click();

    await expect(page.getByRole("button", { name: "Resume" })).toBeVisible();
    expect(await getTapTimesMs(device, startMs)).toEqual([]);
  });
});
