import { JSONParser, type ParsedTokenInfo, TokenType } from "@streamparser/json";
import { BackupError } from "@/backup/backupError";
import { CLOSING_BRACE_BYTE, parseElementRun } from "@/backup/elementRun";
import { MAX_NESTING_DEPTH, MAX_RETAINED_CHARACTERS, MAX_STRING_LENGTH } from "@/backup/limits";

export type JsonPath = PropertyKey[];

export interface JsonStreamOptions {
  /** Selectors of array elements, such as "$.notes.*". Each is dropped after `onElement`. */
  elementPaths: string[];
  onElement: (element: unknown, path: JsonPath) => void;
  /** Receives each complete member of the root object, without its dropped elements. */
  onRootMember: (key: string, value: unknown) => void;
}

export interface JsonStream {
  /** Throws a `BackupError` for malformed JSON or an exceeded limit. */
  write: (bytes: Uint8Array) => void;
  /** Throws a `BackupError` unless the root object is closed. */
  end: () => void;
}

/** The longest allowed string, quoted, with every character written as a six-byte escape. */
const MAX_TOKEN_BYTES = MAX_STRING_LENGTH * 6 + 2;

function createStringLengthError(): BackupError {
  return new BackupError("stringTooLong", `A token exceeds ${MAX_STRING_LENGTH} characters`);
}

function measureString(text: string): number {
  if (text.length > MAX_STRING_LENGTH) {
    throw createStringLengthError();
  }
  return text.length;
}

/** Parses one JSON object in bounded memory. */
export function createJsonStream(options: JsonStreamOptions): JsonStream {
  const parser = new JSONParser({ paths: ["$.*", ...options.elementPaths] });
  /** Approximates the parser's memory: one per token, plus the length of each string. */
  let retainedLength = 0;
  /** `retainedLength` before each open object or array. */
  const openLengths: number[] = [];
  let lengthBeforeValue = 0;
  let bytesSinceToken = 0;
  /** The array that the latest element came from. The parser does not count the elements of a run. */
  let cursor = { array: [] as unknown[], arrayPath: [] as JsonPath, nextIndex: 0 };
  let isAfterElement = false;

  function emitElement(element: unknown): void {
    options.onElement(element, [...cursor.arrayPath, cursor.nextIndex]);
    cursor.nextIndex += 1;
  }

  parser.onToken = ({ token, value }: ParsedTokenInfo): void => {
    bytesSinceToken = 0;
    isAfterElement = false;
    if (token === TokenType.COMMA || token === TokenType.COLON) {
      return;
    }
    if (retainedLength === 0 && token !== TokenType.LEFT_BRACE) {
      throw new BackupError("notAnExport", "The root value is not an object");
    }
    lengthBeforeValue = retainedLength;
    retainedLength += 1;
    if (token === TokenType.STRING) {
      retainedLength += measureString(String(value));
    } else if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) {
      if (openLengths.push(lengthBeforeValue) > MAX_NESTING_DEPTH) {
        throw new BackupError("nestingTooDeep", `Nesting exceeds ${MAX_NESTING_DEPTH} levels`);
      }
    } else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) {
      lengthBeforeValue = openLengths.pop() ?? 0;
    }
  };

  parser.onValue = ({ value, key, parent, stack }): void => {
    if (stack.length === 1) {
      options.onRootMember(String(key), value);
    } else if (Array.isArray(parent)) {
      // The parser's `keepStack: false` drops nothing inside a value that is itself selected.
      parent.pop();
      retainedLength = lengthBeforeValue;
      if (parent !== cursor.array) {
        const arrayPath = stack.slice(1).map((entry) => entry.key ?? "");
        cursor = { array: parent, arrayPath, nextIndex: Number(key) };
      }
      emitElement(value);
      isAfterElement = true;
    }
  };

  /** Feeds the parser up to one closing brace at a time, so that a run can follow any element. */
  function parseBytes(bytes: Uint8Array): void {
    let offset = 0;
    while (offset < bytes.length) {
      const endOffset = bytes.indexOf(CLOSING_BRACE_BYTE, offset) + 1 || bytes.length;
      isAfterElement = false;
      parser.write(bytes.subarray(offset, endOffset));
      offset = endOffset;
      const run = isAfterElement ? parseElementRun(bytes.subarray(offset)) : null;
      for (const element of run?.elements ?? []) {
        emitElement(element);
      }
      offset += run?.byteCount ?? 0;
    }
  }

  return {
    write(bytes) {
      bytesSinceToken += bytes.length;
      try {
        parseBytes(bytes);
      } catch (error) {
        throw error instanceof BackupError
          ? error
          : new BackupError("malformedJson", "The file is not UTF-8 JSON", { cause: error });
      }
      if (bytesSinceToken > MAX_TOKEN_BYTES) {
        throw createStringLengthError();
      }
      if (retainedLength > MAX_RETAINED_CHARACTERS) {
        throw new BackupError(
          "recordTooLarge",
          `A record exceeds ${MAX_RETAINED_CHARACTERS} characters`
        );
      }
    },
    end() {
      if (!parser.isEnded) {
        throw new BackupError("truncated", `The file ends at depth ${openLengths.length}`);
      }
    },
  };
}
