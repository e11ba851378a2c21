import { Accelerometer, type AccelerometerMeasurement } from "expo-sensors";
import { deviceLifecycle } from "@/services/device/lifecycle";
import type { MotionService } from "@/services/motion";
import type { MotionSample } from "@/types/telemetry";

const SAMPLE_INTERVAL_MS = 100;
const STANDARD_GRAVITY_MPS2 = 9.806_65;

/** The library reports acceleration in g and time in seconds. */
function toMotionSample({ x, y, z, timestamp }: AccelerometerMeasurement): MotionSample {
  return {
    sensorTimeMs: timestamp * 1000,
    magnitudeMps2: Math.hypot(x, y, z) * STANDARD_GRAVITY_MPS2,
  };
}

export const deviceMotion: MotionService = {
  subscribe(onSample) {
    const handleMeasurement = (measurement: AccelerometerMeasurement): void =>
      onSample(toMotionSample(measurement));

    // Without an accelerometer, both platforms accept the listener and never call it.
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    let subscription = Accelerometer.addListener(handleMeasurement);

    // Android stops the sensor when it destroys the Activity, and starts it again only when the
    // listener count rises from zero.
    const unsubscribeLifecycle = deviceLifecycle.subscribe((isForeground) => {
      if (isForeground) {
        subscription.remove();
        subscription = Accelerometer.addListener(handleMeasurement);
      }
    });

    return () => {
      unsubscribeLifecycle();
      subscription.remove();
    };
  },
};
