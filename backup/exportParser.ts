import type { z } from "zod";
import { BackupError, createFieldError } from "@/backup/backupError";
import {
  type FlightRecord,
  fromExportedFlight,
  fromExportedNote,
  fromExportedPoint,
} from "@/backup/exportMapping";
import {
  flightSchema,
  noteSchema,
  pointSchema,
  rootSchema,
  SCHEMA_VERSION,
} from "@/backup/exportSchema";
import { createJsonStream, type JsonPath } from "@/backup/jsonStream";
import type { Note } from "@/types/note";
import type { TrackPoint } from "@/types/telemetry";

/** A flight follows all of its points. */
export type ExportRecord =
  | { kind: "points"; points: TrackPoint[] }
  | { kind: "flight"; record: FlightRecord; path: JsonPath; lastPointMs: number | null }
  | { kind: "note"; note: Note };

/** Both functions throw a `BackupError` that names why the file is refused. */
export interface ExportParser {
  /** Returns the valid records that `bytes` completes, in file order. */
  write: (bytes: Uint8Array) => ExportRecord[];
  /** Returns the unvalidated settings. */
  end: () => { settings: unknown };
}

const ELEMENT_PATHS = ["$.flights.*.points.*", "$.flights.*", "$.notes.*"];
const POINT_PATH_LENGTH = 4;

/** How far past an invalid record to look for a `schemaVersion` that would explain it. */
const VERSION_LOOKAHEAD_BYTES = 1_000_000;

function parseValue<Output>(schema: z.ZodType<Output>, value: unknown, path: JsonPath): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw createFieldError([...path, ...(issue?.path ?? [])], issue?.message ?? "Invalid value");
  }
  return result.data;
}

/** Validates an export as its bytes arrive, whatever the order of its keys. */
export function createExportParser(): ExportParser {
  const root = new Map<string, unknown>();
  let records: ExportRecord[] = [];
  let lastPointMs: number | null = null;
  let hasValidRecord = false;
  let recordError: unknown = null;
  let lookaheadBytes = 0;

  function addPoint(element: unknown, path: JsonPath): void {
    const point = fromExportedPoint(parseValue(pointSchema, element, path));
    if (lastPointMs !== null && point.timeMs < lastPointMs) {
      throw createFieldError([...path, "t"], "Earlier than the previous point");
    }
    lastPointMs = point.timeMs;
    const lastRecord = records.at(-1);
    if (lastRecord?.kind === "points") {
      lastRecord.points.push(point);
    } else {
      records.push({ kind: "points", points: [point] });
    }
  }

  function addRecord(element: unknown, path: JsonPath): void {
    if (path.length === POINT_PATH_LENGTH) {
      addPoint(element, path);
    } else if (path[0] === "flights") {
      const record = fromExportedFlight(parseValue(flightSchema, element, path));
      records.push({ kind: "flight", record, path, lastPointMs });
      lastPointMs = null;
    } else {
      records.push({ kind: "note", note: fromExportedNote(parseValue(noteSchema, element, path)) });
    }
  }

  const stream = createJsonStream({
    elementPaths: ELEMENT_PATHS,
    onRootMember: (key, value) => root.set(key, value),
    onElement(element, path) {
      // Marks the member as present before its array closes.
      root.set(String(path[0]), []);
      if (recordError === null) {
        try {
          addRecord(element, path);
          hasValidRecord = true;
        } catch (error) {
          recordError = error;
        }
      }
    },
  });

  /** Other formats have a `schemaVersion` too, so it identifies an export only beside our members. */
  function isExport(): boolean {
    const hasOwnMember = root.has("flights") || root.has("settings");
    return hasValidRecord || (root.has("schemaVersion") && hasOwnMember);
  }

  function assertSupportedVersion(): void {
    const version = root.get("schemaVersion");
    if (isExport() && typeof version === "number" && version > SCHEMA_VERSION) {
      throw new BackupError("newerVersion", `schemaVersion ${version} exceeds ${SCHEMA_VERSION}`);
    }
  }

  /** A newer or foreign file fails in many ways, and its origin is the more useful cause. */
  function throwRootCause(error: unknown): never {
    assertSupportedVersion();
    if (!isExport()) {
      throw new BackupError("notAnExport", "The file has no export members", { cause: error });
    }
    throw recordError ?? error;
  }

  return {
    write(bytes) {
      records = [];
      try {
        stream.write(bytes);
      } catch (error) {
        throwRootCause(error);
      }
      assertSupportedVersion();
      if (recordError !== null) {
        lookaheadBytes += bytes.length;
        if (root.has("schemaVersion") || lookaheadBytes > VERSION_LOOKAHEAD_BYTES) {
          throwRootCause(recordError);
        }
      }
      return records;
    },
    end() {
      if (recordError !== null) {
        throwRootCause(recordError);
      }
      try {
        stream.end();
        return { settings: parseValue(rootSchema, Object.fromEntries(root), []).settings };
      } catch (error) {
        return throwRootCause(error);
      }
    },
  };
}
