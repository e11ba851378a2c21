import { showToast } from "@/components/ui/toast";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";

/** Returns a function that opens a page of the system settings, and reports a failure. */
export function useOpenSettings(): (page: "app" | "location") => void {
  const { permissions } = useServices();
  return (page) => {
    const opening =
      page === "app" ? permissions.openAppSettings() : permissions.openLocationSettings();
    opening.catch(() => showToast("failure", translate("setup.permissions.settingsFailed")));
  };
}
