import { clamp } from "@/graphics/math";
import {
  addScaledVector,
  getCenterVector,
  getDistance,
  normalizeVector,
  toUnitVector,
  type Vector,
} from "@/graphics/vector";
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from "@/telemetry/geodesy";
import type { Position } from "@/types/flight";
import type { Point, Size } from "@/types/graphics";

const PADDING_PX = 30;
/** A route that fits in this radius has no shape to show, so the map shows its region instead. */
const STATIONARY_RADIUS_M = 100;
const REGION_RADIUS_M = 300_000;
const MIN_VIEW_RADIUS_M = 400;
/** The view changes in steps, so that a growing route seldom redraws the land. */
const SCALE_STEPS_PER_DOUBLING = 8;
const CENTER_STEP_PX = 6;
/** Chord lengths of 90° and 120°: the globe is cut off between them. */
const MIN_HORIZON_CHORD = Math.SQRT2;
const MAX_HORIZON_CHORD = Math.sqrt(3);

/**
 * A Lambert azimuthal equal-area view with north up. In this projection, a point's distance from
 * the middle of the view is `scale` times its chord distance from the center.
 */
export interface MapView extends Size {
  centerX: number;
  centerY: number;
  centerZ: number;
  /** Pixels per Earth radius. */
  scale: number;
  /** Chord distance from the center to the edge of the drawn globe. */
  horizonChord: number;
}

export interface ViewAxes {
  center: Vector;
  east: Vector;
  north: Vector;
}

function getAxes(center: Vector): ViewAxes {
  const east = normalizeVector({ x: -center.y, y: center.x, z: 0 });
  const north = {
    x: -center.z * east.y,
    y: center.z * east.x,
    z: center.x * east.y - center.y * east.x,
  };
  return { center, east, north };
}

export function getViewAxes({ centerX, centerY, centerZ }: MapView): ViewAxes {
  return getAxes({ x: centerX, y: centerY, z: centerZ });
}

/** Returns the offset from the center in Earth radii, with y pointing north. */
function projectVector({ center, east, north }: ViewAxes, { x, y, z }: Vector): Point {
  const depth = x * center.x + y * center.y + z * center.z;
  const factor = Math.sqrt(2 / Math.max(1 + depth, Number.EPSILON));
  return {
    x: factor * (x * east.x + y * east.y),
    y: factor * (x * north.x + y * north.y + z * north.z),
  };
}

function getProjectedBounds(axes: ViewAxes, vectors: readonly Vector[]): [Point, Point] {
  const points = vectors.map((vector) => projectVector(axes, vector));
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  return [
    { x: Math.min(...xValues), y: Math.min(...yValues) },
    { x: Math.max(...xValues), y: Math.max(...yValues) },
  ];
}

function findRouteCenter(vectors: readonly Vector[]): Vector {
  const axes = getAxes(getCenterVector(vectors));
  const [min, max] = getProjectedBounds(axes, vectors);
  const shiftedEast = addScaledVector(axes.center, axes.east, (min.x + max.x) / 2);
  return normalizeVector(addScaledVector(shiftedEast, axes.north, (min.y + max.y) / 2));
}

function snapVector({ x, y, z }: Vector, step: number): Vector {
  const snap = (value: number): number => Math.round(value / step) * step;
  return normalizeVector({ x: snap(x), y: snap(y), z: snap(z) });
}

/** Returns a view that contains all of `positions`, which must not be empty. */
export function fitMapView(positions: readonly Position[], { width, height }: Size): MapView {
  const vectors = positions.map((position) =>
    toUnitVector(position.longitudeDeg, position.latitudeDeg)
  );
  const routeCenter = findRouteCenter(vectors);
  const routeChord = Math.max(...vectors.map((vector) => getDistance(vector, routeCenter)));
  const isStationary = routeChord * EARTH_RADIUS_M < STATIONARY_RADIUS_M;
  const minRadius = (isStationary ? REGION_RADIUS_M : MIN_VIEW_RADIUS_M) / EARTH_RADIUS_M;

  const [min, max] = getProjectedBounds(getAxes(routeCenter), vectors);
  const fittedScale = Math.min(
    Math.max(width / 2 - PADDING_PX, 1) / Math.max(-min.x, max.x, minRadius),
    Math.max(height / 2 - PADDING_PX, 1) / Math.max(-min.y, max.y, minRadius)
  );
  const scaleStep = Math.floor(Math.log2(fittedScale) * SCALE_STEPS_PER_DOUBLING);
  const scale = 2 ** (scaleStep / SCALE_STEPS_PER_DOUBLING);
  const center = snapVector(routeCenter, CENTER_STEP_PX / scale);
  return {
    width,
    height,
    centerX: center.x,
    centerY: center.y,
    centerZ: center.z,
    scale,
    horizonChord: clamp(Math.ceil(routeChord * 11) / 10, MIN_HORIZON_CHORD, MAX_HORIZON_CHORD),
  };
}

/** Returns a function from a position to its pixel in `view`. */
export function createProjection(view: MapView): (position: Position) => Point {
  const axes = getViewAxes(view);
  return ({ longitudeDeg, latitudeDeg }) => {
    const { x, y } = projectVector(axes, toUnitVector(longitudeDeg, latitudeDeg));
    return { x: view.width / 2 + x * view.scale, y: view.height / 2 - y * view.scale };
  };
}

export function getMetersPerPixel({ scale }: Pick<MapView, "scale">): number {
  return EARTH_RADIUS_M / scale;
}

/** Returns the clockwise angle on the map of a heading, which differs where meridians slant. */
export function getScreenHeadingDeg(view: MapView, position: Position, headingDeg: number): number {
  const { center, east, north } = getAxes(
    toUnitVector(position.longitudeDeg, position.latitudeDeg)
  );
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  const step = 1 / view.scale;
  const shiftedEast = addScaledVector(center, east, step * Math.sin(headingRad));
  const ahead = normalizeVector(addScaledVector(shiftedEast, north, step * Math.cos(headingRad)));
  const start = projectVector(getViewAxes(view), center);
  const end = projectVector(getViewAxes(view), ahead);
  return Math.atan2(end.x - start.x, end.y - start.y) / RADIANS_PER_DEGREE;
}
