import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { buildBasemap, buildGridPath } from "@/graphics/map/basemap";
import type { MapView } from "@/graphics/map/mapView";
import { UNITS_PER_PIXEL } from "@/graphics/map/outlinePath";
import { usePalette } from "@/hooks/usePalette";

function Basemap(view: MapView): ReactNode {
  const palette = usePalette();
  const { width, height } = view;
  const basemap = buildBasemap(view);
  if (!basemap) {
    return (
      <Svg height={height} style={StyleSheet.absoluteFill} width={width}>
        <Rect fill={palette.land} height={height} width={width} />
        <Path d={buildGridPath(view)} stroke={palette.secondaryText} strokeOpacity={0.14} />
      </Svg>
    );
  }

  const globeRadius = view.horizonChord * view.scale;
  const lineProps = {
    fill: "none",
    stroke: palette.secondaryText,
    strokeLinejoin: "round",
  } as const;
  return (
    <Svg height={height} style={StyleSheet.absoluteFill} width={width}>
      <Circle
        cx={width / 2}
        cy={height / 2}
        fill={palette.sea}
        r={Math.min(globeRadius, width + height)}
      />
      <G transform={`translate(${width / 2} ${height / 2}) scale(${1 / UNITS_PER_PIXEL})`}>
        {basemap.landPath ? (
          <Path d={basemap.landPath} fill={palette.land} fillRule="evenodd" />
        ) : null}
        {basemap.borderPath ? (
          <Path {...lineProps} d={basemap.borderPath} strokeOpacity={0.3} strokeWidth={2.5} />
        ) : null}
        {basemap.graticulePath ? (
          <Path {...lineProps} d={basemap.graticulePath} strokeOpacity={0.16} strokeWidth={2.5} />
        ) : null}
      </G>
      {globeRadius < width + height ? (
        <Circle
          cx={width / 2}
          cy={height / 2}
          fill="none"
          r={globeRadius}
          stroke={palette.border}
        />
      ) : null}
    </Svg>
  );
}

/** Takes the view as separate numbers, so that an equal view does not project the land again. */
export const BasemapLayer = memo(Basemap);
