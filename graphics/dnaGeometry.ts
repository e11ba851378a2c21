import { pointRadial } from "d3-shape";
import { DNA_BACKDROPS, type DnaBackdrop } from "@/constants/dnaColors";
import { createSeededRandom } from "@/graphics/hash";
import { buildMarkerPath } from "@/graphics/markers";
import { clamp, interpolate, roundTo } from "@/graphics/math";
import { joinPathsByPhase } from "@/graphics/phaseRuns";
import type { Phase } from "@/types/flight";
import type { FlightDna, PhasePath, Point } from "@/types/graphics";

/** The graphic is a disc of this radius around the origin. Time runs clockwise from the top. */
export const DNA_RADIUS = 100;
const RING_RADIUS = 90;
const RING_SPACING_RATIO = 0.004;
const RAY_INNER_RADIUS = 42;
const RAY_OUTER_RADIUS = 80;
const MIN_RAY_LENGTH = 2;
const CORE_RADII = [11, 18, 25, 32];
const MOMENT_RADIUS = 4.5;

/** A lower flight gets shorter rays instead of being stretched to fill the disc. */
const MIN_FULL_ALTITUDE_M = 9000;
const MIN_VISIBLE_ALTITUDE_M = 600;
const FULL_SPEED_MPS = 320;

const RAY_STYLES = [
  { count: 72, width: 2, isBeaded: false },
  { count: 36, width: 4, isBeaded: false },
  { count: 24, width: 7, isBeaded: false },
  { count: 36, width: 4.6, isBeaded: true },
] as const;
/** Rays grow outward, from the middle, or inward. */
const RAY_ANCHOR_RATIOS = [0, 0, 0.5, 1] as const;
/** How far a full-length ray bends, in turns. */
const RAY_TWIST_RATIOS = [0, 0, 0.06, -0.06] as const;

type RayStyle = (typeof RAY_STYLES)[number];

interface RingArc {
  phase: Phase;
  startRatio: number;
  endRatio: number;
}

export interface DnaGeometry {
  backdrop: DnaBackdrop;
  ringPaths: PhasePath[];
  /** The parts of the ring without a detected phase. */
  ringGapPaths: PhasePath[];
  rayPaths: PhasePath[];
  rayStyle: RayStyle;
  /** One arc for each speed quartile, slowest first. */
  corePaths: string[];
  momentPath: string;
}

function getPoint(turnRatio: number, radius: number): Point {
  const [x, y] = pointRadial(turnRatio * 2 * Math.PI, radius);
  return { x, y };
}

function formatPoint(turnRatio: number, radius: number): string {
  const { x, y } = getPoint(turnRatio, radius);
  return `${roundTo(x, 1)} ${roundTo(y, 1)}`;
}

function formatArc(startRatio: number, endRatio: number, radius: number): string {
  const largeArcFlag = endRatio - startRatio > 0.5 ? 1 : 0;
  return `M${formatPoint(startRatio, radius)}A${radius} ${radius} 0 ${largeArcFlag} 1 ${formatPoint(endRatio, radius)}`;
}

function formatRingArc({ startRatio, endRatio }: RingArc): string {
  const inset = Math.min(RING_SPACING_RATIO, (endRatio - startRatio) / 4);
  return formatArc(startRatio + inset, endRatio - inset, RING_RADIUS);
}

function listRingArcs({ phaseSpans }: FlightDna): RingArc[] {
  let endRatio = 0;
  const spans = phaseSpans.length > 0 ? phaseSpans : [{ phase: null, ratio: 1 }];
  return spans.map(({ phase, ratio }) => {
    endRatio += ratio;
    return { phase: phase ?? "unknown", startRatio: endRatio - ratio, endRatio };
  });
}

