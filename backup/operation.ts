import { BackupError } from "@/backup/backupError";
import type { ProgressListener } from "@/types/common";

export interface OperationOptions {
  signal?: AbortSignal;
  onProgress?: ProgressListener;
}

export function throwIfCancelled(signal?: AbortSignal): void {
  if (signal?.aborted) {
    throw new BackupError("cancelled", "The operation's signal is aborted");
  }
}

/** Called between two steps of a long operation. Throws "cancelled" once `signal` is aborted. */
export function reportProgress(
  { signal, onProgress }: OperationOptions,
  doneCount: number,
  totalCount: number
): void {
  throwIfCancelled(signal);
  onProgress?.(Math.min(1, doneCount / Math.max(1, totalCount)));
}
