import { useSyncExternalStore } from "react";
import { useServices } from "@/hooks/useServices";

export function useIsForeground(): boolean {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
}
