import notifee, { AuthorizationStatus } from "@notifee/react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  getBackgroundPermissionsAsync,
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { Linking } from "react-native";
import { logFailure } from "@/services/device/logFailure";
import {
  type PlatformPermissions,
  toPermissionState,
} from "@/services/device/permissions/permissionAdapter";
import type { PermissionState } from "@/services/permissions";

// iOS shows its "Always" dialog once per foreground grant, but after a relaunch expo-location
// reports a refusal as undetermined. This key records that the dialog has been used.
const ALWAYS_REQUESTED_KEY = "wingtrace.alwaysLocationRequested";

async function getBackgroundLocationState(): Promise<PermissionState> {
  const response = await getBackgroundPermissionsAsync();
  if (response.ios?.scope === "whenInUse") {
    const marker = await AsyncStorage.getItem(ALWAYS_REQUESTED_KEY).catch(logFailure("getItem"));
    if (marker) {
      return "denied";
    }
  }
  return toPermissionState(response);
}

async function getNotificationsState(): Promise<PermissionState> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return "askable";
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? "denied" : "granted";
}

export const platformPermissions: PlatformPermissions = {
  getBackgroundLocationState,
  getNotificationsState,
  requests: {
    async foregroundLocation() {
      await requestForegroundPermissionsAsync();
      await AsyncStorage.removeItem(ALWAYS_REQUESTED_KEY).catch(logFailure("removeItem"));
    },
    async backgroundLocation() {
      await requestBackgroundPermissionsAsync();
      await AsyncStorage.setItem(ALWAYS_REQUESTED_KEY, "true").catch(logFailure("setItem"));
    },
    // notifee requests each omitted option.
    notifications: () =>
      notifee.requestPermission({ alert: true, badge: false, carPlay: false, sound: false }),
  },
  // iOS has no public link to the Location Services switch.
  openLocationSettings: () => Linking.openSettings(),
};
