import { Directory, File, type FileHandle, FileMode } from "expo-file-system";
import { logFailure } from "@/services/device/logFailure";
import { deletePickedCopies, deleteShareImages } from "@/services/device/temporaryFiles";
import type { FileService, ReadableFile, WritableFile } from "@/services/files";

// The first is Android's code, the second is iOS's.
const PICKER_CANCEL_CODES: unknown[] = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

/** Turns the outcome of a synchronous file call, a thrown error included, into a promise. */
function runAsync(action: () => void): Promise<void> {
  return Promise.resolve().then(action);
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && "code" in error && PICKER_CANCEL_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

function openForWriting(file: File): FileHandle {
  try {
    // A content:// file opens read-only by default and rejects FileMode.ReadWrite.
    return file.open(FileMode.WriteOnly);
  } catch (error) {
    file.delete();
    throw error;
  }
}

async function createInPickedDirectory(
  name: string,
  mimeType: string
): Promise<WritableFile | null> {
  const directory = await pickDirectory();
  if (!directory) {
    return null;
  }
  // A content:// URI is opaque: only the provider can name a child of the directory.
  const file = directory.createFile(name, mimeType);
  const handle = openForWriting(file);
  return {
    name,
    write: (bytes) => handle.writeBytes(bytes),
    close: () => runAsync(() => handle.close()),
    discard: () => runAsync(() => handle.close()).finally(() => file.delete()),
  };
}

async function openPickedFile(): Promise<ReadableFile | null> {
  // Document providers disagree on the MIME type of a JSON file, so the picker filters nothing.
  const { result: file } = await File.pickFileAsync({ mimeTypes: ["*/*"] });
  if (!file) {
    return null;
  }
  const handle = file.open(FileMode.ReadOnly);
  return {
    name: file.name,
    sizeBytes: handle.size ?? file.size,
    read(offset, maxByteCount) {
      handle.offset = offset;
      return handle.readBytes(maxByteCount);
    },
    close: async () => {
      handle.close();
      // A leftover copy must not fail a restore that has read the whole file.
      await runAsync(deletePickedCopies).catch(logFailure("deletePickedCopies"));
    },
  };
}

export const deviceFiles: FileService = {
  createInPickedDirectory,
  openPickedFile,
  deleteTemporaryFiles: () => runAsync(deleteShareImages).finally(deletePickedCopies),
};
