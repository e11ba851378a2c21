export const PERMISSION_KINDS = [
  "foregroundLocation",
  "backgroundLocation",
  "notifications",
] as const;
export type PermissionKind = (typeof PERMISSION_KINDS)[number];

/** "askable" means that a request can still show the system dialog. */
export type PermissionState = "granted" | "askable" | "denied";

export interface PermissionStatus extends Record<PermissionKind, PermissionState> {
  /** False when the user granted approximate location only. */
  isLocationPrecise: boolean;
  /** The system-wide location switch. */
  isLocationEnabled: boolean;
}

export interface PermissionService {
  getStatus: () => Promise<PermissionStatus>;
  /** Resolves when the system dialog closes; `getStatus` then has the outcome. */
  request: (kind: PermissionKind) => Promise<void>;
  /** Opens the app's page in the system settings. */
  openAppSettings: () => Promise<void>;
  /** Opens the system-wide location switch, or the nearest page that the platform allows. */
  openLocationSettings: () => Promise<void>;
}
