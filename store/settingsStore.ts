import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import type { Settings } from "@/types/settings";
import { getDefaultSettings, parseSettings } from "@/utils/settingsSchema";

/** The suffix is the version of the stored format. */
export const SETTINGS_STORAGE_KEY = "wingtrace.settings.v1";

export const useSettings = create<Settings>(() => getDefaultSettings(null));

async function readStoredSettings(): Promise<unknown> {
  try {
    return JSON.parse((await AsyncStorage.getItem(SETTINGS_STORAGE_KEY)) ?? "null");
  } catch {
    // Unreadable settings must not keep the user from their flights.
    return null;
  }
}

export async function loadSettings(regionCode: string | null): Promise<void> {
  useSettings.setState(parseSettings(await readStoredSettings(), getDefaultSettings(regionCode)));
}

/** Applies `changes` at once. Rejects when they could not be stored for the next launch. */
export async function updateSettings(changes: Partial<Settings>): Promise<void> {
  useSettings.setState(changes);
  await AsyncStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(useSettings.getState()));
}

/** Restores every default except `disclaimerAccepted`. */
export function resetSettings(regionCode: string | null): Promise<void> {
  const { disclaimerAccepted } = useSettings.getState();
  return updateSettings({ ...getDefaultSettings(regionCode), disclaimerAccepted });
}
