import { hashText } from "@/graphics/hash";
import { getRatio, interpolate, roundTo } from "@/graphics/math";
import { listPhaseBlocks } from "@/graphics/phaseBlocks";
import { getProfileReading, type ProfileReading } from "@/graphics/series";
import type { Moment, PhaseSegment } from "@/types/flight";
import type { FlightDna, ProfilePoint, TimeRange } from "@/types/graphics";

const ALTITUDE_SAMPLE_COUNT = 72;
const SPEED_SAMPLE_COUNT = 200;
const QUARTILE_RATIOS = [0.25, 0.5, 0.75, 1];

type TrackInputs = Omit<FlightDna, "seed" | "momentCount" | "momentRatios">;
type MomentTime = Pick<Moment, "timeMs">;

function sampleProfile(
  profile: readonly ProfilePoint[],
  { startMs, endMs }: TimeRange,
  sampleCount: number
): ProfileReading[] {
  return Array.from({ length: sampleCount }, (_value, index) =>
    getProfileReading(profile, interpolate(startMs, endMs, (index + 0.5) / sampleCount))
  );
}

function getSpeedQuartiles(profile: readonly ProfilePoint[], range: TimeRange): number[] {
  const speedsMps = sampleProfile(profile, range, SPEED_SAMPLE_COUNT)
    .flatMap(({ speedMps }) => speedMps ?? [])
    .sort((first, second) => first - second);
  return QUARTILE_RATIOS.flatMap(
    (ratio) => speedsMps[Math.ceil(ratio * speedsMps.length) - 1] ?? []
  ).map((speedMps) => roundTo(speedMps, 1));
}

/**
 * Returns the DNA of the same track with `moments`. The seed is "<track hash>-<moment hash>",
 * so that the traits drawn from the first hash survive the deletion of a moment.
 */
export function replaceDnaMoments(
  { durationS, phaseSpans, speedQuartilesMps, altitudeProfileM }: TrackInputs,
  startedAtMs: number,
  moments: readonly MomentTime[]
): FlightDna {
  const trackInputs = { durationS, phaseSpans, speedQuartilesMps, altitudeProfileM };
  const ratios = moments.map(({ timeMs }) =>
    roundTo(getRatio(timeMs - startedAtMs, 0, durationS * 1000), 2)
  );
  const momentInputs = {
    momentCount: moments.length,
    momentRatios: [...new Set(ratios)].sort((first, second) => first - second),
  };
  return {
    seed: `${hashText(JSON.stringify(trackInputs)).toString(16)}-${hashText(JSON.stringify(momentInputs)).toString(16)}`,
    ...trackInputs,
    ...momentInputs,
  };
}

export function buildFlightDna(
  range: TimeRange,
  profile: readonly ProfilePoint[],
  segments: readonly PhaseSegment[],
  moments: readonly MomentTime[]
): FlightDna {
  const trackInputs = {
    durationS: Math.round((range.endMs - range.startMs) / 1000),
    phaseSpans: listPhaseBlocks(segments, range).map(({ phase, startRatio, endRatio }) => ({
      phase,
      ratio: roundTo(endRatio - startRatio, 5),
    })),
    speedQuartilesMps: getSpeedQuartiles(profile, range),
    altitudeProfileM: sampleProfile(profile, range, ALTITUDE_SAMPLE_COUNT).map(({ altitudeM }) =>
      altitudeM === null ? null : Math.round(altitudeM)
    ),
  };
  return replaceDnaMoments(trackInputs, range.startMs, moments);
}
