import { useDeviceActivity, useDeviceConditions } from "@/dev/standIns/deviceStore";
import type { MotionService } from "@/services/motion";
import type { TrackingOptions, TrackingService } from "@/services/tracking";
import type { Fix, MotionSample } from "@/types/telemetry";

let onFixes: TrackingOptions["onFixes"] | null = null;
const motionListeners = new Set<(sample: MotionSample) => void>();

export const tracking: TrackingService = {
  start(options) {
    const isBackground =
      options.isBackgroundAllowed && useDeviceConditions.getState().canTrackInBackground;
    const trackingMode = isBackground ? "background" : "foregroundOnly";
    ({ onFixes } = options);
    useDeviceActivity.setState({
      trackingMode,
      notification: isBackground ? options.notification : null,
    });
    return Promise.resolve(trackingMode);
  },
  updateNotification(notification) {
    if (useDeviceActivity.getState().trackingMode === "background") {
      useDeviceActivity.setState({ notification });
    }
    return Promise.resolve();
  },
  stop() {
    onFixes = null;
    useDeviceActivity.setState({ trackingMode: null, notification: null });
    return Promise.resolve();
  },
};

export const motion: MotionService = {
  subscribe(onSample) {
    motionListeners.add(onSample);
    return () => motionListeners.delete(onSample);
  },
};

/** Like a phone, delivers nothing without signal, or in the background in foreground-only mode. */
export async function deliverFixes(fixes: Fix[]): Promise<void> {
  const { isForeground, trackingMode } = useDeviceActivity.getState();
  const isDelivering = isForeground || trackingMode === "background";
  if (fixes.length > 0 && isDelivering && useDeviceConditions.getState().hasGpsSignal) {
    await onFixes?.(fixes);
  }
}

/** Like Android, pauses in the background. */
export function deliverMotionSamples(samples: MotionSample[]): void {
  if (
    useDeviceActivity.getState().isForeground &&
    useDeviceConditions.getState().hasAccelerometer
  ) {
    for (const listener of motionListeners) {
      for (const sample of samples) {
        listener(sample);
      }
    }
  }
}
