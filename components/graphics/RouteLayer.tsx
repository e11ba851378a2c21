import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { MomentMarkers } from "@/components/graphics/MomentMarkers";
import { PhaseLine } from "@/components/graphics/PhasePaths";
import { AppText } from "@/components/ui/AppText";
import { RADIUS } from "@/constants/layout";
import { LABEL_HEIGHT_PX, placeLabels } from "@/graphics/map/endpointLabels";
import { createProjection, type MapView } from "@/graphics/map/mapView";
import { buildRoute, getPositionAt } from "@/graphics/map/route";
import { listKnownPhaseSpans } from "@/graphics/phaseSpans";
import { createStyleHook, usePalette } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";
import type { FlightLabels, Moment, PhaseSegment } from "@/types/flight";
import type { TracePoint } from "@/types/graphics";

const ROUTE_WIDTH = 3.5;
const ENDPOINT_RADIUS = 5;

export interface RouteLayerProps {
  trace: readonly TracePoint[];
  segments: readonly PhaseSegment[];
  moments?: readonly Moment[];
  labels: FlightLabels;
  /** False while the route is still growing, when it has no end to mark. */
  isComplete: boolean;
  view: MapView;
}

/** An end of the trace takes the user's label only where the aircraft was on the ground. */
function getEndpointTexts(
  segments: readonly PhaseSegment[],
  { originLabel, destinationLabel }: FlightLabels
): { startText: string | null; endText: string | null } {
  const phases = listKnownPhaseSpans(segments, Number.POSITIVE_INFINITY).map(({ phase }) => phase);
  const hasFlown = phases.some((phase) => phase !== "taxi");
  const startsOnGround = !hasFlown || phases[0] === "taxi" || phases[0] === "takeoff";
  const endsOnGround = phases.at(-1) === "taxi" || phases.at(-1) === "landing";
  const endText = endsOnGround ? destinationLabel : translate("graphics.map.lastFix");
  return {
    startText: startsOnGround ? originLabel : translate("graphics.map.firstFix"),
    endText: hasFlown ? endText : null,
  };
}

export function RouteLayer(props: RouteLayerProps): ReactNode {
  const { trace, segments, moments, labels, isComplete, view } = props;
  const styles = useStyles();
  const palette = usePalette();
  const project = createProjection(view);
  const { paths, points } = buildRoute(trace, segments, view);
  const [start] = points;
  const end = isComplete ? points.at(-1) : undefined;
  const { startText, endText } = getEndpointTexts(segments, labels);
  const placedLabels = placeLabels(
    [
      ...(start && startText ? [{ endpoint: "start", text: startText, anchor: start }] : []),
      ...(end && endText ? [{ endpoint: "end", text: endText, anchor: end }] : []),
    ],
    points,
    view
  );
  const momentPoints = (moments ?? [])
    .flatMap((moment) => getPositionAt(trace, moment.timeMs) ?? [])
    .map(project);

  return (
    <>
      <Svg height={view.height} style={StyleSheet.absoluteFill} width={view.width}>
        <PhaseLine paths={paths} width={ROUTE_WIDTH} />
        <MomentMarkers points={momentPoints} />
        {start ? (
          <Circle
            cx={start.x}
            cy={start.y}
            fill={palette.background}
            r={ENDPOINT_RADIUS}
            stroke={palette.text}
            strokeWidth={2.5}
          />
        ) : null}
        {end ? <Circle cx={end.x} cy={end.y} fill={palette.text} r={ENDPOINT_RADIUS + 1} /> : null}
      </Svg>
      {placedLabels.map(({ endpoint, text, box }) => (
        <View
          key={endpoint}
          style={[
            styles.labelBox,
            { alignItems: box.alignment, left: box.x, top: box.y, width: box.width },
          ]}
        >
          <View style={styles.label}>
            <AppText numberOfLines={1} variant="tabLabel">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  labelBox: { height: LABEL_HEIGHT_PX, justifyContent: "center", position: "absolute" },
  label: {
    backgroundColor: palette.background,
    borderColor: palette.border,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    maxWidth: "100%",
    paddingHorizontal: 7,
    paddingVertical: 2,
  },
}));
