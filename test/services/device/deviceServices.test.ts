import Constants from "expo-constants";
import { impactAsync } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Appearance, BackHandler } from "react-native";
import { createDeviceServices } from "@/services/device/createDeviceServices";
import { silenceWarnings } from "@/test/services/device/mocks/platform";

jest.mock("@notifee/react-native", () =>
  require("@/test/services/device/mocks/notifeeNative").loadNotifee()
);
jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.3", extra: {} } }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(() => Promise.resolve()),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));
jest.mock("expo-localization", () => ({
  getCalendars: () => [{ calendar: "gregory", timeZone: "Europe/Oslo", uses24hourClock: false }],
  getLocales: () => [{ languageTag: "nb-NO", regionCode: "NO" }, { languageTag: "en-GB" }],
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("react-native-view-shot", () => ({}));

const services = createDeviceServices();

test("the support address is null unless it is configured", () => {
  expect(services.appInfo).toEqual({ version: "1.2.3", supportEmail: null });
});

test("the support address comes from extra.supportEmail", () => {
  jest.replaceProperty(Constants.expoConfig, "extra", { supportEmail: "help@example.com" });

  expect(createDeviceServices().appInfo.supportEmail).toBe("help@example.com");
});

test("the locale is the first preferred one, with the system's clock format", () => {
  expect(services.getLocale()).toEqual({
    languageTag: "nb-NO",
    regionCode: "NO",
    uses24HourClock: false,
  });
});

test("acceptance 10: the haptic is a light impact", () => {
  services.playLightHaptic();

  expect(impactAsync).toHaveBeenCalledWith("light");
});

test("a failed haptic is logged, not thrown", async () => {
  const warn = silenceWarnings();
  jest.mocked(impactAsync).mockRejectedValueOnce(new Error("No vibrator"));

  services.playLightHaptic();
  await Promise.resolve();

  expect(warn).toHaveBeenCalledWith("impactAsync failed:", expect.any(Error));
});

test("the screen stays awake until the release", () => {
  const release = services.keepScreenAwake();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  release();
  const [[tag]] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});

test.each([
  ["system", "auto"],
  ["dark", "dark"],
])("the theme %s sets the native color scheme %s", (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockReturnValue(undefined);
  services.setNativeTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test("a back button subscriber consumes the press", () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  const onPress = jest.fn();
  services.subscribeToBackButton(onPress);

  const [[, handlePress]] = addEventListener.mock.calls;
  expect(handlePress()).toBe(true);
  expect(onPress).toHaveBeenCalledTimes(1);
});
