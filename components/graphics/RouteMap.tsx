import { type ReactNode, useDeferredValue } from "react";
import { View } from "react-native";
import { BasemapLayer } from "@/components/graphics/BasemapLayer";
import { MapScaleBar } from "@/components/graphics/MapScaleBar";
import { type MapMarker, PositionMarker } from "@/components/graphics/PositionMarker";
import { RouteLayer, type RouteLayerProps } from "@/components/graphics/RouteLayer";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { RADIUS, SPACE } from "@/constants/layout";
import { fitMapView } from "@/graphics/map/mapView";
import { listRoutePositions } from "@/graphics/map/route";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { createStyleHook, usePalette } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";
import type { Size } from "@/types/graphics";

type RouteProps = Omit<RouteLayerProps, "view">;

interface RouteMapProps extends RouteProps {
  /** The aircraft in Live, or the selected instant in Flight Detail. */
  marker?: MapMarker | null;
  /** The minimum height. The map grows into any space that its parent has left. */
  height: number;
}

function describeRoute({ trace, labels }: Pick<RouteProps, "trace" | "labels">): string {
  const { originLabel: origin, destinationLabel: destination } = labels;
  return [
    translate("graphics.map.summary"),
    origin && translate("graphics.map.fromOrigin", { origin }),
    destination && translate("graphics.map.toDestination", { destination }),
    trace.some((point) => point.isAfterGap) && translate("graphics.map.gaps"),
  ]
    .filter(Boolean)
    .join(" ");
}

function MapLayers(props: Omit<RouteMapProps, "height"> & { size: Size }): ReactNode {
  const { trace, segments, moments, labels, isComplete, marker, size } = props;
  const view = fitMapView(listRoutePositions(trace), size);
  // The first use of the atlas is slow, so the rest of the screen is drawn before the land.
  const isLandShown: boolean = useDeferredValue<boolean>(true, false);
  return (
    <>
      {isLandShown ? <BasemapLayer {...view} /> : null}
      <MapScaleBar scale={view.scale} />
      <RouteLayer
        isComplete={isComplete}
        labels={labels}
        moments={moments}
        segments={segments}
        trace={trace}
        view={view}
      />
      {marker ? <PositionMarker marker={marker} view={view} /> : null}
    </>
  );
}

export function RouteMap({ height, ...layerProps }: RouteMapProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [size, handleLayout] = useLayoutSize();
  const { trace, labels, isComplete } = layerProps;

  if (trace.length === 0) {
    return (
      <View onLayout={handleLayout} style={[styles.map, styles.empty, { minHeight: height }]}>
        <Icon color={palette.secondaryText} name="map-outline" size={32} />
        <AppText isCentered variant="bodyStrong">
          {translate(isComplete ? "graphics.map.emptyTitle" : "graphics.map.waitingTitle")}
        </AppText>
        <AppText isCentered tone="secondaryText" variant="small">
          {translate(isComplete ? "graphics.map.emptyMessage" : "graphics.map.waitingMessage")}
        </AppText>
      </View>
    );
  }
  return (
    <View
      accessible
      aria-label={describeRoute({ trace, labels })}
      onLayout={handleLayout}
      role="img"
      style={[styles.map, { minHeight: height }]}
    >
      {size ? <MapLayers {...layerProps} size={size} /> : null}
      <View style={styles.frame} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => {
  const border = { borderColor: palette.border, borderRadius: RADIUS.card, borderWidth: 1 };
  return {
    map: {
      backgroundColor: palette.card,
      borderRadius: RADIUS.card,
      flexGrow: 1,
      overflow: "hidden",
    },
    frame: { ...border, inset: 0, position: "absolute" },
    empty: {
      ...border,
      alignItems: "center",
      gap: SPACE.xs,
      justifyContent: "center",
      padding: SPACE.lg,
    },
  };
});
