import { computeDistanceM } from "@/telemetry/geodesy";
import {
  type ConditionRun,
  getDurationMs,
  type Observation,
  updateRun,
} from "@/telemetry/phases/condition";
import {
  FINAL_STOP_MS,
  MAX_TAXI_RADIUS_M,
  MAX_TAXI_SPEED_MPS,
  MIN_STAND_STOP_MS,
  MIN_TAXI_SPEED_MPS,
  ROAD_SPEED_DURATION_MS,
  TAXI_DURATION_MS,
} from "@/telemetry/thresholds";

/** Finds the end of the taxi after one landing, and tells it from the journey that follows. */
export interface ArrivalDetector {
  landedAtMs: number;
  addObservation: (observation: Observation) => void;
  /** While the aircraft taxies, the time of its latest movement. */
  getArrivedAtMs: () => number;
}

export function createArrivalDetector(landedAtMs: number, runway: Observation): ArrivalDetector {
  let movedAtMs = runway.timeMs;
  /** The start of the latest stop that was long enough to have been at the stand. */
  let stoppedAtMs: number | null = null;
  let finalArrivalMs: number | null = null;
  let moving: ConditionRun | null = null;
  let atRoadSpeed: ConditionRun | null = null;

  function hasLeftAirport(observation: Observation): boolean {
    const isRollout = (atRoadSpeed?.first.timeMs ?? 0) - runway.timeMs < ROAD_SPEED_DURATION_MS;
    return (
      (!isRollout && getDurationMs(atRoadSpeed) >= ROAD_SPEED_DURATION_MS) ||
      computeDistanceM(runway, observation) > MAX_TAXI_RADIUS_M
    );
  }

  return {
    landedAtMs,
    getArrivedAtMs: () => finalArrivalMs ?? movedAtMs,

    addObservation(observation) {
      const { timeMs, speedMps } = observation;
      if (finalArrivalMs !== null || speedMps === null) {
        return;
      }
      moving = updateRun(moving, speedMps >= MIN_TAXI_SPEED_MPS, observation, null);
      atRoadSpeed = updateRun(atRoadSpeed, speedMps > MAX_TAXI_SPEED_MPS, observation, null);
      if (timeMs - movedAtMs >= MIN_STAND_STOP_MS) {
        stoppedAtMs = movedAtMs;
      }
      if (timeMs - movedAtMs >= FINAL_STOP_MS || hasLeftAirport(observation)) {
        finalArrivalMs = stoppedAtMs ?? movedAtMs;
      } else if (moving?.last === observation && getDurationMs(moving) >= TAXI_DURATION_MS) {
        movedAtMs = timeMs;
      }
    },
  };
}
