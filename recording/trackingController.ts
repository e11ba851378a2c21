import type { RecorderDependencies } from "@/recording/dependencies";
import { formatNotification, getNotificationKey } from "@/recording/notificationText";
import type { NotificationText, TrackingMode } from "@/services/tracking";
import type { ActiveRecording } from "@/types/recording";
import type { Fix, LiveReadings } from "@/types/telemetry";
import { createDateFormatter } from "@/utils/dateFormatter";

interface TrackingCallbacks {
  getReadings: () => LiveReadings;
  onFixes: (fixes: Fix[]) => Promise<void>;
  /** Runs before the source is replaced, which can change the altitude datum. */
  onRestart: () => void;
}

/** Keeps the location source and the notification in line with the current permissions. */
export interface TrackingController {
  /** Starts tracking, or restarts it when its mode no longer matches the permissions. */
  applyPermissions: () => Promise<void>;
  updateNotification: () => Promise<void>;
  getWarnings: () => Pick<ActiveRecording, "isForegroundOnly" | "isNotificationBlocked">;
  stop: () => Promise<void>;
}

export function createTrackingController(
  { clock, getLocale, permissions, tracking }: RecorderDependencies,
  { getReadings, onFixes, onRestart }: TrackingCallbacks
): TrackingController {
  let mode: TrackingMode | null = null;
  let isNotificationBlocked = false;
  let postedKey: string | null = null;

  function buildNotification(readings: LiveReadings): NotificationText {
    const nowMs = clock.getNowMs();
    const { formatTime } = createDateFormatter(getLocale());
    return formatNotification(readings, formatTime(nowMs, clock.getUtcOffsetMin(nowMs)));
  }

  async function stop(): Promise<void> {
    mode = null;
    await tracking.stop();
  }

  return {
    stop,

    async applyPermissions() {
      const status = await permissions.getStatus();
      const isBackgroundAllowed = status.backgroundLocation === "granted";
      isNotificationBlocked = status.notifications !== "granted";
      // A notification that was hidden or dismissed is posted again at the next update.
      postedKey = null;
      if (mode === (isBackgroundAllowed ? "background" : "foregroundOnly")) {
        return;
      }
      if (mode !== null) {
        await stop();
        onRestart();
      }
      const notification = buildNotification(getReadings());
      mode = await tracking.start({ isBackgroundAllowed, notification, onFixes });
    },

    async updateNotification() {
      if (mode !== "background") {
        return;
      }
      const readings = getReadings();
      const key = getNotificationKey(readings);
      if (key !== postedKey) {
        postedKey = key;
        await tracking.updateNotification(buildNotification(readings));
      }
    },

    getWarnings: () => ({ isForegroundOnly: mode !== "background", isNotificationBlocked }),
  };
}
