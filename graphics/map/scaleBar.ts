import { getMetersPerPixel, type MapView } from "@/graphics/map/mapView";

const MAX_LENGTH_PX = 72;
/** In a wider view the scale varies too much across the map for one bar. */
const MAX_METERS_PER_PIXEL = 25_000;
const ROUND_MULTIPLES = [5, 2, 1];

export interface ScaleBar {
  /** In the user's distance unit. */
  distance: number;
  lengthPx: number;
}

/** Returns the longest bar whose distance is a round number of the user's distance unit. */
export function getScaleBar(view: Pick<MapView, "scale">, unitsPerMeter: number): ScaleBar | null {
  if (getMetersPerPixel(view) > MAX_METERS_PER_PIXEL) {
    return null;
  }
  const unitsPerPixel = getMetersPerPixel(view) * unitsPerMeter;
  const maxDistance = Math.max(MAX_LENGTH_PX * unitsPerPixel, 0.1);
  const magnitude = 10 ** Math.floor(Math.log10(maxDistance));
  const multiple = ROUND_MULTIPLES.find((value) => value * magnitude <= maxDistance) ?? 1;
  const distance = multiple * magnitude;
  return { distance, lengthPx: distance / unitsPerPixel };
}
