import { posix } from "node:path";

/** An in-memory `expo-file-system`. Only files are stored; a directory exists while it has one. */
export const storedFiles = new Map<string, Buffer>();
export const openHandles = new Set();

export const FileMode = { ReadOnly: "r", ReadWrite: "rw", WriteOnly: "w" };

class Entry {
  uri: string;

  constructor(...segments) {
    this.uri = new URL(segments.map((segment) => segment.uri ?? segment).join("/")).href;
  }

  get name() {
    return posix.basename(decodeURIComponent(this.uri));
  }
}

export class File extends Entry {
  static pickFileAsync = jest.fn();

  create() {
    storedFiles.set(this.uri, Buffer.alloc(0));
  }

  delete() {
    storedFiles.delete(this.uri);
  }

  write(content, { encoding }) {
    storedFiles.set(this.uri, Buffer.from(content, encoding));
    return Promise.resolve();
  }

  /** Follows FileSystemFileHandle.kt for a content:// URI, the stricter of the two platforms. */
  open(mode = FileMode.ReadOnly) {
    if (mode === FileMode.ReadWrite) {
      throw new Error("A content URI does not support the mode rw");
    }
    const { uri } = this;
    const handle = {
      offset: 0,
      size: storedFiles.get(uri).length,
      close: () => openHandles.delete(handle),
      readBytes(length) {
        const bytes = storedFiles.get(uri).subarray(handle.offset, handle.offset + length);
        handle.offset += bytes.length;
        return Promise.resolve(bytes);
      },
      writeBytes(bytes) {
        if (mode !== FileMode.WriteOnly) {
          return Promise.reject(new Error("Cannot write. File opened in read-only mode."));
        }
        storedFiles.set(uri, Buffer.concat([storedFiles.get(uri), bytes]));
        return Promise.resolve();
      },
    };
    openHandles.add(handle);
    return handle;
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  get descendantUris() {
    return [...storedFiles.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.descendantUris.length > 0;
  }

  /** A document provider returns an opaque URI that contains neither the directory nor the name. */
  createFile() {
    const file = new File("content://documents/document/msf%3A41");
    file.create();
    return file;
  }

  delete() {
    for (const uri of this.descendantUris) {
      storedFiles.delete(uri);
    }
  }

  list() {
    const names = this.descendantUris.map((uri) => uri.slice(this.uri.length).split("/")[1]);
    return [...new Set(names)].map((name) => new Directory(this, name));
  }
}

export const Paths = {
  cache: new Directory("file:///app/Library/Caches"),
  document: new Directory("file:///app/Documents"),
};
