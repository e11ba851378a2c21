import { type ReactNode, use, useEffect } from "react";
import { Pressable, StyleSheet, type ViewStyle } from "react-native";
import Animated, {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { OVERLAY_TRANSITION_MS, OverlayOpenContext } from "@/components/ui/Overlay";
import { useBackButton } from "@/hooks/useBackButton";
import { usePalette } from "@/hooks/usePalette";

/** Returns a style that fades in and out with the enclosing overlay. */
export function useOverlayFade(): AnimatedStyle<ViewStyle> {
  const isOpen = use(OverlayOpenContext);
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(isOpen ? 1 : 0, { duration: OVERLAY_TRANSITION_MS }));
  }, [isOpen, opacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}

/** Dims the screen. A tap on it and the Android back button both call `onDismiss`, if given. */
export function Backdrop({ onDismiss }: { onDismiss?: () => void }): ReactNode {
  const palette = usePalette();
  const fadeStyle = useOverlayFade();
  useBackButton(() => onDismiss?.(), use(OverlayOpenContext));
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }, fadeStyle]}
    >
      <Pressable focusable={false} onPress={() => onDismiss?.()} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
