import { AppState, Platform } from "react-native";

export function setPlatform(os: "android" | "ios") {
  jest.replaceProperty(Platform, "OS", os);
}

/** Replaces AppState, and returns a function that emits a state change. */
export function mockAppState(initialState = "active") {
  const listeners = new Set<(state: string) => void>();
  AppState.currentState = initialState;
  jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state: string) => {
    AppState.currentState = state;
    for (const listener of [...listeners]) {
      listener(state);
    }
  };
}

export function silenceWarnings() {
  return jest.spyOn(console, "warn").mockImplementation(() => undefined);
}

export function createCodedError(code: string) {
  return Object.assign(new Error(code), { code });
}

/** Returns a promise that stays pending until the test resolves it. */
export function createDeferred() {
  let resolve = (_value?: unknown): void => undefined;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
