import { useMutation, useQueryClient } from "@tanstack/react-query";
import { showToast } from "@/components/ui/toast";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";
import { resetSettings } from "@/store/settingsStore";

export function useLibraryErase(): () => void {
  const { database, files, getLocale } = useServices();
  const queryClient = useQueryClient();
  const runOperation = useOperationRunner();
  const { mutate } = useMutation({
    mutationFn: () =>
      runOperation(
        { title: translate("backup.erase.progress"), isCancellable: false },
        async ({ onProgress }) => {
          await database.backup.eraseAll(onProgress);
          // A screen opened later would otherwise show its cached rows until they reload.
          queryClient.removeQueries({ type: "inactive" });
          await Promise.all([resetSettings(getLocale().regionCode), files.deleteTemporaryFiles()]);
        }
      ),
    onSuccess: () => showToast("success", translate("backup.erase.done")),
    onError: () => showToast("failure", translate("backup.erase.failed")),
  });
  return mutate;
}
