import { useMutation } from "@tanstack/react-query";
import { getExportFailureMessage } from "@/backup/failureMessages";
import type { OperationOptions } from "@/backup/operation";
import { showToast } from "@/components/ui/toast";
import { useOperationRunner } from "@/hooks/useOperationRunner";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";
import type { WritableFile } from "@/services/files";

interface FileExport {
  title: string;
  mimeType: string;
  buildFileName: (nowMs: number, utcOffsetMin: number) => string;
  writeFile: (file: WritableFile, options: OperationOptions) => Promise<unknown>;
}

function showExportFailure(error: unknown): void {
  const message = getExportFailureMessage(error);
  if (message) {
    showToast("failure", message);
  }
}

/** Returns a function that asks for a directory, writes a file there and reports the outcome. */
export function useFileExport(): (fileExport: FileExport) => void {
  const { clock, files } = useServices();
  const runOperation = useOperationRunner();
  const { mutate, isPending } = useMutation({
    async mutationFn({ title, mimeType, buildFileName, writeFile }: FileExport) {
      const nowMs = clock.getNowMs();
      const fileName = buildFileName(nowMs, clock.getUtcOffsetMin(nowMs));
      const file = await files.createInPickedDirectory(fileName, mimeType);
      if (file) {
        await runOperation({ title, isCancellable: true }, (options) => writeFile(file, options));
        showToast("success", translate("backup.export.saved", { fileName: file.name }));
      }
    },
    onError: showExportFailure,
  });
  return (fileExport) => {
    if (!isPending) {
      mutate(fileExport);
    }
  };
}
