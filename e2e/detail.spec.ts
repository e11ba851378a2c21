import { expect, type Page } from "@playwright/test";
import { test } from "./support/fixtures";
import { dragFinger, getFlightRow, ROUTE, recordAndOpenFlight } from "./support/flights";
import { getButton, startRecording, stopRecording } from "./support/recording";

const ALPS = { elapsedS: 1800, label: "Alps" };
const PHASE_ROW_NAME = /^\w+, from \d\d:\d\d, /;

function getProfile(page: Page) {
  return page.getByRole("slider", { name: "Altitude and speed profile" });
}

function getDna(page: Page) {
  return page.getByRole("img", { name: /^Flight DNA/ });
}

test.use({ hasTouch: true });

test("acceptance 6: a replayed track lists taxi, takeoff, climb, cruise, descent and landing in order", async ({
  app,
  device,
  page,
}) => {
  await app.launch();
  await startRecording(page);
  await device.loadSampleTrack();
  await device.playToEnd();
  await stopRecording(page);

  await expect(page.getByRole("button", { name: PHASE_ROW_NAME })).toHaveText([
    /^Taxi/,
    /^Takeoff/,
    /^Climb/,
    /^Cruise/,
    /^Descent/,
    /^Landing/,
  ]);
});

test("an unknown flight leads to History", async ({ app, page }) => {
  await app.launch({ path: "/flight/no-such-flight" });
  await getButton(page, "Go to History").click();
  await expect(page.getByRole("heading", { name: "History" })).toBeVisible();
});

test("a flight without fixes explains its missing route and has a Flight DNA", async ({
  app,
  device,
  page,
}) => {
  await app.launch();
  const flightId = await device.recordFlight(ROUTE, []);
  await app.relaunch(`/flight/${flightId}`);
  await expect(page.getByText("No route to show")).toBeVisible();
  await expect(getDna(page)).toBeVisible();
});

test.describe("a recorded flight", () => {
  test.beforeEach(async ({ app, device, page }) => {
    await app.launch();
    await recordAndOpenFlight(page, device, [ALPS]);
  });

  test("dragging along the profile moves the marker on the route", async ({ page }) => {
    const marker = page.getByTestId("route-marker");
    const initialBox = await marker.boundingBox();
    await dragFinger(getProfile(page), [0.5, 0.5], [0.78, 0.5]);
    await expect(getProfile(page)).toHaveAttribute(
      "aria-valuetext",
      /^10:\d\d, Descent, [\d,]+ m, \d+ km\/h$/
    );
    expect(await marker.boundingBox()).not.toEqual(initialBox);
  });

  test("dragging up across the profile leaves the cursor", async ({ page }) => {
    await dragFinger(getProfile(page), [0.2, 0.9], [0.25, 0]);
    await expect(getProfile(page)).toHaveAttribute("aria-valuetext", /Alps/);
  });

  test("tapping a phase shows its start on the profile", async ({ page }) => {
    await page.getByRole("button", { name: /^Descent, from/ }).click();
    await expect(getProfile(page)).toHaveAttribute("aria-valuetext", /Descent/);
    await expect(getProfile(page)).toBeInViewport({ ratio: 1 });
  });

  test("tapping a moment shows it on the profile", async ({ page }) => {
    await getProfile(page).tap({ position: { x: 60, y: 60 } });
    await expect(getProfile(page)).not.toHaveAttribute("aria-valuetext", /Alps/);
    await getButton(page, "Alps, 10:35").click();
    await expect(getProfile(page)).toHaveAttribute("aria-valuetext", /^10:35 · Alps/);
  });

  test("it holds the duration record once a shorter flight exists", async ({ device, page }) => {
    await device.recordFlight({}, []);
    await expect(page.getByTestId("held-records")).toContainText("Longest");
  });

  test("edited labels show in History", async ({ page }) => {
    await getButton(page, "Edit labels").click();
    await page.getByRole("textbox", { name: "To" }).fill(" Naples ");
    await getButton(page, "Save").click();
    await getButton(page, "Back").click();
    await expect(getFlightRow(page, "Barcelona → Naples")).toBeVisible();
  });

  test("a moment can be renamed", async ({ page }) => {
    await getButton(page, "Edit Alps").click();
    await page.getByRole("textbox", { name: "Label" }).fill("Mont Blanc");
    await getButton(page, "Save").click();
    await expect(getButton(page, "Mont Blanc, 10:35")).toBeVisible();
  });

  test("deleting a moment removes it from the list and the Flight DNA", async ({ page }) => {
    await getButton(page, "Edit Alps").click();
    await getButton(page, "Delete moment").click();
    await getButton(page, "Delete").click();
    await expect(page.getByText("You marked no moments")).toBeVisible();
    await expect(getDna(page)).toHaveAccessibleName(/0 moments$/);
  });

  test("Add Note links the new note to the flight", async ({ page }) => {
    await getButton(page, "Add Note").click();
    await page.getByRole("textbox", { name: "Title" }).fill("Smooth landing");
    await getButton(page, "Save").click();
    await expect(page.getByRole("button", { name: /Smooth landing.*After/ })).toBeVisible();
  });

  test("Share sends a summary line and a card with the same figures", async ({ device, page }) => {
    await getButton(page, "Share").click();
    await getButton(page, "Share card").click();
    await expect(page.getByRole("dialog")).toBeHidden();

    const { message, cardText } = (await device.getActivity()).sharedContent;
    const [, distance, altitude] = message.match(
      /^Barcelona → Rome, 9 Jan 2027: 1 h, (\d+ km), up to ([\d,]+ m)\. Recorded with Wingtrace\.$/
    );
    expect(cardText.replace(/\s+/g, " ")).toBe(
      `Barcelona → Rome 9 Jan 2027 TIME 1:00 h DISTANCE ${distance} HIGHEST ${altitude} WINGTRACE`
    );
  });

  test("a failed share is reported", async ({ device, page }) => {
    await device.setConditions({ failsFileWrites: true });
    await getButton(page, "Share Flight DNA").click();
    await getButton(page, "Share card").click();
    await expect(page.getByText("The card couldn’t be shared")).toBeVisible();
  });

  test("the menu exports the route as GPX", async ({ page }) => {
    await getButton(page, "More actions").click();
    const download = page.waitForEvent("download");
    await page.getByRole("button", { name: "Export GPX" }).click();
    expect((await download).suggestedFilename()).toMatch(/\.gpx$/);
  });

  test("deleting it returns to an empty History", async ({ page }) => {
    await getButton(page, "More actions").click();
    await page.getByRole("button", { name: "Delete flight" }).click();
    await getButton(page, "Delete").click();
    await expect(page.getByText("Your flights will appear here")).toBeVisible();
  });
});
