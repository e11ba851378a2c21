import { Linking } from "react-native";
import { devicePermissions } from "@/services/device/permissions/permissions";
import {
  getBackgroundPermissionsAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from "@/test/services/device/mocks/expoLocation";
import { Location } from "@/test/services/device/mocks/expoLocationNext";
import { createPermissionResponse } from "@/test/services/device/mocks/payloads";

jest.mock("expo-location", () => require("@/test/services/device/mocks/expoLocation"));
jest.mock("expo-location/next", () => require("@/test/services/device/mocks/expoLocationNext"));
// Jest resolves platform files for iOS; this selects the file that Metro selects for Android.
jest.mock("@/services/device/permissions/platformPermissions", () =>
  require("@/services/device/permissions/platformPermissions.android")
);

function setForeground(status, accuracy, details = {}) {
  getForegroundPermissionsAsync.mockResolvedValue(
    createPermissionResponse(status, { android: { accuracy }, ...details })
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  setForeground("undetermined", "none");
  getBackgroundPermissionsAsync.mockResolvedValue(createPermissionResponse("undetermined"));
  Location.getNotificationPermissions.mockResolvedValue(createPermissionResponse("undetermined"));
  hasServicesEnabledAsync.mockResolvedValue(true);
});

test("every permission is askable on a fresh install", async () => {
  expect(await devicePermissions.getStatus()).toEqual({
    foregroundLocation: "askable",
    backgroundLocation: "askable",
    notifications: "askable",
    isLocationPrecise: true,
    isLocationEnabled: true,
  });
});

test("a first refusal is still askable", async () => {
  setForeground("denied", "none", { canAskAgain: true });

  expect((await devicePermissions.getStatus()).foregroundLocation).toBe("askable");
});

test("acceptance 3: a final refusal is denied", async () => {
  setForeground("denied", "none");

  expect((await devicePermissions.getStatus()).foregroundLocation).toBe("denied");
});

test("acceptance 3: Open Settings opens the app's page", async () => {
  await devicePermissions.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("a coarse grant is not precise", async () => {
  setForeground("granted", "coarse");

  expect(await devicePermissions.getStatus()).toMatchObject({
    foregroundLocation: "granted",
    isLocationPrecise: false,
  });
});

test("reports the system's location switch", async () => {
  hasServicesEnabledAsync.mockResolvedValue(false);

  expect((await devicePermissions.getStatus()).isLocationEnabled).toBe(false);
});

test("opens the system's location page", async () => {
  await devicePermissions.openLocationSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith("android.settings.LOCATION_SOURCE_SETTINGS");
});

test.each([
  ["foregroundLocation", requestForegroundPermissionsAsync],
  ["backgroundLocation", requestBackgroundPermissionsAsync],
  ["notifications", Location.requestNotificationPermissions],
])("requests %s through its native call", async (kind, nativeRequest) => {
  await devicePermissions.request(kind);

  expect(nativeRequest).toHaveBeenCalledTimes(1);
});
