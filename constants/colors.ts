import type { Phase } from "@/types/flight";

export type ColorScheme = "light" | "dark";

export interface Palette {
  background: string;
  card: string;
  raised: string;
  border: string;
  text: string;
  secondaryText: string;
  accent: string;
  onAccent: string;
  success: string;
  caution: string;
  danger: string;
  /** Tonal fills behind text of the same name. */
  accentSurface: string;
  successSurface: string;
  cautionSurface: string;
  /** Behind the part of a text that matches a search. */
  searchMatch: string;
  backdrop: string;
  shadow: string;
  sea: string;
  land: string;
  phases: Record<Phase, string>;
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    background: "#ffffff",
    card: "#f3f7fb",
    raised: "#ffffff",
    border: "#d9e3ea",
    text: "#11181c",
    secondaryText: "#5f6b76",
    accent: "#1d72b0",
    onAccent: "#ffffff",
    success: "#2e7d32",
    caution: "#9a5b00",
    danger: "#c62828",
    accentSurface: "#e9f4fd",
    successSurface: "#e9f6ea",
    cautionSurface: "#fff5e0",
    searchMatch: "#ffe08a",
    backdrop: "#09101780",
    shadow: "#09101733",
    sea: "#d9ecfa",
    land: "#f7fafc",
    phases: {
      taxi: "#a15c00",
      takeoff: "#c2410c",
      climb: "#0f7670",
      cruise: "#0a6fa8",
      descent: "#6b46c1",
      landing: "#1b7d3a",
      unknown: "#5f6b76",
    },
  },
  dark: {
    background: "#091017",
    card: "#101b25",
    raised: "#1a2833",
    border: "#263746",
    text: "#f3f7fa",
    secondaryText: "#98a8b6",
    accent: "#7cc7ff",
    onAccent: "#091017",
    success: "#5cc97b",
    caution: "#ffcc66",
    danger: "#f05f5c",
    accentSurface: "#112a3e",
    successSurface: "#13281f",
    cautionSurface: "#272110",
    searchMatch: "#6b5212",
    backdrop: "#000000a6",
    shadow: "#00000080",
    sea: "#0b1c2b",
    land: "#1d303f",
    phases: {
      taxi: "#ffcc66",
      takeoff: "#ff9a62",
      climb: "#4fd6c8",
      cruise: "#7cc7ff",
      descent: "#b79cff",
      landing: "#5cc97b",
      unknown: "#98a8b6",
    },
  },
};

/** Saturated fills with their darker lower edge. They are the same in both color schemes. */
export const HUES = {
  blue: { fill: "#0a6fa8", edge: "#05466c" },
  teal: { fill: "#0f7670", edge: "#074a46" },
  violet: { fill: "#6b46c1", edge: "#3d2580" },
  amber: { fill: "#a15c00", edge: "#6b3d00" },
  green: { fill: "#1b7d3a", edge: "#0e4d22" },
  orange: { fill: "#c2410c", edge: "#7c2806" },
  indigo: { fill: "#4a46c6", edge: "#2b2880" },
  rose: { fill: "#b4234a", edge: "#72122c" },
  red: { fill: "#c62828", edge: "#7f1616" },
  slate: { fill: "#52616e", edge: "#323d47" },
} as const;

export type Hue = keyof typeof HUES;

/** Text and icons on a `HUES` fill. */
export const ON_HUE = "#ffffff";

/** The strongest tint of a palette color on which text of that color stays AA. */
export const CHIP_TINT_OPACITY = 0.09;

/** A moment's dot on the route, the profile and Flight DNA. */
export const MOMENT_MARKER = "#f5a623";
