import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { expectReadout, getButton, startRecording } from "./support/recording";

const CSV_HEADER = "timestamp_ms,latitude,longitude,altitude_m,speed_mps,heading_deg,accuracy_m";

function createCsvFile(rows: string[]) {
  const buffer = Buffer.from([CSV_HEADER, ...rows].join("\n"));
  return { name: "track.csv", mimeType: "text/csv", buffer };
}

test.beforeEach(async ({ app, page }) => {
  await app.launch();
  await startRecording(page);
  await getButton(page, "Dev panel").click();
});

test("a chosen CSV plays into the recording", async ({ page }) => {
  await page
    .getByLabel("Replay CSV")
    .setInputFiles(
      createCsvFile(["1800000000000,50,8,9000,200,0,5", "1800000001000,50.0018,8,9000,200,0,5"])
    );
  await page.getByLabel("Replay speed").selectOption("×600");

  await expectReadout(page, "Ground speed", "720 km/h");
});

test("a malformed CSV is reported with its name", async ({ page }) => {
  await page.getByLabel("Replay CSV").setInputFiles(createCsvFile(["soon,50,8,9000,200,0,5"]));

  await expect(page.getByRole("alert")).toContainText("track.csv");
});
