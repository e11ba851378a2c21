import { geoContains } from "d3-geo";
import { getViewAxes, type MapView } from "@/graphics/map/mapView";
import {
  type BoundingCap,
  getChunkVectors,
  intersectsCap,
  type Outline,
  type OutlineChunk,
} from "@/graphics/map/outline";
import type { Vector } from "@/graphics/vector";
import { RADIANS_PER_DEGREE } from "@/telemetry/geodesy";

/** Path coordinates are integers in this fraction of a pixel, because integers format fastest. */
export const UNITS_PER_PIXEL = 4;
/** Detail below this size is left out. */
const MIN_STEP_PX = 1.5;
/** Keeps the bend where an outline meets the clip circle out of view. */
const CLIP_MARGIN_CHORD = 0.02;

interface OutlinePen {
  clipCap: BoundingCap;
  /** Returns the commands that continue the current outline to `vector`. */
  drawTo: (vector: Vector) => string;
  startOutline: () => void;
}

/**
 * Projects like `createProjection`, but allocates nothing and uses no trigonometry: under an
 * interpreter, d3's `geoPath` takes several times longer. A filled outline follows the clip
 * circle while it is outside, and a stroked one is interrupted.
 */
function createPen(view: MapView, isFilled: boolean): OutlinePen {
  const { center, east, north } = getViewAxes(view);
  const cornerChord = Math.hypot(view.width, view.height) / 2 / view.scale;
  const clipChord = Math.min(view.horizonChord, cornerChord + CLIP_MARGIN_CHORD);
  const minDepth = 1 - clipChord ** 2 / 2;
  const scale = view.scale * UNITS_PER_PIXEL;
  const clipRadius = Math.round(clipChord * scale);
  const minStep = MIN_STEP_PX * UNITS_PER_PIXEL;
  let isStarted = false;
  let wasOutside = false;
  let lastX = 0;
  let lastY = 0;

  function getCommand(x: number, y: number, isOutside: boolean): string {
    if (!isStarted) {
      return "M";
    }
    if (!(isOutside && wasOutside)) {
      return "L";
    }
    const sweepFlag = lastX * y > lastY * x ? 1 : 0;
    return isFilled ? `A${clipRadius} ${clipRadius} 0 0 ${sweepFlag} ` : "M";
  }

  function drawTo(vector: Vector): string {
    const depth = vector.x * center.x + vector.y * center.y + vector.z * center.z;
    const eastward = vector.x * east.x + vector.y * east.y;
    const northward = vector.x * north.x + vector.y * north.y + vector.z * north.z;
    const isOutside = depth < minDepth;
    const factor = isOutside
      ? clipRadius / (Math.hypot(eastward, northward) || 1)
      : scale * Math.sqrt(2 / (1 + depth));
    const x = Math.round(eastward * factor);
    const y = Math.round(-northward * factor);
    if (
      isStarted &&
      isOutside === wasOutside &&
      (x - lastX) ** 2 + (y - lastY) ** 2 < minStep ** 2
    ) {
      return "";
    }
    const command = getCommand(x, y, isOutside);
    isStarted = true;
    wasOutside = isOutside;
    lastX = x;
    lastY = y;
    return `${command}${x} ${y}`;
  }

  function startOutline(): void {
    isStarted = false;
  }

  return { clipCap: { center, radius: clipChord }, drawTo, startOutline };
}

function drawChunk(pen: OutlinePen, chunk: OutlineChunk, scale: number): string {
  const vectors = getChunkVectors(chunk);
  const lastIndex = vectors.length - 1;
  const stride = Math.ceil((lastIndex * MIN_STEP_PX) / (3 * chunk.radius * scale));
  let path = "";
  for (let index = 0; index < lastIndex; index += stride) {
    path += pen.drawTo(vectors[index] as Vector);
  }
  return path + pen.drawTo(vectors[lastIndex] as Vector);
}

function isVisible(outline: Outline, pen: OutlinePen, view: MapView): boolean {
  return outline.radius * view.scale >= MIN_STEP_PX / 2 && intersectsCap(outline, pen.clipCap);
}

/** Tests the same coarse ring that is drawn for chunks out of view. */
function containsAntipode(ring: Outline, { x, y, z }: Vector): boolean {
  if (!intersectsCap(ring, { center: { x: -x, y: -y, z: -z }, radius: 0 })) {
    return false;
  }
  const corners = ring.chunks.map((chunk) => chunk.coordinates[0] as number[]);
  return geoContains({ type: "Polygon", coordinates: [[...corners, ...corners.slice(0, 1)]] }, [
    Math.atan2(-y, -x) / RADIANS_PER_DEGREE,
    Math.asin(-z) / RADIANS_PER_DEGREE,
  ]);
}

/** Returns path data for the even-odd fill rule, with the origin at the middle of the view. */
export function buildFilledPath(rings: readonly Outline[], view: MapView): string {
  const pen = createPen(view, true);
  const radius = Math.round(pen.clipCap.radius * view.scale * UNITS_PER_PIXEL);
  const halfCircle = `A${radius} ${radius} 0 0 1 `;
  let path = "";
  for (const ring of rings.filter((outline) => isVisible(outline, pen, view))) {
    pen.startOutline();
    for (const chunk of ring.chunks) {
      path += intersectsCap(chunk, pen.clipCap)
        ? drawChunk(pen, chunk, view.scale)
        : pen.drawTo(chunk.start);
    }
    path += `${pen.drawTo((ring.chunks[0] as OutlineChunk).start)}Z`;
    // A ring around the antipode is projected inside out; the clip circle inverts it again.
    if (containsAntipode(ring, pen.clipCap.center)) {
      path += `M${radius} 0${halfCircle}${-radius} 0${halfCircle}${radius} 0Z`;
    }
  }
  return path;
}

/** Returns path data with the origin at the middle of the view. */
export function buildStrokedPath(lines: readonly Outline[], view: MapView): string {
  const pen = createPen(view, false);
  let path = "";
  for (const line of lines.filter((outline) => isVisible(outline, pen, view))) {
    pen.startOutline();
    for (const chunk of line.chunks) {
      if (intersectsCap(chunk, pen.clipCap)) {
        path += drawChunk(pen, chunk, view.scale);
      } else {
        pen.startOutline();
      }
    }
  }
  return path;
}
