import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import {
  expectLive,
  fillSetup,
  getButton,
  LONG_ROUTE,
  listFlightRows,
  startRecording,
  tapTwice,
} from "./support/recording";

test("Begin stores a recording flight with its labels and layout", async ({
  app,
  device,
  page,
}) => {
  await app.launch();

  await startRecording(page, { origin: " Barcelona ", destination: "  ", layout: "Full" });

  expect(await listFlightRows(device)).toMatchObject([
    { status: "recording", origin_label: "Barcelona", destination_label: null, layout: "full" },
  ]);
});

test("a label stops at 40 characters", async ({ app, page }) => {
  await app.launch({ path: "/setup" });
  const originField = page.getByRole("textbox", { name: "From" });

  await originField.pressSequentially(`${LONG_ROUTE.origin}234`);

  await expect(originField).toHaveValue(LONG_ROUTE.origin);
});

test("the layout defaults to the setting", async ({ app, page }) => {
  await app.launch({ path: "/setup", settings: { defaultLayout: "full" } });

  await expect(page.getByRole("radio", { name: "Full" })).toBeChecked();
});

test("a double tap on Begin creates one flight", async ({ app, device, page }) => {
  await app.launch({ path: "/setup" });

  await tapTwice(getButton(page, "Begin"));

  await expectLive(page);
  expect(await listFlightRows(device)).toHaveLength(1);
});

test("a failed Begin is reported and can be repeated", async ({ app, device, page }) => {
  await app.launch({ path: "/setup" });
  await fillSetup(page, { destination: "Rome" });
  await device.setConditions({ failsDatabaseWrites: true });
  await getButton(page, "Begin").click();
  await expect(page.getByRole("alert")).toContainText("Recording couldn’t start");

  await device.setConditions({ failsDatabaseWrites: false });
  await getButton(page, "Begin").click();

  await expectLive(page);
  expect(await listFlightRows(device)).toMatchObject([{ destination_label: "Rome" }]);
});

test("leaving with typed labels asks first", async ({ app, page }) => {
  await app.launch();
  await getButton(page, "Start Flight").click();
  await fillSetup(page, { origin: "Barcelona" });

  await getButton(page, "Back").click();
  await getButton(page, "Discard").click();

  await expect(getButton(page, "Start Flight")).toBeVisible();
});
