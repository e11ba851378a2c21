import appConfig from "@/app.json";
import { subscribeToBackButton } from "@/dev/standIns/backButton";
import { clock } from "@/dev/standIns/clock";
import { useDeviceActivity, useDeviceConditions } from "@/dev/standIns/deviceStore";
import { files } from "@/dev/standIns/files";
import { permissions } from "@/dev/standIns/permissions";
import { motion, tracking } from "@/dev/standIns/sensors";
import type { DeviceServices } from "@/services/deviceServices";
import type { DeviceLocale } from "@/types/common";

function getLocale(): DeviceLocale {
  const { hour12, locale } = new Intl.DateTimeFormat(undefined, {
    hour: "numeric",
  }).resolvedOptions();
  return {
    languageTag: locale,
    regionCode: new Intl.Locale(locale).maximize().region ?? null,
    uses24HourClock: !hour12,
  };
}

export const standInServices: DeviceServices = {
  appInfo: { version: appConfig.expo.version, supportEmail: "support@example.com" },
  clock,
  files,
  motion,
  permissions,
  tracking,
  getLocale,
  subscribeToBackButton,
  createId: () => crypto.randomUUID(),
  lifecycle: {
    isForeground: () => useDeviceActivity.getState().isForeground,
    subscribe: (onChange) =>
      useDeviceActivity.subscribe(({ isForeground }, previous) => {
        if (isForeground !== previous.isForeground) {
          onChange(isForeground);
        }
      }),
  },
  mail: {
    openComposer(mailDraft) {
      if (!useDeviceConditions.getState().hasMailApp) {
        return Promise.resolve("unavailable");
      }
      useDeviceActivity.setState({ mailDraft });
      return Promise.resolve("opened");
    },
  },
  share: {
    shareView(view, message) {
      if (useDeviceConditions.getState().failsFileWrites) {
        return Promise.reject(new Error("No space left on device for the share image"));
      }
      const cardText = view instanceof HTMLElement ? view.innerText : "";
      useDeviceActivity.setState({ sharedContent: { message, cardText } });
      return Promise.resolve();
    },
  },
  keepScreenAwake() {
    useDeviceActivity.setState({ isScreenKeptAwake: true });
    return () => useDeviceActivity.setState({ isScreenKeptAwake: false });
  },
  playLightHaptic() {
    useDeviceActivity.setState(({ hapticTimesMs }) => ({
      hapticTimesMs: [...hapticTimesMs, clock.getMonotonicMs()],
    }));
  },
  setNativeTheme(theme) {
    document.documentElement.style.colorScheme = theme === "system" ? "light dark" : theme;
  },
};
