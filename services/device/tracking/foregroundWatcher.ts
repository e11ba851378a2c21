import {
  Accuracy,
  type LocationObject,
  type LocationOptions,
  type LocationSubscription,
  watchPositionAsync,
} from "expo-location";
import { mapClassicLocation } from "@/services/device/tracking/fixMapping";
import type { FixListener } from "@/services/device/tracking/locationSource";
import { createRestartScheduler } from "@/services/device/tracking/restartScheduler";
import type { Unsubscribe } from "@/types/common";

const WATCH_OPTIONS: LocationOptions = {
  accuracy: Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  // Android would offer network location, which is off in airplane mode, and reject on a refusal.
  mayShowUserSettingsDialog: false,
};

/** Delivers fixes while the app is on screen. The system pauses and resumes it. */
export async function startForegroundWatcher(onFixes: FixListener): Promise<Unsubscribe> {
  let subscription: LocationSubscription | null = null;
  let latestRequestId = 0;
  let isStopped = false;

  function unsubscribe(): void {
    latestRequestId += 1;
    subscription?.remove();
    subscription = null;
  }

  async function subscribe(): Promise<void> {
    unsubscribe();
    const requestId = latestRequestId;
    const isCurrent = (): boolean => requestId === latestRequestId;
    const handleLocation = (location: LocationObject): void => {
      if (isCurrent()) {
        restartScheduler.reset();
        onFixes([mapClassicLocation(location)]);
      }
    };
    // On iOS an error that reaches JavaScript has ended the stream.
    const handleError = (): void => {
      if (isCurrent()) {
        restartScheduler.schedule();
      }
    };
    const newSubscription = await watchPositionAsync(WATCH_OPTIONS, handleLocation, handleError);
    // A stop or another error can arrive before the promise resolves.
    if (isCurrent()) {
      subscription = newSubscription;
    } else {
      newSubscription.remove();
    }
  }

  const restartScheduler = createRestartScheduler(() => {
    subscribe().catch(() => {
      if (!isStopped) {
        restartScheduler.schedule();
      }
    });
  });

  await subscribe();
  return () => {
    isStopped = true;
    restartScheduler.reset();
    unsubscribe();
  };
}
