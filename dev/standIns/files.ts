import { useDeviceActivity, useDeviceConditions } from "@/dev/standIns/deviceStore";
import type { FileService, ReadableFile, WritableFile } from "@/services/files";

/** Collects the bytes, and offers them as a browser download on close. */
function createDownloadFile(name: string, mimeType: string): WritableFile {
  const chunks: BlobPart[] = [];
  useDeviceActivity.setState(({ fileNames }) => ({ fileNames: [...fileNames, name] }));
  return {
    name,
    write(bytes) {
      if (useDeviceConditions.getState().failsFileWrites) {
        return Promise.reject(new Error(`No space left on device for ${name}`));
      }
      chunks.push(bytes.slice());
      return Promise.resolve();
    },
    close() {
      const link = document.createElement("a");
      link.href = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
      link.download = name;
      link.click();
      return Promise.resolve();
    },
    discard() {
      useDeviceActivity.setState(({ fileNames }) => ({
        fileNames: fileNames.filter((fileName) => fileName !== name),
      }));
      return Promise.resolve();
    },
  };
}

function openBrowserFile(file: File): ReadableFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    read: async (offset, maxByteCount) =>
      new Uint8Array(await file.slice(offset, offset + maxByteCount).arrayBuffer()),
    close: () => Promise.resolve(),
  };
}

function pickBrowserFile(): Promise<ReadableFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.addEventListener("cancel", () => resolve(null));
    input.addEventListener("change", () => {
      const file = input.files?.[0];
      resolve(file ? openBrowserFile(file) : null);
    });
    input.click();
  });
}

export const files: FileService = {
  createInPickedDirectory: (name, mimeType) =>
    Promise.resolve(
      useDeviceConditions.getState().cancelsFilePicker ? null : createDownloadFile(name, mimeType)
    ),
  openPickedFile: () =>
    useDeviceConditions.getState().cancelsFilePicker ? Promise.resolve(null) : pickBrowserFile(),
  // The browser keeps no temporary copies.
  deleteTemporaryFiles: () => Promise.resolve(),
};
