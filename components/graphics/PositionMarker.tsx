import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { createProjection, getScreenHeadingDeg, type MapView } from "@/graphics/map/mapView";
import { usePalette } from "@/hooks/usePalette";
import type { Position } from "@/types/flight";

const RADIUS = 15;
const VIEW_BOX = `${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`;
const ARROW_PATH = "M0 -9.5L7 8L0 4L-7 8Z";

export interface MapMarker {
  position: Position;
  /** Null draws a dot instead of an arrow. */
  headingDeg: number | null;
  /** Dims the marker where the position is not a current measurement. */
  isStale?: boolean;
  color?: string;
}

/** A view of its own, so that moving it redraws none of the map. */
export function PositionMarker({ marker, view }: { marker: MapMarker; view: MapView }): ReactNode {
  const palette = usePalette();
  const { position, headingDeg, isStale } = marker;
  const color = isStale ? palette.secondaryText : marker.color;
  const { x, y } = createProjection(view)(position);
  const angleDeg = headingDeg === null ? 0 : getScreenHeadingDeg(view, position, headingDeg);
  const shapeProps = {
    fill: color ?? palette.text,
    stroke: palette.background,
    strokeWidth: 2,
    strokeLinejoin: "round",
  } as const;

  return (
    <View
      style={[
        styles.marker,
        { transform: [{ translateX: x }, { translateY: y }, { rotate: `${angleDeg}deg` }] },
      ]}
      testID="route-marker"
    >
      <Svg height={2 * RADIUS} viewBox={VIEW_BOX} width={2 * RADIUS}>
        <Circle fill={color ?? palette.accent} fillOpacity={0.25} r={RADIUS} />
        {headingDeg === null ? (
          <Circle {...shapeProps} r={7} />
        ) : (
          <Path {...shapeProps} d={ARROW_PATH} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { left: -RADIUS, position: "absolute", top: -RADIUS },
});
