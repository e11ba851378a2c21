import { buildFlightDna } from "@/graphics/flightDna";
import { roundTo } from "@/graphics/math";
import { createPlausibilityTest, type FlightRecords } from "@/graphics/plausibility";
import { type SeriesVertex, simplifySeries } from "@/graphics/simplifySeries";
import { toUnitVector } from "@/graphics/vector";
import { GPS_LOST_MS } from "@/telemetry/thresholds";
import type { Moment, PhaseSegment } from "@/types/flight";
import type { FlightGraphics, ProfilePoint, TracePoint } from "@/types/graphics";
import type { TrackSample } from "@/types/telemetry";

export const TRACE_POINT_COUNT = 240;
export const PROFILE_POINT_COUNT = 160;

/** Samples are thinned to this share of the elapsed time, or to the minimum interval. */
const THINNING_RATIO = 1 / 3000;
const MIN_THINNING_INTERVAL_MS = 3000;
/** In the profile, an error of 1 m/s weighs as much as this many meters of altitude. */
const SPEED_ERROR_WEIGHT = 20;
/** Five fraction digits resolve about one meter. */
const COORDINATE_DIGIT_COUNT = 5;

interface TimedSample {
  sample: TrackSample;
  intervalMs: number;
}

interface SampleVertex extends SeriesVertex {
  sample: TrackSample;
}

interface FinishedFlight {
  startedAtMs: number;
  endedAtMs: number;
  records: FlightRecords;
  segments: readonly PhaseSegment[];
  moments: readonly Pick<Moment, "timeMs">[];
}

export interface TrackSampler {
  /** Samples must arrive in chronological order. */
  addSample: (sample: TrackSample) => void;
  /** Keeps its identity until it changes, and can lag the latest sample by a few seconds. */
  getTrace: () => readonly TracePoint[];
  /** Leaves out the samples after `endedAtMs`. */
  buildGraphics: (flight: FinishedFlight) => FlightGraphics;
}

function toTraceVertex({ sample, intervalMs }: TimedSample): SampleVertex {
  const { x, y, z } = toUnitVector(sample.longitudeDeg, sample.latitudeDeg);
  return { x, y, z, timeMs: sample.timeMs, intervalMs, sample };
}

function toProfileVertex({ sample, intervalMs }: TimedSample): SampleVertex {
  const x = sample.altitudeM ?? 0;
  const y = (sample.speedMps ?? 0) * SPEED_ERROR_WEIGHT;
  return { x, y, z: 0, timeMs: sample.timeMs, intervalMs, sample };
}

/** After simplification an edge can span many samples; it is a gap when one gap dominates it. */
function isAfterGap({ intervalMs, timeMs }: SampleVertex, previous?: SampleVertex): boolean {
  return (
    previous !== undefined &&
    intervalMs > GPS_LOST_MS &&
    intervalMs > (timeMs - previous.timeMs) / 2
  );
}

function toTrace(vertices: readonly SampleVertex[]): TracePoint[] {
  return vertices.map((vertex, index) => ({
    timeMs: Math.round(vertex.timeMs),
    latitudeDeg: roundTo(vertex.sample.latitudeDeg, COORDINATE_DIGIT_COUNT),
    longitudeDeg: roundTo(vertex.sample.longitudeDeg, COORDINATE_DIGIT_COUNT),
    isAfterGap: isAfterGap(vertex, vertices[index - 1]),
  }));
}

function toProfile(vertices: readonly SampleVertex[]): ProfilePoint[] {
  return vertices.map((vertex, index) => {
    const { altitudeM, speedMps } = vertex.sample;
    return {
      timeMs: Math.round(vertex.timeMs),
      altitudeM: altitudeM === null ? null : roundTo(altitudeM, 1),
      speedMps: speedMps === null ? null : roundTo(speedMps, 1),
      isAfterGap: isAfterGap(vertex, vertices[index - 1]),
    };
  });
}

/** Simplifying only at twice `pointCount` keeps the cost per vertex constant. */
function appendVertex(
  vertices: SampleVertex[],
  vertex: SampleVertex,
  pointCount: number
): SampleVertex[] {
  vertices.push(vertex);
  return vertices.length < 2 * pointCount ? vertices : simplifySeries(vertices, pointCount);
}

/** Reduces a track of any length to a bounded trace and profile as its samples arrive. */
export function createTrackSampler(): TrackSampler {
  let traceVertices: SampleVertex[] = [];
  let profileVertices: SampleVertex[] = [];
  let liveTrace: TracePoint[] | null = null;
  let firstTimeMs: number | null = null;
  let latestTimeMs: number | null = null;
  let nextKeptTimeMs = Number.NEGATIVE_INFINITY;
  /** The latest sample, unless it was kept. It ends the track or precedes the next gap. */
  let skippedSample: TimedSample | null = null;

  function keepSample(timedSample: TimedSample): void {
    traceVertices = appendVertex(traceVertices, toTraceVertex(timedSample), TRACE_POINT_COUNT);
    profileVertices = appendVertex(
      profileVertices,
      toProfileVertex(timedSample),
      PROFILE_POINT_COUNT
    );
    liveTrace = null;
    skippedSample = null;
  }

  function addSample(sample: TrackSample): void {
    const intervalMs = sample.timeMs - (latestTimeMs ?? sample.timeMs);
    const isGap = intervalMs > GPS_LOST_MS;
    firstTimeMs ??= sample.timeMs;
    latestTimeMs = sample.timeMs;
    if (sample.isRelocation) {
      traceVertices = [];
      skippedSample = null;
      nextKeptTimeMs = sample.timeMs;
    }
    if (!isGap && sample.timeMs < nextKeptTimeMs) {
      skippedSample = { sample, intervalMs };
      return;
    }
    if (isGap && skippedSample) {
      keepSample(skippedSample);
    }
    keepSample({ sample, intervalMs });
    const elapsedMs = sample.timeMs - firstTimeMs;
    nextKeptTimeMs = sample.timeMs + Math.max(MIN_THINNING_INTERVAL_MS, elapsedMs * THINNING_RATIO);
  }

  function getTrace(): readonly TracePoint[] {
    liveTrace ??= toTrace(traceVertices);
    return liveTrace;
  }

  function buildGraphics(flight: FinishedFlight): FlightGraphics {
    const range = { startMs: flight.startedAtMs, endMs: flight.endedAtMs };
    const tail = skippedSample ? [skippedSample] : [];
    const finishSeries = (vertices: SampleVertex[], pointCount: number): SampleVertex[] =>
      simplifySeries(
        vertices.filter(({ timeMs }) => timeMs <= range.endMs),
        pointCount
      );

    const trace = toTrace(
      finishSeries([...traceVertices, ...tail.map(toTraceVertex)], TRACE_POINT_COUNT)
    );
    const isPlausible = createPlausibilityTest(flight.records, flight.segments);
    const plausibleVertices = [...profileVertices, ...tail.map(toProfileVertex)].filter(
      ({ sample }) => isPlausible(sample)
    );
    const profile = toProfile(finishSeries(plausibleVertices, PROFILE_POINT_COUNT));
    return { trace, profile, dna: buildFlightDna(range, profile, flight.segments, flight.moments) };
  }

  return { addSample, getTrace, buildGraphics };
}
