import { getForegroundPermissionsAsync, hasServicesEnabledAsync } from "expo-location";
import { Linking } from "react-native";
import { toPermissionState } from "@/services/device/permissions/permissionAdapter";
import { platformPermissions } from "@/services/device/permissions/platformPermissions";
import type { PermissionService, PermissionStatus } from "@/services/permissions";

async function getStatus(): Promise<PermissionStatus> {
  const [foreground, backgroundLocation, notifications, isLocationEnabled] = await Promise.all([
    getForegroundPermissionsAsync(),
    platformPermissions.getBackgroundLocationState(),
    platformPermissions.getNotificationsState(),
    hasServicesEnabledAsync(),
  ]);
  const isApproximate =
    foreground.android?.accuracy === "coarse" || foreground.ios?.accuracy === "reduced";
  return {
    foregroundLocation: toPermissionState(foreground),
    backgroundLocation,
    notifications,
    isLocationPrecise: !(foreground.granted && isApproximate),
    isLocationEnabled,
  };
}

export const devicePermissions: PermissionService = {
  getStatus,
  async request(kind) {
    await platformPermissions.requests[kind]();
  },
  openAppSettings: () => Linking.openSettings(),
  openLocationSettings: platformPermissions.openLocationSettings,
};
