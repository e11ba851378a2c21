import { BackupError } from "@/backup/backupError";
import { createExportParser, type ExportRecord } from "@/backup/exportParser";
import { lacksClosingBrace } from "@/backup/fileTail";
import { MAX_FILE_BYTES } from "@/backup/limits";
import { type OperationOptions, reportProgress } from "@/backup/operation";
import { type FlightMergeOutcome, restoreFlight } from "@/backup/restoreFlight";
import type {
  BackupRepository,
  NoteMergeOutcome,
  RestoreTransaction,
} from "@/database/backupRepository";
import type { ReadableFile } from "@/services/files";
import type { Settings } from "@/types/settings";
import { parseSettings } from "@/utils/settingsSchema";

/** Parsing a chunk blocks the JS thread, so its size bounds the delay of a tap on Cancel. */
const CHUNK_BYTES = 64 * 1024;

interface MergeCounts {
  flightCounts: Record<FlightMergeOutcome, number>;
  noteCounts: Record<NoteMergeOutcome, number>;
}

export interface RestoreSummary extends MergeCounts {
  /** The settings that the caller is to store, or null when the current ones remain. */
  settings: Settings | null;
}

async function applyRecord(
  transaction: RestoreTransaction,
  record: ExportRecord,
  counts: MergeCounts,
  signal?: AbortSignal
): Promise<void> {
  if (record.kind === "points") {
    await transaction.stagePoints(record.points);
  } else if (record.kind === "flight") {
    const outcome = await restoreFlight(transaction, record, signal);
    counts.flightCounts[outcome] += 1;
  } else {
    const outcome = await transaction.mergeNote(record.note);
    counts.noteCounts[outcome] += 1;
  }
}

/** Null when the file changes no setting. Accepting the disclaimer is never taken from a file. */
function mergeSettings(fileSettings: unknown, currentSettings: Settings): Settings | null {
  const { disclaimerAccepted } = currentSettings;
  const settings = { ...parseSettings(fileSettings, currentSettings), disclaimerAccepted };
  const keys = Object.keys(settings) as (keyof Settings)[];
  return keys.some((key) => settings[key] !== currentSettings[key]) ? settings : null;
}

async function mergeFile(
  transaction: RestoreTransaction,
  currentSettings: Settings,
  file: ReadableFile,
  options: OperationOptions
): Promise<RestoreSummary> {
  const parser = createExportParser();
  const counts: MergeCounts = {
    flightCounts: { added: 0, extended: 0, kept: 0 },
    noteCounts: { added: 0, updated: 0, kept: 0 },
  };
  let readByteCount = 0;
  const isTruncated = await lacksClosingBrace(file);
  let bytes = await file.read(0, CHUNK_BYTES);
  while (bytes.length > 0) {
    readByteCount += bytes.length;
    // A document provider can report no size, or a wrong one.
    if (Math.max(file.sizeBytes, readByteCount) > MAX_FILE_BYTES) {
      throw new BackupError("fileTooLarge", `${file.name} exceeds ${MAX_FILE_BYTES} bytes`);
    }
    for (const record of parser.write(bytes)) {
      await applyRecord(transaction, record, counts, options.signal);
    }
    reportProgress(options, readByteCount, file.sizeBytes);
    // The first chunk of a truncated file is enough for `parser.end` to name the cause.
    bytes = isTruncated ? new Uint8Array() : await file.read(readByteCount, CHUNK_BYTES);
  }
  const { settings } = parser.end();
  // An empty library means a new phone. A phone in use keeps the choices made on it.
  return {
    ...counts,
    settings: transaction.wasLibraryEmpty ? mergeSettings(settings, currentSettings) : null,
  };
}

/** Merges the export in `file` into the library and closes it. A rejection changes nothing. */
export async function restoreLibrary(
  repository: BackupRepository,
  currentSettings: Settings,
  file: ReadableFile,
  options: OperationOptions = {}
): Promise<RestoreSummary> {
  try {
    return await repository.restore((transaction) =>
      mergeFile(transaction, currentSettings, file, options)
    );
  } finally {
    // The outcome is decided by now, and a failed close must not be reported in its place.
    await file.close().catch(() => undefined);
  }
}
