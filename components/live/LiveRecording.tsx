import type { ReactNode } from "react";
import { useStore } from "zustand";
import { LiveActions } from "@/components/live/LiveActions";
import { LiveDashboard } from "@/components/live/LiveDashboard";
import { LiveHeader } from "@/components/live/LiveHeader";
import { RecordingBanners } from "@/components/live/RecordingBanners";
import { showSaveFailure } from "@/components/ui/toast";
import { useFormatter } from "@/hooks/useFormatter";
import type { RecordingStore } from "@/hooks/useLiveRecordingStore";
import { LiveSnapshotContext } from "@/hooks/useLiveSnapshot";
import { useServices } from "@/hooks/useServices";
import { translate } from "@/i18n/translate";
import type { ActiveRecording } from "@/types/recording";

/** Time since the suggested end, in whole minutes. */
function getOverrunS({ snapshot, suggestedEndMs }: ActiveRecording): number | null {
  return suggestedEndMs === null
    ? null
    : 60 * Math.floor((snapshot.readings.timeMs - suggestedEndMs) / 60_000);
}

export function LiveRecording({ store }: { store: RecordingStore }): ReactNode {
  const { recorder } = useServices();
  const { formatFlightTitle } = useFormatter();
  const flight = useStore(store, (recording) => recording.flight);
  const layout = useStore(store, (recording) => recording.layout);
  const moments = useStore(store, (recording) => recording.moments);
  const overrunS = useStore(store, getOverrunS);

  return (
    <LiveSnapshotContext value={store}>
      <LiveHeader
        backIcon="chevron-down"
        backLabel={translate("live.minimize")}
        source="recording"
        title={formatFlightTitle(flight)}
      />
      <LiveDashboard
        flight={flight}
        layout={layout}
        moments={moments}
        onLayoutChange={(newLayout) => recorder.setLayout(newLayout).catch(showSaveFailure)}
      >
        <RecordingBanners store={store} />
      </LiveDashboard>
      <LiveActions flight={flight} overrunS={overrunS} />
    </LiveSnapshotContext>
  );
}
