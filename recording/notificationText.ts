import { type MessageKey, translate } from "@/i18n/translate";
import type { NotificationText } from "@/services/tracking";
import type { LiveReadings } from "@/types/telemetry";
import { formatDuration } from "@/utils/duration";

function getElapsedMin({ elapsedS }: LiveReadings): number {
  return Math.floor(elapsedS / 60);
}

function getStatusKey({ phase, acceptedFixAgeS, isStale }: LiveReadings): MessageKey {
  if (acceptedFixAgeS === null) {
    return "notification.searching";
  }
  if (isStale || phase === "unknown") {
    return "notification.noSignal";
  }
  return phase === null ? "notification.waiting" : `common.phases.${phase}`;
}

/** Changes whenever the notification needs an update, and is cheap enough to compute per fix. */
export function getNotificationKey(readings: LiveReadings): string {
  return `${getStatusKey(readings)} ${getElapsedMin(readings)} ${readings.landedAtMs}`;
}

/** The text names its own time of update because it goes stale while no fix arrives. */
export function formatNotification(readings: LiveReadings, updateTime: string): NotificationText {
  const elapsedMin = getElapsedMin(readings);
  return {
    title: translate(
      readings.landedAtMs === null ? "notification.recordingTitle" : "notification.landedTitle"
    ),
    body: translate("notification.body", {
      status: translate(getStatusKey(readings)),
      elapsed:
        elapsedMin > 0 ? formatDuration(elapsedMin * 60) : translate("notification.justStarted"),
      time: updateTime,
    }),
  };
}
