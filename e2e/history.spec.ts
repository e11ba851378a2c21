import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import {
  createFlightFixes,
  DEPARTURE_MS,
  dragFinger,
  getFlightRow,
  openHistory,
  ROUTE,
} from "./support/flights";
import { getButton, getReadout } from "./support/recording";

const TITLE = "Barcelona → Rome";
const LONG_PRESS = { delay: 900 };

test.use({ hasTouch: true });

test("acceptance 8: deleting a flight removes its points, unlinks its note and lowers the totals", async ({
  app,
  device,
  page,
}) => {
  await app.launch();
  const flightId = await device.recordFlight(ROUTE, createFlightFixes(), [
    { elapsedS: 600, label: "Coast" },
  ]);
  await device.addNote({ title: "Window seat", body: "", timing: "during", flightId });
  await expect(getReadout(page, "Flights")).toHaveAccessibleName("Flights: 1");

  await openHistory(page);
  await dragFinger(getFlightRow(page, TITLE), [0.8, 0.5], [0.3, 0.5]);
  await getButton(page, "Delete flight").click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();

  await expect(page.getByText("Your flights will appear here")).toBeVisible();
  for (const table of ["flights", "track_points", "phase_segments", "moments"]) {
    expect(await device.queryDatabase(`SELECT * FROM ${table} LIMIT 1`), table).toEqual([]);
  }
  await page.getByRole("tab", { name: "Journal" }).click();
  await expect(page.getByTestId("journal-card")).toContainText("Window seat");
  await expect(page.getByTestId("journal-card")).not.toContainText(TITLE);
  await page.getByRole("tab", { name: "Home" }).click();
  await expect(getReadout(page, "Flights")).toHaveAccessibleName("Flights: 0");
  await expect(getReadout(page, "Distance")).toHaveAccessibleName("Distance: 0 km");
});

test("an empty History leads to Setup", async ({ app, page }) => {
  await app.launch({ path: "/history" });
  await getButton(page, "Start Flight").click();
  await expect(getButton(page, "Begin")).toBeVisible();
});

test("flights are listed newest first under their year", async ({ app, device, page }) => {
  await app.launch({ path: "/history" });
  for (const isoTime of ["2026-03-01T09:00Z", "2026-10-18T09:00Z", "2027-01-09T09:00Z"]) {
    await device.setNowMs(Date.parse(isoTime));
    await device.recordFlight({}, createFlightFixes().slice(0, 10));
  }
  const expectedItems = [
    page.getByRole("heading", { name: /^2027 1 flight/ }),
    getFlightRow(page, "Flight on 9 Jan"),
    page.getByRole("heading", { name: /^2026 2 flights/ }),
    getFlightRow(page, "Flight on 18 Oct"),
    getFlightRow(page, "Flight on 1 Mar"),
  ];
  // The list recycles its elements, so only their positions give the order.
  await expect(async () => {
    const yValues = await Promise.all(
      expectedItems.map(async (item) => (await item.boundingBox()).y)
    );
    expect(yValues).toEqual([...yValues].sort((first, second) => first - second));
  }).toPass();
});

test("a flight keeps the date and time of its departure in another time zone", async ({
  app,
  device,
  page,
}) => {
  await app.launch({ path: "/history" });
  await device.setNowMs(Date.parse("2027-01-10T06:30Z"));
  await device.recordFlight(ROUTE, createFlightFixes().slice(0, 10));
  await device.queryDatabase("UPDATE flights SET utc_offset_min = -480");
  await app.relaunch("/history");
  await expect(getFlightRow(page, TITLE)).toContainText("9 Jan · 22:30");
});

test("scrolling reaches the oldest of several pages of flights", async ({ app, device, page }) => {
  await app.launch();
  for (let index = 0; index < 45; index += 1) {
    await device.setNowMs(DEPARTURE_MS + index * 3_600_000);
    await device.recordFlight({ originLabel: `Gate ${index}` }, createFlightFixes().slice(0, 2));
  }
  await openHistory(page);
  await getFlightRow(page, "From Gate 44").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(getFlightRow(page, "From Gate 0")).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test("a swipe with a pointer reveals Delete without opening the flight", async ({
  app,
  device,
  page,
}) => {
  await app.launch({ path: "/history" });
  await device.recordFlight(ROUTE, createFlightFixes().slice(0, 10));
  await getFlightRow(page, TITLE).hover();
  const { x, y, height } = await getFlightRow(page, TITLE).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 50, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await getButton(page, "Delete flight").click();
  await expect(page).toHaveURL("/history");
});

test.describe("a long press", () => {
  test.beforeEach(async ({ app, device, page }) => {
    await app.launch({ path: "/history" });
    await device.recordFlight(ROUTE, createFlightFixes().slice(0, 10));
    await getFlightRow(page, TITLE).click(LONG_PRESS);
  });

  test("keeps the flight when the deletion is cancelled", async ({ page }) => {
    await getButton(page, "Cancel").click();
    await expect(getFlightRow(page, TITLE)).toBeVisible();
  });

  test("reports a failed deletion and keeps the flight", async ({ device, page }) => {
    await device.setConditions({ failsDatabaseWrites: true });
    await getButton(page, "Delete").click();
    await expect(page.getByText("The flight couldn’t be deleted")).toBeVisible();
    await getButton(page, "Cancel").click();
    await expect(getFlightRow(page, TITLE)).toBeVisible();
  });
});

test("Retry loads History after a failed read", async ({ app, device, page }) => {
  await app.launch();
  await device.recordFlight(ROUTE, createFlightFixes().slice(0, 10));
  await expect(getReadout(page, "Flights")).toHaveAccessibleName("Flights: 1");
  await device.setConditions({ failsDatabaseReads: true });
  await openHistory(page);
  await expect(getButton(page, "Retry")).toBeVisible();
  await device.setConditions({ failsDatabaseReads: false });
  await getButton(page, "Retry").click();
  await expect(getFlightRow(page, TITLE)).toBeVisible();
});
