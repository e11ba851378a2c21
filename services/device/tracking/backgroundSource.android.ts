import {
  BackgroundSessionState,
  Location,
  LocationProfile,
  type PositionWatchHandle,
} from "expo-location/next";
import { mapNextPosition } from "@/services/device/tracking/fixMapping";
import type { BackgroundSource } from "@/services/device/tracking/locationSource";
import { createRestartScheduler } from "@/services/device/tracking/restartScheduler";
import type { NotificationText } from "@/services/tracking";

const SERVICE_POLL_INTERVAL_MS = 50;
const SERVICE_POLL_LIMIT = 60;

// Garbage collection of the handle would end the updates, so it is held in module scope.
let watcher: PositionWatchHandle | null = null;

const restartScheduler = createRestartScheduler(() => {
  // A synchronous failure is reported by the return value only, not through onError.
  if (watcher && !watcher.restart()) {
    restartScheduler.schedule();
  }
});

/** `stopBackgroundSession` resolves before the service is gone, and a start rejects until it is. */
async function waitUntilServiceStopped(): Promise<void> {
  for (let pollCount = 0; pollCount < SERVICE_POLL_LIMIT; pollCount += 1) {
    if (Location.getBackgroundSessionStatus().state === BackgroundSessionState.NOT_RUNNING) {
      return;
    }
    await new Promise((resolve) => setTimeout(resolve, SERVICE_POLL_INTERVAL_MS));
  }
}

/** Starts the foreground service, or replaces the text of its notification. */
function ensureServiceStarted({ title, body }: NotificationText): Promise<void> {
  return Location.ensureBackgroundSessionStarted({
    notificationTitle: title,
    notificationBody: body,
  });
}

export const backgroundSource: BackgroundSource = {
  async start(onFixes, notification) {
    await waitUntilServiceStopped();
    await ensureServiceStarted(notification);
    const { state, unthrottled } = Location.getBackgroundSessionStatus();
    if (!unthrottled) {
      throw new Error(`The location service is throttled in state ${state}`);
    }
    watcher = Location.watchPosition({
      profile: LocationProfile.AIRBORNE,
      onPosition(position) {
        restartScheduler.reset();
        onFixes([mapNextPosition(position)]);
      },
      onError: restartScheduler.schedule,
    });
  },
  updateNotification: ensureServiceStarted,
  async stop() {
    restartScheduler.reset();
    try {
      watcher?.dispose();
    } finally {
      watcher = null;
      // This also clears the persisted options, from which each foreground entry restarts the service.
      await Location.stopBackgroundSession();
    }
  },
};
