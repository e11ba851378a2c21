import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { logFailure } from "@/services/device/logFailure";

export function playLightHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(logFailure("impactAsync"));
}
