import { createAltitudeEstimator } from "@/telemetry/altitudeEstimator";
import { type ArrivalDetector, createArrivalDetector } from "@/telemetry/arrivalDetector";
import { createOdometer } from "@/telemetry/odometer";
import { createPeakTracker } from "@/telemetry/peakTracker";
import type { Observation } from "@/telemetry/phases/condition";
import type { PhaseDetector } from "@/telemetry/phases/phaseDetector";
import {
  MAX_RELOCATION_DISTANCE_M,
  MIN_ALTITUDE_RECORD_COUNT,
  MIN_SPEED_RECORD_COUNT,
} from "@/telemetry/thresholds";
import { createVelocityEstimator } from "@/telemetry/velocityEstimator";
import type { TrackPoint, TrackSample } from "@/types/telemetry";

export interface Analysis {
  sample: TrackSample;
  headingDeg: number | null;
  verticalRateMps: number | null;
}

/** Filters the accepted points, derives their values and passes them to phase detection. */
export interface TrackAnalyzer {
  addPoint: (point: TrackPoint, hasDatumChanged: boolean) => Analysis;
  getDistanceM: () => number;
  getMaxSpeedMps: () => number | null;
  getMaxAltitudeM: () => number | null;
  getArrivedAtMs: () => number | null;
}

export function createTrackAnalyzer(detector: PhaseDetector): TrackAnalyzer {
  const odometer = createOdometer();
  const estimateVelocity = createVelocityEstimator();
  const estimateAltitude = createAltitudeEstimator();
  const speedPeak = createPeakTracker(MIN_SPEED_RECORD_COUNT);
  const altitudePeak = createPeakTracker(MIN_ALTITUDE_RECORD_COUNT);
  let arrival: ArrivalDetector | null = null;
  let previousSample: TrackSample | null = null;

  function detectArrival(observation: Observation): void {
    const landedAtMs = detector.getLandedAtMs();
    if (landedAtMs === null) {
      return;
    }
    if (arrival?.landedAtMs !== landedAtMs) {
      arrival = createArrivalDetector(landedAtMs, observation);
    }
    arrival.addObservation(observation);
  }

  function processObservation(observation: Observation, recordSpeedMps: number | null): void {
    const wasAirborne = detector.isAirborne();
    speedPeak.addValue(recordSpeedMps, observation.timeMs, wasAirborne);
    altitudePeak.addValue(observation.altitudeM, observation.timeMs, wasAirborne);
    detector.addObservation(observation);
    detectArrival(observation);
    const isFlightRetracted =
      wasAirborne && !detector.isAirborne() && detector.getLandedAtMs() === null;
    if (isFlightRetracted) {
      speedPeak.discardAirbornePeak();
      altitudePeak.discardAirbornePeak();
    }
  }

  function addPoint(point: TrackPoint, hasDatumChanged: boolean): Analysis {
    const { timeMs } = point;
    const legKind = odometer.addPoint(point, previousSample);
    const { latitudeDeg, longitudeDeg } = (legKind === "offRoute" && odometer.getAnchor()) || point;
    const velocity = estimateVelocity(point, legKind !== "continuous");
    const altitude = estimateAltitude(point, velocity.displayedSpeedMps, hasDatumChanged);
    const observation: Observation = {
      timeMs,
      latitudeDeg,
      longitudeDeg,
      speedMps: velocity.speedMps,
      altitudeM: altitude.altitudeM,
      verticalRateMps: altitude.verticalRateMps,
      verticalRateTimeMs: altitude.verticalRateTimeMs,
    };
    processObservation(observation, velocity.recordSpeedMps);
    const sample: TrackSample = {
      timeMs,
      latitudeDeg,
      longitudeDeg,
      altitudeM: altitude.displayedAltitudeM,
      speedMps: velocity.displayedSpeedMps,
      isRelocation: legKind === "jump" && odometer.getDistanceM() < MAX_RELOCATION_DISTANCE_M,
    };
    previousSample = sample;
    return { sample, headingDeg: velocity.headingDeg, verticalRateMps: altitude.verticalRateMps };
  }

  return {
    addPoint,
    getDistanceM: odometer.getDistanceM,
    getMaxSpeedMps: speedPeak.getPeak,
    getMaxAltitudeM: altitudePeak.getPeak,
    getArrivedAtMs: () =>
      detector.getLandedAtMs() === null ? null : (arrival?.getArrivedAtMs() ?? null),
  };
}
