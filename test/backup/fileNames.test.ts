import { buildExportFileName, buildGpxFileName } from "@/backup/fileNames";
import { buildFlight } from "@/test/database/builders";

const NOW_MS = Date.UTC(2027, 0, 9, 23, 5, 42);

describe("file names", () => {
  test("an export is named after the local time", () => {
    expect(buildExportFileName(NOW_MS, 60)).toBe("wingtrace-2027-01-10-000542.json");
  });

  test("a GPX name keeps only the words of the labels", () => {
    const flight = buildFlight({
      originLabel: "../São Paulo: GRU",
      destinationLabel: '東京 <"✈">',
    });

    expect(buildGpxFileName(flight, NOW_MS, 0)).toBe(
      "wingtrace-São-Paulo-GRU-東京-2027-01-09-230542.gpx"
    );
  });

  test("a GPX name fits in 255 bytes", () => {
    const label = "𠀀".repeat(40);
    const flight = buildFlight({ originLabel: label, destinationLabel: label });

    expect(Buffer.byteLength(buildGpxFileName(flight, NOW_MS, 0))).toBeLessThan(255);
  });
});
