import type { Unsubscribe } from "@/types/common";
import type { MotionSample } from "@/types/telemetry";

export interface MotionService {
  /** Delivers a sample about every 100 ms, and none while the sensor is missing or paused. */
  subscribe: (onSample: (sample: MotionSample) => void) => Unsubscribe;
}
