// The browser build needs no Node globals, so the dev panel can use this module too.
import { CsvError, parse } from "csv-parse/browser/esm/sync";
import type { Fix } from "@/types/telemetry";

const REQUIRED_COLUMNS = [
  "timestamp_ms",
  "latitude",
  "longitude",
  "altitude_m",
  "speed_mps",
  "heading_deg",
  "accuracy_m",
] as const;
const COLUMNS = [...REQUIRED_COLUMNS, "received_ms"] as const;
type Column = (typeof COLUMNS)[number];

/** An empty `accuracy_m` means that the source has no such field. */
const DEFAULT_ACCURACY_M = 10;
/** In 1973. Any time in epoch seconds is smaller. */
const MIN_EPOCH_MS = 1e11;
const MAX_QUOTED_LENGTH = 100;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
/** Excludes exponents, with which a spreadsheet rounds a timestamp to a few digits. */
const TIMESTAMP_PATTERN = /^-?\d{1,15}(\.\d+)?$/;

interface Row {
  cells: string[];
  lineNumber: number;
}

function createError(fileName: string, line: unknown, column: unknown, reason: string): Error {
  return new Error(`${fileName}: line ${line}, column ${column}: ${reason}`);
}

function parseRows(text: string, fileName: string): Row[] {
  const rows: Row[] = [];
  try {
    parse(text, {
      bom: true,
      trim: true,
      record_delimiter: ["\r\n", "\n", "\r"],
      relax_column_count: true,
      skip_records_with_empty_values: true,
      on_record(cells, { lines }) {
        rows.push({ cells, lineNumber: lines });
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError
      ? createError(fileName, error.lines, Number(error.column) + 1, error.message)
      : error;
  }
  return rows;
}

function parseHeader({ cells, lineNumber }: Row, fileName: string): string[] {
  const names = cells.map((cell) => cell.toLowerCase());
  const missingColumn = REQUIRED_COLUMNS.find((column) => !names.includes(column));
  if (missingColumn) {
    const reason = `expected the header "${REQUIRED_COLUMNS.join(",")}", received "${cells.join(",").slice(0, MAX_QUOTED_LENGTH)}"`;
    throw createError(fileName, lineNumber, missingColumn, reason);
  }
  const repeatedColumn = COLUMNS.find((name) => names.indexOf(name) !== names.lastIndexOf(name));
  if (repeatedColumn) {
    throw createError(fileName, lineNumber, repeatedColumn, "repeated in the header");
  }
  return names;
}

function parseFix(row: Row, header: string[], greatestTimestampMs: number, fileName: string): Fix {
  const { cells, lineNumber } = row;
  if (cells.length !== header.length) {
    const column = header[cells.length] ?? header.length + 1;
    const reason = `expected ${header.length} cells, received ${cells.length}`;
    throw createError(fileName, lineNumber, column, reason);
  }

  function readNumber(column: Column): number | null {
    const cell = cells[header.indexOf(column)] ?? "";
    if (cell === "") {
      return null;
    }
    const isTimestamp = column === "timestamp_ms" || column === "received_ms";
    const pattern = isTimestamp ? TIMESTAMP_PATTERN : DECIMAL_PATTERN;
    if (!(pattern.test(cell) && Number.isFinite(Number(cell)))) {
      const expected = isTimestamp ? "epoch milliseconds in plain digits" : "a decimal number";
      throw createError(fileName, lineNumber, column, `expected ${expected}, received "${cell}"`);
    }
    return Number(cell);
  }

  const fixTimeMs = readNumber("timestamp_ms");
  if (fixTimeMs === null) {
    throw createError(
      fileName,
      lineNumber,
      "timestamp_ms",
      "expected a time, received an empty cell"
    );
  }
  return {
    fixTimeMs,
    receivedMs: readNumber("received_ms") ?? Math.max(greatestTimestampMs, fixTimeMs),
    // A fix without a position is stored as rejected.
    latitudeDeg: readNumber("latitude") ?? Number.NaN,
    longitudeDeg: readNumber("longitude") ?? Number.NaN,
    altitudeM: readNumber("altitude_m"),
    mslAltitudeM: null,
    speedMps: readNumber("speed_mps"),
    headingDeg: readNumber("heading_deg"),
    accuracyM: readNumber("accuracy_m") ?? DEFAULT_ACCURACY_M,
  };
}

/** Returns at least one fix, or throws an error that names `fileName`, the line and the column. */
export function parseTrackCsv(text: string, fileName: string): Fix[] {
  const [headerRow = { cells: [], lineNumber: 1 }, ...rows] = parseRows(text, fileName);
  const header = parseHeader(headerRow, fileName);
  const [firstRow] = rows;
  if (!firstRow) {
    throw createError(fileName, headerRow.lineNumber + 1, 1, "expected a row after the header");
  }
  let greatestTimestampMs = Number.NEGATIVE_INFINITY;
  const fixes = rows.map((row) => {
    const fix = parseFix(row, header, greatestTimestampMs, fileName);
    greatestTimestampMs = Math.max(greatestTimestampMs, fix.fixTimeMs);
    return fix;
  });
  if (greatestTimestampMs < MIN_EPOCH_MS) {
    const reason = `expected epoch milliseconds, but the greatest value is ${greatestTimestampMs}; multiply epoch seconds by 1000`;
    throw createError(fileName, firstRow.lineNumber, "timestamp_ms", reason);
  }
  return fixes;
}
