import { Appearance } from "react-native";
import type { ThemePreference } from "@/types/settings";

export function setNativeTheme(theme: ThemePreference): void {
  Appearance.setColorScheme(theme === "system" ? "auto" : theme);
}
