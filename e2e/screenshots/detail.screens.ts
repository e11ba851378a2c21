import { expect, type Page } from "@playwright/test";
import { generateFlight } from "@/dev/flights/generateFlight";
import { interpolatePosition } from "@/telemetry/geodesy";
import { test } from "../support/fixtures";
import { createFlightFixes, DEPARTURE_MS, ROUTE } from "../support/flights";
import { getButton } from "../support/recording";
import { captureScreen } from "./capture";

const MOMENTS = [
  { elapsedS: 2400, label: "Snow on the mountains" },
  { elapsedS: 4600, label: null },
  { elapsedS: 6000, label: "Sunset 🌅 over the sea, with the wing glowing orange for ages" },
];
const LONG_LABELS = {
  originLabel: "Llanfairpwllgwyngyll International 🛫 T2",
  destinationLabel: "مطار الملك عبد العزيز الدولي",
};

/** Moves a generated flight onto a great circle that passes next to the North Pole. */
function createPolarFixes() {
  const helsinki = { latitudeDeg: 60.3, longitudeDeg: 25 };
  const anchorage = { latitudeDeg: 61.2, longitudeDeg: -150 };
  const fixes = createFlightFixes(480).filter((_fix, index) => index % 3 === 0);
  return fixes.map((fix, index) => ({
    ...fix,
    ...interpolatePosition(helsinki, anchorage, index / fixes.length),
  }));
}

function scrollToHeading(page: Page, name: string) {
  return () =>
    page
      .getByRole("heading", { name })
      .evaluate((heading) =>
        heading.scrollIntoView({ container: "nearest" } as ScrollIntoViewOptions)
      );
}

test("detail full", async ({ app, device, page }) => {
  await app.launch();
  await device.setNowMs(DEPARTURE_MS);
  const { origin, destination, fixes } = generateFlight({
    seed: 3,
    startMs: 0,
    durationS: 9000,
    fixIntervalS: 10,
    gapCount: 1,
  });
  const labels = { originLabel: origin.city, destinationLabel: destination.city };
  await device.recordFlight({}, []);
  const flightId = await device.recordFlight(labels, fixes, MOMENTS);
  const body = "The wing turned orange for a full ten minutes. Next time, the left side.";
  await device.addNote({ title: "Sunset", body, timing: "during", flightId });
  await app.relaunch(`/flight/${flightId}`);
  await expect(getButton(page, "Add Note")).toBeAttached();

  await captureScreen(page, "detail-top");
  await captureScreen(page, "detail-phases", scrollToHeading(page, "Phases"));
  await captureScreen(page, "detail-dna", scrollToHeading(page, "Flight DNA"));
  for (const [buttonName, screenName] of [
    ["Share", "detail-share"],
    ["Edit labels", "detail-edit-labels"],
    ["Edit Moment", "detail-edit-moment"],
    ["More actions", "detail-menu"],
  ]) {
    await getButton(page, buttonName).click();
    await captureScreen(page, screenName);
    await getButton(page, "Close").click();
  }
  await getButton(page, "Edit Moment").click();
  await getButton(page, "Delete moment").click();
  await captureScreen(page, "detail-delete-moment");
});

const TRACKS = {
  polar: [{ originLabel: "Helsinki", destinationLabel: "Anchorage" }, createPolarFixes],
  "long-labels": [LONG_LABELS, () => createFlightFixes()],
  "taxi-only": [{}, () => createFlightFixes().slice(0, 30)],
  "one-point": [{}, () => createFlightFixes().slice(0, 1)],
  "no-points": [{}, () => []],
} as const;

for (const [name, [labels, createFixes]] of Object.entries(TRACKS)) {
  test(`detail ${name}`, async ({ app, device, page }) => {
    await app.launch();
    const flightId = await device.recordFlight(labels, [...createFixes()]);
    await app.relaunch(`/flight/${flightId}`);
    await expect(getButton(page, "Add Note")).toBeAttached();
    await captureScreen(page, `detail-${name}`);
  });
}

test("detail not found", async ({ app, page }) => {
  await app.launch({ path: "/flight/no-such-flight" });
  await expect(getButton(page, "Go to History")).toBeVisible();
  await captureScreen(page, "detail-not-found");
});

for (const [name, conditions] of Object.entries({
  loading: { databaseReadDelayMs: 120_000 },
  error: { failsDatabaseReads: true },
})) {
  test(`detail ${name}`, async ({ app, device, page }) => {
    await app.launch({ path: "/history" });
    await device.recordFlight(ROUTE, []);
    const row = page.getByRole("button", { name: /^Barcelona/ });
    await expect(row).toBeVisible();
    await device.setConditions(conditions);
    await row.click();
    await captureScreen(page, `detail-${name}`);
  });
}
