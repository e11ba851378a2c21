import type { ReactNode } from "react";
import { RecoveryPanel } from "@/components/recovery/RecoveryPanel";
import { Overlay } from "@/components/ui/Overlay";
import { useRecorderState } from "@/store/recorderStore";
import { useRecoveryPrompt } from "@/store/recoveryStore";

/** Offers Resume or Finish above any screen while a flight is interrupted. */
export function RecoveryPrompt(): ReactNode {
  const isPostponed = useRecoveryPrompt((prompt) => prompt.isPostponed);
  const interrupted = useRecorderState((state) =>
    state.status === "interrupted" ? state.interrupted : null
  );
  return (
    <Overlay isOpen={interrupted !== null && !isPostponed}>
      {interrupted ? <RecoveryPanel {...interrupted} /> : null}
    </Overlay>
  );
}
