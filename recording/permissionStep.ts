import type { PermissionKind, PermissionStatus } from "@/services/permissions";

type LocationBlock = "locationDisabled" | "locationDenied" | "locationApproximate";

export type PermissionStep =
  | { type: "request"; name: PermissionKind }
  | { type: "blocked"; name: LocationBlock };

const OPTIONAL_KINDS = ["backgroundLocation", "notifications"] as const;

/** Returns what must happen before a recording can start, or null when nothing remains. */
export function getPermissionStep(
  status: PermissionStatus,
  requestedKinds: ReadonlySet<PermissionKind>
): PermissionStep | null {
  const canRequest = (kind: PermissionKind): boolean =>
    status[kind] === "askable" && !requestedKinds.has(kind);

  // This comes first because iOS reports the permission as denied while the switch is off.
  if (!status.isLocationEnabled) {
    return { type: "blocked", name: "locationDisabled" };
  }
  if (canRequest("foregroundLocation")) {
    return { type: "request", name: "foregroundLocation" };
  }
  if (status.foregroundLocation !== "granted") {
    return { type: "blocked", name: "locationDenied" };
  }
  if (!status.isLocationPrecise) {
    return { type: "blocked", name: "locationApproximate" };
  }
  const optionalKind = OPTIONAL_KINDS.find(canRequest);
  return optionalKind ? { type: "request", name: optionalKind } : null;
}
