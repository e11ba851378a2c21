import { translate } from "@/i18n/translate";
import { type Measurement, MISSING_VALUE } from "@/utils/measurementFormatter";

/** Returns "45 s", "31 min" or "3:51 h", which are short enough for a column of figures. */
export function formatDurationReadout(durationS: number | null): Measurement {
  if (durationS === null) {
    return { value: MISSING_VALUE, unit: "" };
  }
  const wholeSeconds = Math.round(durationS);
  if (wholeSeconds < 60) {
    return { value: String(wholeSeconds), unit: translate("detail.stats.second") };
  }
  const totalMinutes = Math.round(wholeSeconds / 60);
  if (totalMinutes < 60) {
    return { value: String(totalMinutes), unit: translate("units.minute") };
  }
  const minutes = String(totalMinutes % 60).padStart(2, "0");
  return { value: `${Math.floor(totalMinutes / 60)}:${minutes}`, unit: translate("units.hour") };
}
