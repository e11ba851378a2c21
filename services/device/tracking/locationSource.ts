import type { NotificationText, TrackingOptions } from "@/services/tracking";

export type FixListener = TrackingOptions["onFixes"];

/** Delivers fixes with the screen off, and shows the recording notification meanwhile. */
export interface BackgroundSource {
  /** The caller must `stop` after a rejection, because a partial start leaves native state. */
  start: (onFixes: FixListener, notification: NotificationText) => Promise<void>;
  /** Valid only between `start` and `stop`. */
  updateNotification: (notification: NotificationText) => Promise<void>;
  /** Also ends what an earlier process started. */
  stop: () => Promise<void>;
}
