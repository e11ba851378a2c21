import { z } from "zod";
import { LIVE_LAYOUTS } from "@/types/flight";
import {
  ALTITUDE_UNITS,
  BREATHING_MINUTES,
  BREATHING_PATTERNS,
  type Settings,
  SPEED_UNITS,
  THEME_PREFERENCES,
} from "@/types/settings";

/** Regions whose road signs show miles. */
const IMPERIAL_REGION_CODES = ["US", "GB", "LR", "MM", "PR", "GU", "VI", "AS", "MP"];

export function getDefaultSettings(regionCode: string | null): Settings {
  const isImperial = regionCode !== null && IMPERIAL_REGION_CODES.includes(regionCode);
  return {
    disclaimerAccepted: false,
    speedUnit: isImperial ? "mph" : "kmh",
    altUnit: isImperial ? "ft" : "m",
    defaultLayout: "focused",
    theme: "system",
    lastPattern: "box",
    lastMinutes: 3,
    haptics: true,
  };
}

/** Replaces each missing or invalid field of `value` with that field of `fallback`. */
export function parseSettings(value: unknown, fallback: Settings): Settings {
  return z
    .object({
      disclaimerAccepted: z.boolean().catch(fallback.disclaimerAccepted),
      speedUnit: z.enum(SPEED_UNITS).catch(fallback.speedUnit),
      altUnit: z.enum(ALTITUDE_UNITS).catch(fallback.altUnit),
      defaultLayout: z.enum(LIVE_LAYOUTS).catch(fallback.defaultLayout),
      theme: z.enum(THEME_PREFERENCES).catch(fallback.theme),
      lastPattern: z.enum(BREATHING_PATTERNS).catch(fallback.lastPattern),
      lastMinutes: z.literal(BREATHING_MINUTES).catch(fallback.lastMinutes),
      haptics: z.boolean().catch(fallback.haptics),
    })
    .catch(fallback)
    .parse(value);
}
