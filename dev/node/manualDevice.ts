import { randomUUID } from "node:crypto";
import type { RecorderDependencies } from "@/recording/dependencies";
import type { PermissionStatus } from "@/services/permissions";
import type { NotificationText, TrackingOptions } from "@/services/tracking";
import type { Fix, MotionSample } from "@/types/telemetry";

/** A phone on which nothing happens until the caller makes it happen. */
export interface ManualDevice {
  services: Omit<RecorderDependencies, "database">;
  setNowMs: (nowMs: number) => void;
  /** Sets the clock to the last fix's arrival, and resolves once the delivery is handled. */
  deliverFixes: (fixes: Fix[]) => Promise<void>;
  deliverMotionSample: (sample: MotionSample) => void;
  /** Resolves once every listener has handled the change. */
  setForeground: (isForeground: boolean) => Promise<void>;
  setPermissions: (changes: Partial<PermissionStatus>) => void;
  isTracking: () => boolean;
  getNotification: () => NotificationText | null;
}

export function createManualDevice(initialNowMs: number): ManualDevice {
  const lifecycleListeners = new Set<(isForeground: boolean) => void>();
  const motionListeners = new Set<(sample: MotionSample) => void>();
  let nowMs = initialNowMs;
  let isForeground = true;
  let trackingOptions: TrackingOptions | null = null;
  let notification: NotificationText | null = null;
  let permissionStatus: PermissionStatus = {
    foregroundLocation: "granted",
    backgroundLocation: "granted",
    notifications: "granted",
    isLocationPrecise: true,
    isLocationEnabled: true,
  };

  const services: ManualDevice["services"] = {
    clock: { getNowMs: () => nowMs, getUtcOffsetMin: () => 0 },
    createId: randomUUID,
    getLocale: () => ({ languageTag: "en-GB", regionCode: "GB", uses24HourClock: true }),
    lifecycle: {
      isForeground: () => isForeground,
      subscribe(onChange) {
        lifecycleListeners.add(onChange);
        return () => lifecycleListeners.delete(onChange);
      },
    },
    motion: {
      subscribe(onSample) {
        motionListeners.add(onSample);
        return () => motionListeners.delete(onSample);
      },
    },
    permissions: { getStatus: () => Promise.resolve(permissionStatus) },
    tracking: {
      start(options) {
        if (permissionStatus.foregroundLocation !== "granted") {
          return Promise.reject(new Error("The foreground location permission is not granted."));
        }
        trackingOptions = options;
        notification = options.isBackgroundAllowed ? options.notification : null;
        return Promise.resolve(options.isBackgroundAllowed ? "background" : "foregroundOnly");
      },
      updateNotification(text) {
        notification &&= text;
        return Promise.resolve();
      },
      stop() {
        trackingOptions = null;
        notification = null;
        return Promise.resolve();
      },
    },
  };

  return {
    services,
    setNowMs(newNowMs) {
      nowMs = newNowMs;
    },
    async deliverFixes(fixes) {
      nowMs = fixes.at(-1)?.receivedMs ?? nowMs;
      await trackingOptions?.onFixes(fixes);
    },
    deliverMotionSample(sample) {
      for (const listener of motionListeners) {
        listener(sample);
      }
    },
    async setForeground(newIsForeground) {
      isForeground = newIsForeground;
      await Promise.all([...lifecycleListeners].map((listener) => listener(isForeground)));
    },
    setPermissions(changes) {
      permissionStatus = { ...permissionStatus, ...changes };
    },
    isTracking: () => trackingOptions !== null,
    getNotification: () => notification,
  };
}
