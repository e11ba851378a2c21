import { readdirSync } from "node:fs";
import { expect, type Page } from "@playwright/test";
import { test } from "./support/fixtures";
import { getButton } from "./support/recording";

const FIRST_LAUNCH = { settings: { disclaimerAccepted: false } };
const WELCOME_TITLE = "Your flight, traced from your seat";

function listRoutePaths() {
  return readdirSync("app", { encoding: "utf8", recursive: true })
    .filter((fileName) => /^[^_+]+\.tsx$/.test(fileName))
    .map((fileName) => `/${fileName.replace(/\(tabs\).|(index)?\.tsx/g, "").replace("[id]", "1")}`);
}

async function continueToDisclaimer(page: Page) {
  await getButton(page, "Continue").click();
  await getButton(page, "Continue").click();
}

test("explains location and notifications without requesting them", async ({
  app,
  device,
  page,
}) => {
  await app.launch(FIRST_LAUNCH);

  await getButton(page, "Continue").click();

  await expect(page.getByText(/^Location, to draw your route/)).toBeVisible();
  await expect(page.getByText(/^Notifications, to show you/)).toBeVisible();
  expect((await device.getActivity()).requestedPermissions).toEqual([]);
});

test("accepting the disclaimer leads to Home", async ({ app, page }) => {
  await app.launch(FIRST_LAUNCH);
  await continueToDisclaimer(page);
  await expect(page.getByText(/not certified instruments/)).toBeVisible();

  await getButton(page, "Accept").click();

  await expect(getButton(page, "Start Flight")).toBeVisible();
});

test("does not return once the disclaimer is accepted", async ({ app, page }) => {
  await app.launch(FIRST_LAUNCH);
  await continueToDisclaimer(page);
  await getButton(page, "Accept").click();

  await app.relaunch("/onboarding");

  await expect(getButton(page, "Start Flight")).toBeVisible();
});

test("returns when the app is closed before Accept", async ({ app, page }) => {
  await app.launch(FIRST_LAUNCH);
  await continueToDisclaimer(page);

  await app.relaunch();

  await expect(page.getByText(WELCOME_TITLE)).toBeVisible();
});

test("the back button returns to the previous step", async ({ app, device, page }) => {
  await app.launch(FIRST_LAUNCH);
  await getButton(page, "Continue").click();

  await device.pressBackButton();

  await expect(page.getByText(WELCOME_TITLE)).toBeVisible();
});

test("no link to any route skips onboarding", async ({ app, page }) => {
  await app.launch(FIRST_LAUNCH);
  const paths = listRoutePaths();
  expect(paths).toEqual(expect.arrayContaining(["/", "/history", "/setup", "/flight/1"]));

  for (const path of paths) {
    await app.relaunch(path);
    await expect(page.getByRole("heading"), path).toHaveText(WELCOME_TITLE);
  }
});
