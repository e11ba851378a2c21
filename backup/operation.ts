import { BackupError } from "@/backup/backupError";
import type { ProgressListener } from "@/types/common";

export interface OperationOptions {
  signal?: AbortSignal;
  onProgress?: ProgressListener;
}

/** Called between two steps of a long operation. Throws "cancelled" once `signal` is aborted. */
export function reportProgress(
  { signal, onProgress }: OperationOptions,
  doneCount: number,
  totalCount: number
): void {
  if (signal?.aborted) {
    throw new BackupError("cancelled", `Aborted at ${doneCount} of ${totalCount}`);
  }
  onProgress?.(Math.min(1, doneCount / Math.max(1, totalCount)));
}
