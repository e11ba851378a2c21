import {
  getBackgroundPermissionsAsync,
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { Location } from "expo-location/next";
import { Linking } from "react-native";
import {
  type PlatformPermissions,
  toPermissionState,
} from "@/services/device/permissions/permissionAdapter";

export const platformPermissions: PlatformPermissions = {
  getBackgroundLocationState: async () => toPermissionState(await getBackgroundPermissionsAsync()),
  getNotificationsState: async () => toPermissionState(await Location.getNotificationPermissions()),
  requests: {
    foregroundLocation: requestForegroundPermissionsAsync,
    backgroundLocation: requestBackgroundPermissionsAsync,
    notifications: Location.requestNotificationPermissions,
  },
  openLocationSettings: () => Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS"),
};
