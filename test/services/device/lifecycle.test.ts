import { deviceLifecycle } from "@/services/device/lifecycle";
import { mockAppState } from "@/test/services/device/mocks/platform";

function recordChanges(states: string[]) {
  const emitState = mockAppState();
  const changes: boolean[] = [];
  deviceLifecycle.subscribe((isForeground) => changes.push(isForeground));
  for (const state of states) {
    emitState(state);
  }
  return changes;
}

test("a system dialog on iOS is no change", () => {
  expect(recordChanges(["inactive", "active"])).toEqual([]);
});

test("locking and unlocking reports one change each", () => {
  expect(recordChanges(["inactive", "background", "inactive", "active"])).toEqual([false, true]);
});

test("a launch in the background is not the foreground", () => {
  mockAppState("background");

  expect(deviceLifecycle.isForeground()).toBe(false);
});
