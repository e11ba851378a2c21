import { mapClassicLocation, mapNextPosition } from "@/services/device/tracking/fixMapping";
import {
  createClassicLocation,
  createNextPosition,
  FIX_TIME_MS,
} from "@/test/services/device/mocks/payloads";
import { setPlatform } from "@/test/services/device/mocks/platform";

const RECEIVED_MS = FIX_TIME_MS + 250;
const CRUISE_FIX = {
  latitudeDeg: 47.5,
  longitudeDeg: 11.25,
  fixTimeMs: FIX_TIME_MS,
  receivedMs: RECEIVED_MS,
  altitudeM: 10_668,
  mslAltitudeM: null,
  speedMps: 240,
  headingDeg: 310,
  accuracyM: 8,
};
const MISSING_VALUES = { altitudeM: null, speedMps: null, headingDeg: null, accuracyM: null };

beforeEach(() => jest.useFakeTimers({ now: RECEIVED_MS }));

describe("expo-location/next", () => {
  test("maps every field, with both altitudes", () => {
    expect(mapNextPosition(createNextPosition())).toEqual({ ...CRUISE_FIX, mslAltitudeM: 10_620 });
  });

  test("keeps missing values null", () => {
    const position = createNextPosition({
      altitude: null,
      speed: null,
      heading: null,
      horizontalAccuracy: null,
    });
    expect(mapNextPosition(position)).toMatchObject(MISSING_VALUES);
  });

  test("keeps real zeros", () => {
    const position = createNextPosition({ altitude: 0, speed: 0, heading: 0 });
    expect(mapNextPosition(position)).toMatchObject({ altitudeM: 0, speedMps: 0, headingDeg: 0 });
  });
});

describe("classic iOS", () => {
  beforeEach(() => setPlatform("ios"));

  test("maps every field and rounds the fractional timestamp", () => {
    expect(mapClassicLocation(createClassicLocation({}, FIX_TIME_MS + 0.37))).toEqual(CRUISE_FIX);
  });

  test("maps negative markers to null", () => {
    const coords = { altitudeAccuracy: -1, speed: -1, heading: -1, accuracy: -1 };
    expect(mapClassicLocation(createClassicLocation(coords))).toMatchObject(MISSING_VALUES);
  });

  test("keeps an altitude below sea level", () => {
    expect(mapClassicLocation(createClassicLocation({ altitude: -3 })).altitudeM).toBe(-3);
  });
});

describe("classic Android", () => {
  beforeEach(() => setPlatform("android"));

  test("maps zero markers to null, except speed", () => {
    const coords = { altitude: 0, altitudeAccuracy: 0, speed: 0, heading: 0, accuracy: 0 };
    expect(mapClassicLocation(createClassicLocation(coords))).toMatchObject({
      ...MISSING_VALUES,
      speedMps: 0,
    });
  });

  test("keeps an altitude that has no accuracy", () => {
    const location = createClassicLocation({ altitudeAccuracy: null });
    expect(mapClassicLocation(location).altitudeM).toBe(10_668);
  });

  test("keeps a measured altitude of zero", () => {
    expect(mapClassicLocation(createClassicLocation({ altitude: 0 })).altitudeM).toBe(0);
  });
});
