import { create } from "zustand";
import { persist } from "zustand/middleware";
import type { MailDraft } from "@/services/mail";
import type { PermissionKind, PermissionStatus } from "@/services/permissions";
import type { NotificationText, TrackingMode } from "@/services/tracking";

/** How the simulated phone is set up. It survives a relaunch. */
export interface DeviceConditions extends PermissionStatus {
  /** Whether the simulated user allows each system permission dialog. */
  allowsPermissionRequests: boolean;
  canTrackInBackground: boolean;
  hasGpsSignal: boolean;
  hasAccelerometer: boolean;
  hasMailApp: boolean;
  cancelsFilePicker: boolean;
  failsDatabaseOpen: boolean;
  failsDatabaseReads: boolean;
  failsDatabaseWrites: boolean;
  failsFileWrites: boolean;
  /** Delay of each database read, which makes loading states visible. */
  databaseReadDelayMs: number;
}

/** What the app has asked of the simulated phone since launch. */
export interface DeviceActivity {
  isForeground: boolean;
  trackingMode: TrackingMode | null;
  notification: NotificationText | null;
  isScreenKeptAwake: boolean;
  /** Monotonic time of each haptic tap. */
  hapticTimesMs: number[];
  requestedPermissions: PermissionKind[];
  openedSettingsPage: "app" | "location" | null;
  sharedContent: { message: string; cardText: string } | null;
  mailDraft: MailDraft | null;
  /** Files in the picked directory, partial ones included. */
  fileNames: string[];
}

const CONDITIONS_STORAGE_KEY = "wingtrace-dev.conditions";

export const useDeviceConditions = create<DeviceConditions>()(
  persist(
    (): DeviceConditions => ({
      foregroundLocation: "askable",
      backgroundLocation: "askable",
      notifications: "askable",
      isLocationPrecise: true,
      isLocationEnabled: true,
      allowsPermissionRequests: true,
      canTrackInBackground: true,
      hasGpsSignal: true,
      hasAccelerometer: true,
      hasMailApp: true,
      cancelsFilePicker: false,
      failsDatabaseOpen: false,
      failsDatabaseReads: false,
      failsDatabaseWrites: false,
      failsFileWrites: false,
      databaseReadDelayMs: 0,
    }),
    { name: CONDITIONS_STORAGE_KEY }
  )
);

export const useDeviceActivity = create<DeviceActivity>(() => ({
  isForeground: true,
  trackingMode: null,
  notification: null,
  isScreenKeptAwake: false,
  hapticTimesMs: [],
  requestedPermissions: [],
  openedSettingsPage: null,
  sharedContent: null,
  mailDraft: null,
  fileNames: [],
}));
