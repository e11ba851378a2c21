import { clamp } from "@/graphics/math";
import type { Point, Size } from "@/types/graphics";

export const LABEL_HEIGHT_PX = 22;
const MAX_LABEL_WIDTH_PX = 130;
/** Generous, so that capitals and CJK characters also fit. */
const MAX_CHARACTER_WIDTH_PX = 8;
const LABEL_PADDING_PX = 32;
const MARKER_CLEARANCE_PX = 11;
const EDGE_MARGIN_PX = 4;
const OBSTACLE_MARGIN_PX = 4;
/** The bottom left corner, which labels leave free. */
const SCALE_BAR_SIZE = { width: 84, height: 28 };

export interface EndpointLabel {
  text: string;
  anchor: Point;
}

interface Box extends Point {
  width: number;
}

/** The label lies within this box, aligned toward its anchor. */
export interface LabelBox extends Box {
  alignment: "flex-start" | "center" | "flex-end";
}

function listCandidateBoxes({ x, y }: Point, width: number, size: Size): LabelBox[] {
  const middleY = y - LABEL_HEIGHT_PX / 2;
  const centeredX = clamp(x - width / 2, EDGE_MARGIN_PX, size.width - width - EDGE_MARGIN_PX);
  return [
    { x: x + MARKER_CLEARANCE_PX, y: middleY, width, alignment: "flex-start" },
    { x: x - MARKER_CLEARANCE_PX - width, y: middleY, width, alignment: "flex-end" },
    { x: centeredX, y: y + MARKER_CLEARANCE_PX, width, alignment: "center" },
    { x: centeredX, y: y - MARKER_CLEARANCE_PX - LABEL_HEIGHT_PX, width, alignment: "center" },
  ];
}

function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    Math.abs(first.y - second.y) < LABEL_HEIGHT_PX
  );
}

function countConflicts(box: LabelBox, obstacles: readonly Point[], size: Size): number {
  const right = box.x + box.width;
  const bottom = box.y + LABEL_HEIGHT_PX;
  if (box.x < 0 || box.y < 0 || right > size.width || bottom > size.height) {
    return Number.MAX_SAFE_INTEGER;
  }
  return obstacles.filter(
    ({ x, y }) =>
      x > box.x - OBSTACLE_MARGIN_PX &&
      x < right + OBSTACLE_MARGIN_PX &&
      y > box.y - OBSTACLE_MARGIN_PX &&
      y < bottom + OBSTACLE_MARGIN_PX
  ).length;
}

/** Puts each label on the side of its anchor where it covers the fewest `routePoints`. */
export function placeLabels<Label extends EndpointLabel>(
  labels: readonly Label[],
  routePoints: readonly Point[],
  size: Size
): (Label & { box: LabelBox })[] {
  const scaleBarBox = { x: 0, y: size.height - SCALE_BAR_SIZE.height, width: SCALE_BAR_SIZE.width };
  const placedBoxes: Box[] = [scaleBarBox];
  const getCost = (box: LabelBox): number =>
    placedBoxes.some((placedBox) => doBoxesOverlap(box, placedBox))
      ? Number.POSITIVE_INFINITY
      : countConflicts(box, routePoints, size);

  return labels.map((label) => {
    const textWidth = label.text.length * MAX_CHARACTER_WIDTH_PX + LABEL_PADDING_PX;
    const candidates = listCandidateBoxes(
      label.anchor,
      Math.min(MAX_LABEL_WIDTH_PX, textWidth),
      size
    );
    const box = candidates.reduce((best, candidate) =>
      getCost(candidate) < getCost(best) ? candidate : best
    );
    placedBoxes.push(box);
    return { ...label, box };
  });
}
