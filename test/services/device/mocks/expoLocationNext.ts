import { createCodedError } from "@/test/services/device/mocks/platform";

/** A mock of `expo-location/next` with the service states of LocationForegroundService.kt. */
export const BackgroundSessionState = {
  NOT_RUNNING: "NOT_RUNNING",
  PENDING: "PENDING",
  PROMOTED: "PROMOTED",
};
export const LocationProfile = { AIRBORNE: "airborne" };

export const SERVICE_STOP_DELAY_MS = 120;

export const service = { state: "NOT_RUNNING", persistedOptions: null, watchers: [] };

export const Location = {
  ensureBackgroundSessionStarted: jest.fn(),
  getBackgroundSessionStatus: jest.fn(),
  getNotificationPermissions: jest.fn(),
  requestNotificationPermissions: jest.fn(),
  stopBackgroundSession: jest.fn(),
  watchPosition: jest.fn(),
};

/** Persists the options before it can reject, as the native module does. */
export function startSession(options) {
  service.persistedOptions = options;
  if (service.state === "PENDING") {
    return Promise.reject(createCodedError("ERR_BACKGROUND_SESSION_STOPPING"));
  }
  service.state = "PROMOTED";
  return Promise.resolve();
}

/** Resolves before the service is destroyed, as the native module does. */
function stopSession() {
  service.persistedOptions = null;
  if (service.state === "PROMOTED") {
    service.state = "PENDING";
    setTimeout(() => {
      service.state = "NOT_RUNNING";
    }, SERVICE_STOP_DELAY_MS);
  }
  return Promise.resolve();
}

function addWatcher({ onPosition, onError }) {
  const watcher = { onPosition, onError, dispose: jest.fn(), restart: jest.fn(() => true) };
  service.watchers.push(watcher);
  return watcher;
}

export function resetNextLocation() {
  Object.assign(service, { state: "NOT_RUNNING", persistedOptions: null, watchers: [] });
  Location.ensureBackgroundSessionStarted.mockReset().mockImplementation(startSession);
  Location.stopBackgroundSession.mockReset().mockImplementation(stopSession);
  Location.watchPosition.mockReset().mockImplementation(addWatcher);
  Location.getBackgroundSessionStatus.mockReset().mockImplementation(() => ({
    state: service.state,
    stopOnTaskRemoved: false,
    unthrottled: service.state === "PROMOTED",
  }));
}
