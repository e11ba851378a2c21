import { showSaveFailure } from "@/components/ui/toast";
import { updateSettings } from "@/store/settingsStore";
import type { Settings } from "@/types/settings";

/** Applies a choice that the user made, and shows a toast when it cannot be stored. */
export function saveSettings(changes: Partial<Settings>): void {
  updateSettings(changes).catch(showSaveFailure);
}
