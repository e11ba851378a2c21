import type { LiveLayout } from "@/types/flight";

export const SPEED_UNITS = ["kn", "kmh", "mph"] as const;
export type SpeedUnit = (typeof SPEED_UNITS)[number];

export const ALTITUDE_UNITS = ["ft", "m"] as const;
export type AltitudeUnit = (typeof ALTITUDE_UNITS)[number];

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const BREATHING_PATTERNS = ["box", "f478"] as const;
export type BreathingPattern = (typeof BREATHING_PATTERNS)[number];

export const BREATHING_MINUTES = [1, 3, 5, 10] as const;
export type BreathingMinutes = (typeof BREATHING_MINUTES)[number];

export interface Settings {
  disclaimerAccepted: boolean;
  speedUnit: SpeedUnit;
  altUnit: AltitudeUnit;
  defaultLayout: LiveLayout;
  theme: ThemePreference;
  /** The last three fields are the choices of the Breathe tab. */
  lastPattern: BreathingPattern;
  lastMinutes: BreathingMinutes;
  haptics: boolean;
}
