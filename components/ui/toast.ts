import { AccessibilityInfo } from "react-native";
import { Toast } from "react-native-toast-notifications";
import { translate } from "@/i18n/translate";

export type ToastKind = "success" | "failure";

const DURATIONS_MS: Record<ToastKind, number> = { success: 3000, failure: 6000 };

/** A message that is already on screen is not shown again. */
export function showToast(kind: ToastKind, message: string): void {
  if (!Toast.isOpen(message)) {
    Toast.show(message, { id: message, type: kind, duration: DURATIONS_MS[kind] });
    AccessibilityInfo.announceForAccessibility(message);
  }
}

export function showSaveFailure(): void {
  showToast("failure", translate("common.saveFailed"));
}
