import type { ReactNode } from "react";
import { View } from "react-native";
import { PLOT_INSET, ProfileChart } from "@/components/detail/ProfileChart";
import { AppText } from "@/components/ui/AppText";
import { RADIUS, SPACE } from "@/constants/layout";
import type { PhaseSpan } from "@/graphics/phaseSpans";
import { buildProfilePlot, type ProfileQuantity } from "@/graphics/profilePlot";
import { createStyleHook } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";
import { useSettings } from "@/store/settingsStore";
import type { Moment } from "@/types/flight";
import type { Point, ProfilePoint, TimeRange } from "@/types/graphics";
import { convertAltitude, convertSpeed } from "@/utils/units";

export const AXIS_WIDTH = 34;
const CURSOR_DOT_SIZE = 14;
const PANEL_SHAPES = {
  altitudeM: { height: 84, tickIntervalCount: 2 },
  speedMps: { height: 36, tickIntervalCount: 1 },
};

interface ProfilePanelProps {
  quantity: ProfileQuantity;
  profile: readonly ProfilePoint[];
  spans: readonly PhaseSpan[];
  moments?: readonly Moment[];
  range: TimeRange;
  plotWidth: number;
  cursorMs: number;
  cursorColor: string;
  valueText: string;
}

/** One quantity over time, with its value at the cursor. Draws nothing if it was never measured. */
export function ProfilePanel(props: ProfilePanelProps): ReactNode {
  const { quantity, profile, spans, moments, range, plotWidth } = props;
  const { cursorMs, cursorColor, valueText } = props;
  const styles = useStyles();
  const unitFactor = useSettings(({ altUnit, speedUnit }) =>
    quantity === "altitudeM" ? convertAltitude(1, altUnit) : convertSpeed(1, speedUnit)
  );
  const plot = buildProfilePlot(profile, {
    ...PANEL_SHAPES[quantity],
    quantity,
    unitFactor,
    range,
    spans,
    width: plotWidth,
  });
  if (!plot) {
    return null;
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText tone="secondaryText" variant="label">
          {translate(`detail.profile.${quantity}`)}
        </AppText>
        <AppText variant="numeralSmall">{valueText}</AppText>
      </View>
      <View>
        <ProfileChart
          axisWidth={AXIS_WIDTH}
          moments={moments}
          plot={plot}
          unitFactor={unitFactor}
        />
        <ProfileCursor color={cursorColor} point={plot.getPointAt(cursorMs)} />
      </View>
    </View>
  );
}

/** Plain views, so that dragging redraws none of the chart. */
function ProfileCursor({ point, color }: { point: Point; color: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cursor, { transform: [{ translateX: point.x }] }]}>
      <View
        style={[styles.cursorDot, { backgroundColor: color, transform: [{ translateY: point.y }] }]}
      />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  header: {
    alignItems: "baseline",
    columnGap: SPACE.sm,
    marginTop: SPACE.xs,
    flexDirection: "row",
    justifyContent: "space-between",
  },
  cursor: {
    alignItems: "center",
    backgroundColor: palette.secondaryText,
    bottom: PLOT_INSET,
    left: AXIS_WIDTH - 0.5,
    position: "absolute",
    top: PLOT_INSET,
    width: 1,
  },
  cursorDot: {
    borderColor: palette.card,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    height: CURSOR_DOT_SIZE,
    marginTop: -CURSOR_DOT_SIZE / 2,
    width: CURSOR_DOT_SIZE,
  },
}));
