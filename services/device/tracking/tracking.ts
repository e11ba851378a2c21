import { Mutex } from "async-mutex";
import { logFailure } from "@/services/device/logFailure";
import { backgroundSource } from "@/services/device/tracking/backgroundSource";
import { startForegroundWatcher } from "@/services/device/tracking/foregroundWatcher";
import type { TrackingMode, TrackingOptions, TrackingService } from "@/services/tracking";
import type { Unsubscribe } from "@/types/common";

export function createDeviceTracking(): TrackingService {
  // A notification update that overlaps a stop would restart the Android service, or leave the iOS
  // notification on screen, so the commands run one at a time.
  const mutex = new Mutex();
  let isBackgroundRunning = false;
  let stopForegroundWatcher: Unsubscribe | null = null;

  async function stopSources(): Promise<void> {
    isBackgroundRunning = false;
    stopForegroundWatcher?.();
    stopForegroundWatcher = null;
    await backgroundSource.stop().catch(logFailure("backgroundSource.stop"));
  }

  async function startSource(options: TrackingOptions): Promise<TrackingMode> {
    await stopSources();
    if (options.isBackgroundAllowed) {
      try {
        await backgroundSource.start(options.onFixes, options.notification);
        isBackgroundRunning = true;
        return "background";
      } catch (error) {
        logFailure("backgroundSource.start")(error);
        await stopSources();
      }
    }
    stopForegroundWatcher = await startForegroundWatcher(options.onFixes);
    return "foregroundOnly";
  }

  return {
    start: (options) => mutex.runExclusive(() => startSource(options)),
    updateNotification: (notification) =>
      mutex.runExclusive(async () => {
        if (isBackgroundRunning) {
          await backgroundSource
            .updateNotification(notification)
            .catch(logFailure("backgroundSource.updateNotification"));
        }
      }),
    stop: () => mutex.runExclusive(stopSources),
  };
}
