import { defineTask } from "expo-task-manager";
import { createDeviceTracking } from "@/services/device/tracking/tracking";
import {
  Accuracy,
  ActivityType,
  classicState,
  getActiveWatchers,
  hasStartedLocationUpdatesAsync,
  resetClassicLocation,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  watchPositionAsync,
} from "@/test/services/device/mocks/expoLocation";
import {
  deliveredNotifications,
  deliverNotification,
  notifeeNative,
  resetNotifee,
} from "@/test/services/device/mocks/notifeeNative";
import {
  createClassicLocation,
  FIX_TIME_MS,
  NOTIFICATION,
  UPDATED_NOTIFICATION,
} from "@/test/services/device/mocks/payloads";
import {
  createCodedError,
  createDeferred,
  silenceWarnings,
} from "@/test/services/device/mocks/platform";

jest.mock("expo-location", () => require("@/test/services/device/mocks/expoLocation"));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("@notifee/react-native", () =>
  require("@/test/services/device/mocks/notifeeNative").loadNotifee()
);

// Reading the call here also proves that the import alone defines the task.
const [[taskName, executeTask]] = jest.mocked(defineTask).mock.calls;
const onFixes = jest.fn();
let tracking: ReturnType<typeof createDeviceTracking>;

function startTracking() {
  return tracking.start({ isBackgroundAllowed: true, notification: NOTIFICATION, onFixes });
}

function emitTaskEvent(data, error = null) {
  const executionInfo = { appState: "background", eventId: "1", taskName };
  return executeTask({ data, error, executionInfo });
}

function emitLocations(...timestamps) {
  return emitTaskEvent({
    locations: timestamps.map((timestamp) => createClassicLocation({}, timestamp)),
  });
}

function getDeliveredFixTimes() {
  return onFixes.mock.calls.flatMap(([fixes]) => fixes.map((fix) => fix.fixTimeMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  silenceWarnings();
  resetClassicLocation();
  resetNotifee();
  onFixes.mockReset().mockResolvedValue(undefined);
  tracking = createDeviceTracking();
});

afterEach(() => tracking.stop());

test("starts the defined task with airborne options that never pause", async () => {
  expect(await startTracking()).toBe("background");

  expect(startLocationUpdatesAsync).toHaveBeenCalledWith(taskName, {
    accuracy: Accuracy.BestForNavigation,
    activityType: ActivityType.Airborne,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
  });
});

test("acceptance 4: fixes and one notification continue for 2 minutes without a timer", async () => {
  await startTracking();

  const fixTimesMs = Array.from({ length: 120 }, (_, second) => FIX_TIME_MS + second * 1000);
  for (const timestamp of fixTimesMs) {
    await emitLocations(timestamp);
  }
  await tracking.updateNotification(UPDATED_NOTIFICATION);

  expect(getDeliveredFixTimes()).toEqual(fixTimesMs);
  expect([...deliveredNotifications.values()]).toMatchObject([UPDATED_NOTIFICATION]);
});

test("the notification makes no sound and shows no banner", async () => {
  await startTracking();

  const [{ ios }] = deliveredNotifications.values();
  expect(ios).toEqual({
    interruptionLevel: "passive",
    foregroundPresentationOptions: {
      alert: false,
      badge: false,
      banner: false,
      list: true,
      sound: false,
    },
  });
});

test("an unsorted batch is delivered in order of fix time", async () => {
  await startTracking();
  await emitLocations(FIX_TIME_MS + 2000, FIX_TIME_MS, FIX_TIME_MS + 1000);

  expect(getDeliveredFixTimes()).toEqual([FIX_TIME_MS, FIX_TIME_MS + 1000, FIX_TIME_MS + 2000]);
});

test("the task finishes only after its fixes are stored", async () => {
  await startTracking();
  const write = createDeferred();
  onFixes.mockReturnValue(write.promise);
  const onFinished = jest.fn();

  const execution = emitLocations(FIX_TIME_MS).then(onFinished);
  await jest.advanceTimersByTimeAsync(0);
  expect(onFinished).not.toHaveBeenCalled();
  write.resolve();
  await execution;
});

test("a transient Core Location error does not end the recording", async () => {
  await startTracking();
  await emitTaskEvent({}, { code: 0, message: "Error Domain=kCLErrorDomain Code=0" });
  await emitLocations(FIX_TIME_MS);

  expect(classicState.isTaskRegistered).toBe(true);
  expect(onFixes).toHaveBeenCalledTimes(1);
});

test("a refused notification does not prevent background recording", async () => {
  notifeeNative.displayNotification.mockRejectedValue(new Error("Notifications are not allowed"));

  expect(await startTracking()).toBe("background");
});

test("a failed task start falls back to the foreground with no notification", async () => {
  startLocationUpdatesAsync.mockRejectedValue(createCodedError("ERR_LOCATION_UPDATES_UNAVAILABLE"));

  expect(await startTracking()).toBe("foregroundOnly");
  expect(getActiveWatchers()).toHaveLength(1);
  expect(deliveredNotifications.size).toBe(0);
});

test("start rejects when both sources fail", async () => {
  const error = createCodedError("ERR_DENIED_FOREGROUND_LOCATION_PERMISSION");
  startLocationUpdatesAsync.mockRejectedValue(error);
  watchPositionAsync.mockRejectedValue(error);

  await expect(startTracking()).rejects.toBe(error);
});

test("stop cancels the notification after a pending update", async () => {
  await startTracking();
  const nativeCall = createDeferred();
  notifeeNative.displayNotification.mockImplementationOnce((notification) =>
    nativeCall.promise.then(() => deliverNotification(notification))
  );

  const commands = [tracking.updateNotification(UPDATED_NOTIFICATION), tracking.stop()];
  await jest.advanceTimersByTimeAsync(0);
  nativeCall.resolve();
  await Promise.all(commands);

  expect(deliveredNotifications.size).toBe(0);
  expect(classicState.isTaskRegistered).toBe(false);
});

test("stop cancels the notification even when the task does not stop", async () => {
  await startTracking();
  stopLocationUpdatesAsync.mockRejectedValueOnce(new Error("Task not found"));
  await tracking.stop();

  expect(deliveredNotifications.size).toBe(0);
});

test("stop does not unregister a task that is not registered", async () => {
  await tracking.stop();

  expect(stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test("a fix that arrives after stop is ignored", async () => {
  await startTracking();
  await tracking.stop();
  await emitLocations(FIX_TIME_MS);

  expect(onFixes).not.toHaveBeenCalled();
});

test("an event with no recording removes the task and notification of an earlier process", async () => {
  classicState.isTaskRegistered = true;
  await deliverNotification({ id: "recording" });

  await emitLocations(FIX_TIME_MS);

  expect(classicState.isTaskRegistered).toBe(false);
  expect(deliveredNotifications.size).toBe(0);
});

test("the cleanup after a stale event does not stop a recording that starts meanwhile", async () => {
  const query = createDeferred();
  hasStartedLocationUpdatesAsync.mockReturnValueOnce(query.promise);
  const execution = emitLocations(FIX_TIME_MS);

  await startTracking();
  query.resolve(true);
  await execution;

  expect(classicState.isTaskRegistered).toBe(true);
});
