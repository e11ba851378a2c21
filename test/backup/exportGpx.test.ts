import { gpx } from "@tmcw/togeojson";
import { DOMParser, onWarningStopParsing } from "@xmldom/xmldom";
import { exportGpx } from "@/backup/exportGpx";
import { buildPoints, createDatabase, createMemoryFile, storeFlight } from "@/test/backup/support";
import { buildMoment, buildPoint } from "@/test/database/builders";

const MARKUP_LABEL = 'A&B <"x">';

async function exportFlight(flight, title = "Oslo → Rome") {
  const database = createDatabase();
  await storeFlight(database, flight);
  const file = createMemoryFile();
  await exportGpx(database, { flightId: "flight", title }, file);
  const text = file.getText();
  const xml = new DOMParser({ onError: onWarningStopParsing }).parseFromString(text, "text/xml");
  const { features } = gpx(xml);
  return {
    text,
    root: xml.documentElement,
    track: features.find(({ geometry }) => geometry.type !== "Point"),
    waypoints: features.filter(({ geometry }) => geometry.type === "Point"),
  };
}

describe("exportGpx", () => {
  test("writes a GPX 1.1 document for a flight without points", async () => {
    const { root } = await exportFlight({});

    expect(root.namespaceURI).toBe("http://www.topografix.com/GPX/1/1");
    expect(root.getAttribute("version")).toBe("1.1");
  });

  test("round-trips markup in the title and in a moment's label", async () => {
    const moments = [buildMoment({ label: MARKUP_LABEL })];

    const { track, waypoints } = await exportFlight(
      { points: buildPoints(2), moments },
      MARKUP_LABEL
    );

    expect(track.properties.name).toBe(MARKUP_LABEL);
    expect(waypoints[0].properties.name).toBe(MARKUP_LABEL);
  });

  test("drops control characters, which XML cannot hold, and keeps emoji", async () => {
    const { waypoints } = await exportFlight({ moments: [buildMoment({ label: "A\u0001B 😀" })] });

    expect(waypoints[0].properties.name).toBe("AB 😀");
  });

  test("writes each accepted point with its time and sea-level altitude", async () => {
    const points = [
      buildPoint(0),
      buildPoint(1, { isAccepted: false }),
      buildPoint(2, { mslAltitudeM: null }),
    ];

    const { track } = await exportFlight({ points });

    expect(track.geometry.coordinates).toEqual([
      [-11.100_361_2, 60.193_917_5, 10_630.5],
      [-11.100_361_2, 60.193_917_5, 10_668.25],
    ]);
    expect(track.properties.coordinateProperties.times).toEqual([
      "2026-06-01T08:00:00.000Z",
      "2026-06-01T08:00:02.000Z",
    ]);
  });

  test("starts a segment after each loss of signal, and none at a page boundary", async () => {
    const points = [...buildPoints(1500), buildPoint(1531), buildPoint(1561)];

    const { track } = await exportFlight({ points });

    expect(track.geometry.coordinates.map((segment) => segment.length)).toEqual([1500, 2]);
  });

  test("makes a waypoint only of a moment that has a position", async () => {
    const moments = [buildMoment(), buildMoment({ id: "unplaced", position: null })];

    const { waypoints } = await exportFlight({ moments });

    expect(waypoints.map(({ geometry }) => geometry.coordinates)).toEqual([[9.8, 46.5]]);
  });

  test("writes coordinates as plain decimals within the schema's range", async () => {
    const { text } = await exportFlight({
      points: [buildPoint(0, { latitudeDeg: 1e-7, longitudeDeg: 180 })],
    });

    expect(text).toContain('<trkpt lat="0.0000001" lon="-180.0000000">');
  });

  test("discards the file when the flight is gone", async () => {
    const file = createMemoryFile();

    const result = exportGpx(createDatabase(), { flightId: "deleted", title: "" }, file);

    await expect(result).rejects.toThrow("does not exist");
    expect(file.getState()).toBe("discarded");
  });
});
