import { getAtlas, getGraticule } from "@/graphics/map/atlas";
import { getMetersPerPixel, type MapView } from "@/graphics/map/mapView";
import { buildFilledPath, buildStrokedPath } from "@/graphics/map/outlinePath";
import type { Size } from "@/types/graphics";

/** Any closer, and the bundled coastlines would put coastal airports in the sea. */
const MIN_METERS_PER_PIXEL = 350;
/** Any farther, and the 1:50 million atlas adds cost but no visible detail. */
const MAX_DETAILED_METERS_PER_PIXEL = 18_000;
const REGIONAL_GRATICULE_STEP_DEG = 10;
const GLOBAL_GRATICULE_STEP_DEG = 30;
const GRID_STEP_PX = 32;

/** SVG path data in the units and origin of `outlinePath`. */
export interface Basemap {
  landPath: string;
  borderPath: string;
  graticulePath: string;
}

/** Returns null for a view too close for the atlas, such as that of a taxi-only flight. */
export function buildBasemap(view: MapView): Basemap | null {
  const metersPerPixel = getMetersPerPixel(view);
  if (metersPerPixel < MIN_METERS_PER_PIXEL) {
    return null;
  }
  const isRegional = metersPerPixel <= MAX_DETAILED_METERS_PER_PIXEL;
  const atlas = getAtlas(isRegional ? "50m" : "110m");
  const stepDeg = isRegional ? REGIONAL_GRATICULE_STEP_DEG : GLOBAL_GRATICULE_STEP_DEG;
  return {
    landPath: buildFilledPath(atlas.coastlines, view),
    borderPath: buildStrokedPath(atlas.borders, view),
    graticulePath: buildStrokedPath(getGraticule(stepDeg), view),
  };
}

/** Returns a square grid in pixels, which stands in for the land in a close view. */
export function buildGridPath({ width, height }: Size): string {
  const listOffsets = (length: number): number[] =>
    Array.from(
      { length: Math.ceil(length / GRID_STEP_PX) },
      (_value, index) => ((length / 2) % GRID_STEP_PX) + index * GRID_STEP_PX
    );
  const columns = listOffsets(width).map((x) => `M${x} 0V${height}`);
  const rows = listOffsets(height).map((y) => `M0 ${y}H${width}`);
  return [...columns, ...rows].join("");
}
