import { scaleLinear } from "d3-scale";
import { area } from "d3-shape";
import { interpolate } from "@/graphics/math";
import {
  formatRuns,
  joinPathsByPhase,
  type LinePaths,
  type PlotPoint,
  splitIntoRuns,
} from "@/graphics/phaseRuns";
import type { PhaseSpan } from "@/graphics/phaseSpans";
import { locateTime, type ProfileReading } from "@/graphics/series";
import type { PhasePath, Point, ProfilePoint, Size, TimeRange } from "@/types/graphics";

export type ProfileQuantity = keyof ProfileReading;

/** The axis reaches at least this value, so that receiver noise on the ground stays flat. */
const MIN_AXIS_MAX: Record<ProfileQuantity, number> = { altitudeM: 300, speedMps: 10 };
const ROUND_MULTIPLES = [1, 1.2, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10];

export interface ProfilePlotOptions extends Size {
  quantity: ProfileQuantity;
  /** Display units per SI unit, so that the ticks are round in the user's unit. */
  unitFactor: number;
  tickIntervalCount: number;
  range: TimeRange;
  spans: readonly PhaseSpan[];
}

export interface ProfilePlot extends LinePaths, Size {
  areaPaths: PhasePath[];
  /** In SI units, from zero upward. */
  tickValues: number[];
  getY: (value: number) => number;
  /** Returns the point of the line at a time, also where the line is dashed. */
  getPointAt: (timeMs: number) => Point;
}

function roundUp(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return (ROUND_MULTIPLES.find((multiple) => multiple * magnitude >= value) ?? 10) * magnitude;
}

/** Returns null when the flight has no value of the quantity. */
export function buildProfilePlot(
  profile: readonly ProfilePoint[],
  options: ProfilePlotOptions
): ProfilePlot | null {
  const { quantity, unitFactor, tickIntervalCount, range, spans, width, height } = options;
  const values = profile.flatMap((point) => point[quantity] ?? []);
  if (values.length === 0) {
    return null;
  }
  const maxValue = Math.max(MIN_AXIS_MAX[quantity], ...values);
  const tickStep = roundUp((maxValue * unitFactor) / tickIntervalCount) / unitFactor;
  const getX = scaleLinear([range.startMs, range.endMs], [0, width]).clamp(true);
  const getY = scaleLinear([0, tickStep * tickIntervalCount], [height, 0]).clamp(true);

  const points = profile.flatMap((point, index): PlotPoint[] => {
    const value = point[quantity];
    const isAfterGap = point.isAfterGap || profile[index - 1]?.[quantity] === null;
    return value === null
      ? []
      : [{ x: getX(point.timeMs), y: getY(value), timeMs: point.timeMs, isAfterGap }];
  });
  const runs = splitIntoRuns(points, spans);
  const formatArea = area<Point>(
    ({ x }) => x,
    height,
    ({ y }) => y
  ).digits(1);

  return {
    ...formatRuns(runs),
    width,
    height,
    areaPaths: joinPathsByPhase(
      runs.filter((run) => !run.isGap),
      (run) => formatArea(run.points)
    ),
    tickValues: Array.from({ length: tickIntervalCount + 1 }, (_value, index) => index * tickStep),
    getY,
    getPointAt(timeMs) {
      const location = locateTime(points, timeMs);
      const y = location ? interpolate(location.previous.y, location.next.y, location.ratio) : 0;
      return { x: getX(timeMs), y };
    },
  };
}
