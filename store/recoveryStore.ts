import { create } from "zustand";

/** The Resume or Finish sheet opens at every launch. Closing it only postpones the choice. */
export const useRecoveryPrompt = create(() => ({ isPostponed: false }));

export function postponeRecovery(): void {
  useRecoveryPrompt.setState({ isPostponed: true });
}

export function reopenRecovery(): void {
  useRecoveryPrompt.setState({ isPostponed: false });
}
