import type { Fix } from "@/types/telemetry";

export type TrackingMode = "background" | "foregroundOnly";

export interface NotificationText {
  title: string;
  body: string;
}

export interface TrackingOptions {
  /** False when the background location permission is not granted. */
  isBackgroundAllowed: boolean;
  notification: NotificationText;
  /** Receives each delivery, sorted by fix time. Resolves once it is stored; never rejects. */
  onFixes: (fixes: Fix[]) => Promise<void>;
}

/**
 * Location updates and the recording notification. They share an interface because on Android one
 * foreground service provides both.
 */
export interface TrackingService {
  /** Falls back to "foregroundOnly" when background tracking fails; rejects when both fail. */
  start: (options: TrackingOptions) => Promise<TrackingMode>;
  /** Does nothing unless tracking runs in "background" mode. Never rejects. */
  updateNotification: (notification: NotificationText) => Promise<void>;
  /** Also removes a service, task or notification left by an earlier process. Never rejects. */
  stop: () => Promise<void>;
}
