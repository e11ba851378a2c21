import { computeDistanceM } from "@/telemetry/geodesy";
import {
  GOOD_ACCURACY_M,
  GPS_LOST_MS,
  MAX_ACCURACY_M,
  MAX_IMPLIED_SPEED_MPS,
} from "@/telemetry/thresholds";
import type { FlightSummary, Phase, PhaseSegment, SmoothnessTotals } from "@/types/flight";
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

function selectPhase(phase: Phase | null, speedMps: number, rateMps: number): Phase | null {
  if (speedMps < 40) {
    if (phase === "descent" || (phase === "landing" && speedMps > 25)) {
      return "landing";
    }
    return speedMps >= 3 ? "taxi" : phase;
  }
  if (phase === "taxi") {
    return rateMps > 2 ? "takeoff" : phase;
  }
  if (Math.abs(rateMps) > 2.5) {
    return rateMps > 0 ? "climb" : "descent";
  }
  return phase === "climb" ? "cruise" : phase;
}

export function createTelemetryEngine(
  startedAtMs: number,
  smoothnessTotals: SmoothnessTotals = { measuredDurationS: 0, weightedScoreSum: 0 }
): TelemetryEngine {
  let last: TrackPoint | null = null;
  let latestFix: RecordedFix | null = null;
  let timeMs = startedAtMs;
  let distanceM = 0;
  let maxSpeedMps: number | null = null;
  let maxAltitudeM: number | null = null;
  let segments: PhaseSegment[] = [];

  function addAcceptedPoint(point: TrackPoint): TrackSample {
    const altitudeM = point.mslAltitudeM ?? point.altitudeM;
    distanceM += last ? computeDistanceM(last, point) : 0;
    last = point;
    maxSpeedMps = Math.max(maxSpeedMps ?? 0, point.speedMps ?? 0);
    maxAltitudeM = Math.max(maxAltitudeM ?? 0, altitudeM ?? 0);
    const openPhase = segments.at(-1)?.phase ?? null;
    const phase = selectPhase(openPhase, point.speedMps ?? 0, point.verticalRateMps ?? 0);
    if (phase && phase !== openPhase) {
      segments = [...closeSegments(point.timeMs), { phase, startMs: point.timeMs, endMs: null }];
    }
    const { latitudeDeg, longitudeDeg, speedMps } = point;
    return { timeMs: point.timeMs, latitudeDeg, longitudeDeg, altitudeM, speedMps };
  }

  function closeSegments(endMs: number): PhaseSegment[] {
    return segments.map((segment) => ({ ...segment, endMs: segment.endMs ?? endMs }));
  }

  function getGpsQuality(clockMs: number): GpsQuality {
    if (!latestFix) {
      return "searching";
    }
    if (clockMs - latestFix.receivedMs >= GPS_LOST_MS) {
      return "lost";
    }
    const accuracyM = latestFix.accuracyM ?? Number.POSITIVE_INFINITY;
    if (accuracyM > MAX_ACCURACY_M) {
      return "poor";
    }
    return accuracyM > GOOD_ACCURACY_M ? "fair" : "good";
  }

  return {
    addAcceptedPoint,
    addFix(fix) {
      latestFix = fix;
      const intervalS = last ? (fix.fixTimeMs - last.fixTimeMs) / 1000 : 1;
      const isAccepted =
        (fix.accuracyM ?? Number.POSITIVE_INFINITY) <= MAX_ACCURACY_M &&
        intervalS > 0 &&
        (!last || computeDistanceM(last, fix) <= MAX_IMPLIED_SPEED_MPS * intervalS);
      timeMs = Math.max(timeMs, fix.fixTimeMs);
      const verticalRateMps =
        isAccepted && last ? ((fix.altitudeM ?? 0) - (last.altitudeM ?? 0)) / intervalS : null;
      const point = { ...fix, timeMs, isAccepted, verticalRateMps };
      return { point, sample: isAccepted ? addAcceptedPoint(point) : null };
    },
    addMotionSample: () => undefined,
    getSmoothnessTotals: () => smoothnessTotals,
    toTimelineMs: (clockMs) => Math.max(clockMs, timeMs),
    getReadings: (clockMs) => ({
      timeMs: clockMs,
      elapsedS: (clockMs - startedAtMs) / 1000,
      gpsQuality: getGpsQuality(clockMs),
      accuracyM: latestFix?.accuracyM ?? null,
      acceptedFixAgeS: last && (clockMs - last.timeMs) / 1000,
      isStale: last !== null && clockMs - last.timeMs >= GPS_LOST_MS,
      position: last && { latitudeDeg: last.latitudeDeg, longitudeDeg: last.longitudeDeg },
      speedMps: last?.speedMps ?? null,
      altitudeM: last?.altitudeM ?? null,
      headingDeg: last?.headingDeg ?? null,
      verticalRateMps: last?.verticalRateMps ?? null,
      distanceM,
      smoothness: null,
      phase: segments.at(-1)?.phase ?? null,
      phaseStartMs: segments.at(-1)?.startMs ?? null,
      lastKnownPhase: segments.at(-1)?.phase ?? null,
      landedAtMs: null,
      arrivedAtMs: null,
    }),
    getSegments: () => segments,
    summarize: (endTimeMs) => ({
      summary: {
        durationS: Math.round((endTimeMs - startedAtMs) / 1000),
        airTimeS: null,
        distanceM,
        maxSpeedMps,
        maxAltitudeM,
        avgSmoothness: null,
        gpsCoverageRatio: 0,
      },
      segments: closeSegments(endTimeMs),
    }),
  };
}
