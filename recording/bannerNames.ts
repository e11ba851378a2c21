import type { ActiveRecording } from "@/types/recording";
import type { LiveReadings } from "@/types/telemetry";

type ReceptionAdvice = "searching" | "weak" | "lost";
export type BannerName =
  | ReceptionAdvice
  | "writeFailure"
  | "foregroundOnly"
  | "notificationBlocked";

/** A Poor fix among usable ones gets no advice, or the banner would flicker with each fix. */
function getReceptionAdvice(readings: LiveReadings): ReceptionAdvice | null {
  const { gpsQuality, isStale, acceptedFixAgeS } = readings;
  if (gpsQuality === "searching" || gpsQuality === "lost") {
    return gpsQuality;
  }
  return isStale || acceptedFixAgeS === null ? "weak" : null;
}

/** Lists the banners that Live shows, with those that can cost data first. */
export function listBannerNames(recording: ActiveRecording): BannerName[] {
  const names: (BannerName | null)[] = [
    recording.hasWriteFailure ? "writeFailure" : null,
    recording.isForegroundOnly ? "foregroundOnly" : null,
    getReceptionAdvice(recording.snapshot.readings),
    recording.isNotificationBlocked ? "notificationBlocked" : null,
  ];
  return names.filter((name) => name !== null);
}
