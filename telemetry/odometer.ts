import {
  type Checkpoint,
  isAbruptLeg,
  isReachable,
  type Leg,
  removeExcursion,
} from "@/telemetry/excursion";
import { computeDistanceM } from "@/telemetry/geodesy";
import {
  AIRCRAFT_ONLY_SPEED_MPS,
  FLYING_SPEED_MPS,
  GPS_LOST_MS,
  MAX_AIRPORT_ALTITUDE_M,
  MAX_EXCURSION_MS,
  MAX_GROUND_SPEED_MPS,
  MAX_RELOCATION_DISTANCE_M,
  MAX_TAXI_SPEED_MPS,
  MIN_LEG_M,
  NOISE_ACCURACY_RATIO,
  PROVISIONAL_LEG_MS,
} from "@/telemetry/thresholds";
import type { Position } from "@/types/flight";
import type { TrackPoint, TrackSample } from "@/types/telemetry";

/**
 * "jump" is a change of position on the ground that is too fast to be real, or the return from an
 * excursion. "offRoute" is such a position in the air, which is skipped until the track is within
 * reach of the route again.
 */
type LegKind = "continuous" | "jump" | "offRoute";

export interface Odometer {
  addPoint: (point: TrackPoint, previousSample: TrackSample | null) => LegKind;
  getDistanceM: () => number;
  /** The end of the last counted leg. */
  getAnchor: () => Position | null;
}

/** Not taken from the phase, which depends on `isAfterResume`, a value that exports omit. */
function isAirborne(sample: TrackSample | null): boolean {
  return (
    (sample?.speedMps ?? 0) > FLYING_SPEED_MPS || (sample?.altitudeM ?? 0) > MAX_AIRPORT_ALTITUDE_M
  );
}

/** A receiver that reports taxi speed has not crossed the airport since its previous fix. */
function getGroundSpeedLimitMps({ speedMps }: TrackPoint, intervalMs: number): number {
  const isTaxiing = speedMps !== null && speedMps > 0 && speedMps <= MAX_TAXI_SPEED_MPS;
  return isTaxiing && intervalMs < GPS_LOST_MS ? AIRCRAFT_ONLY_SPEED_MPS : MAX_GROUND_SPEED_MPS;
}

function classifyLeg({ to, lengthM, intervalMs }: Leg, isLegAirborne: boolean): LegKind {
  if (isLegAirborne) {
    return isReachable(lengthM, intervalMs, MAX_GROUND_SPEED_MPS) ? "continuous" : "offRoute";
  }
  return isReachable(lengthM, intervalMs, getGroundSpeedLimitMps(to, intervalMs))
    ? "continuous"
    : "jump";
}

export function createOdometer(): Odometer {
  /** Decreases when an excursion is removed. `maxDistanceM`, which is reported, never does. */
  let distanceM = 0;
  let maxDistanceM = 0;
  let anchor: TrackPoint | null = null;
  /** True when the aircraft was in the air at the anchor or at any point since. */
  let isLegAirborne = false;
  let checkpoint: Checkpoint | null = null;
  let previousTimeMs = 0;

  function addLeg(leg: Leg, previousSpeedMps: number): LegKind {
    const isAbrupt = isAbruptLeg(leg, previousSpeedMps);
    const correctedM = isAbrupt && checkpoint ? removeExcursion(checkpoint, leg, distanceM) : null;
    if (correctedM !== null) {
      distanceM = correctedM;
      return "jump";
    }
    const legKind = classifyLeg(leg, isLegAirborne);
    const { timeMs } = leg.to;
    if (legKind === "jump") {
      checkpoint = { point: leg.from, distanceM, expiresAtMs: timeMs + MAX_EXCURSION_MS };
    } else if (legKind === "continuous") {
      if (isAbrupt || timeMs - previousTimeMs >= GPS_LOST_MS) {
        checkpoint = { point: leg.from, distanceM, expiresAtMs: timeMs + PROVISIONAL_LEG_MS };
      }
      distanceM += leg.lengthM;
    }
    return legKind;
  }

  return {
    getDistanceM: () => maxDistanceM,
    getAnchor: () => anchor,

    addPoint(point, previousSample) {
      const isNowAirborne = distanceM >= MAX_RELOCATION_DISTANCE_M && isAirborne(previousSample);
      isLegAirborne ||= isNowAirborne;
      anchor ??= point;
      const leg: Leg = {
        from: anchor,
        to: point,
        lengthM: computeDistanceM(anchor, point),
        // On the ground the anchor can be old, because a parked phone does not move it.
        intervalMs: point.timeMs - (isLegAirborne ? anchor.timeMs : previousTimeMs),
      };
      const hasMoved =
        leg.lengthM > Math.max(MIN_LEG_M, NOISE_ACCURACY_RATIO * (point.accuracyM ?? 0));
      const legKind = hasMoved ? addLeg(leg, previousSample?.speedMps ?? 0) : "continuous";
      previousTimeMs = point.timeMs;
      if (hasMoved && legKind !== "offRoute") {
        anchor = point;
        isLegAirborne = isNowAirborne;
        maxDistanceM = Math.max(maxDistanceM, distanceM);
      }
      return legKind;
    },
  };
}
