import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import {
  ASKABLE_PERMISSIONS,
  changeSystemSettings,
  expectLive,
  getButton,
  listFlightRows,
  startRecording,
} from "./support/recording";

const BLOCKS = [
  {
    title: "Wingtrace needs your location",
    blocking: { foregroundLocation: "denied" },
    resolved: { foregroundLocation: "granted" },
    settingsPage: "app",
  },
  {
    title: "Precise location is off",
    blocking: { isLocationPrecise: false },
    resolved: { isLocationPrecise: true },
    settingsPage: "app",
  },
  {
    title: "Location is switched off",
    blocking: { isLocationEnabled: false },
    resolved: { isLocationEnabled: true },
    settingsPage: "location",
  },
] as const;

test("acceptance 3: denied location blocks Start and creates no flight", async ({
  app,
  device,
  page,
}) => {
  await app.launch({ conditions: { foregroundLocation: "denied" } });

  await getButton(page, "Start Flight").click();

  await expect(page.getByRole("dialog", { name: "Wingtrace needs your location" })).toBeVisible();
  await expect(getButton(page, "Open Settings")).toBeVisible();
  expect(await listFlightRows(device)).toEqual([]);
});

test("Start explains and requests each permission in order", async ({ app, device, page }) => {
  await app.launch({ conditions: ASKABLE_PERMISSIONS });

  await getButton(page, "Start Flight").click();
  for (const name of ["Allow location", "Record with the screen off", "See that it’s recording"]) {
    await page.getByRole("dialog", { name }).getByRole("button", { name: "Continue" }).click();
  }

  await expect(getButton(page, "Begin")).toBeVisible();
  expect((await device.getActivity()).requestedPermissions).toEqual([
    "foregroundLocation",
    "backgroundLocation",
    "notifications",
  ]);
});

test("refusing the location dialog requests nothing further", async ({ app, device, page }) => {
  await app.launch({ conditions: { ...ASKABLE_PERMISSIONS, allowsPermissionRequests: false } });

  await getButton(page, "Start Flight").click();
  await getButton(page, "Continue").click();

  await expect(getButton(page, "Open Settings")).toBeVisible();
  expect((await device.getActivity()).requestedPermissions).toEqual(["foregroundLocation"]);
});

for (const { title, blocking, resolved, settingsPage } of BLOCKS) {
  test(`"${title}" opens Settings and is checked again on return`, async ({
    app,
    device,
    page,
  }) => {
    await app.launch({ conditions: blocking });
    await getButton(page, "Start Flight").click();
    await expect(page.getByRole("dialog", { name: title })).toBeVisible();

    await getButton(page, "Open Settings").click();
    expect((await device.getActivity()).openedSettingsPage).toBe(settingsPage);
    await changeSystemSettings(device, resolved);

    await expect(getButton(page, "Begin")).toBeVisible();
  });
}

test("Begin after a link to Setup is blocked without location", async ({ app, device, page }) => {
  await app.launch({ path: "/setup", conditions: { foregroundLocation: "denied" } });

  await getButton(page, "Begin").click();

  await expect(getButton(page, "Open Settings")).toBeVisible();
  expect(await listFlightRows(device)).toEqual([]);
});

test("refused optional permissions are not requested again", async ({ app, device, page }) => {
  await app.launch({ conditions: { backgroundLocation: "denied", notifications: "denied" } });

  await startRecording(page);

  expect((await device.getActivity()).requestedPermissions).toEqual([]);
});

test("Begin does not repeat a request that left the permission askable", async ({
  app,
  device,
  page,
}) => {
  await app.launch({ conditions: { notifications: "askable", allowsPermissionRequests: false } });
  await getButton(page, "Start Flight").click();
  await getButton(page, "Continue").click();
  await expect(getButton(page, "Begin")).toBeVisible();
  await device.setConditions({ notifications: "askable" });

  await getButton(page, "Begin").click();

  await expectLive(page);
});

test("the foreground-only banner stays until background location is allowed", async ({
  app,
  device,
  page,
}) => {
  await app.launch({ conditions: { backgroundLocation: "denied" } });
  await startRecording(page);
  const banner = page.getByText("Keep Wingtrace open to record");
  await expect(banner).toBeVisible();

  await getButton(page, "Open Settings").click();
  await changeSystemSettings(device, { backgroundLocation: "granted" });

  await expect(banner).toBeHidden();
});

test("refused notifications show a banner while recording continues", async ({
  app,
  device,
  page,
}) => {
  await app.launch({ conditions: { notifications: "denied" } });

  await startRecording(page);

  await expect(page.getByText("Notifications are off")).toBeVisible();
  expect((await device.getActivity()).trackingMode).toBe("background");
});

test("Check again continues once location is switched on without leaving the app", async ({
  app,
  device,
  page,
}) => {
  await app.launch({ conditions: { isLocationEnabled: false } });
  await getButton(page, "Start Flight").click();
  await expect(getButton(page, "Check again")).toBeVisible();

  await device.setConditions({ isLocationEnabled: true });
  await getButton(page, "Check again").click();

  await expect(getButton(page, "Begin")).toBeVisible();
});
