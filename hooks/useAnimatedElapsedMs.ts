import { useEffect } from "react";
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { type BreathingSession, getPlanDurationMs } from "@/breathing/session";
import { useServices } from "@/hooks/useServices";

/** Follows the session's breathing time on the UI thread, so that no frame needs a render. */
export function useAnimatedElapsedMs(session: BreathingSession): SharedValue<number> {
  const { clock } = useServices();
  const animatedMs = useSharedValue(session.elapsedMs);
  const { originMs } = session;
  const durationMs = getPlanDurationMs(session.plan);
  const frozenMs = session.status === "running" ? null : session.elapsedMs;

  useEffect(() => {
    const elapsedMs = frozenMs ?? clock.getMonotonicMs() - originMs;
    animatedMs.set(elapsedMs);
    if (frozenMs === null) {
      animatedMs.set(
        withTiming(durationMs, {
          duration: durationMs - elapsedMs,
          easing: Easing.linear,
          // This animation is a clock. Under Reduce Motion it would jump to its end.
          reduceMotion: ReduceMotion.Never,
        })
      );
    }
  }, [animatedMs, clock, durationMs, frozenMs, originMs]);

  return animatedMs;
}
