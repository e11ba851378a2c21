import { geoInterpolate } from "d3-geo";
import { createProjection, type MapView } from "@/graphics/map/mapView";
import { formatRuns, type LinePaths, splitIntoRuns } from "@/graphics/phaseRuns";
import { listKnownPhaseSpans } from "@/graphics/phaseSpans";
import { locateTime } from "@/graphics/series";
import type { PhaseSegment, Position } from "@/types/flight";
import type { Point, TracePoint } from "@/types/graphics";

const GAP_STEP_PX = 12;

function interpolateGreatCircle(start: Position, end: Position, ratio: number): Position {
  const [longitudeDeg, latitudeDeg] = geoInterpolate(
    [start.longitudeDeg, start.latitudeDeg],
    [end.longitudeDeg, end.latitudeDeg]
  )(ratio);
  return { latitudeDeg, longitudeDeg };
}

/** Follows the great circle through a gap. Returns null for an empty trace. */
export function getPositionAt(trace: readonly TracePoint[], timeMs: number): Position | null {
  const location = locateTime(trace, timeMs);
  return location && interpolateGreatCircle(location.previous, location.next, location.ratio);
}

/** Lists the positions that a map must contain: the trace and the middle of each gap. */
export function listRoutePositions(trace: readonly TracePoint[]): Position[] {
  return trace.flatMap((point, index) => {
    const previous = trace[index - 1];
    return previous && point.isAfterGap
      ? [interpolateGreatCircle(previous, point, 0.5), point]
      : point;
  });
}

export interface Route {
  paths: LinePaths;
  /** Every vertex of `paths`, in chronological order. */
  points: Point[];
}

export function buildRoute(
  trace: readonly TracePoint[],
  segments: readonly PhaseSegment[],
  view: MapView
): Route {
  const project = createProjection(view);
  const points = trace.map((point) => {
    const { x, y } = project(point);
    return { x, y, timeMs: point.timeMs, isAfterGap: point.isAfterGap };
  });

  function getGapPoints(index: number): Point[] {
    const [start, end] = trace.slice(index - 1, index + 1) as [TracePoint, TracePoint];
    const startPoint = project(start);
    const endPoint = project(end);
    const lengthPx = Math.hypot(endPoint.x - startPoint.x, endPoint.y - startPoint.y);
    const stepCount = Math.ceil(lengthPx / GAP_STEP_PX);
    return Array.from({ length: stepCount + 1 }, (_value, stepIndex) =>
      project(interpolateGreatCircle(start, end, stepIndex / stepCount))
    );
  }

  const spans = listKnownPhaseSpans(segments, Number.POSITIVE_INFINITY);
  const runs = splitIntoRuns(points, spans, getGapPoints);
  return { paths: formatRuns(runs), points: runs.flatMap((run) => run.points) };
}
