import { Accelerometer } from "expo-sensors";
import { deviceMotion } from "@/services/device/motion";
import { mockAppState } from "@/test/services/device/mocks/platform";

jest.mock("expo-sensors", () => ({
  Accelerometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
}));

const MEASUREMENT = { x: 0, y: -0.6, z: 0.8, timestamp: 5120.25 };
const onSample = jest.fn();
let sensor: ReturnType<typeof mockSensor>;
let emitAppState: ReturnType<typeof mockAppState>;

/** Follows SensorProxy.kt: the sensor starts when the listener count rises from zero. */
function mockSensor() {
  const listeners = new Set();
  let isObserving = false;
  jest.mocked(Accelerometer.addListener).mockImplementation((listener) => {
    isObserving ||= listeners.size === 0;
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return {
    destroyActivity() {
      isObserving = false;
    },
    emit() {
      for (const listener of isObserving ? listeners : []) {
        listener(MEASUREMENT);
      }
    },
  };
}

beforeEach(() => {
  onSample.mockClear();
  sensor = mockSensor();
  emitAppState = mockAppState();
});

test("samples every 100 ms", () => {
  deviceMotion.subscribe(onSample);

  expect(Accelerometer.setUpdateInterval).toHaveBeenCalledWith(100);
});

test("converts g to m/s² and seconds to milliseconds", () => {
  deviceMotion.subscribe(onSample);
  sensor.emit();

  expect(onSample).toHaveBeenCalledWith({
    sensorTimeMs: 5_120_250,
    magnitudeMps2: expect.closeTo(9.807, 2),
  });
});

test("samples continue after Android destroys and recreates the Activity", () => {
  deviceMotion.subscribe(onSample);
  emitAppState("background");
  sensor.destroyActivity();
  emitAppState("active");
  sensor.emit();

  expect(onSample).toHaveBeenCalledTimes(1);
});

test("a foreground entry after unsubscribing starts nothing", () => {
  deviceMotion.subscribe(onSample)();
  emitAppState("background");
  emitAppState("active");
  sensor.emit();

  expect(onSample).not.toHaveBeenCalled();
});
