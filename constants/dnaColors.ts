import { PALETTES } from "@/constants/colors";

/** Flight DNA is drawn on a dark backdrop in both color schemes. */
export const DNA_PALETTE = PALETTES.dark;

export interface DnaBackdrop {
  inner: string;
  outer: string;
}

/** Far apart in hue, and dark enough for every phase color. */
export const DNA_BACKDROPS: readonly DnaBackdrop[] = [
  { inner: "#14477a", outer: "#081a30" },
  { inner: "#0a5350", outer: "#042120" },
  { inner: "#47288a", outer: "#1a0f38" },
  { inner: "#77204a", outer: "#2c0a1b" },
  { inner: "#1d5226", outer: "#0a2010" },
  { inner: "#6e3410", outer: "#2a1306" },
  { inner: "#232f96", outer: "#0d1240" },
  { inner: "#621f73", outer: "#250a2d" },
  { inner: "#37434e", outer: "#0e1318" },
  { inner: "#7a2020", outer: "#2d0a0a" },
];
