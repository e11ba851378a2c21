import type { ReactNode } from "react";
import { LiveRecording } from "@/components/live/LiveRecording";
import { Screen } from "@/components/ui/Screen";
import { useLiveRecordingStore } from "@/hooks/useLiveRecordingStore";

export default function LiveRoute(): ReactNode {
  const store = useLiveRecordingStore();
  return <Screen>{store ? <LiveRecording store={store} /> : null}</Screen>;
}
