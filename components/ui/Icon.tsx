import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Icons are decorative: the control or text beside one carries its meaning. */
export function Icon({ name, color, size = 20 }: IconProps): ReactNode {
  return <Ionicons aria-hidden color={color} name={name} size={size} />;
}
