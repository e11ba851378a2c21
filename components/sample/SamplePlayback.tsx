import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { LiveDashboard } from "@/components/live/LiveDashboard";
import { LiveHeader } from "@/components/live/LiveHeader";
import { SampleBanner } from "@/components/sample/SampleBanner";
import { SampleSummary } from "@/components/sample/SampleSummary";
import { leaveScreen, StackHeader } from "@/components/ui/Header";
import { ScreenFooter } from "@/components/ui/Screen";
import { useFormatter } from "@/hooks/useFormatter";
import { LiveSnapshotContext } from "@/hooks/useLiveSnapshot";
import { useSamplePlayback } from "@/hooks/useSamplePlayback";
import { SAMPLE_FLIGHT } from "@/recording/samplePlayer";
import type { LiveLayout } from "@/types/flight";

export function SamplePlayback({ onReplay }: { onReplay: () => void }): ReactNode {
  const { formatFlightTitle } = useFormatter();
  const store = useSamplePlayback();
  const completion = useStore(store, (frame) => frame.completion);
  // A preview starts with every instrument, whatever the user's default layout is.
  const [layout, setLayout] = useState<LiveLayout>("full");
  const title = formatFlightTitle(SAMPLE_FLIGHT);

  return (
    <LiveSnapshotContext value={store}>
      {completion ? (
        <>
          <StackHeader title={title} />
          <SampleSummary completion={completion} onReplay={onReplay} />
        </>
      ) : (
        <>
          <LiveHeader source="sample" title={title} />
          <LiveDashboard flight={SAMPLE_FLIGHT} layout={layout} onLayoutChange={setLayout} />
        </>
      )}
      <ScreenFooter>
        <SampleBanner onExit={leaveScreen} store={store} />
      </ScreenFooter>
    </LiveSnapshotContext>
  );
}
