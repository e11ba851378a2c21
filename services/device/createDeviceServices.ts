import { randomUUID } from "expo-crypto";
import { readAppInfo } from "@/services/device/appInfo";
import { subscribeToBackButton } from "@/services/device/backButton";
import { deviceClock } from "@/services/device/clock";
import { deviceFiles } from "@/services/device/files";
import { playLightHaptic } from "@/services/device/haptics";
import { keepScreenAwake } from "@/services/device/keepAwake";
import { deviceLifecycle } from "@/services/device/lifecycle";
import { getDeviceLocale } from "@/services/device/locale";
import { deviceMail } from "@/services/device/mail";
import { deviceMotion } from "@/services/device/motion";
import { setNativeTheme } from "@/services/device/nativeTheme";
import { devicePermissions } from "@/services/device/permissions/permissions";
import { deviceShare } from "@/services/device/share";
import { createDeviceTracking } from "@/services/device/tracking/tracking";
import type { DeviceServices } from "@/services/deviceServices";

export function createDeviceServices(): DeviceServices {
  return {
    appInfo: readAppInfo(),
    clock: deviceClock,
    files: deviceFiles,
    lifecycle: deviceLifecycle,
    mail: deviceMail,
    motion: deviceMotion,
    permissions: devicePermissions,
    share: deviceShare,
    tracking: createDeviceTracking(),
    createId: randomUUID,
    getLocale: getDeviceLocale,
    keepScreenAwake,
    playLightHaptic,
    setNativeTheme,
    subscribeToBackButton,
  };
}
