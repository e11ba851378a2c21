import type { Vector } from "@/graphics/vector";
import { GPS_LOST_MS } from "@/telemetry/thresholds";

/** The share of the point budget that gap boundaries may take. */
const GAP_BUDGET_RATIO = 1 / 3;

export interface SeriesVertex extends Vector {
  timeMs: number;
  /** Time since the previous sample of the original series. */
  intervalMs: number;
}

/** Finds the vertex that lies farthest from where constant motion would put it at its time. */
function findFarthestVertex(
  vertices: readonly SeriesVertex[],
  startIndex: number,
  endIndex: number
): { index: number; squaredError: number } {
  const start = vertices[startIndex] as SeriesVertex;
  const end = vertices[endIndex] as SeriesVertex;
  const durationMs = end.timeMs - start.timeMs || 1;
  const farthest = { index: Math.floor((startIndex + endIndex) / 2), squaredError: 0 };
  for (let index = startIndex + 1; index < endIndex; index += 1) {
    const vertex = vertices[index] as SeriesVertex;
    const ratio = (vertex.timeMs - start.timeMs) / durationMs;
    const errorX = start.x + (end.x - start.x) * ratio - vertex.x;
    const errorY = start.y + (end.y - start.y) * ratio - vertex.y;
    const errorZ = start.z + (end.z - start.z) * ratio - vertex.z;
    const squaredError = errorX * errorX + errorY * errorY + errorZ * errorZ;
    if (squaredError > farthest.squaredError) {
      farthest.index = index;
      farthest.squaredError = squaredError;
    }
  }
  return farthest;
}

/** Returns the indices of both ends of the series and of its longest gaps, in ascending order. */
function listAnchorIndices(vertices: readonly SeriesVertex[], maxGapCount: number): number[] {
  const gapIndices = vertices
    .map(({ intervalMs }, index) => ({ intervalMs, index }))
    .filter(({ intervalMs, index }) => index > 0 && intervalMs > GPS_LOST_MS)
    .sort((first, second) => second.intervalMs - first.intervalMs || first.index - second.index)
    .slice(0, maxGapCount)
    .flatMap(({ index }) => [index - 1, index]);
  return [...new Set([0, ...gapIndices, vertices.length - 1])].sort((a, b) => a - b);
}

/**
 * Keeps the `maxCount` most significant vertices, ranked by the Douglas-Peucker algorithm.
 * The error is measured at equal times, so the result also interpolates correctly by time.
 */
export function simplifySeries<Vertex extends SeriesVertex>(
  vertices: readonly Vertex[],
  maxCount: number
): Vertex[] {
  if (vertices.length <= maxCount) {
    return [...vertices];
  }
  const anchorIndices = listAnchorIndices(vertices, Math.floor((maxCount * GAP_BUDGET_RATIO) / 2));
  const candidates: { index: number; squaredError: number }[] = [];

  function rankRange(startIndex: number, endIndex: number, parentSquaredError: number): void {
    if (endIndex - startIndex < 2) {
      return;
    }
    const candidate = findFarthestVertex(vertices, startIndex, endIndex);
    // A vertex must not outrank the one whose selection exposed it.
    candidate.squaredError = Math.min(candidate.squaredError, parentSquaredError * 0.999);
    candidates.push(candidate);
    rankRange(startIndex, candidate.index, candidate.squaredError);
    rankRange(candidate.index, endIndex, candidate.squaredError);
  }

  for (const [rangeIndex, endIndex] of anchorIndices.slice(1).entries()) {
    rankRange(anchorIndices[rangeIndex] as number, endIndex, Number.POSITIVE_INFINITY);
  }
  const rankedIndices = candidates
    .sort((first, second) => second.squaredError - first.squaredError || first.index - second.index)
    .map(({ index }) => index);
  const keptIndices = new Set([...anchorIndices, ...rankedIndices].slice(0, maxCount));
  return vertices.filter((_vertex, index) => keptIndices.has(index));
}
