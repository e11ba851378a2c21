import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from "react-native-reanimated";
import { HUES } from "@/constants/colors";
import { RADIUS } from "@/constants/layout";

interface DiscSpec {
  /** Diameters with empty and with full lungs, as shares of the circle's size. */
  scales: [number, number];
  opacity: number;
  /** The opacity with empty lungs when Reduce Motion replaces the scaling with a fade. */
  fadedOpacity: number;
}

/** Two halos and the core, which stays opaque and wide enough for the cue. */
const DISCS: DiscSpec[] = [
  { scales: [0.6, 0.91], opacity: 0.18, fadedOpacity: 0 },
  { scales: [0.57, 0.82], opacity: 0.34, fadedOpacity: 0 },
  { scales: [0.54, 0.72], opacity: 1, fadedOpacity: 1 },
];

interface BreathingCircleProps {
  size: number;
  /** How full the lungs are, from 0 to 1. Without it the circle rests at its full size. */
  fullness?: Readonly<SharedValue<number>>;
  children: ReactNode;
}

export function BreathingCircle({ size, fullness, children }: BreathingCircleProps): ReactNode {
  const restingFullness = useSharedValue(1);
  return (
    <View style={[styles.circle, { height: size, width: size }]}>
      {DISCS.map((disc) => (
        <Disc {...disc} fullness={fullness ?? restingFullness} key={disc.opacity} />
      ))}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

function Disc({
  scales,
  opacity,
  fadedOpacity,
  fullness,
}: DiscSpec & { fullness: Readonly<SharedValue<number>> }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const animatedStyle = useAnimatedStyle(() => {
    const scaleProgress = isMotionReduced ? 1 : fullness.get();
    const fadeProgress = isMotionReduced ? fullness.get() : 1;
    return {
      opacity: interpolate(fadeProgress, [0, 1], [fadedOpacity, opacity]),
      transform: [{ scale: interpolate(scaleProgress, [0, 1], scales) }],
    };
  });
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.disc, animatedStyle]}
      testID="breathing-disc"
    />
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center" },
  content: { alignItems: "center" },
  disc: { backgroundColor: HUES.teal.fill, borderRadius: RADIUS.pill },
});
