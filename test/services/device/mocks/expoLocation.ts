/** A mock of the classic `expo-location` API, with the library's own enums. */
const actual = jest.requireActual("expo-location");

export const { Accuracy, ActivityType } = actual;

export const getBackgroundPermissionsAsync = jest.fn();
export const getForegroundPermissionsAsync = jest.fn();
export const hasServicesEnabledAsync = jest.fn();
export const hasStartedLocationUpdatesAsync = jest.fn();
export const requestBackgroundPermissionsAsync = jest.fn();
export const requestForegroundPermissionsAsync = jest.fn();
export const startLocationUpdatesAsync = jest.fn();
export const stopLocationUpdatesAsync = jest.fn();
export const watchPositionAsync = jest.fn();

export const classicState = { isTaskRegistered: false, watchers: [] };

export function getActiveWatchers() {
  return classicState.watchers.filter((watcher) => !watcher.isRemoved);
}

export function addWatcher(_options, emitLocation, emitError) {
  const watcher = { emitLocation, emitError, isRemoved: false };
  classicState.watchers.push(watcher);
  return {
    remove() {
      watcher.isRemoved = true;
    },
  };
}

export function resetClassicLocation() {
  Object.assign(classicState, { isTaskRegistered: false, watchers: [] });
  const setTaskRegistered = (isTaskRegistered) => () => {
    classicState.isTaskRegistered = isTaskRegistered;
    return Promise.resolve();
  };
  startLocationUpdatesAsync.mockReset().mockImplementation(setTaskRegistered(true));
  stopLocationUpdatesAsync.mockReset().mockImplementation(setTaskRegistered(false));
  hasStartedLocationUpdatesAsync
    .mockReset()
    .mockImplementation(async () => classicState.isTaskRegistered);
  watchPositionAsync.mockReset().mockImplementation(async (...args) => addWatcher(...args));
}
