import { AppState } from "react-native";
import type { LifecycleService } from "@/services/lifecycle";

// iOS reports "inactive" under a system dialog or Control Center, while the app is still on screen.
function isForegroundState(state: string | null | undefined): boolean {
  return state !== "background";
}

export const deviceLifecycle: LifecycleService = {
  isForeground: () => isForegroundState(AppState.currentState),
  subscribe(onChange) {
    let wasForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener("change", (state) => {
      const isForeground = isForegroundState(state);
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        onChange(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
