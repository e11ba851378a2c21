import { MAX_STRING_LENGTH } from "@/backup/limits";

export const CLOSING_BRACE_BYTE = "}".charCodeAt(0);
const CLOSING_BRACKET_BYTE = "]".charCodeAt(0);

const decoder = new TextDecoder("utf-8", { fatal: true });

export interface ElementRun {
  elements: unknown[];
  byteCount: number;
}

/**
 * Parses the flat objects at the start of `bytes`, which must directly follow an array element.
 * One native `JSON.parse` is many times faster than the streaming parser on an interpreter.
 * Returns null when the bytes are anything else, and leaves them to that parser and its limits.
 */
export function parseElementRun(bytes: Uint8Array): ElementRun | null {
  // No string in so few bytes can exceed the limit.
  const head = bytes.subarray(0, MAX_STRING_LENGTH);
  // Without a closing bracket the index is -1, and the search starts at the last byte.
  const byteCount = head.lastIndexOf(CLOSING_BRACE_BYTE, head.indexOf(CLOSING_BRACKET_BYTE)) + 1;
  if (byteCount === 0) {
    return null;
  }
  try {
    const text = decoder.decode(head.subarray(0, byteCount));
    // The text starts with a comma, so null stands for the element before it.
    const elements: unknown[] = JSON.parse(`[null${text}]`).slice(1);
    const isFlat = text.split("{").length - 1 === elements.length;
    return isFlat ? { elements, byteCount } : null;
  } catch {
    return null;
  }
}
