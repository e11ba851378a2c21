import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { usePalette } from "@/hooks/usePalette";
import type { LiveLayout } from "@/types/flight";

interface LayoutThumbnailProps {
  layout: LiveLayout;
  color: string;
}

/** A wireframe of Live in `layout`. */
export function LayoutThumbnail({ layout, color }: LayoutThumbnailProps): ReactNode {
  const { background, border } = usePalette();
  return (
    <View aria-hidden>
      <Svg height={76} width={60}>
        <Rect fill={background} height={74} rx={10} stroke={border} width={58} x={1} y={1} />
        {layout === "focused" ? (
          <G fill="none" stroke={color} strokeLinecap="round">
            <Path d="M22 19H38M16 39H44" strokeWidth={12} />
            <Path d="M13 61H47" stroke={border} strokeWidth={10} />
          </G>
        ) : (
          <G fill="none" stroke={color} strokeLinecap="round">
            <Path d="M11 12H24M35 12H49" strokeWidth={6} />
            <Circle cx={15} cy={27} r={6} strokeWidth={2} />
            <Path d="M28 24H36M42 24H50M28 31H36M42 31H50" stroke={border} strokeWidth={3.5} />
            <Rect fill={border} height={21} rx={4} stroke="none" width={44} x={8} y={38} />
            <Path d="M14 54Q26 42 46 44" strokeWidth={2} />
            <Path d="M10 66H14M20 66H38M44 66H50" strokeWidth={4} />
          </G>
        )}
      </Svg>
    </View>
  );
}
