import { scaleLinear } from "d3-scale";
import { getRatio } from "@/graphics/math";
import { listPhaseSpans } from "@/graphics/phaseSpans";
import type { Phase, PhaseSegment } from "@/types/flight";
import type { TimeRange } from "@/types/graphics";

/** A shorter gap is too narrow to hatch alone. */
const MIN_GAP_RATIO = 0.015;
const MIN_BLOCK_RATIO = 0.02;
/** Short gaps are hatched together where they take this share of the time. */
const MIN_CLUSTER_LOSS_RATIO = 0.2;

export interface RatioRange {
  /** Identifies the range while a recording goes on and its ratios change. */
  startMs: number;
  startRatio: number;
  endRatio: number;
}

export interface PhaseBlock extends RatioRange {
  /** Null before the first movement. */
  phase: Phase | null;
}

function toRatioRange(part: TimeRange, { startMs, endMs }: TimeRange): RatioRange {
  return {
    startMs: part.startMs,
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
function listIntermittentRanges(segments: readonly PhaseSegment[], range: TimeRange): RatioRange[] {
  return listGapClusters(segments, range.endMs, (range.endMs - range.startMs) * MIN_GAP_RATIO)
    .map((cluster) => toRatioRange(cluster, range))
    .filter(({ startRatio, endRatio }) => endRatio - startRatio >= MIN_GAP_RATIO / 3);
}

/** Widens the blocks of short phases, such as takeoff, so that each one stays visible. */
export function layOutPhaseBar(
  segments: readonly PhaseSegment[],
  range: TimeRange
): { blocks: PhaseBlock[]; intermittentRanges: RatioRange[] } {
  const blocks = listPhaseBlocks(segments, range);
  const widths = blocks.map((block) =>
    Math.max(block.endRatio - block.startRatio, block.phase ? MIN_BLOCK_RATIO : 0)
  );
  const totalWidth = widths.reduce((sum, width) => sum + width, 0);
  let offset = 0;
  const edges = widths.map((width) => {
    offset += width;
    return offset / totalWidth;
  });
  const stretch = scaleLinear([0, ...blocks.map((block) => block.endRatio)], [0, ...edges]);
  const stretchRange = ({ startMs, startRatio, endRatio }: RatioRange): RatioRange => ({
    startMs,
    startRatio: stretch(startRatio),
    endRatio: stretch(endRatio),
  });
  return {
    blocks: blocks.map((block) => ({ phase: block.phase, ...stretchRange(block) })),
    intermittentRanges: listIntermittentRanges(segments, range).map(stretchRange),
  };
}
