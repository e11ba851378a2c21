import { z } from "zod";

export type BackupErrorCode =
  | "cancelled"
  | "fileTooLarge"
  | "notAnExport"
  | "newerVersion"
  | "truncated"
  | "malformedJson"
  | "invalidField"
  | "nestingTooDeep"
  | "stringTooLong"
  | "recordTooLarge";

interface BackupErrorOptions extends ErrorOptions {
  fieldPath?: string;
}

/** An expected reason for which an export or a restore stops. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;
  /** Set for "invalidField", as in `flights[2].points[40].lat`. */
  readonly fieldPath: string | undefined;

  constructor(code: BackupErrorCode, message: string, options: BackupErrorOptions = {}) {
    super(message, options);
    this.name = "BackupError";
    this.code = code;
    this.fieldPath = options.fieldPath;
  }
}

export function createFieldError(path: readonly PropertyKey[], reason: string): BackupError {
  const fieldPath = z.core.toDotPath(path);
  return new BackupError("invalidField", `${fieldPath}: ${reason}`, { fieldPath });
}
