import {
  Accuracy,
  ActivityType,
  hasStartedLocationUpdatesAsync,
  type LocationObject,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
} from "expo-location";
import { defineTask } from "expo-task-manager";
import { logFailure } from "@/services/device/logFailure";
import { mapClassicLocation } from "@/services/device/tracking/fixMapping";
import type { BackgroundSource, FixListener } from "@/services/device/tracking/locationSource";
import { cancelNotification, showNotification } from "@/services/device/tracking/notification.ios";

const TASK_NAME = "wingtrace-location";

let fixListener: FixListener | null = null;

async function stopTask(): Promise<void> {
  // A start can arrive during the query, and must keep its task.
  if ((await hasStartedLocationUpdatesAsync(TASK_NAME)) && !fixListener) {
    await stopLocationUpdatesAsync(TASK_NAME);
  }
}

async function stopTaskAndNotification(): Promise<void> {
  await Promise.all([
    stopTask().catch(logFailure("stopLocationUpdatesAsync")),
    cancelNotification().catch(logFailure("cancelNotification")),
  ]);
}

// The definition must run while the bundle loads, because queued events arrive before any render.
defineTask<{ locations?: LocationObject[] }>(TASK_NAME, async ({ data }) => {
  if (!fixListener) {
    // iOS restored the task of an earlier process. Left running, it would keep GPS on indefinitely.
    await stopTaskAndNotification();
    return;
  }
  // A Core Location error arrives without locations. Updates continue after it.
  const fixes = (data.locations ?? []).map(mapClassicLocation);
  if (fixes.length > 0) {
    await fixListener(fixes.sort((first, second) => first.fixTimeMs - second.fixTimeMs));
  }
});

export const backgroundSource: BackgroundSource = {
  async start(onFixes, notification) {
    fixListener = onFixes;
    await startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Accuracy.BestForNavigation,
      activityType: ActivityType.Airborne,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    });
    // This rejects without the notification permission, which recording does not need.
    await showNotification(notification).catch(logFailure("displayNotification"));
  },
  updateNotification: showNotification,
  stop() {
    fixListener = null;
    return stopTaskAndNotification();
  },
};
