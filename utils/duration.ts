import { translate } from "@/i18n/translate";

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** Returns "45 s", "31 min", "2 h" or "2 h 27 min". */
export function formatDuration(durationS: number): string {
  const wholeSeconds = Math.round(durationS);
  if (wholeSeconds < 60) {
    return translate("units.duration.seconds", { seconds: wholeSeconds });
  }
  const totalMinutes = Math.round(wholeSeconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return translate("units.duration.minutes", { minutes });
  }
  return minutes === 0
    ? translate("units.duration.hours", { hours })
    : translate("units.duration.hoursAndMinutes", { hours, minutes });
}

/** Returns "2:07" or "2:46:12". */
export function formatStopwatch(durationS: number): string {
  const wholeSeconds = Math.max(0, Math.floor(durationS));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const seconds = padTwoDigits(wholeSeconds % 60);
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${padTwoDigits(minutes)}:${seconds}`;
}
