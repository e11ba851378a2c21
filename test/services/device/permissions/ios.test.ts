import AsyncStorage from "@react-native-async-storage/async-storage";
import { devicePermissions } from "@/services/device/permissions/permissions";
import {
  getBackgroundPermissionsAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
} from "@/test/services/device/mocks/expoLocation";
import { notifeeNative } from "@/test/services/device/mocks/notifeeNative";
import { createPermissionResponse } from "@/test/services/device/mocks/payloads";

jest.mock("expo-location", () => require("@/test/services/device/mocks/expoLocation"));
jest.mock("@notifee/react-native", () =>
  require("@/test/services/device/mocks/notifeeNative").loadNotifee()
);

/** Sets what a newly launched process reports for a Core Location authorization. */
function setAuthorization(scope: "none" | "whenInUse" | "always", accuracy = "full") {
  const details = { ios: { scope, accuracy } };
  getForegroundPermissionsAsync.mockResolvedValue(
    createPermissionResponse(scope === "none" ? "undetermined" : "granted", details)
  );
  getBackgroundPermissionsAsync.mockResolvedValue(
    createPermissionResponse(scope === "always" ? "granted" : "undetermined", details)
  );
}

async function getBackgroundState() {
  return (await devicePermissions.getStatus()).backgroundLocation;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  setAuthorization("whenInUse");
  hasServicesEnabledAsync.mockResolvedValue(true);
  notifeeNative.getNotificationSettings.mockResolvedValue({ authorizationStatus: -1, ios: {} });
  notifeeNative.requestPermission.mockResolvedValue({ authorizationStatus: 1, ios: {} });
});

test("background location is askable before its first request", async () => {
  expect(await getBackgroundState()).toBe("askable");
});

test("a refused Always stays denied although iOS reports it as undetermined", async () => {
  await devicePermissions.request("backgroundLocation");

  expect(await getBackgroundState()).toBe("denied");
});

test("Always, granted in Settings after a refusal, is granted", async () => {
  await devicePermissions.request("backgroundLocation");
  setAuthorization("always");

  expect(await getBackgroundState()).toBe("granted");
});

test("a new foreground grant after Allow Once makes Always askable again", async () => {
  await devicePermissions.request("backgroundLocation");
  await devicePermissions.request("foregroundLocation");

  expect(await getBackgroundState()).toBe("askable");
});

test("reduced accuracy is not precise", async () => {
  setAuthorization("whenInUse", "reduced");

  expect((await devicePermissions.getStatus()).isLocationPrecise).toBe(false);
});

test("accuracy is ignored before the foreground grant", async () => {
  setAuthorization("none", "reduced");

  expect((await devicePermissions.getStatus()).isLocationPrecise).toBe(true);
});

test.each([
  [-1, "askable"],
  [0, "denied"],
  [1, "granted"],
  [2, "granted"],
])("notification authorization %d is %s", async (authorizationStatus, expectedState) => {
  notifeeNative.getNotificationSettings.mockResolvedValue({ authorizationStatus, ios: {} });

  expect((await devicePermissions.getStatus()).notifications).toBe(expectedState);
});

test("the notification request asks for alerts only", async () => {
  await devicePermissions.request("notifications");

  const [[options]] = notifeeNative.requestPermission.mock.calls;
  expect(Object.keys(options).filter((name) => options[name])).toEqual(["alert"]);
});
