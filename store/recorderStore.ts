import { create } from "zustand";
import type { Recorder } from "@/recording/recorder";
import type { LifecycleService } from "@/services/lifecycle";
import type { Unsubscribe } from "@/types/common";
import type { RecorderState } from "@/types/recording";

const REFRESH_INTERVAL_MS = 1000;

export const useRecorderState = create<RecorderState>(() => ({ status: "idle" }));

/** Mirrors the recorder into the store in the foreground only, so nothing renders behind a lock. */
export function connectRecorderStore(recorder: Recorder, lifecycle: LifecycleService): Unsubscribe {
  function copyState(): void {
    if (lifecycle.isForeground()) {
      useRecorderState.setState(recorder.getState(), true);
    }
  }

  const refreshTimer = setInterval(() => {
    if (lifecycle.isForeground() && recorder.getState().status === "recording") {
      recorder.refresh();
    }
  }, REFRESH_INTERVAL_MS);
  const unsubscribeRecorder = recorder.subscribe(copyState);
  const unsubscribeLifecycle = lifecycle.subscribe(copyState);
  copyState();

  return () => {
    clearInterval(refreshTimer);
    unsubscribeRecorder();
    unsubscribeLifecycle();
  };
}
