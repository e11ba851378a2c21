import type { ReactNode } from "react";
import { DiscardChangesDialog } from "@/components/ui/DiscardChangesDialog";
import { leaveScreen } from "@/components/ui/Header";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";

/** While `isEnabled`, asks before the back button, a swipe or a link removes the screen. */
export function UnsavedTextGuard({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const { isConfirming, cancelLeave, leave } = useLeaveGuard(isEnabled);
  return (
    <DiscardChangesDialog
      isOpen={isConfirming}
      onCancel={cancelLeave}
      onConfirm={() => leave(leaveScreen)}
    />
  );
}
