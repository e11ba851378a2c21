import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { ON_HUE } from "@/constants/colors";

/** The flat base is centered on the origin. */
const OUTLINE_PATH =
  "M-22 0A9 9 0 0 1-21-18A14 14 0 0 1 5-24A10 10 0 0 1 19-17A8.5 8.5 0 0 1 21 0Z";

interface CloudProps {
  x: number;
  y: number;
  scale?: number;
  opacity?: number;
}

export function Cloud({ x, y, scale = 1, opacity = 1 }: CloudProps): ReactNode {
  const transform = `translate(${x} ${y}) scale(${scale})`;
  return <Path d={OUTLINE_PATH} fill={ON_HUE} fillOpacity={opacity} transform={transform} />;
}
