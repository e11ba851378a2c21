import { useEffect, useState } from "react";
import { createStore, type StoreApi, useStore } from "zustand";
import { useIsForeground } from "@/hooks/useIsForeground";
import { useServices } from "@/hooks/useServices";
import { createSamplePlayer, type SampleFrame } from "@/recording/samplePlayer";

const FRAME_INTERVAL_MS = 250;

/** Plays the sample flight once, into the returned store. It pauses in the background. */
export function useSamplePlayback(): StoreApi<SampleFrame> {
  const { clock } = useServices();
  const [player] = useState(createSamplePlayer);
  const [store] = useState(() => createStore(() => player.advance(0)));
  const hasEnded = useStore(store, (frame) => frame.completion !== null);
  const isPlaying = useIsForeground() && !hasEnded;

  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    let previousMs = clock.getMonotonicMs();
    const frameTimer = setInterval(() => {
      const nowMs = clock.getMonotonicMs();
      store.setState(player.advance(nowMs - previousMs));
      previousMs = nowMs;
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(frameTimer);
  }, [clock, isPlaying, player, store]);

  return store;
}
