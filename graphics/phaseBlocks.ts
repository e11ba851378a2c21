import { getRatio } from "@/graphics/math";
import { listPhaseSpans } from "@/graphics/phaseSpans";
import type { Phase, PhaseSegment } from "@/types/flight";
import type { TimeRange } from "@/types/graphics";

/** A shorter gap is too narrow to hatch alone. */
const MIN_GAP_RATIO = 0.015;
/** Short gaps are hatched together where they take this share of the time. */
const MIN_CLUSTER_LOSS_RATIO = 0.1;

export interface RatioRange {
  startRatio: number;
  endRatio: number;
}

export interface PhaseBlock extends RatioRange {
  /** Null before the first movement. */
  phase: Phase | null;
}

function toRatioRange(part: TimeRange, { startMs, endMs }: TimeRange): RatioRange {
  return {
    startRatio: getRatio(part.startMs, startMs, endMs),
    endRatio: getRatio(part.endMs, startMs, endMs),
  };
}

function listGapClusters(
  segments: readonly PhaseSegment[],
  endMs: number,
  minGapMs: number
): TimeRange[] {
  const clusters: (TimeRange & { lostMs: number })[] = [];
  for (const segment of segments) {
    const gapEndMs = segment.endMs ?? endMs;
    const lostMs = gapEndMs - segment.startMs;
    if (segment.phase !== "unknown" || lostMs >= minGapMs) {
      continue;
    }
    const cluster = clusters.at(-1);
    if (cluster && segment.startMs - cluster.endMs < minGapMs) {
      cluster.endMs = gapEndMs;
      cluster.lostMs += lostMs;
    } else {
      clusters.push({ startMs: segment.startMs, endMs: gapEndMs, lostMs });
    }
  }
  return clusters.filter(
    (cluster) => cluster.lostMs >= (cluster.endMs - cluster.startMs) * MIN_CLUSTER_LOSS_RATIO
  );
}

/** Divides `range` into blocks, whose number stays small however many gaps the flight has. */
export function listPhaseBlocks(segments: readonly PhaseSegment[], range: TimeRange): PhaseBlock[] {
  const { startMs, endMs } = range;
  const spans = listPhaseSpans(segments, endMs, (endMs - startMs) * MIN_GAP_RATIO);
  const stationarySpan = { phase: null, startMs, endMs: spans[0]?.startMs ?? endMs };
  return [stationarySpan, ...spans]
    .map((span) => ({ phase: span.phase, ...toRatioRange(span, range) }))
    .filter((block) => block.endRatio > block.startRatio);
}

/** Lists the stretches where gaps too short for a block of their own kept occurring. */
export function listIntermittentRanges(
  segments: readonly PhaseSegment[],
  range: TimeRange
): RatioRange[] {
  return listGapClusters(segments, range.endMs, (range.endMs - range.startMs) * MIN_GAP_RATIO)
    .map((cluster) => toRatioRange(cluster, range))
    .filter(({ startRatio, endRatio }) => endRatio - startRatio >= MIN_GAP_RATIO / 3);
}
