import { type ReactNode, useState } from "react";
import { SamplePlayback } from "@/components/sample/SamplePlayback";
import { Screen } from "@/components/ui/Screen";

export default function SampleRoute(): ReactNode {
  const [replayCount, setReplayCount] = useState(0);
  return (
    <Screen>
      <SamplePlayback key={replayCount} onReplay={() => setReplayCount(replayCount + 1)} />
    </Screen>
  );
}
