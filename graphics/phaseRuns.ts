import { line } from "d3-shape";
import { getRatio, interpolate } from "@/graphics/math";
import type { PhaseSpan } from "@/graphics/phaseSpans";
import { PHASES, type Phase } from "@/types/flight";
import type { PhasePath, Point, SeriesPoint } from "@/types/graphics";

/** A shorter gap has no room for a dash. */
const MIN_GAP_LENGTH_PX = 5;

export interface PlotPoint extends Point, SeriesPoint {}

/** Consecutive points that are drawn alike. */
export interface PhaseRun {
  /** "unknown" for measured points whose phase was not detected. */
  phase: Phase;
  isGap: boolean;
  points: Point[];
}

export interface LinePaths {
  measuredPaths: PhasePath[];
  gapPath: string;
}

const formatLine = line<Point>(
  ({ x }) => x,
  ({ y }) => y
).digits(1);

function isVisibleGap(previous: Point, point: PlotPoint): boolean {
  return (
    point.isAfterGap && Math.hypot(point.x - previous.x, point.y - previous.y) >= MIN_GAP_LENGTH_PX
  );
}

/**
 * Splits a line at each visible gap and each change of phase. `getGapPoints` gives the course
 * of the gap that ends at an index of `points`; by default it is straight.
 */
export function splitIntoRuns(
  points: readonly PlotPoint[],
  spans: readonly PhaseSpan[],
  getGapPoints = (index: number): Point[] => points.slice(index - 1, index + 1)
): PhaseRun[] {
  const runs: PhaseRun[] = [];
  let spanIndex = 0;
  let runPoints: Point[] = [];

  function startRun(point: Point): void {
    runPoints = [point];
    runs.push({ phase: spans[spanIndex]?.phase ?? "unknown", isGap: false, points: runPoints });
  }

  function advanceSpan(timeMs: number): PhaseSpan | null {
    const nextSpan = spans[spanIndex + 1];
    if (!nextSpan || nextSpan.startMs > timeMs) {
      return null;
    }
    spanIndex += 1;
    return nextSpan;
  }

  for (const [index, point] of points.entries()) {
    const previous = points[index - 1];
    if (previous && !isVisibleGap(previous, point)) {
      for (let span = advanceSpan(point.timeMs); span; span = advanceSpan(point.timeMs)) {
        const ratio = getRatio(span.startMs, previous.timeMs, point.timeMs);
        const x = interpolate(previous.x, point.x, ratio);
        const y = interpolate(previous.y, point.y, ratio);
        runPoints.push({ x, y });
        startRun({ x, y });
      }
      runPoints.push(point);
      continue;
    }
    if (previous) {
      runs.push({ phase: "unknown", isGap: true, points: getGapPoints(index) });
    }
    spanIndex = Math.max(
      0,
      spans.findLastIndex((span) => span.startMs <= point.timeMs)
    );
    startRun(point);
  }
  return runs;
}

/** Returns one path for each phase, so that the number of SVG elements is bounded. */
export function joinPathsByPhase<Item extends { phase: Phase }>(
  items: readonly Item[],
  formatItem: (item: Item) => string | null
): PhasePath[] {
  return PHASES.map((phase) => ({
    phase,
    path: items
      .filter((item) => item.phase === phase)
      .map(formatItem)
      .join(""),
  })).filter(({ path }) => path !== "");
}

export function formatRuns(runs: readonly PhaseRun[]): LinePaths {
  const formatRun = (run: PhaseRun): string | null => formatLine(run.points);
  return {
    measuredPaths: joinPathsByPhase(
      runs.filter((run) => !run.isGap),
      formatRun
    ),
    gapPath: runs
      .filter((run) => run.isGap)
      .map(formatRun)
      .join(""),
  };
}
