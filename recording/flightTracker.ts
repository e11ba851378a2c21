import { quantizeFix } from "@/database/pointCodec";
import type { FlightCompletion } from "@/database/recordingRepository";
import { createTrackSampler } from "@/graphics/trackSampler";
import { createTelemetryEngine, type TelemetryEngine } from "@/telemetry/engine";
import type { Moment, SmoothnessTotals } from "@/types/flight";
import type { LiveSnapshot } from "@/types/recording";
import type { Fix, TrackPoint } from "@/types/telemetry";

/** Derives everything about one flight from its fixes. Has no access to storage or the device. */
export interface FlightTracker
  extends Pick<
    TelemetryEngine,
    "addMotionSample" | "getReadings" | "getSegments" | "getSmoothnessTotals" | "toTimelineMs"
  > {
  /** Returns the point to store. Passing stored points back in rebuilds the same state. */
  addFix: (fix: Fix, isAfterResume?: boolean) => TrackPoint;
  /** Trusts the time and acceptance of `point`, for a track that was validated elsewhere. */
  addValidatedPoint: (point: TrackPoint) => void;
  getSnapshot: (clockMs: number) => LiveSnapshot;
  /** `endedAtMs` is on the timeline and not before the last point. Leaves the tracker unchanged. */
  buildCompletion: (endedAtMs: number, moments: readonly Moment[]) => FlightCompletion;
}

/** A moment marked after a trimmed end keeps its label, but its position is off the route. */
function clampMoment(moment: Moment, endedAtMs: number): Moment {
  return moment.timeMs > endedAtMs ? { ...moment, timeMs: endedAtMs, position: null } : moment;
}

export function createFlightTracker(
  startedAtMs: number,
  smoothnessTotals?: SmoothnessTotals
): FlightTracker {
  const engine = createTelemetryEngine(startedAtMs, smoothnessTotals);
  const sampler = createTrackSampler();

  return {
    addMotionSample: engine.addMotionSample,
    getReadings: engine.getReadings,
    getSegments: engine.getSegments,
    getSmoothnessTotals: engine.getSmoothnessTotals,
    toTimelineMs: engine.toTimelineMs,

    addFix(fix, isAfterResume = false) {
      const { point, sample } = engine.addFix({ ...quantizeFix(fix), isAfterResume });
      if (sample) {
        sampler.addSample(sample);
      }
      return point;
    },

    addValidatedPoint(point) {
      if (point.isAccepted) {
        sampler.addSample(engine.addAcceptedPoint(point));
      }
    },

    getSnapshot: (clockMs) => ({
      readings: engine.getReadings(clockMs),
      segments: engine.getSegments(clockMs),
      trace: sampler.getTrace(),
    }),

    buildCompletion(endedAtMs, markedMoments) {
      const { summary, segments } = engine.summarize(endedAtMs);
      const moments = markedMoments.map((moment) => clampMoment(moment, endedAtMs));
      return {
        endedAtMs,
        summary,
        smoothnessTotals: engine.getSmoothnessTotals(),
        segments,
        moments,
        graphics: sampler.buildGraphics({
          startedAtMs,
          endedAtMs,
          records: summary,
          segments,
          moments,
        }),
      };
    },
  };
}
