import { getCenterVector, getDistance, toUnitVector, type Vector } from "@/graphics/vector";
import { RADIANS_PER_DEGREE } from "@/telemetry/geodesy";

const CHUNK_POINT_COUNT = 24;

/** A GeoJSON position: longitude and latitude in degrees. */
type Coordinates = readonly number[];

/** The part of the sphere within chord distance `radius` of `center`. */
export interface BoundingCap {
  center: Vector;
  radius: number;
}

/** Consecutive points of an outline. The last one is also the first of the next chunk. */
export interface OutlineChunk extends BoundingCap {
  coordinates: Coordinates[];
  /** Filled when the chunk is first in view. */
  vectors: Vector[] | null;
  start: Vector;
}

/** A coastline, border or graticule line, indexed so that parts out of view cost little. */
export interface Outline extends BoundingCap {
  chunks: OutlineChunk[];
}

function toVector(coordinates: Coordinates): Vector {
  return toUnitVector(coordinates[0] as number, coordinates[1] as number);
}

/** Bounds the points by their range in degrees, which needs no trigonometry for each point. */
function createChunk(coordinates: Coordinates[]): OutlineChunk {
  const first = coordinates[0] as [number, number];
  let [west, south] = first;
  let [east, north] = first;
  for (const point of coordinates as [number, number][]) {
    // Unwrapped, so that a chunk across the antimeridian stays narrow.
    const longitudeDeg = point[0] - 360 * Math.round((point[0] - first[0]) / 360);
    west = Math.min(west, longitudeDeg);
    east = Math.max(east, longitudeDeg);
    south = Math.min(south, point[1]);
    north = Math.max(north, point[1]);
  }
  const widestLatitudeRad = Math.max(0, south, -north) * RADIANS_PER_DEGREE;
  const diagonalDeg = Math.hypot((east - west) * Math.cos(widestLatitudeRad), north - south);
  return {
    center: toUnitVector((west + east) / 2, (south + north) / 2),
    radius: (diagonalDeg / 2) * RADIANS_PER_DEGREE,
    coordinates,
    vectors: null,
    start: toVector(first),
  };
}

export function createOutline(coordinates: Coordinates[]): Outline {
  const chunks: OutlineChunk[] = [];
  for (let index = 0; index < coordinates.length - 1; index += CHUNK_POINT_COUNT) {
    chunks.push(createChunk(coordinates.slice(index, index + CHUNK_POINT_COUNT + 1)));
  }
  const [firstChunk] = chunks;
  if (firstChunk && chunks.length === 1) {
    return { center: firstChunk.center, radius: firstChunk.radius, chunks };
  }
  const center = getCenterVector(chunks.map((chunk) => chunk.center));
  const radius = Math.max(
    ...chunks.map((chunk) => getDistance(center, chunk.center) + chunk.radius)
  );
  return { center, radius, chunks };
}

export function getChunkVectors(chunk: OutlineChunk): Vector[] {
  chunk.vectors ??= chunk.coordinates.map(toVector);
  return chunk.vectors;
}

export function intersectsCap(first: BoundingCap, second: BoundingCap): boolean {
  return getDistance(first.center, second.center) <= first.radius + second.radius;
}
