import { CLOSING_BRACE_BYTE } from "@/backup/elementRun";
import type { ReadableFile } from "@/services/files";

const TAIL_BYTES = 256;
const WHITE_SPACE_BYTES = [..." \t\r\n"].map((character) => character.charCodeAt(0));

/** True when the last bytes of `file` prove that it holds no complete JSON object. */
export async function lacksClosingBrace(file: ReadableFile): Promise<boolean> {
  if (file.sizeBytes <= TAIL_BYTES) {
    return false;
  }
  const tail = await file.read(file.sizeBytes - TAIL_BYTES, TAIL_BYTES + 1);
  // Any other length means that the document provider reported a wrong size.
  if (tail.length !== TAIL_BYTES) {
    return false;
  }
  const lastByte = [...tail].findLast((byte) => !WHITE_SPACE_BYTES.includes(byte));
  return lastByte !== undefined && lastByte !== CLOSING_BRACE_BYTE;
}
