import type { ActiveRecording } from "@/types/recording";
import type { LiveReadings } from "@/types/telemetry";

type Advice = "landed" | "searching" | "weak" | "lost";
export type BannerName = Advice | "writeFailure" | "foregroundOnly" | "notificationBlocked";

function getAdvice(readings: LiveReadings): Advice | null {
  const { gpsQuality, isStale, acceptedFixAgeS, landedAtMs, phase } = readings;
  // Off the runway, reception no longer matters and forgetting to stop does.
  if (landedAtMs !== null && phase !== "landing") {
    return "landed";
  }
  if (gpsQuality === "searching" || gpsQuality === "lost") {
    return gpsQuality;
  }
  // A Poor fix among usable ones gets no advice, or the banner would flicker with each fix.
  return isStale || acceptedFixAgeS === null ? "weak" : null;
}

/** Lists the banners that Live shows, with those that can cost data first. */
export function listBannerNames(recording: ActiveRecording): BannerName[] {
  const names: (BannerName | null)[] = [
    recording.hasWriteFailure ? "writeFailure" : null,
    recording.isForegroundOnly ? "foregroundOnly" : null,
    getAdvice(recording.snapshot.readings),
    recording.isNotificationBlocked ? "notificationBlocked" : null,
  ];
  return names.filter((name) => name !== null);
}
