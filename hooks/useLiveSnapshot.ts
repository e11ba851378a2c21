import { createContext, use } from "react";
import { type StoreApi, useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { LiveSnapshot } from "@/types/recording";

type SnapshotStore = Pick<
  StoreApi<{ snapshot: LiveSnapshot }>,
  "getInitialState" | "getState" | "subscribe"
>;

/** The source of the instruments: the recording, or the sample flight. */
export const LiveSnapshotContext = createContext<SnapshotStore | null>(null);

/** Re-renders only when the selection, compared shallowly, changes. Select the displayed value. */
export function useLiveSnapshot<Selection>(
  selector: (snapshot: LiveSnapshot) => Selection
): Selection {
  const store = use(LiveSnapshotContext);
  if (!store) {
    throw new Error("useLiveSnapshot was called outside LiveSnapshotContext");
  }
  return useStore(
    store,
    useShallow(({ snapshot }) => selector(snapshot))
  );
}
