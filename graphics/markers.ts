import { roundTo } from "@/graphics/math";
import type { Point } from "@/types/graphics";

/** Returns one path of circles. Of those that would cover each other, only one is drawn. */
export function buildMarkerPath(points: readonly Point[], radius: number): string {
  const getCellKey = ({ x, y }: Point): string =>
    `${Math.round(x / (2 * radius))},${Math.round(y / (2 * radius))}`;
  const visiblePoints = new Map(points.map((point) => [getCellKey(point), point])).values();
  const halfCircle = `a${radius} ${radius} 0 0 1 `;
  return [...visiblePoints]
    .map(
      ({ x, y }) =>
        `M${roundTo(x - radius, 1)} ${roundTo(y, 1)}${halfCircle}${2 * radius} 0${halfCircle}${-2 * radius} 0Z`
    )
    .join("");
}
