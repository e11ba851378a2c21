export interface WritableFile {
  name: string;
  write: (bytes: Uint8Array) => Promise<void>;
  close: () => Promise<void>;
  /** Closes and deletes the partial file. */
  discard: () => Promise<void>;
}

export interface ReadableFile {
  name: string;
  sizeBytes: number;
  /** Returns the bytes from `offset`, or an empty array at the end of the file. */
  read: (offset: number, maxByteCount: number) => Promise<Uint8Array>;
  close: () => Promise<void>;
}

export interface FileService {
  /** Creates a file in a directory that the user picks. Null when the user cancels. */
  createInPickedDirectory: (name: string, mimeType: string) => Promise<WritableFile | null>;
  /** Opens a file that the user picks. Null when the user cancels. */
  openPickedFile: () => Promise<ReadableFile | null>;
  /** Deletes share images and copies of picked files. */
  deleteTemporaryFiles: () => Promise<void>;
}
