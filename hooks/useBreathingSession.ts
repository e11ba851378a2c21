import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { type BreathingSession, createSessionTimer, type SessionTimer } from "@/breathing/session";
import { useServices } from "@/hooks/useServices";

/** Owns a screen's session, which runs only while that screen is in view. */
export function useBreathingSession(): { session: BreathingSession | null; timer: SessionTimer } {
  const { clock, keepScreenAwake, lifecycle, playLightHaptic } = useServices();
  const [session, setSession] = useState<BreathingSession | null>(null);
  const [timer] = useState(() =>
    createSessionTimer({
      getMonotonicMs: clock.getMonotonicMs,
      playLightHaptic,
      onChange: setSession,
    })
  );
  const isRunning = session?.status === "running";

  useEffect(() => (isRunning ? keepScreenAwake() : undefined), [isRunning, keepScreenAwake]);
  // The cleanup runs when the screen loses focus or unmounts.
  useFocusEffect(useCallback(() => timer.pause, [timer]));
  useEffect(
    () =>
      lifecycle.subscribe((isForeground) => {
        if (!isForeground) {
          timer.end("interrupted");
        }
      }),
    [lifecycle, timer]
  );

  return { session, timer };
}
