import { parseTrackCsv } from "@/dev/replay/parseTrackCsv";

const HEADER = "timestamp_ms,latitude,longitude,altitude_m,speed_mps,heading_deg,accuracy_m";
const ROW = "1780000005000,48.5,-2.25,310.5,72,184,6";

function parseLines(...lines) {
  return parseTrackCsv(lines.join("\n"), "track.csv");
}

test("reads each column", () => {
  expect(parseLines(`${HEADER},received_ms`, `${ROW},1780000005200`)).toEqual([
    {
      fixTimeMs: 1_780_000_005_000,
      receivedMs: 1_780_000_005_200,
      latitudeDeg: 48.5,
      longitudeDeg: -2.25,
      altitudeM: 310.5,
      mslAltitudeM: null,
      speedMps: 72,
      headingDeg: 184,
      accuracyM: 6,
    },
  ]);
});

test("reads an empty cell as missing, and an empty accuracy as 10 m", () => {
  const [fix] = parseLines(HEADER, "1780000005000,48.5,-2.25,,,,");
  expect(fix).toMatchObject({ altitudeM: null, speedMps: null, headingDeg: null, accuracyM: 10 });
});

test("reads an empty coordinate as NaN, which the engine rejects", () => {
  expect(parseLines(HEADER, "1780000005000,,2,,,,")[0].latitudeDeg).toBeNaN();
});

test("defaults the arrival to the greatest timestamp so far", () => {
  const fixes = parseLines(HEADER, ROW, "1780000003000,48,2,,,,", "1780000006000,48,2,,,,");
  expect(fixes.map((fix) => fix.receivedMs)).toEqual([
    1_780_000_005_000, 1_780_000_005_000, 1_780_000_006_000,
  ]);
});

test("reads a file as a spreadsheet saves it", () => {
  const text = `\uFEFF${HEADER}\r\n${ROW}\r\n,,,,,,\r\n`;
  expect(parseTrackCsv(text, "track.csv")).toEqual(parseLines(HEADER, ROW));
});

test.each([
  ["an empty file", [""], "line 1, column timestamp_ms"],
  ["a missing column", [HEADER.replace("latitude", "lat"), ROW], "line 1, column latitude"],
  ["a repeated column", [`${HEADER},latitude`, `${ROW},1`], "line 1, column latitude"],
  ["a header without rows", [HEADER], "line 2, column 1"],
  [
    "text for a number",
    [HEADER, ROW, "", "1780000006000,48,2,high,,,"],
    "line 4, column altitude_m",
  ],
  ["a hexadecimal number", [HEADER, "1780000006000,0x10,2,,,,"], "line 2, column latitude"],
  ["a rounded timestamp", [HEADER, "1.7E+12,48,2,,,,"], "line 2, column timestamp_ms"],
  ["epoch seconds", [HEADER, "1780000005,48,2,,,,"], "line 2, column timestamp_ms"],
  ["an empty timestamp", [HEADER, ",48,2,,,,"], "line 2, column timestamp_ms"],
  ["a short row", [HEADER, "1780000006000,48,2"], "line 2, column altitude_m"],
  ["a stray quote", [HEADER, '6000,4"8,2,,,,'], "line 2, column 2"],
])("names the file, line and column of %s", (_description, lines, expectedLocation) => {
  expect(() => parseLines(...lines)).toThrow(`track.csv: ${expectedLocation}:`);
});
