import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  loadSettings,
  resetSettings,
  SETTINGS_STORAGE_KEY,
  updateSettings,
  useSettings,
} from "@/store/settingsStore";
import { getDefaultSettings } from "@/utils/settingsSchema";

beforeEach(() => AsyncStorage.clear());

test.each([
  ["US", { speedUnit: "mph", altUnit: "ft" }],
  ["DE", { speedUnit: "kmh", altUnit: "m" }],
  [null, { speedUnit: "kmh", altUnit: "m" }],
])("first units follow the region %s", async (regionCode, expectedUnits) => {
  await loadSettings(regionCode);
  expect(useSettings.getState()).toMatchObject(expectedUnits);
});

test("a change survives a relaunch", async () => {
  await updateSettings({ speedUnit: "kn" });
  useSettings.setState(getDefaultSettings(null));
  await loadSettings("DE");
  expect(useSettings.getState().speedUnit).toBe("kn");
});

test("an invalid field falls back without affecting the others", async () => {
  await AsyncStorage.setItem(SETTINGS_STORAGE_KEY, '{"speedUnit":"mach","theme":"dark"}');
  await loadSettings("DE");
  expect(useSettings.getState()).toEqual({ ...getDefaultSettings("DE"), theme: "dark" });
});

test.each(["{truncated", "[]", "42"])("stored text %s gives the defaults", async (text) => {
  await AsyncStorage.setItem(SETTINGS_STORAGE_KEY, text);
  await loadSettings("US");
  expect(useSettings.getState()).toEqual(getDefaultSettings("US"));
});

test("a reset keeps only the accepted disclaimer", async () => {
  await updateSettings({ disclaimerAccepted: true, theme: "dark", lastMinutes: 10 });
  await resetSettings("DE");
  expect(useSettings.getState()).toEqual({ ...getDefaultSettings("DE"), disclaimerAccepted: true });
});
