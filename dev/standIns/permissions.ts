import { useDeviceActivity, useDeviceConditions } from "@/dev/standIns/deviceStore";
import type { PermissionService } from "@/services/permissions";

export const permissions: PermissionService = {
  getStatus: () => Promise.resolve(useDeviceConditions.getState()),
  request(kind) {
    useDeviceActivity.setState(({ requestedPermissions }) => ({
      requestedPermissions: [...requestedPermissions, kind],
    }));
    const conditions = useDeviceConditions.getState();
    if (conditions[kind] === "askable") {
      const outcome = conditions.allowsPermissionRequests ? "granted" : "denied";
      useDeviceConditions.setState({ [kind]: outcome });
    }
    return Promise.resolve();
  },
  openAppSettings() {
    useDeviceActivity.setState({ openedSettingsPage: "app" });
    return Promise.resolve();
  },
  openLocationSettings() {
    useDeviceActivity.setState({ openedSettingsPage: "location" });
    return Promise.resolve();
  },
};
