import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { ON_HUE } from "@/constants/colors";

/** The outline from the app icon, pointing up and centered on the origin. */
const OUTLINE_PATH =
  "M0-178C16-178 29-150 29-112V-60L166 40Q174 46 174 56V76Q174 86 164 83L28 38 22 102 66 138Q70 141 70 147V158Q70 166 62 164L0 149-62 164Q-70 166-70 158V147Q-70 141-66 138L-22 102-28 38-164 83Q-174 86-174 76V56Q-174 46-166 40L-29-60V-112C-29-150-16-178 0-178Z";
const OUTLINE_SIZE = 348;

interface AircraftProps {
  x: number;
  y: number;
  size: number;
  headingDeg: number;
  color?: string;
}

export function Aircraft({ x, y, size, headingDeg, color = ON_HUE }: AircraftProps): ReactNode {
  const transform = `translate(${x} ${y}) rotate(${headingDeg}) scale(${size / OUTLINE_SIZE})`;
  return <Path d={OUTLINE_PATH} fill={color} transform={transform} />;
}
