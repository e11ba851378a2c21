import { startForegroundWatcher } from "@/services/device/tracking/foregroundWatcher";
import {
  Accuracy,
  addWatcher,
  classicState,
  getActiveWatchers,
  resetClassicLocation,
  watchPositionAsync,
} from "@/test/services/device/mocks/expoLocation";
import { createClassicLocation, FIX_TIME_MS } from "@/test/services/device/mocks/payloads";
import { createDeferred } from "@/test/services/device/mocks/platform";

jest.mock("expo-location", () => require("@/test/services/device/mocks/expoLocation"));

const STREAM_ERROR = "Cannot obtain current location";
const onFixes = jest.fn(() => Promise.resolve());

beforeEach(() => {
  jest.useFakeTimers();
  resetClassicLocation();
  onFixes.mockClear();
});

afterEach(() => jest.clearAllTimers());

test("requests every fix and never opens the settings dialog", async () => {
  await startForegroundWatcher(onFixes);

  expect(watchPositionAsync.mock.calls[0][0]).toEqual({
    accuracy: Accuracy.BestForNavigation,
    distanceInterval: 0,
    timeInterval: 1000,
    mayShowUserSettingsDialog: false,
  });
});

test("delivers each location as one fix", async () => {
  await startForegroundWatcher(onFixes);
  classicState.watchers[0].emitLocation(createClassicLocation());

  expect(onFixes.mock.calls).toMatchObject([[[{ fixTimeMs: FIX_TIME_MS }]]]);
});

test("replaces a stream that an error has ended", async () => {
  await startForegroundWatcher(onFixes);
  classicState.watchers[0].emitError(STREAM_ERROR);
  await jest.advanceTimersByTimeAsync(0);

  expect(getActiveWatchers()).toEqual([classicState.watchers[1]]);
});

test("subscribes again once a persistent failure ends", async () => {
  await startForegroundWatcher(onFixes);
  watchPositionAsync.mockRejectedValue(new Error("Location permission is denied"));
  classicState.watchers[0].emitError(STREAM_ERROR);
  await jest.advanceTimersByTimeAsync(60_000);

  watchPositionAsync.mockImplementation(async (...args) => addWatcher(...args));
  await jest.advanceTimersByTimeAsync(5000);

  expect(getActiveWatchers()).toHaveLength(1);
});

test("a stop during a resubscription leaves no watcher", async () => {
  const stop = await startForegroundWatcher(onFixes);
  const nativeCall = createDeferred();
  watchPositionAsync.mockImplementationOnce((...args) =>
    nativeCall.promise.then(() => addWatcher(...args))
  );
  classicState.watchers[0].emitError(STREAM_ERROR);

  stop();
  nativeCall.resolve();
  await jest.advanceTimersByTimeAsync(0);

  expect(getActiveWatchers()).toHaveLength(0);
});

test("a stop cancels the retries", async () => {
  const stop = await startForegroundWatcher(onFixes);
  watchPositionAsync.mockRejectedValue(new Error("Location permission is denied"));
  classicState.watchers[0].emitError(STREAM_ERROR);

  stop();
  watchPositionAsync.mockClear();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(watchPositionAsync).not.toHaveBeenCalled();
});
