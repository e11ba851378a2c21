import type { Clock } from "@/services/clock";
import type { FileService } from "@/services/files";
import type { LifecycleService } from "@/services/lifecycle";
import type { MailService } from "@/services/mail";
import type { MotionService } from "@/services/motion";
import type { PermissionService } from "@/services/permissions";
import type { ShareService } from "@/services/share";
import type { TrackingService } from "@/services/tracking";
import type { DeviceLocale, Unsubscribe } from "@/types/common";
import type { ThemePreference } from "@/types/settings";

export interface AppInfo {
  version: string;
  /** Null when the app configuration names no support address. */
  supportEmail: string | null;
}

/** Every capability that the app takes from the phone. An entry point provides all of them. */
export interface DeviceServices {
  appInfo: AppInfo;
  clock: Clock;
  files: FileService;
  lifecycle: LifecycleService;
  mail: MailService;
  motion: MotionService;
  permissions: PermissionService;
  share: ShareService;
  tracking: TrackingService;
  /** Returns a random UUID. */
  createId: () => string;
  getLocale: () => DeviceLocale;
  /** Prevents auto-lock until the returned function is called. */
  keepScreenAwake: () => Unsubscribe;
  playLightHaptic: () => void;
  /** Makes the keyboard, pickers and system dialogs follow the theme setting. */
  setNativeTheme: (theme: ThemePreference) => void;
  /** Takes over the Android back button. The latest subscriber alone receives each press. */
  subscribeToBackButton: (onPress: () => void) => Unsubscribe;
}
