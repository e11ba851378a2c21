import { type ReactNode, useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Path, Text as SvgText } from "react-native-svg";
import { AppText } from "@/components/ui/AppText";
import { describeReadout } from "@/components/ui/Readout";
import { FONTS } from "@/constants/typography";
import { clamp } from "@/graphics/math";
import { useLiveSnapshot } from "@/hooks/useLiveSnapshot";
import { usePalette } from "@/hooks/usePalette";
import { translate } from "@/i18n/translate";
import { wrapAngleDeg } from "@/telemetry/geodesy";
import { MISSING_VALUE } from "@/utils/measurementFormatter";

const VIEW_BOX = "-54 -54 108 108";
const TURN_DURATION_MS = 600;
const TICK_COUNT = 36;
const CARDINAL_POINTS = ["north", "east", "south", "west"] as const;
/** The rose shrinks on narrow phones, which leaves two columns for the readouts beside it. */
const SIZE_PER_WINDOW_WIDTH = 0.57;
const SIZE_OFFSET = 110;
const MAX_SIZE = 112;
const MIN_SIZE = 72;

const TICKS_PATH = Array.from({ length: TICK_COUNT }, (_, index) => {
  const angleRad = (2 * Math.PI * index) / TICK_COUNT;
  const [x, y] = [Math.sin(angleRad), -Math.cos(angleRad)];
  const innerRadius = index % 3 === 0 ? 43 : 46;
  return `M${x * innerRadius} ${y * innerRadius}L${x * 49} ${y * 49}`;
}).join("");

function Dial(): ReactNode {
  const palette = usePalette();
  return (
    <Svg height="100%" viewBox={VIEW_BOX} width="100%">
      <Path d={TICKS_PATH} stroke={palette.secondaryText} strokeLinecap="round" strokeWidth={1.2} />
      {CARDINAL_POINTS.map((point, index) => (
        <SvgText
          fill={point === "north" ? palette.accent : palette.secondaryText}
          fontFamily={FONTS.bold}
          fontSize={12}
          key={point}
          textAnchor="middle"
          transform={`rotate(${90 * index})`}
          y={-30}
        >
          {translate(`live.compass.${point}`)}
        </SvgText>
      ))}
    </Svg>
  );
}

export function CompassRose(): ReactNode {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const { headingDeg, isStale } = useLiveSnapshot(({ readings }) => ({
    headingDeg: readings.headingDeg === null ? null : Math.round(readings.headingDeg) % 360,
    isStale: readings.isStale,
  }));

  // The angle is not limited to one turn, so that 359° to 1° turns 2° through north.
  const angleDeg = useSharedValue(headingDeg ?? 0);
  useEffect(() => {
    if (headingDeg !== null) {
      const targetDeg = angleDeg.get() + wrapAngleDeg(headingDeg - angleDeg.get());
      angleDeg.set(withTiming(targetDeg, { duration: TURN_DURATION_MS }));
    }
  }, [angleDeg, headingDeg]);
  const dialStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-angleDeg.get()}deg` }] }));

  const size = clamp(width * SIZE_PER_WINDOW_WIDTH - SIZE_OFFSET, MIN_SIZE, MAX_SIZE);
  const isDimmed = isStale || headingDeg === null;
  const value =
    headingDeg === null ? MISSING_VALUE : translate("live.readouts.headingValue", { headingDeg });
  return (
    <View
      accessible
      aria-label={describeReadout(translate("live.readouts.heading"), { value, unit: "" })}
      role="img"
      style={[styles.rose, { height: size, width: size }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, dialStyle]} testID="compass-dial">
        <Dial />
      </Animated.View>
      <Svg height={size} style={StyleSheet.absoluteFill} viewBox={VIEW_BOX} width={size}>
        <Path d="M-6-54H6L0-43Z" fill={isDimmed ? palette.secondaryText : palette.accent} />
      </Svg>
      <AppText
        maxFontSizeMultiplier={1}
        style={{ fontSize: 0.17 * size }}
        tone={isDimmed ? "secondaryText" : "text"}
        variant="numeralSmall"
      >
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ rose: { alignItems: "center", justifyContent: "center" } });
