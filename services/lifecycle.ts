import type { Unsubscribe } from "@/types/common";

export interface LifecycleService {
  isForeground: () => boolean;
  subscribe: (onChange: (isForeground: boolean) => void) => Unsubscribe;
}
