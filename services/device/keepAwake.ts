import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { logFailure } from "@/services/device/logFailure";
import type { Unsubscribe } from "@/types/common";

// Android retains a tag whose release failed, and a retained tag blocks every other one. With one
// constant tag, the next release clears it.
const TAG = "wingtrace";

export function keepScreenAwake(): Unsubscribe {
  activateKeepAwakeAsync(TAG).catch(logFailure("activateKeepAwakeAsync"));
  return () => {
    deactivateKeepAwake(TAG).catch(logFailure("deactivateKeepAwake"));
  };
}
