import { BackHandler } from "react-native";
import type { Unsubscribe } from "@/types/common";

export function subscribeToBackButton(onPress: () => void): Unsubscribe {
  // BackHandler calls the latest listener first and stops at one that returns true.
  const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
}
