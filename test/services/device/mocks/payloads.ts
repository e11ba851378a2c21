export const FIX_TIME_MS = Date.UTC(2027, 0, 9, 12, 0, 0);

export const NOTIFICATION = { title: "Recording your flight", body: "Taxi · 1 min" };
export const UPDATED_NOTIFICATION = { title: "Recording your flight", body: "Cruise · 40 min" };

/** The shape of `exportLocation` on iOS and of `LocationResponse` on Android. */
export function createClassicLocation(coords = {}, timestamp = FIX_TIME_MS) {
  return {
    coords: {
      latitude: 47.5,
      longitude: 11.25,
      altitude: 10_668,
      accuracy: 8,
      altitudeAccuracy: 12,
      heading: 310,
      speed: 240,
      ...coords,
    },
    mocked: false,
    timestamp,
  };
}

/** The shape of `Position` in LocationRecords.kt. */
export function createNextPosition(overrides = {}) {
  return {
    coordinates: { latitude: 47.5, longitude: 11.25 },
    timestamp: FIX_TIME_MS,
    mocked: false,
    altitude: 10_668,
    mslAltitude: 10_620,
    speed: 240,
    heading: 310,
    horizontalAccuracy: 8,
    verticalAccuracy: 12,
    speedAccuracy: 0.5,
    headingAccuracy: 2,
    ...overrides,
  };
}

export function createPermissionResponse(status: string, details = {}) {
  return {
    status,
    granted: status === "granted",
    canAskAgain: status !== "denied",
    expires: "never",
    ...details,
  };
}
