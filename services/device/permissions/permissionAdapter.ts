import type { PermissionResponse } from "expo";
import type { PermissionKind, PermissionService, PermissionState } from "@/services/permissions";

/** The permission calls that differ between Android and iOS. */
export interface PlatformPermissions extends Pick<PermissionService, "openLocationSettings"> {
  getBackgroundLocationState: () => Promise<PermissionState>;
  getNotificationsState: () => Promise<PermissionState>;
  requests: Record<PermissionKind, () => Promise<unknown>>;
}

export function toPermissionState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) {
    return "granted";
  }
  return canAskAgain ? "askable" : "denied";
}
