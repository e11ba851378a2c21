import { BackupError } from "@/backup/backupError";
import { MAX_FILE_BYTES, MAX_NESTING_DEPTH, MAX_STRING_LENGTH } from "@/backup/limits";
import { ActiveFlightError } from "@/database/backupRepository";
import { translate } from "@/i18n/translate";

const LIMIT_VALUES = {
  maxGigabytes: MAX_FILE_BYTES / 1e9,
  maxDepth: MAX_NESTING_DEPTH,
  maxLength: MAX_STRING_LENGTH,
};

/** Null when the user cancelled, which needs no message. */
export function getExportFailureMessage(error: unknown): string | null {
  if (!(error instanceof BackupError)) {
    return translate("backup.export.failed");
  }
  return error.code === "cancelled" ? null : translate("backup.export.tooLarge", LIMIT_VALUES);
}

/** Null when the user cancelled, which needs no message. */
export function getRestoreFailureMessage(error: unknown): string | null {
  if (error instanceof ActiveFlightError) {
    return translate("backup.activeFlight.restoreMessage");
  }
  if (!(error instanceof BackupError)) {
    return translate("backup.restore.causes.unknown");
  }
  if (error.code === "cancelled") {
    return null;
  }
  const values = { ...LIMIT_VALUES, fieldPath: error.fieldPath ?? "" };
  return translate(`backup.restore.causes.${error.code}`, values);
}
