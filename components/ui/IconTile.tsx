import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "@/components/ui/Icon";
import { HUES, type Hue, ON_HUE } from "@/constants/colors";
import { RADIUS } from "@/constants/layout";

interface IconTileProps {
  icon: IconName;
  hue: Hue;
  size?: number;
}

const BASE_SIZE = 40;
const BASE_EDGE_HEIGHT = 3;

export function IconTile({ icon, hue, size = BASE_SIZE }: IconTileProps): ReactNode {
  const scale = size / BASE_SIZE;
  const borderRadius = RADIUS.tile * scale;
  return (
    <View style={{ backgroundColor: HUES[hue].edge, borderRadius, height: size, width: size }}>
      <View
        style={{
          alignItems: "center",
          backgroundColor: HUES[hue].fill,
          borderRadius,
          height: size - Math.round(BASE_EDGE_HEIGHT * Math.sqrt(scale)),
          justifyContent: "center",
        }}
      >
        <Icon color={ON_HUE} name={icon} size={size / 2} />
      </View>
    </View>
  );
}
