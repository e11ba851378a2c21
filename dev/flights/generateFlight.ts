import { createRandom, type Random } from "@/dev/flights/random";
import {
  drawRoute,
  type FlightEvents,
  type Route,
  simulateFlight,
} from "@/dev/flights/simulateFlight";
import type { AircraftState } from "@/telemetry/flightScript";
import { normalizeHeadingDeg, projectPosition } from "@/telemetry/geodesy";
import type { Fix } from "@/types/telemetry";

const MIN_DURATION_S = 40 * 60;
const MAX_DURATION_S = 19 * 3600;
/** A receiver's error drifts: this share of it remains after one second. */
const ERROR_PERSISTENCE = 0.95;
const POOR_FIX_PROBABILITY = 0.003;

export interface FlightOptions {
  seed: number;
  startMs: number;
  /** From stand to stand: 40 minutes to 19 hours. */
  durationS: number;
  /** Whole seconds between fixes. Defaults to 1. */
  fixIntervalS?: number;
  /** Number of signal gaps of 1 to 15 minutes between liftoff and touchdown. Defaults to 0. */
  gapCount?: number;
}

export interface GeneratedFlight extends Route {
  /** The first is at `startMs`. About 0.3% have an accuracy too poor to be accepted. */
  fixes: Fix[];
  events: FlightEvents;
}

/** Returns a function that turns the true state into a noisy fix. Call it in order of time. */
function createReceiver(
  fixIntervalS: number,
  random: Random
): (state: AircraftState, timeMs: number) => Fix {
  const persistence = ERROR_PERSISTENCE ** fixIntervalS;
  const typicalAccuracyM = random.drawUniform(6, 16);
  const errors = { northM: 0, eastM: 0, upM: 0, accuracyM: 0 };

  function driftError(errorM: number, deviationM: number): number {
    return errorM * persistence + random.drawNormal(deviationM * Math.sqrt(1 - persistence ** 2));
  }

  return (state, timeMs) => {
    errors.northM = driftError(errors.northM, typicalAccuracyM / 2);
    errors.eastM = driftError(errors.eastM, typicalAccuracyM / 2);
    errors.upM = driftError(errors.upM, typicalAccuracyM / 2);
    errors.accuracyM = driftError(errors.accuracyM, typicalAccuracyM / 4);
    const isPoor = random.drawUniform(0, 1) < POOR_FIX_PROBABILITY;
    const position = projectPosition(projectPosition(state, 0, errors.northM), 90, errors.eastM);
    return {
      fixTimeMs: timeMs,
      receivedMs: timeMs,
      latitudeDeg: position.latitudeDeg,
      longitudeDeg: position.longitudeDeg,
      altitudeM: state.altitudeM + errors.upM,
      mslAltitudeM: null,
      speedMps: Math.abs(state.speedMps + random.drawNormal(0.3)),
      headingDeg: normalizeHeadingDeg(state.headingDeg + random.drawNormal(0.4)),
      accuracyM: isPoor
        ? random.drawUniform(60, 300)
        : Math.max(3, typicalAccuracyM + errors.accuracyM),
    };
  };
}

/** Generates a noisy recording between two real airports. The same options give the same flight. */
export function generateFlight({
  seed,
  startMs,
  durationS,
  fixIntervalS = 1,
  gapCount = 0,
}: FlightOptions): GeneratedFlight {
  if (!(durationS >= MIN_DURATION_S && durationS <= MAX_DURATION_S)) {
    throw new RangeError(
      `durationS must be from ${MIN_DURATION_S} to ${MAX_DURATION_S}, received ${durationS}`
    );
  }
  const random = createRandom(seed);
  const route = drawRoute(durationS, random);
  const { states, events } = simulateFlight(route, Math.round(durationS), random);
  const gaps = Array.from({ length: gapCount }, () => {
    const gapS = random.drawUniform(60, 900);
    const startS = random.drawUniform(events.liftoffS, events.touchdownS - gapS);
    return { startS, endS: startS + gapS };
  });
  const createFix = createReceiver(fixIntervalS, random);
  const fixes: Fix[] = [];
  states.forEach((state, elapsedS) => {
    const isInGap = gaps.some((gap) => elapsedS >= gap.startS && elapsedS < gap.endS);
    if (elapsedS % fixIntervalS === 0 && !isInGap) {
      fixes.push(createFix(state, startMs + elapsedS * 1000));
    }
  });
  return { ...route, fixes, events };
}
