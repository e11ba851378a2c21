import { usePreventRemove } from "expo-router";
import { useState } from "react";

interface LeaveGuard {
  /** True from a blocked navigation until `cancelLeave` or `leave`. */
  isConfirming: boolean;
  cancelLeave: () => void;
  /** Lifts the guard and repeats the blocked navigation, or else calls `navigate`. */
  leave: (navigate: () => void) => void;
}

/** Blocks the back control, gesture and button while `isGuarded`. */
export function useLeaveGuard(isGuarded: boolean): LeaveGuard {
  const [blocked, setBlocked] = useState<{ repeat: () => void } | null>(null);
  const [isLifted, setIsLifted] = useState(false);
  const disablePrevention = usePreventRemove(isGuarded && !isLifted, setBlocked);

  return {
    isConfirming: blocked !== null && !isLifted,
    cancelLeave: () => setBlocked(null),
    leave(navigate) {
      setIsLifted(true);
      if (blocked) {
        blocked.repeat();
      } else {
        disablePrevention();
        navigate();
      }
    },
  };
}
