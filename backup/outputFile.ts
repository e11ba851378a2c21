import type { WritableFile } from "@/services/files";

const encoder = new TextEncoder();

export function encodeText(text: string): Uint8Array {
  return encoder.encode(text);
}

/** Closes `file` once `writeContent` resolves, and deletes it if anything fails. */
export async function writeOrDiscard<Result>(
  file: WritableFile,
  writeContent: () => Promise<Result>
): Promise<Result> {
  try {
    const result = await writeContent();
    await file.close();
    return result;
  } catch (error) {
    await file.discard();
    throw error;
  }
}
