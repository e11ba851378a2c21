import { rateAccuracy } from "@/telemetry/fixRules";
import { createFixValidator } from "@/telemetry/fixValidator";
import { createPhaseDetector } from "@/telemetry/phases/phaseDetector";
import { createPhaseTimeline } from "@/telemetry/phases/phaseTimeline";
import { createSignalLog } from "@/telemetry/signalLog";
import { computeAverageSmoothness, createSmoothnessMeter } from "@/telemetry/smoothnessMeter";
import { GPS_LOST_MS } from "@/telemetry/thresholds";
import { createTimelineClock } from "@/telemetry/timelineClock";
import { type Analysis, createTrackAnalyzer } from "@/telemetry/trackAnalyzer";
import type { FlightSummary, PhaseSegment, SmoothnessTotals } from "@/types/flight";
import type {
  GpsQuality,
  LiveReadings,
  MotionSample,
  RecordedFix,
  TrackPoint,
  TrackSample,
} from "@/types/telemetry";

export interface TelemetryEngine {
  /** `sample` is null for a rejected fix. Stored points passed back in rebuild the same state. */
  addFix: (fix: RecordedFix) => { point: TrackPoint; sample: TrackSample | null };
  /** Skips validation and trusts `point.timeMs`. */
  addAcceptedPoint: (point: TrackPoint) => TrackSample;
  addMotionSample: (sample: MotionSample, clockMs: number) => void;
  getSmoothnessTotals: () => SmoothnessTotals;
  /** Converts a reading of the device clock to the flight's timeline. */
  toTimelineMs: (clockMs: number) => number;
  getReadings: (clockMs: number) => LiveReadings;
  /** The live timeline. The array keeps its identity until it changes. */
  getSegments: (clockMs: number) => readonly PhaseSegment[];
  /** `endTimeMs` is on the timeline. Leaves the engine unchanged. */
  summarize: (endTimeMs: number) => { summary: FlightSummary; segments: PhaseSegment[] };
}

export function createTelemetryEngine(
  startedAtMs: number,
  smoothnessTotals?: SmoothnessTotals
): TelemetryEngine {
  const clock = createTimelineClock(startedAtMs);
  const validateFix = createFixValidator(clock, startedAtMs);
  const signalLog = createSignalLog();
  const detector = createPhaseDetector();
  const analyzer = createTrackAnalyzer(detector);
  const timeline = createPhaseTimeline(detector, signalLog);
  const smoothness = createSmoothnessMeter(smoothnessTotals);
  let latestPoint: TrackPoint | null = null;
  let latestAnalysis: Analysis | null = null;
  /** Outlasts a rejected first fix after Resume. */
  let hasDatumChanged = false;

  function logPoint(point: TrackPoint): void {
    latestPoint = point;
    hasDatumChanged ||= point.isAfterResume;
    signalLog.addPoint(point);
  }

  function analyzePoint(point: TrackPoint): Analysis {
    latestAnalysis = analyzer.addPoint(point, hasDatumChanged);
    hasDatumChanged = false;
    return latestAnalysis;
  }

  function getGpsQuality(timeMs: number, isStale: boolean): GpsQuality {
    if (!latestPoint) {
      return "searching";
    }
    if (timeMs - clock.getLatestArrivalMs() >= GPS_LOST_MS) {
      return "lost";
    }
    // Fixes that keep being rejected are no good signal, whatever accuracy they claim.
    return isStale && !latestPoint.isAccepted ? "poor" : rateAccuracy(latestPoint.accuracyM);
  }

  function getReadings(clockMs: number): LiveReadings {
    const timeMs = clock.convertClockTime(clockMs);
    const sample = latestAnalysis?.sample;
    const isStale = sample !== undefined && timeMs - sample.timeMs >= GPS_LOST_MS;
    return {
      timeMs,
      elapsedS: (timeMs - startedAtMs) / 1000,
      gpsQuality: getGpsQuality(timeMs, isStale),
      accuracyM: latestPoint?.accuracyM ?? null,
      acceptedFixAgeS: sample ? (timeMs - sample.timeMs) / 1000 : null,
      isStale,
      position: sample
        ? { latitudeDeg: sample.latitudeDeg, longitudeDeg: sample.longitudeDeg }
        : null,
      speedMps: sample?.speedMps ?? null,
      altitudeM: sample?.altitudeM ?? null,
      headingDeg: latestAnalysis?.headingDeg ?? null,
      verticalRateMps: latestAnalysis?.verticalRateMps ?? null,
      distanceM: analyzer.getDistanceM(),
      smoothness: smoothness.getScore(clockMs),
      ...timeline.getPhaseReadings(timeMs),
      landedAtMs: detector.getLandedAtMs(),
      arrivedAtMs: analyzer.getArrivedAtMs(),
    };
  }

  function buildSummary(endTimeMs: number): FlightSummary {
    const durationMs = Math.max(endTimeMs - startedAtMs, 0);
    const airTimeMs = detector.getAirTimeMs(endTimeMs);
    const coveredMs = Math.min(signalLog.getCoveredMs(endTimeMs), durationMs);
    return {
      durationS: Math.round(durationMs / 1000),
      airTimeS: airTimeMs === null ? null : Math.round(airTimeMs / 1000),
      distanceM: analyzer.getDistanceM(),
      maxSpeedMps: analyzer.getMaxSpeedMps(),
      maxAltitudeM: analyzer.getMaxAltitudeM(),
      avgSmoothness: computeAverageSmoothness(smoothness.getTotals()),
      gpsCoverageRatio: durationMs > 0 ? coveredMs / durationMs : 0,
    };
  }

  return {
    getReadings,
    addMotionSample: smoothness.addSample,
    getSmoothnessTotals: smoothness.getTotals,
    toTimelineMs: clock.convertClockTime,
    getSegments: (clockMs) => timeline.getLiveSegments(clock.convertClockTime(clockMs)),

    addFix(fix) {
      const point = validateFix(fix);
      logPoint(point);
      if (!point.isAccepted) {
        return { point, sample: null };
      }
      const { sample, verticalRateMps } = analyzePoint(point);
      point.verticalRateMps = verticalRateMps;
      return { point, sample };
    },

    addAcceptedPoint(point) {
      clock.advanceTo(point.timeMs);
      logPoint(point);
      return analyzePoint(point).sample;
    },

    summarize: (endTimeMs) => ({
      summary: buildSummary(endTimeMs),
      segments: timeline.buildSavedSegments(endTimeMs),
    }),
  };
}
