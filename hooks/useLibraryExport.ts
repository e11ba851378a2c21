import { EXPORT_MIME_TYPE, exportLibrary } from "@/backup/exportLibrary";
import { buildExportFileName } from "@/backup/fileNames";
import { useFileExport } from "@/hooks/useFileExport";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";
import { useSettings } from "@/store/settingsStore";

export function useLibraryExport(): () => void {
  const { database } = useServices();
  const settings = useSettings();
  const exportFile = useFileExport();
  return () =>
    exportFile({
      title: translate("backup.export.progress"),
      mimeType: EXPORT_MIME_TYPE,
      buildFileName: buildExportFileName,
      writeFile: (file, options) => exportLibrary(database.backup, settings, file, options),
    });
}
