import XmlBuilder from "fast-xml-builder";
import { formatIsoTime } from "@/backup/exportMapping";
import { type OperationOptions, reportProgress } from "@/backup/operation";
import { encodeText, writeOrDiscard } from "@/backup/outputFile";
import type { Database } from "@/database/database";
import type { WritableFile } from "@/services/files";
import { GPS_LOST_MS } from "@/telemetry/thresholds";
import type { Moment, Position } from "@/types/flight";
import type { TrackPoint } from "@/types/telemetry";

export const GPX_MIME_TYPE = "application/gpx+xml";

const PAGE_SIZE = 1000;

const DOCUMENT_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Wingtrace" xmlns="http://www.topografix.com/GPX/1/1">
`;

/** XML 1.0 cannot represent these characters, not even as references. */
const NON_XML_PATTERN = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const xmlBuilder = new XmlBuilder();

function buildNameElement(name: string): string {
  return xmlBuilder.build({ name: name.replace(NON_XML_PATTERN, "") });
}

/** `toFixed` ignores the locale and avoids the exponent, which `xsd:decimal` forbids. */
function buildPositionAttributes({ latitudeDeg, longitudeDeg }: Position): string {
  // GPX longitudes run from -180 up to but excluding 180.
  const wrappedDeg = longitudeDeg === 180 ? -180 : longitudeDeg;
  return `lat="${latitudeDeg.toFixed(7)}" lon="${wrappedDeg.toFixed(7)}"`;
}

/** A waypoint requires a position, so a moment without one yields nothing. */
function buildWaypoint({ position, timeMs, label }: Moment): string {
  if (!position) {
    return "";
  }
  const name = label === null ? "" : buildNameElement(label);
  return `<wpt ${buildPositionAttributes(position)}><time>${formatIsoTime(timeMs)}</time>${name}</wpt>\n`;
}

function buildTrackPoint(point: TrackPoint): string {
  const altitudeM = point.mslAltitudeM ?? point.altitudeM;
  const elevation = altitudeM === null ? "" : `<ele>${altitudeM.toFixed(2)}</ele>`;
  return `<trkpt ${buildPositionAttributes(point)}>${elevation}<time>${formatIsoTime(point.timeMs)}</time></trkpt>\n`;
}

function buildSegmentBoundary(previousTimeMs: number | null, timeMs: number): string {
  if (previousTimeMs === null) {
    return "<trkseg>\n";
  }
  return timeMs - previousTimeMs > GPS_LOST_MS ? "</trkseg>\n<trkseg>\n" : "";
}

/** Writes one flight to `file` as GPX 1.1 and closes it. A rejection leaves no file. */
export function exportGpx(
  database: Database,
  { flightId, title }: { flightId: string; title: string },
  file: WritableFile,
  options: OperationOptions = {}
): Promise<void> {
  const writeText = (text: string): Promise<void> => file.write(encodeText(text));

  return writeOrDiscard(file, async () => {
    const snapshot = await database.backup.getFlightSnapshot(flightId);
    if (!snapshot) {
      throw new Error(`Flight ${flightId} does not exist.`);
    }
    const name = buildNameElement(title);
    const metadata = `<metadata>${name}<time>${formatIsoTime(snapshot.flight.startedAtMs)}</time></metadata>\n`;
    const waypoints = snapshot.moments.map(buildWaypoint).join("");
    await writeText(`${DOCUMENT_START}${metadata}${waypoints}<trk>${name}\n`);

    let previousTimeMs: number | null = null;
    for (let offset = 0; offset < snapshot.pointCount; offset += PAGE_SIZE) {
      const points = await database.recording.listPoints(flightId, { offset, limit: PAGE_SIZE });
      const elements: string[] = [];
      for (const point of points.filter(({ isAccepted }) => isAccepted)) {
        elements.push(buildSegmentBoundary(previousTimeMs, point.timeMs), buildTrackPoint(point));
        previousTimeMs = point.timeMs;
      }
      await writeText(elements.join(""));
      reportProgress(options, offset + points.length, snapshot.pointCount);
    }
    await writeText(`${previousTimeMs === null ? "" : "</trkseg>\n"}</trk>\n</gpx>\n`);
  });
}