/** Returns each ray's length from 0 to 1, or null where the altitude was not measured. */
function getRayLengths(dna: FlightDna, rayCount: number, petalCount: number): (number | null)[] {
  const altitudesM = dna.altitudeProfileM.filter((altitudeM) => altitudeM !== null);
  const fullAltitudeM = Math.max(MIN_FULL_ALTITUDE_M, ...altitudesM);
  const hasVisibleAltitude = altitudesM.some((altitudeM) => altitudeM > MIN_VISIBLE_ALTITUDE_M);
  const samplesPerRay = dna.altitudeProfileM.length / rayCount;
  return Array.from({ length: rayCount }, (_value, index) => {
    if (!hasVisibleAltitude) {
      // With no altitude to show, the rays form a rosette.
      return 0.6 + 0.4 * Math.cos((index / rayCount) * 2 * Math.PI * petalCount);
    }
    const rayAltitudesM = dna.altitudeProfileM
      .slice(index * samplesPerRay, (index + 1) * samplesPerRay)
      .filter((altitudeM) => altitudeM !== null);
    return rayAltitudesM.length > 0
      ? clamp(Math.max(...rayAltitudesM) / fullAltitudeM, 0, 1)
      : null;
  });
}

function formatRay(
  turnRatio: number,
  lengthRatio: number,
  anchorRatio: number,
  twistRatio: number
): string {
  const fullLength = RAY_OUTER_RADIUS - RAY_INNER_RADIUS;
  const length = interpolate(MIN_RAY_LENGTH, fullLength, lengthRatio);
  const innerRadius = RAY_INNER_RADIUS + (fullLength - length) * anchorRatio;
  const [start, control, end] = [0, 0.5, 1].map((ratio) => {
    const radius = innerRadius + length * ratio;
    const bendRatio = ((radius - RAY_INNER_RADIUS) / fullLength - 0.5) * twistRatio;
    return formatPoint(turnRatio + bendRatio, radius);
  });
  return `M${start}Q${control} ${end}`;
}

function buildCorePaths({ seed, speedQuartilesMps }: FlightDna): string[] {
  const getRandom = createSeededRandom(seed);
  return CORE_RADII.map((radius, index) => {
    const startRatio = getRandom();
    const speedRatio = clamp((speedQuartilesMps[index] ?? 0) / FULL_SPEED_MPS, 0, 1);
    return formatArc(startRatio, startRatio + interpolate(0.12, 0.92, speedRatio), radius);
  });
}

/** The same `dna` always gives the same geometry. */
export function buildDnaGeometry(dna: FlightDna): DnaGeometry {
  const [trackSeed = ""] = dna.seed.split("-");
  const getRandom = createSeededRandom(trackSeed);
  const pickOption = <Option>(options: readonly Option[]): Option =>
    options[Math.floor(getRandom() * options.length)] as Option;

  const backdrop = pickOption(DNA_BACKDROPS);
  const rayStyle = pickOption(RAY_STYLES);
  const anchorRatio = pickOption(RAY_ANCHOR_RATIOS);
  const twistRatio = pickOption(RAY_TWIST_RATIOS);
  const arcs = listRingArcs(dna);
  const rays = getRayLengths(dna, rayStyle.count, pickOption([3, 4, 6])).map((length, index) => {
    const turnRatio = (index + 0.5) / rayStyle.count;
    const arc = arcs.find(({ endRatio }) => endRatio >= turnRatio);
    return {
      phase: length === null ? "unknown" : (arc?.phase ?? "unknown"),
      path: formatRay(turnRatio, length ?? 0, anchorRatio, twistRatio),
    } satisfies PhasePath;
  });
  const ringPaths = joinPathsByPhase(arcs, formatRingArc);

  return {
    backdrop,
    ringPaths: ringPaths.filter(({ phase }) => phase !== "unknown"),
    ringGapPaths: ringPaths.filter(({ phase }) => phase === "unknown"),
    rayPaths: joinPathsByPhase(rays, ({ path }) => path),
    rayStyle,
    corePaths: buildCorePaths(dna),
    momentPath: buildMarkerPath(
      dna.momentRatios.map((ratio) => getPoint(ratio, RING_RADIUS)),
      MOMENT_RADIUS
    ),
  };
}
