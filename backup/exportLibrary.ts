import { BackupError } from "@/backup/backupError";
import { toExportedFlight, toExportedNote } from "@/backup/exportMapping";
import { SCHEMA_VERSION } from "@/backup/exportSchema";
import { MAX_FILE_BYTES } from "@/backup/limits";
import { type OperationOptions, reportProgress } from "@/backup/operation";
import { encodeText, writeOrDiscard } from "@/backup/outputFile";
import type { BackupRepository, FlightSnapshot } from "@/database/backupRepository";
import type { WritableFile } from "@/services/files";
import type { Settings } from "@/types/settings";

export const EXPORT_MIME_TYPE = "application/json";

/** A page holds the database queue for some milliseconds and makes under 1 MB of text. */
const POINT_PAGE_SIZE = 5000;
const NOTE_PAGE_SIZE = 100;

export interface ExportSummary {
  flightCount: number;
  noteCount: number;
}

interface ExportContext {
  repository: BackupRepository;
  write: (content: string | Uint8Array) => Promise<void>;
  /** Counts points, flights and notes as one unit of progress each. */
  advanceProgress: (unitCount: number) => void;
}

/** Returns `value` as JSON without its closing brace, so that streamed members can follow. */
function stringifyOpenObject(value: object): string {
  return JSON.stringify(value).slice(0, -1);
}

async function writePoints(
  { repository, write, advanceProgress }: ExportContext,
  { flight, pointCount }: FlightSnapshot
): Promise<void> {
  let hasWrittenPoints = false;
  for (let offset = 0; offset < pointCount; offset += POINT_PAGE_SIZE) {
    const limit = Math.min(POINT_PAGE_SIZE, pointCount - offset);
    const pointsJson = await repository.getPointsJson(flight.id, { offset, limit });
    if (pointsJson) {
      if (hasWrittenPoints) {
        await write(",");
      }
      await write(pointsJson);
      hasWrittenPoints = true;
    }
    advanceProgress(limit);
  }
}

async function writeFlights(context: ExportContext, flightIds: string[]): Promise<number> {
  let flightCount = 0;
  for (const flightId of flightIds) {
    const snapshot = await context.repository.getFlightSnapshot(flightId);
    if (snapshot) {
      const separator = flightCount === 0 ? "" : ",";
      const header = stringifyOpenObject(toExportedFlight(snapshot));
      await context.write(`${separator}\n${header},"points":[`);
      await writePoints(context, snapshot);
      await context.write("]}");
      flightCount += 1;
    }
    context.advanceProgress(1);
  }
  return flightCount;
}

async function writeNotes({ repository, write, advanceProgress }: ExportContext): Promise<number> {
  let noteCount = 0;
  let notes = await repository.listNotes("", NOTE_PAGE_SIZE);
  while (notes.length > 0) {
    const lines = notes.map((note) => `\n${JSON.stringify(toExportedNote(note))}`);
    await write(`${noteCount === 0 ? "" : ","}${lines.join()}`);
    noteCount += notes.length;
    advanceProgress(notes.length);
    notes = await repository.listNotes(notes.at(-1)?.id ?? "", NOTE_PAGE_SIZE);
  }
  return noteCount;
}

/** Writes every flight and note to `file` and closes it. A rejection leaves no file. */
export function exportLibrary(
  repository: BackupRepository,
  settings: Settings,
  file: WritableFile,
  options: OperationOptions = {}
): Promise<ExportSummary> {
  return writeOrDiscard(file, async () => {
    const outline = await repository.getOutline();
    const totalUnitCount = outline.flightIds.length + outline.pointCount + outline.noteCount;
    let doneUnitCount = 0;
    let sizeBytes = 0;
    const context: ExportContext = {
      repository,
      async write(content) {
        const bytes = typeof content === "string" ? encodeText(content) : content;
        sizeBytes += bytes.length;
        // A file that restore refuses would only look like a backup.
        if (sizeBytes > MAX_FILE_BYTES) {
          throw new BackupError("fileTooLarge", `The export exceeds ${MAX_FILE_BYTES} bytes`);
        }
        await file.write(bytes);
      },
      advanceProgress(unitCount) {
        doneUnitCount += unitCount;
        reportProgress(options, doneUnitCount, totalUnitCount);
      },
    };

    const header = stringifyOpenObject({ schemaVersion: SCHEMA_VERSION, settings });
    await context.write(`${header},\n"flights":[`);
    const flightCount = await writeFlights(context, outline.flightIds);
    await context.write('],\n"notes":[');
    const noteCount = await writeNotes(context);
    await context.write("]}\n");
    return { flightCount, noteCount };
  });
}
