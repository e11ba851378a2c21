import { create } from "zustand";
import type { Unsubscribe } from "@/types/common";

/** Ids of the open sheets and dialogs, from bottom to top. */
export const useOverlayStack = create<{ overlayIds: string[] }>(() => ({ overlayIds: [] }));

export function registerOverlay(overlayId: string): Unsubscribe {
  useOverlayStack.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
  return () =>
    useOverlayStack.setState(({ overlayIds }) => ({
      overlayIds: overlayIds.filter((id) => id !== overlayId),
    }));
}
