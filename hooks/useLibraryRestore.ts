import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { type RestoreSummary, restoreLibrary } from "@/backup/restoreLibrary";
import { showSaveFailure } from "@/components/ui/toast";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";
import { updateSettings, useSettings } from "@/store/settingsStore";

/** The mutation's data is null when the user cancels the file picker. */
export function useLibraryRestore(): UseMutationResult<RestoreSummary | null, Error, void> {
  const { database, files } = useServices();
  const settings = useSettings();
  const runOperation = useOperationRunner();
  return useMutation({
    async mutationFn() {
      const file = await files.openPickedFile();
      if (!file) {
        return null;
      }
      const summary = await runOperation(
        {
          title: translate("backup.restore.progress"),
          message: translate("backup.restore.progressMessage"),
          isCancellable: true,
        },
        (options) => restoreLibrary(database.backup, settings, file, options)
      );
      if (summary.settings) {
        // The flights and notes are committed, so this failure is not a failed restore.
        await updateSettings(summary.settings).catch(showSaveFailure);
      }
      return summary;
    },
  });
}
