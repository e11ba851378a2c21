import { getAtlas, getGraticule } from "@/graphics/map/atlas";
import { getMetersPerPixel, type MapView } from "@/graphics/map/mapView";
import { buildFilledPath, buildStrokedPath } from "@/graphics/map/outlinePath";

/** Any closer, and the bundled coastlines would put coastal airports in the sea. */
const MIN_METERS_PER_PIXEL = 350;
/** Any farther, and the 1:50 million atlas adds cost but no visible detail. */
const MAX_DETAILED_METERS_PER_PIXEL = 18_000;
const REGIONAL_GRATICULE_STEP_DEG = 10;
const GLOBAL_GRATICULE_STEP_DEG = 30;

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
