import { HUES } from "@/constants/colors";

export interface ImageSpec {
  fileName: string;
  sizePx: number;
  /** Files of assets/source/, from the bottom layer to the top. */
  layers: ("background.svg" | "mark.svg")[];
  /** Size of the layers relative to the image. */
  scale: number;
  /** Values of the CSS variables that the sources read; `canvas` fills the image. */
  colors?: Record<string, string>;
}

// Android guarantees only a centered circle of 66 dp in a 108 dp layer.
const ADAPTIVE_LAYER = { sizePx: 432, scale: 0.6 };
// Android 12 masks the splash image to a circle.
const SPLASH_IMAGE = { sizePx: 720, scale: 0.9 };
const IOS_ICON = { sizePx: 1024, scale: 1 };
const WHITE_MARK = { taxi: "white", climb: "white", cruise: "white" };

export const IMAGES: ImageSpec[] = [
  { ...IOS_ICON, fileName: "icon.png", layers: ["background.svg", "mark.svg"] },
  // iOS draws its own backdrop behind the dark icon, and tints the grayscale icon by luminance.
  { ...IOS_ICON, fileName: "icon-dark.png", layers: ["mark.svg"] },
  {
    ...IOS_ICON,
    fileName: "icon-tinted.png",
    layers: ["mark.svg"],
    colors: { canvas: "black", taxi: "#909090", climb: "#b4b4b4", cruise: "#d8d8d8" },
  },
  { ...ADAPTIVE_LAYER, fileName: "adaptive-background.png", layers: ["background.svg"] },
  { ...ADAPTIVE_LAYER, fileName: "adaptive-foreground.png", layers: ["mark.svg"] },
  {
    ...ADAPTIVE_LAYER,
    fileName: "adaptive-monochrome.png",
    layers: ["mark.svg"],
    colors: WHITE_MARK,
  },
  {
    fileName: "notification-icon.png",
    sizePx: 96,
    scale: 1.3,
    layers: ["mark.svg"],
    colors: WHITE_MARK,
  },
  {
    ...SPLASH_IMAGE,
    fileName: "splash-light.png",
    layers: ["mark.svg"],
    colors: { taxi: "#f5b133", climb: "#22b8a9", cruise: "#4aa8ec", aircraft: HUES.blue.fill },
  },
  { ...SPLASH_IMAGE, fileName: "splash-dark.png", layers: ["mark.svg"] },
];
