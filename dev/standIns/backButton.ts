import { router } from "expo-router";
import type { Unsubscribe } from "@/types/common";

let handlers: (() => void)[] = [];

export function subscribeToBackButton(onPress: () => void): Unsubscribe {
  handlers = [...handlers, onPress];
  return () => {
    handlers = handlers.filter((handler) => handler !== onPress);
  };
}

/** Acts as the Android back button: the latest subscriber takes the press, else the navigator. */
export function pressBackButton(): void {
  const handler = handlers.at(-1);
  if (handler) {
    handler();
  } else if (router.canGoBack()) {
    router.back();
  }
}
