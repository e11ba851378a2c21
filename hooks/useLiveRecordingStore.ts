import { router, useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { createStore, type StoreApi } from "zustand";
import { useServices } from "@/hooks/useServices";
import { useRecorderState } from "@/store/recorderStore";
import type { Unsubscribe } from "@/types/common";
import type { ActiveRecording, RecorderState } from "@/types/recording";

export type RecordingStore = StoreApi<ActiveRecording>;

function createRecordingStore(state: RecorderState): RecordingStore | null {
  return state.status === "recording" ? createStore(() => state.recording) : null;
}

function followRecorder(store: RecordingStore): Unsubscribe {
  function copyRecording(state: RecorderState): void {
    if (state.status === "recording") {
      store.setState(state.recording, true);
    }
  }
  copyRecording(useRecorderState.getState());
  return useRecorderState.subscribe(copyRecording);
}

/**
 * Returns a store that follows the recording while the screen is focused, and keeps its last value
 * for the transition after Stop. A screen that gains focus without a recording goes to Home.
 */
export function useLiveRecordingStore(): RecordingStore | null {
  const { recorder } = useServices();
  const isFocused = useIsFocused();
  const [store] = useState(() => createRecordingStore(recorder.getState()));

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    if (store && recorder.getState().status === "recording") {
      return followRecorder(store);
    }
    router.dismissTo("/");
  }, [isFocused, recorder, store]);

  return store;
}
