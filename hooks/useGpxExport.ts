import { exportGpx, GPX_MIME_TYPE } from "@/backup/exportGpx";
import { buildGpxFileName } from "@/backup/fileNames";
import { useFileExport } from "@/hooks/useFileExport";
import { useFormatter } from "@/hooks/useFormatter";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";
import type { FlightReference } from "@/types/flight";

/** Returns a function that exports one flight as GPX, with its own progress dialog and toasts. */
export function useGpxExport(): (flight: FlightReference) => void {
  const { database } = useServices();
  const { formatFlightTitle } = useFormatter();
  const exportFile = useFileExport();
  return (flight) =>
    exportFile({
      title: translate("backup.export.gpxProgress"),
      mimeType: GPX_MIME_TYPE,
      buildFileName: (nowMs, utcOffsetMin) => buildGpxFileName(flight, nowMs, utcOffsetMin),
      writeFile: (file, options) =>
        exportGpx(
          database,
          { flightId: flight.id, title: formatFlightTitle(flight) },
          file,
          options
        ),
    });
}
