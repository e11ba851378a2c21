import { getPermissionStep } from "@/recording/permissionStep";
import type { PermissionKind, PermissionStatus } from "@/services/permissions";

function getStepName(changes: Partial<PermissionStatus>, requestedKinds: PermissionKind[] = []) {
  const status: PermissionStatus = {
    foregroundLocation: "granted",
    backgroundLocation: "granted",
    notifications: "granted",
    isLocationPrecise: true,
    isLocationEnabled: true,
    ...changes,
  };
  return getPermissionStep(status, new Set(requestedKinds))?.name ?? null;
}

test("has no step when everything is granted", () => {
  expect(getStepName({})).toBeNull();
});

test("reports the location switch before a denied permission", () => {
  expect(getStepName({ isLocationEnabled: false, foregroundLocation: "denied" })).toBe(
    "locationDisabled"
  );
});

test("blocks when location is still askable after its request", () => {
  expect(getStepName({ foregroundLocation: "askable" }, ["foregroundLocation"])).toBe(
    "locationDenied"
  );
});

test("blocks on approximate location before requesting background location", () => {
  expect(getStepName({ isLocationPrecise: false, backgroundLocation: "askable" })).toBe(
    "locationApproximate"
  );
});

test("requests notifications after background location was denied", () => {
  expect(getStepName({ backgroundLocation: "denied", notifications: "askable" })).toBe(
    "notifications"
  );
});

test("skips an optional permission that was already requested", () => {
  expect(getStepName({ backgroundLocation: "askable" }, ["backgroundLocation"])).toBeNull();
});
