import { useEffect, useEffectEvent } from "react";
import { useServices } from "@/hooks/useServices";

/** Sends the Android back button to `onPress` instead of the navigator while `isEnabled`. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const { subscribeToBackButton } = useServices();
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () => (isEnabled ? subscribeToBackButton(() => handlePress()) : undefined),
    [isEnabled, subscribeToBackButton]
  );
}
