import { createDeviceTracking } from "@/services/device/tracking/tracking";
import { getActiveWatchers, resetClassicLocation } from "@/test/services/device/mocks/expoLocation";
import {
  Location,
  resetNextLocation,
  SERVICE_STOP_DELAY_MS,
  service,
  startSession,
} from "@/test/services/device/mocks/expoLocationNext";
import {
  createNextPosition,
  FIX_TIME_MS,
  NOTIFICATION,
  UPDATED_NOTIFICATION,
} from "@/test/services/device/mocks/payloads";
import {
  createCodedError,
  createDeferred,
  setPlatform,
  silenceWarnings,
} from "@/test/services/device/mocks/platform";

jest.mock("expo-location", () => require("@/test/services/device/mocks/expoLocation"));
jest.mock("expo-location/next", () => require("@/test/services/device/mocks/expoLocationNext"));
// Jest resolves platform files for iOS; this selects the file that Metro selects for Android.
jest.mock("@/services/device/tracking/backgroundSource", () =>
  require("@/services/device/tracking/backgroundSource.android")
);

const WATCH_ERROR = { code: "ERR_UNEXPECTED", message: "17: API: LocationServices.API failed" };
const onFixes = jest.fn(() => Promise.resolve());
let tracking: ReturnType<typeof createDeviceTracking>;

function startTracking(isBackgroundAllowed = true) {
  return tracking.start({ isBackgroundAllowed, notification: NOTIFICATION, onFixes });
}

beforeEach(() => {
  jest.useFakeTimers();
  setPlatform("android");
  silenceWarnings();
  resetClassicLocation();
  resetNextLocation();
  onFixes.mockClear();
  tracking = createDeviceTracking();
});

afterEach(async () => {
  await tracking.stop();
  jest.clearAllTimers();
});

test("starts the foreground service with the notification, then an airborne watcher", async () => {
  expect(await startTracking()).toBe("background");

  expect(Location.ensureBackgroundSessionStarted.mock.calls).toEqual([
    [{ notificationTitle: NOTIFICATION.title, notificationBody: NOTIFICATION.body }],
  ]);
  expect(Location.watchPosition).toHaveBeenCalledWith(
    expect.objectContaining({ profile: "airborne" })
  );
  expect(getActiveWatchers()).toHaveLength(0);
});

test("acceptance 4: fixes and the notification continue for 2 minutes without a timer", async () => {
  await startTracking();

  const fixTimesMs = Array.from({ length: 120 }, (_, second) => FIX_TIME_MS + second * 1000);
  for (const timestamp of fixTimesMs) {
    service.watchers[0].onPosition(createNextPosition({ timestamp }));
  }
  await tracking.updateNotification(UPDATED_NOTIFICATION);

  expect(onFixes.mock.calls.map(([[fix]]) => fix.fixTimeMs)).toEqual(fixTimesMs);
  expect(service.state).toBe("PROMOTED");
  expect(service.persistedOptions.notificationBody).toBe(UPDATED_NOTIFICATION.body);
});

test("stop disposes of the watcher and clears the persisted options", async () => {
  await startTracking();
  await tracking.stop();

  expect(service.watchers[0].dispose).toHaveBeenCalledTimes(1);
  expect(service.persistedOptions).toBeNull();
});

test("stop ends the service of an earlier process", async () => {
  await startSession({ notificationTitle: "Earlier flight" });
  await tracking.stop();
  jest.advanceTimersByTime(SERVICE_STOP_DELAY_MS);

  expect(service).toMatchObject({ state: "NOT_RUNNING", persistedOptions: null });
});

test("stop waits for a pending update, which therefore cannot restart the service", async () => {
  await startTracking();
  const nativeCall = createDeferred();
  Location.ensureBackgroundSessionStarted.mockImplementationOnce((options) =>
    nativeCall.promise.then(() => startSession(options))
  );

  const commands = [tracking.updateNotification(UPDATED_NOTIFICATION), tracking.stop()];
  await jest.advanceTimersByTimeAsync(0);
  nativeCall.resolve();
  await Promise.all(commands);

  expect(service.persistedOptions).toBeNull();
});

test("an update that follows stop does not reach the service", async () => {
  await startTracking();
  await Promise.all([tracking.stop(), tracking.updateNotification(UPDATED_NOTIFICATION)]);

  expect(service.persistedOptions).toBeNull();
});

test("a start directly after stop waits until the previous service is gone", async () => {
  await startTracking();
  await tracking.stop();

  const mode = startTracking();
  await jest.advanceTimersByTimeAsync(2 * SERVICE_STOP_DELAY_MS);

  expect(await mode).toBe("background");
});

test("a rejected service start falls back to the foreground and leaves no options", async () => {
  Location.ensureBackgroundSessionStarted.mockImplementationOnce((options) => {
    service.persistedOptions = options;
    return Promise.reject(createCodedError("ERR_SERVICE_PROMOTION_TIMED_OUT"));
  });

  expect(await startTracking()).toBe("foregroundOnly");
  expect(service.persistedOptions).toBeNull();
  expect(getActiveWatchers()).toHaveLength(1);
});

test("a service that is not promoted falls back to the foreground", async () => {
  Location.ensureBackgroundSessionStarted.mockResolvedValueOnce(undefined);

  expect(await startTracking()).toBe("foregroundOnly");
});

test("without the background permission no service or notification starts", async () => {
  expect(await startTracking(false)).toBe("foregroundOnly");
  await tracking.updateNotification(UPDATED_NOTIFICATION);

  expect(Location.ensureBackgroundSessionStarted).not.toHaveBeenCalled();
});

test("a failed update does not reject", async () => {
  await startTracking();
  Location.ensureBackgroundSessionStarted.mockRejectedValueOnce(new Error("Context lost"));

  await expect(tracking.updateNotification(UPDATED_NOTIFICATION)).resolves.toBeUndefined();
});

test("a failed stop does not reject", async () => {
  Location.stopBackgroundSession.mockRejectedValueOnce(new Error("Context lost"));

  await expect(tracking.stop()).resolves.toBeUndefined();
});

test("each transient watcher error restarts the watcher without a timer", async () => {
  await startTracking();
  const [watcher] = service.watchers;

  for (let errorCount = 0; errorCount < 10; errorCount += 1) {
    watcher.onError(WATCH_ERROR);
    watcher.onPosition(createNextPosition());
  }

  expect(watcher.restart).toHaveBeenCalledTimes(10);
});

test("a persistent watcher failure is retried three times, then every 5 s", async () => {
  await startTracking();
  const [watcher] = service.watchers;
  watcher.restart.mockReturnValue(false);

  watcher.onError(WATCH_ERROR);
  expect(watcher.restart).toHaveBeenCalledTimes(3);
  jest.advanceTimersByTime(10_000);
  expect(watcher.restart).toHaveBeenCalledTimes(5);
});
