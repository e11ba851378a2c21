import { addMinutes } from "date-fns/addMinutes";
import type { FlightReference } from "@/types/flight";

const NON_WORD_PATTERN = /[^\p{L}\p{M}\p{N}]+/u;
/** At four bytes each, two labels stay within the 255 bytes that file systems allow a name. */
const MAX_LABEL_CODE_POINTS = 20;

/** Returns the wall clock as "2027-01-09-100542". */
function formatTimestamp(timeMs: number, utcOffsetMin: number): string {
  const isoTime = addMinutes(timeMs, utcOffsetMin).toISOString();
  return `${isoTime.slice(0, 10)}-${isoTime.slice(11, 19).replaceAll(":", "")}`;
}

function listWords(label: string | null): string[] {
  const shortLabel = [...(label ?? "")].slice(0, MAX_LABEL_CODE_POINTS).join("");
  return shortLabel.split(NON_WORD_PATTERN).filter(Boolean);
}

export function buildExportFileName(nowMs: number, utcOffsetMin: number): string {
  return `wingtrace-${formatTimestamp(nowMs, utcOffsetMin)}.json`;
}

/** Ends in the time of the export, because iOS refuses to create a file whose name exists. */
export function buildGpxFileName(
  flight: FlightReference,
  nowMs: number,
  utcOffsetMin: number
): string {
  const words = [...listWords(flight.originLabel), ...listWords(flight.destinationLabel)];
  return `${["wingtrace", ...words, formatTimestamp(nowMs, utcOffsetMin)].join("-")}.gpx`;
}
