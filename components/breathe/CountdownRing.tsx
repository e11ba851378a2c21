import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type ColorFormat, useCountdown } from "react-native-countdown-circle-timer";
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useDerivedValue,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { usePalette } from "@/hooks/usePalette";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const STROKE_WIDTH = 6;
/** The arc moves in steps of this many points, since each change redraws the whole SVG. */
const ARC_STEP = 0.5;

interface CountdownRingProps {
  size: number;
  durationMs: number;
  elapsedMs: SharedValue<number>;
  isPaused: boolean;
}

/** The arc is the share of the session that remains. */
export function CountdownRing({
  size,
  durationMs,
  elapsedMs,
  isPaused,
}: CountdownRingProps): ReactNode {
  const palette = usePalette();
  // The library's own timer renders on every frame and is a second clock, so it is never started.
  const { path, pathLength, stroke } = useCountdown({
    colors: (isPaused ? palette.secondaryText : palette.phases.climb) as ColorFormat,
    duration: durationMs / 1000,
    rotation: "counterclockwise",
    size,
    strokeWidth: STROKE_WIDTH,
  });
  const dashOffset = useDerivedValue(
    () => Math.floor((pathLength * elapsedMs.get()) / durationMs / ARC_STEP) * ARC_STEP
  );
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg height={size} width={size}>
        <Path d={path} fill="none" stroke={palette.border} strokeWidth={STROKE_WIDTH} />
        <AnimatedPath
          animatedProps={arcProps}
          d={path}
          fill="none"
          stroke={stroke}
          strokeDasharray={pathLength}
          strokeLinecap="round"
          strokeWidth={STROKE_WIDTH}
          testID="countdown-arc"
        />
      </Svg>
    </View>
  );
}
